import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { detect as detectEncoding } from 'chardet';

import type { Sheet } from '../cells/cell';
import type { Checkpoint } from '../checkpoint';
import { ImportRefusal, MAX_FILE_BYTES } from '../refusal';
import { readText, type DelimiterDetector } from './read-text';
import type { WorkbookFile } from './read-workbook';

export interface ImportFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export type WorkbookReader = (file: WorkbookFile, checkpoint: Checkpoint) => Promise<Sheet[]>;

interface SheetOptions {
  chooseDelimiter?: DelimiterDetector;
  readWorkbook?: WorkbookReader;
}

/** chardet needs seconds for each megabyte on Hermes, so it gets a sample. */
const SAMPLE_MARGIN_BYTES = 1024;

/** With fewer multi-byte characters than this, chardet can rank Latin-1 above valid UTF-8. */
const SAMPLE_COPY_COUNT = 4;

/** These match the first bytes, read as Latin-1. */
const ZIP_SIGNATURE = 'PK\x03\x04';
const XLS_SIGNATURE = '\xd0\xcf\x11\xe0';
const OTHER_FORMAT_PATTERN =
  /^(%PDF|\x89PNG|\xff\xd8\xff|GIF8|.\x8b|SQLite|....ftyp|\s*(<[?!a-z]|\{|\[\s*[{[]))/is;

/** Returns copies of the block around the first byte that is not ASCII text. */
function takeEncodingSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && bytes[index] > 0 && bytes[index] < 0x80) index++;
  let end = index + SAMPLE_MARGIN_BYTES;
  while (end < index + 2 * SAMPLE_MARGIN_BYTES && bytes[end] >= 0x80) end++;
  const block = bytes.subarray(Math.max(0, index - SAMPLE_MARGIN_BYTES), end);
  return new Uint8Array(SAMPLE_COPY_COUNT * block.length).map(
    (_, offset) => block[offset % block.length],
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, detectEncoding(takeEncodingSample(bytes)) ?? undefined);
  } catch {
    throw new ImportRefusal('notATable');
  }
}

export const readWorkbookInThread: WorkbookReader = async (file, checkpoint) =>
  (await import('./read-workbook')).readWorkbook(file, checkpoint);

/** The first stage: bytes to rows of cells. The content decides the format, not the file name. */
export async function readSheets(
  file: ImportFile,
  checkpoint: Checkpoint,
  { chooseDelimiter, readWorkbook = readWorkbookInThread }: SheetOptions = {},
): Promise<Sheet[]> {
  if (file.byteCount > MAX_FILE_BYTES) throw new ImportRefusal('fileTooLarge');
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new ImportRefusal('emptyFile');

  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  if (OTHER_FORMAT_PATTERN.test(signature)) throw new ImportRefusal('notATable');
  const isZip = signature.startsWith(ZIP_SIGNATURE);
  if (!isZip && !signature.startsWith(XLS_SIGNATURE)) {
    return [await readText(decodeText(bytes), checkpoint, chooseDelimiter)];
  }
  return readWorkbook({ bytes, isZip }, checkpoint);
}
