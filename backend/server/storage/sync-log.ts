import { MAX_PAGE_BATCH_COUNT, MAX_PAGE_BYTES, type StorageLimits } from '../../protocol/limits';
import type {
  PullQuery,
  PullResponse,
  PushQuery,
  PushResponse,
  SnapshotPartQuery,
} from '../../protocol/storage';
import { ApiError } from '../api-error';
import { queryRows, type Transaction } from '../database/pool';

interface LogState {
  /** 0 if the log is empty. */
  headSequence: number;
  batchCount: number;
  logByteCount: number;
  snapshotByteCount: number;
}

async function getLogState(
  transaction: Transaction,
  householdId: string | null,
): Promise<LogState> {
  const [state] = await queryRows<LogState>(
    transaction,
    `SELECT coalesce(max(sequence), 0) AS "headSequence",
            count(*)::integer AS "batchCount",
            coalesce(sum(octet_length(content)), 0)::integer AS "logByteCount",
            coalesce(sum(octet_length(content)) FILTER (WHERE is_snapshot), 0)::integer
              AS "snapshotByteCount"
     FROM sync_batches WHERE household_id = $1`,
    [householdId],
  );
  return state;
}

async function hasBatch(
  transaction: Transaction,
  householdId: string | null,
  sequence: number,
  batchId: string | undefined,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    'SELECT FROM sync_batches WHERE household_id = $1 AND sequence = $2 AND batch_id = $3',
    [householdId, sequence, batchId],
  );
  return rowCount === 1;
}

async function isCurrentHead(
  transaction: Transaction,
  householdId: string,
  log: LogState,
  { headSequence, headBatchId }: PushQuery,
): Promise<boolean> {
  if (headSequence !== log.headSequence) return false;
  return headSequence === 0 || hasBatch(transaction, householdId, headSequence, headBatchId);
}

/** `transaction` must be REPEATABLE READ, or a snapshot could replace the log between queries. */
export async function readPage(
  transaction: Transaction,
  householdId: string | null,
  cursor: PullQuery,
): Promise<PullResponse> {
  const log = await getLogState(transaction, householdId);
  const isCursorUnknown =
    cursor.sequence > 0 &&
    !(await hasBatch(transaction, householdId, cursor.sequence, cursor.batchId));
  const rows = await queryRows<{ sequence: number; batchId: string; content: Buffer }>(
    transaction,
    `SELECT sequence, batch_id AS "batchId", content
     FROM (
       SELECT *, sum(octet_length(content)) OVER (ORDER BY sequence) AS cumulative_byte_count
       FROM sync_batches WHERE household_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3
     ) AS candidates
     WHERE cumulative_byte_count <= $4 ORDER BY sequence`,
    [householdId, isCursorUnknown ? 0 : cursor.sequence, MAX_PAGE_BATCH_COUNT, MAX_PAGE_BYTES],
  );
  const lastRow = rows.at(-1);
  return {
    isCursorUnknown,
    batches: rows.map((row) => ({ ...row, content: row.content.toString('base64') })),
    hasMore: lastRow !== undefined && lastRow.sequence < log.headSequence,
    logByteCount: log.logByteCount,
    snapshotByteCount: log.snapshotByteCount,
  };
}

export async function appendBatch(
  transaction: Transaction,
  householdId: string,
  batch: PushQuery & { content: Buffer },
  limits: StorageLimits,
): Promise<PushResponse> {
  const sequence = batch.headSequence + 1;
  const log = await getLogState(transaction, householdId);
  if (!(await isCurrentHead(transaction, householdId, log, batch))) {
    const isRepeat = await hasBatch(transaction, householdId, sequence, batch.batchId);
    return { result: isRepeat ? 'accepted' : 'conflict' };
  }
  if (
    log.batchCount >= limits.logBatchCount ||
    log.logByteCount + batch.content.length > limits.logBytes
  ) {
    throw new ApiError(
      'storageFull',
      `A log may hold ${limits.logBatchCount} batches, of ${limits.logBytes} bytes in total`,
    );
  }
  await transaction.query(
    `INSERT INTO sync_batches (household_id, sequence, batch_id, content, is_snapshot)
     VALUES ($1, $2, $3, $4, false)`,
    [householdId, sequence, batch.batchId, batch.content],
  );
  return { result: 'accepted' };
}

async function commitSnapshot(transaction: Transaction, householdId: string): Promise<void> {
  await transaction.query('DELETE FROM sync_batches WHERE household_id = $1', [householdId]);
  await transaction.query(
    `WITH parts AS (DELETE FROM staged_snapshot_parts WHERE household_id = $1 RETURNING *)
     INSERT INTO sync_batches (household_id, sequence, batch_id, content, is_snapshot)
     SELECT household_id, sequence, batch_id, content, true FROM parts`,
    [householdId],
  );
}

/** Parts are staged outside the log, so an abandoned snapshot is never read and never fills it. */
export async function stageSnapshotPart(
  transaction: Transaction,
  householdId: string,
  part: SnapshotPartQuery & { content: Buffer },
  limits: StorageLimits,
): Promise<PushResponse> {
  const sequence = part.headSequence + 1 + part.index;
  if (await hasBatch(transaction, householdId, sequence, part.batchId))
    return { result: 'accepted' };
  const log = await getLogState(transaction, householdId);
  if (!(await isCurrentHead(transaction, householdId, log, part))) return { result: 'conflict' };

  const isEarlierPart = 'batch_id = $2 AND sequence > $3 AND sequence < $4';
  const parameters = [householdId, part.batchId, part.headSequence, sequence];
  const [earlierParts] = await queryRows<{ count: number; byteCount: number }>(
    transaction,
    `SELECT count(*)::integer, coalesce(sum(octet_length(content)), 0)::integer AS "byteCount"
     FROM staged_snapshot_parts WHERE household_id = $1 AND ${isEarlierPart}`,
    parameters,
  );
  if (earlierParts.count !== part.index) return { result: 'conflict' };
  if (earlierParts.byteCount + part.content.length > limits.snapshotBytes)
    throw new ApiError('storageFull', `A snapshot may have ${limits.snapshotBytes} bytes`);

  await transaction.query(
    `DELETE FROM staged_snapshot_parts WHERE household_id = $1 AND NOT (${isEarlierPart})`,
    parameters,
  );
  await transaction.query(
    `INSERT INTO staged_snapshot_parts (household_id, sequence, batch_id, content)
     VALUES ($1, $2, $3, $4)`,
    [householdId, sequence, part.batchId, part.content],
  );
  if (part.isLast) await commitSnapshot(transaction, householdId);
  return { result: 'accepted' };
}
