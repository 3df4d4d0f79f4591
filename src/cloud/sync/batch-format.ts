import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import {
  decodeReadingBlock,
  encodeColumn,
  encodeReadingBlock,
  getColumnValue,
  isReadingBlock,
  type Column,
  type ReadingBlock,
} from '../../domain/backup/reading-block';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '../../domain/records';
import {
  countRows,
  groupByCounter,
  type SyncedRecord,
  type SyncedRows,
} from '../../domain/sync/synced-rows';
import { BACKUP_SCHEMA_VERSION } from '../backup/backup-header';

/** Leaves room for the envelope within the log's limit of 1 MiB. */
const MAX_PLAINTEXT_BYTE_COUNT = 1_000_000;

interface VersionedBlock extends ReadingBlock {
  stamp: Column<number>;
  tieBreak: Column<number>;
  deleted: Column<boolean>;
}

/** A batch's plaintext. docs/sync.md describes the fields. */
export interface BatchContent {
  /** Batches and backups hold the same records, so they share one version number. */
  schemaVersion: number;
  records: SyncedRecord[];
  readings: VersionedBlock[];
}

export interface EncodedBatch {
  rows: SyncedRows;
  plaintext: Uint8Array;
}

export class InvalidBatchError extends Error {
  constructor(
    readonly reason: 'unreadableBatch' | 'newerBatch',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

function encodeRows(rows: SyncedRows): Uint8Array {
  const content: BatchContent = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    records: rows.records.map(({ collection, data, stamp, tieBreak, deleted }) => ({
      collection,
      data,
      stamp,
      tieBreak,
      deleted,
    })),
    readings: groupByCounter(rows.readings).map((readings) => ({
      ...encodeReadingBlock(readings.map(({ data }) => data)),
      stamp: encodeColumn(readings.map(({ stamp }) => stamp)),
      tieBreak: encodeColumn(readings.map(({ tieBreak }) => tieBreak)),
      deleted: encodeColumn(readings.map(({ deleted }) => deleted)),
    })),
  };
  return utf8fromStringLoose(JSON.stringify(content));
}

/** Returns one batch, or several if `rows` exceeds the size limit of one. */
export function encodeBatches(rows: SyncedRows): EncodedBatch[] {
  const plaintext = encodeRows(rows);
  if (plaintext.length <= MAX_PLAINTEXT_BYTE_COUNT || countRows(rows) === 1)
    return [{ rows, plaintext }];

  const { records, readings } = rows;
  const halfCount = Math.floor(countRows(rows) / 2);
  const readingCount = Math.max(0, halfCount - records.length);
  return [
    { records: records.slice(0, halfCount), readings: readings.slice(0, readingCount) },
    { records: records.slice(halfCount), readings: readings.slice(readingCount) },
  ].flatMap(encodeBatches);
}

function areSyncFieldsValid(stamp: unknown, tieBreak: unknown, deleted: unknown): boolean {
  return (
    Number.isSafeInteger(stamp) && Number.isSafeInteger(tieBreak) && typeof deleted === 'boolean'
  );
}

function isValidRecord(record: SyncedRecord | null): boolean {
  return (
    record?.data !== undefined &&
    COLLECTION_NAMES.includes(record.collection) &&
    RECORD_SCHEMAS[record.collection].isValidSync(record.data, { strict: true }) &&
    areSyncFieldsValid(record.stamp, record.tieBreak, record.deleted)
  );
}

function isValidBlock(block: VersionedBlock): boolean {
  return (
    isReadingBlock(block) &&
    block.minuteDeltas.every((_, index) =>
      areSyncFieldsValid(
        getColumnValue(block.stamp, index),
        getColumnValue(block.tieBreak, index),
        getColumnValue(block.deleted, index),
      ),
    )
  );
}

function parseJson(plaintext: Uint8Array): Partial<BatchContent> | null {
  try {
    return JSON.parse(utf8toStringLoose(plaintext)) as Partial<BatchContent> | null;
  } catch (cause) {
    throw new InvalidBatchError('unreadableBatch', 'The batch is not valid JSON', { cause });
  }
}

/** Validates every row. Throws `InvalidBatchError`. */
export function parseBatch(plaintext: Uint8Array): BatchContent {
  const { schemaVersion, records, readings } = parseJson(plaintext) ?? {};
  if (typeof schemaVersion !== 'number')
    throw new InvalidBatchError('unreadableBatch', 'The batch has no schemaVersion');
  if (schemaVersion > BACKUP_SCHEMA_VERSION)
    throw new InvalidBatchError(
      'newerBatch',
      `Batch schemaVersion ${schemaVersion} is newer than the supported ${BACKUP_SCHEMA_VERSION}`,
    );
  if (!Array.isArray(records) || !records.every(isValidRecord))
    throw new InvalidBatchError('unreadableBatch', 'records is not an array of valid records');
  if (!Array.isArray(readings) || !readings.every(isValidBlock))
    throw new InvalidBatchError('unreadableBatch', 'readings is not an array of valid blocks');
  return { schemaVersion, records, readings };
}

export function decodeRows({ records, readings }: BatchContent): SyncedRows {
  return {
    records,
    readings: readings.flatMap((block) =>
      decodeReadingBlock(block).map((data, index) => ({
        data,
        stamp: getColumnValue(block.stamp, index),
        tieBreak: getColumnValue(block.tieBreak, index),
        deleted: getColumnValue(block.deleted, index),
      })),
    ),
  };
}
