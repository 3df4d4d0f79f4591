import type { Database } from './database';
import { deviceSettings } from './schema';

/** A JSON value that belongs to this device and is never backed up or synced. */
export interface DeviceSetting<Value> {
  key: string;
  defaultValue: Value;
}

export type DeviceSettingValues = ReadonlyMap<string, unknown>;

export async function loadDeviceSettings(database: Database): Promise<DeviceSettingValues> {
  const rows = await database.select().from(deviceSettings);
  return new Map(rows.map((row) => [row.key, JSON.parse(row.value)]));
}

export async function upsertDeviceSetting(
  database: Database,
  key: string,
  value: unknown,
): Promise<void> {
  const row = { key, value: JSON.stringify(value) };
  await database
    .insert(deviceSettings)
    .values(row)
    .onConflictDoUpdate({ target: deviceSettings.key, set: row });
}
