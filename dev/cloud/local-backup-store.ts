import { sum } from 'd3-array';

import { assertBackupName, assertValidUpload } from '../../backend/client/request-checks';
import type { StorageLimits } from '../../backend/protocol/limits';
import type { CloudBackupStore } from '../../src/cloud/cloud-backup-store';
import { CloudError } from '../../src/cloud/cloud-error';
import { assertNotErased, type LocalState } from './local-state';

function areBytesEqual(first: Uint8Array | null, second: Uint8Array): boolean {
  return first?.length === second.length && first.every((byte, index) => byte === second[index]);
}

export function createLocalBackupStore(
  localState: LocalState,
  limits: StorageLimits,
): CloudBackupStore {
  return {
    writeFile: (token, upload) =>
      localState.updateHousehold(token, async (household) => {
        assertValidUpload(upload);
        assertNotErased(household);
        const { name, summary, content } = upload;
        const { backups } = household;
        const files = localState.openFiles(household, 'backups');
        if (backups.some((backup) => backup.name === name)) {
          if (areBytesEqual(await files.readFile(name), content)) return;
          throw new CloudError('alreadyExists', `A different backup named ${name} exists`);
        }
        const totalByteCount = sum(backups, ({ byteCount }) => byteCount) + content.length;
        if (backups.length >= limits.backupCount || totalByteCount > limits.backupBytes)
          throw new CloudError('storageFull', 'The backups exceed the storage limit');

        await files.writeFile(name, content);
        backups.push({
          name,
          summary: [...summary],
          byteCount: content.length,
          storedAt: Date.now(),
        });
        backups.sort((first, second) => (first.name < second.name ? -1 : 1));
      }),

    listFiles: (token) =>
      localState.readHousehold(token, (household) => {
        assertNotErased(household);
        return household.backups.map((entry) => ({
          ...entry,
          summary: Uint8Array.from(entry.summary),
        }));
      }),

    readFile: (token, name) =>
      localState.readHousehold(token, async (household) => {
        assertBackupName(name);
        assertNotErased(household);
        const content = await localState.openFiles(household, 'backups').readFile(name);
        if (!content) throw new CloudError('notFound', `No backup is named ${name}`);
        return content;
      }),

    deleteFile: (token, name) =>
      localState.updateHousehold(token, async (household) => {
        assertBackupName(name);
        assertNotErased(household);
        await localState.openFiles(household, 'backups').deleteFile(name);
        household.backups = household.backups.filter((backup) => backup.name !== name);
      }),
  };
}
