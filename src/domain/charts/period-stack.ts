import { DependencyCache } from '../dependency-cache';
import type { Meter } from '../meters/meter';
import { getPeriodStart } from '../time/periods';
import type { ChartContext } from './chart-context';
import {
  getAxisRange,
  QUALITY,
  sumSeries,
  type ChartSeries,
  type PeriodAxis,
  type ValueUnit,
} from './chart-data';
import type { StackPart } from './chart-subject';
import { measurePeriods } from './measure-periods';
import { listGapsSpanning, markEstimatedPeriods } from './reading-gaps';

/** A period is estimated if a long gap takes more than this share of it. */
export const MAX_INTERPOLATED_SHARE = 0.25;

/** Consumption or cost for each period of an axis. All series share `qualities`. */
export interface PeriodStack {
  valueUnit: ValueUnit;
  series: ChartSeries[];
  totals: Float64Array;
  qualities: Uint8Array;
}

export type MeasureStack = (context: ChartContext, axis: PeriodAxis) => PeriodStack;

/** Marks the periods that the axis cuts short, and those that lie in a long gap of `meters`. */
export function createQualities(
  context: ChartContext,
  axis: PeriodAxis,
  meters: readonly Meter[],
): Uint8Array {
  const qualities = new Uint8Array(axis.edges.length - 1);
  const gaps = listGapsSpanning(context, axis.unit, meters);
  markEstimatedPeriods(qualities, axis.edges, gaps, MAX_INTERPOLATED_SHARE);

  const { start, end } = getAxisRange(axis);
  const isCut = (edge: number): boolean =>
    getPeriodStart(edge, axis.unit, context.timeZone) !== edge;
  if (isCut(start)) qualities[0] = QUALITY.partial;
  if (isCut(end)) qualities[qualities.length - 1] = QUALITY.partial;
  return qualities;
}

/** Adds the partial coverage of `parts` to `qualities`. */
export function measureParts(
  parts: readonly StackPart[],
  axis: PeriodAxis,
  qualities: Uint8Array,
): Omit<PeriodStack, 'valueUnit'> {
  const series = parts.map(({ curve, ...identity }) => ({
    ...identity,
    values: measurePeriods(curve, axis.edges, qualities),
    qualities,
  }));
  return { series, totals: sumSeries(series), qualities };
}

const stackCache = new DependencyCache<PeriodStack>();

export const measureConsumption: MeasureStack = (context, axis) => {
  const { meters } = context.subject;
  return stackCache.getOrCompute(axis, 'consumption', [context], () => ({
    valueUnit: { type: 'amount', unit: meters[0].unit },
    ...measureParts(context.parts, axis, createQualities(context, axis, meters)),
  }));
};
