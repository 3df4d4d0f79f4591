import { groups as groupByKey } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { listVisibleCharts } from '../../domain/charts/chart-arrangement';
import { findUnmetRequirement } from '../../domain/charts/chart-catalog';
import type { ChartContext } from '../../domain/charts/chart-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/theme';
import { useIsWide } from '../../ui/use-is-wide';
import { ChartCard } from './chart-card';
import { openChartEditor } from './chart-routes';
import { RequirementRow } from './requirement-row';

/** In screen heights, centered on the visible one. Charts further away are not computed. */
const RENDER_WINDOW_SIZE = 2;

interface ChartListProps {
  context: ChartContext;
  header: ReactElement;
}

/** Lists the visible charts in the user's order. Those that cannot be drawn follow in small rows. */
export function ChartList({ context, header }: ChartListProps): ReactElement {
  const { t } = useTranslation();
  const columnCount = useIsWide() ? 2 : 1;
  const chartsByRequirement = useMemo(() => {
    const charts = listVisibleCharts(context.household.chartConfigs, context.interval.type);
    return groupByKey(charts, (chart) => findUnmetRequirement(context, chart.id));
  }, [context]);

  const requirementRows = chartsByRequirement.flatMap(([requirement, charts]) =>
    requirement ? (
      <RequirementRow
        key={requirement}
        requirement={requirement}
        charts={charts}
        subject={context.subject}
      />
    ) : (
      []
    ),
  );
  const footer = (
    <>
      {requirementRows.length > 0 && (
        <Section title={t('charts.notEnoughData')}>
          <Card isList>{requirementRows}</Card>
        </Section>
      )}
      {chartsByRequirement.length === 0 && (
        <Notice message={t('charts.edit.allHidden')}>
          <Button label={t('charts.edit.title')} onPress={openChartEditor} />
        </Notice>
      )}
    </>
  );

  return (
    <FlatList
      // FlatList cannot change its number of columns while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={chartsByRequirement.find(([requirement]) => requirement === null)?.[1]}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ChartCard chart={item} context={context} />
        </View>
      )}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={RENDER_WINDOW_SIZE}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
      contentContainerStyle={styles.content}
    />
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xl },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
