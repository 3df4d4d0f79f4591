import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listArrangedCharts, type ArrangedChart } from '../../domain/charts/chart-arrangement';
import { computeChart, isChartData } from '../../domain/charts/chart-catalog';
import type { ChartContext } from '../../domain/charts/chart-context';
import { supportsTemperatures } from '../../domain/charts/temperatures';
import { IconButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ChartView } from '../../ui/chart/chart-view';
import { getChartTitle } from '../../ui/chart/describe-chart';
import { Screen } from '../../ui/screen';
import { spacing, useAppTheme } from '../../ui/theme';
import { useRouteMeter } from '../meters/meter-routes';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useDeviceSetting, useHousehold } from '../shell/store-context';
import { ChartHeading } from './chart-card';
import {
  CHART_SELECTION,
  createRecentSelection,
  useResolvedSelection,
  type ChartSelection,
  type UpdateSelection,
} from './chart-selection';
import { ChartTable } from './chart-table';
import { IntervalPicker } from './interval-picker';
import { NoCharts } from './no-charts';
import { RequirementRow } from './requirement-row';
import { TemperatureSwitch } from './temperature-switch';
import { useImageExport } from './use-image-export';
import { useIsShort } from './use-is-short';

const MIN_CHART_HEIGHT = 170;
const MAX_CHART_HEIGHT = 520;

/** The heights of what shares the window with the chart: headings and legend, and the picker. */
const HEADINGS_HEIGHT = 190;
const PICKER_HEIGHT = 200;

export function FullChartScreen(): ReactElement {
  const { t } = useTranslation();
  const household = useHousehold();
  const { chartId } = useLocalSearchParams<{ chartId: string }>();
  const meter = useRouteMeter();
  const storedSelection = useDeviceSetting(CHART_SELECTION);
  // Exploring one chart leaves the selection of the Charts tab as it is.
  const [overrides, setOverrides] = useState<Partial<ChartSelection>>({});
  const selection = useMemo(
    () => ({
      ...(meter ? createRecentSelection(household, meter) : storedSelection),
      ...overrides,
    }),
    [household, meter, storedSelection, overrides],
  );
  const { subject, context } = useResolvedSelection(selection);

  const chart = listArrangedCharts(household.chartConfigs).find(({ id }) => id === chartId);
  if (!chart) return <NotFoundScreen />;
  if (!context) {
    return (
      <Screen title={getChartTitle(t, chart)}>
        <NoCharts subject={subject} />
      </Screen>
    );
  }
  return (
    <FullChart
      chart={chart}
      context={context}
      onChange={(changes) => setOverrides({ ...overrides, ...changes })}
    />
  );
}

interface FullChartProps {
  chart: ArrangedChart;
  context: ChartContext;
  onChange: UpdateSelection;
}

function FullChart({ chart, context, onChange }: FullChartProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useAppTheme().colors.surface;
  const window = useWindowDimensions();
  const isShort = useIsShort();
  const { viewRef, isExporting, exportImage } = useImageExport();

  const title = getChartTitle(t, chart, context.flow);
  const result = computeChart(context, chart.id);
  // The contract sets the billing period.
  const picker = chart.id !== 'billingPeriod' && (
    <IntervalPicker context={context} onChange={(interval) => onChange({ interval })} />
  );
  if (!isChartData(result)) {
    return (
      <Screen width="wide" title={title}>
        {picker}
        <Section title={t('charts.notEnoughData')}>
          <Card isList>
            <RequirementRow requirement={result} charts={[chart]} subject={context.subject} />
          </Card>
        </Section>
      </Screen>
    );
  }

  const caption = `${context.subject.name} · ${title}`;
  const freeHeight = window.height - HEADINGS_HEIGHT - (isShort ? 0 : PICKER_HEIGHT);
  const height = Math.max(MIN_CHART_HEIGHT, Math.min(freeHeight, window.width, MAX_CHART_HEIGHT));
  return (
    <Screen
      width="wide"
      title={title}
      actions={
        <IconButton
          label={t('charts.exportImage')}
          icon={Share}
          disabled={isExporting}
          onPress={() => exportImage(caption)}
        />
      }
    >
      {!isShort && picker}
      <Card isList>
        {/* The exported view has its own background, so that the picture is opaque. */}
        <View ref={viewRef} collapsable={false} style={[styles.picture, { backgroundColor }]}>
          <ChartHeading title={caption} data={result} context={context} />
          <ChartView label={title} data={result} height={height} />
        </View>
      </Card>
      {isShort && picker}
      {supportsTemperatures(result) && (
        <TemperatureSwitch
          context={context}
          onChange={(showsTemperature) => onChange({ showsTemperature })}
        />
      )}
      <ChartTable data={result} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { padding: spacing.lg },
});
