import limitConcurrency from 'p-limit';

import { HOUSEHOLD_REVISION } from '../../db/household-revision';
import { replaceHousehold } from '../../db/replace-household';
import type { Writer } from '../../db/writer';
import { isHouseholdEmpty } from '../../domain/backup/household-data';
import type { JobControl } from '../../domain/job-control';
import { createStageControl } from '../../domain/job-stage';
import { DAY_MS } from '../../domain/time/time-range';
import { SYNC_CURSOR } from '../sync/sync-settings';
import type { BackupEnvironment } from './backup-environment';
import type { BackupKind } from './backup-header';
import { AUTOMATIC_BACKUPS, LAST_BACKUP } from './backup-settings';
import { createBackupFile, type BackupFile } from './create-backup-file';
import { LocalBackups, type BackupEntry } from './local-backups';
import type { ParsedBackup } from './parse-backup-file';
import { UploadQueue } from './upload-queue';

export const BACKUP_DIRECTORY = 'backups';

/** The safety copy's share of a restore's progress. */
const SAFETY_COPY_FRACTION = 0.3;

export type BackupTrigger = 'daily' | 'leavingApp';

export type WriteJob = (writer: Writer, control: JobControl) => Promise<void>;

/** Makes and restores backups. A new backup is only queued: `uploads.uploadPending` sends it. */
export class BackupService {
  readonly localBackups: LocalBackups;
  readonly uploads: UploadQueue;
  private readonly enqueue = limitConcurrency(1);

  constructor(readonly environment: BackupEnvironment) {
    this.localBackups = new LocalBackups(environment.device.openDirectory(BACKUP_DIRECTORY));
    this.uploads = new UploadQueue(environment, this.localBackups);
  }

  /** Returns the current data as a backup file, without storing it. */
  createFile(kind: BackupKind, control?: JobControl): Promise<BackupFile> {
    const { store, device, getCurrentTime } = this.environment;
    const identity = { id: device.createId(), createdAt: getCurrentTime(), kind };
    return createBackupFile(store, device.cryptography, identity, control);
  }

  createManualBackup(control?: JobControl): Promise<BackupEntry> {
    return this.enqueue(() => this.createBackup('manual', control));
  }

  /** Does nothing unless automatic backups are on, and there is data that no backup holds. */
  runAutomaticBackup(trigger: BackupTrigger): Promise<void> {
    const { store, getCurrentTime } = this.environment;
    return this.enqueue(async () => {
      if (!store.getDeviceSetting(AUTOMATIC_BACKUPS) || isHouseholdEmpty(store.getHousehold()))
        return;
      const lastBackup = store.getDeviceSetting(LAST_BACKUP);
      const isRecent =
        lastBackup !== null && Math.abs(getCurrentTime() - lastBackup.createdAt) < DAY_MS;
      if (trigger === 'daily' && isRecent) return;
      if ((await this.findCurrentBackupName()) === null) await this.createBackup('automatic');
    });
  }

  /** Queues a backup of the current data, for a cloud that may not hold it. */
  queueCurrentData(): Promise<void> {
    const { store } = this.environment;
    return this.enqueue(async () => {
      if (isHouseholdEmpty(store.getHousehold())) return;
      const name = await this.findCurrentBackupName();
      if (name === null) await this.createBackup('automatic');
      else await store.write((writer) => this.uploads.addUpload(writer, name));
    });
  }

  deleteLocalBackup(name: string): Promise<void> {
    return this.enqueue(async () => {
      await this.localBackups.deleteBackup(name);
      await this.environment.store.write((writer) =>
        this.uploads.removeBackupReferences(writer, name),
      );
    });
  }

  /** Replaces all household data in one transaction. Returns the safety copy, if there was data. */
  restoreData(backup: ParsedBackup, control: JobControl = {}): Promise<BackupEntry | null> {
    const { store } = this.environment;
    return this.writeAfterSafetyCopy((writer, writeControl) => {
      // A database that has not yet read the log must not undo the newer edits in it.
      if (store.getDeviceSetting(SYNC_CURSOR) === null)
        writer.backdateWrites(backup.header.createdAt);
      return replaceHousehold(writer, store.getHousehold(), backup, writeControl);
    }, control);
  }

  /** Runs `operation` on exactly the data that the returned safety copy holds. */
  writeAfterSafetyCopy(operation: WriteJob, control: JobControl): Promise<BackupEntry | null> {
    const { store } = this.environment;
    const copyControl = createStageControl(control, 0, SAFETY_COPY_FRACTION);
    const writeControl = createStageControl(control, SAFETY_COPY_FRACTION, 1);
    return this.enqueue(async () => {
      for (;;) {
        const revision = store.getDeviceSetting(HOUSEHOLD_REVISION);
        const safetyCopy = isHouseholdEmpty(store.getHousehold())
          ? null
          : await this.localBackups.addBackup(await this.createFile('safety', copyControl));
        const isWritten = await store.write(async (writer) => {
          if (store.getDeviceSetting(HOUSEHOLD_REVISION) !== revision) return false;
          await operation(writer, writeControl);
          return true;
        });
        if (isWritten) return safetyCopy;
        // Another write came between the copy and the transaction.
        if (safetyCopy) await this.localBackups.deleteBackup(safetyCopy.name);
      }
    });
  }

  private async findCurrentBackupName(): Promise<string | null> {
    const { store } = this.environment;
    const lastBackup = store.getDeviceSetting(LAST_BACKUP);
    if (lastBackup?.revision !== store.getDeviceSetting(HOUSEHOLD_REVISION)) return null;
    return (await this.localBackups.readHeader(lastBackup.name)) ? lastBackup.name : null;
  }

  private async createBackup(
    kind: 'manual' | 'automatic',
    control?: JobControl,
  ): Promise<BackupEntry> {
    const { store, getCurrentTime } = this.environment;
    const file = await this.createFile(kind, control);
    const entry = await this.localBackups.addBackup(file);
    const { name, createdAt } = entry;
    await store.write(async (writer) => {
      await writer.setDeviceSetting(LAST_BACKUP, { name, createdAt, revision: file.revision });
      await this.uploads.addUpload(writer, name);
    });
    for (const prunedName of await this.localBackups.pruneAutomaticBackups(getCurrentTime()))
      await store.write((writer) => this.uploads.removeBackupReferences(writer, prunedName));
    return entry;
  }
}
