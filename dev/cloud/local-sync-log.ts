import { sum } from 'd3-array';

import { assertMaxSize } from '../../backend/client/request-checks';
import { MAX_BATCH_BYTES, MAX_PAGE_BYTES, type StorageLimits } from '../../backend/protocol/limits';
import { CloudError } from '../../src/cloud/cloud-error';
import type { SyncBatch, SyncCursor, SyncLog } from '../../src/cloud/sync-log';
import type { FileDirectory } from '../../src/device/files/file-directory';
import {
  assertNotErased,
  type LocalBatch,
  type LocalHousehold,
  type LocalState,
} from './local-state';

function getFileName({ sequence, batchId }: SyncCursor): string {
  return `${sequence}-${batchId}`;
}

function countBytes(batches: LocalBatch[]): number {
  return sum(batches, ({ byteCount }) => byteCount);
}

function isSamePosition(first: SyncCursor | undefined, second: SyncCursor | null): boolean {
  return first?.sequence === second?.sequence && first?.batchId === second?.batchId;
}

function hasBatch({ batches }: LocalHousehold, cursor: SyncCursor): boolean {
  return batches.some((batch) => isSamePosition(batch, cursor));
}

async function readPage(files: FileDirectory, candidates: LocalBatch[]): Promise<SyncBatch[]> {
  const batches: SyncBatch[] = [];
  let pageByteCount = 0;
  for (const { sequence, batchId, byteCount } of candidates) {
    pageByteCount += byteCount;
    if (pageByteCount > MAX_PAGE_BYTES) break;
    const content = await files.readFile(getFileName({ sequence, batchId }));
    if (!content) throw new Error(`The file of batch ${sequence} is missing`);
    batches.push({ sequence, batchId, content });
  }
  return batches;
}

async function commitSnapshot(files: FileDirectory, household: LocalHousehold): Promise<void> {
  household.batches = household.stagedParts;
  household.stagedParts = [];
  const keptNames = household.batches.map(getFileName);
  for (const { name } of await files.listFiles())
    if (!keptNames.includes(name)) await files.deleteFile(name);
}

export function createLocalSyncLog(localState: LocalState, limits: StorageLimits): SyncLog {
  return {
    pull: (token, cursor) =>
      localState.readHousehold(token, async (household) => {
        assertNotErased(household);
        const cursorIndex = household.batches.findIndex((batch) => isSamePosition(batch, cursor));
        const candidates = household.batches.slice(cursorIndex + 1);
        const batches = await readPage(localState.openFiles(household, 'batches'), candidates);
        return {
          isCursorUnknown: cursor !== null && cursorIndex < 0,
          batches,
          hasMore: batches.length < candidates.length,
          logByteCount: countBytes(household.batches),
          snapshotByteCount: countBytes(household.batches.filter(({ isSnapshot }) => isSnapshot)),
        };
      }),

    push: (token, { head, batchId, content }) =>
      localState.updateHousehold(token, async (household) => {
        assertMaxSize('content', content, MAX_BATCH_BYTES);
        assertNotErased(household);
        const { batches } = household;
        const cursor = { sequence: (head?.sequence ?? 0) + 1, batchId };
        if (hasBatch(household, cursor)) return 'accepted';
        if (!isSamePosition(batches.at(-1), head)) return 'conflict';
        if (
          batches.length >= limits.logBatchCount ||
          countBytes(batches) + content.length > limits.logBytes
        )
          throw new CloudError('storageFull', 'The log exceeds the storage limit');

        await localState.openFiles(household, 'batches').writeFile(getFileName(cursor), content);
        batches.push({ ...cursor, byteCount: content.length, isSnapshot: false });
        return 'accepted';
      }),

    pushSnapshotPart: (token, { head, batchId, content, index, isLast }) =>
      localState.updateHousehold(token, async (household) => {
        assertMaxSize('content', content, MAX_BATCH_BYTES);
        assertNotErased(household);
        const headSequence = head?.sequence ?? 0;
        const cursor = { sequence: headSequence + 1 + index, batchId };
        if (hasBatch(household, cursor)) return 'accepted';
        const earlierParts = household.stagedParts.filter(
          (part) =>
            part.batchId === batchId &&
            part.sequence > headSequence &&
            part.sequence < cursor.sequence,
        );
        if (!isSamePosition(household.batches.at(-1), head) || earlierParts.length !== index)
          return 'conflict';
        if (countBytes(earlierParts) + content.length > limits.snapshotBytes)
          throw new CloudError('storageFull', 'The snapshot exceeds the storage limit');

        const files = localState.openFiles(household, 'batches');
        await files.writeFile(getFileName(cursor), content);
        household.stagedParts = [
          ...earlierParts,
          { ...cursor, byteCount: content.length, isSnapshot: true },
        ];
        if (isLast) await commitSnapshot(files, household);
        return 'accepted';
      }),
  };
}
