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

const HOUSEHOLD_COLUMNS =
  'id, key_ring AS "keyRing", is_erased AS "isErased", is_revoked AS "isTokenRevoked"';

export const ACCESS_ERROR_MESSAGES = {
  tokenRevoked: 'The household has moved to another token',
  erased: 'The household has been erased',
};

/** Tokens have 256 bits and are not chosen by people, so they need no salt or slow hash. */
export function hashToken(token: string): TokenHash {
  return createHash('sha256').update(token).digest();
}

function assertNotRevoked(household: Household | undefined): void {
  if (household?.isTokenRevoked)
    throw new ApiError('tokenRevoked', ACCESS_ERROR_MESSAGES.tokenRevoked);
}

function assertNotErased(household: Household | undefined): void {
  if (household?.isErased) throw new ApiError('erased', ACCESS_ERROR_MESSAGES.erased);
}

export async function findHousehold(
  database: Queryable,
  tokenHash: TokenHash,
): Promise<Household | undefined> {
  const rows = await queryRows<Household>(
    database,
    `SELECT ${HOUSEHOLD_COLUMNS} FROM tokens JOIN households ON id = household_id WHERE hash = $1`,
    [tokenHash],
  );
  const household = rows.at(0);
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

/** Creates the household of an unknown token. In a transaction, the row lock lasts until its end. */
async function lockHousehold(database: Queryable, tokenHash: TokenHash): Promise<Household> {
  const [household] = await queryRows<Household>(
    database,
    `SELECT ${HOUSEHOLD_COLUMNS} FROM lock_household($1)`,
    [tokenHash],
  );
  return household;
}

export async function findOrCreateHouseholdId(pool: Pool, tokenHash: TokenHash): Promise<string> {
  const household = await lockHousehold(pool, tokenHash);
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
    const household = await lockHousehold(transaction, tokenHash);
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
    const household = await lockHousehold(transaction, tokenHash);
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
