import type { Notifications } from './notification-types';

/** A browser cannot schedule a notification for a time at which the page is closed. */
export const notifications: Notifications | null = null;
