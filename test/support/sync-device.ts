import { randomUUID } from 'node:crypto';

import type { CloudServices } from '../../src/cloud/cloud-services';
import { HouseholdJoiner, type JoinStrategy } from '../../src/cloud/sync/household-joiner';
import { pushSnapshot } from '../../src/cloud/sync/push-snapshot';
import { SyncService } from '../../src/cloud/sync/sync-service';
import { deleteMeter } from '../../src/db/meter-writes';
import { decodeReadingBlock } from '../../src/domain/backup/reading-block';
import { createBackupDevice } from './backup-device';
import type { HouseholdFixture } from './household-fixture';

/** The app's sync parts on real SQLite. Spy on its `syncLog` to disturb this device only. */
export async function createSyncDevice(
  sharedCloud: CloudServices,
  fixture: HouseholdFixture = {},
  storage: Parameters<typeof createBackupDevice>[1] = {},
) {
  const syncLog = { ...sharedCloud.syncLog };
  const cloud = { ...sharedCloud, syncLog };
  const device = await createBackupDevice(fixture, { ...storage, cloud });
  const { store, backups, keyStore } = device;
  const syncService = new SyncService(backups, cloud);
  const joiner = new HouseholdJoiner(backups, cloud);
  return {
    ...device,
    syncLog,
    syncService,
    joiner,
    getSecret: async () => (await keyStore.getKeys()).secret,
    /** Resolves with the run's failure, or null. */
    runSync: async () => {
      await syncService.runSync();
      return syncService.getFailure();
    },
    pushSnapshot: async () =>
      pushSnapshot({ store, syncLog, keys: await keyStore.getKeys(), createId: randomUUID }),
    joinHousehold: async (secret: Uint8Array, strategy: JoinStrategy = { type: 'replace' }) => {
      const found = await joiner.openCode(secret);
      if (found === 'ownHousehold' || !found.log) throw new Error('secret opens no other log');
      await joiner.joinLog({ ...found, log: found.log }, strategy);
    },
    deleteMeter: (meterId: string) =>
      store.write((writer) => deleteMeter(writer, store.getHousehold(), meterId)),
    listLosingReadings: () =>
      store
        .getHousehold()
        .readingConflicts.flatMap((conflict) => decodeReadingBlock(conflict.losingReadings)),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

/** Two rounds deliver every device's rows to every other. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of [...devices, ...devices]) {
    const failure = await device.runSync();
    if (failure) throw new Error(`Sync failed with ${failure}`);
  }
}

/** Returns a new device that has joined the household of `member`. */
export async function createJoinedDevice(cloud: CloudServices, member: SyncDevice) {
  await member.syncService.prepareForPairing();
  const device = await createSyncDevice(cloud);
  await device.joinHousehold(await member.getSecret());
  await device.runSync();
  return device;
}
