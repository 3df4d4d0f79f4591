import type { DeviceSetting } from '../../db/device-settings';
import type { Instant } from '../../domain/time/time-range';
import type { CloudErrorCode } from '../cloud-error';

export const AUTOMATIC_BACKUPS: DeviceSetting<boolean> = {
  key: 'automaticBackups',
  defaultValue: true,
};

interface LastBackup {
  name: string;
  createdAt: Instant;
  /** The value of `HOUSEHOLD_REVISION` that the backup holds. */
  revision: number;
}

/** The latest manual or automatic backup on this device. */
export const LAST_BACKUP: DeviceSetting<LastBackup | null> = {
  key: 'lastBackup',
  defaultValue: null,
};

export interface UploadState {
  /** The local backups that wait for their upload, newest first. */
  pendingNames: string[];
  /** When the newest backup known to be in the cloud was made. */
  lastBackupAt: Instant | null;
  /** Why the last attempt failed. `deviceError` is a failure of the device's own storage. */
  failure: CloudErrorCode | 'deviceError' | null;
}

export const UPLOAD_STATE: DeviceSetting<UploadState> = {
  key: 'backupUploads',
  defaultValue: { pendingNames: [], lastBackupAt: null, failure: null },
};

/** The `HouseholdKeys.id` of the recovery code that the user has saved. */
export const SAVED_CODE_ID: DeviceSetting<string | null> = {
  key: 'savedRecoveryCodeId',
  defaultValue: null,
};
