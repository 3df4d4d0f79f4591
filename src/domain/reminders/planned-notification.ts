import type { Instant } from '../time/time-range';
import type { Schedule } from './reminder';

/** iOS discards pending notifications beyond this count. A repeating one counts once. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type NotificationTrigger =
  /** Repeats without the app running. A monthly schedule's day must exist in every month. */
  { type: 'repeating'; schedule: Schedule } | { type: 'once'; firesAt: Instant };

export interface PlannedNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  trigger: NotificationTrigger;
}
