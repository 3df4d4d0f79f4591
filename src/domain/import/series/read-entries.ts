import { bisectLeft } from 'd3-array';

import type { Instant } from '../../time/time-range';
import { getCellText, type Row } from '../cells/cell';
import { parseNumberCell } from '../cells/number-cell';
import { processRows, type Checkpoint } from '../checkpoint';
import { listColumns, type Column } from '../columns/column';
import type { DateColumn } from '../columns/date-column';
import type { MarkDecision } from '../columns/decimal-mark';
import type { Table } from '../table/find-tables';
import {
  createSkippedRow,
  sortEntries,
  type ImportEntry,
  type RowLocation,
  type SkippedRow,
} from './import-series';
import { createDetailReader } from './row-details';
import { findRowProblem, isValidTime, isValidValue } from './row-rules';

/** A table whose roles, dates and decimal marks are decided. */
export interface ParsedTable {
  table: Table;
  tableIndex: number;
  tableName: string;
  columns: Column[];
  starts: DateColumn;
  ends: DateColumn | null;
  marks: MarkDecision[];
  getDateText: (row: Row) => string;
}

function locateRow({ table, tableName }: ParsedTable, rowIndex: number): RowLocation {
  return { tableName, rowNumber: table.rowNumbers[rowIndex] };
}

/** An unquoted decimal comma between comma delimiters splits a number and lengthens its row. */
function hasSplitNumber({ table, columns }: ParsedTable, row: Row): boolean {
  if (row.length <= table.headers.length || table.delimiter !== ',') return false;
  const lastNumberColumn = columns.findLast(
    ({ header, content, role }) => header !== '' && content === 'number' && role !== 'note',
  );
  return (
    lastNumberColumn !== undefined && /^\d+$/.test(getCellText(row, lastNumberColumn.index + 1))
  );
}

/** Lists the rows from which no series can take a value. */
export async function listUnusableRows(
  parsed: ParsedTable,
  checkpoint: Checkpoint,
): Promise<SkippedRow[]> {
  const { table, starts } = parsed;
  const valueIndexes = listColumns(parsed.columns, 'value').map(({ index }) => index);
  const hasValue = (row: Row): boolean => {
    for (let position = 0; position < valueIndexes.length; position++) {
      if (getCellText(row, valueIndexes[position]) !== '') return true;
    }
    return false;
  };
  const skippedRows: SkippedRow[] = [];
  await processRows(table.rows.length, checkpoint, (rowIndex) => {
    const row = table.rows[rowIndex];
    if (!isValidTime(starts.instants[rowIndex])) {
      skippedRows.push(
        createSkippedRow(locateRow(parsed, rowIndex), 'badDate', null, parsed.getDateText(row)),
      );
    } else if (hasSplitNumber(parsed, row)) {
      skippedRows.push(createSkippedRow(locateRow(parsed, rowIndex), 'splitNumber'));
    } else if (!hasValue(row)) {
      skippedRows.push(createSkippedRow(locateRow(parsed, rowIndex), 'noValue'));
    }
  });
  return skippedRows;
}

/** When the clocks go back, the second row with the same local time is the later hour. */
function resolveRepeatedHours(
  { instants, repeatedInstants }: DateColumn,
  rowIndexes: readonly number[],
): Float64Array {
  if (repeatedInstants.size === 0) return instants;
  const resolvedInstants = instants.slice();
  const repeatedRows = [...repeatedInstants].filter(
    ([rowIndex]) => rowIndexes[bisectLeft(rowIndexes, rowIndex)] === rowIndex,
  );
  const isNewestFirst = instants[rowIndexes[0]] > instants[rowIndexes[rowIndexes.length - 1]];
  const seenInstants = new Set<Instant>();
  for (const [rowIndex, laterInstant] of isNewestFirst ? repeatedRows.reverse() : repeatedRows) {
    if (seenInstants.has(instants[rowIndex])) resolvedInstants[rowIndex] = laterInstant;
    seenInstants.add(instants[rowIndex]);
  }
  return resolvedInstants;
}

/** Reads one value column of the rows at `rowIndexes`, with the times as the file states them. */
export async function readEntries(
  parsed: ParsedTable,
  { index: columnIndex }: Column,
  rowIndexes: readonly number[],
  checkpoint: Checkpoint,
): Promise<{ entries: ImportEntry[]; skippedRows: SkippedRow[] }> {
  const { table, tableName, starts, ends } = parsed;
  const { mark } = parsed.marks[columnIndex];
  const readDetails = createDetailReader(parsed.columns);
  const instants = resolveRepeatedHours(starts, rowIndexes);
  const mayHaveSplitNumbers = table.columnCount > table.headers.length;
  const entries: ImportEntry[] = [];
  const skippedRows: SkippedRow[] = [];

  await processRows(rowIndexes.length, checkpoint, (position) => {
    const rowIndex = rowIndexes[position];
    const row = table.rows[rowIndex];
    const takenAt = instants[rowIndex];
    const valueMicros = parseNumberCell(row[columnIndex] ?? '', mark);
    if (!isValidTime(takenAt) || !isValidValue(valueMicros)) {
      const text = getCellText(row, columnIndex);
      if (text !== '' && findRowProblem({ takenAt, valueMicros }) === 'badValue') {
        skippedRows.push(createSkippedRow(locateRow(parsed, rowIndex), 'badValue', null, text));
      }
      return;
    }
    if (mayHaveSplitNumbers && hasSplitNumber(parsed, row)) return;

    const entry: ImportEntry = {
      tableName,
      rowNumber: table.rowNumbers[rowIndex],
      takenAt,
      hasTime: starts.hasTime[rowIndex] === 1,
      endsAt: ends && isValidTime(ends.instants[rowIndex]) ? ends.instants[rowIndex] : null,
      valueMicros,
      rolloverDigits: null,
      temperature: null,
      note: null,
      event: null,
      serial: null,
    };
    readDetails(row, entry);
    entries.push(entry);
  });
  return { entries: sortEntries(entries), skippedRows };
}
