import type { Instant } from '../time/time-range';
import { isGap, type Curve } from './curve';
import { CurveBuilder } from './curve-builder';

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

/** Merges two increasing sequences into one without duplicates. */
function mergeTimes(first: ArrayLike<number>, second: ArrayLike<number>): Float64Array {
  const merged = new Float64Array(first.length + second.length);
  let mergedCount = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < first.length || secondIndex < second.length) {
    const firstTime = firstIndex < first.length ? first[firstIndex] : Infinity;
    const secondTime = secondIndex < second.length ? second[secondIndex] : Infinity;
    merged[mergedCount++] = firstTime < secondTime ? firstTime : secondTime;
    if (firstTime <= secondTime) firstIndex++;
    if (secondTime <= firstTime) secondIndex++;
  }
  return merged.subarray(0, mergedCount);
}

function listBreakpoints(terms: readonly CurveTerm[]): Float64Array {
  const changeTimes = terms
    .flatMap((term) => [term.zeroBefore, ...term.weights.map((weight) => weight.from)])
    .filter(Number.isFinite);
  let times: Float64Array = Float64Array.from(new Set(changeTimes)).sort();
  for (const term of terms) times = mergeTimes(times, term.curve.times);
  return times;
}

/** Adds the term's use to each segment between `times`, and NaN where it is unknown. */
function addTerm(term: CurveTerm, times: Float64Array, segmentMicros: Float64Array): void {
  const { curve, weights, zeroBefore } = term;
  let pointIndex = -1;
  let weightIndex = 0;
  for (let index = 0; index < segmentMicros.length; index++) {
    const start = times[index];
    if (curve.times[pointIndex + 1] === start) pointIndex++;
    while (weightIndex + 1 < weights.length && weights[weightIndex + 1].from <= start)
      weightIndex++;
    if (start < zeroBefore) continue;

    if (pointIndex < 0 || pointIndex === curve.times.length - 1 || isGap(curve, pointIndex)) {
      segmentMicros[index] = NaN;
      continue;
    }
    const share =
      (times[index + 1] - start) / (curve.times[pointIndex + 1] - curve.times[pointIndex]);
    const useMicros = curve.totalMicros[pointIndex + 1] - curve.totalMicros[pointIndex];
    segmentMicros[index] += useMicros * share * weights[weightIndex].weight;
  }
}

/** Computes Σ weight × use over the time that all terms cover. */
export function combineCurves(terms: readonly CurveTerm[]): Curve {
  const times = listBreakpoints(terms);
  const segmentMicros = new Float64Array(Math.max(0, times.length - 1));
  for (const term of terms) addTerm(term, times, segmentMicros);

  // Nothing is measured before the first source is installed.
  const firstInstalledAt = Math.min(...terms.map((term) => term.zeroBefore));
  const builder = new CurveBuilder();
  for (let index = 0; index < segmentMicros.length; index++) {
    if (times[index] >= firstInstalledAt && !Number.isNaN(segmentMicros[index])) {
      builder.addSegment(times[index], times[index + 1], segmentMicros[index]);
    }
  }
  return builder.toCurve();
}

/** Adds curves over the time that all of them cover. */
export function sumCurves(curves: readonly Curve[]): Curve {
  if (curves.length === 1) return curves[0];
  const weights = [{ from: -Infinity, weight: 1 }];
  return combineCurves(curves.map((curve) => ({ curve, weights, zeroBefore: -Infinity })));
}
