import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Store, type StoreOptions } from '../../src/db/store';
import type { Writer } from '../../src/db/writer';
import type { SqliteConnection } from '../../src/device/sqlite/sqlite-connection';
import { SAMPLE_SETTINGS } from '../sample/sample-household';
import { openNodeDatabase } from './node-sqlite';

/** Opens a store on real SQLite. By default it is in memory, in Europe/Berlin and in euros. */
export function openNodeStore(
  connection: SqliteConnection = openNodeDatabase(),
  options: Partial<StoreOptions> = {},
): Promise<Store> {
  return Store.open(connection, {
    defaultSettings: SAMPLE_SETTINGS,
    getCurrentTime: Date.now,
    ...options,
  });
}

/** Returns the bytes of a database file that holds what `writeData` writes. */
export async function createDatabaseFile(
  writeData: (writer: Writer) => Promise<void>,
): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'meter-database-'));
  try {
    const path = join(directory, 'household.db');
    const store = await openNodeStore(openNodeDatabase(path));
    await store.write(writeData);
    await store.close();
    return await readFile(path);
  } finally {
    await rm(directory, { recursive: true });
  }
}
