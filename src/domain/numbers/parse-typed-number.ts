import Big from 'big.js';

import type { DecimalString } from './micros';

export type DecimalMark = '.' | ',';

/** Evidence for resolving input such as `1.234`, whose one separator has two meanings. */
export interface TypedNumberHints {
  /** The decimal mark of the user's locale. */
  decimalMark: DecimalMark;
  /** How many decimals the field's values usually have. */
  expectedDecimals: number;
  /** A value that the input is expected to be near, such as the previous reading. */
  referenceValue?: number;
}

const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const PATTERN_BY_DECIMAL_MARK: Record<DecimalMark, RegExp> = {
  '.': /^(-?)(\d*|\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function normalizeInput(input: string): string {
  return input.replace(/[\s'’]/g, '').replace(/^[−–]/, '-');
}

function parseWithDecimalMark(text: string, decimalMark: DecimalMark): DecimalString | null {
  const match = PATTERN_BY_DECIMAL_MARK[decimalMark].exec(text);
  if (!match || !/\d/.test(text)) return null;
  const [, sign, whole, fraction] = match;
  return new Big(`${sign}0${whole.replace(/\D/g, '')}.${fraction || '0'}`).toFixed();
}

function resolveAmbiguousNumber(text: string, hints: TypedNumberHints): DecimalString {
  const asDecimal = new Big(text.replace(',', '.')).toFixed();
  const asGrouped = text.replace(/[.,]/, '');
  const { referenceValue } = hints;
  if (referenceValue) {
    const getLogDistance = (candidate: DecimalString): number =>
      Math.abs(Math.log(Math.abs(Number(candidate) / referenceValue)));
    const nearest = getLogDistance(asDecimal) < getLogDistance(asGrouped) ? asDecimal : asGrouped;
    if (getLogDistance(nearest) < Math.LN10) return nearest;
  }
  return text.includes(hints.decimalMark) || hints.expectedDecimals >= 3 ? asDecimal : asGrouped;
}

/** Parses a number in German or English notation. Returns null for empty or malformed input. */
export function parseTypedNumber(input: string, hints: TypedNumberHints): DecimalString | null {
  const text = normalizeInput(input);
  if (AMBIGUOUS_PATTERN.test(text)) return resolveAmbiguousNumber(text, hints);
  const isCommaLast = text.lastIndexOf(',') > text.lastIndexOf('.');
  return isCommaLast
    ? (parseWithDecimalMark(text, ',') ?? parseWithDecimalMark(text, '.'))
    : (parseWithDecimalMark(text, '.') ?? parseWithDecimalMark(text, ','));
}

/** True if `input` has no separator but one `decimalMark`, which cannot be a group separator. */
export function isPlainNotation(input: string, decimalMark: DecimalMark): boolean {
  const text = normalizeInput(input);
  return !AMBIGUOUS_PATTERN.test(text) && !/[.,]/.test(text.replace(decimalMark, ''));
}
