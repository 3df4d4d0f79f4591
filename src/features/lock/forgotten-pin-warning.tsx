import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { RecoveryCodeRow, SaveBackupFileRow } from '../backup/backup-rows';
import { useServices } from '../shell/services';

export function ForgottenPinWarning(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  return (
    <>
      <Text variant="bodyLarge" tone="muted">
        {t('lock.introduction')}
      </Text>
      <Notice
        severity="warning"
        title={t('lock.warning.title')}
        message={t('lock.warning.message')}
      />
      <Section title={t('lock.warning.precautions')}>
        <Card isList>
          {cloud && <RecoveryCodeRow />}
          <SaveBackupFileRow />
        </Card>
      </Section>
    </>
  );
}
