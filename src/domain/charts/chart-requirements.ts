import { sum } from 'd3-array';

import { listContracts } from '../billing/contract-queries';
import { findBilledMeter } from '../billing/cost-meters';
import { measureUse } from '../curve/curve';
import { getPeriod, getPeriodStart, type PeriodUnit } from '../time/periods';
import { HOUR_MS, intersectRanges, SHORTEST_DAY_MS, type TimeRange } from '../time/time-range';
import { getChartRange, type ChartContext } from './chart-context';
import type { ChangeUnit, ChartRequirement, CycleAxis } from './chart-data';
import type { StackPart } from './chart-subject';
import { getComparedYear } from './comparison-charts';
import { listCostParts } from './cost-charts';
import { getChangeRange } from './period-charts';
import { listGapsSpanning } from './reading-gaps';
import { getTrendRange, listExcludedGaps } from './trend-charts';

/** Returns the requirement if it is not met. A check is cheap: it computes no series. */
export type RequirementCheck = (context: ChartContext) => ChartRequirement | null;

const PAIR_REQUIREMENTS = {
  week: 'twoWeeks',
  month: 'twoMonths',
  quarter: 'twoQuarters',
  year: 'twoYears',
} as const;

function hasData(parts: readonly StackPart[], range: TimeRange): boolean {
  return parts.some(({ curve }) => measureUse(curve, range).coverage !== 'none');
}

/** Tells whether `range` holds `requiredCount` consecutive complete periods. */
function hasCompletePeriods(
  { parts, dataRange, timeZone }: ChartContext,
  range: TimeRange,
  unit: PeriodUnit,
  requiredCount: number,
): boolean {
  let completeCount = 0;
  let period = getPeriod(Math.min(range.end, dataRange.end), unit, timeZone, -1);
  while (completeCount < requiredCount && period.start >= Math.max(range.start, dataRange.start)) {
    const isComplete = parts.every(
      ({ curve }) => measureUse(curve, period).coverage === 'complete',
    );
    completeCount = isComplete ? completeCount + 1 : 0;
    period = getPeriod(period.start, unit, timeZone, -1);
  }
  return completeCount === requiredCount;
}

/** Returns the milliseconds of `range` that have data and lie outside `gaps`. */
function measureCoverageOutsideGaps(
  { parts }: ChartContext,
  range: TimeRange,
  gaps: readonly TimeRange[],
): number {
  const starts = [-Infinity, ...gaps.map((gap) => gap.end)];
  const rangesBetweenGaps = starts.flatMap(
    (start, index) =>
      intersectRanges({ start, end: gaps.at(index)?.start ?? Infinity }, range) ?? [],
  );
  return Math.max(
    ...parts.map(({ curve }) =>
      sum(rangesBetweenGaps, (between) => measureUse(curve, between).coveredMs),
    ),
  );
}

export function requireReadings(unit: PeriodUnit): RequirementCheck {
  return (context) => (hasData(context.parts, getChartRange(context, unit)) ? null : 'readings');
}

export function requirePrice(unit: PeriodUnit): RequirementCheck {
  return (context) => {
    if (hasData(listCostParts(context), getChartRange(context, unit))) return null;
    return requireReadings(unit)(context) ?? 'price';
  };
}

/** Inside one gap between readings, every period would look like the one before. */
export function requirePeriodPair(unit: ChangeUnit): RequirementCheck {
  return (context) => {
    const range = getChangeRange(context, unit);
    if (!hasCompletePeriods(context, range, unit, 2)) return PAIR_REQUIREMENTS[unit];
    return measureCoverageOutsideGaps(context, range, listGapsSpanning(context, unit)) > 0
      ? null
      : 'frequentReadings';
  };
}

function measureTrendCoverage(context: ChartContext, cycle: CycleAxis['type']): number {
  return measureCoverageOutsideGaps(
    context,
    getTrendRange(context, cycle),
    listExcludedGaps(context, cycle),
  );
}

export const requireSubDailyReadings: RequirementCheck = (context) =>
  measureTrendCoverage(context, 'hourOfDay') >= HOUR_MS ? null : 'subDailyReadings';

export const requireDailyReadings: RequirementCheck = (context) =>
  measureTrendCoverage(context, 'weekday') >= SHORTEST_DAY_MS ? null : 'dailyReadings';

export const requireCompleteMonth: RequirementCheck = (context) =>
  hasCompletePeriods(context, getTrendRange(context, 'monthOfYear'), 'month', 1)
    ? null
    : 'completeMonth';

export const requireComparedYears: RequirementCheck = (context) =>
  [0, 1, 2].some((age) => hasData(context.parts, getComparedYear(context, age)))
    ? null
    : 'readings';

export const requirePreviousYear: RequirementCheck = (context) =>
  hasData(context.parts, getComparedYear(context, 1)) ? null : 'previousYear';

/** Savings need the same whole month in two years, so more than a year of data. */
export const requireRepeatedMonth: RequirementCheck = (context) => {
  const { dataRange, timeZone } = context;
  const end = Math.min(getChartRange(context, 'month').end, dataRange.end);
  return dataRange.start <= getPeriodStart(end, 'month', timeZone, -13) ? null : 'repeatedMonth';
};

export const requireContract: RequirementCheck = ({ household, subject }) => {
  if (subject.groupMeters) return 'singleMeter';
  const billedMeter = findBilledMeter(household, subject.meters[0]);
  return listContracts(household, billedMeter.id).length > 0 ? null : 'contract';
};
