import { runWithSystemUi } from '../system-ui';
import type { BrowserApp, BrowserAppStatus } from './browser-app-types';
import { activateUpdate, registerServiceWorker } from './service-worker-client';

/** Only Chromium-based browsers dispatch it. */
interface BeforeInstallPromptEvent extends Event {
  prompt: () => Promise<unknown>;
}

export function createBrowserApp(): BrowserApp | null {
  // Without HTTPS there is neither `navigator.storage` nor a service worker.
  if (!isSecureContext) return null;

  const listeners = new Set<() => void>();
  let installEvent: BeforeInstallPromptEvent | null = null;
  let status: BrowserAppStatus = {
    installation: matchMedia('(display-mode: standalone)').matches ? 'installed' : 'manual',
    offlineCache: 'unavailable',
    isStoragePersistent: false,
    hasUpdate: false,
  };
  const updateStatus = (changes: Partial<BrowserAppStatus>): void => {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  };

  window.addEventListener('beforeinstallprompt', (event) => {
    installEvent = event as BeforeInstallPromptEvent;
    updateStatus({ installation: 'promptAvailable' });
  });
  window.addEventListener('appinstalled', () => updateStatus({ installation: 'installed' }));
  void navigator.storage
    .persisted()
    .then((isStoragePersistent) => updateStatus({ isStoragePersistent }));

  return {
    registerServiceWorker: () => registerServiceWorker(updateStatus),
    getStatus: () => status,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showInstallPrompt: async () => {
      // An event can prompt only once. The browser dispatches another if the user declines.
      updateStatus({ installation: 'manual' });
      await runWithSystemUi(async () => installEvent?.prompt());
    },
    requestPersistentStorage: async () => {
      // Not system UI: Firefox's prompt can stay unanswered, which must not suspend the PIN lock.
      const isStoragePersistent = await navigator.storage.persist();
      updateStatus({ isStoragePersistent });
      return isStoragePersistent;
    },
    activateUpdate,
    reloadPage: () => location.reload(),
  };
}
