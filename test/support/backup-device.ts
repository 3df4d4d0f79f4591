import { not } from 'drizzle-orm';

import { createMemoryFileStorage, createMemorySecretStore } from '../../dev/node/memory-storage';
import { createNodeBackupService, type NodeBackupOptions } from '../../dev/node/node-backups';
import { nodeCryptography } from '../../dev/node/node-cryptography';
import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import { UPLOAD_STATE } from '../../src/cloud/backup/backup-settings';
import { openCloudBackups } from '../../src/cloud/backup/cloud-backups';
import { CloudCommands } from '../../src/cloud/backup/cloud-commands';
import { parseBackupFile } from '../../src/cloud/backup/parse-backup-file';
import { READING_COLUMNS } from '../../src/db/reading-queries';
import { readings, records } from '../../src/db/schema';
import type { Store } from '../../src/db/store';
import type { SqliteConnection } from '../../src/device/sqlite/sqlite-connection';
import type { JobControl } from '../../src/domain/job-control';
import { writeFixture, type HouseholdFixture } from './household-fixture';

/** Returns every row that is not deleted, without its sync columns. */
export function dumpRows(store: Store) {
  return store.read(async (database) => ({
    records: await database
      .select({ collection: records.collection, data: records.data })
      .from(records)
      .where(not(records.deleted))
      .orderBy(records.collection, records.id),
    readings: await database.select(READING_COLUMNS).from(readings).where(not(readings.deleted)),
  }));
}

interface BackupDeviceOptions extends NodeBackupOptions {
  connection?: SqliteConnection;
}

/** The app's backup parts on real SQLite. Pass `storage` of an earlier one to simulate a restart. */
export async function createBackupDevice(
  fixture: HouseholdFixture = {},
  options: BackupDeviceOptions = {},
) {
  const storage = {
    connection: openNodeDatabase(),
    openDirectory: createMemoryFileStorage(),
    secretStore: createMemorySecretStore(),
    ...options,
  };
  const clock = { now: Date.UTC(2025, 6, 25, 10, 30) };
  const store = await openNodeStore(storage.connection, { getCurrentTime: () => clock.now });
  const saveData = (data: HouseholdFixture) => store.write((writer) => writeFixture(writer, data));
  await saveData(fixture);
  const backups = createNodeBackupService(store, { ...storage, getCurrentTime: () => clock.now });
  const { keyStore, cloud } = backups.environment;
  return {
    storage,
    clock,
    store,
    backups,
    keyStore,
    commands: new CloudCommands(backups, cloud!),
    saveData,
    dumpRows: () => dumpRows(store),
    createFileBytes: async () => (await backups.createFile('manual')).bytes,
    restoreFile: async (bytes: Uint8Array, control?: JobControl) =>
      backups.restoreData(await parseBackupFile(nodeCryptography, bytes), control),
    listLocalNames: async () => (await backups.localBackups.listBackups()).map(({ name }) => name),
    listCloudBackups: async () => (await openCloudBackups(cloud!, keyStore)).listBackups(),
    getUploadState: () => store.getDeviceSetting(UPLOAD_STATE),
  };
}

export type BackupDevice = Awaited<ReturnType<typeof createBackupDevice>>;
