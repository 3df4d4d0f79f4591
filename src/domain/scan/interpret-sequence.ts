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
const EXTRA_LEADING_DIGIT_FACTOR = 0.1;
const EXTRA_TRAILING_DIGIT_FACTOR = 0.3;
const MISSING_LEADING_ZERO_FACTOR = 0.1;
const MISSING_DECIMAL_FACTOR = 0.6;
const WHEEL_GAP_FACTOR = 0.1;
const IGNORED_DECIMAL_MARK_FACTOR = 0.2;

const MAX_EXTRA_LEADING_DIGITS = 3;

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

function listAlignments({ text, weight }: DigitSequence, layout: CounterLayout): Interpretation[] {
  const digits = text.replaceAll('.', '');
  const markIndex = text.includes('.')
    ? digits.length - (text.length - 1 - text.lastIndexOf('.'))
    : null;
  const interpretations: Interpretation[] = [];
  for (let end = 1; end <= digits.length; end++) {
    const start = Math.max(0, end - (layout.wholeDigits ?? MAX_WHOLE_DIGITS));
    if (start > MAX_EXTRA_LEADING_DIGITS) break;
    const fraction = digits.slice(end, end + layout.decimals);
    const missingZeroCount = Math.max(0, (layout.wholeDigits ?? 0) - end);
    const factor =
      EXTRA_LEADING_DIGIT_FACTOR ** start *
      MISSING_LEADING_ZERO_FACTOR ** missingZeroCount *
      MISSING_DECIMAL_FACTOR ** (layout.decimals - fraction.length) *
      EXTRA_TRAILING_DIGIT_FACTOR ** (digits.length - end - fraction.length) *
      (markIndex === null || markIndex === end ? 1 : IGNORED_DECIMAL_MARK_FACTOR);
    interpretations.push({
      whole: Number(digits.slice(start, end)),
      fraction,
      weight: weight * factor,
    });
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
