import { MAX_BATCH_BYTES } from '../../backend/protocol/limits';
import type { SyncCursor } from '../../src/cloud/sync-log';
import { createBytes, createToken, expectCloudError, MEGABYTE } from '../support/cloud-values';
import { describeImplementations, SMALL_LIMITS } from './implementations';

describeImplementations((cloud) => {
  let token: string;
  beforeEach(() => {
    token = createToken();
  });

  const pushBatch = (head: SyncCursor | null, batchId: string, byteCount = 10) =>
    cloud.syncLog.push(token, { head, batchId, content: createBytes(byteCount) });

  const pushPart = (
    head: SyncCursor | null,
    { batchId = 'snapshot', index = 0, isLast = false, byteCount = 10 } = {},
  ) =>
    cloud.syncLog.pushSnapshotPart(token, {
      head,
      batchId,
      index,
      isLast,
      content: createBytes(byteCount),
    });

  /** Pushes the batches b1, b2, … and returns the head. */
  async function fillLog(batchCount: number, byteCount = 10) {
    let head: SyncCursor | null = null;
    for (let sequence = 1; sequence <= batchCount; sequence++) {
      await pushBatch(head, `b${sequence}`, byteCount);
      head = { sequence, batchId: `b${sequence}` };
    }
    return head;
  }

  async function pullPositions(cursor: SyncCursor | null = null) {
    const { batches } = await cloud.syncLog.pull(token, cursor);
    return batches.map(({ sequence, batchId }) => `${sequence} ${batchId}`);
  }

  test('a pushed batch is pulled unchanged', async () => {
    const content = createBytes(30);
    expect(await cloud.syncLog.push(token, { head: null, batchId: 'a', content })).toBe('accepted');
    expect(await cloud.syncLog.pull(token, null)).toEqual({
      isCursorUnknown: false,
      batches: [{ sequence: 1, batchId: 'a', content }],
      hasMore: false,
      logByteCount: 30,
      snapshotByteCount: 0,
    });
  });

  test("a log holds none of another household's batches", async () => {
    await fillLog(1);
    expect(await cloud.syncLog.pull(createToken(), null)).toMatchObject({
      batches: [],
      hasMore: false,
      logByteCount: 0,
    });
  });

  test('a pull starts after its cursor', async () => {
    await fillLog(3);
    expect(await pullPositions({ sequence: 1, batchId: 'b1' })).toEqual(['2 b2', '3 b3']);
  });

  test('a large log is pulled in pages', async () => {
    await fillLog(3, MEGABYTE);
    const first = await cloud.syncLog.pull(token, null);
    const second = await cloud.syncLog.pull(token, first.batches.at(-1)!);
    expect([first, second].map(({ batches, hasMore }) => [batches.length, hasMore])).toEqual([
      [2, true],
      [1, false],
    ]);
  });

  test.each([
    { sequence: 1, batchId: 'rolledBack' },
    { sequence: 9, batchId: 'b2' },
  ])('the unknown cursor %j gets the log from its start', async (cursor) => {
    await fillLog(2);
    expect(await cloud.syncLog.pull(token, cursor)).toMatchObject({
      isCursorUnknown: true,
      batches: [{ batchId: 'b1' }, { batchId: 'b2' }],
    });
  });

  test.each([
    null,
    { sequence: 1, batchId: 'b1' },
    { sequence: 2, batchId: 'rolledBack' },
    { sequence: 3, batchId: 'b2' },
  ])('a push on the wrong head %j is a conflict', async (head) => {
    await fillLog(2);
    expect(await pushBatch(head, 'late')).toBe('conflict');
    expect(await pullPositions()).toEqual(['1 b1', '2 b2']);
  });

  test('one of several concurrent pushes is accepted', async () => {
    const results = await Promise.all(
      ['a', 'b', 'c', 'd'].map((batchId) => pushBatch(null, batchId)),
    );
    expect(results.sort()).toEqual(['accepted', 'conflict', 'conflict', 'conflict']);
  });

  test('a repeated push is accepted and not stored again', async () => {
    await fillLog(2);
    expect(await pushBatch(null, 'b1')).toBe('accepted');
    expect(await pullPositions()).toEqual(['1 b1', '2 b2']);
  });

  test('an oversized batch is refused', () =>
    expectCloudError(pushBatch(null, 'a', MAX_BATCH_BYTES + 1), 'tooLarge'));

  test('a complete snapshot replaces the batches before it', async () => {
    const head = await fillLog(2);
    await pushPart(head);
    await pushPart(head, { index: 1, isLast: true });
    expect(await pullPositions()).toEqual(['3 snapshot', '4 snapshot']);
  });

  test("a pull reports the snapshot's share of the log", async () => {
    await pushPart(null, { isLast: true, byteCount: 70 });
    await pushBatch({ sequence: 1, batchId: 'snapshot' }, 'next', 30);
    expect(await cloud.syncLog.pull(token, null)).toMatchObject({
      logByteCount: 100,
      snapshotByteCount: 70,
    });
  });

  test('an incomplete snapshot is invisible', async () => {
    await pushPart(await fillLog(2));
    expect(await pullPositions()).toEqual(['1 b1', '2 b2']);
  });

  test('a snapshot cannot drop a batch that was pushed meanwhile', async () => {
    const head = await fillLog(1);
    await pushPart(head);
    await pushBatch(head, 'meanwhile');
    expect(await pushPart(head, { index: 1, isLast: true })).toBe('conflict');
    expect(await pullPositions()).toEqual(['1 b1', '2 meanwhile']);
  });

  test('a snapshot with a missing part is a conflict', async () => {
    await pushPart(null);
    expect(await pushPart(null, { index: 2, isLast: true })).toBe('conflict');
  });

  test('the parts of two concurrent snapshots never mix', async () => {
    await pushPart(null, { batchId: 'first' });
    await pushPart(null, { batchId: 'first', index: 1 });
    await pushPart(null, { batchId: 'second' });
    expect(await pushPart(null, { batchId: 'first', index: 2, isLast: true })).toBe('conflict');
    await pushPart(null, { batchId: 'second', index: 1, isLast: true });
    expect(await pullPositions()).toEqual(['1 second', '2 second']);
  });

  test('each snapshot part can be repeated', async () => {
    for (const index of [0, 0, 1, 1])
      expect(await pushPart(null, { index, isLast: index === 1 })).toBe('accepted');
    expect(await pullPositions()).toEqual(['1 snapshot', '2 snapshot']);
  });

  test.each([
    ['batch count', SMALL_LIMITS.logBatchCount, 10],
    ['size', SMALL_LIMITS.logBytes / MEGABYTE, MEGABYTE],
  ])(
    'a log at its maximum %s takes batches again after a snapshot',
    async (_limit, batchCount, byteCount) => {
      const head = await fillLog(batchCount, byteCount);
      await expectCloudError(pushBatch(head, 'next'), 'storageFull');
      await pushPart(head, { isLast: true });
      expect(await pushBatch({ sequence: batchCount + 1, batchId: 'snapshot' }, 'next')).toBe(
        'accepted',
      );
    },
  );

  test('an oversized snapshot is refused', async () => {
    await pushPart(null, { byteCount: SMALL_LIMITS.snapshotBytes });
    await expectCloudError(pushPart(null, { index: 1, isLast: true }), 'storageFull');
  });
});
