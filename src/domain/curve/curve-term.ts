import { intersectRanges, type Instant, type TimeRange } from '../time/time-range';
import { measureUse, type Curve } from './curve';

export interface DatedWeight {
  from: Instant;
  weight: number;
}

export interface CurveTerm {
  curve: Curve;
  /** In time order; the first is from -Infinity. */
  weights: readonly DatedWeight[];
  /** Before this instant the term is zero instead of unknown. */
  zeroBefore: Instant;
}

export function createConstantTerm(curve: Curve, weight: number): CurveTerm {
  return { curve, weights: [{ from: -Infinity, weight }], zeroBefore: -Infinity };
}

/** Splits `range` wherever the weight changes. */
export function listWeightedRanges(
  weights: readonly DatedWeight[],
  range: TimeRange,
): (TimeRange & { weight: number })[] {
  return weights.flatMap(({ from, weight }, index) => {
    const end = weights.at(index + 1)?.from ?? Infinity;
    const overlap = intersectRanges(range, { start: from, end });
    return overlap ? { ...overlap, weight } : [];
  });
}

/** Returns weight × use in `range` without building a curve. NaN if a part of it is unknown. */
export function measureTerm({ curve, weights, zeroBefore }: CurveTerm, range: TimeRange): number {
  const installedRange = { start: Math.max(range.start, zeroBefore), end: range.end };
  let total = 0;
  for (const part of listWeightedRanges(weights, installedRange)) {
    const { amount, coverage } = measureUse(curve, part);
    total += coverage === 'complete' ? amount * part.weight : NaN;
  }
  return total;
}
