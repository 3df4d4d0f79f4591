import { getCellText, getShare, type Row } from '../cells/cell';
import { findDateLength, splitDateRange } from '../cells/date-cell';
import { parseMonthName } from '../cells/month-names';
import { convertNumericDate } from '../cells/numeric-date-cell';
import { NUMERIC_TIME_PATTERN } from '../cells/time-cell';
import { hasWord } from '../cells/vocabulary';
import type { Table } from '../table/find-tables';
import { findColumn, type Column } from './column';

type TextGetter = (row: Row) => string;

/** Joins separate year, month and day columns as ISO text. */
function createDatePartsGetter(columns: readonly Column[]): TextGetter | null {
  const [year, month, day] = (['year', 'month', 'day'] as const).map((role) =>
    findColumn(columns, role),
  );
  if (!year) return null;
  return (row) => {
    const parts = [getCellText(row, year.index).replace(/^\d\d$/, '20$&')];
    if (month) {
      const monthText = getCellText(row, month.index);
      parts.push(/^\d/.test(monthText) ? monthText : String(parseMonthName(monthText)));
    }
    if (month && day) parts.push(getCellText(row, day.index));
    return parts.join('-');
  };
}

function createTimeGetter({ rows }: Table, { index, sample, content }: Column): TextGetter {
  // Of a range such as `00:00-00:15`, the start counts.
  if (content !== 'number')
    return (row) => getCellText(row, index).replace(/^(\d\d?:\d\d)[-–].*/, '$1');
  if (sample.every((cell) => NUMERIC_TIME_PATTERN.test(String(cell).trim())))
    return (row) => getCellText(row, index).replace(NUMERIC_TIME_PATTERN, '$1:$2');
  // Hours that are numbered from 1 to 24 name the hour's end.
  const firstHour = rows.some((row) => Number(row[index]) === 24) ? 1 : 0;
  return (row) => `${Number(row[index]) - firstHour}:00`;
}

/**
 * Returns a function that joins a row's date, time and offset columns into one text, for the start
 * or the end of the row's period. Returns null if the table has no such columns.
 */
export function createDateTextGetter(
  table: Table,
  columns: readonly Column[],
  edge: 'start' | 'end',
): TextGetter | null {
  const timeColumn = findColumn(columns, edge === 'start' ? 'time' : 'endTime');
  const endDateColumn = edge === 'end' ? findColumn(columns, 'endDate') : undefined;

  const dateColumn = endDateColumn ?? findColumn(columns, 'date');
  if (
    dateColumn &&
    getShare(dateColumn.sample, (cell) => splitDateRange(String(cell)).length > 1) > 0.5
  ) {
    return (row) =>
      splitDateRange(getCellText(row, dateColumn.index)).at(edge === 'start' ? 0 : 1) ?? '';
  }
  if (edge === 'end' && !endDateColumn && !timeColumn) return null;

  const getDate = dateColumn
    ? (row: Row) => getCellText(row, dateColumn.index)
    : createDatePartsGetter(columns);
  const getTime = timeColumn && createTimeGetter(table, timeColumn);
  const offsetColumn = findColumn(columns, 'utcOffset');
  const isUtc = hasWord(`${dateColumn?.header} ${timeColumn?.header}`, 'utc');
  if (!getDate || (!getTime && !offsetColumn && !isUtc)) return getDate;

  return (row) => {
    let text = getDate(row);
    text = convertNumericDate(text) ?? text;
    const time = getTime?.(row);
    if (time) text = `${text.slice(0, findDateLength(text))} ${time}`;
    if (!/[T ]\d\d?:[\d:.]+$/.test(text)) return text;
    if (!offsetColumn) return isUtc ? `${text}Z` : text;
    // A second offset, as in `UTC+02:00/+01:00`, belongs to the end.
    const offsets = getCellText(row, offsetColumn.index).split('/');
    return `${text} ${offsets[edge === 'start' ? 0 : offsets.length - 1]}`;
  };
}
