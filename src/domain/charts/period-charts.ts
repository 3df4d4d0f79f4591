import { sum } from 'd3-array';

import { getPeriodStart, type PeriodUnit } from '../time/periods';
import { DAY_MS, type TimeRange } from '../time/time-range';
import {
  getChartRange,
  getPeriodAxis,
  NOMINAL_PERIOD_MS,
  type ChartContext,
} from './chart-context';
import {
  getAxisRange,
  QUALITY,
  type ChangeUnit,
  type ChartData,
  type ChartFinding,
} from './chart-data';
import {
  MAX_INTERPOLATED_SHARE,
  measureConsumption,
  type MeasureStack,
  type PeriodStack,
} from './period-stack';
import { listGapsSpanning, markEstimatedPeriods } from './reading-gaps';
import { measureTemperatures, supportsTemperatures } from './temperatures';

/** Partial periods count towards the total, but not towards the average. */
function summarizePeriods({ totals, qualities }: PeriodStack, unit: PeriodUnit): ChartFinding {
  const { partial } = QUALITY;
  let partialTotal = 0;
  let completeTotal = 0;
  let completeCount = 0;
  for (let index = 0, periodCount = totals.length; index < periodCount; index++) {
    if (qualities[index] === partial) {
      partialTotal += totals[index] || 0;
    } else {
      completeTotal += totals[index];
      completeCount++;
    }
  }
  const total = completeTotal + partialTotal;
  if (completeCount === 0) return { type: 'total', total };
  return { type: 'average', unit, average: completeTotal / completeCount, total };
}

export function computePeriodChart(
  context: ChartContext,
  unit: PeriodUnit,
  measureStack: MeasureStack,
): ChartData {
  const axis = getPeriodAxis(context, unit);
  const stack = measureStack(context, axis);
  const data: ChartData = {
    mark: 'stackedBars',
    axis,
    valueUnit: stack.valueUnit,
    series: stack.series,
    range: getAxisRange(axis),
    finding: summarizePeriods(stack, unit),
  };
  return supportsTemperatures(data)
    ? { ...data, temperatures: measureTemperatures(context, axis) }
    : data;
}

/** The running total pauses, and is NaN, where there is no data. */
function accumulateValues(values: Float64Array): Float64Array {
  let total = 0;
  return values.map((value) => (Number.isNaN(value) ? NaN : (total += value)));
}

/** Draws the running total at the end of each `unit`. */
export function computeContinuousChart(
  context: ChartContext,
  unit: PeriodUnit,
  measureStack: MeasureStack,
): ChartData {
  const { range } = context;
  const axis = getPeriodAxis(context, unit);
  const stack = measureStack(context, axis);

  // A running total is exact at every reading, so a gap is long only relative to the whole range.
  const isLongRange = range.end - range.start > NOMINAL_PERIOD_MS.quarter + DAY_MS;
  const gaps = listGapsSpanning(context, isLongRange ? 'month' : 'week');
  const qualities = new Uint8Array(stack.totals.length);
  markEstimatedPeriods(qualities, axis.edges, gaps, MAX_INTERPOLATED_SHARE);

  return {
    mark: 'stackedArea',
    axis,
    valueUnit: stack.valueUnit,
    series: stack.series.map((series) => ({
      ...series,
      values: accumulateValues(series.values),
      qualities,
    })),
    range,
    finding: { type: 'total', total: sum(stack.totals) },
  };
}

/** Adds the period before the chart's first one, except to a custom range. */
export function getChangeRange(context: ChartContext, unit: ChangeUnit): TimeRange {
  const range = getChartRange(context, unit);
  if (context.interval.type === 'custom') return range;
  return {
    start: getPeriodStart(range.start, unit, context.timeZone, -1),
    end: getPeriodStart(range.end - 1, unit, context.timeZone, 1),
  };
}

/** Compares each complete period with the complete one before it. Null if no ratio is defined. */
export function computeChangeChart(context: ChartContext, unit: ChangeUnit): ChartData | null {
  const measuredAxis = getPeriodAxis(context, unit, getChangeRange(context, unit));
  const stack = measureConsumption(context, measuredAxis);

  const qualities = stack.qualities
    .subarray(1)
    .map((quality, index) => Math.max(quality, stack.qualities[index]));
  const values = stack.totals.subarray(1).map((total, index) => {
    const earlierTotal = stack.totals[index];
    if (qualities[index] === QUALITY.partial) return NaN;
    if (earlierTotal === 0) return total === 0 ? 0 : NaN;
    return (total - earlierTotal) / Math.abs(earlierTotal);
  });
  const index = values.findLastIndex(Number.isFinite);
  if (index < 0) return null;

  const axis = { ...measuredAxis, edges: measuredAxis.edges.subarray(1) };
  return {
    mark: 'changeBars',
    axis,
    valueUnit: { type: 'ratio' },
    series: [{ role: 'change', color: context.subject.color, values, qualities }],
    range: getAxisRange(axis),
    finding: {
      type: 'change',
      unit,
      index,
      ratio: values[index],
      isEstimated: qualities[index] === QUALITY.estimated,
    },
  };
}
