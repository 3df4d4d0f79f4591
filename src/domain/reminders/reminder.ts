import { boolean, object, string, type ObjectSchema } from 'yup';

import { idSchema, instantSchema, integerSchema } from '../field-schemas';
import { isLocalTime, type LocalTime } from '../time/local-date';
import type { Instant } from '../time/time-range';

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const DAYS_PER_WEEK = 7;
export const SHORTEST_MONTH_DAYS = 28;
export const LAST_DAY_OF_MONTH = 31;

export interface Schedule {
  frequency: Frequency;
  time: LocalTime;
  /** 1 (Monday) to 7 (Sunday). Only a weekly schedule uses it. */
  weekday: number;
  /** 1 to 31; a shorter month uses its last day. Only a monthly schedule uses it. */
  dayOfMonth: number;
}

export interface Reminder extends Schedule {
  id: string;
  meterId: string;
  enabled: boolean;
  /** Occurrences before this instant do not make the meter due. */
  savedAt: Instant;
}

export const DEFAULT_SCHEDULE: Schedule = {
  frequency: 'monthly',
  time: '18:00',
  weekday: 7,
  dayOfMonth: 1,
};

export const reminderSchema: ObjectSchema<Reminder> = object({
  id: idSchema,
  meterId: idSchema,
  frequency: string().defined().oneOf(FREQUENCIES),
  time: string().defined().test({ name: 'localTime', skipAbsent: true, test: isLocalTime }),
  weekday: integerSchema.min(1).max(DAYS_PER_WEEK),
  dayOfMonth: integerSchema.min(1).max(LAST_DAY_OF_MONTH),
  enabled: boolean().defined(),
  savedAt: instantSchema,
});

/** Equal for schedules that occur on the same days. */
export function getRecurrenceKey({ frequency, weekday, dayOfMonth }: Schedule): string {
  switch (frequency) {
    case 'daily':
      return frequency;
    case 'weekly':
      return `${frequency} ${weekday}`;
    case 'monthly':
      return `${frequency} ${dayOfMonth}`;
  }
}

/** Equal for schedules that occur on the same days at the same time. */
export function getScheduleKey(schedule: Schedule): string {
  return `${getRecurrenceKey(schedule)} ${schedule.time}`;
}
