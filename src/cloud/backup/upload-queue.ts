import limitConcurrency from 'p-limit';

import type { Writer } from '../../db/writer';
import { CloudError, isCloudError } from '../cloud-error';
import { CLOUD_MODE } from '../cloud-mode';
import type { CloudServices } from '../cloud-services';
import { hasValidChecksum } from './backup-document';
import type { BackupEnvironment } from './backup-environment';
import { LAST_BACKUP, UPLOAD_STATE, type UploadState } from './backup-settings';
import { openCloudBackups } from './cloud-backups';
import type { LocalBackups } from './local-backups';

/** Copies local backups to the cloud. The queue is in the database, so it outlives a restart. */
export class UploadQueue {
  /** Runs an operation once no upload is in progress, and holds back later ones meanwhile. */
  readonly runExclusively = limitConcurrency(1);

  constructor(
    private readonly environment: BackupEnvironment,
    private readonly localBackups: LocalBackups,
  ) {}

  async addUpload(writer: Writer, name: string): Promise<void> {
    if (!this.isCloudOn()) return;
    const otherNames = this.getState().pendingNames.filter((pending) => pending !== name);
    await this.updateState(writer, { pendingNames: [name, ...otherNames] });
  }

  /** For a local backup that was deleted or is unreadable. */
  async removeBackupReferences(writer: Writer, name: string): Promise<void> {
    const pendingNames = this.getState().pendingNames.filter((pending) => pending !== name);
    await this.updateState(writer, { pendingNames });
    // This makes the next automatic backup due, although the data has not changed.
    if (this.environment.store.getDeviceSetting(LAST_BACKUP)?.name === name)
      await writer.setDeviceSetting(LAST_BACKUP, null);
  }

  /** Uploads the newest backup first. Never rejects: a failure is stored in `UPLOAD_STATE`. */
  uploadPending(): Promise<void> {
    const { cloud } = this.environment;
    return this.runExclusively(async () => {
      try {
        while (cloud && this.isCloudOn() && this.getState().pendingNames.length > 0)
          await this.uploadBackup(cloud, this.getState().pendingNames[0]);
      } catch (error) {
        // If the database cannot be written either, the upload still shows as pending.
        await this.recordFailure(error).catch(() => undefined);
      }
    });
  }

  private async uploadBackup(cloud: CloudServices, name: string): Promise<void> {
    const { store, device, keyStore, getCurrentTime } = this.environment;
    const header = await this.localBackups.readHeader(name);
    const bytes = header && (await this.localBackups.readBackup(name));
    // A file that was damaged on disk must not displace a good cloud copy.
    if (!header || !bytes || !(await hasValidChecksum(device.cryptography, bytes)))
      return store.write((writer) => this.removeBackupReferences(writer, name));

    const cloudBackups = await openCloudBackups(cloud, keyStore);
    try {
      await cloudBackups.addBackup(header, bytes);
    } catch (error) {
      if (!isCloudError(error, 'storageFull')) throw error;
      // Earlier uploads may have been interrupted before their pruning.
      await cloudBackups.pruneBackups(getCurrentTime());
      await cloudBackups.addBackup(header, bytes);
    }
    await cloudBackups.pruneBackups(getCurrentTime());
    await store.write((writer) => {
      const { pendingNames, lastBackupAt } = this.getState();
      const isLatest = store.getDeviceSetting(LAST_BACKUP)?.name === name;
      return this.updateState(writer, {
        pendingNames: pendingNames.filter((pending) => pending !== name),
        lastBackupAt: isLatest ? header.createdAt : Math.max(header.createdAt, lastBackupAt ?? 0),
        failure: null,
      });
    });
  }

  private recordFailure(error: unknown): Promise<void> {
    const failure = error instanceof CloudError ? error.code : 'deviceError';
    return this.environment.store.write((writer) =>
      failure === 'erased' ? recordErasure(writer) : this.updateState(writer, { failure }),
    );
  }

  private isCloudOn(): boolean {
    const { cloud, store } = this.environment;
    return cloud !== null && store.getDeviceSetting(CLOUD_MODE) === 'on';
  }

  private getState(): UploadState {
    return this.environment.store.getDeviceSetting(UPLOAD_STATE);
  }

  private updateState(writer: Writer, changes: Partial<UploadState>): Promise<void> {
    return writer.setDeviceSetting(UPLOAD_STATE, { ...this.getState(), ...changes });
  }
}

/** Turns the cloud off on this device, because the household's data on the server was erased. */
export async function recordErasure(writer: Writer): Promise<void> {
  await writer.setDeviceSetting(CLOUD_MODE, 'erased');
  await writer.setDeviceSetting(UPLOAD_STATE, UPLOAD_STATE.defaultValue);
}
