import type { PlannedNotification } from '../../domain/reminders/planned-notification';

/** `blocked` can only be changed in the system's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** `channelName` labels the app's notifications in Android's settings. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: (channelName: string) => Promise<NotificationPermission>;
  /** Makes `plan` the complete list of pending notifications. Calls must not overlap. */
  replaceSchedule: (plan: readonly PlannedNotification[], channelName: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (route: string) => void) => () => void;
}
