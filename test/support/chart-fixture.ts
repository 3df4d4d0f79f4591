import { range as listIntegers } from 'd3-array';

import { computeChart, isChartData, type ChartId } from '../../src/domain/charts/chart-catalog';
import {
  createChartContext,
  type ChartContext,
  type ChartRequest,
} from '../../src/domain/charts/chart-context';
import { QUALITY, type ChartSeries } from '../../src/domain/charts/chart-data';
import { listChartSubjects } from '../../src/domain/charts/chart-subject';
import type { Meter } from '../../src/domain/meters/meter';
import { toMicros } from '../../src/domain/numbers/micros';
import { createReading } from '../../src/domain/readings/reading';
import { buildHousehold, parseLocal, type HouseholdFixture } from './household-fixture';

type ContextOptions = Partial<Omit<ChartRequest, 'subject'>> & { subjectKey?: string };

/** By default, charts all data of the first meter. */
export function buildChartContext(
  fixture: HouseholdFixture,
  { subjectKey = fixture.meters![0].id, ...options }: ContextOptions = {},
) {
  const household = buildHousehold(fixture);
  return createChartContext(household, {
    subject: listChartSubjects(household).find(({ key }) => key === subjectKey)!,
    interval: { type: 'all' },
    showsTemperature: false,
    now: parseLocal('2025-03-20'),
    ...options,
  })!;
}

export function computeChartData(context: ChartContext, chartId: ChartId) {
  const result = computeChart(context, chartId);
  if (!isChartData(result)) throw new Error(`Chart ${chartId} has the unmet requirement ${result}`);
  return result;
}

/** Lists each value as `280`, `'112.5 partial'`, `'10 estimated'`, or null for no data. */
export function describeSeries({ values, qualities }: ChartSeries) {
  return [...values].map((value, index) => {
    if (Number.isNaN(value)) return null;
    const rounded = Number(value.toFixed(3));
    if (qualities[index] === QUALITY.measured) return rounded;
    return `${rounded} ${qualities[index] === QUALITY.partial ? 'partial' : 'estimated'}`;
  });
}

/** Describes the first series of a chart. */
export function listChartValues(context: ChartContext, chartId: ChartId) {
  return describeSeries(computeChartData(context, chartId).series[0]);
}

/** Builds a counter from 0 with `stepCount` further readings. `getUse` receives a step's start. */
export function buildRegularReadings(
  meter: Meter,
  { start, stepMs, stepCount }: { start: string; stepMs: number; stepCount: number },
  getUse: (instant: number, index: number) => number,
) {
  let valueMicros = 0;
  return listIntegers(stepCount + 1).map((index) => {
    const takenAt = parseLocal(start) + index * stepMs;
    const reading = createReading({ meterId: meter.id, takenAt, valueMicros });
    valueMicros += toMicros(getUse(takenAt, index));
    return reading;
  });
}
