import { DependencyCache } from '../dependency-cache';
import { findMeter, getSeries, listExchanges, type Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { findCycle } from '../meters/meter-graph';
import { buildCounterLog, type CounterLog } from '../readings/counter-log';
import type { Tariff } from '../readings/reading';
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

function getVirtualCurve(household: Household, meter: Meter): Curve {
  // The editor refuses cycles, but merging two devices' edits can create one.
  if (findCycle(household, meter)) return EMPTY_CURVE;

  const { timeZone } = household.settings;
  const curves = meter.sources.map(({ meterId, tariff }) => {
    const sourceMeter = findMeter(household, meterId);
    if (!sourceMeter) return EMPTY_CURVE;
    return tariff
      ? getTariffCurve(household, sourceMeter, tariff)
      : getMeterCurve(household, sourceMeter);
  });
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
  }
}

/** Returns the cached curve of all the meter's tariffs together. */
export function getMeterCurve(household: Household, meter: Meter): Curve {
  const curves = listTariffs(meter).map((tariff) => getTariffCurve(household, meter, tariff));
  return curveCache.getOrCompute(meter, 'total', curves, () => sumCurves(curves));
}
