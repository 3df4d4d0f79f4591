import type { TFunction } from 'i18next';

import type { Household } from '../../domain/household';
import { listActiveReminders } from '../../domain/reminders/meter-reminders';
import { planReminders, type PlannedReminder } from '../../domain/reminders/plan-reminders';
import {
  MAX_PENDING_NOTIFICATIONS,
  type PlannedNotification,
} from '../../domain/reminders/planned-notification';
import type { Instant } from '../../domain/time/time-range';
import { getReadingRoute } from './reminder-routes';

interface PlanContext {
  t: TFunction;
  now: Instant;
  /** The device's zone, in which the system evaluates repeating triggers. */
  timeZone: string;
  /** Set while the app has a PIN: a notification must then contain no household data. */
  isRedacted: boolean;
}

function toReminderNotification(
  { meters, trigger }: PlannedReminder,
  { t, isRedacted }: PlanContext,
): PlannedNotification {
  const count = meters.length;
  return {
    title: t('reminders.notification.title', { count }),
    body: isRedacted
      ? t('reminders.notification.redactedBody', { count })
      : meters.map((meter) => meter.name).join(', '),
    route: count === 1 ? getReadingRoute(meters[0].id) : '/',
    trigger,
  };
}

/** Lists every notification that should be pending on this device. */
export function planNotifications(
  household: Household,
  context: PlanContext,
): PlannedNotification[] {
  const { now, timeZone } = context;
  return planReminders(listActiveReminders(household), {
    now,
    timeZone,
    capacity: MAX_PENDING_NOTIFICATIONS,
  }).map((plannedReminder) => toReminderNotification(plannedReminder, context));
}
