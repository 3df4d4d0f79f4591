import type { Pool } from 'pg';

import type { StorageLimits } from '../../protocol/limits';
import type { BackupListResponse } from '../../protocol/storage';
import { ApiError } from '../api-error';
import { queryRows } from '../database/pool';
import { ACCESS_ERROR_MESSAGES, type TokenHash } from './households';

const DOWNLOAD_SLICE_BYTES = 512 * 1024;

interface BackupUpload {
  name: string;
  summary: Buffer;
  content: Buffer;
}

/** Succeeds without a change if a backup with this name and content exists. */
export async function storeBackup(
  pool: Pool,
  tokenHash: TokenHash,
  { name, summary, content }: BackupUpload,
  limits: StorageLimits,
): Promise<void> {
  const errorMessages = {
    ...ACCESS_ERROR_MESSAGES,
    alreadyExists: `A different backup named ${name} exists`,
    storageFull: `A household may store ${limits.backupCount} backups, of ${limits.backupBytes} bytes in total`,
  };
  const [{ result }] = await queryRows<{ result: 'stored' | keyof typeof errorMessages }>(
    pool,
    'SELECT store_backup($1, $2, $3, $4, $5, $6) AS result',
    [tokenHash, name, summary, content, limits.backupCount, limits.backupBytes],
  );
  if (result !== 'stored') throw new ApiError(result, errorMessages[result]);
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
