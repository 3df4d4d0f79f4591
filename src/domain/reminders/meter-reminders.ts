import { sort } from 'd3-array';

import type { Household } from '../household';
import { listActiveMeters } from '../meters/arrangement';
import type { Meter } from '../meters/meter';
import { FREQUENCIES, type Reminder } from './reminder';

type ReminderData = Pick<Household, 'groups' | 'meters' | 'reminders'>;

export interface MeterReminder {
  meter: Meter;
  reminder: Reminder;
}

export function canHaveReminders(meter: Meter): boolean {
  return !meter.archived && meter.mode !== 'virtual';
}

export function listReminders(household: ReminderData, meterId: string): Reminder[] {
  return sort(
    household.reminders.filter((reminder) => reminder.meterId === meterId),
    (reminder) => FREQUENCIES.indexOf(reminder.frequency),
    (reminder) => (reminder.frequency === 'weekly' ? reminder.weekday : reminder.dayOfMonth),
    (reminder) => reminder.time,
  );
}

/** Lists the reminders that should fire, in the display order of their meters. */
export function listActiveReminders(household: ReminderData): MeterReminder[] {
  return listActiveMeters(household)
    .filter(canHaveReminders)
    .flatMap((meter) => listReminders(household, meter.id).map((reminder) => ({ meter, reminder })))
    .filter(({ reminder }) => reminder.enabled);
}

export function listMetersWithoutReminders(household: ReminderData): Meter[] {
  return listActiveMeters(household).filter(
    (meter) => canHaveReminders(meter) && listReminders(household, meter.id).length === 0,
  );
}
