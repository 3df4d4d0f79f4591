import { decodeReadingBlock, encodeReadingBlock } from '../../domain/backup/reading-block';
import type { Reading } from '../../domain/readings/reading';
import {
  hasLostContent,
  MAX_READINGS_PER_CONFLICT,
  type ReadingConflict,
} from '../../domain/sync/reading-conflict';
import { groupByCounter, type SyncedReading } from '../../domain/sync/synced-rows';
import type { Instant } from '../../domain/time/time-range';
import type { Writer } from '../writer';
import { queryLocalReadings } from './sync-queries';

export type ConflictChoice = 'keepCurrent' | 'useOther';

/** Derives the id, so that merging the same rows twice stores one conflict. */
function createConflict(losingReadings: readonly SyncedReading[]): ReadingConflict {
  const [{ data: first, tieBreak }] = losingReadings;
  return {
    id: [first.meterId, first.tariff, first.takenAt, tieBreak].join('_'),
    meterId: first.meterId,
    losingReadings: encodeReadingBlock(losingReadings.map(({ data }) => data)),
  };
}

/** Stores those of `losingReadings` whose content the database no longer holds. */
export async function saveConflicts(
  writer: Writer,
  losingReadings: readonly SyncedReading[],
): Promise<void> {
  for (const candidates of groupByCounter(losingReadings.filter(({ deleted }) => !deleted))) {
    const winnersByTime = await queryLocalReadings(writer.database, candidates);
    const lostReadings = candidates
      .filter(({ data }) => {
        const winner = winnersByTime.get(data.takenAt);
        return winner !== undefined && hasLostContent(data, winner.data);
      })
      .sort((first, second) => first.data.takenAt - second.data.takenAt);
    for (let start = 0; start < lostReadings.length; start += MAX_READINGS_PER_CONFLICT) {
      const conflict = createConflict(lostReadings.slice(start, start + MAX_READINGS_PER_CONFLICT));
      await writer.saveRecords('readingConflicts', [conflict]);
    }
  }
}

/** Resolves the reading of `conflict` at `takenAt`, or all of its readings if that is omitted. */
export async function resolveConflict(
  writer: Writer,
  conflict: ReadingConflict,
  choice: ConflictChoice,
  takenAt?: Instant,
): Promise<void> {
  const readings = decodeReadingBlock(conflict.losingReadings);
  const isResolved = (reading: Reading): boolean =>
    takenAt === undefined || reading.takenAt === takenAt;
  if (choice === 'useOther') await writer.saveReadings(readings.filter(isResolved));

  const remainingReadings = readings.filter((reading) => !isResolved(reading));
  if (remainingReadings.length === 0)
    return writer.deleteRecords('readingConflicts', [conflict.id]);
  await writer.saveRecords('readingConflicts', [
    { ...conflict, losingReadings: encodeReadingBlock(remainingReadings) },
  ]);
}
