import { AppState } from 'react-native';

import type { BackupEnvironment } from '../../cloud/backup/backup-environment';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { isBlockingFailure, type SyncService } from '../../cloud/sync/sync-service';
import type { Device } from '../../device/device';

/** Lets the screen update first, and combines quick edits into one batch. */
const CHANGE_DELAY_MS = 500;
const POLL_INTERVAL_MS = 30_000;

/** Syncs now, after changes, on app switches, on reconnect and periodically. Returns the cleanup. */
export function startAutomaticSync(
  syncService: SyncService,
  { store, keyStore }: BackupEnvironment,
  device: Pick<Device, 'subscribeToReconnect'>,
): () => void {
  const runSync = (): void => void syncService.runSync();
  const runUnlessBlocked = (): void => {
    if (!isBlockingFailure(syncService.getFailure())) runSync();
  };
  const uploadChanges = (): void => {
    if (syncService.hasUnsyncedChanges()) runUnlessBlocked();
  };

  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  let household = store.getHousehold();
  let cloudMode = store.getDeviceSetting(CLOUD_MODE);
  const handleCommit = (): void => {
    if (household !== store.getHousehold()) {
      household = store.getHousehold();
      clearTimeout(changeTimer);
      changeTimer = setTimeout(uploadChanges, CHANGE_DELAY_MS);
    }
    if (cloudMode !== store.getDeviceSetting(CLOUD_MODE)) {
      cloudMode = store.getDeviceSetting(CLOUD_MODE);
      runSync();
    }
  };

  const pollTimer = setInterval(() => {
    if (AppState.currentState !== 'background') runUnlessBlocked();
  }, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runSync();
    // `changeTimer` does not fire while the app is suspended.
    if (state === 'background') uploadChanges();
  });
  const unsubscribeFunctions = [
    store.subscribe(handleCommit),
    keyStore.subscribe(runSync),
    device.subscribeToReconnect(runSync),
  ];
  runSync();

  return () => {
    clearTimeout(changeTimer);
    clearInterval(pollTimer);
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
