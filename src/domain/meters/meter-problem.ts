import { getCounterLog, getTariffCurve } from '../curve/meter-curve';
import { findMeter, type Household } from '../household';
import { getStepMicros } from '../readings/counter-log';
import type { Tariff } from '../readings/reading';
import { getTankLog, isUnexplainedRise, type TankLog } from '../tanks/tank-log';
import { YEAR_MS, type Instant } from '../time/time-range';
import { isOdometerDecrease } from '../vehicles/fuel-intervals';
import { getVehicleLog, type VehicleLog } from '../vehicles/vehicle-log';
import { listTariffs, type Meter } from './meter';
import { findCycle } from './meter-graph';
import { hasMismatchedEntries } from './mismatched-entries';

/** A state that the forms question, but that a deletion, an import or a merge can produce. */
export type MeterProblem =
  | { type: 'cycle'; meters: Meter[] }
  | { type: 'missingSource' | 'mismatchedEntries' }
  | { type: 'fallingCounter' | 'fallingOdometer' | 'risingLevel'; at: Instant };

function findLastDecrease(household: Household, meter: Meter, tariff: Tariff): Instant | undefined {
  const log = getCounterLog(household, meter, tariff);
  const times = log.points.takenAt;
  // A decrease leaves a gap in the curve, so a fully covered log needs no scan.
  const coveredMs = getTariffCurve(household, meter, tariff).coveredMs.at(-1);
  if (coveredMs === times[times.length - 1] - times[0]) return undefined;
  return times.findLast((_, index) => index > 0 && getStepMicros(log, index) < 0);
}

/** A delivery that is missing from an earlier year hardly affects today's stock and its price. */
function findRisingLevel(log: TankLog): MeterProblem | null {
  const { times } = log;
  const at = times.findLast((_, index) => isUnexplainedRise(log, index));
  const isRecent = at !== undefined && times[times.length - 1] - at < YEAR_MS;
  return isRecent ? { type: 'risingLevel', at } : null;
}

function findFallingOdometer({ fillUps }: VehicleLog): MeterProblem | null {
  const fillUp = fillUps.findLast((_, index) => isOdometerDecrease(fillUps, index));
  return fillUp ? { type: 'fallingOdometer', at: fillUp.purchasedAt } : null;
}

export function findMeterProblem(household: Household, meter: Meter): MeterProblem | null {
  const cycle = findCycle(household, meter);
  if (cycle) return { type: 'cycle', meters: cycle };
  if (meter.sources.some((source) => !findMeter(household, source.meterId)))
    return { type: 'missingSource' };
  if (hasMismatchedEntries(household, meter)) return { type: 'mismatchedEntries' };
  if (meter.mode === 'tank') return findRisingLevel(getTankLog(household, meter));
  if (meter.mode === 'vehicle') return findFallingOdometer(getVehicleLog(household, meter));
  if (meter.mode !== 'counter' || meter.mayRunBackwards) return null;

  const decreaseTimes = listTariffs(meter).flatMap(
    (tariff) => findLastDecrease(household, meter, tariff) ?? [],
  );
  return decreaseTimes.length > 0
    ? { type: 'fallingCounter', at: Math.max(...decreaseTimes) }
    : null;
}
