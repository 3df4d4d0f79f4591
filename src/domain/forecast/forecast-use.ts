import { bisectRight, mean, sum } from 'd3-array';

import { measureUse, type Curve } from '../curve/curve';
import type { TimeRange } from '../time/time-range';
import {
  buildMonthlyValues,
  integrateRates,
  splitByMonth,
  type MonthlyValues,
} from './monthly-values';
import { getSeasonModel, type SeasonModel } from './season-model';
import type { SeasonKind } from './season-shapes';

/** 80% of a normal distribution lies within this many standard deviations. */
const Z_SCORE_80 = 1.28;
/** The relative standard deviation of estimated use in months without own history. */
const DEVIATION_WITHOUT_HISTORY = 0.22;
/** The ratio of a normal distribution's standard deviation to its mean absolute deviation. */
const DEVIATION_PER_MEAN_DISTANCE = Math.sqrt(Math.PI / 2);

export interface UseForecast {
  /** Measured plus estimated use, in the curve's unit. */
  total: number;
  /** The 80% range of `total`. */
  low: number;
  high: number;
  /** The time that the curve does not cover. At 0, `total` is wholly measured. */
  estimatedMs: number;
  /** True if the curve covers too little of a year for an estimate to be shown. */
  isTooEarly: boolean;
}

/** Combines ordinary variation with the disagreement between the shapes that still fit. */
function calculateDeviation(model: SeasonModel, durationsMs: MonthlyValues): number {
  const { rates, historyShares, shapes, variability } = model;
  const meanRate = mean(rates, Math.abs) ?? 0;
  const deviationRates = buildMonthlyValues((month) => {
    const share = historyShares[month];
    const deviation = share * variability + (1 - share) * DEVIATION_WITHOUT_HISTORY;
    return (deviation * (Math.abs(rates[month]) + meanRate)) / 2;
  });

  const unobservedMs = durationsMs.map(
    (durationMs, month) => durationMs * (1 - historyShares[month]),
  );
  const amounts = shapes.map((shape) => integrateRates(shape.rates, unobservedMs));
  const meanAmount = sum(shapes, (shape, index) => shape.weight * amounts[index]);
  // Unlike a variance, the mean distance is not dominated by an unlikely shape that lies far off.
  const meanDistance = sum(
    shapes,
    (shape, index) => shape.weight * Math.abs(amounts[index] - meanAmount),
  );
  return Math.hypot(
    integrateRates(deviationRates, durationsMs),
    DEVIATION_PER_MEAN_DISTANCE * meanDistance,
  );
}

/** Returns the use in `range`: measured where the curve covers it, and estimated everywhere else. */
export function forecastUse(
  curve: Curve,
  kind: SeasonKind,
  timeZone: string,
  range: TimeRange,
): UseForecast {
  const model = getSeasonModel(curve, kind, timeZone);
  const uncoveredMs = buildMonthlyValues(() => 0);
  for (const slice of splitByMonth(range, timeZone)) {
    uncoveredMs[slice.monthIndex] += slice.end - slice.start - measureUse(curve, slice).coveredMs;
  }
  const measuredAmount = measureUse(curve, range).amount;
  const total = measuredAmount + integrateRates(model.rates, uncoveredMs);
  const margin = Z_SCORE_80 * calculateDeviation(model, uncoveredMs);
  const canDecrease = model.rates.some((rate) => rate < 0);
  return {
    total,
    low: canDecrease ? total - margin : Math.max(measuredAmount, total - margin),
    high: total + margin,
    estimatedMs: sum(uncoveredMs),
    isTooEarly: model.isTooEarly,
  };
}

/** Returns the use that the points up to `historyEnd` predict for `range`, ignoring later ones. */
export function forecastFromEarlierUse(
  curve: Curve,
  kind: SeasonKind,
  timeZone: string,
  range: TimeRange,
  historyEnd = range.start,
): UseForecast {
  const pointCount = bisectRight(curve.times, historyEnd);
  const earlierCurve = {
    times: curve.times.subarray(0, pointCount),
    totalMicros: curve.totalMicros.subarray(0, pointCount),
    coveredMs: curve.coveredMs.subarray(0, pointCount),
  };
  return forecastUse(earlierCurve, kind, timeZone, range);
}
