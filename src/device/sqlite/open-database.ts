import { openDatabaseAsync } from 'expo-sqlite';

import { acquireDatabaseLock } from './database-lock';
import type { OpenDatabase, SqlValue } from './sqlite-connection';

export const openDatabase: OpenDatabase = async (name, onBlocked) => {
  await acquireDatabaseLock(onBlocked);
  const database = await openDatabaseAsync(name);
  return {
    executeScript: (script) => database.execAsync(script),
    query: async (source, parameters) => {
      const statement = await database.prepareAsync(source);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
};
