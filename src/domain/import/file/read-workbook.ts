import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { isFilledCell, type Cell, type Sheet } from '../cells/cell';
import { formatSerialDate } from '../cells/numeric-date-cell';
import { processRows, type Checkpoint } from '../checkpoint';
import { ImportRefusal, MAX_SHEET_ROW_COUNT, MAX_UNPACKED_BYTES } from '../refusal';

// This module is loaded on use, because SheetJS is large.

export interface WorkbookFile {
  bytes: Uint8Array;
  isZip: boolean;
}

/** Deflate expands by at most 1032 times, so a chunk yields at most about 4 MB. */
const PACKED_CHUNK_BYTES = 4096;
const DAYS_FROM_1900_TO_1904 = 1462;
const MAX_DATE_SERIAL = 200_000;

/** SheetJS declares `SSF` as `any`. */
const numberFormats = SSF as { is_date: (format: string) => boolean };

/** Reports a library's error about a damaged or encrypted file as a refusal. */
function runOrRefuse<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch {
    throw new ImportRefusal('unreadableWorkbook');
  }
}

/** Checks the sizes that a ZIP archive declares and then, since those can be false, the real ones. */
async function checkUnpackedSize(bytes: Uint8Array, checkpoint: Checkpoint): Promise<void> {
  let declaredByteCount = 0;
  const countDeclaredSize = ({ originalSize }: { originalSize: number }): boolean => {
    declaredByteCount += originalSize;
    return false;
  };
  runOrRefuse(() => unzipSync(bytes, { filter: countDeclaredSize }));

  let unpackedByteCount = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += PACKED_CHUNK_BYTES) {
    const end = start + PACKED_CHUNK_BYTES;
    runOrRefuse(() => unzip.push(bytes.subarray(start, end), end >= bytes.length));
    if (Math.max(declaredByteCount, unpackedByteCount) > MAX_UNPACKED_BYTES) {
      throw new ImportRefusal('unpackedTooLarge');
    }
    await checkpoint();
  }
}

function convertDateCell(serial: number, format: string, epochDays: number): string {
  if (serial <= 1) return serial === 1 ? '24:00' : formatSerialDate(serial).slice(11) || '00:00';
  const text = formatSerialDate(serial + epochDays);
  const fields = format.replace(/\[.*?\]|".*?"/g, '');
  if (/h/i.test(fields)) return Number.isInteger(serial) ? `${text}T00:00` : text;
  return !/d/i.test(fields) && text.endsWith('-01') ? text.slice(0, 7) : text;
}

function convertCell(cell: CellObject | undefined, epochDays: number): Cell {
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  const format = String(cell.z ?? 'General');
  if (format === 'General') return cell.v;
  if (format.endsWith('%') && !format.endsWith('\\%')) return `${(cell.v * 100).toFixed(4)} %`;
  const isDate = cell.v >= 0 && cell.v < MAX_DATE_SERIAL && numberFormats.is_date(format);
  return isDate ? convertDateCell(cell.v, format, epochDays) : cell.v;
}

function parseWorkbook(bytes: Uint8Array): WorkBook {
  return runOrRefuse(() =>
    read(bytes, {
      type: 'array',
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
  );
}

/** Reads xlsx, xls and ods files. A formula gives the result that was saved with it. */
export async function readWorkbook(
  { bytes, isZip }: WorkbookFile,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  if (isZip) await checkUnpackedSize(bytes, checkpoint);
  const workbook = parseWorkbook(bytes);
  const epochDays = workbook.Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const sheets: Sheet[] = [];
  for (const name of workbook.SheetNames) {
    const cellRows = (workbook.Sheets[name]?.['!data'] ?? []) as (CellObject[] | undefined)[];
    const sheet: Sheet = { name, rows: [], rowNumbers: [], delimiter: null };
    await processRows(cellRows.length, checkpoint, (rowIndex) => {
      const row = Array.from(cellRows[rowIndex] ?? [], (cell) => convertCell(cell, epochDays));
      if (!row.some(isFilledCell)) return;
      sheet.rows.push(row);
      sheet.rowNumbers.push(rowIndex + 1);
      if (sheet.rows.length > MAX_SHEET_ROW_COUNT) throw new ImportRefusal('tooManyRows');
    });
    sheets.push(sheet);
  }
  return sheets;
}
