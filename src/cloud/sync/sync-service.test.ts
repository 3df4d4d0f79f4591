import { buildHourlyReadings, power, water } from '../../../test/support/backup-fixtures';
import { buildReadings } from '../../../test/support/household-fixture';
import { createSyncDevice, syncDevices, type SyncDevice } from '../../../test/support/sync-device';
import { createSyncPair } from '../../../test/support/sync-pair';
import { MAX_NOTE_LENGTH } from '../../domain/field-schemas';
import { DAY_MS } from '../../domain/time/time-range';
import { CloudError } from '../cloud-error';
import { CLOUD_MODE } from '../cloud-mode';
import { encryptBatch } from './batch-encryption';
import { SYNC_CURSOR } from './sync-settings';

const newReadings = buildReadings(power, { '2025-07-20': 1400 });

async function appendPlaintext(
  { cloud, keys, listBatches }: Awaited<ReturnType<typeof createSyncPair>>,
  text: string,
) {
  const head = (await listBatches()).at(-1)!;
  const position = { sequence: head.sequence + 1, batchId: 'appended' };
  const content = await encryptBatch(keys, Buffer.from(text), position, head);
  await cloud.syncLog.push(keys.token, { head, batchId: position.batchId, content });
}

describe('exchanging rows', () => {
  test('every field of a reading arrives unchanged', async () => {
    const { phone, laptop } = await createSyncPair();
    const fields = {
      note: 'Tür "links" 🔑\n',
      temperature: 0.1 + 0.2,
      rolloverDigits: 5,
      source: 'scan',
    } as const;
    const readings = buildReadings(power, { '2025-07-20': 0.000001 }, fields);
    await phone.saveData({ readings });
    await syncDevices(phone, laptop);
    expect((await laptop.dumpRows()).readings).toContainEqual(readings[0]);
  });

  test('one new reading makes one batch of under 500 bytes', async () => {
    const { phone, listBatches } = await createSyncPair();
    await phone.saveData({ readings: newReadings });
    await phone.runSync();
    const [, ...newBatches] = await listBatches();
    expect(newBatches).toHaveLength(1);
    expect(newBatches[0].content.length).toBeLessThan(500);
  });

  test('rows that exceed the size limit of a batch are split over several', async () => {
    const note = '€'.repeat(MAX_NOTE_LENGTH - 4);
    const readings = buildHourlyReadings(power.id, 800).map((reading, index) => ({
      ...reading,
      note: note + index,
    }));
    const { phone, laptop } = await createSyncPair({ meters: [power], readings });
    expect(await laptop.dumpRows()).toEqual(await phone.dumpRows());
  });

  test('an edit wins over the version that it replaces, whose clock was years ahead', async () => {
    const { phone, laptop } = await createSyncPair();
    phone.clock.now += 3650 * DAY_MS;
    await phone.saveData({ meters: [{ ...power, name: 'From the future' }] });
    await syncDevices(phone, laptop);

    await laptop.saveData({ meters: [{ ...power, name: 'House' }] });
    await syncDevices(laptop, phone);

    expect(phone.store.getHousehold().meters).toContainEqual({ ...power, name: 'House' });
  });

  test('an unused install stores nothing on the server', async () => {
    const { cloud } = await createSyncPair();
    const device = await createSyncDevice(cloud);
    await device.runSync();
    const { token } = await device.keyStore.getKeys();
    expect(await cloud.households.getHousehold(token)).toMatchObject({ state: 'unknown' });
  });

  test('a new database with the old keys is refilled, and takes the household’s settings', async () => {
    const { cloud, phone, laptop } = await createSyncPair();
    const settings = { ...phone.store.getHousehold().settings, currency: 'CHF' };
    await phone.saveData({ householdSettings: [settings] });
    const { openDirectory, secretStore } = laptop.storage;
    const repairedLaptop = await createSyncDevice(cloud, {}, { openDirectory, secretStore });
    repairedLaptop.clock.now += DAY_MS;
    await repairedLaptop.saveData({ householdSettings: [{ ...settings, currency: 'EUR' }] });

    await syncDevices(phone, repairedLaptop);

    expect(repairedLaptop.store.getHousehold().settings).toEqual(settings);
    expect(await repairedLaptop.dumpRows()).toEqual(await phone.dumpRows());
  });
});

