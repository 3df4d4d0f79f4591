import { groups, pairs, sum } from 'd3-array';

import { getCellText, getShare, type Row } from '../cells/cell';
import { parseNumberCell } from '../cells/number-cell';
import { findMeterKind, hasWord } from '../cells/vocabulary';
import type { Table } from '../table/find-tables';
import type { Column, ColumnRole } from './column';

const SAMPLE_ROWS_PER_LABEL = 100;
const MAX_LABEL_COUNT = 40;
const KEY_ROLES: ColumnRole[] = ['date', 'time', 'year', 'month', 'day', 'meter', 'tariff'];

/** Takes the first rows of each label. Returns no rows if there are too many labels. */
function sampleByLabel(rows: readonly Row[], getLabel: (row: Row) => string): Row[] {
  const countByLabel = new Map<string, number>();
  const sample: Row[] = [];
  for (const row of rows) {
    const label = getLabel(row);
    const count = countByLabel.get(label) ?? 0;
    if (count >= SAMPLE_ROWS_PER_LABEL) continue;
    if (countByLabel.set(label, count + 1).size > MAX_LABEL_COUNT) return [];
    sample.push(row);
  }
  return sample;
}

/**
 * Tells from the data whether `column` names meters: its labels separate rows that share a time,
 * or they separate interleaved counters of different size.
 */
export function separatesMeters(table: Table, columns: readonly Column[], column: Column): boolean {
  const getLabel = (row: Row): string => getCellText(row, column.index);
  const valueColumn = columns.find((other) => other.role === 'value' && other !== column);
  const rows = sampleByLabel(table.rows, getLabel);
  const rowGroups = groups(rows, getLabel);
  if (!valueColumn || rowGroups.length < 2 || rowGroups.length > rows.length / 2) return false;
  if (getShare(rows, (row) => getLabel(row) === '') > 0.1) return false;
  if (rowGroups.some(([label]) => hasWord(label, 'status') && !findMeterKind(label))) return false;

  const keyColumns = columns.filter(({ role }) => KEY_ROLES.includes(role));
  const countKeys = (groupRows: Row[]): number =>
    new Set(groupRows.map((row) => keyColumns.map(({ index }) => row[index]).join())).size;
  if (sum(rowGroups, ([, groupRows]) => countKeys(groupRows)) >= 1.4 * countKeys(rows)) return true;

  const sumChanges = (groupRows: Row[]): number => {
    const values = groupRows.map((row) => parseNumberCell(row[valueColumn.index] ?? '', '.'));
    return sum(pairs(values), ([previous, next]) => Math.abs(next - previous));
  };
  const switchCount = pairs(rows).filter(
    ([previous, next]) => getLabel(previous) !== getLabel(next),
  ).length;
  const isInterleaved = switchCount > rowGroups.length;
  return (
    isInterleaved && sum(rowGroups, ([, groupRows]) => sumChanges(groupRows)) < sumChanges(rows) / 4
  );
}
