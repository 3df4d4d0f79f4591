import { createLocalCloud } from '../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../dev/node/memory-storage';
import { TWO_METERS } from './backup-fixtures';
import type { HouseholdFixture } from './household-fixture';
import { createJoinedDevice, createSyncDevice } from './sync-device';

/** Two devices of one household, in sync through the local version of the cloud. */
export async function createSyncPair(fixture: HouseholdFixture = TWO_METERS) {
  const cloud = createLocalCloud(createMemoryFileStorage());
  const phone = await createSyncDevice(cloud, fixture);
  const laptop = await createJoinedDevice(cloud, phone);
  const keys = await phone.keyStore.getKeys();
  const listBatches = async () => (await cloud.syncLog.pull(keys.token, null)).batches;
  return { cloud, phone, laptop, keys, listBatches };
}
