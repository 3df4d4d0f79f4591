import { DAY_MS, type Instant, type TimeRange } from './time-range';
import { toInstant, toWallClock, type WallClock } from './time-zone';

/** A calendar day as `YYYY-MM-DD`. Such strings sort chronologically. */
export type LocalDate = string;

/** A time of day as `HH:mm`. */
export type LocalTime = string;

export function isLocalDate(text: string): boolean {
  const wallClock = Date.parse(`${text}T00:00:00Z`);
  return !Number.isNaN(wallClock) && getWallClockDate(wallClock) === text;
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function createWallClock(date: LocalDate, time: LocalTime = '00:00'): WallClock {
  return Date.parse(`${date}T${time}:00Z`);
}

export function getWallClockDate(wallClock: WallClock): LocalDate {
  return new Date(wallClock).toISOString().slice(0, 10);
}

export function getWallClockTime(wallClock: WallClock): LocalTime {
  return new Date(wallClock).toISOString().slice(11, 16);
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return getWallClockDate(toWallClock(instant, timeZone));
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  return getWallClockTime(toWallClock(instant, timeZone));
}

export function getStartOfDate(date: LocalDate, timeZone: string): Instant {
  return toInstant(createWallClock(date), timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getWallClockDate(createWallClock(date) + dayCount * DAY_MS);
}

/** Includes both days. */
export function getDayRange(firstDay: LocalDate, lastDay: LocalDate, timeZone: string): TimeRange {
  return {
    start: getStartOfDate(firstDay, timeZone),
    end: getStartOfDate(addDays(lastDay, 1), timeZone),
  };
}

/** `month` is 1 to 12. */
export function countDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = countDaysInMonth(year, month + monthCount);
  return getWallClockDate(Date.UTC(year, month - 1 + monthCount, Math.min(day, lastDay)));
}

/** Counts `start` but not `end`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return (createWallClock(end) - createWallClock(start)) / DAY_MS;
}
