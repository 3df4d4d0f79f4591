import { getCellText, type Row } from '../cells/cell';
import { hasWord } from '../cells/vocabulary';
import type { Table } from '../table/find-tables';
import { findColumn, type Column, type ColumnRole } from './column';
import { isOwnFormat } from './own-format';

/** A blank cell with the role repeats the one above, if its row has one of the listed cells. */
const DETAIL_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  date: ['time', 'meter', 'tariff'],
  year: ['month'],
  month: ['day'],
  meter: ['date'],
  unit: ['date'],
};

function fillColumn(rows: Row[], { index, role }: Column, columns: readonly Column[]): void {
  const detailColumns = columns.filter((column) => DETAIL_ROLES[role]?.includes(column.role));
  const isDetail = (text: string): boolean => text !== '' && !hasWord(text, 'total');
  for (let rowIndex = 1; rowIndex < rows.length; rowIndex++) {
    const row = rows[rowIndex];
    if (getCellText(row, index) !== '' || getCellText(rows[rowIndex - 1], index) === '') continue;
    if (!detailColumns.some((column) => isDetail(getCellText(row, column.index)))) continue;
    rows[rowIndex] = Array.from({ length: Math.max(row.length, index + 1) }, (_, cellIndex) =>
      cellIndex === index ? rows[rowIndex - 1][index] : (row[cellIndex] ?? ''),
    );
  }
}

/** A date or label that is merged across rows, or written only once, applies to the rows below it. */
export function fillMergedCells(table: Table, columns: readonly Column[]): Table {
  const hasRole = (role: ColumnRole): boolean => findColumn(columns, role) !== undefined;
  const mergeableColumns = columns.filter(
    ({ index, role }) =>
      DETAIL_ROLES[role]?.some(hasRole) &&
      getCellText(table.rows.at(0) ?? [], index) !== '' &&
      // The unit in the row above can be another meter's.
      !(role === 'unit' && hasRole('meter')),
  );
  if (mergeableColumns.length === 0 || isOwnFormat(table)) return table;
  const rows = [...table.rows];
  for (const column of mergeableColumns) fillColumn(rows, column, columns);
  return { ...table, rows };
}
