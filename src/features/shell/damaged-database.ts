import { reloadAppAsync } from 'expo';

import type { Device } from '../../device/device';
import { getRootCauseMessage } from '../../i18n/describe-failure';

/** SQLite's messages for SQLITE_NOTADB and SQLITE_CORRUPT, and for a schema that is not ours. */
const DAMAGE_PATTERN = /not a database|malformed|no such (table|column)|table \w+ already exists/;

/** Holds one marker file for each database that the app has stopped using. */
const MARKER_DIRECTORY = 'damaged-databases';

export function isDatabaseDamage(error: unknown): boolean {
  return DAMAGE_PATTERN.test(getRootCauseMessage(error));
}

export async function getDatabaseName(device: Device): Promise<string> {
  const damagedCount = (await device.openDirectory(MARKER_DIRECTORY).listFiles()).length;
  return damagedCount === 0 ? 'household.db' : `household-${damagedCount + 1}.db`;
}

/** Restarts the app under the next database name. The damaged file is neither moved nor written to. */
export async function restartWithNewDatabase(device: Device): Promise<void> {
  const markerName = `${await getDatabaseName(device)}.damaged`;
  await device.openDirectory(MARKER_DIRECTORY).writeFile(markerName, Uint8Array.of(1));
  await reloadAppAsync();
}
