import { groups as groupByKey } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listVisibleCharts } from '../../domain/charts/chart-arrangement';
import { findUnmetRequirement, isChartApplicable } from '../../domain/charts/chart-catalog';
import type { ChartContext } from '../../domain/charts/chart-context';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ChartCard } from './chart-card';
import { openChartEditor } from './chart-routes';
import { LazyGrid } from './lazy-grid';
import { RequirementRow } from './requirement-row';

interface ChartListProps {
  context: ChartContext;
  header: ReactElement;
}

/** Lists the visible charts in the user's order. Those that cannot be drawn follow in small rows. */
export function ChartList({ context, header }: ChartListProps): ReactElement {
  const { t } = useTranslation();
  const chartsByRequirement = useMemo(() => {
    const charts = listVisibleCharts(context.household.chartConfigs, context.interval.type).filter(
      (chart) => isChartApplicable(context, chart.id),
    );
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

  const cards = chartsByRequirement.flatMap(([requirement, charts]) =>
    requirement
      ? []
      : charts.map((chart) => <ChartCard key={chart.id} chart={chart} context={context} />),
  );
  return <LazyGrid header={header} cells={cards} footer={footer} />;
}
