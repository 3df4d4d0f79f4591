import { range } from 'd3-array';

import { toLocalDate, type LocalDate } from '../time/local-date';
import type { Instant } from '../time/time-range';
import { getOccurrence } from './occurrences';
import { LAST_DAY_OF_MONTH, SHORTEST_MONTH_DAYS, type Schedule } from './reminder';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const MONTHS_PER_YEAR = 12;

export interface Recurrence {
  /** The first occurrence of `rule`. */
  startDate: LocalDate;
  /** An RRULE value (RFC 5545, section 3.3.10). */
  rule: string;
}

function isInFebruary(date: LocalDate): boolean {
  return date.slice(5, 7) === '02';
}

export function listRecurrences(schedule: Schedule, now: Instant, timeZone: string): Recurrence[] {
  const { frequency, weekday, dayOfMonth } = schedule;
  const nextDates = range(1, MONTHS_PER_YEAR + 1).map((offset) =>
    toLocalDate(getOccurrence(schedule, now, timeZone, offset), timeZone),
  );
  const [startDate] = nextDates;
  if (frequency === 'daily') return [{ startDate, rule: 'FREQ=DAILY' }];
  if (frequency === 'weekly')
    return [{ startDate, rule: `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES[weekday - 1]}` }];
  if (dayOfMonth === LAST_DAY_OF_MONTH) return [{ startDate, rule: 'FREQ=MONTHLY;BYMONTHDAY=-1' }];
  const monthlyRule = `FREQ=MONTHLY;BYMONTHDAY=${dayOfMonth}`;
  if (dayOfMonth <= SHORTEST_MONTH_DAYS) return [{ startDate, rule: monthlyRule }];

  // A rule skips a day that does not exist. BYSETPOS could clamp it, but ical.js ignores that here.
  const [februaryDate] = nextDates.filter(isInFebruary);
  const [otherDate] = nextDates.filter((date) => !isInFebruary(date));
  return [
    { startDate: otherDate, rule: `${monthlyRule};BYMONTH=1,3,4,5,6,7,8,9,10,11,12` },
    { startDate: februaryDate, rule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1' },
  ];
}
