import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { openNodeStore } from '../../../dev/node/node-store';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { DeviceSetting } from '../../db/device-settings';
import type { Store } from '../../db/store';
import type { OpenDirectory } from '../../device/files/file-directory';
import { hashPin } from '../../domain/lock/pin';
import { attemptPin, PIN_HASH_SETTING } from '../lock/pin-storage';
import { preserveSettings } from './preserved-settings';

let openDirectory: OpenDirectory;
beforeEach(() => {
  openDirectory = createMemoryFileStorage();
});

async function openNewDatabase() {
  const store = await openNodeStore();
  await preserveSettings(store, openDirectory);
  return store;
}

async function saveSetting<Value>(store: Store, setting: DeviceSetting<Value>, value: Value) {
  await store.write((writer) => writer.setDeviceSetting(setting, value));
  await waitForNextTask();
}

test('a replacement database keeps the PIN', async () => {
  await saveSetting(await openNewDatabase(), PIN_HASH_SETTING, hashPin('2468', 'salt'));
  expect(await attemptPin(await openNewDatabase(), '2468', 0)).toBe('correct');
});

test('a replacement database does not restore a removed PIN', async () => {
  const store = await openNewDatabase();
  await saveSetting(store, PIN_HASH_SETTING, hashPin('2468', 'salt'));
  await saveSetting(store, PIN_HASH_SETTING, null);
  expect((await openNewDatabase()).getDeviceSetting(PIN_HASH_SETTING)).toBeNull();
});

test.each(['off', 'erased'] as const)('a replacement database keeps the cloud %s', async (mode) => {
  await saveSetting(await openNewDatabase(), CLOUD_MODE, mode);
  expect((await openNewDatabase()).getDeviceSetting(CLOUD_MODE)).toBe(mode);
});

test('a stale copy does not override the database', async () => {
  await saveSetting(await openNewDatabase(), CLOUD_MODE, 'on');
  const store = await openNodeStore();
  await saveSetting(store, CLOUD_MODE, 'off');
  await preserveSettings(store, openDirectory);
  expect(store.getDeviceSetting(CLOUD_MODE)).toBe('off');
});

test('a failed write of the copy is repeated after the next commit', async () => {
  const directory = openDirectory('any');
  jest.spyOn(directory, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  openDirectory = () => directory;
  const store = await openNewDatabase();
  await saveSetting(store, CLOUD_MODE, 'off');
  await saveSetting(store, { key: 'unrelated', defaultValue: 0 }, 1);
  expect((await openNewDatabase()).getDeviceSetting(CLOUD_MODE)).toBe('off');
});
