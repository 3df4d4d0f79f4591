import { randomUUID } from 'node:crypto';

import type { BackupEnvironment } from '../../src/cloud/backup/backup-environment';
import { BackupService } from '../../src/cloud/backup/backup-service';
import { KeyStore, type KeyStoreDevice } from '../../src/cloud/keys/key-store';
import type { Store } from '../../src/db/store';
import { createMemoryFileStorage, createMemorySecretStore } from './memory-storage';
import { nodeCryptography } from './node-cryptography';

export type NodeBackupOptions = Partial<
  Pick<BackupEnvironment, 'cloud' | 'getCurrentTime'> &
    Pick<KeyStoreDevice, 'openDirectory' | 'secretStore'>
>;

/** By default the service has no cloud, and keeps its files and secrets in memory. */
export function createNodeBackupService(
  store: Store,
  {
    cloud = null,
    getCurrentTime = Date.now,
    openDirectory = createMemoryFileStorage(),
    secretStore = createMemorySecretStore(),
  }: NodeBackupOptions = {},
): BackupService {
  const device = {
    createId: randomUUID,
    cryptography: nodeCryptography,
    openDirectory,
    secretStore,
  };
  return new BackupService({
    store,
    device,
    cloud,
    keyStore: new KeyStore(device),
    getCurrentTime,
  });
}
