import { bisectCenter, pairs } from 'd3-array';

import { getCurveRange, measureUse, type Curve } from '../curve/curve';
import { YEAR_MS } from '../time/time-range';
import { buildMonthlyValues, splitByMonth, type MonthlyValues } from './monthly-values';

const MAX_HISTORY_MS = 6 * YEAR_MS;

/** The measured use between two points of a curve. */
export interface Observation {
  amount: number;
  coveredMs: number;
  /** The covered time in each calendar month. */
  durationsMs: MonthlyValues;
  /** From the middle of the observation to the end of the curve. */
  ageYears: number;
  /** Each year counts half as much as the one after it. */
  recencyWeight: number;
  /** `recencyWeight`, reduced for an observation shorter than a month. */
  evidenceWeight: number;
}

/**
 * Splits the curve at the points nearest to each month's start. Splitting between points would
 * make interpolation look like evidence: yearly readings would prove that heating has no season.
 */
export function listObservations(curve: Curve, timeZone: string): Observation[] {
  const curveRange = getCurveRange(curve);
  if (!curveRange) return [];
  const historyStart = Math.max(curveRange.start, curveRange.end - MAX_HISTORY_MS);
  const boundaries = splitByMonth({ start: historyStart, end: curveRange.end }, timeZone).map(
    (month) => curve.times[bisectCenter(curve.times, month.start)],
  );

  return pairs([...new Set([...boundaries, curveRange.end])]).flatMap(([start, end]) => {
    const { amount, coveredMs } = measureUse(curve, { start, end });
    if (coveredMs === 0) return [];
    const durationsMs = buildMonthlyValues(() => 0);
    for (const slice of splitByMonth({ start, end }, timeZone)) {
      durationsMs[slice.monthIndex] += measureUse(curve, slice).coveredMs;
    }
    const ageYears = (curveRange.end - (start + end) / 2) / YEAR_MS;
    const recencyWeight = 0.5 ** ageYears;
    const evidenceWeight = recencyWeight * Math.min(1, (12 * coveredMs) / YEAR_MS);
    return { amount, coveredMs, durationsMs, ageYears, recencyWeight, evidenceWeight };
  });
}
