import { countDaysInMonth } from '../../time/local-date';
import type { WallClock } from '../../time/time-zone';
import type { Cell } from './cell';
import { parseMonthName } from './month-names';
import { parseTimeOfDay } from './time-cell';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type DatePrecision = 'year' | 'month' | 'day' | 'time';

/** The three numbers of a date, as written. They may not form a valid date. */
export interface DateFields {
  numbers: [number, number, number];
  /** Null if only the whole column can tell the order. */
  order: DateOrder | null;
  precision: DatePrecision;
  text: string;
}

const MAX_DATE_LENGTH = 70;
const CENTURY_PIVOT = 70;

const TIME_START_PATTERN =
  /(?:T|_|,? +(?:(?:um|at|om|à|-) +)?)\d{1,2}(?::\d|h\d\d|\.\d\d(?: ?Uhr)?$| ?[ap]m\b| Uhr)/i;

/** Returns the length of the part of `text` before the time of day. */
export function findDateLength(text: string): number {
  const index = text.length > MAX_DATE_LENGTH ? -1 : text.search(TIME_START_PATTERN);
  return index < 0 ? text.length : index;
}

function createFields(
  text: string,
  year: string,
  month?: string | number,
  day?: string,
): DateFields {
  const precision = day ? 'day' : month ? 'month' : 'year';
  const numbers: DateFields['numbers'] = [Number(year), Number(month ?? 1), Number(day ?? 1)];
  return { numbers, order: 'ymd', precision, text };
}

function parseNamedMonthDate(text: string): DateFields | null {
  const withoutOrdinals = text.replace(/(\d)(st|nd|rd|th|er)\b/i, '$1').replace(/ (de|of) /g, ' ');
  const words = withoutOrdinals.match(/[^\d\s.,/'-]+/g) ?? [];
  const numbers: string[] = withoutOrdinals.match(/\d+/g) ?? [];
  // A word before the month is a weekday.
  const month = words.length <= 2 ? parseMonthName(words.at(-1) ?? '') : null;
  if (month === null || numbers.length > 2) return null;
  // `10-Jan` is a day without its year, not January 2010.
  if (numbers.length === 1 && /^\d\d?\D/.test(text)) return null;
  const [year = '', day] = numbers.at(0)?.length === 4 ? numbers : numbers.reverse();
  const isComplete = /^(\d\d){1,2}$/.test(year) && (words.length === 1 || day !== undefined);
  return isComplete ? createFields(text, year, month, day) : null;
}

/** `text` holds no time of day. */
export function parseDateFields(text: string): DateFields | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const numeric = /^(?:[a-z]{2,10}\.?,? )?(\d{1,4})([-./ ]) ?(\d\d?)\2 ?(\d{4}|\d\d?)\.?$/i.exec(
    text,
  );
  if (numeric) {
    const [, first, , second, third] = numeric;
    const numbers: DateFields['numbers'] = [Number(first), Number(second), Number(third)];
    if (first.length === 3 || (first.length < 2 && third.length < 2)) return null;
    return { numbers, order: first.length === 4 ? 'ymd' : null, precision: 'day', text };
  }
  const yearFirst =
    /^((?:19|20)\d\d)(?:[-/](\d\d?))?$/.exec(text) ??
    /^((?:19|20)\d\d)([01]\d)([0-3]\d)?$/.exec(text);
  if (yearFirst) return createFields(text, yearFirst[1], yearFirst[2], yearFirst[3]);
  const monthFirst = /^(\d\d?)[-./]((?:19|20)\d\d)$/.exec(text);
  return monthFirst ? createFields(text, monthFirst[2], monthFirst[1]) : parseNamedMonthDate(text);
}

const FIELD_INDEXES: Record<DateOrder, { year: number; month: number; day: number }> = {
  dmy: { year: 2, month: 1, day: 0 },
  mdy: { year: 2, month: 0, day: 1 },
  ymd: { year: 0, month: 1, day: 2 },
};

/** Returns NaN for a date that does not exist, such as 31 February. */
export function resolveDate({ numbers, order }: DateFields, columnOrder: DateOrder): WallClock {
  const indexes = FIELD_INDEXES[order ?? columnOrder];
  const month = numbers[indexes.month];
  const day = numbers[indexes.day];
  if (month < 1 || month > 12 || day < 1 || day > 31) return NaN;
  let year = numbers[indexes.year];
  if (year < 100) year += year < CENTURY_PIVOT ? 2000 : 1900;
  const isValid = day <= 28 || day <= countDaysInMonth(year, month);
  return isValid ? Date.UTC(year, month - 1, day) : NaN;
}

/** Rewrites the forms `20250131T1830`, `2025-01-31 18` and `Fri Jan 31 18:30:00 2025`. */
export function normalizeDateText(text: string): string {
  if (text.length > MAX_DATE_LENGTH) return text;
  return text
    .replace(/\s+/g, ' ')
    .replace(/^(\d{8})[T_ -](\d\d)(\d\d)(\d\d)?/, '$1T$2:$3')
    .replace(/^\d{4}-\d\d-\d\d[T ]\d\d$/, '$&:00')
    .replace(/^(\D+ \d\d?) (\d\d:\S+(?: [A-Z]+)?) (\d{4})$/, '$1 $3 $2');
}

/** Splits a period such as `01.01.2025 - 31.01.2025`. Other text is returned as the only part. */
export function splitDateRange(text: string): string[] {
  return text.split(/ (?:[-–]|to|bis|tot|t\/m|au) (?!\d\d?:)/, 2);
}

/** True for text in the form of a date that could not be a plain number. */
export function isDateCell(cell: Cell): boolean {
  if (typeof cell === 'number' || cell.length > 2 * MAX_DATE_LENGTH) return false;
  if (!/\d/.test(cell)) return false;
  const [startText] = splitDateRange(cell.trim());
  if (/^\d*[.,]?\d*$/.test(startText)) return /^(0[1-9]|1[0-2])\.20[0-4]\d$/.test(startText);
  const text = normalizeDateText(startText);
  const dateLength = findDateLength(text);
  const hasValidTime =
    dateLength === text.length || parseTimeOfDay(text.slice(dateLength)) !== null;
  return hasValidTime && parseDateFields(text.slice(0, dateLength)) !== null;
}
