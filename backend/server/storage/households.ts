import { createHash } from 'node:crypto';
import type { Pool } from 'pg';

import { ApiError } from '../api-error';
import { queryRows, runTransaction, type Queryable, type Transaction } from '../database/pool';

export type TokenHash = Buffer;

export interface Household {
  id: string;
  keyRing: Buffer | null;
  isErased: boolean;
  isTokenRevoked: boolean;
}

const SELECT_HOUSEHOLD = `
  SELECT id, key_ring AS "keyRing", is_erased AS "isErased", is_revoked AS "isTokenRevoked"
  FROM tokens JOIN households ON id = household_id
  WHERE hash = $1`;

/** Tokens have 256 bits and are not chosen by people, so they need no salt or slow hash. */
export function hashToken(token: string): TokenHash {
  return createHash('sha256').update(token).digest();
}

function assertNotRevoked(household: Household | undefined): void {
  if (household?.isTokenRevoked)
    throw new ApiError('tokenRevoked', 'The household has moved to another token');
}

function assertNotErased(household: Household | undefined): void {
  if (household?.isErased) throw new ApiError('erased', 'The household has been erased');
}

export async function findHousehold(
  database: Queryable,
  tokenHash: TokenHash,
): Promise<Household | undefined> {
  const household = (await queryRows<Household>(database, SELECT_HOUSEHOLD, [tokenHash])).at(0);
  assertNotRevoked(household);
  return household;
}

/** Returns null for an unknown token. In a query, that id matches no row. */
export async function findReadableHouseholdId(
  database: Queryable,
  tokenHash: TokenHash,
): Promise<string | null> {
  const household = await findHousehold(database, tokenHash);
  assertNotErased(household);
  return household?.id ?? null;
}

async function selectOrCreateHousehold(
  database: Queryable,
  tokenHash: TokenHash,
  lockingClause: '' | 'FOR NO KEY UPDATE',
): Promise<Household> {
  const statement = `${SELECT_HOUSEHOLD} ${lockingClause}`;
  const existing = (await queryRows<Household>(database, statement, [tokenHash])).at(0);
  if (existing) return existing;

  await database.query(
    `WITH new_token AS (
       INSERT INTO tokens (hash, household_id) VALUES ($1, gen_random_uuid())
       ON CONFLICT DO NOTHING RETURNING household_id
     )
     INSERT INTO households (id) SELECT household_id FROM new_token`,
    [tokenHash],
  );
  const [created] = await queryRows<Household>(database, statement, [tokenHash]);
  return created;
}

export async function findOrCreateHouseholdId(pool: Pool, tokenHash: TokenHash): Promise<string> {
  const household = await selectOrCreateHousehold(pool, tokenHash, '');
  assertNotRevoked(household);
  return household.id;
}

/** Runs `operation` under the household's row lock, which serializes its writes on all servers. */
export function writeToHousehold<Result>(
  pool: Pool,
  tokenHash: TokenHash,
  operation: (transaction: Transaction, householdId: string) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    const household = await selectOrCreateHousehold(transaction, tokenHash, 'FOR NO KEY UPDATE');
    assertNotRevoked(household);
    assertNotErased(household);
    return operation(transaction, household.id);
  });
}

export function replaceToken(
  pool: Pool,
  tokenHash: TokenHash,
  newTokenHash: TokenHash,
  keyRing: Buffer,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const household = await selectOrCreateHousehold(transaction, tokenHash, 'FOR NO KEY UPDATE');
    const isRepeat =
      household.isTokenRevoked &&
      (await findHousehold(transaction, newTokenHash))?.id === household.id;
    if (isRepeat) return;
    assertNotRevoked(household);

    const { rowCount } = await transaction.query(
      'INSERT INTO tokens (hash, household_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [newTokenHash, household.id],
    );
    if (rowCount === 0) throw new ApiError('alreadyExists', 'newToken has been used before');
    await transaction.query('UPDATE tokens SET is_revoked = true WHERE hash = $1', [tokenHash]);
    await transaction.query('UPDATE households SET key_ring = $2 WHERE id = $1', [
      household.id,
      keyRing,
    ]);
  });
}

export async function eraseHousehold(transaction: Transaction, householdId: string): Promise<void> {
  // The update takes the row lock, so no concurrent write can follow the deletions.
  await transaction.query('UPDATE households SET is_erased = true, key_ring = NULL WHERE id = $1', [
    householdId,
  ]);
  for (const table of ['backups', 'sync_batches', 'staged_snapshot_parts'])
    await transaction.query(`DELETE FROM ${table} WHERE household_id = $1`, [householdId]);
}

export async function reactivateHousehold(pool: Pool, tokenHash: TokenHash): Promise<void> {
  const household = await findHousehold(pool, tokenHash);
  if (household?.isErased)
    await pool.query('UPDATE households SET is_erased = false WHERE id = $1', [household.id]);
}
