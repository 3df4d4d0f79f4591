import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import limitConcurrency from 'p-limit';

import { AUTOMATIC_BACKUPS, SAVED_CODE_ID } from '../../cloud/backup/backup-settings';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { DeviceSetting } from '../../db/device-settings';
import type { Store } from '../../db/store';
import type { FileDirectory, OpenDirectory } from '../../device/files/file-directory';
import { BIOMETRIC_UNLOCK_SETTING, PIN_HASH_SETTING } from '../lock/pin-storage';

const DIRECTORY = 'preserved-settings';
const FILE_NAME = 'settings.json';

/** Their default is `undefined`, which identifies a setting that the database has never stored. */
const PRESERVED_SETTINGS = [
  PIN_HASH_SETTING,
  BIOMETRIC_UNLOCK_SETTING,
  CLOUD_MODE,
  AUTOMATIC_BACKUPS,
  SAVED_CODE_ID,
].map(({ key }): DeviceSetting<unknown> => ({ key, defaultValue: undefined }));

type SettingValues = Record<string, unknown>;

async function readCopy(directory: FileDirectory): Promise<SettingValues> {
  const bytes = await directory.readFile(FILE_NAME);
  return bytes ? (JSON.parse(utf8toString(bytes)) as SettingValues) : {};
}

async function restoreMissingSettings(store: Store, copy: SettingValues): Promise<void> {
  const missingSettings = PRESERVED_SETTINGS.filter(
    (setting) => setting.key in copy && store.getDeviceSetting(setting) === undefined,
  );
  if (missingSettings.length === 0) return;
  await store.write(async (writer) => {
    for (const setting of missingSettings)
      await writer.setDeviceSetting(setting, copy[setting.key]);
  });
}

function getStoredValues(store: Store): SettingValues {
  return Object.fromEntries(
    PRESERVED_SETTINGS.map((setting) => [setting.key, store.getDeviceSetting(setting)]),
  );
}

/**
 * Keeps a copy of the settings that protect the user's data in a file, so that the database that
 * replaces a damaged one starts with the same PIN and cloud mode. A reinstall deletes the file.
 */
export async function preserveSettings(store: Store, openDirectory: OpenDirectory): Promise<void> {
  const directory = openDirectory(DIRECTORY);
  // An unreadable copy must not prevent the database from opening.
  const copy = await readCopy(directory).catch(() => ({}));
  await restoreMissingSettings(store, copy);

  let savedJson = JSON.stringify(copy);
  const saveCopy = async (): Promise<void> => {
    const json = JSON.stringify(getStoredValues(store));
    if (json !== savedJson) await directory.writeFile(FILE_NAME, utf8fromString(json));
    savedJson = json;
  };
  const enqueue = limitConcurrency(1);
  // A failed write is repeated after the next commit or launch.
  const enqueueSave = (): void => void enqueue(saveCopy).catch(() => undefined);
  store.subscribe(enqueueSave);
  enqueueSave();
}
