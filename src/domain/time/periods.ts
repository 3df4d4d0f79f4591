import { DAY_MS, HOUR_MS, type Instant, type TimeRange } from './time-range';
import { getUtcOffsetMs, toInstant, toWallClock, type WallClock } from './time-zone';

export type PeriodUnit = 'hour' | 'day' | 'week' | 'month' | 'quarter' | 'year';

type CalendarUnit = Exclude<PeriodUnit, 'hour'>;

const WEEK_MS = 7 * DAY_MS;
const FIRST_EPOCH_MONDAY: WallClock = 4 * DAY_MS;
const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };

function floorToMultiple(value: number, step: number): number {
  return Math.floor(value / step) * step;
}

function getCalendarStart(wallClock: WallClock, unit: CalendarUnit, offset: number): WallClock {
  if (unit === 'day') return floorToMultiple(wallClock, DAY_MS) + offset * DAY_MS;
  if (unit === 'week') {
    const monday = FIRST_EPOCH_MONDAY + floorToMultiple(wallClock - FIRST_EPOCH_MONDAY, WEEK_MS);
    return monday + offset * WEEK_MS;
  }
  const date = new Date(wallClock);
  const monthCount = MONTHS_PER_UNIT[unit];
  const monthIndex = floorToMultiple(date.getUTCMonth(), monthCount) + offset * monthCount;
  return Date.UTC(date.getUTCFullYear(), monthIndex);
}

/** Returns the start of the period `offset` periods after the one that contains `instant`. */
export function getPeriodStart(
  instant: Instant,
  unit: PeriodUnit,
  timeZone: string,
  offset = 0,
): Instant {
  if (unit === 'hour') {
    // Hours advance in elapsed time, so a day has 23 or 25 of them at a clock change.
    const utcOffsetMs = getUtcOffsetMs(instant, timeZone);
    return floorToMultiple(instant + utcOffsetMs, HOUR_MS) - utcOffsetMs + offset * HOUR_MS;
  }
  return toInstant(getCalendarStart(toWallClock(instant, timeZone), unit, offset), timeZone);
}

/** Returns the period `offset` periods after the one that contains `instant`. */
export function getPeriod(
  instant: Instant,
  unit: PeriodUnit,
  timeZone: string,
  offset = 0,
): TimeRange {
  return {
    start: getPeriodStart(instant, unit, timeZone, offset),
    end: getPeriodStart(instant, unit, timeZone, offset + 1),
  };
}

/** Lists the whole periods that overlap `range`; the first and last may extend past it. */
export function listPeriods(range: TimeRange, unit: PeriodUnit, timeZone: string): TimeRange[] {
  const periods: TimeRange[] = [];
  let start = getPeriodStart(range.start, unit, timeZone);
  while (start < range.end) {
    const end = getPeriodStart(range.start, unit, timeZone, periods.length + 1);
    periods.push({ start, end });
    start = end;
  }
  return periods;
}

export function getIsoWeek(instant: Instant, timeZone: string): { year: number; week: number } {
  // ISO 8601 assigns a week to the year that contains its Thursday.
  const thursday = getCalendarStart(toWallClock(instant, timeZone), 'week', 0) + 3 * DAY_MS;
  const year = new Date(thursday).getUTCFullYear();
  return { year, week: Math.floor((thursday - Date.UTC(year, 0)) / WEEK_MS) + 1 };
}
