import { sum } from 'd3-array';

import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import { getDistanceUnit } from './distance-unit';
import type { FuelInterval } from './fuel-intervals';

const LITRES_PER_IMPERIAL_GALLON = 4.54609;

export interface FuelEconomy {
  /** In the vehicle's distance unit. */
  distance: number;
  /** The fuel for one unit of distance, in the meter's unit. */
  usePerDistance: number;
  /** The cost of one unit of distance, over the intervals that have a price. */
  costPerDistance: number | null;
}

/** Weights `intervals` by their distance. Null if none of them has one. */
export function calculateFuelEconomy(intervals: readonly FuelInterval[]): FuelEconomy | null {
  const sumDistances = (items: readonly FuelInterval[]): number =>
    toUnits(sum(items, ({ distanceMicros }) => distanceMicros));
  const measured = intervals.filter(({ distanceMicros }) => distanceMicros !== null);
  if (measured.length === 0) return null;

  const priced = measured.filter(({ cost }) => cost !== null);
  const distance = sumDistances(measured);
  return {
    distance,
    usePerDistance: toUnits(sum(measured, ({ amountMicros }) => amountMicros)) / distance,
    costPerDistance:
      priced.length > 0 ? sum(priced, ({ cost }) => cost) / sumDistances(priced) : null,
  };
}

/** Expresses use as drivers quote it: for 100 km, or as the miles that a gallon or kWh lasts. */
export function quoteEconomy(
  meter: Pick<Meter, 'unit' | 'distanceUnit'>,
  usePerDistance: number,
): { value: number; unit: string } {
  if (getDistanceUnit(meter) === 'km')
    return { value: 100 * usePerDistance, unit: `${meter.unit}/100\u00a0km` };
  switch (meter.unit.toLowerCase()) {
    // Only the United Kingdom buys litres and drives miles.
    case 'l':
      return { value: LITRES_PER_IMPERIAL_GALLON / usePerDistance, unit: 'mpg\u00a0(UK)' };
    case 'gal':
      return { value: 1 / usePerDistance, unit: 'mpg' };
    default:
      return { value: 1 / usePerDistance, unit: `mi/${meter.unit}` };
  }
}
