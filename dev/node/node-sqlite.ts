import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '../../src/device/sqlite/sqlite-connection';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeDatabase(path = ':memory:'): SqliteConnection {
  const database = new BetterSqlite(path);
  const runStatement = (source: string, parameters: SqlValue[]): SqlValue[][] => {
    const statement = database.prepare<SqlValue[], SqlValue[]>(source);
    if (statement.reader) return statement.raw().all(...parameters);
    statement.run(...parameters);
    return [];
  };
  // `then` turns a synchronous throw into a rejection, as expo-sqlite reports it.
  return {
    executeScript: (script) => Promise.resolve().then(() => void database.exec(script)),
    query: (source, parameters) => Promise.resolve().then(() => runStatement(source, parameters)),
    close: () => Promise.resolve().then(() => void database.close()),
  };
}
