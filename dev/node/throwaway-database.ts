import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface ThrowawayDatabase {
  name: string;
  url: string;
  /** Runs a statement on a connection of its own, and returns the rows. */
  query: (statement: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>;
  /** Returns every row of every table as text, with bytes in hexadecimal. */
  dumpRows: () => Promise<string>;
  drop: () => Promise<void>;
}

async function queryOnce(
  connectionString: string,
  statement: string,
  parameters?: unknown[],
): Promise<Record<string, unknown>[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function dumpRows(url: string): Promise<string> {
  const tables = await queryOnce(
    url,
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const selects = tables
    .map(({ tablename }) => String(tablename))
    .map((tableName) => `SELECT ${tableName}::text AS line FROM ${tableName}`);
  return JSON.stringify(await queryOnce(url, selects.join(' UNION ALL ')));
}

/** The default roles of Docker's image, of Homebrew and Postgres.app, and of Debian's socket. */
function listLocalUrls(): string[] {
  const user = encodeURIComponent(userInfo().username);
  return [
    'postgres://postgres:postgres@127.0.0.1:5432/postgres',
    `postgres://${user}@127.0.0.1:5432/postgres`,
    `postgres://${user}@localhost:5432/postgres?host=/var/run/postgresql`,
  ];
}

/** Returns `DATABASE_URL`, or else the first usual local address that accepts a connection. */
export async function findPostgresUrl(): Promise<string> {
  const { DATABASE_URL } = process.env;
  const causes: (string | undefined)[] = [];
  for (const url of DATABASE_URL ? [DATABASE_URL] : listLocalUrls()) {
    try {
      await queryOnce(url, 'SELECT');
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      causes.push(message || code);
    }
  }
  throw new Error(
    `PostgreSQL is not available at ${DATABASE_URL ? 'DATABASE_URL' : '127.0.0.1:5432'} (${causes[0]}). ` +
      'Start it, or set DATABASE_URL to one whose role may create databases.',
  );
}

export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const maintenanceUrl = await findPostgresUrl();
  const name = `meter_test_${randomBytes(8).toString('hex')}`;
  await queryOnce(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE template0`);

  const url = new URL(maintenanceUrl);
  url.pathname = name;
  return {
    name,
    url: url.href,
    query: (statement, parameters) => queryOnce(url.href, statement, parameters),
    dumpRows: () => dumpRows(url.href),
    drop: async () => {
      await queryOnce(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
