import type { HouseholdKeys } from '../keys/household-keys';
import type { SyncBatch, SyncCursor } from '../sync-log';
import { InvalidBatchError, parseBatch, type BatchContent } from './batch-format';

/** Naming the previous batch makes decryption fail if a batch is dropped, moved or repeated. */
function getContext(position: SyncCursor, previous: SyncCursor | null): string {
  const predecessor = previous ? `${previous.sequence}/${previous.batchId}` : 'start';
  return `sync-batch/${position.sequence}/${position.batchId}/${predecessor}`;
}

export function getCursor({ sequence, batchId }: SyncBatch): SyncCursor {
  return { sequence, batchId };
}

/** `previous` is null for the first batch of a log or of a snapshot. */
export function encryptBatch(
  keys: HouseholdKeys,
  plaintext: Uint8Array,
  position: SyncCursor,
  previous: SyncCursor | null,
): Promise<Uint8Array> {
  return keys.encrypt(plaintext, getContext(position, previous));
}

/** Decrypts and validates. Rejects with `InvalidBatchError`. */
export async function decryptBatch(
  keys: HouseholdKeys,
  batch: SyncBatch,
  previous: SyncCursor | null,
): Promise<BatchContent> {
  const plaintext = await keys
    .decrypt(batch.content, getContext(batch, previous))
    .catch((cause: unknown) => {
      const message = `Decryption failed for the batch with sequence ${batch.sequence}`;
      throw new InvalidBatchError('unreadableBatch', message, { cause });
    });
  return parseBatch(plaintext);
}
