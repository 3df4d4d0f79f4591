import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartSubject } from '../../domain/charts/chart-subject';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { openNewMeterForm, openReadingForm } from '../meters/meter-routes';
import { LABELS_BY_MODE } from '../meters/mode-labels';

/** For a household without meters, and for a subject without consumption. */
export function NoCharts({ subject }: { subject: ChartSubject | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!subject) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('charts.noMeters.title')}
        message={t('charts.noMeters.message')}
      >
        <Button label={t('charts.noMeters.action')} onPress={openNewMeterForm} />
      </EmptyState>
    );
  }

  const [meter] = subject.meters;
  const isVirtual = meter.mode === 'virtual';
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('charts.noReadings.title')}
      message={t(isVirtual ? 'charts.noReadings.virtualMessage' : 'charts.noReadings.message')}
    >
      {!isVirtual && !meter.archived && (
        <Button
          label={t(LABELS_BY_MODE[meter.mode].add)}
          onPress={() => openReadingForm(meter.id)}
        />
      )}
    </EmptyState>
  );
}
