import { DAY_MS } from '../../src/domain/time/time-range';
import { power } from '../support/backup-fixtures';
import { createSyncDevice, syncDevices } from '../support/sync-device';
import { createSyncPair } from '../support/sync-pair';

test('a restore into a new database keeps the edits that the sync log never received', async () => {
  const { cloud, laptop } = await createSyncPair();
  laptop.clock.now += DAY_MS;
  await laptop.saveData({ meters: [{ ...power, name: 'Renamed offline' }] });
  const backupBytes = await laptop.createFileBytes();
  const { openDirectory, secretStore } = laptop.storage;
  const repairedLaptop = await createSyncDevice(cloud, {}, { openDirectory, secretStore });
  repairedLaptop.clock.now += 2 * DAY_MS;

  await repairedLaptop.restoreFile(backupBytes);
  await syncDevices(repairedLaptop);

  expect(await repairedLaptop.dumpRows()).toEqual(await laptop.dumpRows());
});
