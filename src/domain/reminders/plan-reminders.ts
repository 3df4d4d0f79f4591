import { groups, min, range, sort, sum } from 'd3-array';

import type { Meter } from '../meters/meter';
import type { Instant } from '../time/time-range';
import type { MeterReminder } from './meter-reminders';
import { getOccurrence } from './occurrences';
import type { NotificationTrigger } from './planned-notification';
import {
  getRecurrenceKey,
  getScheduleKey,
  SHORTEST_MONTH_DAYS,
  type Reminder,
  type Schedule,
} from './reminder';

const MIN_MONTHS_AHEAD = 6;
const MAX_MONTHS_AHEAD = 24;

export interface PlannedReminder {
  meters: Meter[];
  trigger: NotificationTrigger;
}

interface PlanOptions {
  now: Instant;
  timeZone: string;
  /** The maximum length of the plan. */
  capacity: number;
}

interface ReminderBatch {
  meters: Meter[];
  schedule: Schedule;
}

/** In a month without the trigger's day, iOS does not fire and Android fires in the next month. */
function canRepeatNatively({ frequency, dayOfMonth }: Schedule): boolean {
  return frequency !== 'monthly' || dayOfMonth <= SHORTEST_MONTH_DAYS;
}

/** A batch fires at the earliest time of its reminders. */
function batchReminders(
  meterReminders: readonly MeterReminder[],
  getKey: (reminder: Reminder) => string,
): ReminderBatch[] {
  return groups(meterReminders, ({ reminder }) => getKey(reminder)).map(([, members]) => {
    const { frequency, weekday, dayOfMonth, time } = members[0].reminder;
    const earliestTime = min(members, ({ reminder }) => reminder.time) ?? time;
    return {
      meters: [...new Set(members.map(({ meter }) => meter))],
      schedule: { frequency, weekday, dayOfMonth, time: earliestTime },
    };
  });
}

function countRequiredTriggers(batches: readonly ReminderBatch[]): number {
  return sum(batches, ({ schedule }) => (canRepeatNatively(schedule) ? 1 : MIN_MONTHS_AHEAD));
}

/** Merges reminders only as far as `capacity` requires. The last step needs at most 54 triggers. */
function chooseBatches(
  meterReminders: readonly MeterReminder[],
  capacity: number,
): ReminderBatch[] {
  const unmerged = batchReminders(meterReminders, (reminder) => reminder.id);
  if (countRequiredTriggers(unmerged) <= capacity) return unmerged;
  const mergedBySchedule = batchReminders(meterReminders, getScheduleKey);
  if (countRequiredTriggers(mergedBySchedule) <= capacity) return mergedBySchedule;
  return batchReminders(meterReminders, getRecurrenceKey);
}

/** Days 29 to 31 get one trigger for each month, as far ahead as `capacity` allows. */
export function planReminders(
  meterReminders: readonly MeterReminder[],
  { now, timeZone, capacity }: PlanOptions,
): PlannedReminder[] {
  const plan = chooseBatches(meterReminders, capacity).flatMap(
    ({ meters, schedule }): PlannedReminder[] =>
      canRepeatNatively(schedule)
        ? [{ meters, trigger: { type: 'repeating', schedule } }]
        : range(1, MAX_MONTHS_AHEAD + 1).map((offset) => ({
            meters,
            trigger: { type: 'once', firesAt: getOccurrence(schedule, now, timeZone, offset) },
          })),
  );
  const byPriority = sort(plan, ({ trigger }) => (trigger.type === 'once' ? trigger.firesAt : 0));
  return byPriority.slice(0, capacity);
}
