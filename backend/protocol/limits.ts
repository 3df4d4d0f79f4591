const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_JSON_BYTES = 32 * KILOBYTE;
export const MAX_KEY_RING_BYTES = 16 * KILOBYTE;
export const MAX_WEBHOOK_BYTES = MEGABYTE;

export const MAX_BACKUP_BYTES = 32 * MEGABYTE;
export const MAX_SUMMARY_BYTES = 2 * KILOBYTE;

export const MAX_BATCH_BYTES = MEGABYTE;
export const MAX_SNAPSHOT_PART_COUNT = 1000;
export const MAX_PAGE_BYTES = 2 * MEGABYTE;
export const MAX_PAGE_BATCH_COUNT = 1000;

/** What one household may store. */
export interface StorageLimits {
  backupCount: number;
  backupBytes: number;
  logBatchCount: number;
  logBytes: number;
  snapshotBytes: number;
}

export const STORAGE_LIMITS: StorageLimits = {
  // Devices keep 7, but each uploads before it prunes.
  backupCount: 16,
  backupBytes: 320 * MEGABYTE,
  logBatchCount: 10_000,
  logBytes: 128 * MEGABYTE,
  // Less than `logBytes`, so that a snapshot always leaves room for further batches.
  snapshotBytes: 96 * MEGABYTE,
};
