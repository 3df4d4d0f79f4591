import { moveItem } from '../meters/arrangement';
import { sortRecords } from '../records';
import { CHART_IDS, type ChartId } from './chart-catalog';
import type { ChartConfig } from './chart-config';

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
