import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/empty-state';

export function CloudNotSetUp(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('backup.cloud.notSetUp')}
      message={t('backup.cloud.notSetUpHint')}
    />
  );
}
