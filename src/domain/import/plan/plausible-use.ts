import { pairs } from 'd3-array';

import { CurveBuilder } from '../../curve/curve-builder';
import { toUnits, type Micros } from '../../numbers/micros';
import { getPlausibleUseLimit } from '../../readings/usual-rate';
import type { Instant } from '../../time/time-range';
import { takeSample } from '../cells/cell';
import { isImported, type Point } from './counter-points';

const SAMPLE_SIZE = 300;

/** Judges `useMicros` from the end of `history` to `end`. Returns null if `history` has no use. */
export function isPlausibleUse(
  history: readonly Point[],
  useMicros: Micros,
  end: Instant,
): boolean | null {
  const builder = new CurveBuilder();
  for (const [previous, next] of pairs(takeSample(history, SAMPLE_SIZE))) {
    const stepMicros = next.valueMicros - previous.valueMicros;
    if (stepMicros >= 0 && next.takenAt > previous.takenAt)
      builder.addSegment(previous.takenAt, next.takenAt, stepMicros);
  }
  const start = history[history.length - 1].takenAt;
  const limit = getPlausibleUseLimit(builder.toCurve(), start, end - start);
  return limit === null ? null : toUnits(useMicros) <= limit;
}

/**
 * Checks the step into the first imported point and the step out of the last one, and returns the
 * first that is far above the usual rate. `points` are in time order.
 */
export function findBoundaryJump(points: readonly Point[]): [Point, Point] | null {
  for (const index of [points.findIndex(isImported), points.findLastIndex(isImported) + 1]) {
    if (index < 1 || index === points.length) continue;
    const [previous, next] = [points[index - 1], points[index]];
    const useMicros = next.valueMicros - previous.valueMicros;
    if (isPlausibleUse(points.slice(0, index), useMicros, next.takenAt) === false)
      return [previous, next];
  }
  return null;
}
