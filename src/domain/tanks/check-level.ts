import { bisectLeft } from 'd3-array';

import { getSeries, listPurchases, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits } from '../numbers/micros';
import type { CounterPoint, ReadingCheck, ReadingProblem } from '../readings/check-reading';
import type { Reading } from '../readings/reading';
import { removeReading, upsertReading } from '../readings/reading-series';
import { getPlausibleUseLimit } from '../readings/usual-rate';
import type { Instant } from '../time/time-range';
import {
  buildTankLog,
  getCapacityMicros,
  getLevelDelta,
  getTankLog,
  isUnexplainedRise,
} from './tank-log';

/** Does for a tank's level what `checkReading` does for a counter's value. */
export function checkLevel(
  household: Household,
  meter: Meter,
  reading: Reading,
  replacedTakenAt: Instant | null,
): ReadingCheck {
  const { takenAt } = reading;
  const otherLevels = removeReading(getSeries(household, meter.id, 'single'), replacedTakenAt);
  const levels = upsertReading(otherLevels, reading);
  const log = buildTankLog(meter, levels, listPurchases(household, meter));
  const index = bisectLeft(log.times, takenAt);
  const delta = getLevelDelta(log, takenAt);
  const getPoint = (pointIndex: number): CounterPoint => ({
    takenAt: levels.takenAt[pointIndex],
    valueMicros: levels.valueMicros[pointIndex],
  });

  const findProblem = (): ReadingProblem | null => {
    if (otherLevels.takenAt.includes(takenAt)) return { type: 'duplicateMinute' };
    if (log.levelMicros[index] > (getCapacityMicros(meter) ?? Infinity))
      return { type: 'aboveCapacity' };
    const riseIndex = [index, index + 1].find((candidate) => isUnexplainedRise(log, candidate));
    if (riseIndex !== undefined)
      return { type: 'risingLevel', earlier: getPoint(riseIndex - 1), later: getPoint(riseIndex) };
    if (!delta) return null;
    const limit = getPlausibleUseLimit(log.curve, log.times[index - 1], delta.elapsedMs);
    const isUnusual = limit !== null && toUnits(delta.useMicros) > limit;
    return isUnusual ? { type: 'unusuallyHigh', ...delta } : null;
  };
  return { previous: index > 0 ? getPoint(index - 1) : null, delta, problem: findProblem() };
}

/** Returns the level in the minute of a new delivery, unless it can only have been read after it. */
export function findAmbiguousLevel(
  household: Household,
  meter: Meter,
  deliveredAt: Instant,
): CounterPoint | null {
  const { takenAt, valueMicros } = getSeries(household, meter.id, 'single');
  const index = takenAt.indexOf(deliveredAt);
  if (index < 0 || isUnexplainedRise(getTankLog(household, meter), index)) return null;
  return { takenAt: deliveredAt, valueMicros: valueMicros[index] };
}
