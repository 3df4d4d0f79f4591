import { range as listIntegers, tickStep } from 'd3-array';

import { isStacked, type ChartData, type ValueUnit } from '../../domain/charts/chart-data';
import type { Formatter } from '../../i18n/formatter';
import { thinSeries, type SeriesColumn } from './thin-series';

export const TEMPERATURE_UNIT = '°C';

/** Keeps a change of 1% from filling the chart. */
const MIN_PERCENT_STEP = 5;

/** Degrees between two grid lines. */
const TEMPERATURE_STEPS = [1, 2, 5, 10, 15, 20, 25, 50];

/** The first and the last tick are the ends of the scale. */
export interface ValueAxis {
  title: string;
  ticks: { value: number; text: string }[];
}

/** Spans zero and everything that is drawn. */
function getValueExtent(data: ChartData, columns: readonly SeriesColumn[]): [number, number] {
  const indexes = isStacked(data)
    ? columns.flatMap((column) => [column.minIndex, column.maxIndex])
    : listIntegers(data.series[0].values.length);
  let min = 0;
  let max = 0;
  for (const index of indexes) {
    let bottom = 0;
    let top = 0;
    for (const { values } of data.series) {
      const value = values[index];
      if (value < 0) bottom = isStacked(data) ? bottom + value : Math.min(bottom, value);
      if (value > 0) top = isStacked(data) ? top + value : Math.max(top, value);
    }
    min = Math.min(min, bottom);
    max = Math.max(max, top);
  }
  return [min, max];
}

function getAxisTitle(valueUnit: ValueUnit, formatter: Formatter): string {
  if (valueUnit.type === 'amount') return valueUnit.unit;
  return valueUnit.type === 'money' ? formatter.currencySymbol : '%';
}

export function createValueAxis(
  data: ChartData,
  columns: readonly SeriesColumn[],
  tickCount: number,
  formatter: Formatter,
): ValueAxis {
  const factor = data.valueUnit.type === 'ratio' ? 100 : 1;
  const [min, max] = getValueExtent(data, columns).map((value) => value * factor);
  // A chart of zeros, or of rounding noise, gets a scale of one unit.
  const domain = max - min < 1e-6 ? [0, 1] : [min, max];
  const minStep = data.valueUnit.type === 'ratio' ? MIN_PERCENT_STEP : 0;
  const step = Math.max(minStep, tickStep(domain[0], domain[1], tickCount));
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  const multiples = listIntegers(Math.floor(domain[0] / step), Math.ceil(domain[1] / step) + 1);
  return {
    title: getAxisTitle(data.valueUnit, formatter),
    ticks: multiples.map((multiple) => ({
      value: (multiple * step) / factor,
      text: formatter.formatNumber(multiple * step, decimals, multiple === 0 ? 0 : decimals),
    })),
  };
}

/** Has `tickCount` ticks, so that it shares the grid lines of the value axis. */
export function createTemperatureAxis(
  temperatures: Float64Array,
  tickCount: number,
  formatter: Formatter,
): ValueAxis {
  const [{ minIndex, maxIndex }] = thinSeries(temperatures, 1);
  const [min, max] = [temperatures[minIndex], temperatures[maxIndex]];
  const getStart = (step: number): number =>
    Math.floor(min / Math.min(step, 5)) * Math.min(step, 5);
  const step =
    TEMPERATURE_STEPS.find(
      (candidate) => getStart(candidate) + candidate * (tickCount - 1) >= max,
    ) ?? Math.ceil((max - getStart(5)) / (tickCount - 1));
  const values = listIntegers(tickCount).map((index) => getStart(step) + index * step);
  return {
    title: TEMPERATURE_UNIT,
    ticks: values.map((value) => ({ value, text: formatter.formatNumber(value) })),
  };
}
