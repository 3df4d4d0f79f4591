import { DependencyCache } from '../dependency-cache';
import type { Household } from '../household';
import type { MeterFlow } from '../solar/meter-flow';
import { getPeriodStart, listPeriods, type PeriodUnit } from '../time/periods';
import { DAY_MS, HOUR_MS, type Instant, type TimeRange } from '../time/time-range';
import type { PeriodAxis } from './chart-data';
import {
  getDefaultInterval,
  resolveInterval,
  trimEmptyYears,
  type ChartInterval,
} from './chart-interval';
import {
  getSubjectFlow,
  getSubjectRange,
  listConsumptionParts,
  type ChartSubject,
  type StackPart,
} from './chart-subject';

export interface ChartRequest {
  subject: ChartSubject;
  /** Null chooses one that suits the data. */
  interval: ChartInterval | null;
  showsTemperature: boolean;
  /** Selects the current billing period. */
  now: Instant;
}

/** The input of every chart. Charts of one context share their intermediate results. */
export interface ChartContext extends ChartRequest {
  interval: ChartInterval;
  household: Household;
  timeZone: string;
  parts: StackPart[];
  flow: MeterFlow;
  /** Spans all known consumption of the subject. */
  dataRange: TimeRange;
  /** The time that `interval` stands for. */
  range: TimeRange;
}

export const NOMINAL_PERIOD_MS: Record<PeriodUnit, number> = {
  hour: HOUR_MS,
  day: DAY_MS,
  week: 7 * DAY_MS,
  month: 31 * DAY_MS,
  quarter: 92 * DAY_MS,
  year: 366 * DAY_MS,
};

/** How many periods a chart shows if the interval holds no more than one. */
const EXTENDED_PERIOD_COUNTS = { hour: 24, day: 7, week: 12, month: 12, quarter: 8, year: 10 };

/** Returns null if the subject has no consumption yet. */
export function createChartContext(
  household: Household,
  request: ChartRequest,
): ChartContext | null {
  const dataRange = getSubjectRange(household, request.subject);
  if (!dataRange) return null;
  const { timeZone } = household.settings;
  const interval = request.interval ?? getDefaultInterval(dataRange);
  const intervalRange = resolveInterval(interval, dataRange, timeZone);
  return {
    ...request,
    interval,
    household,
    timeZone,
    dataRange,
    flow: getSubjectFlow(household, request.subject),
    parts: listConsumptionParts(household, request.subject),
    range: trimEmptyYears(intervalRange, dataRange, timeZone),
  };
}

/** A single bar says nothing, so a calendar interval of at most one `unit` extends backwards. */
export function getChartRange(context: ChartContext, unit: PeriodUnit): TimeRange {
  const { interval, range, dataRange, timeZone } = context;
  if (interval.type === 'all' || interval.type === 'custom') return range;
  if (NOMINAL_PERIOD_MS[unit] < NOMINAL_PERIOD_MS[interval.type]) return range;
  return {
    start: Math.max(
      getPeriodStart(range.end - 1, unit, timeZone, 1 - EXTENDED_PERIOD_COUNTS[unit]),
      getPeriodStart(dataRange.start, unit, timeZone),
    ),
    end: getPeriodStart(range.end - 1, unit, timeZone, 1),
  };
}

function listPeriodEdges(range: TimeRange, unit: PeriodUnit, timeZone: string): Float64Array {
  if (unit !== 'hour') {
    const periods = listPeriods(range, unit, timeZone);
    return new Float64Array([...periods.map((period) => period.start), range.end]);
  }
  // Hours are evenly spaced, which saves a time zone look-up for each of them.
  const firstStart = getPeriodStart(range.start, unit, timeZone);
  const edgeCount = Math.ceil((range.end - firstStart) / HOUR_MS) + 1;
  const edges = new Float64Array(edgeCount);
  for (let index = 0; index < edgeCount; index++) edges[index] = firstStart + index * HOUR_MS;
  return edges;
}

const axisCache = new DependencyCache<PeriodAxis>();

/** The first and the last period are cut at the ends of `range`. */
export function getPeriodAxis(
  context: ChartContext,
  unit: PeriodUnit,
  range: TimeRange = getChartRange(context, unit),
): PeriodAxis {
  return axisCache.getOrCompute(context, `${unit} ${range.start} ${range.end}`, [], () => {
    const edges = listPeriodEdges(range, unit, context.timeZone);
    edges[0] = range.start;
    edges[edges.length - 1] = range.end;
    return { type: 'periods', unit, edges };
  });
}
