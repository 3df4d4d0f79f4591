import type { SqliteConnection } from '../device/sqlite/sqlite-connection';

/** The caller must have exclusive use of `connection` until the returned promise settles. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has rolled back already, and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
