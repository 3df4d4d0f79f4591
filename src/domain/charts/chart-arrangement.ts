import { moveItem } from '../meters/arrangement';
import { sortRecords } from '../records';
import { CHART_IDS, type ChartId } from './chart-catalog';
import type { ChartConfig } from './chart-config';
import type { IntervalType } from './chart-interval';

const SHORT_INTERVAL_CHART_IDS: ChartId[] = [
  'consumptionPerDay',
  'consumptionPerHour',
  'continuousConsumption',
  'costsPerDay',
];

export interface ArrangedChart extends ChartConfig {
  id: ChartId;
}

export function getArrangedChart(configs: readonly ChartConfig[], id: ChartId): ArrangedChart {
  const defaults = { title: null, visible: true, sortIndex: CHART_IDS.indexOf(id) };
  return { ...defaults, ...configs.find((config) => config.id === id), id };
}

/** Lists every chart of the catalog, hidden ones too, in the user's order. */
export function listArrangedCharts(configs: readonly ChartConfig[]): ArrangedChart[] {
  return sortRecords(CHART_IDS.map((id) => getArrangedChart(configs, id)));
}

/** Until the user sets an order, a week or a month starts with the charts that look inside it. */
export function listVisibleCharts(
  configs: readonly ChartConfig[],
  intervalType: IntervalType,
): ArrangedChart[] {
  const charts = listArrangedCharts(configs);
  const visibleCharts = charts.filter((chart) => chart.visible);
  const hasDefaultOrder = charts.every((chart, index) => chart.id === CHART_IDS[index]);
  if (!hasDefaultOrder || (intervalType !== 'week' && intervalType !== 'month'))
    return visibleCharts;
  const leadingCharts = SHORT_INTERVAL_CHART_IDS.flatMap((id) =>
    visibleCharts.filter((chart) => chart.id === id),
  );
  return [...new Set([...leadingCharts, ...visibleCharts])];
}

/** Returns the records that change when a chart moves. */
export function moveChart(
  charts: readonly ArrangedChart[],
  fromIndex: number,
  toIndex: number,
): ArrangedChart[] {
  return moveItem(charts, fromIndex, toIndex).flatMap((chart, sortIndex) =>
    chart.sortIndex === sortIndex ? [] : { ...chart, sortIndex },
  );
}
