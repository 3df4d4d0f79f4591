import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { getArrangedChart } from '../../domain/charts/chart-arrangement';
import type { Meter } from '../../domain/meters/meter';
import { useHousehold } from '../shell/store-context';
import { ChartCard } from './chart-card';
import { createRecentSelection, useResolvedSelection } from './chart-selection';

/** The meter's consumption in the twelve months up to its last reading, if it has any. */
export function MeterChart({ meter }: { meter: Meter }): ReactElement | null {
  const household = useHousehold();
  const selection = useMemo(() => createRecentSelection(household, meter), [household, meter]);
  // After a save, the list of readings updates first.
  const context = useDeferredValue(useResolvedSelection(selection).context);
  const { chartConfigs } = household;
  const chart = useMemo(
    () => getArrangedChart(chartConfigs, 'consumptionPerMonth'),
    [chartConfigs],
  );
  return context && <ChartCard chart={chart} context={context} meterId={meter.id} />;
}
