import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useBackupContext } from './backup-context';
import { RestoreRow } from './backup-rows';
import { CloudStatusRow } from './cloud-status-row';
import { useLastBackupText } from './use-last-backup-text';

const openBackupScreen = (): void => router.navigate('/backup');

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const hasFailed = useBackupContext().automaticFailure !== null;
  const lastBackupText = useLastBackupText();
  return (
    <Section title={t('backup.title')}>
      <Card isList>
        <ListRow
          icon={HardDrive}
          title={t(hasFailed ? 'backup.automaticFailed' : 'backup.deviceBackup')}
          description={lastBackupText}
          tone={hasFailed ? 'error' : undefined}
          onPress={openBackupScreen}
        />
        <CloudStatusRow onPress={openBackupScreen} />
        <RestoreRow />
      </Card>
    </Section>
  );
}
