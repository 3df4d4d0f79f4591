import { bisectRight } from 'd3-array';

import { measureUse, type Curve } from '../curve/curve';
import { DependencyCache } from '../dependency-cache';
import { forecastFromEarlierUse } from '../forecast/forecast-use';
import type { MeterKind } from '../meters/meter';
import { DAY_MS, YEAR_MS, type TimeRange } from '../time/time-range';

/** A week, with tolerance for the time of day. Single days vary too much to be assessed. */
const MIN_RANGE_MS = 6.25 * DAY_MS;
/** With frequent readings, the first days of a leak would otherwise raise its own forecast. */
const MIN_HISTORY_AGE_MS = 21 * DAY_MS;
/** Use must exceed the forecast by this factor… */
const MIN_USE_RATIO = 1.5;
/** …and by this many times the margin of the forecast's 80% range. */
const MIN_MARGIN_COUNT = 2;
/** The shortest duration for which the forecast's margin holds. */
const MARGIN_DURATION_MS = 28 * DAY_MS;
/** Widens the margin of a shorter range. Independent weeks would give 0.5, but weather persists. */
const MARGIN_EXPONENT = 0.25;

export interface Excess {
  range: TimeRange;
  amount: number;
  expectedAmount: number;
  /** The additional use in a year, if the excess continues. */
  annualExcess: number;
}

/** Returns the shortest range of at least `MIN_RANGE_MS` from a point to the last point. */
function findLatestRange({ times }: Curve): TimeRange | null {
  const end = times.at(-1);
  if (end === undefined) return null;
  const startIndex = bisectRight(times, end - MIN_RANGE_MS) - 1;
  return startIndex < 0 ? null : { start: times[startIndex], end };
}

function calculateExcess(curve: Curve, kind: MeterKind, timeZone: string): Excess | null {
  const range = findLatestRange(curve);
  if (!range) return null;
  const { amount, coverage } = measureUse(curve, range);
  const historyEnd = Math.min(range.start, range.end - MIN_HISTORY_AGE_MS);
  const forecast = forecastFromEarlierUse(curve, kind, timeZone, range, historyEnd);
  if (coverage !== 'complete' || forecast.isTooEarly || forecast.total < 0) return null;
  // A history of no use predicts nothing about a first winter, but water that starts to run may leak.
  if (forecast.high === 0 && kind !== 'water') return null;

  const durationMs = range.end - range.start;
  const expectedAmount = forecast.total;
  const excessAmount = amount - expectedAmount;
  const marginScale = Math.max(1, MARGIN_DURATION_MS / durationMs) ** MARGIN_EXPONENT;
  const margin = (forecast.high - expectedAmount) * marginScale;
  if (amount <= MIN_USE_RATIO * expectedAmount || excessAmount <= MIN_MARGIN_COUNT * margin)
    return null;

  // A leak continues at a constant rate, and a heating fault in proportion to the season. The
  // cause is unknown, so the larger share, which gives the smaller projection, applies.
  const year = { start: range.start, end: range.start + YEAR_MS };
  const annualAmount = forecastFromEarlierUse(curve, kind, timeZone, year, historyEnd).total;
  const seasonalShare = annualAmount > 0 ? expectedAmount / annualAmount : 0;
  const annualExcess = excessAmount / Math.max(durationMs / YEAR_MS, seasonalShare);
  return { range, amount, expectedAmount, annualExcess };
}

const excessCache = new DependencyCache<Excess | null>();

/** Returns the latest use if it is well above what the earlier use and the season predict. */
export function detectExcess(curve: Curve, kind: MeterKind, timeZone: string): Excess | null {
  return excessCache.getOrCompute(curve, kind, [timeZone], () =>
    calculateExcess(curve, kind, timeZone),
  );
}
