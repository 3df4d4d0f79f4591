import type { TFunction } from 'i18next';

import type { Household } from '../../domain/household';
import {
  planDeadlineNotifications,
  type DeadlineNotification,
} from '../../domain/offers/notice-deadlines';
import { listActiveReminders } from '../../domain/reminders/meter-reminders';
import { planReminders, type PlannedReminder } from '../../domain/reminders/plan-reminders';
import {
  MAX_PENDING_NOTIFICATIONS,
  type PlannedNotification,
} from '../../domain/reminders/planned-notification';
import type { Instant } from '../../domain/time/time-range';
import type { Formatter } from '../../i18n/formatter';
import { getBillingRoute } from '../billing/billing-routes';
import { getReadingRoute } from './reminder-routes';

interface PlanContext {
  t: TFunction;
  formatter: Formatter;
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

function toDeadlineNotification(
  { deadline: { meter, contract, lastDay }, firesAt }: DeadlineNotification,
  { t, formatter, isRedacted }: PlanContext,
): PlannedNotification {
  const date = formatter.formatLocalDate(lastDay);
  return {
    title: t('offers.notice.notificationTitle'),
    body: isRedacted
      ? t('offers.notice.redactedBody')
      : t('offers.notice.approachingTitle', { name: meter.name, date }),
    route: getBillingRoute(contract.id),
    trigger: { type: 'once', firesAt },
  };
}

/** Lists every notification that should be pending on this device. */
export function planNotifications(
  household: Household,
  context: PlanContext,
): PlannedNotification[] {
  const { now, timeZone } = context;
  const deadlines = planDeadlineNotifications(household, now, timeZone);
  const reminders = planReminders(listActiveReminders(household), {
    now,
    timeZone,
    capacity: MAX_PENDING_NOTIFICATIONS - deadlines.length,
  });
  return [
    ...reminders.map((reminder) => toReminderNotification(reminder, context)),
    ...deadlines.map((deadline) => toDeadlineNotification(deadline, context)),
  ];
}
