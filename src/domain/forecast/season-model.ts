import { sum } from 'd3-array';

import type { Curve } from '../curve/curve';
import { DependencyCache } from '../dependency-cache';
import {
  fitShapes,
  mixShapes,
  MONTHLY_DEVIATION,
  sumSquaredResiduals,
  type FittedShape,
} from './fit-shapes';
import {
  buildMonthlyValues,
  integrateRates,
  MONTH_DURATIONS_MS,
  type MonthlyValues,
} from './monthly-values';
import { listObservations, type Observation } from './observations';
import { listSeasonShapes, type SeasonKind, type SeasonShape } from './season-shapes';

/** Below this share of a typical year's use, a forecast is not shown. */
const MIN_COVERED_SHARE = 0.15;
/** The weight of the typical shapes in each month, where the same month last year has 0.5. */
const TYPICAL_SHAPE_WEIGHT = 0.15;
/** The span that shows how this year runs against earlier ones. */
const RECENT_YEARS = 0.5;
/** The part of a recent change that is expected to last. The rest is taken to be weather. */
const CHANGE_PERSISTENCE = 0.7;

interface SeasonFit {
  /** Expected use per millisecond in each calendar month. */
  rates: MonthlyValues;
  /** For each month, the share of its rate that comes from the meter's own readings of that month. */
  historyShares: MonthlyValues;
  shapes: readonly FittedShape[];
  isTooEarly: boolean;
}

export interface SeasonModel extends SeasonFit {
  /** The relative standard deviation of a month's use from one year to another. */
  variability: number;
}

/** Averages each month's own observations with the fitted typical shapes. */
function blendHistory(
  typicalShapes: readonly SeasonShape[],
  observations: readonly Observation[],
): SeasonFit {
  const shapes = fitShapes(typicalShapes, observations);
  const typicalRates = mixShapes(shapes, observations);
  const typicalMs = MONTH_DURATIONS_MS.map((durationMs) => TYPICAL_SHAPE_WEIGHT * durationMs);
  const weightedMs = [...typicalMs];
  const weightedAmounts = buildMonthlyValues((month) => typicalRates[month] * typicalMs[month]);

  for (const observation of observations) {
    const { amount, coveredMs, durationsMs } = observation;
    const weight = observation.recencyWeight;
    const typicalAmount = integrateRates(typicalRates, durationsMs);
    durationsMs.forEach((durationMs, month) => {
      // An observation that spans several months is divided among them by the typical shape.
      const sharePerMs = typicalAmount === 0 ? 1 / coveredMs : typicalRates[month] / typicalAmount;
      weightedAmounts[month] += weight * amount * sharePerMs * durationMs;
      weightedMs[month] += weight * durationMs;
    });
  }
  return {
    rates: buildMonthlyValues((month) => weightedAmounts[month] / weightedMs[month]),
    historyShares: buildMonthlyValues((month) => 1 - typicalMs[month] / weightedMs[month]),
    shapes,
    isTooEarly: sum(shapes, (shape) => shape.weight * shape.coveredShare) < MIN_COVERED_SHARE,
  };
}

/** Returns the factor that brings `earlierFit` towards the level of the `recent` observations. */
function calculateLevelFactor(earlierFit: SeasonFit, recent: readonly Observation[]): number {
  const { rates, historyShares } = earlierFit;
  const meanRate = sum(rates) / rates.length;
  let excessAmount = 0;
  let scale = 0;
  for (const { amount, coveredMs, durationsMs } of recent) {
    const expectedAmount = integrateRates(rates, durationsMs);
    const historyShare = integrateRates(historyShares, durationsMs) / coveredMs;
    excessAmount += historyShare * (amount - expectedAmount);
    // Twice the use in a summer says little about the heating season.
    scale += Math.max(expectedAmount, (expectedAmount + meanRate * coveredMs) / 2);
  }
  if (scale <= 0) return 1;
  return 1 + CHANGE_PERSISTENCE * Math.max(-1, Math.min(1, excessAmount / scale));
}

/** Starts from the typical deviation, and moves to the meter's own as its years repeat. */
function estimateVariability(rates: MonthlyValues, observations: readonly Observation[]): number {
  // The latest year dominates `rates`, so its own residuals would understate the deviation.
  const earlierYears = observations.filter((item) => item.ageYears >= 1);
  const squaredTotal = MONTHLY_DEVIATION ** 2 + sumSquaredResiduals(rates, earlierYears);
  const ownDeviation = Math.sqrt(
    squaredTotal / (1 + sum(earlierYears, (item) => item.evidenceWeight)),
  );
  return (ownDeviation + MONTHLY_DEVIATION) / 2;
}

function fitSeasonModel(curve: Curve, kind: SeasonKind, timeZone: string): SeasonModel {
  const shapes = listSeasonShapes(kind, timeZone);
  const observations = listObservations(curve, timeZone);
  const recent = observations.filter((item) => item.ageYears < RECENT_YEARS);
  const earlier = observations.filter((item) => item.ageYears >= RECENT_YEARS);
  const levelFactor = calculateLevelFactor(blendHistory(shapes, earlier), recent);
  const adjusted = earlier.map((item) => ({ ...item, amount: item.amount * levelFactor }));
  const fit = blendHistory(shapes, [...adjusted, ...recent]);
  return { ...fit, variability: estimateVariability(fit.rates, observations) };
}

const modelCache = new DependencyCache<SeasonModel>();

export function getSeasonModel(curve: Curve, kind: SeasonKind, timeZone: string): SeasonModel {
  return modelCache.getOrCompute(curve, kind, [timeZone], () =>
    fitSeasonModel(curve, kind, timeZone),
  );
}
