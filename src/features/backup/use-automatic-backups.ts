import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { BackupService, BackupTrigger } from '../../cloud/backup/backup-service';
import { LAST_BACKUP, UPLOAD_STATE } from '../../cloud/backup/backup-settings';
import { MINUTE_MS } from '../../domain/time/time-range';
import { useDevice } from '../shell/services';
import { useDeviceSetting } from '../shell/store-context';

/** Keeps the daily backup from competing with the first screen. */
const LAUNCH_DELAY_MS = 5000;
const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns what the last automatic backup threw, or null if a backup has succeeded since. */
export function useAutomaticBackups(backups: BackupService): unknown {
  const device = useDevice();
  const lastBackup = useDeviceSetting(LAST_BACKUP);
  const { pendingNames } = useDeviceSetting(UPLOAD_STATE);
  const [failure, setFailure] = useState<unknown>(null);

  useEffect(() => setFailure(null), [lastBackup]);

  // Runs at launch, and whenever a backup is queued.
  useEffect(() => {
    if (pendingNames.length > 0) void backups.uploads.uploadPending();
  }, [backups, pendingNames]);

  useEffect(() => {
    const runBackup = (trigger: BackupTrigger): void =>
      void backups.runAutomaticBackup(trigger).catch(setFailure);
    const retryUploads = (): void => void backups.uploads.uploadPending();
    const runDueWork = (): void => {
      runBackup('daily');
      retryUploads();
    };

    const launchTimer = setTimeout(() => runBackup('daily'), LAUNCH_DELAY_MS);
    const intervalTimer = setInterval(runDueWork, CHECK_INTERVAL_MS);
    const unsubscribeFromReconnect = device.subscribeToReconnect(retryUploads);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runDueWork();
      if (state === 'background' && !device.isSystemUiOpen()) runBackup('leavingApp');
    });
    return () => {
      clearTimeout(launchTimer);
      clearInterval(intervalTimer);
      unsubscribeFromReconnect();
      appStateSubscription.remove();
    };
  }, [backups, device]);

  return failure;
}
