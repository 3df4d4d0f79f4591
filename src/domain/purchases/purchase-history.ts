import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { getTankLog } from '../tanks/tank-log';
import type { Instant } from '../time/time-range';
import type { FillUp } from '../vehicles/fill-up';
import type { FuelEconomy } from '../vehicles/fuel-economy';
import { findFillUpEconomy, getVehicleLog, type VehicleLog } from '../vehicles/vehicle-log';
import type { Purchase } from './purchase';

export interface DeliveryEntry {
  type: 'delivery';
  at: Instant;
  delivery: Purchase;
}

export interface FillUpEntry {
  type: 'fillUp';
  at: Instant;
  fillUp: FillUp;
  endsInterval: boolean;
  /** Of the interval that the fill-up ends. */
  economy: FuelEconomy | null;
}

/** Oldest first. */
function listFillUpEntries(log: VehicleLog): FillUpEntry[] {
  return log.fillUps.map((fillUp) => ({
    type: 'fillUp',
    at: fillUp.purchasedAt,
    fillUp,
    endsInterval: log.intervalByFillUpId.has(fillUp.id),
    economy: findFillUpEconomy(log, fillUp.id),
  }));
}

/** Oldest first. */
export function listPurchaseEntries(
  household: Household,
  meter: Meter,
): (DeliveryEntry | FillUpEntry)[] {
  switch (meter.mode) {
    case 'tank':
      return getTankLog(household, meter).deliveries.map((delivery) => ({
        type: 'delivery',
        at: delivery.purchasedAt,
        delivery,
      }));
    case 'vehicle':
      return listFillUpEntries(getVehicleLog(household, meter));
    default:
      return [];
  }
}
