import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ArrangedChart } from '../../domain/charts/chart-arrangement';
import type { ChartRequirement } from '../../domain/charts/chart-data';
import { getSubjectFlow, type ChartSubject } from '../../domain/charts/chart-subject';
import { getChartTitle } from '../../ui/chart/describe-chart';
import { ListRow } from '../../ui/list-row';
import { openNewContractForm } from '../billing/billing-routes';
import { openMeterEditor } from '../meters/meter-routes';
import { useHousehold } from '../shell/store-context';

/** The screens on which a meter gets what it lacks. */
const REMEDIES: Partial<Record<ChartRequirement, (meterId: string) => void>> = {
  price: openMeterEditor,
  contract: openNewContractForm,
};

interface RequirementRowProps {
  requirement: ChartRequirement;
  /** The charts that wait for `requirement`. */
  charts: ArrangedChart[];
  subject: ChartSubject;
}

export function RequirementRow({
  requirement,
  charts,
  subject,
}: RequirementRowProps): ReactElement {
  const { t } = useTranslation();
  const flow = getSubjectFlow(useHousehold(), subject);
  const openRemedy = subject.groupMeters ? undefined : REMEDIES[requirement];
  return (
    <ListRow
      title={t(`charts.requirements.${requirement}`)}
      description={charts.map((chart) => getChartTitle(t, chart, flow)).join(', ')}
      onPress={openRemedy && (() => openRemedy(subject.meters[0].id))}
    />
  );
}
