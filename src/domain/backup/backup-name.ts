import type { Instant } from '../time/time-range';

const NAME_PATTERN = /^backup-\d{8}-\d{4}(?:-(\d+))?\.json$/;

/** Returns 1 for the first backup of a minute, 2 for the second, and so on. */
export function getSequenceNumber(name: string): number {
  return Number(NAME_PATTERN.exec(name)?.[1] ?? 1);
}

/** Returns `backup-YYYYMMDD-HHmm.json` in UTC, with `-2`, `-3` and so on if the minute is in use. */
export function createBackupName(createdAt: Instant, existingNames: readonly string[]): string {
  const [date, time] = new Date(createdAt).toISOString().replace(/[-:]/g, '').split('T');
  const prefix = `backup-${date}-${time.slice(0, 4)}`;
  const usedNumbers = existingNames
    .filter((name) => name.startsWith(prefix))
    .map(getSequenceNumber);
  return usedNumbers.length === 0
    ? `${prefix}.json`
    : `${prefix}-${Math.max(...usedNumbers) + 1}.json`;
}
