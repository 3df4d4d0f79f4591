import { listPeriods } from '../time/periods';
import { DAY_MS, type TimeRange } from '../time/time-range';
import { toWallClock } from '../time/time-zone';

/** One number for each calendar month, January first. */
export type MonthlyValues = readonly number[];

export const MONTH_DURATIONS_MS: MonthlyValues = [
  31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31,
].map((dayCount) => dayCount * DAY_MS);

export interface MonthSlice extends TimeRange {
  /** 0 for January. */
  monthIndex: number;
}

export function buildMonthlyValues(getValue: (monthIndex: number) => number): number[] {
  return MONTH_DURATIONS_MS.map((_, monthIndex) => getValue(monthIndex));
}

/** Returns the use at monthly `rates` (per millisecond) over monthly `durationsMs`. */
export function integrateRates(rates: MonthlyValues, durationsMs: MonthlyValues): number {
  // A loop, because fitting calls this thousands of times and Hermes does not inline callbacks.
  let total = 0;
  for (let month = 0; month < 12; month++) total += rates[month] * durationsMs[month];
  return total;
}

export function splitByMonth(range: TimeRange, timeZone: string): MonthSlice[] {
  return listPeriods(range, 'month', timeZone).map((month) => ({
    start: Math.max(month.start, range.start),
    end: Math.min(month.end, range.end),
    monthIndex: new Date(toWallClock(month.start, timeZone)).getUTCMonth(),
  }));
}
