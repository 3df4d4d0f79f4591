import { bisectRight } from 'd3-array';

import type { Curve } from '../curve/curve';
import { MICROS_PER_UNIT } from '../numbers/micros';
import { QUALITY } from './chart-data';

/**
 * Returns the use between each pair of `edges`, NaN where there is no data, and sets `qualities`
 * to partial wherever coverage is not complete. It equals `measureUse` for each period, but walks
 * the curve once, which years of hours require.
 */
export function measurePeriods(
  { times, totalMicros, coveredMs }: Curve,
  edges: Float64Array,
  qualities: Uint8Array,
): Float64Array {
  const edgeCount = edges.length;
  const lastPointIndex = times.length - 1;
  const values = new Float64Array(edgeCount - 1);
  let pointIndex = -1;
  let previousMicros = 0;
  let previousCoveredMs = 0;
  for (let index = 0; index < edgeCount; index++) {
    const edge = edges[index];
    if (pointIndex < lastPointIndex && times[pointIndex + 1] <= edge) {
      pointIndex++;
      if (pointIndex < lastPointIndex && times[pointIndex + 1] <= edge) {
        pointIndex = bisectRight(times, edge, pointIndex) - 1;
      }
    }

    let micros = 0;
    let edgeCoveredMs = 0;
    if (pointIndex >= 0) {
      micros = totalMicros[pointIndex];
      edgeCoveredMs = coveredMs[pointIndex];
      const elapsedMs = edge - times[pointIndex];
      if (
        elapsedMs > 0 &&
        pointIndex < lastPointIndex &&
        coveredMs[pointIndex + 1] > edgeCoveredMs
      ) {
        const segmentMs = times[pointIndex + 1] - times[pointIndex];
        micros += ((totalMicros[pointIndex + 1] - micros) * elapsedMs) / segmentMs;
        edgeCoveredMs += elapsedMs;
      }
    }

    if (index > 0) {
      const periodCoveredMs = edgeCoveredMs - previousCoveredMs;
      values[index - 1] = periodCoveredMs > 0 ? (micros - previousMicros) / MICROS_PER_UNIT : NaN;
      if (periodCoveredMs < edge - edges[index - 1]) qualities[index - 1] = QUALITY.partial;
    }
    previousMicros = micros;
    previousCoveredMs = edgeCoveredMs;
  }
  return values;
}
