import { greatest } from 'd3-array';

import { DAY_MS, type Instant } from '../../time/time-range';
import { getUtcOffsetMs, toInstant, toWallClock, type WallClock } from '../../time/time-zone';
import {
  findDateLength,
  normalizeDateText,
  parseDateFields,
  resolveDate,
  type DateFields,
  type DateOrder,
  type DatePrecision,
} from '../cells/date-cell';
import { convertNumericDate } from '../cells/numeric-date-cell';
import { parseTimeOfDay, type TimeOfDay } from '../cells/time-cell';
import { processRows, type Checkpoint } from '../checkpoint';
import { ImportRefusal } from '../refusal';
import { listPlausibleOrders } from './date-order';
import { createYearOrDayQuestion, mayLackYear, type YearOrDayQuestion } from './year-or-day';

export interface DateOrderQuestion {
  type: 'dateOrder';
  text: string;
  choices: { order: DateOrder; day: WallClock }[];
}

export type DateQuestion = DateOrderQuestion | YearOrDayQuestion;

/** The answers to a `DateQuestion`. */
export interface DateOptions {
  dateOrder?: DateOrder;
  numberAfterMonth?: 'year' | 'day';
}

export interface DateColumn {
  /** NaN for a bad date. A date without a time is at the start of its day. */
  instants: Float64Array;
  /** 1 for a row that states a time of day. */
  hasTime: Uint8Array;
  /** For each row whose local time occurs twice when the clocks go back: the later instant. */
  repeatedInstants: Map<number, Instant>;
  precision: DatePrecision;
  order: DateOrder;
  question: DateQuestion | null;
}

interface SplitColumn {
  /** The distinct dates, in file order. */
  dates: DateFields[];
  /** For each row, an index into `dates`, or -1. */
  dateIndexes: Int32Array;
  times: (TimeOfDay | null)[];
}

/** Dates and times repeat in a long column, so each distinct text is parsed once. */
async function splitColumn(
  rowCount: number,
  getText: (rowIndex: number) => string,
  checkpoint: Checkpoint,
): Promise<SplitColumn> {
  const dates: DateFields[] = [];
  const dateIndexes = new Int32Array(rowCount);
  const times = new Array<TimeOfDay | null>(rowCount).fill(null);
  const indexByDateText = new Map<string, number>();
  const timeByText = new Map<string, TimeOfDay>();
  let dateText = '';
  let dateIndex = -1;

  const findDateIndex = (text: string): number => {
    let index = indexByDateText.get(text);
    if (index === undefined) {
      const fields = parseDateFields(text);
      index = fields ? dates.push(fields) - 1 : -1;
      indexByDateText.set(text, index);
    }
    return index;
  };

  await processRows(rowCount, checkpoint, (rowIndex) => {
    const cellText = getText(rowIndex);
    // A known time after a date of the previous row's length confirms where the date ends.
    let time = timeByText.get(cellText.slice(dateText.length)) ?? null;
    let text = cellText;
    let dateLength = dateText.length;
    if (!time) {
      text = convertNumericDate(cellText) ?? normalizeDateText(cellText);
      dateLength = findDateLength(text);
      time = dateLength < text.length ? parseTimeOfDay(text.slice(dateLength)) : null;
      if (time && text === cellText) timeByText.set(text.slice(dateLength), time);
    }
    const nextDateText = text.slice(0, dateLength);
    if (nextDateText !== dateText) dateIndex = findDateIndex(nextDateText);
    dateText = nextDateText;
    dateIndexes[rowIndex] = time || dateLength === text.length ? dateIndex : -1;
    times[rowIndex] = time;
  });
  return { dates, dateIndexes, times };
}

function createOrderQuestion(
  dates: readonly DateFields[],
  orders: readonly DateOrder[],
): DateOrderQuestion | null {
  if (orders.length < 2) return null;
  const questions = dates.map((date): DateOrderQuestion => {
    const choices = orders.map((order) => ({ order, day: resolveDate(date, order) }));
    return {
      type: 'dateOrder',
      text: date.text,
      choices: choices.filter(({ day }) => !Number.isNaN(day)),
    };
  });
  // The best example is a date that each order reads differently.
  return greatest(questions, ({ choices }) => new Set(choices.map(({ day }) => day)).size) ?? null;
}

/** Returns NaN for a day near a clock change. */
function getConstantOffsetMs(day: WallClock, timeZone: string): number {
  if (Number.isNaN(day)) return NaN;
  const offsetMs = getUtcOffsetMs(day - DAY_MS, timeZone);
  return offsetMs === getUtcOffsetMs(day + 2 * DAY_MS, timeZone) ? offsetMs : NaN;
}

/** Decides one date order for the whole column, unless `settings` gives it, and parses each row. */
export async function parseDateColumn(
  rowCount: number,
  getText: (rowIndex: number) => string,
  { timeZone, dateOrder, numberAfterMonth }: DateOptions & { timeZone: string },
  checkpoint: Checkpoint,
): Promise<DateColumn> {
  const { dates, dateIndexes, times } = await splitColumn(rowCount, getText, checkpoint);
  const orders = dateOrder ? [dateOrder] : listPlausibleOrders(dates);
  const lacksYear = (date: DateFields): boolean => numberAfterMonth === 'day' && mayLackYear(date);
  if (dates.length > 0 && dates.every(lacksYear)) throw new ImportRefusal('missingYear');
  const days = dates.map((date) => (lacksYear(date) ? NaN : resolveDate(date, orders[0])));
  const constantOffsets = days.map((day) => getConstantOffsetMs(day, timeZone));
  const instants = new Float64Array(rowCount).fill(NaN);
  const hasTime = new Uint8Array(rowCount);
  const repeatedInstants = new Map<number, Instant>();

  await processRows(rowCount, checkpoint, (rowIndex) => {
    const dateIndex = dateIndexes[rowIndex];
    if (dateIndex < 0 || Number.isNaN(days[dateIndex])) return;
    const time = times[rowIndex];
    const wallClock = days[dateIndex] + (time?.elapsedMs ?? 0);
    const offsetMs = time?.utcOffsetMs ?? constantOffsets[dateIndex];
    hasTime[rowIndex] = time ? 1 : 0;
    instants[rowIndex] = wallClock - offsetMs;
    if (!Number.isNaN(offsetMs)) return;

    instants[rowIndex] = toInstant(wallClock, timeZone);
    const laterInstant = wallClock - getUtcOffsetMs(wallClock + DAY_MS, timeZone);
    if (
      time &&
      laterInstant > instants[rowIndex] &&
      toWallClock(laterInstant, timeZone) === wallClock
    ) {
      repeatedInstants.set(rowIndex, laterInstant);
    }
  });

  const precision = hasTime.includes(1)
    ? 'time'
    : (dates.at(Math.floor(dates.length / 2))?.precision ?? 'day');
  return {
    instants,
    hasTime,
    repeatedInstants,
    precision,
    order: orders[0],
    question:
      createOrderQuestion(dates, orders) ??
      (numberAfterMonth ? null : createYearOrDayQuestion(dates)),
  };
}
