import { groups, sort } from 'd3-array';

import { getCounterLog, getStoredDelta } from '../curve/meter-curve';
import { getSerial, listExchanges, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import {
  listPurchaseEntries,
  type DeliveryEntry,
  type FillUpEntry,
} from '../purchases/purchase-history';
import { DAY_MS, type Instant } from '../time/time-range';
import { precedesExchange, type ReadingDelta } from './counter-log';
import type { Exchange } from './exchange';
import { TARIFFS, type Reading } from './reading';

/** The tariffs that were read in one minute. */
export interface ReadingsEntry {
  type: 'readings';
  at: Instant;
  readings: (Reading & { delta: ReadingDelta | null })[];
}

export interface ExchangeEntry {
  type: 'exchange';
  at: Instant;
  exchange: Exchange;
  oldSerial: string | null;
}

export type HistoryEntry = ReadingsEntry | ExchangeEntry | DeliveryEntry | FillUpEntry;

/** Over a shorter time, use per day would only repeat or extrapolate the Δ. */
const MIN_RATE_DURATION_MS = 1.5 * DAY_MS;

export function calculateDailyUse({ readings }: ReadingsEntry): number | null {
  let dailyUse = 0;
  for (const { delta } of readings) {
    if (!delta || delta.elapsedMs < MIN_RATE_DURATION_MS) return null;
    dailyUse += (toUnits(delta.useMicros) * DAY_MS) / delta.elapsedMs;
  }
  return dailyUse;
}

function getDelta(
  household: Household,
  meter: Meter,
  { tariff, takenAt, endsAt, valueMicros }: Reading,
): ReadingDelta | null {
  if (endsAt !== null) return { useMicros: valueMicros, elapsedMs: endsAt - takenAt };
  return getStoredDelta(household, meter, { tariff, takenAt });
}

/** Orders a reading that shares an exchange's minute by the counter that it belongs to. */
function getSortTime(household: Household, meter: Meter, entry: HistoryEntry): number {
  if (entry.type !== 'readings') return entry.at;
  const log = getCounterLog(household, meter, entry.readings[0].tariff);
  return precedesExchange(log, entry.at) ? entry.at - 1 : entry.at + 1;
}

/**
 * Joins the tariffs of each minute and inserts the exchanges and purchases, newest first. Unless
 * `isComplete`, `latestReadings` is the newest part of the history, and older entries are left out.
 */
export function listHistoryEntries(
  household: Household,
  meter: Meter,
  latestReadings: readonly Reading[],
  { isComplete }: { isComplete: boolean },
): HistoryEntry[] {
  const oldestAt = isComplete ? -Infinity : (latestReadings.at(-1)?.takenAt ?? Infinity);
  const exchanges = listExchanges(household, meter.id).filter(
    ({ exchangedAt }) => exchangedAt >= oldestAt,
  );
  const entries: HistoryEntry[] = [
    ...listPurchaseEntries(household, meter)
      .filter(({ at }) => at >= oldestAt)
      .reverse(),
    ...exchanges.map((exchange) => ({
      type: 'exchange' as const,
      at: exchange.exchangedAt,
      exchange,
      oldSerial: getSerial(household, meter, exchange.exchangedAt),
    })),
    ...groups(latestReadings, (reading) => reading.takenAt).map(([at, readings]) => ({
      type: 'readings' as const,
      at,
      readings: sort(readings, (reading) => TARIFFS.indexOf(reading.tariff)).map((reading) => ({
        ...reading,
        delta: getDelta(household, meter, reading),
      })),
    })),
  ];
  return sort(entries, (entry) => -getSortTime(household, meter, entry));
}
