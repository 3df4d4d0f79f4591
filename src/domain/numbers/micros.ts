import Big from 'big.js';

/** An integer count of millionths of a meter's unit, so that differences are exact. */
export type Micros = number;

/** A decimal number with a point and no grouping, such as `-1234.5`. */
export type DecimalString = string;

export const MICROS_PER_UNIT = 1_000_000;
export const MAX_DECIMALS = 6;

/** Nine whole digits and six decimals stay below `Number.MAX_SAFE_INTEGER`. */
export const MAX_WHOLE_DIGITS = 9;
export const MAX_MICROS: Micros = 10 ** MAX_WHOLE_DIGITS * MICROS_PER_UNIT - 1;

export function isDecimalString(text: string): boolean {
  return /^-?\d+(\.\d+)?$/.test(text);
}

export function toMicros(value: DecimalString | number): Micros {
  return Math.round(Number(value) * MICROS_PER_UNIT);
}

export function toUnits(micros: Micros): number {
  return micros / MICROS_PER_UNIT;
}

export function toDecimalString(micros: Micros): DecimalString {
  return new Big(micros).div(MICROS_PER_UNIT).toFixed();
}

export function countWholeDigits(micros: Micros): number {
  return String(Math.floor(toUnits(Math.abs(micros)))).length;
}
