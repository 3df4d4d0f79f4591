import { bisectRight } from 'd3-array';

import { intersectRanges, type TimeRange } from '../time/time-range';
import { getCurveRange, isGap, measureUse, type Curve } from './curve';

function listCoveredRanges(curve: Curve, range: TimeRange): TimeRange[] {
  const curveRange = getCurveRange(curve);
  const overlap = curveRange && intersectRanges(curveRange, range);
  if (!overlap) return [];
  if (measureUse(curve, overlap).coverage === 'complete') return [overlap];

  const { times } = curve;
  const ranges: TimeRange[] = [];
  let { start } = overlap;
  for (let index = bisectRight(times, start) - 1; times[index] < overlap.end; index++) {
    if (!isGap(curve, index)) continue;
    ranges.push({ start, end: times[index] });
    start = times[index + 1];
  }
  ranges.push({ start, end: overlap.end });
  return ranges.filter((covered) => covered.start < covered.end);
}

/** Lists the parts of `range` in which all `curves` have data, in time order. */
export function listCommonRanges(curves: readonly Curve[], range: TimeRange): TimeRange[] {
  let ranges = [range];
  for (const curve of curves) ranges = ranges.flatMap((part) => listCoveredRanges(curve, part));
  return ranges;
}
