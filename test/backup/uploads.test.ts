import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';

import { createCloudClient } from '../../backend/client/cloud-client';
import { STORAGE_LIMITS } from '../../backend/protocol/limits';
import { startTestBackend, type TestBackend } from '../../dev/node/test-backend';
import { decryptContent } from '../../src/cloud/backup/backup-encryption';
import { BACKUP_DIRECTORY } from '../../src/cloud/backup/backup-service';
import { CloudError } from '../../src/cloud/cloud-error';
import { DecryptionError } from '../../src/cloud/keys/household-keys';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/time-range';
import { createBackupDevice } from '../support/backup-device';
import { buildHourlyReadings, power, TWO_METERS } from '../support/backup-fixtures';
import { backUpAndUpload, getRecoveryCode, restoreWithCode } from './cloud-steps';
import { startInterruptingProxy } from './interrupting-proxy';

/** Its backup takes two encrypted slices. */
const LARGE_FIXTURE = { ...TWO_METERS, readings: buildHourlyReadings('Power', 30_000) };

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => backend.stop());

const createDevice = (fixture = TWO_METERS) =>
  createBackupDevice(fixture, { cloud: backend.cloud });

test('a backup decrypts with node:crypto as docs/data.md describes', async () => {
  const device = await createDevice(LARGE_FIXTURE);
  await backUpAndUpload(device);

  const bits = [...(await getRecoveryCode(device)).replaceAll('-', '')]
    .map((character) =>
      '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.indexOf(character).toString(2).padStart(5, '0'),
    )
    .join('');
  const secret = Buffer.from(bits.match(/.{8}/g)!.map((byte) => parseInt(byte, 2))).subarray(0, 16);
  const deriveKey = (purpose: string) =>
    Buffer.from(hkdfSync('sha256', secret, '', `meter-reading-tracker/v1/${purpose}`, 32));
  const decryptEnvelope = (envelope: Uint8Array, context: string) => {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      deriveKey('encryption'),
      envelope.subarray(4, 16),
    );
    decipher.setAAD(Buffer.from(context)).setAuthTag(envelope.subarray(-16));
    return Buffer.concat([decipher.update(envelope.subarray(16, -16)), decipher.final()]);
  };
  const token = deriveKey('token').toString('hex');
  const [{ name, summary }] = await backend.cloud.backups.listFiles(token);
  const { id } = JSON.parse(decryptEnvelope(summary, `backup-summary/${name}`).toString());
  const content = await backend.cloud.backups.readFile(token, name);
  const text = Buffer.concat([
    decryptEnvelope(content.subarray(0, 262_176), `backup/${id}/0/2`),
    decryptEnvelope(content.subarray(262_176), `backup/${id}/1/2`),
  ]).toString();

  expect(JSON.parse(text)).toMatchObject({
    readingCount: 30_000,
    meters: TWO_METERS.meters,
    sha256: createHash('sha256')
      .update(text.slice(0, text.lastIndexOf('"sha256"')))
      .digest('hex'),
  });
});

test('a cloud backup without its last slice does not decrypt', async () => {
  const device = await createDevice(LARGE_FIXTURE);
  await backUpAndUpload(device);
  const keys = await device.keyStore.getKeys();
  const [{ id, name }] = await device.listCloudBackups();
  const content = await backend.cloud.backups.readFile(keys.token, name);
  await expect(decryptContent(keys, id, content.subarray(0, 262_176))).rejects.toThrow(
    DecryptionError,
  );
});

test('the cloud keeps seven backups', async () => {
  const device = await createDevice();
  for (let day = 0; day < 10; day++) {
    device.clock.now += DAY_MS;
    await backUpAndUpload(device);
  }
  expect(await device.listCloudBackups()).toHaveLength(7);
  expect(device.getUploadState()).toEqual({
    pendingNames: [],
    lastBackupAt: device.clock.now,
    failure: null,
  });
});

test('offline app switches after a mistake do not keep the last good backup from the cloud', async () => {
  const device = await createDevice();
  await device.backups.runAutomaticBackup('leavingApp');
  const [goodName] = await device.listLocalNames();
  device.clock.now += DAY_MS;
  for (let switchIndex = 0; switchIndex < 10; switchIndex++) {
    device.clock.now += MINUTE_MS;
    await device.saveData({ meters: [{ ...power, name: `Mistake ${switchIndex}` }] });
    await device.backups.runAutomaticBackup('leavingApp');
  }
  await device.backups.uploads.uploadPending();
  expect((await device.listCloudBackups()).map(({ name }) => name)).toContain(goodName);
});

