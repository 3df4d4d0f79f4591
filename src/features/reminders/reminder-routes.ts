import { router } from 'expo-router';

export function getReadingRoute(meterId: string): string {
  return `/meters/${encodeURIComponent(meterId)}/reading`;
}

export function openMeterReminders(meterId: string): void {
  router.navigate(`/meters/${meterId}/reminders`);
}

/** Edits the reminder with `reminderId`, or adds one. */
export function openReminderForm(meterId: string, reminderId?: string): void {
  router.navigate({ pathname: `/meters/${meterId}/reminder`, params: { reminderId } });
}
