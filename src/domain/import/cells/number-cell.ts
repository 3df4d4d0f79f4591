import { MAX_DECIMALS, toMicros, type Micros } from '../../numbers/micros';
import { parseTypedNumber, type DecimalMark } from '../../numbers/parse-typed-number';
import type { Cell } from './cell';
import { parseUnit } from './units';

const MAX_NUMBER_LENGTH = 60;
const ZERO_CODE = '0'.charCodeAt(0);
const MICROS_BY_DECIMAL_COUNT = [1e6, 1e5, 1e4, 1e3, 100, 10, 1];

const NUMBER_PATTERN =
  /^(?:="|')?([€$£]?) ?\+?([-−–]?(?:\d{1,3}(?:[ '’]\d{3})+(?:[.,]\d+)?|[.,]?\d[\d.,]*))(?:e([+-]?\d\d?))?"? ?(.*)$/i;
const OTHER_SUFFIX_PATTERN = /^([€$£]|eur|usd|gbp|chf|° ?[cf]?)?$/i;

/** A number cell taken apart, as in `1.234,5 kWh # note`. */
export interface NumberParts {
  /** With sign and separators. */
  digits: string;
  exponent: number;
  /** A unit or a currency as written, or empty. */
  suffix: string;
}

/** Returns the text after a `#` that follows a value, or an empty string. */
export function getTrailingComment(cell: Cell): string {
  const index = typeof cell === 'string' ? cell.indexOf(' #') : -1;
  return index > 0
    ? String(cell)
        .slice(index + 2)
        .trim()
    : '';
}

export function splitNumberText(text: string): NumberParts | null {
  const [valueText] = text.trim().split(' #', 1);
  if (valueText.length > MAX_NUMBER_LENGTH) return null;
  const match = NUMBER_PATTERN.exec(valueText.normalize('NFKC').trim());
  if (!match) return null;
  const [, currency, digits, exponent = '0', suffix] = match;
  if (!OTHER_SUFFIX_PATTERN.test(suffix) && !parseUnit(suffix)) return null;
  return { digits, exponent: Number(exponent), suffix: currency || suffix };
}

/** The common case, without allocations: digits with at most one `decimalMark`. Otherwise NaN. */
function parsePlainMicros(text: string, decimalMark: DecimalMark): Micros {
  let integer = 0;
  let markIndex = -1;
  for (let index = 0; index < text.length; index++) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit >= 0 && digit <= 9) integer = integer * 10 + digit;
    else if (markIndex < 0 && index > 0 && text[index] === decimalMark) markIndex = index;
    else return NaN;
  }
  const decimalCount = markIndex < 0 ? 0 : text.length - markIndex - 1;
  return decimalCount <= MAX_DECIMALS ? integer * MICROS_BY_DECIMAL_COUNT[decimalCount] : NaN;
}

/** `decimalMark` decides only what `1.234` or `1,234` means. Returns NaN if `cell` is no number. */
export function parseNumberCell(cell: Cell, decimalMark: DecimalMark): Micros {
  if (typeof cell === 'number') return toMicros(cell);
  const text = cell.trim();
  if (text === '') return NaN;
  const plainMicros = parsePlainMicros(text, decimalMark);
  if (!Number.isNaN(plainMicros)) return plainMicros;
  if (/^-?\d+[.,](\d\d?|\d{4,30})$/.test(text)) return toMicros(text.replace(',', '.'));

  const parts = splitNumberText(text);
  const value =
    parts &&
    parseTypedNumber(parts.digits, {
      decimalMark,
      expectedDecimals: parts.exponent ? MAX_DECIMALS : 0,
    });
  return parts && value !== null ? toMicros(`${value}e${parts.exponent}`) : NaN;
}

export function isNumberCell(cell: Cell): boolean {
  return !Number.isNaN(parseNumberCell(cell, '.'));
}

/** What one cell tells about its column's decimal mark. */
export type MarkEvidence = { mark: DecimalMark; isAmbiguous: boolean } | null;

/** For an ambiguous cell such as `1.234`, `mark` is the separator that it contains. */
export function getMarkEvidence(cell: Cell): MarkEvidence {
  const parts = typeof cell === 'string' ? splitNumberText(cell) : null;
  const separators = parts?.digits.match(/[.,]/g);
  if (!parts || !separators || !isNumberCell(cell)) return null;
  const mark = separators[separators.length - 1] as DecimalMark;
  const isGrouping = separators.length > 1 && separators[0] === mark;
  if (isGrouping) return { mark: getOtherMark(mark), isAmbiguous: false };
  return { mark, isAmbiguous: parseNumberCell(cell, '.') !== parseNumberCell(cell, ',') };
}

export function getOtherMark(mark: DecimalMark): DecimalMark {
  return mark === '.' ? ',' : '.';
}