test('a cloud that interrupted pruning has filled takes the next backup', async () => {
  const device = await createDevice();
  const deleteFile = jest
    .spyOn(backend.cloud.backups, 'deleteFile')
    .mockRejectedValue(new CloudError('unreachable', 'Offline'));
  for (let day = 0; day < STORAGE_LIMITS.backupCount; day++) {
    device.clock.now += DAY_MS;
    await backUpAndUpload(device);
  }
  deleteFile.mockRestore();
  await backUpAndUpload(device);
  expect(device.getUploadState()).toMatchObject({ pendingNames: [], failure: null });
});

test('two devices that back up in the same minute both keep their backup', async () => {
  const [first, second] = [await createDevice(), await createDevice()];
  await second.keyStore.adoptKeys(await first.keyStore.getKeys());
  await Promise.all([backUpAndUpload(first), backUpAndUpload(second)]);
  expect((await first.listCloudBackups()).map(({ name }) => name)).toEqual([
    'backup-20250725-1030-2.json',
    'backup-20250725-1030.json',
  ]);
});

test('an upload whose response was lost is stored once', async () => {
  const device = await createDevice();
  const { writeFile } = backend.cloud.backups;
  jest.spyOn(backend.cloud.backups, 'writeFile').mockImplementationOnce(async (token, upload) => {
    await writeFile(token, upload);
    throw new CloudError('unreachable', 'The response was lost');
  });
  await backUpAndUpload(device);
  await device.backups.uploads.uploadPending();

  expect(device.getUploadState().pendingNames).toEqual([]);
  expect(await device.listCloudBackups()).toHaveLength(1);
});

test('a file that was damaged on disk is not uploaded', async () => {
  const device = await createDevice();
  const { name } = await device.backups.createManualBackup();
  const bytes = await device.backups.localBackups.readBackup(name);
  await device.storage.openDirectory(BACKUP_DIRECTORY).writeFile(name, bytes.subarray(0, -100));
  await device.backups.uploads.uploadPending();
  expect(await device.listCloudBackups()).toEqual([]);
});

test('a full cloud leaves the backup pending, and its earlier backups in place', async () => {
  const fullBackend = await startTestBackend({
    database: backend.database,
    storageLimits: { backupCount: 1 },
  });
  try {
    const device = await createBackupDevice(TWO_METERS, { cloud: fullBackend.cloud });
    await backUpAndUpload(device);
    await backUpAndUpload(device);
    expect(device.getUploadState()).toMatchObject({
      pendingNames: ['backup-20250725-1030-2.json'],
      failure: 'storageFull',
    });
    expect(await device.listCloudBackups()).toHaveLength(1);
  } finally {
    await fullBackend.stop();
  }
});

describe('in the middle of an upload', () => {
  let proxy: Awaited<ReturnType<typeof startInterruptingProxy>>;

  beforeEach(async () => {
    proxy = await startInterruptingProxy(backend.url);
  });
  afterEach(() => proxy.stop());

  test.each([
    ['the connection drops', () => proxy.dropConnections()],
    ['the server stops', () => backend.stopServer()],
  ])('%s, and the next launch completes the upload', async (_, interruptUpload) => {
    const cloud = createCloudClient(proxy.url);
    const device = await createBackupDevice(LARGE_FIXTURE, { cloud });
    proxy.interruptAfter(150_000, interruptUpload);
    await backUpAndUpload(device);
    expect(device.getUploadState()).toEqual({
      pendingNames: await device.listLocalNames(),
      lastBackupAt: null,
      failure: 'unreachable',
    });

    await backend.restartServer();
    expect(await device.listCloudBackups()).toEqual([]);
    await (await createBackupDevice({}, device.storage)).backups.uploads.uploadPending();

    const freshDevice = await createBackupDevice({}, { cloud });
    await restoreWithCode(freshDevice, await getRecoveryCode(device));
    expect(JSON.stringify(await freshDevice.dumpRows())).toBe(
      JSON.stringify(await device.dumpRows()),
    );
  });
});
