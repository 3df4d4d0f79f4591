import { bisectCenter, max } from 'd3-array';

import { getCurveRange, measureUse } from '../curve/curve';
import { getMeterCurve, getTariffCurve } from '../curve/meter-curve';
import { getSeries, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { listRealCounters, type RealCounter } from '../meters/meter-graph';
import { DAY_MS, type Instant, type TimeRange } from '../time/time-range';
import { listIncludedCounters } from './cost-meters';

/** A reading this close to a date counts as a reading for it, so nothing is marked as estimated. */
const READING_TOLERANCE_MS = 3 * DAY_MS;

/** Asks the real counters, because a virtual meter's curve also has points where a factor changes. */
export function hasReadingsNearEdges(
  household: Household,
  meter: Meter,
  range: TimeRange,
  toleranceMs = READING_TOLERANCE_MS,
): boolean {
  return listIncludedCounters(household, meter).every((counter) => {
    const { times } = getTariffCurve(household, counter.meter, counter.tariff);
    return [range.start, range.end].every(
      (edge) => Math.abs(times[bisectCenter(times, edge)] - edge) <= toleranceMs,
    );
  });
}

export function hasUncoveredDays(household: Household, meter: Meter, range: TimeRange): boolean {
  const { coveredMs } = measureUse(getMeterCurve(household, meter), range);
  return range.end - range.start - coveredMs > READING_TOLERANCE_MS;
}

/** Tells whether the use in `range` rests on a forecast or on interpolation far from a reading. */
export function isUseEstimated(household: Household, meter: Meter, range: TimeRange): boolean {
  return (
    hasUncoveredDays(household, meter, range) || !hasReadingsNearEdges(household, meter, range)
  );
}

function getFirstReadingTime(household: Household, { meter, tariff }: RealCounter): Instant {
  return getSeries(household, meter.id, tariff).takenAt.at(0) ?? Infinity;
}

/** Returns the part of `period` before the meter's first reading, or null if there is none. */
export function findMissingStart(
  household: Household,
  meter: Meter,
  period: TimeRange,
): TimeRange | null {
  // A single reading gives no curve yet.
  const firstTime =
    getCurveRange(getMeterCurve(household, meter))?.start ??
    max(listIncludedCounters(household, meter), (counter) =>
      getFirstReadingTime(household, counter),
    );
  if (firstTime === undefined || firstTime - period.start <= READING_TOLERANCE_MS) return null;
  return { start: period.start, end: Math.min(firstTime, period.end) };
}

/** Returns the real meter behind `meter` whose readings begin after `instant`. */
export function findMeterUnreadAt(
  household: Household,
  meter: Meter,
  instant: Instant,
): Meter | undefined {
  return listRealCounters(household, meter).find(
    (counter) => getFirstReadingTime(household, counter) - instant > READING_TOLERANCE_MS,
  )?.meter;
}
