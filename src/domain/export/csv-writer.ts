import Big from 'big.js';
import Papa from 'papaparse';

import type { DecimalMark } from '../numbers/parse-typed-number';

export const CSV_MIME_TYPE = 'text/csv';

/** Without it, Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/** Includes leading apostrophes, so that `unescapeFormula` reverses the escape exactly. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** A string is always written as text, and null as an empty cell. */
export type CsvCell = string | number | null;

function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatCell(cell: CsvCell, decimalMark: DecimalMark): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return escapeFormula(cell);
  return new Big(cell).toFixed().replace('.', decimalMark);
}

/** Writes rows that continue a file which `writeCsv` began. */
export function writeCsvLines(
  rows: readonly (readonly CsvCell[])[],
  decimalMark: DecimalMark,
): string {
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalMark)));
  const delimiter = decimalMark === ',' ? ';' : ',';
  return `${Papa.unparse(textRows, { delimiter, newline: '\r\n' })}\r\n`;
}

/** Writes CSV for a spreadsheet whose locale uses `decimalMark`. Encode the result as UTF-8. */
export function writeCsv(rows: readonly (readonly CsvCell[])[], decimalMark: DecimalMark): string {
  return BYTE_ORDER_MARK + writeCsvLines(rows, decimalMark);
}
