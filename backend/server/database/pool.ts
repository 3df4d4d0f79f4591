import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

export type Transaction = PoolClient;
export type Queryable = Pool | Transaction;

/** The pool discards broken connections and opens new ones, so it outlives a database restart. */
export function createPool(connectionString: string, size: number, logger: Logger): Pool {
  const pool = new Pool({
    connectionString,
    max: size,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the locks of a server that has lost its network.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => undefined);
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction) => Promise<Result>,
  isolationLevel: 'READ COMMITTED' | 'REPEATABLE READ' = 'READ COMMITTED',
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query(`BEGIN ISOLATION LEVEL ${isolationLevel}`);
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

export async function queryRows<Row extends object>(
  database: Queryable,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  return (await database.query<Row>(statement, parameters)).rows;
}
