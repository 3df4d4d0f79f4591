import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes as TriggerType,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationTrigger,
  PlannedNotification,
} from '../../domain/reminders/planned-notification';
import { DAYS_PER_WEEK } from '../../domain/reminders/reminder';
import { runWithSystemUi } from '../system-ui';
import type { NotificationPermission, Notifications } from './notification-types';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is in the foreground is dropped.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Ignores `status`, which Android 13 reports as denied before the first request. */
function toPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function toTriggerInput(trigger: NotificationTrigger): SchedulableNotificationTriggerInput {
  if (trigger.type === 'once') return { type: TriggerType.DATE, date: trigger.firesAt };
  const { frequency, time, weekday, dayOfMonth } = trigger.schedule;
  const [hour, minute] = time.split(':').map(Number);
  switch (frequency) {
    case 'daily':
      return { type: TriggerType.DAILY, hour, minute };
    case 'weekly':
      // expo-notifications numbers the weekdays from 1 (Sunday).
      return { type: TriggerType.WEEKLY, weekday: (weekday % DAYS_PER_WEEK) + 1, hour, minute };
    case 'monthly':
      return { type: TriggerType.MONTHLY, day: dayOfMonth, hour, minute };
  }
}

async function registerChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

/** Overwrites by identifier instead of cancelling all, so an interruption never empties the schedule. */
async function replaceSchedule(
  plan: readonly PlannedNotification[],
  channelName: string,
): Promise<void> {
  await registerChannel(channelName);
  // iOS rejects a date that has passed since `plan` was computed.
  const upcoming = plan.filter(
    ({ trigger }) => trigger.type === 'repeating' || trigger.firesAt > Date.now(),
  );
  const identifiers = upcoming.map((_, index) => `planned-${index}`);
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!identifiers.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  for (const [index, { title, body, route, trigger }] of upcoming.entries()) {
    await scheduleNotificationAsync({
      identifier: identifiers[index],
      content: { title, body, sound: true, data: { route } },
      trigger: { ...toTriggerInput(trigger), channelId: CHANNEL_ID },
    });
  }
}

function subscribeToTaps(listener: (route: string) => void): () => void {
  const handleResponse = (response: NotificationResponse | null): void => {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    clearLastNotificationResponse();
    listener(route);
  };
  handleResponse(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const notifications: Notifications | null = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async (channelName) => {
    // Android 13 shows its prompt only once a channel exists.
    await registerChannel(channelName);
    return toPermission(await runWithSystemUi(() => requestPermissionsAsync()));
  },
  replaceSchedule,
  subscribeToTaps,
};
