import { bisectRight } from 'd3-array';

import { isGap, type Curve } from '../curve/curve';
import { getTariffCurve } from '../curve/meter-curve';
import { DependencyCache } from '../dependency-cache';
import { listTariffs, type Meter } from '../meters/meter';
import { listRealMeters } from '../meters/meter-graph';
import type { PeriodUnit } from '../time/periods';
import { HOUR_MS, type TimeRange } from '../time/time-range';
import { NOMINAL_PERIOD_MS, type ChartContext } from './chart-context';
import { QUALITY } from './chart-data';

/** Leaves room for readings that are a little late. */
const MAX_GAP_PERIODS = 1.5;

const gapCache = new DependencyCache<TimeRange[]>();

function listCurveGaps(curve: Curve): TimeRange[] {
  return gapCache.getOrCompute(curve, 'gaps', [], () => {
    const { times } = curve;
    const gaps: TimeRange[] = [];
    for (let index = 0, segmentCount = times.length - 1; index < segmentCount; index++) {
      if (times[index + 1] - times[index] > HOUR_MS && !isGap(curve, index)) {
        gaps.push({ start: times[index], end: times[index + 1] });
      }
    }
    return gaps;
  });
}

/**
 * Lists the time between two readings that `isLong` accepts, in order and without overlaps. Use
 * in that time is interpolated. Gaps of up to an hour are never long.
 */
export function listLongGaps(
  { household, subject }: ChartContext,
  isLong: (gap: TimeRange) => boolean,
  meters: readonly Meter[] = subject.meters,
): TimeRange[] {
  const gaps = listRealMeters(household, meters)
    .flatMap((meter) =>
      listTariffs(meter).map((tariff) => getTariffCurve(household, meter, tariff)),
    )
    .flatMap((curve) => listCurveGaps(curve).filter(isLong))
    .sort((first, second) => first.start - second.start);
  const mergedGaps: TimeRange[] = [];
  for (const gap of gaps) {
    const previous = mergedGaps.at(-1);
    if (previous && gap.start <= previous.end) previous.end = Math.max(previous.end, gap.end);
    else mergedGaps.push({ ...gap });
  }
  return mergedGaps;
}

/** Lists the gaps that are too long to tell one period of `unit` from the next. */
export function listGapsSpanning(
  context: ChartContext,
  unit: PeriodUnit,
  meters?: readonly Meter[],
): TimeRange[] {
  const maxGapMs = MAX_GAP_PERIODS * NOMINAL_PERIOD_MS[unit];
  return listLongGaps(context, (gap) => gap.end - gap.start > maxGapMs, meters);
}

/** Raises `qualities` to estimated for each period of which a gap takes more than `maxShare`. */
export function markEstimatedPeriods(
  qualities: Uint8Array,
  edges: Float64Array,
  gaps: readonly TimeRange[],
  maxShare: number,
): void {
  for (const { start, end } of gaps) {
    const firstIndex = Math.max(0, bisectRight(edges, start) - 1);
    for (let index = firstIndex; index < qualities.length && edges[index] < end; index++) {
      const overlapMs = Math.min(end, edges[index + 1]) - Math.max(start, edges[index]);
      if (overlapMs > maxShare * (edges[index + 1] - edges[index])) {
        qualities[index] = Math.max(qualities[index], QUALITY.estimated);
      }
    }
  }
}
