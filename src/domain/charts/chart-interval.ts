import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayRange,
  toLocalDate,
  type LocalDate,
} from '../time/local-date';
import { getPeriod, getPeriodStart } from '../time/periods';
import { DAY_MS, intersectRanges, type Instant, type TimeRange } from '../time/time-range';

export const INTERVAL_TYPES = ['week', 'month', 'quarter', 'year', 'all', 'custom'] as const;
export type IntervalType = (typeof INTERVAL_TYPES)[number];

interface CalendarInterval {
  type: Exclude<IntervalType, 'all' | 'custom'>;
  /** An instant inside the period. Null follows the latest readings. */
  anchor: Instant | null;
}

export interface CustomInterval {
  type: 'custom';
  firstDay: LocalDate;
  lastDay: LocalDate;
}

export type ChartInterval = CalendarInterval | CustomInterval | { type: 'all' };

/** While less of the latest period has data, the one before it is shown first. */
const MIN_LATEST_PERIOD_SHARE = 0.15;
const LEAP_YEAR_MS = 366 * DAY_MS;
const MEAN_DAYS_PER_MONTH = 30.44;

function resolveCalendarInterval(
  { type, anchor }: CalendarInterval,
  dataRange: TimeRange,
  timeZone: string,
): TimeRange {
  const instant = Math.max(dataRange.start, Math.min(anchor ?? Infinity, dataRange.end - 1));
  const period = getPeriod(instant, type, timeZone);
  const elapsedShare = (dataRange.end - period.start) / (period.end - period.start);
  const prefersPrevious =
    anchor === null && elapsedShare < MIN_LATEST_PERIOD_SHARE && dataRange.start < period.start;
  return prefersPrevious ? getPeriod(instant, type, timeZone, -1) : period;
}

/** A calendar interval is moved to the nearest period that `dataRange` touches. */
export function resolveInterval(
  interval: ChartInterval,
  dataRange: TimeRange,
  timeZone: string,
): TimeRange {
  if (interval.type === 'all') return dataRange;
  if (interval.type !== 'custom') return resolveCalendarInterval(interval, dataRange, timeZone);
  return getDayRange(interval.firstDay, interval.lastDay, timeZone);
}

/** Shows everything until there is more than a year of data. */
export function getDefaultInterval(dataRange: TimeRange): ChartInterval {
  return dataRange.end - dataRange.start > LEAP_YEAR_MS
    ? { type: 'year', anchor: null }
    : { type: 'all' };
}

/** Covers the days that `range` touches. */
export function createCustomInterval(range: TimeRange, timeZone: string): CustomInterval {
  return {
    type: 'custom',
    firstDay: toLocalDate(range.start, timeZone),
    lastDay: toLocalDate(range.end - 1, timeZone),
  };
}

/** Covers the twelve calendar months up to the latest one of `dataRange`. */
export function createTwelveMonthInterval(dataRange: TimeRange, timeZone: string): CustomInterval {
  const { end } = resolveCalendarInterval({ type: 'month', anchor: null }, dataRange, timeZone);
  return createCustomInterval(
    { start: getPeriodStart(end, 'month', timeZone, -12), end },
    timeZone,
  );
}

/** Whole months move by their number of months, and any other range by its number of days. */
function shiftCustomInterval(
  { firstDay, lastDay }: CustomInterval,
  direction: 1 | -1,
): CustomInterval {
  const endDay = addDays(lastDay, 1);
  const dayCount = countDaysBetween(firstDay, endDay);
  const shiftDay = (day: LocalDate): LocalDate =>
    firstDay.endsWith('-01') && endDay.endsWith('-01')
      ? addMonths(day, direction * Math.round(dayCount / MEAN_DAYS_PER_MONTH))
      : addDays(day, direction * dayCount);
  return { type: 'custom', firstDay: shiftDay(firstDay), lastDay: addDays(shiftDay(endDay), -1) };
}

/** Returns the next or previous interval, or null if no data lies in that direction. */
export function stepInterval(
  interval: ChartInterval,
  direction: 1 | -1,
  dataRange: TimeRange,
  timeZone: string,
): ChartInterval | null {
  const { start, end } = resolveInterval(interval, dataRange, timeZone);
  const hasMoreData = direction > 0 ? dataRange.end > end : dataRange.start < start;
  if (interval.type === 'all' || !hasMoreData) return null;
  if (interval.type === 'custom') return shiftCustomInterval(interval, direction);
  return { ...interval, anchor: getPeriod(start, interval.type, timeZone, direction).end - 1 };
}

/** Keeps at most one empty calendar year on each side, so that a range of centuries stays fast. */
export function trimEmptyYears(
  range: TimeRange,
  dataRange: TimeRange,
  timeZone: string,
): TimeRange {
  const dataYears = {
    start: getPeriodStart(dataRange.start, 'year', timeZone, -1),
    end: getPeriodStart(dataRange.end - 1, 'year', timeZone, 2),
  };
  return intersectRanges(range, dataYears) ?? range;
}
