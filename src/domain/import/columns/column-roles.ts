import { getShare } from '../cells/cell';
import { isDateCell } from '../cells/date-cell';
import { splitNumberText } from '../cells/number-cell';
import { isNumericDateCell } from '../cells/numeric-date-cell';
import { extractTariff } from '../cells/tariff-words';
import { NUMERIC_TIME_PATTERN, parseUtcOffset } from '../cells/time-cell';
import { findUnit, parseUnit } from '../cells/units';
import { findMeterKind, hasWord } from '../cells/vocabulary';
import type { Table } from '../table/find-tables';
import {
  findColumn,
  listColumns,
  type Column,
  type ColumnProfile,
  type ColumnRole,
} from './column';
import { assignFuelLogRoles } from './fuel-log-roles';
import { labelsOneCounter, separatesMeters } from './meter-column';
import { isOwnFormat, OWN_COLUMN_ROLES } from './own-format';

function getTextShare({ sample }: ColumnProfile, predicate: (text: string) => boolean): number {
  return getShare(sample, (cell) => predicate(String(cell).trim()));
}

function detectNumberRole({ header, sample }: ColumnProfile): ColumnRole {
  const label = `${header} ${splitNumberText(String(sample[0]))?.suffix ?? ''}`.trim();
  if (hasWord(label, 'note')) return 'note';
  if (hasWord(label, 'temperature')) return 'temperature';
  const distinctCount = new Set(sample).size;
  const isRepetitive = distinctCount <= Math.max(1, sample.length / 2);
  const namesMeter = findMeterKind(label) !== null && !isRepetitive;
  if (hasWord(label, 'serial') && !namesMeter) return 'serial';
  if (hasWord(label, 'amount') && !findUnit(label)) return 'ignored';
  if (hasWord(label, 'cost', 'derived', 'year', 'month', 'hour')) return 'ignored';
  // In German, `KW` is the calendar week.
  if (header === 'KW') return 'ignored';
  const isMeasured = findUnit(label) !== null || hasWord(label, 'usage');
  if (!hasWord(label, 'identifier') || isMeasured || namesMeter) return 'value';
  return hasWord(label, 'device') && isRepetitive && distinctCount > 1 ? 'meter' : 'ignored';
}

function detectTextRole(column: ColumnProfile): ColumnRole {
  const { header } = column;
  if (hasWord(header, 'note')) return 'note';
  if (getTextShare(column, (text) => parseUnit(text) !== null) > 0.5) return 'unit';
  if (getTextShare(column, (text) => parseUtcOffset(text) !== null) > 0.9) return 'utcOffset';
  const isTariffName = (text: string): boolean => {
    const { tariff, remainder } = extractTariff(text);
    return tariff !== 'single' && remainder.trim() === '';
  };
  if (getTextShare(column, isTariffName) === 1) return 'tariff';
  if (hasWord(header, 'serial')) return 'serial';
  const isStatus =
    getTextShare(column, (text) => hasWord(text, 'status') && !findMeterKind(text)) > 0.5;
  const namesKinds =
    getTextShare(column, (text) => findMeterKind(text) !== null) === 1 &&
    new Set(column.sample).size < column.sample.length;
  return (hasWord(header, 'meter') && !isStatus) || namesKinds ? 'meter' : 'ignored';
}

/** Assigns the two roles to a period's start and end, or `startRole` alone to a single column. */
function assignStartAndEnd(candidates: Column[], startRole: ColumnRole, endRole: ColumnRole): void {
  const isUnnamedPair = candidates.length === 2 && candidates.every(({ header }) => header === '');
  const end = isUnnamedPair
    ? candidates[1]
    : candidates.find(({ header }) => hasWord(header, 'end'));
  const others = candidates.filter((column) => column !== end);
  const start =
    (end && others.find(({ header }) => hasWord(header, 'start'))) ?? findMostDistinct(others);
  if (start) start.role = startRole;
  if (end) end.role = start ? endRole : startRole;
}

