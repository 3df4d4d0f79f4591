import type { SqliteConnection } from '../device/sqlite/sqlite-connection';
import { runInTransaction } from './transaction';

/** The database's `user_version` is the number of entries applied. Released entries never change. */
const MIGRATIONS = [
  `
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    data TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    tie_break INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    dirty INTEGER NOT NULL,
    synced_stamp INTEGER,
    PRIMARY KEY (collection, id)
  ) STRICT;

  CREATE TABLE readings (
    meter_id TEXT NOT NULL,
    taken_at INTEGER NOT NULL CHECK (taken_at % 60000 = 0),
    tariff TEXT NOT NULL,
    value_micros INTEGER NOT NULL,
    ends_at INTEGER,
    rollover_digits INTEGER,
    temperature REAL,
    note TEXT,
    source TEXT NOT NULL,
    stamp INTEGER NOT NULL,
    tie_break INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    dirty INTEGER NOT NULL,
    synced_stamp INTEGER,
    PRIMARY KEY (meter_id, taken_at, tariff)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX dirty_readings ON readings (meter_id, taken_at, tariff) WHERE dirty;

  CREATE TABLE series_blocks (
    counter_key TEXT NOT NULL,
    block_index INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (counter_key, block_index)
  ) STRICT;

  CREATE TABLE device_settings (
    key TEXT NOT NULL PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT;
  `,
];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} is newer than the supported ${DATABASE_VERSION}`);
  }
}

/** Throws before any write if the file is not a database or comes from a newer app. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [[userVersion]] = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(userVersion);
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);
  if (storedVersion === DATABASE_VERSION) return;

  await runInTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion))
      await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${DATABASE_VERSION}`);
  });
}
