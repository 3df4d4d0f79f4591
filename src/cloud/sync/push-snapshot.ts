import type { Store } from '../../db/store';
import { queryRecords, RECORDS_PER_PAGE } from '../../db/sync/sync-queries';
import { countAllReadings } from '../../domain/backup/household-data';
import type { Household } from '../../domain/household';
import type { SyncedRows } from '../../domain/sync/synced-rows';
import type { PushResult, SyncCursor } from '../sync-log';
import { encryptBatch } from './batch-encryption';
import { encodeBatches } from './batch-format';
import type { LogSize } from './pull-batches';
import { assertCloudOn, forEachReadingPage, type SyncSession } from './sync-session';
import { SYNC_CURSOR } from './sync-settings';

/** About 300 batches of one reading each. */
const MIN_LOG_BYTE_COUNT = 128 * 1024;
const ESTIMATED_BYTES_PER_READING = 10;

/** True if a snapshot would be less than half the size of the log. */
export function isSnapshotDue(logSize: LogSize, household: Household): boolean {
  const estimatedByteCount = Math.max(
    logSize.snapshotByteCount,
    countAllReadings(household) * ESTIMATED_BYTES_PER_READING,
  );
  return logSize.logByteCount > MIN_LOG_BYTE_COUNT + 2 * estimatedByteCount;
}

/** A row that is written between two pages stays dirty, and follows in an ordinary batch. */
async function encodeSnapshotParts(store: Store): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  const addParts = (rows: SyncedRows): void => {
    for (const { plaintext } of encodeBatches(rows)) parts.push(plaintext);
  };
  const records = await store.read((database) => queryRecords(database));
  for (let start = 0; start < records.length; start += RECORDS_PER_PAGE)
    addParts({ records: records.slice(start, start + RECORDS_PER_PAGE), readings: [] });
  await forEachReadingPage(store, (readings) => addParts({ records: [], readings }));
  return parts;
}

/** Replaces the log with all rows. Deleted rows are included, for devices that are long offline. */
export async function pushSnapshot(session: SyncSession): Promise<PushResult> {
  const { store, syncLog, keys, createId } = session;
  const head = store.getDeviceSetting(SYNC_CURSOR);
  const batchId = createId();
  const parts = await encodeSnapshotParts(store);

  let previous: SyncCursor | null = null;
  for (const [index, plaintext] of parts.entries()) {
    const position = { sequence: (head?.sequence ?? 0) + 1 + index, batchId };
    const content = await encryptBatch(keys, plaintext, position, previous);
    const part = { head, batchId, content, index, isLast: index === parts.length - 1 };
    assertCloudOn(store);
    if ((await syncLog.pushSnapshotPart(keys.token, part)) === 'conflict') return 'conflict';
    previous = position;
  }
  await store.write((writer) => writer.setDeviceSetting(SYNC_CURSOR, previous));
  return 'accepted';
}
