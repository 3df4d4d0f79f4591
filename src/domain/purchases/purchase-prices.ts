import type { DatedWeight } from '../curve/curve-term';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { getTankLog } from '../tanks/tank-log';
import { listStockPrices } from '../tanks/stock-prices';
import { getVehicleLog } from '../vehicles/vehicle-log';

/** Lists the cost of one used unit over time. Null unless `hasPurchases(meter)`. */
export function listPurchasePrices(
  household: Household,
  meter: Meter,
): readonly DatedWeight[] | null {
  switch (meter.mode) {
    case 'tank':
      return listStockPrices(getTankLog(household, meter), meter.pricePerUnit);
    case 'vehicle':
      return getVehicleLog(household, meter).prices;
    default:
      return null;
  }
}
