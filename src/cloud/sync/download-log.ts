import { greatest, groups } from 'd3-array';

import { reportProgress, type JobControl } from '../../domain/job-control';
import { waitUnlessCancelled } from '../../domain/job-stage';
import { buildCollections, type Collections } from '../../domain/records';
import { compareVersions } from '../../domain/sync/synced-rows';
import type { HouseholdKeys } from '../keys/household-keys';
import type { SyncCursor, SyncLog, SyncPage } from '../sync-log';
import { decryptBatch, getCursor } from './batch-encryption';
import type { BatchContent } from './batch-format';

/** A household's whole log, validated and not yet stored. */
export interface DownloadedLog {
  batches: BatchContent[];
  head: SyncCursor;
  /** The household's current records. */
  collections: Collections;
}

function getCurrentCollections(batches: readonly BatchContent[]): Collections {
  const records = batches.flatMap((batch) => batch.records);
  return buildCollections((name) =>
    groups(
      records.filter(({ collection }) => collection === name),
      ({ data }) => data.id,
    ).flatMap(([, versions]) => {
      const winner = greatest(versions, compareVersions);
      return winner && !winner.deleted ? [winner.data] : [];
    }),
  );
}

/** Returns null if the log is empty. Rejects with `CloudError` or `InvalidBatchError`. */
export async function downloadLog(
  syncLog: SyncLog,
  keys: HouseholdKeys,
  control: JobControl = {},
): Promise<DownloadedLog | null> {
  const batches: BatchContent[] = [];
  let head: SyncCursor | null = null;
  let byteCount = 0;
  let page: SyncPage;
  do {
    page = await waitUnlessCancelled(control, syncLog.pull(keys.token, head));
    // A snapshot has replaced the log since the previous page.
    if (page.isCursorUnknown) return downloadLog(syncLog, keys, control);
    for (const batch of page.batches) {
      batches.push(await decryptBatch(keys, batch, head));
      head = getCursor(batch);
      byteCount += batch.content.length;
    }
    await reportProgress(control, byteCount / Math.max(1, page.logByteCount));
  } while (page.hasMore);
  return head && { batches, head, collections: getCurrentCollections(batches) };
}
