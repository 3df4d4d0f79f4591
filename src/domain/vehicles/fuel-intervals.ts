import { sum } from 'd3-array';

import { toUnits, type DecimalString, type Micros } from '../numbers/micros';
import type { FillUp } from './fill-up';

/** The driving from one full tank to the next. */
export interface FuelInterval {
  /** The full tank that starts it, any partial fills, and the full tank that ends it. */
  fillUps: FillUp[];
  /** The fuel of all `fillUps` but the first. */
  amountMicros: Micros;
  /** What that fuel cost. Null if a part of it has no price. */
  cost: number | null;
  /** Null if an odometer value of the interval contradicts its neighbor. */
  distanceMicros: Micros | null;
}

/** Tells whether the odometer at `index` of sorted `fillUps` is lower than the one before it. */
export function isOdometerDecrease(fillUps: readonly FillUp[], index: number): boolean {
  return (
    index > 0 &&
    index < fillUps.length &&
    fillUps[index].odometerMicros < fillUps[index - 1].odometerMicros
  );
}

function sumCosts(fillUps: readonly FillUp[], fallbackPrice: DecimalString | null): number | null {
  if (fallbackPrice === null && fillUps.some(({ cost }) => cost === null)) return null;
  return sum(fillUps, ({ cost, amountMicros }) =>
    cost === null ? toUnits(amountMicros) * Number(fallbackPrice) : Number(cost),
  );
}

/** If the tank is filled twice at one odometer value, as at a pump with a limit, the last fill counts. */
function endsInterval(fillUps: readonly FillUp[], index: number): boolean {
  const { isFull, odometerMicros } = fillUps[index];
  const next = fillUps.at(index + 1);
  return isFull && !(next?.isFull && next.odometerMicros === odometerMicros);
}

/** `fillUps` must be sorted. `fallbackPrice` is the unit price of those without a cost. */
export function listFuelIntervals(
  fillUps: readonly FillUp[],
  fallbackPrice: DecimalString | null,
): FuelInterval[] {
  const createInterval = (startIndex: number, endIndex: number): FuelInterval => {
    const members = fillUps.slice(startIndex, endIndex + 1);
    const refills = members.slice(1);
    // Either value of a decrease can be the wrong one.
    const hasDoubtfulOdometer =
      members.some((_, offset) => isOdometerDecrease(fillUps, startIndex + offset)) ||
      isOdometerDecrease(fillUps, endIndex + 1);
    const distanceMicros = fillUps[endIndex].odometerMicros - fillUps[startIndex].odometerMicros;
    return {
      fillUps: members,
      amountMicros: sum(refills, ({ amountMicros }) => amountMicros),
      cost: sumCosts(refills, fallbackPrice),
      distanceMicros: hasDoubtfulOdometer || distanceMicros === 0 ? null : distanceMicros,
    };
  };

  const intervals: FuelInterval[] = [];
  let startIndex: number | null = null;
  for (const [index, fillUp] of fillUps.entries()) {
    if (fillUp.followsMissed) startIndex = null;
    if (!endsInterval(fillUps, index)) continue;
    if (startIndex !== null) intervals.push(createInterval(startIndex, index));
    startIndex = index;
  }
  return intervals;
}
