import { greatest } from 'd3-array';

import { HOUR_MS, YEAR_MS, type Instant } from '../time/time-range';

const KEPT_BACKUP_COUNT = 7;

const KEPT_NEWEST_COUNT = 2;

/** Added to each age, so that backups from the last few hours count as nearly the same age. */
const AGE_OFFSET_MS = 6 * HOUR_MS;

/** Above the cost of a near-duplicate, and below that of any backup that adds to the spread. */
const EXPIRED_BACKUP_COST = 0.1;

export interface RetainedBackup {
  createdAt: Instant;
  readingCount: number;
}

/** How much the spread suffers without the backup at `index`. `ages` is in ascending order. */
function getRemovalCost(ages: readonly number[], index: number): number {
  if (index < KEPT_NEWEST_COUNT) return Infinity;
  if (index === ages.length - 1) {
    const isNeighborCloserToYear = ages[index - 1] * ages[index] > YEAR_MS ** 2;
    return isNeighborCloserToYear ? EXPIRED_BACKUP_COST : Infinity;
  }
  const gapToNewer = Math.log(ages[index] / ages[index - 1]);
  const gapToOlder = Math.log(ages[index + 1] / ages[index]);
  // The square makes the older of two close backups the cheaper one.
  return gapToNewer ** 2 * gapToOlder;
}

/**
 * Returns the backups to delete so that seven remain: the two newest, then about a day, a week, a
 * month, a quarter and a year old. Picking the nearest to each of these ages would delete every
 * backup before it reached the next one, so this evens out the gaps on a logarithmic scale instead.
 * Of backups with the same `createdAt`, the first in `backups` counts as the newest.
 */
export function selectBackupsToPrune<Backup extends RetainedBackup>(
  backups: readonly Backup[],
  now: Instant,
): Backup[] {
  // A backup that a wrong clock dated in the future must not count as the newest.
  const getAge = (backup: Backup): number => Math.abs(now - backup.createdAt) + AGE_OFFSET_MS;
  const kept = [...backups].sort((first, second) => getAge(first) - getAge(second));
  // After readings were lost, this is the last complete copy. Otherwise it is the newest.
  const fullestBackup = greatest(
    kept.filter((backup) => getAge(backup) <= YEAR_MS),
    (backup) => backup.readingCount,
  );

  const pruned: Backup[] = [];
  while (kept.length > KEPT_BACKUP_COUNT) {
    const ages = kept.map(getAge);
    const costs = kept.map((backup, index) =>
      backup === fullestBackup ? Infinity : getRemovalCost(ages, index),
    );
    // Of equal costs, the last belongs to the oldest backup.
    pruned.push(...kept.splice(costs.lastIndexOf(Math.min(...costs)), 1));
  }
  return pruned;
}
