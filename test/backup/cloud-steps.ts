import { nodeCryptography } from '../../dev/node/node-cryptography';
import { CloudBackups } from '../../src/cloud/backup/cloud-backups';
import { parseBackupFile } from '../../src/cloud/backup/parse-backup-file';
import { parseRecoveryCode } from '../../src/cloud/keys/recovery-code';
import { HouseholdJoiner } from '../../src/cloud/sync/household-joiner';
import type { BackupDevice } from '../support/backup-device';

export async function backUpAndUpload({ backups }: BackupDevice) {
  await backups.createManualBackup();
  await backups.uploads.uploadPending();
}

export async function getRecoveryCode({ keyStore }: BackupDevice) {
  return (await keyStore.getKeys()).recoveryCode;
}

/** Restores the newest cloud backup of `code`, as the screen does. */
export async function restoreWithCode(device: BackupDevice, code: string) {
  const cloud = device.storage.cloud!;
  const { secret } = parseRecoveryCode(code) as { secret: Uint8Array };
  const { keys } = await device.keyStore.fetchHousehold(cloud.households, secret);
  const cloudBackups = new CloudBackups(cloud.backups, keys);
  const backupEntries = await cloudBackups.listBackups();
  const backup = await parseBackupFile(
    nodeCryptography,
    await cloudBackups.readBackup(backupEntries[0]),
  );
  const household = { keys, cloudBackups, backupEntries, log: null };
  await new HouseholdJoiner(device.backups, cloud).joinFromBackup(household, backup);
}
