import { range as listIntegers } from 'd3-array';

import { unescapeFormula } from '../../export/csv-writer';
import { getCellText, type Row } from '../cells/cell';
import { processRows, type Checkpoint } from '../checkpoint';
import { listColumns, type Column, type ColumnRole } from '../columns/column';
import { isOwnFormat } from '../columns/own-format';
import type { Table } from '../table/find-tables';

/** The rows that name the same meter, tariff and unit. */
export interface RowGroup {
  key: string;
  meterLabel: string;
  /** The texts of all meter columns, including those that are the same in every row. */
  meterContext: string;
  tariffLabel: string;
  unitLabel: string;
  kindLabel: string;
  rowIndexes: number[];
}

function joinCells(row: Row, columns: readonly Column[]): string {
  return columns
    .map(({ index }) => unescapeFormula(getCellText(row, index)))
    .join(' ')
    .trim();
}

export async function groupRows(
  table: Table,
  columns: readonly Column[],
  checkpoint: Checkpoint,
): Promise<RowGroup[]> {
  const meterColumns = listColumns(columns, 'meter');
  const varyingColumns = meterColumns.filter(({ sample }) => new Set(sample).size > 1);
  const labelColumns = varyingColumns.length > 0 ? varyingColumns : meterColumns.slice(-1);
  const keyColumns = columns.filter(({ role }) => ['meter', 'tariff', 'unit'].includes(role));
  const isCaseSensitive = isOwnFormat(table);
  const groupByKey = new Map<string, RowGroup>();

  const createGroup = (key: string, row: Row): RowGroup => {
    const getLabel = (role: ColumnRole): string => joinCells(row, listColumns(columns, role));
    const group = {
      key,
      meterLabel: joinCells(row, labelColumns),
      meterContext: getLabel('meter'),
      tariffLabel: getLabel('tariff'),
      unitLabel: getLabel('unit'),
      kindLabel: getLabel('meterKind'),
      rowIndexes: [],
    };
    groupByKey.set(key, group);
    return group;
  };

  if (keyColumns.length === 0) {
    return [{ ...createGroup('', []), rowIndexes: listIntegers(table.rows.length) }];
  }
  await processRows(table.rows.length, checkpoint, (rowIndex) => {
    const row = table.rows[rowIndex];
    const text = keyColumns.map(({ index }) => getCellText(row, index)).join('\t');
    const key = isCaseSensitive ? text : text.toLowerCase();
    (groupByKey.get(key) ?? createGroup(key, row)).rowIndexes.push(rowIndex);
  });
  return [...groupByKey.values()];
}
