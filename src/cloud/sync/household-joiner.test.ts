import { createLocalCloud } from '../../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { nodeCryptography } from '../../../dev/node/node-cryptography';
import {
  buildHourlyReadings,
  power,
  TWO_METERS,
  water,
} from '../../../test/support/backup-fixtures';
import {
  buildExchange,
  buildMeter,
  buildReadings,
  buildVirtualMeter,
  type HouseholdFixture,
} from '../../../test/support/household-fixture';
import { createSyncDevice, syncDevices } from '../../../test/support/sync-device';
import { createSyncPair } from '../../../test/support/sync-pair';
import { JobCancelledError } from '../../domain/job-control';
import { createVirtualSource } from '../../domain/meters/virtual-source';
import { DEFAULT_SCHEDULE } from '../../domain/reminders/reminder';
import { matchMeters } from '../../domain/sync/match-meters';
import { DAY_MS } from '../../domain/time/time-range';
import { parseBackupFile } from '../backup/parse-backup-file';
import { CLOUD_MODE } from '../cloud-mode';
import { completeHouseholdChange, planSubscriptionTransfer } from '../household-change';
import type { FoundHousehold } from './household-joiner';

const localPower = { ...power, id: 'local-power' };
const gas = buildMeter('Gas', { kind: 'gas' });
const GAS_DATA = { meters: [gas], readings: buildReadings(gas, { '2025-07-01': 500 }) };

/** A tablet with `localData` and a clock that is ahead merges into the household. */
async function mergeIntoHousehold(localData: HouseholdFixture, householdData?: HouseholdFixture) {
  const { cloud, phone, keys } = await createSyncPair(householdData);
  const tablet = await createSyncDevice(cloud);
  tablet.clock.now += DAY_MS;
  await tablet.saveData(localData);
  const matches = matchMeters(tablet.store.getHousehold(), phone.store.getHousehold());
  await tablet.joinHousehold(keys.secret, { type: 'merge', matches });
  await syncDevices(tablet, phone);
  expect(await tablet.dumpRows()).toEqual(await phone.dumpRows());
  expect(tablet.store.getHousehold().seriesByCounter).toEqual(
    phone.store.getHousehold().seriesByCounter,
  );
  return { phone, household: phone.store.getHousehold() };
}

describe('merging', () => {
  test('a meter without a match is added', async () => {
    const { household } = await mergeIntoHousehold(GAS_DATA);
    expect(household.meters).toEqual([power, water, gas]);
  });

  test('matched meters become one, with the readings of both', async () => {
    const readings = buildReadings(localPower, { '2025-07-20': 1400 });
    const { household } = await mergeIntoHousehold({
      meters: [{ ...localPower, decimals: 3 }],
      readings,
    });
    expect(household.meters).toEqual([power, water]);
    expect(household.seriesByCounter.get('Power/single')?.takenAt).toHaveLength(3);
  });

  test('exchanges and virtual meters follow a matched meter', async () => {
    const { household } = await mergeIntoHousehold({
      meters: [localPower, buildVirtualMeter('Total', [createVirtualSource(localPower.id)])],
      exchanges: [buildExchange(localPower, '2025-07-10', { single: [1300, 0] })],
    });
    expect(household.exchanges).toEqual([
      buildExchange(power, '2025-07-10', { single: [1300, 0] }),
    ]);
    expect(household.meters).toContainEqual(
      buildVirtualMeter('Total', [createVirtualSource(power.id)]),
    );
  });

  test('a group and a reminder that both sides have are not duplicated', async () => {
    const group = { id: 'home', name: 'Home', sortIndex: 0 };
    const reminder = {
      ...DEFAULT_SCHEDULE,
      id: 'monthly',
      meterId: power.id,
      enabled: true,
      savedAt: 0,
    };
    const { household } = await mergeIntoHousehold(
      {
        meters: [localPower],
        groups: [{ ...group, id: 'local-home' }],
        reminders: [{ ...reminder, id: 'local-monthly', meterId: localPower.id, savedAt: 1 }],
      },
      { meters: [power], groups: [group], reminders: [reminder] },
    );
    expect(household).toMatchObject({ groups: [group], reminders: [reminder] });
  });

  test('the household’s value of a reading stays, and the joining one is shown', async () => {
    const readings = buildReadings(localPower, { '2025-07-01': 1260 });
    const { phone } = await mergeIntoHousehold({ meters: [localPower], readings });
    expect((await phone.dumpRows()).readings).toEqual(TWO_METERS.readings);
    expect(phone.listLosingReadings()).toEqual(buildReadings(power, { '2025-07-01': 1260 }));
  });

  test('the household keeps its time zone and currency', async () => {
    const householdSettings = [{ id: 'household', timeZone: 'Europe/London', currency: 'GBP' }];
    const { household } = await mergeIntoHousehold({ ...GAS_DATA, householdSettings });
    expect(household.settings).toMatchObject({ timeZone: 'Europe/Berlin', currency: 'EUR' });
  });
});

