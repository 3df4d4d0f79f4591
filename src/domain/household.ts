import { max } from 'd3-array';

import type { HouseholdSettings } from './household-settings';
import { listTariffs, type Meter } from './meters/meter';
import type { Purchase } from './purchases/purchase';
import type { Exchange } from './readings/exchange';
import type { Tariff } from './readings/reading';
import { EMPTY_SERIES, type ReadingSeries } from './readings/reading-series';
import type { Collections } from './records';
import type { Instant } from './time/time-range';

/**
 * An immutable snapshot of all household data except the readings' text fields. Records and
 * series that a write leaves unchanged keep their identity, which curves are cached by.
 */
export interface Household extends Collections {
  readonly settings: HouseholdSettings;
  /** Keyed by `getCounterKey`. */
  readonly seriesByCounter: ReadonlyMap<string, ReadingSeries>;
}

export function getCounterKey(meterId: string, tariff: Tariff): string {
  return `${meterId}/${tariff}`;
}

export function findMeter(
  household: Pick<Household, 'meters'>,
  meterId: string,
): Meter | undefined {
  return household.meters.find((meter) => meter.id === meterId);
}

export function getSeries(household: Household, meterId: string, tariff: Tariff): ReadingSeries {
  return household.seriesByCounter.get(getCounterKey(meterId, tariff)) ?? EMPTY_SERIES;
}

/** Oldest first. */
export function listExchanges(household: Household, meterId: string): Exchange[] {
  return household.exchanges
    .filter((exchange) => exchange.meterId === meterId)
    .sort((first, second) => first.exchangedAt - second.exchangedAt);
}

/** Lists a tank's deliveries or a vehicle's fill-ups, in no particular order. */
export function listPurchases(household: Household, meter: Meter): Purchase[] {
  const purchases = meter.mode === 'vehicle' ? household.fillUps : household.deliveries;
  return purchases.filter(({ meterId }) => meterId === meter.id);
}

/** Deliveries and fill-ups count as readings. */
export function countReadings(household: Household, meter: Meter): number {
  return listTariffs(meter).reduce(
    (count, tariff) => count + getSeries(household, meter.id, tariff).takenAt.length,
    listPurchases(household, meter).length,
  );
}

export function getLastReadingTime(household: Household, meter: Meter): Instant | null {
  if (meter.mode === 'vehicle')
    return max(listPurchases(household, meter), ({ purchasedAt }) => purchasedAt) ?? null;
  const times = listTariffs(meter).flatMap(
    (tariff) => getSeries(household, meter.id, tariff).takenAt.at(-1) ?? [],
  );
  return times.length > 0 ? Math.max(...times) : null;
}

/** Returns the serial of the counter that was installed just before `instant`. */
export function getSerial(
  household: Household,
  meter: Meter,
  instant: Instant = Infinity,
): string | null {
  const lastExchange = listExchanges(household, meter.id).findLast(
    (exchange) => exchange.exchangedAt < instant,
  );
  return lastExchange ? lastExchange.newSerial : meter.serial;
}
