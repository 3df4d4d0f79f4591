import type { Pool } from 'pg';

import type { StorageLimits } from '../../protocol/limits';
import type { BackupListResponse } from '../../protocol/storage';
import { ApiError } from '../api-error';
import { queryRows, type Transaction } from '../database/pool';

const DOWNLOAD_SLICE_BYTES = 512 * 1024;

interface BackupUpload {
  name: string;
  summary: Buffer;
  content: Buffer;
}

export async function insertBackup(
  transaction: Transaction,
  householdId: string,
  { name, summary, content }: BackupUpload,
  limits: StorageLimits,
): Promise<void> {
  const [usage] = await queryRows<{ count: number; byteCount: number; hasName: boolean | null }>(
    transaction,
    `SELECT count(*)::integer, coalesce(sum(octet_length(content)), 0)::integer AS "byteCount",
            bool_or(name = $2) AS "hasName"
     FROM backups WHERE household_id = $1`,
    [householdId, name],
  );
  if (usage.hasName) {
    const { rowCount: identicalCount } = await transaction.query(
      'SELECT FROM backups WHERE household_id = $1 AND name = $2 AND content = $3',
      [householdId, name, content],
    );
    if (identicalCount === 1) return;
    throw new ApiError('alreadyExists', `A different backup named ${name} exists`);
  }
  if (usage.count >= limits.backupCount || usage.byteCount + content.length > limits.backupBytes) {
    throw new ApiError(
      'storageFull',
      `A household may store ${limits.backupCount} backups, of ${limits.backupBytes} bytes in total`,
    );
  }
  await transaction.query(
    'INSERT INTO backups (household_id, name, summary, content) VALUES ($1, $2, $3, $4)',
    [householdId, name, summary, content],
  );
}

export async function listBackups(
  pool: Pool,
  householdId: string | null,
): Promise<BackupListResponse> {
  const rows = await queryRows<{
    name: string;
    summary: Buffer;
    byteCount: number;
    storedAt: Date;
  }>(
    pool,
    `SELECT name, summary, octet_length(content) AS "byteCount", stored_at AS "storedAt"
     FROM backups WHERE household_id = $1 ORDER BY name`,
    [householdId],
  );
  return {
    backups: rows.map((row) => ({
      ...row,
      summary: row.summary.toString('base64'),
      storedAt: row.storedAt.getTime(),
    })),
  };
}

/** Reads in slices as the client consumes them, so a slow download holds little memory. */
export async function openBackup(
  pool: Pool,
  householdId: string | null,
  name: string,
): Promise<{ byteCount: number; content: ReadableStream<Uint8Array> }> {
  const backups = await queryRows<{ id: string; byteCount: number }>(
    pool,
    `SELECT id, octet_length(content) AS "byteCount"
     FROM backups WHERE household_id = $1 AND name = $2`,
    [householdId, name],
  );
  if (backups.length === 0) throw new ApiError('notFound', `No backup is named ${name}`);

  const [{ id, byteCount }] = backups;
  let offset = 0;
  const content = new ReadableStream<Uint8Array>({
    async pull(controller) {
      const slices = await queryRows<{ bytes: Buffer }>(
        pool,
        `SELECT substring(content FROM $4 FOR $5) AS bytes
         FROM backups WHERE household_id = $1 AND name = $2 AND id = $3`,
        [householdId, name, id, offset + 1, DOWNLOAD_SLICE_BYTES],
      );
      if (slices.length === 0) throw new Error('The backup was deleted during its download');
      controller.enqueue(slices[0].bytes);
      offset += DOWNLOAD_SLICE_BYTES;
      if (offset >= byteCount) controller.close();
    },
  });
  return { byteCount, content };
}

export async function deleteBackup(
  pool: Pool,
  householdId: string | null,
  name: string,
): Promise<void> {
  await pool.query('DELETE FROM backups WHERE household_id = $1 AND name = $2', [
    householdId,
    name,
  ]);
}
