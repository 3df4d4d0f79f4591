import { greatest } from 'd3-array';

import { unescapeFormula } from '../export/csv-writer';
import { getCellText, type Row, type Sheet } from '../import/cells/cell';
import { normalizeLabel } from '../import/cells/vocabulary';
import type { Checkpoint } from '../import/checkpoint';
import { readSheets, type ImportFile } from '../import/file/read-sheets';
import { DELIMITERS } from '../import/file/read-text';
import { MEGABYTE } from '../import/refusal';
import { parseColor } from './parse-color';

export const MAX_STYLE_FILE_BYTES = MEGABYTE;
export const MAX_STYLE_ROW_COUNT = 1000;

const HEADER_SEARCH_ROW_COUNT = 30;

/** Longer than any valid cell. Bounds the text that a message quotes. */
const MAX_CELL_LENGTH = 200;

/** The cells of one row as text. A cell that the file does not have is empty. */
export interface StyleRow {
  rowNumber: number;
  name: string;
  color: string;
  icon: string;
  group: string;
}

/** A missing column has the index -1. */
type ColumnIndexes = Record<Exclude<keyof StyleRow, 'rowNumber'>, number>;

const DEFAULT_COLUMNS: ColumnIndexes = { name: 0, color: 1, icon: 2, group: 3 };

export class StyleFileRefusal extends Error {
  constructor(readonly refusalCause: 'tooLarge' | 'noStyles') {
    super(`Style file refused: ${refusalCause}`);
  }
}

/** The importer's own detection looks for dates and numbers, which a style file does not have. */
function detectDelimiter(lines: readonly string[]): string | null {
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.includes(delimiter)).length;
  return greatest(DELIMITERS, countLines) ?? null;
}

function parseHeader(row: Row): ColumnIndexes | null {
  const labels = row.map((cell) => normalizeLabel(String(cell)));
  const findColumn = (pattern: RegExp): number => labels.findIndex((label) => pattern.test(label));
  const columns = {
    name: findColumn(/^(name|(meter|zae?hler)[ -]?(name)?)$/),
    color: findColumn(/^(colou?r|farb|hex)/),
    icon: findColumn(/^(icon|symbol)/),
    group: findColumn(/^(group|gruppe)/),
  };
  return columns.name >= 0 && (columns.color >= 0 || columns.icon >= 0) ? columns : null;
}

function listStyleRows({ rows, rowNumbers }: Sheet): StyleRow[] {
  const headers = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(parseHeader);
  const headerIndex = headers.findIndex((header) => header !== null);
  const columns = headers[headerIndex] ?? DEFAULT_COLUMNS;
  const styleRows = rows.flatMap((row, index): StyleRow[] => {
    if (index <= headerIndex) return [];
    const readCell = (columnIndex: number): string =>
      unescapeFormula(getCellText(row, columnIndex)).slice(0, MAX_CELL_LENGTH);
    return [
      {
        rowNumber: rowNumbers[index],
        name: readCell(columns.name),
        color: readCell(columns.color),
        icon: readCell(columns.icon),
        group: readCell(columns.group),
      },
    ];
  });
  const isStyleTable = headerIndex >= 0 || styleRows.some(({ color }) => parseColor(color));
  return isStyleTable ? styleRows : [];
}

/** Reads the first sheet that holds styles. Throws a `StyleFileRefusal` or an `ImportRefusal`. */
export async function readStyleFile(file: ImportFile, checkpoint: Checkpoint): Promise<StyleRow[]> {
  if (file.byteCount > MAX_STYLE_FILE_BYTES) throw new StyleFileRefusal('tooLarge');
  const sheets = await readSheets(file, checkpoint, { chooseDelimiter: detectDelimiter });
  const rows = sheets.map(listStyleRows).find((sheetRows) => sheetRows.length > 0);
  if (!rows) throw new StyleFileRefusal('noStyles');
  if (rows.length > MAX_STYLE_ROW_COUNT) throw new StyleFileRefusal('tooLarge');
  return rows;
}
