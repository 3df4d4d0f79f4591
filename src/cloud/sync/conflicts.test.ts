import { buildHourlyReadings, power, water } from '../../../test/support/backup-fixtures';
import { buildExchange, buildReadings, parseLocal } from '../../../test/support/household-fixture';
import { createSyncDevice, syncDevices, type SyncDevice } from '../../../test/support/sync-device';
import { createSyncPair } from '../../../test/support/sync-pair';
import { resolveConflict } from '../../db/sync/conflict-writes';
import {
  discardLateEntries,
  listDeletedMetersWithEntries,
  restoreDeletedMeter,
} from '../../db/sync/deleted-meters';
import { findMeterProblem } from '../../domain/meters/meter-problem';
import { MINUTE_MS } from '../../domain/time/time-range';
import { CloudError } from '../cloud-error';

const buildJulyReading = (value: number, note: string | null = null) =>
  buildReadings(power, { '2025-07-20': value }, { note });

function listDeletedMeters({ store }: SyncDevice) {
  return store.read((database) => listDeletedMetersWithEntries(database, store.getHousehold()));
}

describe('two edits of one reading', () => {
  test.each([
    ['earlier', MINUTE_MS, 1405, 1400],
    ['later', -MINUTE_MS, 1400, 1405],
  ])(
    'if the %s one syncs first, both devices show the losing value',
    async (_, offsetMs, winner, loser) => {
      const { phone, laptop } = await createSyncPair();
      laptop.clock.now += offsetMs;
      await phone.saveData({ readings: buildJulyReading(1400) });
      await laptop.saveData({ readings: buildJulyReading(1405) });

      await syncDevices(phone, laptop);

      for (const device of [phone, laptop]) {
        expect((await device.dumpRows()).readings).toContainEqual(buildJulyReading(winner)[0]);
        expect(device.listLosingReadings()).toEqual(buildJulyReading(loser));
      }
    },
  );

  test('a note that would be lost is a conflict', async () => {
    const { phone, laptop } = await createSyncPair();
    laptop.clock.now += MINUTE_MS;
    await phone.saveData({ readings: buildJulyReading(1400, 'New fridge') });
    await laptop.saveData({ readings: buildJulyReading(1400) });
    await syncDevices(phone, laptop);
    expect(phone.listLosingReadings()).toEqual(buildJulyReading(1400, 'New fridge'));
  });

  test('the same import on two devices is no conflict', async () => {
    const { phone, laptop } = await createSyncPair();
    for (const device of [phone, laptop])
      await device.saveData({ readings: buildHourlyReadings(power.id, 10) });
    await syncDevices(phone, laptop);
    expect(phone.listLosingReadings()).toEqual([]);
  });

  test('a correction is no conflict with a snapshot of the old value', async () => {
    const { phone, laptop } = await createSyncPair({
      meters: [power],
      readings: buildJulyReading(1400),
    });
    await laptop.saveData({ readings: buildJulyReading(1405) });
    await phone.pushSnapshot();
    await syncDevices(laptop, phone);
    expect(phone.listLosingReadings()).toEqual([]);
  });

  test('a correction is no conflict with a push whose response was lost', async () => {
    const { cloud, phone } = await createSyncPair();
    jest.spyOn(phone.syncLog, 'push').mockImplementationOnce(async (token, batch) => {
      await cloud.syncLog.push(token, batch);
      throw new CloudError('unreachable', 'Response lost');
    });
    await phone.saveData({ readings: buildJulyReading(1400) });
    await phone.runSync();

    await phone.saveData({ readings: buildJulyReading(1405) });
    await syncDevices(phone);

    expect(phone.listLosingReadings()).toEqual([]);
  });

  test('resolving one of many conflicts leaves the others, on every device', async () => {
    const { phone, laptop } = await createSyncPair({ meters: [power] });
    const readings = buildHourlyReadings(power.id, 250);
    laptop.clock.now += MINUTE_MS;
    await phone.saveData({ readings });
    await laptop.saveData({
      readings: readings.map((reading) => ({ ...reading, valueMicros: 1 })),
    });
    await syncDevices(phone, laptop);

    const [conflict] = laptop.store.getHousehold().readingConflicts;
    await laptop.store.write((writer) =>
      resolveConflict(writer, conflict, 'useOther', readings[0].takenAt),
    );
    await syncDevices(laptop, phone);

    expect((await phone.dumpRows()).readings[0]).toEqual(readings[0]);
    expect(phone.listLosingReadings()).toHaveLength(249);
  });
});

