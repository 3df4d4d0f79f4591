import { bisectLeft, max, sort } from 'd3-array';

import type { Curve } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
import { DependencyCache } from '../dependency-cache';
import { getSeries, listPurchases, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { toMicros, type Micros } from '../numbers/micros';
import type { Purchase } from '../purchases/purchase';
import type { ReadingDelta } from '../readings/counter-log';
import type { ReadingSeries } from '../readings/reading-series';
import type { Instant } from '../time/time-range';
import { getReadingFactor, getTankSettings } from './tank-settings';

/** A rise of up to this share of a full tank comes from the gauge or the temperature. */
const GAUGE_TOLERANCE = 0.02;

/** A tank's levels and deliveries, oldest first and in the meter's unit. */
export interface TankLog {
  times: Float64Array;
  levelMicros: Float64Array;
  /** The use since the previous level. NaN for the first level and after an unexplained rise. */
  useMicros: Float64Array;
  deliveries: readonly Purchase[];
  /** The capacity or, without one, the highest level. */
  fullMicros: Micros;
  curve: Curve;
}

/** Null if the tank's settings do not tell. */
export function getCapacityMicros(meter: Meter): Micros | null {
  const { capacityMicros, isGaugeInPercent } = getTankSettings(meter);
  return capacityMicros ?? (isGaugeInPercent ? toMicros(100) : null);
}

/** Use is earlier level + deliveries − later level. A level includes the deliveries of its minute. */
export function buildTankLog(
  meter: Meter,
  levels: ReadingSeries,
  unsortedDeliveries: readonly Purchase[],
): TankLog {
  const deliveries = sort(
    unsortedDeliveries,
    (delivery) => delivery.purchasedAt,
    (delivery) => delivery.id,
  );
  const times = levels.takenAt;
  const factor = getReadingFactor(meter);
  const levelMicros = levels.valueMicros.map((value) => Math.round(value * factor));
  const fullMicros = getCapacityMicros(meter) ?? max(levelMicros) ?? 0;
  const useMicros = new Float64Array(times.length).fill(NaN);
  const builder = new CurveBuilder();

  let deliveryIndex = 0;
  // A tolerated rise is deducted from the next use, so that use is never negative and totals hold.
  let toleratedRiseMicros = 0;
  for (let index = 0; index < times.length; index++) {
    let deliveredMicros = 0;
    while (
      deliveryIndex < deliveries.length &&
      deliveries[deliveryIndex].purchasedAt <= times[index]
    )
      deliveredMicros += deliveries[deliveryIndex++].amountMicros;
    if (index === 0) continue;

    const dropMicros =
      levelMicros[index - 1] - toleratedRiseMicros + deliveredMicros - levelMicros[index];
    const isExplained = dropMicros >= -GAUGE_TOLERANCE * fullMicros;
    toleratedRiseMicros = isExplained ? Math.max(0, -dropMicros) : 0;
    if (isExplained) {
      useMicros[index] = Math.max(0, dropMicros);
      builder.addSegment(times[index - 1], times[index], useMicros[index]);
    }
  }
  return { times, levelMicros, useMicros, deliveries, fullMicros, curve: builder.toCurve() };
}

const logCache = new DependencyCache<TankLog>();

export function getTankLog(household: Household, meter: Meter): TankLog {
  const levels = getSeries(household, meter.id, 'single');
  return logCache.getOrCompute(meter, 'log', [levels, household.deliveries], () =>
    buildTankLog(meter, levels, listPurchases(household, meter)),
  );
}

/** Returns the use that leads up to the level at `takenAt`, or null if it is unknown. */
export function getLevelDelta(
  { times, useMicros }: TankLog,
  takenAt: Instant,
): ReadingDelta | null {
  const index = bisectLeft(times, takenAt);
  if (times[index] !== takenAt || Number.isNaN(useMicros[index])) return null;
  return { useMicros: useMicros[index], elapsedMs: takenAt - times[index - 1] };
}

/** Tells whether the level at `index` is higher than the deliveries since the previous one explain. */
export function isUnexplainedRise({ useMicros }: TankLog, index: number): boolean {
  return index > 0 && Number.isNaN(useMicros[index]);
}
