import { sum } from 'd3-array';

import { buildMonthlyValues, integrateRates, type MonthlyValues } from './monthly-values';
import type { Observation } from './observations';
import type { SeasonShape } from './season-shapes';

/** How far one month's use typically deviates from the shape that suits the household. */
export const MONTHLY_DEVIATION = 0.15;

export interface FittedShape {
  /** Use per millisecond in each month, scaled to a yearly total of 1. */
  unitRates: MonthlyValues;
  /** Use per millisecond in each month, scaled to the meter's observations. */
  rates: MonthlyValues;
  /** The share of the shape's year that the observations cover; above 1 for several years. */
  coveredShare: number;
  /** The weights of all fitted shapes sum to 1. */
  weight: number;
}

function scaleRates(rates: MonthlyValues, observations: readonly Observation[]): MonthlyValues {
  const amount = sum(observations, (item) => item.recencyWeight * item.amount);
  const share = sum(
    observations,
    (item) => item.recencyWeight * integrateRates(rates, item.durationsMs),
  );
  return rates.map((rate) => (share > 0 ? (rate * amount) / share : 0));
}

/** Sums the squared relative residuals of the observations, each with its evidence weight. */
export function sumSquaredResiduals(
  rates: MonthlyValues,
  observations: readonly Observation[],
): number {
  const meanRate =
    sum(observations, (item) => Math.abs(item.amount)) /
    sum(observations, (item) => item.coveredMs);
  if (!(meanRate > 0)) return 0;
  return sum(observations, (item) => {
    const expectedAmount = integrateRates(rates, item.durationsMs);
    // The mean keeps a summer month near zero from dominating the fit.
    const scale = (Math.abs(expectedAmount) + meanRate * item.coveredMs) / 2;
    return item.evidenceWeight * ((item.amount - expectedAmount) / scale) ** 2;
  });
}

/** Scales each shape to the observations, and weights it by its prior and its Gaussian likelihood. */
export function fitShapes(
  shapes: readonly SeasonShape[],
  observations: readonly Observation[],
): FittedShape[] {
  const scaledRates = shapes.map((shape) => scaleRates(shape.rates, observations));
  const misfits = scaledRates.map(
    (rates) => sumSquaredResiduals(rates, observations) / MONTHLY_DEVIATION ** 2,
  );
  const leastMisfit = Math.min(...misfits);
  const weights = shapes.map(
    (shape, index) => shape.priorWeight * Math.exp((leastMisfit - misfits[index]) / 2),
  );
  return shapes.map((shape, index) => ({
    unitRates: shape.rates,
    rates: scaledRates[index],
    coveredShare: sum(observations, (item) => integrateRates(shape.rates, item.durationsMs)),
    weight: weights[index] / sum(weights),
  }));
}

/**
 * Mixes the shapes by their weights, and then scales the mix to the observations. Averaging the
 * scaled shapes instead would let the one with the quietest summer inflate the whole winter.
 */
export function mixShapes(
  shapes: readonly FittedShape[],
  observations: readonly Observation[],
): MonthlyValues {
  const rates = buildMonthlyValues((month) =>
    sum(shapes, (shape) => shape.weight * shape.unitRates[month]),
  );
  return scaleRates(rates, observations);
}
