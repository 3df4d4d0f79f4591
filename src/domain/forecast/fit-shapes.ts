import { sum } from 'd3-array';

import { buildMonthlyValues, integrateRates, YEAR_MS, type MonthlyValues } from './monthly-values';
import { getRecencyWeight, type Observation } from './observations';
import type { SeasonShape } from './season-shapes';

/** How far one month's use typically deviates from the shape that suits the household. */
const MONTHLY_DEVIATION = 0.2;

export interface FittedShape {
  /** Use per millisecond in each month, scaled to the meter's observations. */
  rates: MonthlyValues;
  /** The share of the shape's year that the observations cover; above 1 for several years. */
  coveredShare: number;
  /** The weights of all fitted shapes sum to 1. */
  weight: number;
}

function scaleRates(rates: MonthlyValues, observations: readonly Observation[]): MonthlyValues {
  const amount = sum(observations, (item) => getRecencyWeight(item) * item.amount);
  const share = sum(
    observations,
    (item) => getRecencyWeight(item) * integrateRates(rates, item.durationsMs),
  );
  return rates.map((rate) => (share > 0 ? (rate * amount) / share : 0));
}

/** Sums the squared relative residuals. An observation shorter than a month counts in part. */
function measureMisfit(rates: MonthlyValues, observations: readonly Observation[]): number {
  const meanRate =
    sum(observations, (item) => Math.abs(item.amount)) /
    sum(observations, (item) => item.coveredMs);
  if (!(meanRate > 0)) return 0;
  return sum(observations, (item) => {
    const expectedAmount = integrateRates(rates, item.durationsMs);
    // The mean keeps a summer month near zero from dominating the fit.
    const scale = (Math.abs(expectedAmount) + meanRate * item.coveredMs) / 2;
    const weight = getRecencyWeight(item) * Math.min(1, (12 * item.coveredMs) / YEAR_MS);
    return weight * ((item.amount - expectedAmount) / scale / MONTHLY_DEVIATION) ** 2;
  });
}

/** Scales each shape to the observations, and weights it by its prior and its Gaussian likelihood. */
export function fitShapes(
  shapes: readonly SeasonShape[],
  observations: readonly Observation[],
): FittedShape[] {
  const scaledRates = shapes.map((shape) => scaleRates(shape.rates, observations));
  const misfits = scaledRates.map((rates) => measureMisfit(rates, observations));
  const leastMisfit = Math.min(...misfits);
  const weights = shapes.map(
    (shape, index) => shape.priorWeight * Math.exp((leastMisfit - misfits[index]) / 2),
  );
  return shapes.map((shape, index) => ({
    rates: scaledRates[index],
    coveredShare: sum(observations, (item) => integrateRates(shape.rates, item.durationsMs)),
    weight: weights[index] / sum(weights),
  }));
}

export function averageShapes(shapes: readonly FittedShape[]): MonthlyValues {
  return buildMonthlyValues((month) => sum(shapes, (shape) => shape.weight * shape.rates[month]));
}
