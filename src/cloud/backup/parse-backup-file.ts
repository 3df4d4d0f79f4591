import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Cryptography } from '../../device/crypto/cryptography';
import type { HouseholdData } from '../../domain/backup/household-data';
import {
  getBlockRange,
  isReadingBlock,
  type ReadingBlock,
} from '../../domain/backup/reading-block';
import { getCounterKey } from '../../domain/household';
import { reportProgress, type JobControl } from '../../domain/job-control';
import { createStageControl } from '../../domain/job-stage';
import {
  buildCollections,
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
  type Collections,
} from '../../domain/records';
import { parseDocument, type BackupDocument } from './backup-document';
import { InvalidBackupError, NewerBackupError } from './backup-errors';
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  decodeHeader,
  type BackupHeader,
} from './backup-header';

export const MAX_BACKUP_MEGABYTES = 200;

/** The header lies within this many bytes of a file's start. */
export const MAX_HEADER_BYTE_COUNT = 1024;

const RECORDS_PER_SLICE = 200;
const READINGS_PER_SLICE = 4000;

/** A backup whose every record and reading is valid. */
export interface ParsedBackup extends HouseholdData {
  header: BackupHeader;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1e6)
    throw new InvalidBackupError(
      'tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`,
    );
}

/** Reads only the start, so it works on any later layout and refuses a large foreign file at once. */
function assertSupportedFormat(bytes: Uint8Array): void {
  const start = utf8toStringLoose(bytes.subarray(0, MAX_HEADER_BYTE_COUNT));
  if (!start.trimStart().startsWith('{') || !start.includes(`"${BACKUP_FORMAT}"`))
    throw new InvalidBackupError('foreign', `The file's format is not ${BACKUP_FORMAT}`);
  const schemaVersion = Number(/"schemaVersion"\s*:\s*(\d+)/.exec(start)?.[1]);
  if (schemaVersion > BACKUP_SCHEMA_VERSION) throw new NewerBackupError(schemaVersion);
}

/** A backup from before a collection was introduced has no array for it. */
function getArray(document: BackupDocument, name: string): unknown[] {
  const value = document[name] ?? [];
  if (!Array.isArray(value)) throw new InvalidBackupError('damaged', `${name} is not an array`);
  return value;
}

async function validateCollections(
  document: BackupDocument,
  control: JobControl,
): Promise<Collections> {
  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of getArray(document, name).entries()) {
      if (!RECORD_SCHEMAS[name].isValidSync(record, { strict: true }))
        throw new InvalidBackupError('damaged', `${name}[${index}] is not a valid record`);
      if ((index + 1) % RECORDS_PER_SLICE === 0) await reportProgress(control, 0);
    }
  }
  const collections = buildCollections((name) => getArray(document, name) as { id: string }[]);
  if (collections.householdSettings.length !== 1)
    throw new InvalidBackupError('damaged', 'householdSettings must hold one record');
  return collections;
}

async function validateReadingBlocks(
  document: BackupDocument,
  control: JobControl,
): Promise<ReadingBlock[]> {
  const blocks = getArray(document, 'readings');
  const endByCounter = new Map<string, number>();
  let sliceReadingCount = 0;
  for (const [index, block] of blocks.entries()) {
    if (!isReadingBlock(block))
      throw new InvalidBackupError('damaged', `readings[${index}] is not a valid block`);
    const counterKey = getCounterKey(block.meterId, block.tariff);
    const { start, end } = getBlockRange(block);
    if (start < (endByCounter.get(counterKey) ?? start))
      throw new InvalidBackupError('damaged', `readings[${index}] overlaps an earlier block`);
    endByCounter.set(counterKey, end);

    sliceReadingCount += block.minuteDeltas.length;
    if (sliceReadingCount >= READINGS_PER_SLICE) {
      sliceReadingCount = 0;
      await reportProgress(control, index / blocks.length);
    }
  }
  return blocks as ReadingBlock[];
}

/** Validates the whole file. Rejects with `InvalidBackupError` or `NewerBackupError`. */
export async function parseBackupFile(
  cryptography: Cryptography,
  bytes: Uint8Array,
  control: JobControl = {},
): Promise<ParsedBackup> {
  assertSupportedFormat(bytes);
  const document = await parseDocument(cryptography, bytes, createStageControl(control, 0, 0.5));
  const header = decodeHeader(document);
  if (!header) throw new InvalidBackupError('damaged', 'The header is not valid');
  const validationControl = createStageControl(control, 0.5, 1);
  return {
    header,
    collections: await validateCollections(document, validationControl),
    readingBlocks: await validateReadingBlocks(document, validationControl),
  };
}
