import { Hono } from 'hono';

import { BINARY_CONTENT_TYPE, SUMMARY_HEADER } from '../../protocol/http';
import { MAX_BACKUP_BYTES, MAX_SUMMARY_BYTES } from '../../protocol/limits';
import { backupParametersSchema, uploadParametersSchema } from '../../protocol/storage';
import { decodeBase64, parseInput, type ApiEnvironment } from '../http/request';
import { deleteBackup, listBackups, openBackup, storeBackup } from '../storage/backups';
import { findReadableHouseholdId } from '../storage/households';
import type { RouteServices } from './route-services';

export function createBackupRoutes({
  pool,
  guards,
  storageLimits,
}: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(guards.requireToken)
    .get('/', async (context) => {
      const householdId = await findReadableHouseholdId(pool, context.var.tokenHash);
      return context.json(await listBackups(pool, householdId));
    })
    .put('/:name', guards.readUpload(MAX_BACKUP_BYTES), async (context) => {
      const { name, summary } = parseInput(uploadParametersSchema, {
        name: context.req.param('name'),
        summary: context.req.header(SUMMARY_HEADER) ?? '',
      });
      const upload = {
        name,
        summary: decodeBase64('summary', summary, MAX_SUMMARY_BYTES),
        content: context.var.body,
      };
      await storeBackup(pool, context.var.tokenHash, upload, storageLimits);
      return context.body(null, 204);
    })
    .get('/:name', async (context) => {
      const { name } = parseInput(backupParametersSchema, context.req.param());
      const householdId = await findReadableHouseholdId(pool, context.var.tokenHash);
      const { content, byteCount } = await openBackup(pool, householdId, name);
      return context.body(content, 200, {
        'Content-Type': BINARY_CONTENT_TYPE,
        'Content-Length': String(byteCount),
      });
    })
    .delete('/:name', async (context) => {
      const { name } = parseInput(backupParametersSchema, context.req.param());
      await deleteBackup(pool, await findReadableHouseholdId(pool, context.var.tokenHash), name);
      return context.body(null, 204);
    });
}
