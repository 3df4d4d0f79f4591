import type { Device } from '../../device/device';

/** Holds one marker file for each database that the app has stopped using. */
const MARKER_DIRECTORY = 'damaged-databases';

export async function getDatabaseName(device: Device): Promise<string> {
  const damagedCount = (await device.openDirectory(MARKER_DIRECTORY).listFiles()).length;
  return damagedCount === 0 ? 'household.db' : `household-${damagedCount + 1}.db`;
}

/** Makes `getDatabaseName` return a new name. The damaged file is neither moved nor written to. */
export async function markDatabaseDamaged(device: Device): Promise<void> {
  const markerName = `${await getDatabaseName(device)}.damaged`;
  await device.openDirectory(MARKER_DIRECTORY).writeFile(markerName, Uint8Array.of(1));
}
