import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Notifications } from '../../device/notifications/notification-types';
import type { PlannedNotification } from '../../domain/reminders/planned-notification';
import { useFormatter } from '../../i18n/formatter-context';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useHasPin, useLock } from '../lock/lock-context';
import { useDevice } from '../shell/services';
import { useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { planNotifications } from './plan-notifications';
import {
  useFirstPermissionRequest,
  useNotificationPermission,
} from './use-notification-permission';

const RETRY_COUNT = 2;

/** Keeps the device's pending notifications equal to the plan, and opens a tapped one's route. */
export function NotificationScheduler(): ReactElement | null {
  const { notifications } = useDevice();
  return notifications && <NotificationEffects notifications={notifications} />;
}

function NotificationEffects({ notifications }: { notifications: Notifications }): null {
  const plan = useNotificationPlan();
  useFirstPermissionRequest(plan.length > 0);
  useScheduleReconciliation(notifications, plan);
  useTapNavigation(notifications);
  return null;
}

function useNotificationPlan(): PlannedNotification[] {
  const { t } = useTranslation();
  const { timeZone } = useDevice().getRegion();
  const household = useHousehold();
  const now = useCurrentTime();
  const formatter = useFormatter();
  const isRedacted = useHasPin();
  return useMemo(
    () => planNotifications(household, { t, formatter, now, isRedacted, timeZone }),
    [formatter, household, isRedacted, now, t, timeZone],
  );
}

function useScheduleReconciliation(
  notifications: Notifications,
  plan: PlannedNotification[],
): void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { permission } = useNotificationPermission();
  const { mutate: replaceSchedule } = useMutation({
    mutationFn: (newPlan: PlannedNotification[]) =>
      notifications.replaceSchedule(newPlan, t('reminders.title')),
    // Mutations of one scope run in sequence.
    scope: { id: 'notificationSchedule' },
    retry: RETRY_COUNT,
    onError: () => showSnackbar(t('reminders.schedulingFailed')),
  });
  const applyPlan = useEffectEvent(() => {
    if (permission !== null) replaceSchedule(permission === 'granted' ? plan : []);
  });

  // Also runs at each launch, because a force stop on Android cancels the app's alarms.
  const serializedPlan = JSON.stringify(plan);
  useEffect(() => applyPlan(), [permission, serializedPlan]);
}

function useTapNavigation(notifications: Notifications): void {
  const { isLocked } = useLock();
  const pathname = usePathname();
  const [pendingRoute, setPendingRoute] = useState<string | null>(null);

  useEffect(() => notifications.subscribeToTaps(setPendingRoute), [notifications]);
  useEffect(() => {
    if (pendingRoute === null || isLocked) return;
    setPendingRoute(null);
    // `push` keeps an open form, with its input, beneath the new screen.
    if (pendingRoute !== pathname) router.push(pendingRoute);
  }, [isLocked, pathname, pendingRoute]);
}
