import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../dev/node/memory-storage';
import { createBackupDevice, type BackupDevice } from '../../test/support/backup-device';
import { CloudError } from './cloud-error';
import type { CloudServices } from './cloud-services';
import { completeHouseholdChange, planSubscriptionTransfer } from './household-change';

let cloud: CloudServices;
let device: BackupDevice;
let formerToken: string;

beforeEach(async () => {
  cloud = createLocalCloud(createMemoryFileStorage());
  device = await createBackupDevice({}, { cloud });
  formerToken = (await device.keyStore.getKeys()).token;
  await cloud.supporters.startPurchase(formerToken, 'M', { language: 'en', returnTo: 'phoneApp' });
});

const planTransfer = (shouldTransfer: boolean) =>
  planSubscriptionTransfer(device.backups.environment, shouldTransfer);
const completeChange = () => completeHouseholdChange(device.backups.environment, cloud);
const joinHousehold = (loadData = () => Promise.resolve()) =>
  device.commands.joinHousehold(device.keyStore.generateKeys(), null, loadData);
const getTier = async (token: string) =>
  (await cloud.supporters.getStatus(token)).subscription?.tier;

test('a planned transfer follows a join', async () => {
  await planTransfer(true);
  await joinHousehold();
  expect(await getTier(await completeChange())).toBe('M');
  expect(await getTier(formerToken)).toBeUndefined();
});

test('a failed join moves no subscription', async () => {
  await planTransfer(true);
  await expect(joinHousehold(() => Promise.reject(new Error('SQLITE_FULL')))).rejects.toThrow();
  await completeChange();
  expect(await getTier(formerToken)).toBe('M');
});

test('a subscription stays behind if that was the last choice', async () => {
  await planTransfer(true);
  await planTransfer(false);
  await joinHousehold();
  await completeChange();
  expect(await getTier(formerToken)).toBe('M');
});

test('a failed transfer is completed after a restart', async () => {
  await planTransfer(true);
  await joinHousehold();
  jest
    .spyOn(cloud.supporters, 'transferSubscription')
    .mockRejectedValueOnce(new CloudError('unreachable', 'Offline'));
  await expect(completeChange()).rejects.toThrow('Offline');

  device = await createBackupDevice({}, device.storage);
  expect(await getTier(await completeChange())).toBe('M');
});

test('a pending transfer outlasts a second change of household', async () => {
  await planTransfer(true);
  await device.commands.startNewHousehold();
  await planTransfer(false);
  await device.commands.startNewHousehold();
  expect(await getTier(await completeChange())).toBe('M');
});
