import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../dev/node/memory-storage';
import { matchMeters } from '../../src/domain/sync/match-meters';
import { createBackupDevice } from '../support/backup-device';
import { buildTank, buildVehicle, TANK_AND_CAR } from '../support/fuel-fixture';
import { importFile } from '../support/import-fixture';
import { createJoinedDevice, createSyncDevice, syncDevices } from '../support/sync-device';

const { meters, deliveries, fillUps } = TANK_AND_CAR;
const EXPECTED_RECORDS = { meters: expect.arrayContaining(meters), deliveries, fillUps };

async function createSyncedDevices() {
  const cloud = createLocalCloud(createMemoryFileStorage());
  const phone = await createSyncDevice(cloud);
  await phone.saveData(TANK_AND_CAR);
  await syncDevices(phone);
  return [phone, await createJoinedDevice(cloud, phone)];
}

test('a backup restores tanks, cars, deliveries and fill-ups', async () => {
  const [source, target] = [await createBackupDevice(TANK_AND_CAR), await createBackupDevice()];
  await target.restoreFile(await source.createFileBytes());
  expect(target.store.getHousehold()).toMatchObject(EXPECTED_RECORDS);
});

test('a sync delivers tanks, cars, deliveries and fill-ups', async () => {
  const [, tablet] = await createSyncedDevices();
  expect(tablet.store.getHousehold()).toMatchObject(EXPECTED_RECORDS);
});

test('two devices that import one fuel log store each fill-up once', async () => {
  const devices = await createSyncedDevices();
  const file = 'Date,Odometer,Litres\n2025-07-15,51400,31\n2025-07-15,51900,33';
  for (const { store } of devices) await importFile(store, file, { preferredMeterId: 'Golf' });
  await syncDevices(...devices);
  expect(devices.map(({ store }) => store.getHousehold().fillUps.length)).toEqual([5, 5]);
});

test('a merge does not match meters whose gauges or odometers have different units', () => {
  const localMeters = [
    buildTank({ isGaugeInPercent: true }, { id: 'local-tank' }),
    buildVehicle({ id: 'local-car', distanceUnit: 'mi' }),
  ];
  expect(matchMeters({ meters: localMeters }, { meters })).toEqual([]);
});
