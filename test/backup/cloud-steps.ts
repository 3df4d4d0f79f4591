import { CloudBackups } from '../../src/cloud/backup/cloud-backups';
import { parseRecoveryCode } from '../../src/cloud/keys/recovery-code';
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
  const [newest] = await cloudBackups.listBackups();
  const bytes = await cloudBackups.readBackup(newest);
  await device.commands.joinHousehold(keys, newest.createdAt, () => device.restoreFile(bytes));
}
