import { range as listIntegers } from 'd3-array';

import { getShare, isFilledCell, takeSample, type Cell } from '../cells/cell';
import { isDateCell } from '../cells/date-cell';
import { isNumberCell } from '../cells/number-cell';
import { isTimeCell } from '../cells/time-cell';
import type { Table } from '../table/find-tables';

/** The roles that the user can assign. */
export const ASSIGNABLE_ROLES = [
  'ignored',
  'date',
  'value',
  'meter',
  'note',
  'temperature',
  'time',
  'tariff',
  'unit',
  'serial',
  'endDate',
  'endTime',
  'day',
  'month',
  'year',
  'odometer',
  'cost',
  'unitPrice',
  'fullTank',
  'partialFill',
] as const;

export type ColumnRole =
  | (typeof ASSIGNABLE_ROLES)[number]
  | 'event'
  | 'meterKind'
  | 'utcOffset'
  | 'fillType'
  | 'missedFillUp'
  | 'tripDistance'
  | 'distanceUnit'
  | 'currency';

export interface ColumnProfile {
  index: number;
  header: string;
  /** Filled cells from all parts of the column. */
  sample: readonly Cell[];
  content: 'empty' | 'date' | 'time' | 'number' | 'text';
}

export interface Column extends ColumnProfile {
  role: ColumnRole;
}

const SAMPLE_SIZE = 60;
const MIN_SAMPLE_SIZE = 10;

/** Placeholders for a missing value say nothing about a column's content. */
const PLACEHOLDER_PATTERN = /^\s*([-–?x/]+|n\/?a|nan|null|none|unknown|unavailable|#\S+)\s*$/i;

function classifyContent(sample: readonly Cell[]): ColumnProfile['content'] {
  const cells = sample.filter((cell) => !PLACEHOLDER_PATTERN.test(String(cell)));
  if (cells.length === 0) return 'empty';
  if (getShare(cells, isDateCell) >= 0.5) return 'date';
  if (getShare(cells, isTimeCell) >= 0.5) return 'time';
  return getShare(cells, isNumberCell) >= 0.5 ? 'number' : 'text';
}

export function profileColumns({ rows, headers, columnCount }: Table): ColumnProfile[] {
  const sampleRows = takeSample(rows, SAMPLE_SIZE);
  return listIntegers(columnCount).map((index) => {
    const hasCell = (row: readonly Cell[]): boolean => isFilledCell(row[index] ?? '');
    let filledRows: Readonly<Table['rows']> = sampleRows.filter(hasCell);
    if (filledRows.length < MIN_SAMPLE_SIZE)
      filledRows = takeSample(rows.filter(hasCell), SAMPLE_SIZE);
    const sample = filledRows.map((row) => row[index]);
    return { index, header: headers[index] ?? '', sample, content: classifyContent(sample) };
  });
}

export function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function listColumns(columns: readonly Column[], role: ColumnRole): Column[] {
  return columns.filter((column) => column.role === role);
}

/** Returns the roles after a change. Other columns lose a role that only one column can have. */
export function reassignRole(
  columns: readonly Column[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isRepeatable = ['value', 'meter', 'note'].includes(role);
  return columns.map((column) => {
    if (column.index === columnIndex) return role;
    return column.role === role && !isRepeatable ? 'ignored' : column.role;
  });
}
