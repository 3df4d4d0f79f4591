import { greatest, range as listIntegers } from 'd3-array';

import {
  getCellText,
  getShare,
  isFilledCell,
  listFilledTexts,
  takeSample,
  type Cell,
  type Row,
} from '../cells/cell';
import { isDateCell } from '../cells/date-cell';
import { isNumberCell } from '../cells/number-cell';
import { parseUnit } from '../cells/units';
import { hasWord } from '../cells/vocabulary';

const SAMPLE_ROW_COUNT = 60;
const MAX_PREAMBLE_ROW_COUNT = 200;

export interface Header {
  /** Empty if the table has no header. */
  headers: string[];
  /** The texts above the header. */
  preamble: string[];
  firstDataIndex: number;
}

export function isTextCell(cell: Cell): boolean {
  return isFilledCell(cell) && !isDateCell(cell) && !isNumberCell(cell);
}

export function hasDateHeader(row: Row): boolean {
  return listFilledTexts(row).some((text) => hasWord(text, 'date', 'year'));
}

function isUnitRow(row: Row): boolean {
  const isUnit = (text: string): boolean =>
    parseUnit(text) !== null || /^[([]?(°.|[€$£]|eur)[)\]]?$/i.test(text);
  return !hasDateHeader(row) && getShare(listFilledTexts(row), isUnit) >= 0.5;
}

/** Most rows of a sheet that was prepared for years to come hold only their date. */
function sampleRowsWithNumbers(rows: readonly Row[]): Row[] {
  const sampleRows = (candidates: readonly Row[]): Row[] =>
    takeSample(candidates, SAMPLE_ROW_COUNT).filter((row) => row.some(isNumberCell));
  const sample = sampleRows(rows);
  return sample.length > SAMPLE_ROW_COUNT / 4
    ? sample
    : sampleRows(rows.filter((row) => row.filter(isFilledCell).length > 1));
}

/** Returns -1 if dates are plain numbers or are spread over several columns. */
function findDateColumn(sample: readonly Row[]): number {
  const columns = listIntegers(Math.max(0, ...sample.map((row) => row.length))).map((index) => ({
    index,
    dateShare: getShare(sample, (row) => isDateCell(row[index] ?? '')),
  }));
  const best = greatest(columns, ({ dateShare }) => dateShare);
  return best && best.dateShare > 0.3 ? best.index : -1;
}

/** A row of group names, as merged cells leave it, tells columns with the same header apart. */
function prependGroupNames(headers: string[], groupRow: Row): string[] {
  let groupName = '';
  return headers.map((header, index) => {
    groupName = getCellText(groupRow, index) || (header && groupName);
    return `${groupName} ${header}`.trim();
  });
}

/** `lastIndex` is the last row of the header, which may also have a row of units or of group names. */
function mergeHeaderRows(rows: readonly Row[], lastIndex: number, dateIndex: number): Header {
  const isTextRow = (index: number): boolean =>
    index >= 0 && listFilledTexts(rows[index]).every(isTextCell);
  const hasUnitsBelow = isUnitRow(rows[lastIndex]) && isTextRow(lastIndex - 1);
  const nameIndex = hasUnitsBelow ? lastIndex - 1 : lastIndex;
  const rowAbove = isTextRow(nameIndex - 1) ? rows[nameIndex - 1] : [];
  // A unit above the dates belongs to a preamble line such as `Unit,kWh`.
  const unitRow =
    [rows[lastIndex], rowAbove].find(
      (row) => row !== rows[nameIndex] && isUnitRow(row) && !parseUnit(getCellText(row, dateIndex)),
    ) ?? [];

  let names = rows[nameIndex].map((cell) =>
    String(cell)
      .replace(/^# ?(?=.)/, '')
      .replace(/\s+/g, ' ')
      .normalize()
      .trim(),
  );
  const filledNames = names.filter(Boolean);
  const isIncomplete =
    new Set(filledNames).size < filledNames.length ||
    (names[dateIndex] === '' && hasDateHeader(rowAbove));
  if (isIncomplete && unitRow !== rowAbove) names = prependGroupNames(names, rowAbove);
  return {
    headers: names.map((name, index) => {
      const unit = getCellText(unitRow, index).replace(/[()[\]]/g, '');
      return unit ? `${name} (${unit})` : name;
    }),
    preamble: rows
      .slice(0, nameIndex)
      .filter((row) => row !== unitRow)
      .flatMap(listFilledTexts),
    firstDataIndex: lastIndex + 1,
  };
}

/** Returns null if no row holds a date and a number. */
export function findHeader(rows: readonly Row[]): Header | null {
  const sample = sampleRowsWithNumbers(rows);
  const dateIndex = findDateColumn(sample);
  const isDataRow = (row: Row): boolean =>
    dateIndex < 0
      ? row.filter(isNumberCell).length >= 2
      : row.some((cell, index) => index !== dateIndex && isNumberCell(cell)) &&
        isDateCell(row[dateIndex] ?? '');
  if (!sample.some(isDataRow)) return null;

  const dataIndex = rows.findIndex(isDataRow);
  const numberIndexes = listIntegers(rows[dataIndex].length).filter((index) =>
    isNumberCell(rows[dataIndex][index]),
  );
  const isHeaderRow = (row: Row): boolean => {
    const dateText = getCellText(row, dateIndex);
    if (row.some(isDateCell)) return false;
    const isNamed = hasWord(dateText, 'date') ? isFilledCell : isTextCell;
    return getShare(numberIndexes, (index) => isNamed(row[index] ?? '')) >= 0.3;
  };
  const headerIndex = rows
    .slice(0, Math.min(dataIndex, MAX_PREAMBLE_ROW_COUNT))
    .findLastIndex(isHeaderRow);
  if (headerIndex >= 0) return mergeHeaderRows(rows, headerIndex, dateIndex);

  // Without a header, the data starts at the first row with a value, even if its date is bad.
  const firstDataIndex = rows.findIndex((row) => isNumberCell(row[numberIndexes[0]] ?? ''));
  return {
    headers: [],
    preamble: rows.slice(0, firstDataIndex).flatMap(listFilledTexts),
    firstDataIndex,
  };
}
