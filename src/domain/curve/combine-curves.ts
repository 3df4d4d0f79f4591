import { bisectLeft } from 'd3-array';

import type { Curve } from './curve';
import { buildCurve } from './curve-builder';
import { createConstantTerm, type CurveTerm } from './curve-term';

/** Merges two increasing sequences into one without duplicates. */
function mergeTimes(first: Float64Array, second: Float64Array): Float64Array {
  const firstCount = first.length;
  const secondCount = second.length;
  const merged = new Float64Array(firstCount + secondCount);
  let mergedCount = 0;
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstCount && secondIndex < secondCount) {
    const firstTime = first[firstIndex];
    const secondTime = second[secondIndex];
    merged[mergedCount++] = firstTime < secondTime ? firstTime : secondTime;
    if (firstTime <= secondTime) firstIndex++;
    if (secondTime <= firstTime) secondIndex++;
  }
  const remainder =
    firstIndex < firstCount ? first.subarray(firstIndex) : second.subarray(secondIndex);
  merged.set(remainder, mergedCount);
  return merged.subarray(0, mergedCount + remainder.length);
}

function listBreakpoints(terms: readonly CurveTerm[]): Float64Array {
  const changeTimes = terms
    .flatMap((term) => [term.zeroBefore, ...term.weights.map((weight) => weight.from)])
    .filter(Number.isFinite);
  let times: Float64Array = Float64Array.from(new Set(changeTimes)).sort();
  for (const term of terms) times = mergeTimes(times, term.curve.times);
  return times;
}

/** Adds the term's use to each segment between `edges`, and NaN where it is unknown. */
function addTerm(term: CurveTerm, edges: Float64Array, segmentMicros: Float64Array): void {
  const { weights, zeroBefore } = term;
  const { times, totalMicros, coveredMs } = term.curve;
  const segmentCount = segmentMicros.length;
  const pointCount = times.length;
  // The state of the term's current segment and weight, since an array read is slow without a JIT.
  let nextPointIndex = 0;
  let nextPointTime = times[0];
  let useMicros = NaN;
  let durationMs = NaN;
  let nextWeightIndex = 0;
  let nextWeightTime = -Infinity;
  let weight = NaN;
  let end = edges[0];

  for (let index = 0; index < segmentCount; index++) {
    const start = end;
    end = edges[index + 1];
    if (start === nextPointTime) {
      const pointIndex = nextPointIndex++;
      const isKnown =
        nextPointIndex < pointCount && coveredMs[nextPointIndex] !== coveredMs[pointIndex];
      useMicros = isKnown ? totalMicros[nextPointIndex] - totalMicros[pointIndex] : NaN;
      nextPointTime = times[nextPointIndex];
      durationMs = nextPointTime - start;
    }
    while (nextWeightTime <= start) {
      weight = weights[nextWeightIndex++].weight;
      nextWeightTime = weights.at(nextWeightIndex)?.from ?? Infinity;
    }
    if (start >= zeroBefore)
      segmentMicros[index] += useMicros * ((end - start) / durationMs) * weight;
  }
}

/** Computes Σ weight × use over the time that all terms cover. */
export function combineCurves(terms: readonly CurveTerm[]): Curve {
  const edges = listBreakpoints(terms);
  const segmentMicros = new Float64Array(Math.max(0, edges.length - 1));
  for (const term of terms) addTerm(term, edges, segmentMicros);

  // Nothing is measured before the first source is installed.
  const firstInstalledAt = Math.min(...terms.map((term) => term.zeroBefore));
  segmentMicros.fill(NaN, 0, bisectLeft(edges, firstInstalledAt));
  return buildCurve(edges, segmentMicros);
}

/** Adds curves over the time that all of them cover. */
export function sumCurves(curves: readonly Curve[]): Curve {
  if (curves.length === 1) return curves[0];
  return combineCurves(curves.map((curve) => createConstantTerm(curve, 1)));
}
