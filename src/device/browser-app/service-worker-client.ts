import { Workbox } from 'workbox-window';

import type { BrowserAppStatus } from './browser-app-types';

export function registerServiceWorker(
  updateStatus: (changes: Partial<BrowserAppStatus>) => void,
): void {
  // Some private windows and embedded browsers have no service workers.
  if (!('serviceWorker' in navigator)) return;

  const workbox = new Workbox('/service-worker.js');
  const reportFailure = (): void => {
    if (!navigator.serviceWorker.controller) updateStatus({ offlineCache: 'unavailable' });
  };
  const checkForUpdate = (): void => {
    if (document.visibilityState === 'visible') workbox.update().catch(reportFailure);
  };

  workbox.addEventListener('waiting', () => updateStatus({ hasUpdate: true }));
  workbox.addEventListener('redundant', reportFailure);
  // An installed app can stay open for weeks without a navigation, which is when browsers check.
  document.addEventListener('visibilitychange', checkForUpdate);
  window.addEventListener('online', checkForUpdate);

  updateStatus({ offlineCache: 'downloading' });
  workbox.register().catch(reportFailure);
  void navigator.serviceWorker.ready.then(() => updateStatus({ offlineCache: 'ready' }));
}

export async function activateUpdate(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.ready;
  // Another tab has already activated it.
  if (!waiting) return;
  await new Promise((resolve) => {
    waiting.addEventListener('statechange', resolve, { once: true });
    waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}
