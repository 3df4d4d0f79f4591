import { router } from 'expo-router';

import type { ChartId } from '../../domain/charts/chart-catalog';
import { openDestination } from '../shell/destinations';
import { useStore } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { CHART_SELECTION } from './chart-selection';

/** Shows the Charts tab's selection or, with `meterId`, that meter's last twelve months. */
export function openChart(chartId: ChartId, meterId?: string): void {
  router.navigate({ pathname: `/charts/${chartId}`, params: { meterId } });
}

export function openChartEditor(): void {
  router.navigate('/charts/edit');
}

/** Returns a function that opens the Charts tab on a meter. */
export function useOpenMeterCharts(): (meterId: string) => Promise<void> {
  const store = useStore();
  const write = useWrite();
  return async (meterId) => {
    const selection = { ...store.getDeviceSetting(CHART_SELECTION), subjectKey: meterId };
    const isStored = await write((writer) => writer.setDeviceSetting(CHART_SELECTION, selection));
    if (isStored) openDestination('/charts');
  };
}
