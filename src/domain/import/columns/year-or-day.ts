import { pairs } from 'd3-array';

import { DAY_MS } from '../../time/time-range';
import type { WallClock } from '../../time/time-zone';
import { getShare } from '../cells/cell';
import { resolveDate, type DateFields } from '../cells/date-cell';

/** Asks whether the number in `Jan 15` is a year or a day. */
export interface YearOrDayQuestion {
  type: 'yearOrDay';
  text: string;
  /** The start of the month, if the number is a year. */
  month: WallClock;
}

const MAX_STEP_MS = 92 * DAY_MS;
const MIN_REGULAR_SHARE = 0.9;
/** In a shorter column, the day of reading can change with the year by chance. */
const MIN_MONTH_COUNT = 4;

/** True for `Jan 15`, but not for `Jan '15`, `Jan 98` or `Jan 2015`. */
export function mayLackYear({ precision, numbers: [year], text }: DateFields): boolean {
  return precision === 'month' && year >= 1 && year <= 31 && !text.includes("'");
}

/**
 * Returns null if the numbers are evidently years: the months then follow each other, and either
 * pass a new year or have the form `Jan-15`, in which spreadsheets write a month.
 */
export function createYearOrDayQuestion(dates: readonly DateFields[]): YearOrDayQuestion | null {
  const doubtfulDates = dates.filter(mayLackYear);
  if (doubtfulDates.length === 0) return null;

  const months = doubtfulDates.map((date) => resolveDate(date, 'ymd'));
  const steps = pairs(months, (previous, next) => Math.abs(next - previous));
  const isRegular = getShare(steps, (stepMs) => stepMs <= MAX_STEP_MS) >= MIN_REGULAR_SHARE;
  const years = new Set(doubtfulDates.map(({ numbers: [year] }) => year));
  const passesNewYear = years.size > 1 && months.length >= MIN_MONTH_COUNT;
  const { text } = doubtfulDates[0];
  if (isRegular && (passesNewYear || text.includes('-'))) return null;
  return { type: 'yearOrDay', text, month: months[0] };
}
