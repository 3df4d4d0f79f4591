import { sum } from 'd3-array';

import {
  getCellText,
  isFilledCell,
  listFilledTexts,
  type Cell,
  type Row,
  type Sheet,
} from '../cells/cell';
import { processRows, type Checkpoint } from '../checkpoint';
import { ImportRefusal, MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_SERIES_COUNT } from '../refusal';
import { findHeader, hasDateHeader, isTextCell } from './find-header';
import { reshapeSheet } from './reshape-sheet';

/** `rows` holds the data rows only. */
export interface Table extends Sheet {
  /** Empty if the table has no header. */
  headers: string[];
  preamble: string[];
  columnCount: number;
}

function startsWithDigit(cell: Cell): boolean {
  return typeof cell === 'number' || (cell[0] >= '0' && cell[0] <= '9');
}

/** Returns the name in a line such as `## Log` or `[Log]`. */
function parseSectionTitle(row: Row): string | null {
  const texts = listFilledTexts(row);
  const match = texts.length === 1 ? /^(?:## ?(\D{1,80})|\[(.{1,80})\])$/.exec(texts[0]) : null;
  return match && (match[1] ?? match[2]);
}

function isLabelRow(row: Row): boolean {
  if (row.some(startsWithDigit)) return false;
  const texts = listFilledTexts(row);
  return texts.length >= 2 && texts.every(isTextCell);
}

/** Returns a header with the words of its title, or null if the title names no date. */
function getDatedHeaderKey(titleRow: Row | undefined, headerRow: Row): string | null {
  const [title = '', ...otherTexts] = listFilledTexts(titleRow ?? []);
  if (otherTexts.length > 0 || !/\d[-./]\d\d?[-./]\d/.test(title)) return null;
  // The dates, times and hour counts vary.
  return [title.replace(/\d[\d./:-]{4,}|\b2[345]\b/g, ''), ...headerRow].join();
}

function removeRows(sheet: Sheet, indexes: ReadonlySet<number>): Sheet {
  if (indexes.size === 0) return sheet;
  const isKept = (_: unknown, index: number): boolean => !indexes.has(index);
  return { ...sheet, rows: sheet.rows.filter(isKept), rowNumbers: sheet.rowNumbers.filter(isKept) };
}

/** Splits a sheet at each header that follows data. A title above that header goes with it. */
async function splitSections(sheet: Sheet, checkpoint: Checkpoint): Promise<Sheet[]> {
  const { rows } = sheet;
  const startIndexes = [0];
  let dataRowCount = 0;
  let previousKey: string | null = null;
  const repeatedIndexes = new Set<number>();
  await processRows(rows.length, checkpoint, (index) => {
    if (rows[index].length > MAX_COLUMN_COUNT) throw new ImportRefusal('tooManyColumns');
    if (!isLabelRow(rows[index])) {
      dataRowCount++;
      return;
    }
    // A report that repeats its title and header for each day is one table.
    const key = getDatedHeaderKey(rows[index - 1], rows[index]);
    const continuesTable = key !== null && key === previousKey;
    previousKey = key;
    if (continuesTable) repeatedIndexes.add(index - 1).add(index);
    if (continuesTable || index <= startIndexes[startIndexes.length - 1] + 1) return;
    const previousRow = rows[index - 1];
    const isNewSection =
      parseSectionTitle(previousRow) !== null ||
      (dataRowCount >= 2 &&
        hasDateHeader(rows[index]) &&
        findHeader(rows.slice(index - dataRowCount, index)) !== null);
    if (isNewSection) {
      const hasTitle =
        listFilledTexts(previousRow).length === 1 && isTextCell(getCellText(previousRow, 0));
      startIndexes.push(hasTitle ? index - 1 : index);
      if (startIndexes.length > MAX_SERIES_COUNT) throw new ImportRefusal('tooManySeries');
    }
    dataRowCount = 0;
  });
  if (startIndexes.length === 1) return [removeRows(sheet, repeatedIndexes)];

  return startIndexes.map((startIndex, sectionIndex) => {
    const endIndex = startIndexes.at(sectionIndex + 1);
    const [title, ...otherTexts] = listFilledTexts(rows[startIndex]);
    return {
      ...sheet,
      name: parseSectionTitle(rows[startIndex]) ?? (otherTexts.length === 0 ? title : sheet.name),
      rows: rows.slice(startIndex, endIndex),
      rowNumbers: sheet.rowNumbers.slice(startIndex, endIndex),
    };
  });
}

function createTable(section: Sheet): Table | null {
  const header = findHeader(section.rows);
  if (!header) return null;
  const rows = section.rows.slice(header.firstDataIndex);
  return {
    ...section,
    rows,
    rowNumbers: section.rowNumbers.slice(header.firstDataIndex),
    headers: header.headers,
    preamble: header.preamble,
    columnCount: rows.reduce((count, row) => Math.max(count, row.length), header.headers.length),
  };
}

/** Tables that stand side by side repeat the header of their date column. */
function splitSideBySide(table: Table): Table[] {
  const { headers, rows, columnCount } = table;
  const dateHeader = headers.find((header) => hasDateHeader([header]));
  const startIndexes = headers.flatMap((header, index) => (header === dateHeader ? [index] : []));
  if (startIndexes.length < 2) return [table];
  return startIndexes.map((start, position) => {
    const end = startIndexes.at(position + 1) ?? columnCount;
    const rowParts = rows.map((row) => row.slice(start, end));
    return {
      ...table,
      headers: headers.slice(start, end),
      rows: rowParts.filter((row) => row.some(isFilledCell)),
      rowNumbers: table.rowNumbers.filter((_, index) => rowParts[index].some(isFilledCell)),
      columnCount: end - start,
    };
  });
}

/** The second stage: finds the tables in a file's sheets, and the header of each. */
export async function findTables(
  sheets: readonly Sheet[],
  checkpoint: Checkpoint,
): Promise<Table[]> {
  const tables: Table[] = [];
  for (const sheet of sheets) {
    for (const section of await splitSections(reshapeSheet(sheet), checkpoint)) {
      const table = createTable(section);
      if (table) tables.push(...splitSideBySide(table));
      await checkpoint();
    }
  }
  if (tables.length === 0) throw new ImportRefusal('noReadings');
  if (sum(tables, ({ rows }) => rows.length) > MAX_ROW_COUNT)
    throw new ImportRefusal('tooManyRows');
  return tables;
}
