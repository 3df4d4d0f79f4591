import fc from 'fast-check';

import { BERLIN, parseLocal } from '../../../test/support/household-fixture';
import { PROPERTY_OPTIONS } from '../../../test/support/property-options';
import { addMonths, isLocalDate, toLocalDate, toLocalTime } from './local-date';
import { getIsoWeek, getPeriod, listPeriods } from './periods';

function listHourStarts(date: string) {
  const hours = listPeriods(getPeriod(parseLocal(date), 'day', BERLIN), 'hour', BERLIN);
  return hours.map((hour) => toLocalTime(hour.start, BERLIN));
}

test('case 3: 30 March 2025 has 23 hours, and none starts at 02:00', () => {
  expect(listHourStarts('2025-03-30')).toHaveLength(23);
  expect(listHourStarts('2025-03-30')).not.toContain('02:00');
});

test('case 4: 26 October 2025 has two hours that start at 02:00', () => {
  expect(listHourStarts('2025-10-26').filter((time) => time === '02:00')).toHaveLength(2);
});

test.each([
  ['2020-12-27', 2020, 52],
  ['2021-01-03', 2020, 53],
  ['2021-01-04', 2021, 1],
  ['2024-12-30', 2025, 1],
])('case 5: %s is in ISO week %d-%d', (date, year, week) => {
  expect(getIsoWeek(parseLocal(date), BERLIN)).toEqual({ year, week });
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const zone = 'America/Santiago';
  expect(
    toLocalTime(getPeriod(parseLocal('2024-09-08 12:00', zone), 'day', zone).start, zone),
  ).toBe('01:00');
});

test('local times agree with Intl in Node', () => {
  const zones = fc.constantFrom(BERLIN, 'America/New_York', 'Australia/Adelaide', 'Asia/Kathmandu');
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2025, 0) }),
      zones,
      (instant, timeZone) => {
        const expected = new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
        expect(`${toLocalDate(instant, timeZone)} ${toLocalTime(instant, timeZone)}`).toBe(
          expected,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('adding a month to 31 January gives the last day of February', () => {
  expect(addMonths('2024-01-31', 1)).toBe('2024-02-29');
});

test('31 February is not a date', () => {
  expect(isLocalDate('2025-02-31')).toBe(false);
});
