import { sum } from 'd3-array';

import { decodeReadingBlock } from '../backup/reading-block';
import { findMeter, type Household } from '../household';
import type { Meter } from '../meters/meter';
import type { Reading } from '../readings/reading';
import { COLLECTION_NAMES } from '../records';
import type { ReadingConflict } from './reading-conflict';

export interface ConflictItem {
  conflict: ReadingConflict;
  meter: Meter;
  losingReading: Reading;
}

/** Leaves out the conflicts of deleted meters. */
export function listOpenConflicts(household: Household): ReadingConflict[] {
  return household.readingConflicts
    .filter(({ meterId }) => findMeter(household, meterId))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Returns the first `limit` conflicting readings. */
export function listConflictItems(household: Household, limit: number): ConflictItem[] {
  return listOpenConflicts(household)
    .slice(0, limit)
    .flatMap((conflict) => {
      const meter = findMeter(household, conflict.meterId);
      const readings = decodeReadingBlock(conflict.losingReadings);
      return meter ? readings.map((losingReading) => ({ conflict, meter, losingReading })) : [];
    })
    .slice(0, limit);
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
