import { DAY_MS } from '../../time/time-range';
import type { Cell } from './cell';
import { parseDateFields } from './date-cell';

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** Returns ISO text, without a time for a whole day. */
export function formatSerialDate(serial: number): string {
  const seconds = Math.round((serial * DAY_MS) / 1000);
  const text = new Date(SPREADSHEET_EPOCH + seconds * 1000).toISOString();
  return text.slice(0, Number.isInteger(serial) ? 10 : 16);
}

/** Rewrites a spreadsheet serial, a Unix time or `YYYYMMDDhhmm` as ISO text. Null for other text. */
export function convertNumericDate(text: string): string | null {
  if (!/^\d{5,19}([.,]\d+)?$/.test(text)) return null;
  const compact = /^(20\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?$/.exec(text);
  if (compact) return `${compact.slice(1, 4).join('-')}T${compact[4]}:${compact[5]}`;
  // Microseconds and nanoseconds are cut to milliseconds.
  const value = Number(text.replace(/^(\d{13})(\d{3})+$/, '$1').replace(',', '.'));
  // Each range spans about the years 1980 to 2070.
  if (value >= 29_000 && value < 62_000) return formatSerialDate(value);
  if (value >= 3e8 && value < 3.2e9) return new Date(value * 1000).toISOString();
  return value >= 3e11 && value < 3.2e12 ? new Date(value).toISOString() : null;
}

/** True for a number that can be a date, which only its column's header or position can confirm. */
export function isNumericDateCell(cell: Cell): boolean {
  const text = String(cell).trim();
  return (
    convertNumericDate(text) !== null || (/^\d{6,8}$/.test(text) && parseDateFields(text) !== null)
  );
}