describe.each([{ type: 'replace' }, { type: 'merge', matches: [] }] as const)(
  'joining by $type',
  (strategy) => {
    test('deletes nothing elsewhere, even what the device deleted after it had left', async () => {
      const { phone, laptop, keys } = await createSyncPair();
      const expectedRows = await phone.dumpRows();
      await laptop.commands.startNewHousehold();
      laptop.clock.now += DAY_MS;
      await laptop.deleteMeter(water.id);

      await laptop.joinHousehold(keys.secret, strategy);
      await syncDevices(laptop, phone);

      expect(await phone.dumpRows()).toEqual(expectedRows);
      expect(await laptop.dumpRows()).toEqual(expectedRows);
    });

    test('makes a safety copy first', async () => {
      const { cloud, keys } = await createSyncPair();
      const tablet = await createSyncDevice(cloud, GAS_DATA);
      await tablet.joinHousehold(keys.secret, strategy);
      expect(await tablet.backups.localBackups.listBackups()).toMatchObject([
        { kind: 'safety', meterCount: 1, readingCount: 1 },
      ]);
    });
  },
);

test('replacing leaves only the household’s data', async () => {
  const { cloud, phone, keys } = await createSyncPair();
  const tablet = await createSyncDevice(cloud, GAS_DATA);
  await tablet.joinHousehold(keys.secret, { type: 'replace' });
  expect(await tablet.dumpRows()).toEqual(await phone.dumpRows());
  expect(tablet.store.getHousehold().seriesByCounter).toEqual(
    phone.store.getHousehold().seriesByCounter,
  );
});

describe('a device with a subscription', () => {
  async function createSupporterDevice() {
    const { cloud, keys } = await createSyncPair({
      meters: [power],
      readings: buildHourlyReadings(power.id, 300),
    });
    const tablet = await createSyncDevice(cloud, GAS_DATA);
    await cloud.supporters.claimFreeOffer((await tablet.keyStore.getKeys()).token);
    const { environment } = tablet.backups;
    await planSubscriptionTransfer(environment, true);
    const getTier = async () => {
      const token = await completeHouseholdChange(environment, cloud);
      return (await cloud.supporters.getStatus(token)).subscription?.tier;
    };
    return { tablet, secret: keys.secret, getTier };
  }

  test('takes it along when it joins', async () => {
    const { tablet, secret, getTier } = await createSupporterDevice();
    await tablet.joinHousehold(secret);
    expect(await getTier()).toBe('XXS');
  });

  test('keeps it, its data and its cloud if the join is cancelled', async () => {
    const { tablet, secret, getTier } = await createSupporterDevice();
    const expectedRows = await tablet.dumpRows();
    const found = (await tablet.joiner.openCode(secret)) as FoundHousehold;
    const controller = new AbortController();
    const control = {
      signal: controller.signal,
      onProgress: (fraction: number) => fraction === 1 && controller.abort(),
    };

    await expect(
      tablet.joiner.joinLog({ ...found, log: found.log! }, { type: 'replace' }, control),
    ).rejects.toThrow(JobCancelledError);

    expect(await tablet.dumpRows()).toEqual(expectedRows);
    expect(tablet.store.getDeviceSetting(CLOUD_MODE)).toBe('on');
    expect(await getTier()).toBe('XXS');
  });
});

