import { median } from 'd3-array';

import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import type { FillUp } from './fill-up';
import type { FuelEconomy } from './fuel-economy';
import { buildVehicleLog, findFillUpEconomy, getVehicleLog } from './vehicle-log';

/** One unrecorded fill-up about halves the calculated use. */
const MAX_USUAL_FACTOR = 1.7;
const MIN_COMPARED_INTERVAL_COUNT = 2;

export type FillUpProblem =
  | { type: 'lowerThanPrevious' | 'higherThanNext' | 'duplicate'; neighbor: FillUp }
  | { type: 'unusuallyLow' | 'unusuallyHigh'; economy: FuelEconomy };

function findOdometerProblem(others: readonly FillUp[], fillUp: FillUp): FillUpProblem | null {
  const { purchasedAt, odometerMicros, amountMicros } = fillUp;
  const duplicate = others.find(
    (other) => other.odometerMicros === odometerMicros && other.amountMicros === amountMicros,
  );
  if (duplicate) return { type: 'duplicate', neighbor: duplicate };

  const previous = others.findLast((other) => other.purchasedAt < purchasedAt);
  if (previous && odometerMicros < previous.odometerMicros)
    return { type: 'lowerThanPrevious', neighbor: previous };
  const next = others.find((other) => other.purchasedAt > purchasedAt);
  return next && odometerMicros > next.odometerMicros
    ? { type: 'higherThanNext', neighbor: next }
    : null;
}

function findEconomyProblem(
  meter: Meter,
  others: readonly FillUp[],
  fillUp: FillUp,
): FillUpProblem | null {
  const log = buildVehicleLog(meter, [...others, fillUp]);
  const economy = findFillUpEconomy(log, fillUp.id);
  const otherUses = others.flatMap(({ id }) => findFillUpEconomy(log, id)?.usePerDistance ?? []);
  if (!economy || otherUses.length < MIN_COMPARED_INTERVAL_COUNT) return null;

  const ratio = economy.usePerDistance / (median(otherUses) ?? NaN);
  if (ratio > MAX_USUAL_FACTOR) return { type: 'unusuallyHigh', economy };
  return ratio < 1 / MAX_USUAL_FACTOR ? { type: 'unusuallyLow', economy } : null;
}

/** Checks a new or edited fill-up against the vehicle's other ones. */
export function findFillUpProblem(
  household: Household,
  meter: Meter,
  fillUp: FillUp,
): FillUpProblem | null {
  const others = getVehicleLog(household, meter).fillUps.filter(({ id }) => id !== fillUp.id);
  return findOdometerProblem(others, fillUp) ?? findEconomyProblem(meter, others, fillUp);
}
