import { bisectLeft } from 'd3-array';

import type { DatedWeight } from '../curve/curve-term';
import { measureUse } from '../curve/curve';
import { toUnits, type DecimalString } from '../numbers/micros';
import { calculateUnitPrice } from '../purchases/purchase';
import type { TankLog } from './tank-log';

/** Returns the amount in the tank just before a delivery that follows the first level. */
function calculateStockBefore(log: TankLog, deliveryIndex: number): number {
  const { times, levelMicros, deliveries, curve } = log;
  const end = deliveries[deliveryIndex].purchasedAt;
  const levelIndex = bisectLeft(times, end) - 1;
  const start = times[levelIndex];
  let stockMicros = levelMicros[levelIndex];
  for (let index = deliveryIndex - 1; index >= 0 && deliveries[index].purchasedAt > start; index--)
    stockMicros += deliveries[index].amountMicros;
  return Math.max(0, toUnits(stockMicros) - measureUse(curve, { start, end }).amount);
}

/**
 * Lists the moving average cost of one unit of the stock, with NaN while it is unknown.
 * `openingPrice` values the first level. Without it, the first priced delivery values all stock.
 */
export function listStockPrices(log: TankLog, openingPrice: DecimalString | null): DatedWeight[] {
  let averagePrice = Number(openingPrice ?? NaN);
  const prices = [{ from: -Infinity, weight: averagePrice }];
  for (const [index, delivery] of log.deliveries.entries()) {
    const unitPrice = calculateUnitPrice(delivery);
    const followsFirstLevel = delivery.purchasedAt > (log.times.at(0) ?? Infinity);
    if (unitPrice === null || (!followsFirstLevel && openingPrice !== null)) continue;

    if (followsFirstLevel && !Number.isNaN(averagePrice)) {
      const stock = calculateStockBefore(log, index);
      const amount = toUnits(delivery.amountMicros);
      averagePrice = (stock * averagePrice + amount * unitPrice) / (stock + amount);
    } else {
      averagePrice = unitPrice;
    }
    prices.push({ from: delivery.purchasedAt, weight: averagePrice });
  }
  return prices;
}
