import { pairs } from 'd3-array';

import { getCellText, getShare, type Cell } from '../cells/cell';
import { getMarkEvidence, isNumberCell } from '../cells/number-cell';
import { ImportRefusal, MAX_UNNAMED_SERIES_COUNT } from '../refusal';
import type { Table } from '../table/find-tables';
import { listColumns, type Column } from './column';

const BEFORE_COMMA_PATTERN = /^-?\d+([. ]\d{3})*$/;
/** Up to six decimals, or the last group of thousands as in `12,345.6`. */
const AFTER_COMMA_PATTERN = /^(\d{1,6}|\d{3}\.\d+)(?![\d.,])/;

/** More than three decimals are rare, so such cells are a counter unless they change direction. */
const LONG_NUMBER_PATTERN = /^\d{4}/;
/** Fewer steps in one direction occur among decimals by chance. */
const MIN_COUNTER_STEP_COUNT = 4;
const MIN_CONSISTENT_SHARE = 0.9;
const COMPARED_ROW_COUNT = 20;

function isCounter(cells: readonly Cell[]): boolean {
  const values = cells.map((cell) => parseFloat(String(cell)));
  const steps = pairs(values, (previous, next) => next - previous).filter((step) => step !== 0);
  const risingShare = getShare(steps, (step) => step > 0);
  const hasLongNumber = cells.some((cell) => LONG_NUMBER_PATTERN.test(String(cell)));
  return (
    (hasLongNumber || steps.length >= MIN_COUNTER_STEP_COUNT) &&
    Math.max(risingShare, 1 - risingShare) >= MIN_CONSISTENT_SHARE
  );
}

/** Tells whether the column after `columnIndex` holds the differences between its values. */
function isFollowedByUse({ rows }: Table, columnIndex: number): boolean {
  const share = getShare(pairs(rows.slice(0, COMPARED_ROW_COUNT)), ([previous, next]) => {
    const difference = Math.abs(Number(next[columnIndex]) - Number(previous[columnIndex]));
    return [previous, next].some((row) => Number(row[columnIndex + 1]) === difference);
  });
  return share >= MIN_CONSISTENT_SHARE;
}

function mayContinueNumbers(table: Table, { index, sample }: Column): boolean {
  const cells = sample.filter(isNumberCell);
  return (
    cells.some((cell) => Number(cell) !== 0) &&
    cells.every((cell) => AFTER_COMMA_PATTERN.test(String(cell))) &&
    !isCounter(cells) &&
    !isFollowedByUse(table, index - 1)
  );
}

function hasIntactDecimals({ sample }: Column): boolean {
  return sample.some(
    (cell) =>
      getMarkEvidence(cell)?.isAmbiguous === false && !AFTER_COMMA_PATTERN.test(String(cell)),
  );
}

/**
 * Without a header, `1234,5` between comma delimiters is one number or two. Throws an
 * `ImportRefusal` unless the values prove that they are two.
 */
export function checkAmbiguousCommas(table: Table, columns: readonly Column[]): void {
  if (table.delimiter !== ',' || table.headers.length > 0) return;
  const valueColumns = listColumns(columns, 'value');
  if (valueColumns.length > MAX_UNNAMED_SERIES_COUNT || valueColumns.some(hasIntactDecimals))
    return;

  for (const [column, nextColumn] of pairs(columns)) {
    if (column.role !== 'value' || !mayContinueNumbers(table, nextColumn)) continue;
    const rowIndex = table.rows.findIndex(
      (row) =>
        BEFORE_COMMA_PATTERN.test(getCellText(row, column.index)) &&
        AFTER_COMMA_PATTERN.test(getCellText(row, nextColumn.index)),
    );
    if (rowIndex >= 0) throw new ImportRefusal('ambiguousComma', table.rowNumbers[rowIndex]);
  }
}
