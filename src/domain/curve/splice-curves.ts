import { bisectRight } from 'd3-array';

import type { TimeRange } from '../time/time-range';
import { isGap, type Curve } from './curve';
import { CurveBuilder } from './curve-builder';

/** Returns a curve that follows each part's `curve` in its `range`. The ranges are in time order. */
export function spliceCurves(parts: readonly { curve: Curve; range: TimeRange }[]): Curve {
  const builder = new CurveBuilder();
  for (const { curve, range } of parts) {
    const { times, totalMicros } = curve;
    const firstIndex = Math.max(0, bisectRight(times, range.start) - 1);
    for (let index = firstIndex; index < times.length - 1 && times[index] < range.end; index++) {
      if (isGap(curve, index)) continue;
      const start = Math.max(times[index], range.start);
      const end = Math.min(times[index + 1], range.end);
      const share = (end - start) / (times[index + 1] - times[index]);
      builder.addSegment(start, end, (totalMicros[index + 1] - totalMicros[index]) * share);
    }
  }
  return builder.toCurve();
}
