/** A position in the log. `batchId` tells a position from its namesake after a server rollback. */
export interface SyncCursor {
  /** Starts at 1, has no gaps, and continues across snapshots. */
  sequence: number;
  batchId: string;
}

export interface SyncBatch extends SyncCursor {
  content: Uint8Array;
}

export interface SyncPush {
  /** The last batch of the log, or null if it is empty. */
  head: SyncCursor | null;
  /** Random: 1 to 64 letters, digits, hyphens and underscores. */
  batchId: string;
  /** Ciphertext of at most 1 MB. */
  content: Uint8Array;
}

/** All parts of one snapshot have the same `head` and `batchId`. */
export interface SnapshotPart extends SyncPush {
  /** Starts at 0. The part's sequence will be `head.sequence + 1 + index`. */
  index: number;
  isLast: boolean;
}

/** After a `conflict`, nothing has changed: pull, then push again. */
export type PushResult = 'accepted' | 'conflict';

export interface SyncPage {
  /**
   * The log does not hold the cursor, after a snapshot, an erase or a server rollback. `batches`
   * then starts at the log's first batch.
   */
  isCursorUnknown: boolean;
  batches: SyncBatch[];
  hasMore: boolean;
  /** The size of the whole log, and of the snapshot with which it starts. */
  logByteCount: number;
  snapshotByteCount: number;
}

/** A household's log of encrypted batches. */
export interface SyncLog {
  /** Returns the next few megabytes after `cursor`, or from the start if it is null. */
  pull(token: string, cursor: SyncCursor | null): Promise<SyncPage>;
  /**
   * Appends a batch at `head.sequence + 1` if `head` is the current head. Repeating an accepted
   * push is accepted. A full log rejects with `storageFull`, but still takes a snapshot.
   */
  push(token: string, batch: SyncPush): Promise<PushResult>;
  /**
   * Stages the parts of a snapshot, in order. The last part atomically replaces the log with them.
   * It is a conflict if the head has moved or another snapshot has been started since part 0.
   */
  pushSnapshotPart(token: string, part: SnapshotPart): Promise<PushResult>;
}
