import { array, boolean, number, object, string, type InferType } from 'yup';

import { MAX_SNAPSHOT_PART_COUNT } from './limits';

export const TOKEN_PATTERN = /^[0-9a-f]{64}$/;
export const BACKUP_NAME_PATTERN = /^[A-Za-z0-9][\w.-]{0,99}$/;

export const tokenSchema = string().matches(TOKEN_PATTERN).required();
const base64Schema = string()
  .matches(/^[A-Za-z0-9+/]*={0,2}$/)
  .defined();

export const householdResponseSchema = object({
  state: string().oneOf(['unknown', 'active', 'erased']).required(),
  keyRing: base64Schema.nullable(),
});
export type HouseholdResponse = InferType<typeof householdResponseSchema>;

export const replaceTokenRequestSchema = object({ newToken: tokenSchema, keyRing: base64Schema });

export const backupParametersSchema = object({
  name: string().matches(BACKUP_NAME_PATTERN).required(),
});
export const uploadParametersSchema = backupParametersSchema.shape({ summary: base64Schema });

export const backupListResponseSchema = object({
  backups: array(
    uploadParametersSchema.shape({ byteCount: number().required(), storedAt: number().required() }),
  ).required(),
});
export type BackupListResponse = InferType<typeof backupListResponseSchema>;

const batchIdSchema = string().matches(/^[\w-]{1,64}$/);
/** 0 stands for the position before the first batch. The maximum fits PostgreSQL's `integer`. */
const sequenceSchema = number().integer().min(0).max(2_000_000_000).default(0);

export const pullQuerySchema = object({ sequence: sequenceSchema, batchId: batchIdSchema });
export type PullQuery = InferType<typeof pullQuerySchema>;

export const pullResponseSchema = object({
  isCursorUnknown: boolean().required(),
  batches: array(
    object({
      sequence: number().required(),
      batchId: string().required(),
      /** In base64. */
      content: string().required(),
    }),
  ).required(),
  hasMore: boolean().required(),
  logByteCount: number().required(),
  snapshotByteCount: number().required(),
});
export type PullResponse = InferType<typeof pullResponseSchema>;

export const pushQuerySchema = object({
  headSequence: sequenceSchema,
  headBatchId: batchIdSchema,
  batchId: batchIdSchema.required(),
});
export type PushQuery = InferType<typeof pushQuerySchema>;

export const snapshotPartQuerySchema = pushQuerySchema.shape({
  index: number().integer().min(0).lessThan(MAX_SNAPSHOT_PART_COUNT).required(),
  isLast: boolean().required(),
});
export type SnapshotPartQuery = InferType<typeof snapshotPartQuerySchema>;

export const pushResponseSchema = object({
  result: string().oneOf(['accepted', 'conflict']).required(),
});
export type PushResponse = InferType<typeof pushResponseSchema>;
