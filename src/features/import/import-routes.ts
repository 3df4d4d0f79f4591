import { router } from 'expo-router';

/** With `meterId`, that meter is proposed as the target. */
export function openImport(meterId?: string): void {
  router.navigate({ pathname: '/import', params: { meterId } });
}
