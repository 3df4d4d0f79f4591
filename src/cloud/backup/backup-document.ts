import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';

import type { Cryptography } from '../../device/crypto/cryptography';
import { reportProgress, type JobControl } from '../../domain/job-control';
import { InvalidBackupError } from './backup-errors';

// A backup is one JSON object, laid out in lines so that it can be written and read in slices:
//
//   {"format":"…","schemaVersion":1,…,     the fields that are not arrays
//   "meters":[                             each array, with one element on each line
//   {…},
//   {…}
//   ],
//   "sha256":"…"}                          the checksum of all earlier lines

const LINE_FEED = 0x0a;
const BYTES_PER_SLICE = 128 * 1024;

export type BackupDocument = Record<string, unknown>;

function formatChecksumLine(checksum: string): string {
  return `"sha256":"${checksum}"}\n`;
}

const CHECKSUM_LINE_LENGTH = formatChecksumLine('0'.repeat(64)).length;

/** Encodes consecutive elements of an array, as `joinDocument` takes them. */
export function encodeElements(elements: readonly unknown[]): Uint8Array {
  return utf8fromStringLoose(elements.map((element) => JSON.stringify(element)).join(',\n'));
}

function joinBody(fields: object, arrays: [name: string, slices: Uint8Array[]][]): Uint8Array {
  const parts: Uint8Array[] = [utf8fromStringLoose(`${JSON.stringify(fields).slice(0, -1)},\n`)];
  for (const [name, slices] of arrays) {
    parts.push(utf8fromStringLoose(`${JSON.stringify(name)}:[`));
    for (const [index, slice] of slices.filter(({ length }) => length > 0).entries())
      parts.push(utf8fromStringLoose(index === 0 ? '\n' : ',\n'), slice);
    parts.push(utf8fromStringLoose('\n],\n'));
  }
  return concatBytes(...parts);
}

export async function joinDocument(
  cryptography: Cryptography,
  fields: object,
  arrays: [name: string, slices: Uint8Array[]][],
): Promise<Uint8Array> {
  const body = joinBody(fields, arrays);
  const checksum = bytesToHex(await cryptography.computeSha256(body));
  return concatBytes(body, utf8fromStringLoose(formatChecksumLine(checksum)));
}

/** Like `joinDocument`, but in one step. */
export function serializeDocument(
  cryptography: Cryptography,
  document: BackupDocument,
): Promise<Uint8Array> {
  const fields: BackupDocument = {};
  const arrays: [string, Uint8Array[]][] = [];
  for (const [name, value] of Object.entries(document)) {
    if (Array.isArray(value)) arrays.push([name, [encodeElements(value)]]);
    else fields[name] = value;
  }
  return joinDocument(cryptography, fields, arrays);
}

function getChecksumLine(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes.subarray(-CHECKSUM_LINE_LENGTH));
}

/** True if `bytes` is exactly what `joinDocument` returned. */
export async function hasValidChecksum(
  cryptography: Cryptography,
  bytes: Uint8Array,
): Promise<boolean> {
  const checksum = bytesToHex(
    await cryptography.computeSha256(bytes.subarray(0, -CHECKSUM_LINE_LENGTH)),
  );
  return getChecksumLine(bytes) === formatChecksumLine(checksum);
}

function removeTrailingComma(line: string): string {
  return line.endsWith(',') ? line.slice(0, -1) : line;
}

/** Parses the fields on the first line. Returns null if `bytes` starts with no such line. */
export function parseFirstLine(bytes: Uint8Array): BackupDocument | null {
  const line = utf8toStringLoose(bytes.subarray(0, bytes.indexOf(LINE_FEED)));
  try {
    return JSON.parse(`${removeTrailingComma(line)}}`) as BackupDocument;
  } catch {
    return null;
  }
}

async function parseLines(bytes: Uint8Array, control: JobControl): Promise<BackupDocument> {
  const arrays = new Map<string, unknown[]>();
  let elements: unknown[] = [];
  let sliceStart = 0;
  let lineStart = bytes.indexOf(LINE_FEED) + 1;
  while (lineStart < bytes.length - CHECKSUM_LINE_LENGTH) {
    const lineEnd = bytes.indexOf(LINE_FEED, lineStart);
    const line = removeTrailingComma(utf8toStringLoose(bytes.subarray(lineStart, lineEnd)));
    if (line.endsWith(':[')) {
      elements = [];
      arrays.set(JSON.parse(line.slice(0, -2)) as string, elements);
    } else if (line !== ']') {
      elements.push(JSON.parse(line));
    }

    lineStart = lineEnd + 1;
    if (lineStart - sliceStart >= BYTES_PER_SLICE) {
      sliceStart = lineStart;
      await reportProgress(control, lineStart / bytes.length);
    }
  }
  return { ...parseFirstLine(bytes), ...Object.fromEntries(arrays) };
}

/** For a file to which an editor or a mail program gave other line ends or indentation. */
async function parseReformatted(
  cryptography: Cryptography,
  bytes: Uint8Array,
): Promise<BackupDocument> {
  const { sha256, ...document } = JSON.parse(utf8toStringLoose(bytes).trim()) as BackupDocument;
  const originalBytes = await serializeDocument(cryptography, document);
  if (getChecksumLine(originalBytes) !== formatChecksumLine(String(sha256)))
    throw new InvalidBackupError('damaged', 'The SHA-256 of the content differs from sha256');
  return document;
}

/** Parses `bytes` and verifies the checksum. Rejects with `InvalidBackupError`. */
export async function parseDocument(
  cryptography: Cryptography,
  bytes: Uint8Array,
  control: JobControl,
): Promise<BackupDocument> {
  try {
    return (await hasValidChecksum(cryptography, bytes))
      ? await parseLines(bytes, control)
      : await parseReformatted(cryptography, bytes);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new InvalidBackupError('damaged', 'The backup is not valid JSON', { cause: error });
  }
}
