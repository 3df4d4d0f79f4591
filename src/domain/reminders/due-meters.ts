import { getLastReadingTime, getSeries, type Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { getPeriodStart } from '../time/periods';
import type { Instant } from '../time/time-range';
import { canHaveReminders, listReminders } from './meter-reminders';
import { getOccurrence } from './occurrences';
import type { Reminder } from './reminder';

/** A reading earlier on the same day counts, but only for that day's first occurrence. */
function isCounterDue(
  household: Household,
  meter: Meter,
  reminders: readonly Reminder[],
  now: Instant,
): boolean {
  const { timeZone } = household.settings;
  const readAt = getLastReadingTime(household, meter) ?? -Infinity;
  const occurrences = reminders.map((reminder) => getOccurrence(reminder, now, timeZone, 0));
  return occurrences.some((occurrence) => {
    const dayStart = getPeriodStart(occurrence, 'day', timeZone);
    const isFirstOfDay = !occurrences.some((other) => other >= dayStart && other < occurrence);
    return readAt < (isFirstOfDay ? dayStart : occurrence);
  });
}

/** Usage entries describe the past, so one counts if it covers the previous occurrence's next day. */
function isUsageEntryDue(
  household: Household,
  meter: Meter,
  reminders: readonly Reminder[],
  now: Instant,
): boolean {
  const { timeZone } = household.settings;
  const knownUntil = Math.max(
    ...listTariffs(meter).flatMap(
      (tariff) => getSeries(household, meter.id, tariff).endsAt.at(-1) ?? [],
    ),
  );
  return reminders.some((reminder) => {
    const previousOccurrence = getOccurrence(reminder, now, timeZone, -1);
    // For a daily reminder that next day is today, so yesterday's entry suffices.
    const dayOffset = reminder.frequency === 'daily' ? 1 : 2;
    return knownUntil < getPeriodStart(previousOccurrence, 'day', timeZone, dayOffset);
  });
}

/** A meter is due from an occurrence of one of its reminders until it is read. */
export function isMeterDue(household: Household, meter: Meter, now: Instant): boolean {
  if (!canHaveReminders(meter)) return false;
  const firedReminders = listReminders(household, meter.id).filter(
    (reminder) =>
      reminder.enabled &&
      getOccurrence(reminder, now, household.settings.timeZone, 0) >= reminder.savedAt,
  );
  const isDue = meter.mode === 'usage' ? isUsageEntryDue : isCounterDue;
  return isDue(household, meter, firedReminders, now);
}
