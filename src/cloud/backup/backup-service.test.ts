import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeFileStorage } from '../../../dev/node/node-files';
import { createBackupDevice, type BackupDevice } from '../../../test/support/backup-device';
import { buildHourlyReadings, power, TWO_METERS } from '../../../test/support/backup-fixtures';
import { deleteMeter } from '../../db/meter-writes';
import { JobCancelledError } from '../../domain/job-control';
import { DAY_MS, HOUR_MS } from '../../domain/time/time-range';
import { AUTOMATIC_BACKUPS } from './backup-settings';

const LARGE_FIXTURE = { meters: [power], readings: buildHourlyReadings('Power', 7000) };

async function editAndLeave(device: BackupDevice) {
  device.clock.now += HOUR_MS;
  await device.saveData({ meters: [{ ...power, name: `Power ${device.clock.now}` }] });
  await device.backups.runAutomaticBackup('leavingApp');
}

function deleteWaterMeter({ store }: BackupDevice) {
  return store.write((writer) => deleteMeter(writer, store.getHousehold(), 'Water'));
}

test('backups of one minute are numbered, in UTC', async () => {
  const device = await createBackupDevice(TWO_METERS);
  await Promise.all([device.backups.createManualBackup(), device.backups.createManualBackup()]);
  expect(await device.listLocalNames()).toEqual([
    'backup-20250725-1030-2.json',
    'backup-20250725-1030.json',
  ]);
});

describe('an automatic backup', () => {
  test('is never made of an empty database', async () => {
    const device = await createBackupDevice();
    await device.backups.runAutomaticBackup('leavingApp');
    expect(await device.listLocalNames()).toEqual([]);
  });

  test('is not made while turned off', async () => {
    const device = await createBackupDevice(TWO_METERS);
    await device.store.write((writer) => writer.setDeviceSetting(AUTOMATIC_BACKUPS, false));
    await editAndLeave(device);
    expect(await device.listLocalNames()).toEqual([]);
  });

  test('is not repeated for unchanged data, even after a restart', async () => {
    const device = await createBackupDevice(TWO_METERS);
    await editAndLeave(device);
    await (await createBackupDevice({}, device.storage)).backups.runAutomaticBackup('leavingApp');
    expect(await device.listLocalNames()).toHaveLength(1);
  });

  test('is made again after the user deletes the last backup', async () => {
    const device = await createBackupDevice(TWO_METERS);
    await device.backups.deleteLocalBackup((await device.backups.createManualBackup()).name);
    await device.backups.runAutomaticBackup('daily');
    expect(await device.listLocalNames()).toHaveLength(1);
  });

  test.each([
    [23, 1],
    [24, 2],
    [-24, 2],
  ])(
    'that is checked %i hours after the last one leaves %i files',
    async (hours, expectedCount) => {
      const device = await createBackupDevice(TWO_METERS);
      await editAndLeave(device);
      await deleteWaterMeter(device);
      device.clock.now += hours * HOUR_MS;
      await device.backups.runAutomaticBackup('daily');
      expect(await device.listLocalNames()).toHaveLength(expectedCount);
    },
  );

  test('needs no timer, which Android stops in the background', async () => {
    const device = await createBackupDevice(LARGE_FIXTURE);
    jest.useFakeTimers();
    await editAndLeave(device).finally(() => jest.useRealTimers());
    expect(await device.listLocalNames()).toHaveLength(1);
  });

  test('prunes to seven, not counting manual backups and safety copies', async () => {
    const device = await createBackupDevice(TWO_METERS);
    await device.backups.createManualBackup();
    await device.restoreFile(await device.createFileBytes());
    device.clock.now += DAY_MS;
    for (let index = 0; index < 12; index++) await editAndLeave(device);

    const kinds = (await device.backups.localBackups.listBackups()).map(({ kind }) => kind);
    expect(kinds).toEqual([...Array(7).fill('automatic'), 'safety', 'manual']);
  });
});

