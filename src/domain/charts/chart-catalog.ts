import { DependencyCache } from '../dependency-cache';
import { hasPurchases } from '../meters/meter';
import type { PeriodUnit } from '../time/periods';
import { computeBillingChart } from './billing-chart';
import type { ChartContext } from './chart-context';
import type { ChangeUnit, ChartData, ChartRequirement } from './chart-data';
import {
  requireComparedYears,
  requireCompleteMonth,
  requireContract,
  requireDailyReadings,
  requirePeriodPair,
  requirePreviousYear,
  requirePrice,
  requireReadings,
  requireRepeatedMonth,
  requireSubDailyReadings,
  type RequirementCheck,
} from './chart-requirements';
import { computeComparisonChart } from './comparison-charts';
import { computeSavingsChart, measureCost } from './cost-charts';
import { findGroupOmission } from './group-omissions';
import { computeChangeChart, computeContinuousChart, computePeriodChart } from './period-charts';
import { measureConsumption } from './period-stack';
import { computeTrendChart } from './trend-charts';

/** A chart's data, or what it lacks. */
export type ChartResult = ChartData | ChartRequirement;

interface ChartDefinition {
  check: RequirementCheck;
  /** Runs only after `check` has passed. */
  compute: (context: ChartContext) => ChartResult;
}

function defineConsumptionChart(unit: PeriodUnit, check = requireReadings(unit)): ChartDefinition {
  return { check, compute: (context) => computePeriodChart(context, unit, measureConsumption) };
}

function defineCostChart(unit: PeriodUnit): ChartDefinition {
  return {
    check: requirePrice(unit),
    compute: (context) => computePeriodChart(context, unit, measureCost),
  };
}

function defineChangeChart(unit: ChangeUnit): ChartDefinition {
  return {
    check: requirePeriodPair(unit),
    compute: (context) => computeChangeChart(context, unit) ?? 'earlierUse',
  };
}

/** In the default order, which starts with what monthly readings can answer. */
const CHART_CATALOG = {
  consumptionPerMonth: defineConsumptionChart('month'),
  monthComparison: {
    check: requirePreviousYear,
    compute: (context) => computeComparisonChart(context, 2),
  },
  billingPeriod: {
    check: requireContract,
    compute: (context) => computeBillingChart(context) ?? 'billingReadings',
  },
  costsPerMonth: defineCostChart('month'),
  savingsPotential: {
    check: (context) => requirePrice('month')(context) ?? requireRepeatedMonth(context),
    compute: (context) => computeSavingsChart(context) ?? 'repeatedMonth',
  },
  threeYearComparison: {
    check: (context) => requireComparedYears(context) ?? requireCompleteMonth(context),
    compute: (context) => computeComparisonChart(context, 3),
  },
  continuousConsumption: {
    check: requireReadings('day'),
    compute: (context) =>
      computeContinuousChart(
        context,
        context.interval.type === 'week' ? 'hour' : 'day',
        measureConsumption,
      ),
  },
  consumptionPerYear: defineConsumptionChart('year'),
  consumptionPerQuarter: defineConsumptionChart('quarter'),
  consumptionPerWeek: defineConsumptionChart('week'),
  consumptionPerDay: defineConsumptionChart('day'),
  consumptionPerHour: defineConsumptionChart('hour', requireSubDailyReadings),
  monthOfYearTrend: {
    check: requireCompleteMonth,
    compute: (context) => computeTrendChart(context, 'monthOfYear') ?? 'completeMonth',
  },
  weekdayTrend: {
    check: requireDailyReadings,
    compute: (context) => computeTrendChart(context, 'weekday') ?? 'dailyReadings',
  },
  hourOfDayTrend: {
    check: requireSubDailyReadings,
    compute: (context) => computeTrendChart(context, 'hourOfDay') ?? 'subDailyReadings',
  },
  changePerYear: defineChangeChart('year'),
  changePerQuarter: defineChangeChart('quarter'),
  changePerMonth: defineChangeChart('month'),
  changePerWeek: defineChangeChart('week'),
  continuousCosts: {
    check: requirePrice('day'),
    compute: (context) => computeContinuousChart(context, 'day', measureCost),
  },
  costsPerYear: defineCostChart('year'),
  costsPerQuarter: defineCostChart('quarter'),
  costsPerWeek: defineCostChart('week'),
  costsPerDay: defineCostChart('day'),
} satisfies Record<string, ChartDefinition>;

export type ChartId = keyof typeof CHART_CATALOG;

export const CHART_IDS = Object.keys(CHART_CATALOG) as ChartId[];

export function isChartData(result: ChartResult): result is ChartData {
  return typeof result !== 'string';
}

/** Only consumption has a savings potential, and tanks and vehicles have no billing period. */
export function isChartApplicable(context: ChartContext, chartId: ChartId): boolean {
  if (chartId === 'billingPeriod') return !context.subject.meters.every(hasPurchases);
  return chartId !== 'savingsPotential' || context.flow === 'consumption';
}

/** Lets a list set a chart aside without computing it. */
export function findUnmetRequirement(
  context: ChartContext,
  chartId: ChartId,
): ChartRequirement | null {
  return CHART_CATALOG[chartId].check(context);
}

const resultCache = new DependencyCache<ChartResult>();

/** The result is cached for as long as `context` lives. */
export function computeChart(context: ChartContext, chartId: ChartId): ChartResult {
  return resultCache.getOrCompute(context, chartId, [], () => {
    const { flow } = context;
    const result =
      findUnmetRequirement(context, chartId) ?? CHART_CATALOG[chartId].compute(context);
    if (!isChartData(result)) return result;
    const omission = findGroupOmission(context, result.valueUnit);
    return { ...result, omission, flow: flow === 'consumption' ? undefined : flow };
  });
}
