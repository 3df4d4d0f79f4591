import type { TFunction } from 'i18next';

import { LAST_DAY_OF_MONTH, type Schedule } from '../../domain/reminders/reminder';
import { addDays } from '../../domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';

const REFERENCE_MONDAY = '2024-01-01';

/** `weekday` is 1 (Monday) to 7 (Sunday). */
export function formatWeekday(formatter: Formatter, weekday: number): string {
  return formatter.formatLocalDate(addDays(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

export function describeSchedule(t: TFunction, formatter: Formatter, schedule: Schedule): string {
  const time = formatter.formatLocalTime(schedule.time);
  switch (schedule.frequency) {
    case 'daily':
      return t('reminders.schedule.daily', { time });
    case 'weekly':
      return t('reminders.schedule.weekly', {
        weekday: formatWeekday(formatter, schedule.weekday),
        time,
      });
    case 'monthly':
      return schedule.dayOfMonth === LAST_DAY_OF_MONTH
        ? t('reminders.schedule.lastDay', { time })
        : t('reminders.schedule.monthly', { day: schedule.dayOfMonth, time });
  }
}
