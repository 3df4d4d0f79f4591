import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { encryptBackup } from '../../src/cloud/backup/backup-encryption';
import { BACKUP_SCHEMA_VERSION } from '../../src/cloud/backup/backup-header';
import { SyncService } from '../../src/cloud/sync/sync-service';
import { DATABASE_VERSION } from '../../src/db/migrations';
import type { Writer } from '../../src/db/writer';
import { createLocalCloud } from '../cloud/local-cloud';
import { createMemoryFileStorage } from '../node/memory-storage';
import { createNodeBackupService } from '../node/node-backups';
import { createDatabaseFile, openNodeStore } from '../node/node-store';
import { writeSampleHousehold } from '../sample/sample-household';

// `npm run write-formats` stores the sample household in each current format, for test/formats.
// The files of a released version must never be written again.

const CREATED_AT = Date.UTC(2027, 0, 15, 12);
const OUTPUT_DIRECTORY = `test/formats/database-${DATABASE_VERSION}-backup-${BACKUP_SCHEMA_VERSION}`;

async function writeFormats(): Promise<void> {
  const writeData = (writer: Writer): Promise<void> => writeSampleHousehold(writer, CREATED_AT);
  const store = await openNodeStore();
  await store.write(writeData);
  const backups = createNodeBackupService(store, { getCurrentTime: () => CREATED_AT });
  const entry = await backups.createManualBackup();
  const bytes = await backups.localBackups.readBackup(entry.name);
  const keys = await backups.environment.keyStore.getKeys();
  const { name, summary, content } = await encryptBackup(keys, entry, bytes);
  const cloudBackup = {
    recoveryCode: keys.recoveryCode,
    name,
    summary: Buffer.from(summary).toString('base64'),
    content: Buffer.from(content).toString('base64'),
  };

  const cloud = createLocalCloud(createMemoryFileStorage());
  await new SyncService(backups, cloud).runSync();
  const syncLog = {
    recoveryCode: keys.recoveryCode,
    batches: (await cloud.syncLog.pull(keys.token, null)).batches.map((batch) => ({
      ...batch,
      content: Buffer.from(batch.content).toString('base64'),
    })),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(join(OUTPUT_DIRECTORY, 'sync-log.json'), JSON.stringify(syncLog, null, 2));
  await writeFile(join(OUTPUT_DIRECTORY, 'household.db'), await createDatabaseFile(writeData));
  await writeFile(join(OUTPUT_DIRECTORY, 'backup.json'), bytes);
  await writeFile(
    join(OUTPUT_DIRECTORY, 'cloud-backup.json'),
    JSON.stringify(cloudBackup, null, 2),
  );
}

void writeFormats();
