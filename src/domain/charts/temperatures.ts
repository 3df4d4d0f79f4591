import { DependencyCache } from '../dependency-cache';
import { getSeries } from '../household';
import { listTariffs } from '../meters/meter';
import { listRealMeters } from '../meters/meter-graph';
import { sliceSeries, type ReadingSeries } from '../readings/reading-series';
import type { ChartContext } from './chart-context';
import { getAxisRange, type ChartData, type PeriodAxis } from './chart-data';

const hasTemperatureCache = new DependencyCache<boolean>();

/** Returns the first of the subject's counters whose readings carry a temperature. */
export function findTemperatureSeries({
  household,
  subject,
}: ChartContext): ReadingSeries | undefined {
  return listRealMeters(household, subject.meters)
    .flatMap((meter) => listTariffs(meter).map((tariff) => getSeries(household, meter.id, tariff)))
    .find((series) =>
      hasTemperatureCache.getOrCompute(series, 'temperature', [], () =>
        series.temperature.some(Number.isFinite),
      ),
    );
}

/** Temperatures are laid over consumption per period. */
export function supportsTemperatures({ mark, axis, valueUnit }: ChartData): boolean {
  return mark === 'stackedBars' && axis.type === 'periods' && valueUnit.type === 'amount';
}

/** Averages the temperatures in each period. Undefined if they are turned off or there are none. */
export function measureTemperatures(
  context: ChartContext,
  axis: PeriodAxis,
): Float64Array | undefined {
  const series = context.showsTemperature ? findTemperatureSeries(context) : undefined;
  if (!series) return undefined;

  const { takenAt, temperature } = sliceSeries(series, getAxisRange(axis));
  let readingIndex = 0;
  const means = axis.edges.subarray(1).map((periodEnd) => {
    let sum = 0;
    let count = 0;
    for (; takenAt[readingIndex] < periodEnd; readingIndex++) {
      if (Number.isNaN(temperature[readingIndex])) continue;
      sum += temperature[readingIndex];
      count++;
    }
    return count > 0 ? sum / count : NaN;
  });
  return means.some(Number.isFinite) ? means : undefined;
}
