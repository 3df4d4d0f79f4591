import { DependencyCache } from '../dependency-cache';
import { findMeter, getSeries, listExchanges, type Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { findCycle } from '../meters/meter-graph';
import type { VirtualSource } from '../meters/virtual-source';
import {
  buildCounterLog,
  getReadingDelta,
  type CounterLog,
  type ReadingDelta,
} from '../readings/counter-log';
import type { ReadingKey, Tariff } from '../readings/reading';
import { getLevelDelta, getTankLog } from '../tanks/tank-log';
import { getVehicleLog } from '../vehicles/vehicle-log';
import { combineCurves, sumCurves } from './combine-curves';
import { buildCounterCurve } from './counter-curve';
import { EMPTY_CURVE, type Curve } from './curve';
import { createSourceTerm } from './source-term';
import { buildUsageCurve } from './usage-curve';

const logCache = new DependencyCache<CounterLog>();
const curveCache = new DependencyCache<Curve>();

export function getCounterLog(household: Household, meter: Meter, tariff: Tariff): CounterLog {
  const series = getSeries(household, meter.id, tariff);
  const exchanges = listExchanges(household, meter.id);
  return logCache.getOrCompute(meter, tariff, [series, ...exchanges], () =>
    buildCounterLog(series, exchanges, tariff),
  );
}

/** Returns the use that leads up to a stored counter value or tank level. */
export function getStoredDelta(
  household: Household,
  meter: Meter,
  { tariff, takenAt }: Omit<ReadingKey, 'meterId'>,
): ReadingDelta | null {
  return meter.mode === 'tank'
    ? getLevelDelta(getTankLog(household, meter), takenAt)
    : getReadingDelta(getCounterLog(household, meter, tariff), takenAt);
}

/** Returns the curve that a virtual meter's source refers to, without its sign and factors. */
export function getSourceCurve(household: Household, { meterId, tariff }: VirtualSource): Curve {
  const meter = findMeter(household, meterId);
  if (!meter) return EMPTY_CURVE;
  return tariff ? getTariffCurve(household, meter, tariff) : getMeterCurve(household, meter);
}

function getVirtualCurve(household: Household, meter: Meter): Curve {
  // The editor refuses cycles, but merging two devices' edits can create one.
  if (findCycle(household, meter)) return EMPTY_CURVE;

  const { timeZone } = household.settings;
  const curves = meter.sources.map((source) => getSourceCurve(household, source));
  return curveCache.getOrCompute(meter, 'virtual', [timeZone, ...curves], () =>
    combineCurves(
      meter.sources.map((source, index) => createSourceTerm(source, curves[index], timeZone)),
    ),
  );
}

/** Returns the cached curve of one of `listTariffs(meter)`. */
export function getTariffCurve(household: Household, meter: Meter, tariff: Tariff): Curve {
  switch (meter.mode) {
    case 'counter': {
      const log = getCounterLog(household, meter, tariff);
      return curveCache.getOrCompute(meter, tariff, [log], () =>
        buildCounterCurve(log, meter.mayRunBackwards),
      );
    }
    case 'usage': {
      const series = getSeries(household, meter.id, tariff);
      return curveCache.getOrCompute(meter, tariff, [series], () => buildUsageCurve(series));
    }
    case 'virtual':
      return getVirtualCurve(household, meter);
    case 'tank':
      return getTankLog(household, meter).curve;
    case 'vehicle':
      return getVehicleLog(household, meter).curve;
  }
}

/** Returns the cached curve of all the meter's tariffs together. */
export function getMeterCurve(household: Household, meter: Meter): Curve {
  const curves = listTariffs(meter).map((tariff) => getTariffCurve(household, meter, tariff));
  return curveCache.getOrCompute(meter, 'total', curves, () => sumCurves(curves));
}

/**
 * Lists curves that all have data exactly where the meter has. Where possible they are those of
 * its sources, which saves combining them.
 */
export function listCoverageCurves(household: Household, meter: Meter): Curve[] {
  const isPlainSum =
    meter.sources.length > 0 &&
    meter.sources.every(({ installedOn, factors }) => !installedOn && factors.length === 0) &&
    !findCycle(household, meter);
  if (!isPlainSum)
    return listTariffs(meter).map((tariff) => getTariffCurve(household, meter, tariff));

  return meter.sources.flatMap((source) => {
    const sourceMeter = findMeter(household, source.meterId);
    return sourceMeter && !source.tariff
      ? listCoverageCurves(household, sourceMeter)
      : getSourceCurve(household, source);
  });
}
