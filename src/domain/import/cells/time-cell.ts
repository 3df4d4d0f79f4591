import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/time-range';
import type { Cell } from './cell';

export interface TimeOfDay {
  /** Whole minutes since midnight, in milliseconds. */
  elapsedMs: number;
  utcOffsetMs: number | null;
}

const MAX_TIME_LENGTH = 70;

const TIME_PATTERN =
  /^(?:T|_|,? *(?:(?:um|at|om|à|-) +)?)(\d{1,2})(?:[:h.](\d\d?))?(?::\d\d?(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?|uhr|h)?(?: ?[-–] \d\d?:\d\d)? ?(.*)$/i;
const OFFSET_PATTERN = /^(?:UTC|GMT)? ?([+-])(\d\d?)(?::?(\d\d))?(?: [A-Z]{3,4}| \(.*\)|\[.*\])?$/;
const OFFSET_HOURS_BY_ZONE = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    BST: 1,
    CET: 1,
    MEZ: 1,
    CEST: 2,
    MESZ: 2,
    EST: -5,
    EDT: -4,
    CST: -6,
    CDT: -5,
    MST: -7,
    MDT: -6,
    PST: -8,
    PDT: -7,
  }),
);

export function parseUtcOffset(text: string): number | null {
  const zoneHours = OFFSET_HOURS_BY_ZONE.get(text.toUpperCase());
  if (zoneHours !== undefined) return zoneHours * HOUR_MS;
  const match = OFFSET_PATTERN.exec(text);
  if (!match || Number(match[2]) > 14) return null;
  const offsetMs = Number(match[2]) * HOUR_MS + Number(match[3] ?? 0) * MINUTE_MS;
  return match[1] === '-' ? -offsetMs : offsetMs;
}

/** Accepts `24:00`, and ignores seconds and the end of a range such as `00:00 - 00:15`. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText = '0', dayHalf, zoneText] = match;
  const hour = dayHalf ? (Number(hourText) % 12) + (/p/i.test(dayHalf) ? 12 : 0) : Number(hourText);
  const elapsedMs = hour * HOUR_MS + Number(minuteText) * MINUTE_MS;
  const utcOffsetMs = zoneText ? parseUtcOffset(zoneText) : null;
  const isValid =
    Number(minuteText) < 60 && elapsedMs <= DAY_MS && (!zoneText || utcOffsetMs !== null);
  return isValid ? { elapsedMs, utcOffsetMs } : null;
}

/** Matches `7.30` and `0730`, which only the column's header can confirm as times. */
export const NUMERIC_TIME_PATTERN = /^([01]?\d|2[0-3])\.?([0-5]\d)$/;

export function isTimeCell(cell: Cell): boolean {
  const text = String(cell).trim();
  return text.length < MAX_TIME_LENGTH && /^\d\d?(:\d\d|h\d\d| ?[ap]m$|(\.\d\d)? Uhr$)/i.test(text);
}
