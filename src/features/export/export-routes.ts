import { router } from 'expo-router';

/** Preselects the meter with `meterId`, or else all active meters. */
export function openExport(meterId?: string): void {
  router.navigate({ pathname: '/export', params: { meterId } });
}