describe('snapshots', () => {
  test('merging a snapshot uploads nothing that it holds', async () => {
    const readings = buildHourlyReadings(power.id, 4500);
    const { phone, laptop } = await createSyncPair({ meters: [power], readings });
    await phone.pushSnapshot();
    const push = jest.spyOn(laptop.syncLog, 'push');

    expect(await laptop.runSync()).toBeNull();

    expect(push).not.toHaveBeenCalled();
  });

  async function fillLogWithSupersededRows(device: SyncDevice) {
    const readings = buildHourlyReadings(power.id, 50).map((reading, index) => ({
      ...reading,
      note: String(index).padEnd(MAX_NOTE_LENGTH),
    }));
    for (let saveCount = 0; saveCount < 3; saveCount++) {
      await device.saveData({ readings });
      await device.runSync();
    }
  }

  test('a log of mostly superseded rows is replaced by a snapshot', async () => {
    const { phone, listBatches } = await createSyncPair();
    await fillLogWithSupersededRows(phone);
    await phone.runSync();
    expect(await listBatches()).toHaveLength(2);
  });

  test('an optional snapshot that fails is neither reported nor repeated', async () => {
    const { phone } = await createSyncPair();
    await fillLogWithSupersededRows(phone);
    const pushSnapshotPart = jest
      .spyOn(phone.syncLog, 'pushSnapshotPart')
      .mockRejectedValue(new CloudError('unreachable', 'Timeout'));

    expect([await phone.runSync(), await phone.runSync()]).toEqual([null, null]);
    expect(pushSnapshotPart).toHaveBeenCalledTimes(1);
  });
});

describe('a batch that cannot be applied', () => {
  const invalidRecord = {
    collection: 'meters',
    data: { id: 'm' },
    stamp: 1,
    tieBreak: 1,
    deleted: false,
  };

  test.each([
    ['newerBatch', 'a newer schemaVersion', '{"schemaVersion":999}'],
    ['unreadableBatch', 'invalid JSON', '{"schemaVersion":1,'],
    [
      'unreadableBatch',
      'an invalid record',
      JSON.stringify({ schemaVersion: 1, records: [invalidRecord], readings: [] }),
    ],
    ['unreadableBatch', 'an invalid block', '{"schemaVersion":1,"records":[],"readings":[{}]}'],
  ])('stops sync with %s if it has %s', async (expectedFailure, _, text) => {
    const pair = await createSyncPair();
    await appendPlaintext(pair, text);
    await pair.phone.saveData({ readings: newReadings });

    expect(await pair.phone.runSync()).toBe(expectedFailure);

    expect(await pair.listBatches()).toHaveLength(2);
    expect(pair.phone.syncService.hasUnsyncedChanges()).toBe(true);
  });

  test('a batch that the server leaves out is noticed', async () => {
    const { cloud, phone, laptop } = await createSyncPair();
    for (const meter of [power, water]) {
      await phone.saveData({ meters: [{ ...meter, archived: true }] });
      await phone.runSync();
    }
    jest.spyOn(laptop.syncLog, 'pull').mockImplementation(async (token, cursor) => {
      const page = await cloud.syncLog.pull(token, cursor);
      return { ...page, batches: page.batches.slice(1) };
    });
    expect(await laptop.runSync()).toBe('unreadableBatch');
  });

  test('a failed write leaves the rows and the cursor as they were', async () => {
    const { phone, laptop } = await createSyncPair();
    const expectedRows = await laptop.dumpRows();
    const expectedCursor = laptop.store.getDeviceSetting(SYNC_CURSOR);
    await phone.saveData({ meters: [{ ...power, name: 'House' }], readings: newReadings });
    await phone.runSync();
    await laptop.storage.connection.executeScript(
      `CREATE TRIGGER disk_full BEFORE INSERT ON readings BEGIN SELECT raise(FAIL, 'full'); END`,
    );

    expect(await laptop.runSync()).toBe('deviceError');

    expect(await laptop.dumpRows()).toEqual(expectedRows);
    expect(laptop.store.getDeviceSetting(SYNC_CURSOR)).toEqual(expectedCursor);
  });
});

describe('the cloud switch', () => {
  test('a device with the cloud off sends nothing', async () => {
    const { phone, listBatches } = await createSyncPair();
    await phone.commands.turnCloudOff();
    await phone.saveData({ readings: newReadings });
    await phone.runSync();
    expect(await listBatches()).toHaveLength(1);
  });

  test('erased data stays erased when another device syncs', async () => {
    const { cloud, keys, phone, laptop } = await createSyncPair();
    await phone.commands.eraseCloudData();
    await laptop.saveData({ readings: newReadings });

    await syncDevices(laptop, phone);

    expect(laptop.store.getDeviceSetting(CLOUD_MODE)).toBe('erased');
    expect(await cloud.households.getHousehold(keys.token)).toMatchObject({ state: 'erased' });
  });

  test('erasing an unreadable log and turning the cloud on again loses nothing', async () => {
    const pair = await createSyncPair();
    const { phone, laptop } = pair;
    await appendPlaintext(pair, 'damaged');
    await laptop.saveData({ readings: newReadings });
    const expectedRows = await laptop.dumpRows();

    await phone.commands.eraseCloudData();
    await phone.commands.turnCloudOn();
    await syncDevices(phone, laptop);

    expect(await phone.dumpRows()).toEqual(expectedRows);
  });
});
