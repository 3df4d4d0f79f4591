import { HOUSEHOLD_REVISION } from '../../db/household-revision';
import { queryDirtyRows } from '../../db/sync/sync-queries';
import { markRowsSynced } from '../../db/sync/sync-writes';
import { countRows } from '../../domain/sync/synced-rows';
import { isCloudError } from '../cloud-error';
import type { PushResult } from '../sync-log';
import { encryptBatch } from './batch-encryption';
import { encodeBatches, type EncodedBatch } from './batch-format';
import { pushSnapshot } from './push-snapshot';
import { assertCloudOn, type SyncSession } from './sync-session';
import { SENT_BATCH_ID, SYNC_CURSOR } from './sync-settings';

async function pushBatch(
  { store, syncLog, keys, createId }: SyncSession,
  { rows, plaintext }: EncodedBatch,
): Promise<PushResult> {
  const head = store.getDeviceSetting(SYNC_CURSOR);
  const batchId = createId();
  const position = { sequence: (head?.sequence ?? 0) + 1, batchId };
  const content = await encryptBatch(keys, plaintext, position, head);
  await store.write((writer) => writer.setDeviceSetting(SENT_BATCH_ID, batchId));

  assertCloudOn(store);
  const result = await syncLog.push(keys.token, { head, batchId, content });
  if (result === 'accepted') {
    await store.write(async (writer) => {
      await markRowsSynced(writer, rows);
      await writer.setDeviceSetting(SENT_BATCH_ID, null);
      await writer.setDeviceSetting(SYNC_CURSOR, position);
    });
  }
  return result;
}

/**
 * Uploads all dirty rows. Returns the value of `HOUSEHOLD_REVISION` at which none was left, or null
 * if another device has pushed since the last pull.
 */
export async function pushDirtyRows(session: SyncSession): Promise<number | null> {
  const { store } = session;
  let isAfterSnapshot = false;
  for (;;) {
    const { rows, revision } = await store.read(async (database) => ({
      rows: await queryDirtyRows(database),
      revision: store.getDeviceSetting(HOUSEHOLD_REVISION),
    }));
    if (countRows(rows) === 0) return revision;

    try {
      for (const batch of encodeBatches(rows)) {
        if ((await pushBatch(session, batch)) === 'conflict') return null;
        isAfterSnapshot = false;
      }
    } catch (error) {
      if (!isCloudError(error, 'storageFull') || isAfterSnapshot) throw error;
      if ((await pushSnapshot(session)) === 'conflict') return null;
      isAfterSnapshot = true;
    }
  }
}
