import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { acquireDatabaseLock } from './database-lock';
import type { OpenDatabase, SqlValue } from './sqlite-connection';

export const openDatabase: OpenDatabase = async (name, onBlocked) => {
  await acquireDatabaseLock(onBlocked);
  const database = await openDatabaseAsync(name);
  // Reuse saves two round trips to SQLite's thread for each query. `closeAsync` finalizes them.
  const statementsBySource = new Map<string, SQLiteStatement>();
  return {
    executeScript: (script) => database.execAsync(script),
    query: async (source, parameters) => {
      const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
      statementsBySource.set(source, statement);
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      return result.getAllAsync();
    },
    close: () => database.closeAsync(),
  };
};
