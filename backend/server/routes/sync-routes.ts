import { Hono } from 'hono';

import { MAX_BATCH_BYTES } from '../../protocol/limits';
import { pullQuerySchema, pushQuerySchema, snapshotPartQuerySchema } from '../../protocol/storage';
import { runTransaction } from '../database/pool';
import { parseInput, type ApiEnvironment } from '../http/request';
import { findReadableHouseholdId, writeToHousehold } from '../storage/households';
import { appendBatch, readPage, stageSnapshotPart } from '../storage/sync-log';
import type { RouteServices } from './route-services';

export function createSyncRoutes({
  pool,
  guards,
  storageLimits,
}: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(guards.requireToken)
    .get('/batches', async (context) => {
      const cursor = parseInput(pullQuerySchema, context.req.query());
      const page = await runTransaction(
        pool,
        async (transaction) => {
          const householdId = await findReadableHouseholdId(transaction, context.var.tokenHash);
          return readPage(transaction, householdId, cursor);
        },
        'REPEATABLE READ',
      );
      return context.json(page);
    })
    .post('/batches', guards.readUpload(MAX_BATCH_BYTES), async (context) => {
      const query = parseInput(pushQuerySchema, context.req.query());
      const batch = { ...query, content: context.var.body };
      return context.json(
        await writeToHousehold(pool, context.var.tokenHash, (transaction, householdId) =>
          appendBatch(transaction, householdId, batch, storageLimits),
        ),
      );
    })
    .post('/snapshot-parts', guards.readUpload(MAX_BATCH_BYTES), async (context) => {
      const query = parseInput(snapshotPartQuerySchema, context.req.query());
      const part = { ...query, content: context.var.body };
      return context.json(
        await writeToHousehold(pool, context.var.tokenHash, (transaction, householdId) =>
          stageSnapshotPart(transaction, householdId, part, storageLimits),
        ),
      );
    });
}
