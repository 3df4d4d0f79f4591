import { useSyncExternalStore } from 'react';

import type { BrowserApp, BrowserAppStatus } from '../../device/browser-app/browser-app-types';

export function useBrowserAppStatus({ subscribe, getStatus }: BrowserApp): BrowserAppStatus {
  return useSyncExternalStore(subscribe, getStatus);
}
