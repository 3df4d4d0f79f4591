import { sum } from 'd3-array';

import { findMeter, type Household } from '../household';
import { COLLECTION_NAMES } from '../records';
import type { ReadingConflict } from './reading-conflict';

/** Leaves out the conflicts of deleted meters. */
export function listOpenConflicts(household: Household): ReadingConflict[] {
  return household.readingConflicts
    .filter(({ meterId }) => findMeter(household, meterId))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function countConflictingReadings(household: Household): number {
  return sum(
    listOpenConflicts(household),
    (conflict) => conflict.losingReadings.minuteDeltas.length,
  );
}

/** Counts, by meter id, the readings and records whose meter does not exist. */
export function countOrphanedEntries(household: Household): Map<string, number> {
  const entryCounts = new Map<string, number>();
  const addEntries = (meterId: string, entryCount: number): void =>
    void entryCounts.set(meterId, (entryCounts.get(meterId) ?? 0) + entryCount);

  for (const [counterKey, series] of household.seriesByCounter)
    addEntries(counterKey.slice(0, counterKey.lastIndexOf('/')), series.takenAt.length);
  for (const name of COLLECTION_NAMES) {
    const records: readonly { id: string; meterId?: string | null }[] = household[name];
    for (const { meterId } of records) if (meterId) addEntries(meterId, 1);
  }
  for (const { id } of household.meters) entryCounts.delete(id);
  return entryCounts;
}
