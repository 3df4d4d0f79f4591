import type { ReadingSeries } from '../readings/reading-series';
import type { Curve } from './curve';
import { CurveBuilder } from './curve-builder';

/** Entries can overlap after a merge. The earlier one then applies, so no time counts twice. */
export function buildUsageCurve({ takenAt, endsAt, valueMicros }: ReadingSeries): Curve {
  const builder = new CurveBuilder();
  let coveredUntil = -Infinity;
  for (let index = 0; index < takenAt.length; index++) {
    const start = Math.max(takenAt[index], coveredUntil);
    const end = endsAt[index];
    if (start < end) {
      const share = (end - start) / (end - takenAt[index]);
      builder.addSegment(start, end, valueMicros[index] * share);
      coveredUntil = end;
    }
  }
  return builder.toCurve();
}
