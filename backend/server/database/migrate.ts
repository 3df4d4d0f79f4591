import type { Pool } from 'pg';

import { MIGRATIONS } from '../../migrations/migrations';
import { queryRows, runTransaction } from './pool';

/** Applies the pending migrations in one transaction. Servers that start together take turns. */
export function applyMigrations(pool: Pool): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await transaction.query(`SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))`);
    await transaction.query(
      `CREATE TABLE IF NOT EXISTS schema_migrations (
         version integer PRIMARY KEY,
         applied_at timestamptz NOT NULL DEFAULT now()
       )`,
    );
    const [{ appliedVersion }] = await queryRows<{ appliedVersion: number }>(
      transaction,
      'SELECT coalesce(max(version), 0) AS "appliedVersion" FROM schema_migrations',
    );
    for (let version = appliedVersion + 1; version <= MIGRATIONS.length; version++) {
      await transaction.query(MIGRATIONS[version - 1]);
      await transaction.query('INSERT INTO schema_migrations (version) VALUES ($1)', [version]);
    }
  });
}