describe('a meter that is deleted here while it is read there', () => {
  async function createLateReading() {
    const { phone, laptop } = await createSyncPair();
    await phone.saveData({ exchanges: [buildExchange(water, '2025-07-10', { single: [85, 0] })] });
    await phone.store.write((writer) =>
      writer.deleteReadings(buildReadings(water, { '2025-06-01': 80 })),
    );
    await syncDevices(phone, laptop);
    await laptop.saveData({ readings: buildReadings(water, { '2025-07-20': 2 }) });
    const rowsBeforeDeletion = await laptop.dumpRows();
    await phone.deleteMeter(water.id);
    await syncDevices(phone, laptop);
    return { phone, laptop, rowsBeforeDeletion };
  }

  test('both devices keep the late reading', async () => {
    const { phone, laptop } = await createLateReading();
    for (const device of [phone, laptop])
      expect(await listDeletedMeters(device)).toEqual([{ meter: water, lateEntryCount: 1 }]);
  });

  test('bringing it back restores exactly what was deleted with it', async () => {
    const { phone, laptop, rowsBeforeDeletion } = await createLateReading();
    await laptop.store.write((writer) => restoreDeletedMeter(writer, water.id));
    await syncDevices(laptop, phone);
    expect(await phone.dumpRows()).toEqual(rowsBeforeDeletion);
  });

  test.each(['deletion', 'edit'])(
    'a later edit of the meter keeps the offer if the %s syncs first',
    async (first) => {
      const { phone, laptop } = await createSyncPair();
      await phone.deleteMeter(water.id);
      laptop.clock.now += MINUTE_MS;
      await laptop.saveData({
        meters: [{ ...water, sortIndex: 5 }],
        readings: buildReadings(water, { '2025-07-20': 90 }),
      });

      await (first === 'deletion' ? syncDevices(phone, laptop) : syncDevices(laptop, phone));

      for (const device of [phone, laptop])
        expect(await listDeletedMeters(device)).toEqual([{ meter: water, lateEntryCount: 1 }]);
    },
  );

  test('leaving it deleted ends the offer on every device', async () => {
    const { phone, laptop } = await createLateReading();
    await laptop.store.write((writer) =>
      discardLateEntries(writer, laptop.store.getHousehold(), water.id),
    );
    await syncDevices(laptop, phone);
    expect(await listDeletedMeters(phone)).toEqual([]);
  });
});

test('a falling counter that a merge made is flagged on the meter', async () => {
  const { phone, laptop } = await createSyncPair();
  await phone.saveData({ readings: buildReadings(power, { '2025-07-10': 1500 }) });
  await laptop.saveData({ readings: buildJulyReading(1400) });
  await syncDevices(phone, laptop);
  expect(findMeterProblem(phone.store.getHousehold(), power)).toEqual({
    type: 'fallingCounter',
    at: parseLocal('2025-07-20'),
  });
});

test('a restore reaches the other devices', async () => {
  const { phone, laptop } = await createSyncPair();
  const expectedRows = await phone.dumpRows();
  const backupBytes = await phone.createFileBytes();
  await laptop.deleteMeter(water.id);
  await laptop.saveData({ readings: buildJulyReading(1400) });
  await syncDevices(laptop, phone);

  await phone.restoreFile(backupBytes);
  await syncDevices(phone, laptop);

  expect(await laptop.dumpRows()).toEqual(expectedRows);
});

test('a restore into a new database that has not synced yet undoes no later edit', async () => {
  const { cloud, phone, laptop } = await createSyncPair();
  const backupBytes = await laptop.createFileBytes();
  await phone.deleteMeter(water.id);
  const { openDirectory, secretStore } = laptop.storage;
  const repairedLaptop = await createSyncDevice(cloud, {}, { openDirectory, secretStore });
  repairedLaptop.clock.now += MINUTE_MS;

  await repairedLaptop.restoreFile(backupBytes);
  await syncDevices(phone, repairedLaptop);

  expect(repairedLaptop.store.getHousehold().meters).toEqual([power]);
});

test('two devices that back up in the same minute keep both backups', async () => {
  const { phone, laptop } = await createSyncPair();
  for (const { backups } of [phone, laptop]) await backups.createManualBackup();
  await Promise.all([phone, laptop].map(({ backups }) => backups.uploads.uploadPending()));
  expect(await phone.listCloudBackups()).toHaveLength(2);
});
