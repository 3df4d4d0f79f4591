import type { Store } from '../../db/store';
import { saveConflicts } from '../../db/sync/conflict-writes';
import { mergeRemoteRows } from '../../db/sync/merge-rows';
import {
  markAllRecordsDirty,
  markReadingPageDirty,
  markRowsSynced,
} from '../../db/sync/sync-writes';
import type { SyncBatch, SyncPage } from '../sync-log';
import { decryptBatch, getCursor } from './batch-encryption';
import { decodeRows } from './batch-format';
import { forEachReadingPage, type SyncSession } from './sync-session';
import { SENT_BATCH_ID, SYNC_CURSOR } from './sync-settings';

export type LogSize = Pick<SyncPage, 'logByteCount' | 'snapshotByteCount'>;

/**
 * Marks every row as dirty. Merging the log from its start then clears the rows that it holds, and
 * the others are uploaded again. The cursor is reset last, so an interrupted call is repeated.
 */
async function resetCursor(store: Store): Promise<void> {
  await forEachReadingPage(store, (page) =>
    store.write((writer) => markReadingPageDirty(writer, page)),
  );
  await store.write(async (writer) => {
    await markAllRecordsDirty(writer);
    await writer.setDeviceSetting(SYNC_CURSOR, null);
  });
}

/** Merges the batch and moves the cursor in one transaction. */
async function applyBatch({ store, keys }: SyncSession, batch: SyncBatch): Promise<void> {
  const rows = decodeRows(await decryptBatch(keys, batch, store.getDeviceSetting(SYNC_CURSOR)));
  await store.write(async (writer) => {
    if (batch.batchId === store.getDeviceSetting(SENT_BATCH_ID)) {
      // Edits since this push succeed its rows, and are no conflict with them.
      await markRowsSynced(writer, rows);
      await writer.setDeviceSetting(SENT_BATCH_ID, null);
    } else {
      await saveConflicts(writer, await mergeRemoteRows(writer, rows, { isJoining: false }));
    }
    await writer.setDeviceSetting(SYNC_CURSOR, getCursor(batch));
  });
}

/** Merges every batch after this device's cursor. Stops at the first one that it cannot read. */
export async function pullBatches(session: SyncSession): Promise<LogSize> {
  const { store, syncLog, keys } = session;
  for (;;) {
    const page = await syncLog.pull(keys.token, store.getDeviceSetting(SYNC_CURSOR));
    if (page.isCursorUnknown) await resetCursor(store);
    for (const batch of page.batches) await applyBatch(session, batch);
    if (!page.hasMore) return page;
  }
}
