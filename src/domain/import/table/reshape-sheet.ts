import { range as listIntegers } from 'd3-array';

import {
  getCellText,
  getShare,
  isFilledCell,
  type Cell,
  type Row,
  type Sheet,
} from '../cells/cell';
import { isDateCell } from '../cells/date-cell';
import { parseMonthName } from '../cells/month-names';
import { isNumberCell } from '../cells/number-cell';
import { isTimeCell } from '../cells/time-cell';
import { parseUnit } from '../cells/units';
import { ImportRefusal, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../refusal';

// Some sheets spread time across their columns. These functions give them one row for each time.

const MAX_HEADER_INDEX = 15;
const SAMPLE_ROW_COUNT = 12;

const isYearCell = (cell: Cell): boolean => /^(19[7-9]|20\d)\d$/.test(String(cell).trim());
const isMonthCell = (cell: Cell): boolean =>
  /^\D/.test(String(cell)) && parseMonthName(String(cell)) !== null;

interface Axis {
  headerIndex: number;
  columnIndexes: number[];
}

/** Finds a row in which at least half the cells satisfy `isLabel`, and no other is a number. */
function findAxis(
  { rows }: Sheet,
  isLabel: (cell: Cell) => boolean,
  minCount: number,
): Axis | null {
  for (const [headerIndex, row] of rows.slice(0, MAX_HEADER_INDEX).entries()) {
    if (row.length > MAX_ROW_COUNT) throw new ImportRefusal('tooManyColumns');
    const columnIndexes = listIntegers(row.length).filter((index) => isLabel(row[index]));
    const isAxis =
      columnIndexes.length >= Math.max(minCount, row.filter(isFilledCell).length / 2) &&
      row.every((cell) => isLabel(cell) || !isNumberCell(cell));
    if (isAxis) return { headerIndex, columnIndexes };
  }
  return null;
}

function findLabelColumn(sheet: Sheet, axis: Axis, isLabel: (cell: Cell) => boolean): number {
  const rows = sheet.rows.slice(axis.headerIndex + 1, axis.headerIndex + 1 + SAMPLE_ROW_COUNT);
  return listIntegers(axis.columnIndexes[0]).findIndex(
    (columnIndex) => getShare(rows, (row) => isLabel(getCellText(row, columnIndex))) >= 0.5,
  );
}

/** Keeps the rows above the axis, which may name the unit, and starts a table below them. */
function startSheet(sheet: Sheet, { headerIndex }: Axis, header: Row): Sheet {
  return {
    ...sheet,
    rows: [...sheet.rows.slice(0, headerIndex), header],
    rowNumbers: sheet.rowNumbers.slice(0, headerIndex + 1),
  };
}

/** Dates as column headers, and a row for each meter. Column numbers then serve as row numbers. */
function transposeSheet(sheet: Sheet): Sheet | null {
  const axis = findAxis(sheet, isDateCell, 2);
  if (!axis) return null;
  const meterRows = sheet.rows.slice(axis.headerIndex + 1, axis.headerIndex + 2 + MAX_COLUMN_COUNT);
  if (meterRows.some((row) => row.slice(0, MAX_COLUMN_COUNT).some(isDateCell))) return null;

  const headers = meterRows.map((row) => {
    const labels = listIntegers(axis.columnIndexes[0]).map((index) => getCellText(row, index));
    const unit = labels.find(parseUnit);
    return [labels.find((label) => label && label !== unit), unit && `(${unit})`].join(' ');
  });
  const result = startSheet(sheet, axis, ['Date', ...headers]);
  for (const columnIndex of axis.columnIndexes) {
    result.rows.push(
      [sheet.rows[axis.headerIndex], ...meterRows].map((row) => row[columnIndex] ?? ''),
    );
    result.rowNumbers.push(columnIndex + 1);
  }
  return result;
}

/** A cross table, in which the labels of a cell's row and column together give its time. */
interface CrossTableForm {
  isRowLabel: (cell: Cell) => boolean;
  isColumnLabel: (cell: Cell) => boolean;
  minColumnCount: number;
  formatDate: (rowLabel: string, columnLabel: string) => string;
}

const CROSS_TABLE_FORMS: CrossTableForm[] = [
  {
    isRowLabel: isMonthCell,
    isColumnLabel: isYearCell,
    minColumnCount: 1,
    formatDate: (month, year) => `${month} ${year}`,
  },
  {
    isRowLabel: isYearCell,
    isColumnLabel: isMonthCell,
    minColumnCount: 3,
    formatDate: (year, month) => `${month} ${year}`,
  },
  {
    isRowLabel: isDateCell,
    isColumnLabel: isTimeCell,
    minColumnCount: 12,
    formatDate: (date, time) => `${date} ${time.split(/[-–]/)[0]}`,
  },
];

function unpivotSheet(sheet: Sheet, form: CrossTableForm): Sheet | null {
  const axis = findAxis(sheet, form.isColumnLabel, form.minColumnCount);
  const labelIndex = axis ? findLabelColumn(sheet, axis, form.isRowLabel) : -1;
  if (!axis || labelIndex < 0) return null;
  const header = sheet.rows[axis.headerIndex];
  if (form.isRowLabel(header[labelIndex])) return null;

  const result = startSheet(sheet, axis, [
    'Date',
    `Value ${parseUnit(getCellText(header, labelIndex)) ?? ''}`,
  ]);
  for (let rowIndex = axis.headerIndex + 1; rowIndex < sheet.rows.length; rowIndex++) {
    const row = sheet.rows[rowIndex];
    for (const columnIndex of axis.columnIndexes.filter((index) => getCellText(row, index))) {
      const date = form.formatDate(getCellText(row, labelIndex), getCellText(header, columnIndex));
      result.rows.push([date, row[columnIndex]]);
      result.rowNumbers.push(sheet.rowNumbers[rowIndex]);
    }
    if (result.rows.length > MAX_ROW_COUNT + MAX_HEADER_INDEX)
      throw new ImportRefusal('tooManyRows');
  }
  return result;
}

export function reshapeSheet(sheet: Sheet): Sheet {
  for (const form of CROSS_TABLE_FORMS) {
    const unpivoted = unpivotSheet(sheet, form);
    if (unpivoted) return unpivoted;
  }
  return transposeSheet(sheet) ?? sheet;
}
