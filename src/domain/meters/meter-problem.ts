import { getCounterLog, getTariffCurve } from '../curve/meter-curve';
import { findMeter, type Household } from '../household';
import { getStepMicros } from '../readings/counter-log';
import type { Tariff } from '../readings/reading';
import type { Instant } from '../time/time-range';
import { listTariffs, type Meter } from './meter';
import { findCycle } from './meter-graph';

/** A state that the forms refuse, but that a deletion or a merge between devices can produce. */
export type MeterProblem =
  | { type: 'cycle'; meters: Meter[] }
  | { type: 'missingSource' }
  | { type: 'fallingCounter'; at: Instant };

function findLastDecrease(household: Household, meter: Meter, tariff: Tariff): Instant | undefined {
  const log = getCounterLog(household, meter, tariff);
  const times = log.points.takenAt;
  // A decrease leaves a gap in the curve, so a fully covered log needs no scan.
  const coveredMs = getTariffCurve(household, meter, tariff).coveredMs.at(-1);
  if (coveredMs === times[times.length - 1] - times[0]) return undefined;
  return times.findLast((_, index) => index > 0 && getStepMicros(log, index) < 0);
}

export function findMeterProblem(household: Household, meter: Meter): MeterProblem | null {
  const cycle = findCycle(household, meter);
  if (cycle) return { type: 'cycle', meters: cycle };
  if (meter.sources.some((source) => !findMeter(household, source.meterId)))
    return { type: 'missingSource' };
  if (meter.mode !== 'counter' || meter.mayRunBackwards) return null;

  const decreaseTimes = listTariffs(meter).flatMap(
    (tariff) => findLastDecrease(household, meter, tariff) ?? [],
  );
  return decreaseTimes.length > 0
    ? { type: 'fallingCounter', at: Math.max(...decreaseTimes) }
    : null;
}
