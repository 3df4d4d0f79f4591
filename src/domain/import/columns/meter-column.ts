import { groups, pairs, sum } from 'd3-array';

import { getCellText, getShare, type Row } from '../cells/cell';
import { parseNumberCell } from '../cells/number-cell';
import type { Table } from '../table/find-tables';
import { findColumn, type Column, type ColumnRole } from './column';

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

function isInterleaved(labels: readonly string[]): boolean {
  return (
    pairs(labels).filter(([previous, next]) => previous !== next).length > new Set(labels).size
  );
}

/** True if the labels alternate along one steady counter, as the names of those who read it do. */
export function labelsOneCounter(
  { rows }: Table,
  columns: readonly Column[],
  column: Column,
): boolean {
  const sample = rows.slice(0, SAMPLE_ROWS_PER_LABEL);
  const [valueIndex, dateIndex] = (['value', 'date'] as const).map(
    (role) => findColumn(columns, role)?.index ?? -1,
  );
  const steps = pairs(
    sample.map((row) => parseNumberCell(row[valueIndex] ?? '', '.')),
    (previous, next) => next - previous,
  );
  return (
    isInterleaved(sample.map((row) => getCellText(row, column.index))) &&
    new Set(sample.map((row) => row[dateIndex])).size > 0.8 * sample.length &&
    [1, -1].some((direction) => getShare(steps, (step) => direction * step > 0) >= 0.85)
  );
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

  const keyColumns = columns.filter(({ role }) => KEY_ROLES.includes(role));
  const countKeys = (groupRows: Row[]): number =>
    new Set(groupRows.map((row) => keyColumns.map(({ index }) => row[index]).join())).size;
  if (sum(rowGroups, ([, groupRows]) => countKeys(groupRows)) >= 1.4 * countKeys(rows)) return true;

  const sumChanges = (groupRows: Row[]): number => {
    const values = groupRows.map((row) => parseNumberCell(row[valueColumn.index] ?? '', '.'));
    return sum(pairs(values), ([previous, next]) => Math.abs(next - previous));
  };

  return (
    isInterleaved(rows.map(getLabel)) &&
    sum(rowGroups, ([, groupRows]) => sumChanges(groupRows)) < sumChanges(rows) / 4
  );
}