/** Prefers the first column, unless it repeats far more, as a month beside a date does. */
function findMostDistinct(columns: Column[]): Column | undefined {
  const counts = columns.map(({ sample }) => new Set(sample).size);
  return columns.find((_, index) => counts[index] >= 0.8 * Math.max(...counts));
}

function assignDateRoles(columns: Column[]): void {
  const listByContent = (content: Column['content']): Column[] =>
    columns.filter((column) => column.content === content);
  const numericDates = listByContent('number').filter(
    ({ header, sample }) =>
      (header === '' || hasWord(header, 'date', 'start', 'end')) &&
      getShare(sample, (cell) => isNumericDateCell(cell) || isDateCell(cell)) > 0.7,
  );
  const textDates = listByContent('date');
  const namedNumericDates = numericDates.filter(({ header }) => header !== '');
  const candidates = [textDates, namedNumericDates, numericDates.slice(0, 1)].find(
    ({ length }) => length > 0,
  );
  const measuringDates = candidates?.filter(({ header }) => !hasWord(header, 'otherDate')) ?? [];
  assignStartAndEnd(
    measuringDates.length > 0 ? measuringDates : (candidates ?? []),
    'date',
    'endDate',
  );
  const numericTimes = listByContent('number').filter(
    (column) =>
      hasWord(column.header, 'time') &&
      getTextShare(column, (text) => NUMERIC_TIME_PATTERN.test(text)) === 1,
  );
  assignStartAndEnd(
    [...listByContent('time'), ...numericTimes].filter(({ header }) => !hasWord(header, 'derived')),
    'time',
    'endTime',
  );

  const assignByHeader = (word: 'year' | 'month' | 'day' | 'hour', role: ColumnRole): void => {
    const column = columns.find(({ header }) => hasWord(header, word));
    if (column) column.role = role;
  };
  if (!findColumn(columns, 'time')) assignByHeader('hour', 'time');
  if (!candidates) for (const role of ['year', 'month', 'day'] as const) assignByHeader(role, role);
}

/** Beside a date, `Day` is the day tariff only if a night tariff exists too. */
function isDayOfMonth({ header }: Column, columns: readonly Column[]): boolean {
  return (
    hasWord(header, 'day') && !columns.some((other) => extractTariff(other.header).tariff === 'low')
  );
}

/** The third stage: proposes a role for each column, from its header and its cells. */
export function detectColumnRoles(table: Table, profiles: readonly ColumnProfile[]): ColumnRole[] {
  if (isOwnFormat(table)) return profiles.map(({ index }) => OWN_COLUMN_ROLES[index] ?? 'ignored');

  const columns = profiles.map((profile): Column => {
    if (profile.content === 'number') return { ...profile, role: detectNumberRole(profile) };
    return { ...profile, role: profile.content === 'text' ? detectTextRole(profile) : 'ignored' };
  });
  assignDateRoles(columns);
  for (const column of listColumns(columns, 'value'))
    if (isDayOfMonth(column, columns)) column.role = 'ignored';
  for (const column of listColumns(columns, 'temperature').slice(1)) column.role = 'ignored';

  for (const column of columns) {
    if (column.role === 'meter' && labelsOneCounter(table, columns, column)) {
      column.role = 'ignored';
      continue;
    }
    const isLabel =
      column.content === 'text' || hasWord(column.header, 'identifier', 'meter', 'tariff');
    const isUnassigned = ['ignored', 'serial', 'value'].includes(column.role);
    if (isLabel && isUnassigned && separatesMeters(table, columns, column)) column.role = 'meter';
  }
  assignFuelLogRoles(columns);
  if (!findColumn(columns, 'note')) {
    const unnamedText = listColumns(columns, 'ignored').findLast(
      ({ header, content }) => header === '' && content === 'text',
    );
    if (unnamedText) unnamedText.role = 'note';
  }
  return columns.map(({ role }) => role);
}
