import type { ReadingSeries } from '../readings/reading-series';
import type { Curve } from './curve';
import { buildCurve } from './curve-builder';

/** Entries can overlap after a merge. The earlier one then applies, so no time counts twice. */
export function buildUsageCurve({ takenAt, endsAt, valueMicros }: ReadingSeries): Curve {
  const entryCount = takenAt.length;
  // Each entry adds its own segment, and at most one gap.
  const edges = new Float64Array(2 * entryCount + 1);
  const segmentMicros = new Float64Array(2 * entryCount).fill(NaN);
  let segmentCount = 0;
  let coveredUntil = -Infinity;
  edges[0] = coveredUntil;
  for (let index = 0; index < entryCount; index++) {
    const entryStart = takenAt[index];
    const end = endsAt[index];
    const followsGap = entryStart > coveredUntil;
    const start = followsGap ? entryStart : coveredUntil;
    if (start < end) {
      if (followsGap) edges[++segmentCount] = start;
      segmentMicros[segmentCount] = valueMicros[index] * ((end - start) / (end - entryStart));
      edges[++segmentCount] = end;
      coveredUntil = end;
    }
  }
  return buildCurve(edges.subarray(0, segmentCount + 1), segmentMicros);
}
