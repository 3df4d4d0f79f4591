import type { Meter } from '../domain/meters/meter';
import { calculateUnitPrice, type Purchase } from '../domain/purchases/purchase';
import type { DistanceUnit } from '../domain/vehicles/distance-unit';
import { quoteEconomy, type FuelEconomy } from '../domain/vehicles/fuel-economy';
import { appendPerUnit } from './format-price';
import type { Formatter } from './formatter';

/** Fuel is priced in tenths of a cent. */
const UNIT_PRICE_DECIMALS = 3;

export function formatUnitPrice(formatter: Formatter, unitPrice: number, unit: string): string {
  return appendPerUnit(formatter.formatMoney(unitPrice, UNIT_PRICE_DECIMALS), unit);
}

/** `€70.00 · €1.75/l`, or null without a cost. */
export function formatPurchaseCost(
  formatter: Formatter,
  purchase: Purchase,
  unit: string,
): string | null {
  const unitPrice = calculateUnitPrice(purchase);
  if (unitPrice === null) return null;
  const total = formatter.formatMoney(Number(purchase.cost));
  return `${total} · ${formatUnitPrice(formatter, unitPrice, unit)}`;
}

export function formatEconomy(formatter: Formatter, meter: Meter, economy: FuelEconomy): string {
  const { value, unit } = quoteEconomy(meter, economy.usePerDistance);
  return `${formatter.formatNumber(value, 1, 1)}\u00a0${unit}`;
}

/** The cost of 100 km or of one mile. */
export function formatDistanceCost(
  formatter: Formatter,
  costPerDistance: number,
  distanceUnit: DistanceUnit,
): string {
  return distanceUnit === 'km'
    ? formatter.formatMoney(100 * costPerDistance)
    : formatter.formatMoney(costPerDistance, UNIT_PRICE_DECIMALS);
}
