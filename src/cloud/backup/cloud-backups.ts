import { createBackupName } from '../../domain/backup/backup-name';
import { selectBackupsToPrune } from '../../domain/backup/retention';
import type { Instant } from '../../domain/time/time-range';
import type { CloudBackupEntry, CloudBackupStore } from '../cloud-backup-store';
import { isCloudError } from '../cloud-error';
import type { CloudServices } from '../cloud-services';
import type { HouseholdKeys } from '../keys/household-keys';
import type { KeyStore } from '../keys/key-store';
import { decryptContent, decryptSummary, encryptBackup } from './backup-encryption';
import type { BackupHeader } from './backup-header';
import { sortNewestFirst, type BackupEntry } from './local-backups';

const MAX_NAME_ATTEMPTS = 5;

/** The encrypted backups of the household that `keys` opens, from all of its devices. */
export class CloudBackups {
  constructor(
    private readonly backupStore: CloudBackupStore,
    private readonly keys: HouseholdKeys,
  ) {}

  /** Newest first. A file whose summary is not readable is neither listed nor pruned. */
  async listBackups(): Promise<BackupEntry[]> {
    return this.decryptSummaries(await this.backupStore.listFiles(this.keys.token));
  }

  async readBackup({ name, id }: BackupEntry): Promise<Uint8Array> {
    return decryptContent(this.keys, id, await this.backupStore.readFile(this.keys.token, name));
  }

  /** Does nothing if an earlier attempt has stored this backup, but its response was lost. */
  async addBackup(header: BackupHeader, bytes: Uint8Array): Promise<void> {
    const files = await this.backupStore.listFiles(this.keys.token);
    if ((await this.decryptSummaries(files)).some(({ id }) => id === header.id)) return;

    const usedNames = files.map((file) => file.name);
    for (let attempt = 1; ; attempt++) {
      const name = createBackupName(header.createdAt, usedNames);
      const upload = await encryptBackup(this.keys, { ...header, name }, bytes);
      try {
        return await this.backupStore.writeFile(this.keys.token, upload);
      } catch (error) {
        // Another device may have taken the name since the listing.
        if (!isCloudError(error, 'alreadyExists') || attempt === MAX_NAME_ATTEMPTS) throw error;
        usedNames.push(name);
      }
    }
  }

  async pruneBackups(now: Instant): Promise<void> {
    for (const { name } of selectBackupsToPrune(await this.listBackups(), now))
      await this.backupStore.deleteFile(this.keys.token, name);
  }

  private async decryptSummaries(files: readonly CloudBackupEntry[]): Promise<BackupEntry[]> {
    const entries = await Promise.all(files.map((file) => decryptSummary(this.keys, file)));
    return sortNewestFirst(entries.filter((entry) => entry !== null));
  }
}

/** Returns the backups of the household that this device belongs to. */
export async function openCloudBackups(
  cloud: CloudServices,
  keyStore: KeyStore,
): Promise<CloudBackups> {
  return new CloudBackups(cloud.backups, await keyStore.getConfirmedKeys(cloud.households));
}