test('a device that joins from a backup does not undo edits that another uploads later', async () => {
  const cloud = createLocalCloud(createMemoryFileStorage());
  const phone = await createSyncDevice(cloud, TWO_METERS);
  await phone.backups.createManualBackup();
  await phone.backups.uploads.uploadPending();
  await phone.saveData({ meters: [{ ...power, name: 'House' }] });
  const expectedRows = await phone.dumpRows();

  const tablet = await createSyncDevice(cloud);
  tablet.clock.now += DAY_MS;
  const found = (await tablet.joiner.openCode(await phone.getSecret())) as FoundHousehold;
  const bytes = await found.cloudBackups.readBackup(found.backupEntries[0]);
  await tablet.joiner.joinFromBackup(found, await parseBackupFile(nodeCryptography, bytes));
  await syncDevices(tablet, phone);

  expect(await tablet.dumpRows()).toEqual(expectedRows);
});

test('after a join that could not store the keys, the data never reaches the previous household', async () => {
  const { cloud, keys } = await createSyncPair();
  const tablet = await createSyncDevice(cloud, GAS_DATA);
  const previousKeys = await tablet.keyStore.getKeys();
  jest.spyOn(tablet.storage.secretStore, 'setSecret').mockRejectedValueOnce(new Error('Locked'));
  await expect(tablet.joinHousehold(keys.secret)).rejects.toThrow('Locked');

  await tablet.commands.turnCloudOn();
  await syncDevices(tablet);

  expect((await cloud.syncLog.pull(previousKeys.token, null)).batches).toEqual([]);
});

test('a device that leaves keeps its data, and syncs it with a household of its own', async () => {
  const { cloud, phone, laptop } = await createSyncPair();
  await laptop.commands.startNewHousehold();
  await laptop.saveData(GAS_DATA);
  await syncDevices(laptop, phone);

  const tablet = await createSyncDevice(cloud);
  await tablet.joinHousehold(await laptop.getSecret());

  expect(phone.store.getHousehold().meters).toHaveLength(2);
  expect((await tablet.dumpRows()).readings).toEqual([
    ...GAS_DATA.readings,
    ...TWO_METERS.readings,
  ]);
});

describe('after a move to a new code', () => {
  test('the old code opens nothing', async () => {
    const { cloud, phone, laptop, keys } = await createSyncPair();
    await phone.commands.changeRecoveryCode();
    const tablet = await createSyncDevice(cloud);

    expect(await laptop.runSync()).toBe('tokenRevoked');
    await expect(tablet.joiner.openCode(keys.secret)).rejects.toMatchObject({
      code: 'tokenRevoked',
    });
  });

  test('the new code opens the batches from before the move', async () => {
    const { cloud, phone } = await createSyncPair();
    await phone.commands.changeRecoveryCode();
    const tablet = await createSyncDevice(cloud);
    await tablet.joinHousehold(await phone.getSecret());
    expect(await tablet.dumpRows()).toEqual(await phone.dumpRows());
  });

  test('a member that enters the new code keeps its unsynced changes', async () => {
    const { phone, laptop } = await createSyncPair();
    await phone.commands.changeRecoveryCode();
    await laptop.deleteMeter(water.id);

    expect(await laptop.joiner.openCode(await phone.getSecret())).toBe('ownHousehold');
    await syncDevices(laptop, phone);

    expect(phone.store.getHousehold().meters).toEqual([power]);
  });
});
