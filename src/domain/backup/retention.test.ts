import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { DAY_MS, MINUTE_MS } from '../time/time-range';
import { selectBackupsToPrune, type RetainedBackup } from './retention';

function addBackup(backups: RetainedBackup[], createdAt: number, readingCount = 100) {
  const candidates = [{ createdAt, readingCount }, ...backups];
  const pruned = selectBackupsToPrune(candidates, createdAt);
  return candidates.filter((backup) => !pruned.includes(backup));
}

function addBackupsAfter(backups: RetainedBackup[], intervals: number[], readingCount?: number) {
  let kept = backups;
  for (const interval of intervals)
    kept = addBackup(kept, (kept[0]?.createdAt ?? 0) + interval, readingCount);
  return kept;
}

const intervalsArbitrary = fc.array(
  fc.constantFrom(MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS, 400 * DAY_MS),
  { minLength: 8, maxLength: 60, size: 'max' },
);

test('seven backups remain, and the two newest are among them', () => {
  fc.assert(
    fc.property(intervalsArbitrary, (intervals) => {
      const newestAt = intervals.reduce((total, interval) => total + interval);
      const times = addBackupsAfter([], intervals).map((backup) => backup.createdAt);
      expect(times).toHaveLength(7);
      expect(times.slice(0, 2)).toEqual([newestAt, newestAt - intervals.at(-1)!]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('fifty app switches after a mistake keep the last backup from before it', () => {
  fc.assert(
    fc.property(intervalsArbitrary, fc.integer({ min: 1, max: 800 }), (intervals, idleDays) => {
      const before = addBackupsAfter([], intervals);
      const after = addBackupsAfter(before, [idleDays * DAY_MS, ...Array(50).fill(MINUTE_MS)]);
      expect(after).toContain(before[0]);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});

test.each([1, 7, 30, 91, 365])('daily backups always leave one of about %i days', (ageDays) => {
  let backups = addBackupsAfter([], Array(365).fill(DAY_MS));
  for (let day = 0; day < 1000; day++) {
    backups = addBackupsAfter(backups, [DAY_MS]);
    const ages = backups.map((backup) => (backups[0].createdAt - backup.createdAt) / DAY_MS);
    expect(ages.some((age) => age >= ageDays / 3 && age <= ageDays * 3)).toBe(true);
  }
});

test('the last backup from before readings were lost outlasts months of smaller ones', () => {
  const before = addBackupsAfter([], Array(100).fill(DAY_MS), 5000);
  expect(addBackupsAfter(before, Array(300).fill(DAY_MS), 3)).toContain(before[0]);
});

test('backups dated in the future do not displace a new one', () => {
  const futureBackups = addBackupsAfter([], [5000 * DAY_MS, ...Array(6).fill(DAY_MS)]);
  expect(addBackup(futureBackups, DAY_MS)[0].createdAt).toBe(DAY_MS);
});
