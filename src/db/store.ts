import limitConcurrency from 'p-limit';

import type { SqliteConnection } from '../device/sqlite/sqlite-connection';
import type { Household } from '../domain/household';
import type { HouseholdSettings } from '../domain/household-settings';
import type { Instant } from '../domain/time/time-range';
import { createDatabase, type Database } from './database';
import type { DeviceSetting } from './device-settings';
import { HOUSEHOLD_REVISION } from './household-revision';
import { migrateDatabase } from './migrations';
import { loadSnapshot, updateSnapshot, type Snapshot } from './snapshot';
import { runInTransaction } from './transaction';
import { Writer } from './writer';

export interface StoreOptions {
  /** Stored on first launch. */
  defaultSettings: HouseholdSettings;
  getCurrentTime: () => Instant;
}

/** Owns the database connection and publishes an immutable snapshot after each commit. */
export class Store {
  // Transactions share one connection, so all access is serialized.
  private readonly enqueue = limitConcurrency(1);
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly connection: SqliteConnection,
    private readonly database: Database,
    private readonly getCurrentTime: () => Instant,
    private snapshot: Snapshot,
  ) {}

  static async open(connection: SqliteConnection, options: StoreOptions): Promise<Store> {
    await connection.executeScript('PRAGMA page_size = 16384; PRAGMA cache_size = -32000');
    await migrateDatabase(connection);
    const database = createDatabase(connection);
    const snapshot = await loadSnapshot(database, options.defaultSettings);
    const store = new Store(connection, database, options.getCurrentTime, snapshot);
    if (snapshot.household.householdSettings.length === 0) {
      await store.write((writer) =>
        writer.saveRecords('householdSettings', [options.defaultSettings]),
      );
    }
    return store;
  }

  /** The result changes identity only when household data changes. */
  readonly getHousehold = (): Household => this.snapshot.household;

  getDeviceSetting<Value>({ key, defaultValue }: DeviceSetting<Value>): Value {
    const { deviceSettings } = this.snapshot;
    return deviceSettings.has(key) ? (deviceSettings.get(key) as Value) : defaultValue;
  }

  /** Calls `listener` after each commit. Returns a function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** No write runs during `query`, which must not call `read` or `write` itself. */
  read<Result>(query: (database: Database) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => query(this.database));
  }

  /** Runs `operation` in one transaction. It must not call `read` or `write` itself. */
  write<Result>(operation: (writer: Writer) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const committed = await runInTransaction(this.connection, async () => {
        const writer = new Writer(this.database, this.getCurrentTime());
        const result = await operation(writer);
        if (writer.changes.isHouseholdChanged()) {
          const revision = this.getDeviceSetting(HOUSEHOLD_REVISION);
          await writer.setDeviceSetting(HOUSEHOLD_REVISION, revision + 1);
        }
        return {
          result,
          snapshot: await updateSnapshot(this.database, this.snapshot, writer.changes),
        };
      });
      this.snapshot = committed.snapshot;
      for (const listener of this.listeners) listener();
      return committed.result;
    });
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.close());
  }
}
