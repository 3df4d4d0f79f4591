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

/** Opens the form in which the user can meet a requirement. */
const OPEN_FORM_BY_REQUIREMENT: Partial<Record<ChartRequirement, (meterId: string) => void>> = {
  price: openMeterEditor,
  contract: openNewContractForm,
};

interface RequirementRowProps {
  requirement: ChartRequirement;
  /** The charts that need `requirement`. */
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
  const openForm = subject.groupMeters ? undefined : OPEN_FORM_BY_REQUIREMENT[requirement];
  return (
    <ListRow
      title={t(`charts.requirements.${requirement}`)}
      description={charts.map((chart) => getChartTitle(t, chart, flow)).join(', ')}
      onPress={openForm && (() => openForm(subject.meters[0].id))}
    />
  );
}
