import fc from 'fast-check';

import { BERLIN, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { scheduleArbitrary } from '../../../test/support/reminder-fixture';
import { toLocalDate, toLocalTime } from '../time/local-date';
import { getNextOccurrence, getOccurrence } from './occurrences';
import { DEFAULT_SCHEDULE, type Schedule } from './reminder';

function listNextThree(fields: Partial<Schedule>, now: string) {
  return [1, 2, 3]
    .map((offset) =>
      getOccurrence({ ...DEFAULT_SCHEDULE, ...fields }, parseLocal(now), BERLIN, offset),
    )
    .map((instant) => `${toLocalDate(instant, BERLIN)} ${toLocalTime(instant, BERLIN)}`);
}

test.each([
  [31, '2025-02-01', ['2025-02-28', '2025-03-31', '2025-04-30']],
  [31, '2028-01-31', ['2028-01-31', '2028-02-29', '2028-03-31']],
  [30, '2025-01-31', ['2025-02-28', '2025-03-30', '2025-04-30']],
  [29, '2028-01-30', ['2028-02-29', '2028-03-29', '2028-04-29']],
  [1, '2025-12-31', ['2026-01-01', '2026-02-01', '2026-03-01']],
])('day %i from %s occurs on %j', (dayOfMonth, now, expectedDates) => {
  expect(listNextThree({ dayOfMonth }, now)).toEqual(expectedDates.map((date) => `${date} 18:00`));
});

test('a weekly reminder keeps its local time across a clock change', () => {
  expect(listNextThree({ frequency: 'weekly', weekday: 7 }, '2025-03-17')).toEqual([
    '2025-03-23 18:00',
    '2025-03-30 18:00',
    '2025-04-06 18:00',
  ]);
});

test('a time that the clock skips occurs an hour later', () => {
  expect(listNextThree({ frequency: 'daily', time: '02:30' }, '2025-03-29')).toEqual([
    '2025-03-29 02:30',
    '2025-03-30 03:30',
    '2025-03-31 02:30',
  ]);
});

test('a time that the clock repeats occurs once', () => {
  expect(listNextThree({ frequency: 'daily', time: '02:30' }, '2025-10-25')).toEqual([
    '2025-10-25 02:30',
    '2025-10-26 02:30',
    '2025-10-27 02:30',
  ]);
});

test('any instant lies between two consecutive occurrences', () => {
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) });
  const timeZones = fc.constantFrom(BERLIN, 'America/Santiago', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(scheduleArbitrary, instants, timeZones, (schedule, now, timeZone) => {
      const last = getOccurrence(schedule, now, timeZone, 0);
      expect(last).toBeLessThanOrEqual(now);
      expect(getNextOccurrence(schedule, last, timeZone)).toBeGreaterThan(now);
    }),
    PROPERTY_OPTIONS,
  );
});
