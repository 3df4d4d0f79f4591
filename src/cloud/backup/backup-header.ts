import { object, string } from 'yup';

import { idSchema, integerSchema } from '../../domain/field-schemas';
import type { Instant } from '../../domain/time/time-range';

export const BACKUP_FORMAT = 'meter-reading-tracker-backup';
export const BACKUP_SCHEMA_VERSION = 1;

/** A `safety` backup holds the data that a restore replaced. */
const BACKUP_KINDS = ['automatic', 'manual', 'safety'] as const;
export type BackupKind = (typeof BACKUP_KINDS)[number];

/** What a list shows of a backup. Every schema version has these fields. */
export interface BackupHeader {
  schemaVersion: number;
  id: string;
  createdAt: Instant;
  kind: BackupKind;
  meterCount: number;
  readingCount: number;
}

const headerFieldsSchema = object({
  format: string().defined().oneOf([BACKUP_FORMAT]),
  schemaVersion: integerSchema.min(1),
  id: idSchema,
  createdAt: string()
    .defined()
    .test({ name: 'dateTime', test: (text) => !Number.isNaN(Date.parse(text)) }),
  kind: string().defined().oneOf(BACKUP_KINDS),
  meterCount: integerSchema.min(0),
  readingCount: integerSchema.min(0),
}).defined();

export function encodeHeader(header: BackupHeader): Record<string, string | number> {
  return { format: BACKUP_FORMAT, ...header, createdAt: new Date(header.createdAt).toISOString() };
}

/** Returns null unless `fields` includes a valid header. */
export function decodeHeader(fields: unknown): BackupHeader | null {
  if (!headerFieldsSchema.isValidSync(fields, { strict: true })) return null;
  const { schemaVersion, id, createdAt, kind, meterCount, readingCount } = fields;
  return { schemaVersion, id, createdAt: Date.parse(createdAt), kind, meterCount, readingCount };
}
