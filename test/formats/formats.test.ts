import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../dev/node/memory-storage';
import { nodeCryptography } from '../../dev/node/node-cryptography';
import { openNodeDatabase } from '../../dev/node/node-sqlite';
import { openNodeStore } from '../../dev/node/node-store';
import { decryptContent, decryptSummary } from '../../src/cloud/backup/backup-encryption';
import { HouseholdKeys } from '../../src/cloud/keys/household-keys';
import { parseRecoveryCode } from '../../src/cloud/keys/recovery-code';
import type { Store } from '../../src/db/store';
import { countAllReadings } from '../../src/domain/backup/household-data';
import { createBackupDevice, dumpRows } from '../support/backup-device';
import { createSyncDevice } from '../support/sync-device';

const versions = readdirSync(__dirname).filter((name) => name.startsWith('database-'));

describe.each(versions)('stored files of %s', (version) => {
  const backupBytes = readFileSync(join(__dirname, version, 'backup.json'));
  let temporaryDirectory: string;
  let store: Store;

  beforeAll(async () => {
    // Opening a database migrates it, so the tests use a copy.
    temporaryDirectory = mkdtempSync(join(tmpdir(), 'meter-formats-'));
    const path = join(temporaryDirectory, 'household.db');
    copyFileSync(join(__dirname, version, 'household.db'), path);
    store = await openNodeStore(openNodeDatabase(path));
  });

  afterAll(async () => {
    await store.close();
    rmSync(temporaryDirectory, { recursive: true });
  });

  test('the database opens with all its meters and readings', () => {
    const { meterCount, readingCount } = JSON.parse(backupBytes.toString());
    expect(store.getHousehold().meters).toHaveLength(meterCount);
    expect(countAllReadings(store.getHousehold())).toBe(readingCount);
  });

  test('the backup file restores the same rows as the database holds', async () => {
    const device = await createBackupDevice();
    await device.restoreFile(backupBytes);
    expect(await device.dumpRows()).toEqual(await dumpRows(store));
  });

  test('the sync log gives a joining device the same rows as the database holds', async () => {
    const stored = JSON.parse(readFileSync(join(__dirname, version, 'sync-log.json'), 'utf8'));
    const { secret } = parseRecoveryCode(stored.recoveryCode) as { secret: Uint8Array };
    const { token } = new HouseholdKeys(nodeCryptography, secret);
    const cloud = createLocalCloud(createMemoryFileStorage());
    for (const [index, { batchId, content }] of stored.batches.entries()) {
      const head = stored.batches[index - 1] ?? null;
      await cloud.syncLog.push(token, { head, batchId, content: Buffer.from(content, 'base64') });
    }

    const device = await createSyncDevice(cloud);
    await device.joinHousehold(secret);

    expect(await device.dumpRows()).toEqual(await dumpRows(store));
  });

  test('the cloud backup decrypts with its recovery code', async () => {
    const stored = JSON.parse(readFileSync(join(__dirname, version, 'cloud-backup.json'), 'utf8'));
    const { secret } = parseRecoveryCode(stored.recoveryCode) as { secret: Uint8Array };
    const keys = new HouseholdKeys(nodeCryptography, secret);

    const entry = await decryptSummary(keys, { ...stored, summary: Buffer.from(stored.summary, 'base64') });
    const plaintext = await decryptContent(keys, entry!.id, Buffer.from(stored.content, 'base64'));

    expect(JSON.parse(Buffer.from(plaintext).toString())).toEqual(JSON.parse(backupBytes.toString()));
  });
});
