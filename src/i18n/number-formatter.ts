import type { Meter } from '../domain/meters/meter';
import { MAX_DECIMALS, toUnits, type DecimalString, type Micros } from '../domain/numbers/micros';
import type { DecimalMark } from '../domain/numbers/parse-typed-number';
import { getReadingUnit } from '../domain/tanks/tank-settings';

const NO_BREAK_SPACE = '\u00a0';

type MeterUnit = Pick<Meter, 'unit' | 'decimals' | 'tank'>;

export interface NumberFormatter {
  decimalMark: DecimalMark;
  currencySymbol: string;
  formatNumber: (value: number, maxDecimals?: number, minDecimals?: number) => string;
  /** Groups digits with spaces, so that the only separator is the decimal mark. */
  formatUnambiguousNumber: (value: DecimalString) => string;
  /** A counter value or tank level with all its digits and its unit. */
  formatReading: (valueMicros: Micros, meter: MeterUnit) => string;
  /** Like `formatReading`, but in the meter's unit even if its gauge shows per cent. */
  formatUse: (useMicros: Micros, meter: MeterUnit) => string;
  /** The exact difference of two counter values, without trailing zeros. */
  formatDelta: (useMicros: Micros, unit: string) => string;
  /** A calculated amount, with fewer decimals the larger it is. */
  formatAmount: (amount: number, unit: string) => string;
  /** `ratio` is 0.12 for 12%. */
  formatPercent: (ratio: number, maxDecimals?: number) => string;
  formatMoney: (amount: number, maxDecimals?: number) => string;
}

function appendUnit(text: string, unit: string): string {
  return unit ? text + NO_BREAK_SPACE + unit : text;
}

function getSignificantDecimals(amount: number): number {
  const magnitude = Math.abs(amount);
  if (magnitude >= 100) return 0;
  if (magnitude >= 10) return 1;
  return magnitude >= 1 ? 2 : 3;
}

export function createNumberFormatter(locale: string, currency: string): NumberFormatter {
  // Constructing an Intl format is slow on Hermes.
  const formatCache = new Map<string, Intl.NumberFormat>();
  const formatWithStyle = (
    style: 'decimal' | 'percent' | 'currency',
    value: number,
    maximumFractionDigits: number,
    minimumFractionDigits: number,
  ): string => {
    const key = `${style} ${maximumFractionDigits} ${minimumFractionDigits}`;
    const format =
      formatCache.get(key) ??
      new Intl.NumberFormat(locale, {
        style,
        currency,
        maximumFractionDigits,
        minimumFractionDigits,
      });
    formatCache.set(key, format);
    // Adding zero turns -0 into 0.
    return format.format(value + 0);
  };
  const formatNumber = (value: number, maxDecimals = 0, minDecimals = 0): string =>
    formatWithStyle('decimal', value, maxDecimals, minDecimals);
  const formatMoney = (amount: number, maxDecimals = 2): string =>
    formatWithStyle('currency', amount, maxDecimals, Math.min(2, maxDecimals));
  const formatUse = (micros: Micros, { unit, decimals }: MeterUnit): string =>
    appendUnit(formatNumber(toUnits(micros), MAX_DECIMALS, decimals), unit);
  const decimalMark = formatNumber(0.5, 1).includes(',') ? ',' : '.';

  return {
    decimalMark,
    // Hermes on iOS has no NumberFormat.formatToParts.
    currencySymbol: formatMoney(0, 0).replace('0', '').trim(),
    formatNumber,
    formatMoney,
    formatUnambiguousNumber: (value) => {
      const [whole, ...fraction] = value.split('.');
      return [whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE), ...fraction].join(decimalMark);
    },
    formatUse,
    formatReading: (valueMicros, meter) =>
      formatUse(valueMicros, { unit: getReadingUnit(meter), decimals: meter.decimals }),
    formatDelta: (useMicros, unit) =>
      appendUnit(formatNumber(toUnits(useMicros), MAX_DECIMALS), unit),
    formatAmount: (amount, unit) => {
      // Floating-point error would let two sums of 2710.5 round in different directions.
      const rounded = Number(amount.toFixed(MAX_DECIMALS));
      return appendUnit(formatNumber(rounded, getSignificantDecimals(rounded)), unit);
    },
    formatPercent: (ratio, maxDecimals = 0) => formatWithStyle('percent', ratio, maxDecimals, 0),
  };
}
