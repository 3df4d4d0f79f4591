import { STORAGE_LIMITS, type StorageLimits } from '../../backend/protocol/limits';
import type { CloudServices } from '../../src/cloud/cloud-services';
import type { OpenDirectory } from '../../src/device/files/file-directory';
import { createLocalBackupStore } from './local-backup-store';
import { createLocalHouseholdRegistry } from './local-household-registry';
import { LocalState } from './local-state';
import { createLocalSupporterStore } from './local-supporter-store';
import { createLocalSyncLog } from './local-sync-log';

/** A stand-in for the backend that keeps everything on the device. */
export function createLocalCloud(
  openDirectory: OpenDirectory,
  storageLimits: StorageLimits = STORAGE_LIMITS,
): CloudServices {
  const localState = new LocalState(openDirectory);
  return {
    households: createLocalHouseholdRegistry(localState),
    backups: createLocalBackupStore(localState, storageLimits),
    syncLog: createLocalSyncLog(localState, storageLimits),
    supporters: createLocalSupporterStore(localState),
  };
}