describe('a restore', () => {
  test('can be undone with its safety copy', async () => {
    const device = await createBackupDevice(TWO_METERS);
    const expectedRows = await device.dumpRows();
    const safetyCopy = await device.restoreFile(
      await (await createBackupDevice(LARGE_FIXTURE)).createFileBytes(),
    );
    await device.restoreFile(await device.backups.localBackups.readBackup(safetyCopy!.name));
    expect(await device.dumpRows()).toEqual(expectedRows);
  });

  test('puts a write that arrives meanwhile into the safety copy', async () => {
    const device = await createBackupDevice(TWO_METERS);
    const onProgress = jest
      .fn()
      .mockImplementationOnce(() => device.saveData({ readings: buildHourlyReadings('Power', 1) }));
    await device.restoreFile(await device.createFileBytes(), { onProgress });
    expect(await device.backups.localBackups.listBackups()).toMatchObject([
      { kind: 'safety', readingCount: 5 },
    ]);
  });

  test('writes only the rows that differ', async () => {
    const device = await createBackupDevice(LARGE_FIXTURE);
    const { connection } = device.storage;
    const bytes = await device.createFileBytes();
    const editedReading = { ...LARGE_FIXTURE.readings[4000], note: 'Edited' };
    await device.saveData({ readings: [editedReading] });
    await connection.executeScript('UPDATE readings SET dirty = 0; UPDATE records SET dirty = 0');

    await device.restoreFile(bytes);

    expect(await connection.query('SELECT taken_at FROM readings WHERE dirty', [])).toEqual([
      [editedReading.takenAt],
    ]);
    expect(await connection.query('SELECT id FROM records WHERE dirty', [])).toEqual([]);
  });

  test('that is cancelled halfway changes nothing', async () => {
    const device = await createBackupDevice(TWO_METERS);
    const expectedRows = await device.dumpRows();
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction > 0.6 && fraction < 1 && controller.abort(),
    };
    const bytes = await (await createBackupDevice(LARGE_FIXTURE)).createFileBytes();

    await expect(device.restoreFile(bytes, control)).rejects.toThrow(JobCancelledError);
    expect(await device.dumpRows()).toEqual(expectedRows);
  });

  test('that fills the database changes nothing', async () => {
    const device = await createBackupDevice(TWO_METERS);
    const expectedRows = await device.dumpRows();
    const [[pageCount]] = await device.storage.connection.query('PRAGMA page_count', []);
    await device.storage.connection.query(`PRAGMA max_page_count = ${Number(pageCount) + 10}`, []);
    const bytes = await (await createBackupDevice(LARGE_FIXTURE)).createFileBytes();

    await expect(device.restoreFile(bytes)).rejects.toMatchObject({
      cause: { code: 'SQLITE_FULL' },
    });
    expect(await device.dumpRows()).toEqual(expectedRows);
  });
});

describe('on a disk that fills up halfway through a file', () => {
  let rootDirectory: string;
  let device: BackupDevice;

  beforeEach(async () => {
    rootDirectory = fs.mkdtempSync(join(tmpdir(), 'meter-backups-'));
    device = await createBackupDevice(TWO_METERS, {
      openDirectory: createNodeFileStorage(rootDirectory),
    });
    for (let index = 0; index < 7; index++) await editAndLeave(device);
    const { writeFileSync } = fs;
    jest.spyOn(fs, 'writeFileSync').mockImplementationOnce((path, bytes) => {
      writeFileSync(path, (bytes as Uint8Array).subarray(0, 500));
      throw new Error('ENOSPC');
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    fs.rmSync(rootDirectory, { recursive: true });
  });

  test('a backup adds no file and prunes none', async () => {
    const expectedNames = await device.listLocalNames();
    await expect(editAndLeave(device)).rejects.toThrow('ENOSPC');
    expect(await device.listLocalNames()).toEqual(expectedNames);
  });

  test('the failed backup is made once there is space', async () => {
    await expect(editAndLeave(device)).rejects.toThrow('ENOSPC');
    await device.backups.runAutomaticBackup('leavingApp');
    expect((await device.listLocalNames())[0]).toBe('backup-20250725-1830.json');
  });

  test('a restore does not start without its safety copy', async () => {
    const bytes = await device.createFileBytes();
    await deleteWaterMeter(device);
    await expect(device.restoreFile(bytes)).rejects.toThrow('ENOSPC');
    expect(device.store.getHousehold().meters).toHaveLength(1);
  });
});
