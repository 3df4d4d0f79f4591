import {
  addDays,
  addMonths,
  countDaysInMonth,
  createWallClock,
  toLocalDate,
  type LocalDate,
} from '../time/local-date';
import type { Instant } from '../time/time-range';
import { toInstant } from '../time/time-zone';
import { DAYS_PER_WEEK, type Schedule } from './reminder';

/** Returns the schedule's date in the day, week or month `offset` periods after that of `date`. */
function getOccurrenceDate(schedule: Schedule, date: LocalDate, offset: number): LocalDate {
  switch (schedule.frequency) {
    case 'daily':
      return addDays(date, offset);
    case 'weekly': {
      const weekday = new Date(createWallClock(date)).getUTCDay() || DAYS_PER_WEEK;
      return addDays(date, schedule.weekday - weekday + offset * DAYS_PER_WEEK);
    }
    case 'monthly': {
      const dateInMonth = addMonths(date, offset);
      const [year, month, day] = dateInMonth.split('-').map(Number);
      const occurrenceDay = Math.min(schedule.dayOfMonth, countDaysInMonth(year, month));
      return addDays(dateInMonth, occurrenceDay - day);
    }
  }
}

/** `offset` 0 is the last occurrence up to `now`, 1 the first after it, -1 the one before 0. */
export function getOccurrence(
  schedule: Schedule,
  now: Instant,
  timeZone: string,
  offset: number,
): Instant {
  const today = toLocalDate(now, timeZone);
  const getInstant = (periodOffset: number): Instant => {
    const date = getOccurrenceDate(schedule, today, periodOffset);
    return toInstant(createWallClock(date, schedule.time), timeZone);
  };
  return getInstant(getInstant(0) <= now ? offset : offset - 1);
}

export function getNextOccurrence(schedule: Schedule, now: Instant, timeZone: string): Instant {
  return getOccurrence(schedule, now, timeZone, 1);
}
