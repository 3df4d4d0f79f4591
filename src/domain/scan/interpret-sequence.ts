import { MAX_WHOLE_DIGITS } from '../numbers/micros';
import type { DigitSequence } from './digit-sequence';
import type { ScanContext } from './scan-context';

type CounterLayout = Pick<ScanContext, 'wholeDigits' | 'decimals'>;

/** One assignment of a sequence's digits to a counter's positions. */
export interface Interpretation {
  whole: number;
  /** Shorter than the counter's decimals if some were not read. */
  fraction: string;
  weight: number;
}

// Each factor scales an interpretation's weight once for each recognition error that it assumes.
const EXTRA_LEADING_DIGIT_FACTOR = 0.03;
const LEADING_EDGE_FACTOR = 0.3;
const EXTRA_TRAILING_DIGIT_FACTOR = 0.3;
const MISSING_LEADING_ZERO_FACTOR = 0.1;
const MISSING_DECIMAL_FACTOR = 0.6;
const WHEEL_GAP_FACTOR = 0.1;
const IGNORED_DECIMAL_MARK_FACTOR = 0.2;

/** If the meter does not state its whole digits, each digit more or less than usual costs a factor. */
const USUAL_WHOLE_DIGITS = 5;
const UNUSUAL_LENGTH_FACTOR = 0.4;

const MAX_EXTRA_LEADING_DIGITS = 3;
const NEGLIGIBLE_WEIGHT = 1e-6;

/** Adds the variants of `sequence` in which a `1` was really the gap between two wheels. */
function listGapVariants(sequence: DigitSequence): DigitSequence[] {
  const { text } = sequence;
  const texts = [...text.matchAll(/(?<=\d)1(?=\d)/g)].map(
    ({ index }) => text.slice(0, index) + text.slice(index + 1),
  );
  const textWithoutGaps = text.replace(/(\d)1(?=\d)/g, '$1');
  const variantTexts = [...new Set([...texts, textWithoutGaps])].filter(
    (variant) => variant !== text,
  );
  return [
    sequence,
    ...variantTexts.map((variant) => ({
      text: variant,
      weight: sequence.weight * WHEEL_GAP_FACTOR,
    })),
  ];
}

/** The edge of a counter's window is read as `1` or `7`, and extra zeros change no value. */
function getPrefixFactor(extraDigits: string): number {
  return /^([17]|0+)$/.test(extraDigits)
    ? LEADING_EDGE_FACTOR
    : EXTRA_LEADING_DIGIT_FACTOR ** extraDigits.length;
}

function getLengthFactor(length: number, wholeDigits: number | null, endsAtMark: boolean): number {
  if (wholeDigits === null) return UNUSUAL_LENGTH_FACTOR ** Math.abs(length - USUAL_WHOLE_DIGITS);
  // A decimal mark fixes the digits' positions, also on a display that hides its leading zeros.
  const errorCount = Math.min(wholeDigits - length, endsAtMark ? 1 : Infinity);
  return MISSING_LEADING_ZERO_FACTOR ** errorCount;
}

function listAlignments({ text, weight }: DigitSequence, layout: CounterLayout): Interpretation[] {
  const digits = text.replaceAll('.', '');
  const hasMark = text.includes('.');
  const markIndex = digits.length - text.slice(text.lastIndexOf('.') + 1).length;
  const interpretations: Interpretation[] = [];
  for (let start = 0; start <= MAX_EXTRA_LEADING_DIGITS; start++) {
    const lastEnd = Math.min(digits.length, start + (layout.wholeDigits ?? MAX_WHOLE_DIGITS));
    const prefixFactor = getPrefixFactor(digits.slice(0, start));
    for (let end = start + 1; end <= lastEnd; end++) {
      const fraction = digits.slice(end, end + layout.decimals);
      const endsAtMark = hasMark && end === markIndex;
      const factor =
        prefixFactor *
        getLengthFactor(end - start, layout.wholeDigits, endsAtMark) *
        MISSING_DECIMAL_FACTOR ** (layout.decimals - fraction.length) *
        EXTRA_TRAILING_DIGIT_FACTOR ** (digits.length - end - fraction.length) *
        (hasMark && !endsAtMark ? IGNORED_DECIMAL_MARK_FACTOR : 1);
      if (weight * factor < NEGLIGIBLE_WEIGHT) continue;
      interpretations.push({
        whole: Number(digits.slice(start, end)),
        fraction,
        weight: weight * factor,
      });
    }
  }
  return interpretations;
}

/** Lists the counter values that could have been read as `sequence`. It never adds a digit. */
export function interpretSequence(
  sequence: DigitSequence,
  layout: CounterLayout,
): Interpretation[] {
  return listGapVariants(sequence).flatMap((variant) => listAlignments(variant, layout));
}
