import type { TFunction } from 'i18next';

import type { ChartId } from '../../domain/charts/chart-catalog';
import { earnsIncome, type MeterFlow } from '../../domain/solar/meter-flow';
import type { PeriodUnit } from '../../domain/time/periods';

type TitlePatterns = Partial<Record<ChartId, PeriodUnit | 'continuous'>>;

const CONSUMPTION_PATTERNS: TitlePatterns = {
  continuousConsumption: 'continuous',
  consumptionPerHour: 'hour',
  consumptionPerDay: 'day',
  consumptionPerWeek: 'week',
  consumptionPerMonth: 'month',
  consumptionPerQuarter: 'quarter',
  consumptionPerYear: 'year',
};

const COST_PATTERNS: TitlePatterns = {
  continuousCosts: 'continuous',
  costsPerDay: 'day',
  costsPerWeek: 'week',
  costsPerMonth: 'month',
  costsPerQuarter: 'quarter',
  costsPerYear: 'year',
};

/** Replaces "consumption" and "costs" in a chart's title where they do not apply to `flow`. */
export function getDefaultChartTitle(t: TFunction, chartId: ChartId, flow: MeterFlow): string {
  const consumptionPattern = CONSUMPTION_PATTERNS[chartId];
  if (consumptionPattern && flow !== 'consumption') {
    const quantity = t(`chartTexts.series.${flow}`);
    return t(`solar.charts.titles.${consumptionPattern}`, { quantity });
  }
  const costPattern = COST_PATTERNS[chartId];
  if (costPattern && earnsIncome(flow))
    return t(`solar.charts.titles.${costPattern}`, { quantity: t('chartTexts.series.income') });
  return t(`chartTexts.titles.${chartId}`);
}
