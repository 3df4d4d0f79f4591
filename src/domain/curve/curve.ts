import { findUpperBound } from '../numbers/binary-search';
import { toUnits } from '../numbers/micros';
import type { Instant, TimeRange } from '../time/time-range';

/**
 * Cumulative use over time: linear between points, unknown outside them and in gaps.
 * The arrays have equal length, and `times` increases strictly.
 */
export interface Curve {
  readonly times: Float64Array;
  /** Use since the first point. Constant across a gap. */
  readonly totalMicros: Float64Array;
  /** Time with known use since the first point. Constant across a gap, and only there. */
  readonly coveredMs: Float64Array;
}

export type Coverage = 'complete' | 'partial' | 'none';

export interface Use {
  /** In the meter's unit, unrounded. Meaningless if `coverage` is `none`. */
  amount: number;
  coveredMs: number;
  coverage: Coverage;
}

export const EMPTY_CURVE: Curve = {
  times: new Float64Array(),
  totalMicros: new Float64Array(),
  coveredMs: new Float64Array(),
};

/** Spans the first to the last point. Null for an empty curve. */
export function getCurveRange({ times }: Curve): TimeRange | null {
  return times.length > 0 ? { start: times[0], end: times[times.length - 1] } : null;
}

/** Tells whether use is unknown between the points at `index` and `index + 1`. */
export function isGap({ coveredMs }: Curve, index: number): boolean {
  return coveredMs[index] === coveredMs[index + 1];
}

function sampleCurve(curve: Curve, instant: Instant): { totalMicros: number; coveredMs: number } {
  const { times, totalMicros, coveredMs } = curve;
  const index = findUpperBound(times, instant) - 1;
  if (index < 0) return { totalMicros: 0, coveredMs: 0 };
  if (index === times.length - 1 || isGap(curve, index)) {
    return { totalMicros: totalMicros[index], coveredMs: coveredMs[index] };
  }
  const elapsedMs = instant - times[index];
  const segmentMicros = totalMicros[index + 1] - totalMicros[index];
  const segmentMs = times[index + 1] - times[index];
  return {
    totalMicros: totalMicros[index] + (segmentMicros * elapsedMs) / segmentMs,
    coveredMs: coveredMs[index] + elapsedMs,
  };
}

function classifyCoverage(coveredMs: number, range: TimeRange): Coverage {
  if (coveredMs <= 0) return 'none';
  return coveredMs < range.end - range.start ? 'partial' : 'complete';
}

/** The one question that charts, trends, bills, forecasts and exports ask of a meter. */
export function measureUse(curve: Curve, range: TimeRange): Use {
  const start = sampleCurve(curve, range.start);
  const end = sampleCurve(curve, range.end);
  const coveredMs = end.coveredMs - start.coveredMs;
  return {
    amount: toUnits(end.totalMicros - start.totalMicros),
    coveredMs,
    coverage: classifyCoverage(coveredMs, range),
  };
}
