import { pairs } from 'd3-array';

import { CurveBuilder } from '../../curve/curve-builder';
import { toUnits, type Micros } from '../../numbers/micros';
import { getPlausibleUseLimit } from '../../readings/usual-rate';
import type { Instant } from '../../time/time-range';
import { takeSample } from '../cells/cell';
import type { Point } from './counter-points';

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
