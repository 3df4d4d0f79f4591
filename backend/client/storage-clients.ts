import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { CloudBackupStore } from '../../src/cloud/cloud-backup-store';
import { CloudError } from '../../src/cloud/cloud-error';
import type { HouseholdRegistry } from '../../src/cloud/household-registry';
import type { PushResult, SnapshotPart, SyncLog, SyncPush } from '../../src/cloud/sync-log';
import { SUMMARY_HEADER } from '../protocol/http';
import { MAX_BATCH_BYTES } from '../protocol/limits';
import {
  backupListResponseSchema,
  householdResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
} from '../protocol/storage';
import type { ApiClient } from './api-client';
import { assertBackupName, assertMaxSize, assertValidUpload } from './request-checks';

function decodeField(base64: string): Uint8Array {
  try {
    return fromBase64(base64);
  } catch (cause) {
    throw new CloudError('serverError', 'The response holds invalid base64', { cause });
  }
}

function getBackupPath(name: string): string {
  assertBackupName(name);
  return `/backups/${name}`;
}

export function createHouseholdClient(api: ApiClient): HouseholdRegistry {
  return {
    async getHousehold(token) {
      const { state, keyRing } = await api.fetchJson(householdResponseSchema, {
        method: 'GET',
        path: '/household',
        token,
      });
      return { state, keyRing: keyRing === null ? null : decodeField(keyRing) };
    },
    replaceToken: (token, newToken, keyRing) =>
      api.sendCommand({
        method: 'PUT',
        path: '/household/token',
        token,
        json: { newToken, keyRing: toBase64(keyRing) },
      }),
    erase: (token) => api.sendCommand({ method: 'DELETE', path: '/household', token }),
    reactivate: (token) =>
      api.sendCommand({ method: 'POST', path: '/household/reactivation', token }),
  };
}

export function createBackupClient(api: ApiClient): CloudBackupStore {
  return {
    async writeFile(token, upload) {
      assertValidUpload(upload);
      await api.sendCommand({
        method: 'PUT',
        path: getBackupPath(upload.name),
        token,
        headers: { [SUMMARY_HEADER]: toBase64(upload.summary) },
        bytes: upload.content,
      });
    },
    async listFiles(token) {
      const { backups } = await api.fetchJson(backupListResponseSchema, {
        method: 'GET',
        path: '/backups',
        token,
      });
      return backups.map((entry) => ({ ...entry, summary: decodeField(entry.summary) }));
    },
    readFile: async (token, name) =>
      api.fetchBytes({ method: 'GET', path: getBackupPath(name), token }),
    deleteFile: async (token, name) =>
      api.sendCommand({ method: 'DELETE', path: getBackupPath(name), token }),
  };
}

export function createSyncLogClient(api: ApiClient): SyncLog {
  async function pushContent(
    path: string,
    token: string,
    { head, batchId, content, index, isLast }: SyncPush & Partial<SnapshotPart>,
  ): Promise<PushResult> {
    assertMaxSize('content', content, MAX_BATCH_BYTES);
    const query = {
      headSequence: head?.sequence,
      headBatchId: head?.batchId,
      batchId,
      index,
      isLast,
    };
    const { result } = await api.fetchJson(pushResponseSchema, {
      method: 'POST',
      path,
      token,
      query,
      bytes: content,
    });
    return result;
  }

  return {
    async pull(token, cursor) {
      const page = await api.fetchJson(pullResponseSchema, {
        method: 'GET',
        path: '/sync/batches',
        token,
        query: { sequence: cursor?.sequence, batchId: cursor?.batchId },
      });
      const batches = page.batches.map((batch) => ({
        ...batch,
        content: decodeField(batch.content),
      }));
      return { ...page, batches };
    },
    push: (token, batch) => pushContent('/sync/batches', token, batch),
    pushSnapshotPart: (token, part) => pushContent('/sync/snapshot-parts', token, part),
  };
}
