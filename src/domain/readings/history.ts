import { groups, sort } from 'd3-array';

import { listExchanges, type Household } from '../household';
import type { Meter } from '../meters/meter';
import type { Instant } from '../time/time-range';
import { isOldCounterValue } from './counter-log';
import type { Exchange } from './exchange';
import { TARIFFS, type Reading } from './reading';

export type HistoryEntry =
  | { type: 'readings'; at: Instant; readings: Reading[] }
  | { type: 'exchange'; at: Instant; exchange: Exchange };

/** Orders a reading that shares an exchange's minute by the counter that it belongs to. */
function getSortTime(entry: HistoryEntry, exchanges: readonly Exchange[]): number {
  if (entry.type === 'exchange') return entry.at;
  const [{ tariff, valueMicros }] = entry.readings;
  const exchange = exchanges.find(({ exchangedAt }) => exchangedAt === entry.at);
  const counter = exchange?.counters.find((candidate) => candidate.tariff === tariff);
  return counter && isOldCounterValue(valueMicros, counter) ? entry.at - 1 : entry.at + 1;
}

/**
 * Joins the tariffs of each minute and inserts the exchanges, newest first. Unless `isComplete`,
 * `latestReadings` is the newest part of the history, and older exchanges are left out.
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
    ...exchanges.map((exchange) => ({
      type: 'exchange' as const,
      at: exchange.exchangedAt,
      exchange,
    })),
    ...groups(latestReadings, (reading) => reading.takenAt).map(([at, readings]) => ({
      type: 'readings' as const,
      at,
      readings: sort(readings, (reading) => TARIFFS.indexOf(reading.tariff)),
    })),
  ];
  return sort(entries, (entry) => -getSortTime(entry, exchanges));
}
