import type { DeviceSetting } from '../../db/device-settings';
import type { Instant } from '../../domain/time/time-range';
import type { SyncCursor } from '../sync-log';

/** The last batch that this device has merged or written. */
export const SYNC_CURSOR: DeviceSetting<SyncCursor | null> = {
  key: 'syncCursor',
  defaultValue: null,
};

/** Identifies this device's own batch in the log after the response to its push was lost. */
export const SENT_BATCH_ID: DeviceSetting<string | null> = {
  key: 'syncSentBatchId',
  defaultValue: null,
};

/** False until this device has data or is paired, so that an unused install uploads nothing. */
export const IS_SYNC_STARTED: DeviceSetting<boolean> = {
  key: 'isSyncStarted',
  defaultValue: false,
};

export interface LastSync {
  completedAt: Instant;
  /** The value of `HOUSEHOLD_REVISION` at which no row was left to upload. */
  revision: number;
}

export const LAST_SYNC: DeviceSetting<LastSync | null> = { key: 'lastSync', defaultValue: null };

/** The `HouseholdKeys.id` before the last join. If it is still current, that join was interrupted. */
export const ABANDONED_KEY_ID: DeviceSetting<string | null> = {
  key: 'abandonedKeyId',
  defaultValue: null,
};
