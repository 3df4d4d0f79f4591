import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ArrangedChart } from '../../domain/charts/chart-arrangement';
import { computeChart, isChartData } from '../../domain/charts/chart-catalog';
import type { ChartContext } from '../../domain/charts/chart-context';
import type { ChartData } from '../../domain/charts/chart-data';
import { Card } from '../../ui/card';
import { ChartView } from '../../ui/chart/chart-view';
import {
  describeFinding,
  describeScope,
  getChartTitle,
  reportsGain,
} from '../../ui/chart/describe-chart';
import { useChartLocale } from '../../ui/chart/use-chart-locale';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { useMeterColors } from '../../ui/meter-colors';
import { Text } from '../../ui/text';
import { spacing, TOUCH_TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openChart } from './chart-routes';
import { RequirementRow } from './requirement-row';

const CHART_HEIGHT = 196;

interface ChartHeadingProps {
  title: string;
  data: ChartData;
  context: ChartContext;
}

export function ChartHeading({ title, data, context }: ChartHeadingProps): ReactElement {
  const locale = useChartLocale();
  const color = useMeterColors(context.subject.color).onContainer;
  return (
    <Column gap="none">
      <Text role="heading" aria-level={2} variant="titleSmall" style={[styles.title, { color }]}>
        {title}
      </Text>
      <Text
        variant="titleMedium"
        tone={reportsGain(data) ? 'positive' : 'normal'}
        style={styles.finding}
      >
        {describeFinding(locale, data)}
      </Text>
      <Text variant="bodySmall" tone="muted">
        {describeScope(locale, data)}
      </Text>
    </Column>
  );
}

interface ChartCardProps {
  chart: ArrangedChart;
  context: ChartContext;
  /** Set on a meter's own screen, whose chart is independent of the Charts tab's selection. */
  meterId?: string;
}

/** Computes its chart when it renders, so a list computes only the charts in view. */
export const ChartCard = memo(function ChartCard({
  chart,
  context,
  meterId,
}: ChartCardProps): ReactElement {
  const { t } = useChartLocale();
  const result = computeChart(context, chart.id);
  if (!isChartData(result)) {
    return (
      <Card isList>
        <RequirementRow requirement={result} charts={[chart]} subject={context.subject} />
      </Card>
    );
  }

  const title = getChartTitle(t, chart, context.flow);
  const openFullScreen = (): void => openChart(chart.id, meterId);
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <ChartHeading title={title} data={result} context={context} />
      <Touchable
        aria-label={t('charts.openFullScreen', { title })}
        onPress={openFullScreen}
        style={styles.openButton}
      >
        <Icon source={Maximize} size={16} tone="muted" />
      </Touchable>
      <ChartView label={title} data={result} height={CHART_HEIGHT} onPress={openFullScreen} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0 },
  title: { paddingRight: spacing.xl, paddingBottom: spacing.xs },
  finding: { fontSize: 18, paddingBottom: 2 },
  openButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
