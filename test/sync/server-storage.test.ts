import { startTestBackend, type TestBackend } from '../../dev/node/test-backend';
import { buildMeter, buildReadings } from '../support/household-fixture';
import { createJoinedDevice, createSyncDevice, syncDevices } from '../support/sync-device';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ storageLimits: { logBatchCount: 5 } });
});

afterAll(() => backend.stop());

const meter = buildMeter('Basement boiler');

test('a dump of PostgreSQL holds no name, note or value', async () => {
  const readings = buildReadings(meter, { '2025-06-01': 987_654.321 }, { note: 'Away on holiday' });
  const device = await createSyncDevice(backend.cloud, { meters: [meter], readings });
  await device.runSync();
  await device.pushSnapshot();
  await device.saveData({ meters: [meter], readings });
  await device.runSync();

  const dump = await backend.database.dumpRows();

  const { token } = await device.keyStore.getKeys();
  const { batches } = await backend.cloud.syncLog.pull(token, null);
  expect(dump).toContain(Buffer.from(batches[0].content).toString('hex'));
  for (const text of [meter.name, 'Away on holiday', '987654321', '987654.321']) {
    expect(dump).not.toContain(text);
    expect(dump).not.toContain(Buffer.from(text).toString('hex'));
  }
});

test('a full log is replaced by a snapshot, which a device that was away merges without loss', async () => {
  const deletedReadings = buildReadings(meter, { '2024-01-01': 1 });
  const phone = await createSyncDevice(backend.cloud, {
    meters: [meter],
    readings: deletedReadings,
  });
  const laptop = await createJoinedDevice(backend.cloud, phone);
  await laptop.saveData({ readings: buildReadings(meter, { '2024-02-01': 2 }) });
  await phone.store.write((writer) => writer.deleteReadings(deletedReadings));
  for (const month of [3, 4, 5, 6, 7, 8, 9]) {
    await phone.saveData({ readings: buildReadings(meter, { [`2024-0${month}-01`]: month }) });
    expect(await phone.runSync()).toBeNull();
  }

  await syncDevices(laptop, phone);

  const { readings } = await laptop.dumpRows();
  expect(readings.map(({ valueMicros }) => valueMicros / 1e6)).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  expect(await phone.dumpRows()).toEqual(await laptop.dumpRows());
});
