import { HOUSEHOLD_REVISION } from '../../db/household-revision';
import { isHouseholdEmpty } from '../../domain/backup/household-data';
import type { BackupService } from '../backup/backup-service';
import { recordErasure } from '../backup/upload-queue';
import { CloudError, isCloudError, type CloudErrorCode } from '../cloud-error';
import { CLOUD_MODE } from '../cloud-mode';
import type { CloudServices } from '../cloud-services';
import { InvalidBatchError } from './batch-format';
import { pullBatches } from './pull-batches';
import { pushDirtyRows } from './push-batches';
import { isSnapshotDue, pushSnapshot } from './push-snapshot';
import { CloudTurnedOffError, type SyncSession } from './sync-session';
import { IS_SYNC_STARTED, LAST_SYNC, SYNC_CURSOR } from './sync-settings';

const MAX_PUSH_ATTEMPTS = 20;

/** `deviceError` is a failure of the device's own storage. */
export type SyncFailure = CloudErrorCode | InvalidBatchError['reason'] | 'deviceError';

const BLOCKING_FAILURES = ['newerBatch', 'unreadableBatch', 'tokenRevoked'] as const;

/** True for a failure that a retry does not resolve. */
export function isBlockingFailure(
  failure: SyncFailure | null,
): failure is (typeof BLOCKING_FAILURES)[number] {
  return BLOCKING_FAILURES.some((blockingFailure) => blockingFailure === failure);
}

function classifyFailure(error: unknown): SyncFailure | null {
  if (error instanceof CloudTurnedOffError) return null;
  if (error instanceof InvalidBatchError) return error.reason;
  return error instanceof CloudError ? error.code : 'deviceError';
}

/** Exchanges this device's rows with the household's log. docs/sync.md describes the protocol. */
export class SyncService {
  private readonly listeners = new Set<() => void>();
  private failure: SyncFailure | null = null;
  private queuedRun: Promise<void> | null = null;
  /** Defers the next attempt to the next launch, because a snapshot is a large upload. */
  private hasCompactionFailed = false;

  constructor(
    private readonly backups: BackupService,
    private readonly cloud: CloudServices,
  ) {}

  /** Returns why the last completed run failed, or null if it succeeded. */
  readonly getFailure = (): SyncFailure | null => this.failure;

  /** Calls `listener` after each run. Returns a function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly hasUnsyncedChanges = (): boolean => {
    const { store } = this.backups.environment;
    return (
      store.getDeviceSetting(LAST_SYNC)?.revision !== store.getDeviceSetting(HOUSEHOLD_REVISION)
    );
  };

  /** Never rejects: `getFailure` reports a failure. Calls during a run share the next run. */
  runSync(): Promise<void> {
    // The upload queue's lock also keeps the keys from changing during a run.
    this.queuedRun ??= this.backups.uploads.runExclusively(async () => {
      this.queuedRun = null;
      this.failure = await this.syncIfCloudOn().then(() => null, classifyFailure);
      for (const listener of this.listeners) listener();
    });
    return this.queuedRun;
  }

  /** Syncs even an empty household, so that another device finds a log to join. */
  async prepareForPairing(): Promise<void> {
    const { store } = this.backups.environment;
    await store.write((writer) => writer.setDeviceSetting(IS_SYNC_STARTED, true));
    await this.runSync();
  }

  private async syncIfCloudOn(): Promise<void> {
    const { store, keyStore, device } = this.backups.environment;
    if (store.getDeviceSetting(CLOUD_MODE) !== 'on') return;
    try {
      const keys = await keyStore.getConfirmedKeys(this.cloud.households);
      await this.exchangeRows({
        store,
        syncLog: this.cloud.syncLog,
        keys,
        createId: device.createId,
      });
    } catch (error) {
      if (!isCloudError(error, 'erased')) throw error;
      await store.write(recordErasure);
    }
  }

  private async exchangeRows(session: SyncSession): Promise<void> {
    const { store, getCurrentTime } = this.backups.environment;
    for (let attempt = 1; attempt <= MAX_PUSH_ATTEMPTS; attempt++) {
      const logSize = await pullBatches(session);
      if (!store.getDeviceSetting(IS_SYNC_STARTED)) {
        if (!store.getDeviceSetting(SYNC_CURSOR) && isHouseholdEmpty(store.getHousehold())) return;
        await store.write((writer) => writer.setDeviceSetting(IS_SYNC_STARTED, true));
      }

      const revision = await pushDirtyRows(session);
      if (revision === null) continue;
      const lastSync = { completedAt: getCurrentTime(), revision };
      await store.write((writer) => writer.setDeviceSetting(LAST_SYNC, lastSync));
      if (isSnapshotDue(logSize, store.getHousehold())) await this.compactLog(session);
      return;
    }
    throw new CloudError('rateLimited', `The log's head moved in ${MAX_PUSH_ATTEMPTS} attempts`);
  }

  /** All rows are synced by now, so a failed upload is no failure of the run. */
  private async compactLog(session: SyncSession): Promise<void> {
    if (this.hasCompactionFailed) return;
    try {
      await pushSnapshot(session);
    } catch (error) {
      if (!(error instanceof CloudError)) throw error;
      this.hasCompactionFailed = true;
    }
  }
}
