import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

export function ForgottenPinWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="bodyLarge">{t('lock.introduction')}</Text>
      <Notice
        severity="warning"
        title={t('lock.warning.title')}
        message={t('lock.warning.message')}
      />
    </>
  );
}
