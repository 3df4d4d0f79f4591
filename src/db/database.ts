import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '../device/sqlite/sqlite-connection';

export type Database = SqliteRemoteDatabase;

export function createDatabase(connection: SqliteConnection): Database {
  return drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.query(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
}
