import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { IconSource } from '../../ui/icon';
import { openNewMeterForm } from '../meters/meter-routes';

interface NoMetersStateProps {
  icon: IconSource;
  message: string;
}

export function NoMetersState({ icon, message }: NoMetersStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} title={t('export.empty.title')} message={message}>
      <Button label={t('billing.empty.addMeter')} onPress={openNewMeterForm} />
    </EmptyState>
  );
}
