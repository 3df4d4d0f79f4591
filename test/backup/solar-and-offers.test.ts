import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../dev/node/memory-storage';
import { createPrices } from '../../src/domain/billing/contract';
import { createBackupDevice } from '../support/backup-device';
import { buildContract } from '../support/billing-fixture';
import { SOLAR_METERS } from '../support/solar-fixture';
import { createJoinedDevice, createSyncDevice, syncDevices } from '../support/sync-device';

const meter = SOLAR_METERS.export;
const contract = buildContract(meter, {
  isFeedIn: true,
  noticePeriod: { termEndsOn: '2025-12-31', duration: 'P6W' },
});
const records = {
  meters: [meter],
  contracts: [contract],
  offers: [
    {
      id: 'offer',
      meterId: meter.id,
      contractId: contract.id,
      name: 'Sunny',
      prices: createPrices('0.1'),
      taxPercent: null,
      bonus: '50',
    },
  ],
  dismissals: [{ id: 'dismissal', meterId: meter.id, until: 0 }],
};

test('a backup restores flows, notice periods, offers and dismissals', async () => {
  const [source, target] = [await createBackupDevice(), await createBackupDevice()];
  await source.saveData(records);
  await target.restoreFile(await source.createFileBytes());
  expect(target.store.getHousehold()).toMatchObject(records);
});

test('a sync delivers flows, notice periods, offers and dismissals', async () => {
  const cloud = createLocalCloud(createMemoryFileStorage());
  const source = await createSyncDevice(cloud);
  await source.saveData(records);
  await syncDevices(source);
  const target = await createJoinedDevice(cloud, source);
  expect(target.store.getHousehold()).toMatchObject(records);
});
