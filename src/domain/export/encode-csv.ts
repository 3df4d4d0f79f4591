import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { reportProgress, type JobControl } from '../job-control';
import type { DecimalMark } from '../numbers/parse-typed-number';
import { writeCsv, writeCsvLines, type CsvCell } from './csv-writer';

const ROWS_PER_CHUNK = 500;

interface CsvSource {
  rows: Iterable<CsvCell[]>;
  /** Only scales the progress. */
  estimatedRowCount: number;
}

/** Returns the UTF-8 bytes of `writeCsv`, and yields to the event loop between chunks of rows. */
export async function encodeCsv(
  { rows, estimatedRowCount }: CsvSource,
  decimalMark: DecimalMark,
  control: JobControl,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let pendingRows: CsvCell[][] = [];
  const encodePendingRows = (): void => {
    const writeRows = chunks.length === 0 ? writeCsv : writeCsvLines;
    chunks.push(utf8fromStringLoose(writeRows(pendingRows, decimalMark)));
    pendingRows = [];
  };

  for (const row of rows) {
    if (pendingRows.length === ROWS_PER_CHUNK) {
      encodePendingRows();
      const rowCount = chunks.length * ROWS_PER_CHUNK;
      await reportProgress(control, Math.min(1, rowCount / estimatedRowCount));
    }
    pendingRows.push(row);
  }
  encodePendingRows();
  return concatBytes(...chunks);
}
