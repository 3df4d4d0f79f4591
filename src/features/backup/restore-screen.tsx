import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LAST_BACKUP, UPLOAD_STATE } from '../../cloud/backup/backup-settings';
import { openCloudBackups } from '../../cloud/backup/cloud-backups';
import type { BackupEntry } from '../../cloud/backup/local-backups';
import { assertBackupSize } from '../../cloud/backup/parse-backup-file';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { CloudServices } from '../../cloud/cloud-services';
import { Card, Section } from '../../ui/card';
import { Column, ResponsiveGrid } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services';
import { useDeviceSetting } from '../shell/store-context';
import { useBackupContext, useKeyStore } from './backup-context';
import { BackupQueryList } from './backup-list';
import { LocalBackupMenu } from './local-backup-menu';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';
import { useRestore, type RestoreSource } from './use-restore';

interface SourceProps {
  onRestore: (source: RestoreSource) => void;
}

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const isCloudOn = useDeviceSetting(CLOUD_MODE) === 'on';
  const { startRestore, dialog } = useRestore();
  return (
    <Screen width="wide" title={t('restore.title')}>
      <ResponsiveGrid>
        <Column gap="md">
          <ExternalSources onRestore={startRestore} />
          <LocalBackupSection onRestore={startRestore} />
        </Column>
        {cloud && isCloudOn && <CloudBackupSection cloud={cloud} onRestore={startRestore} />}
      </ResponsiveGrid>
      {dialog}
    </Screen>
  );
}

function ExternalSources({ onRestore }: SourceProps): ReactElement {
  const { t } = useTranslation();
  const { device, cloud } = useServices();
  const showFailure = useBackupFailurePrompt(t('restore.failed'));
  const chooseFile = async (): Promise<void> => {
    const file = await device.pickFile();
    if (!file) return;
    assertBackupSize(file.byteCount);
    onRestore(file);
  };
  return (
    <Section title={t('restore.fromElsewhere')}>
      <Card isList>
        {cloud && (
          <ListRow
            icon={KeyRound}
            title={t('restore.enterCode')}
            description={t('restore.enterCodeHint')}
            onPress={() => router.navigate('/backup/enter-code')}
          />
        )}
        <ListRow
          icon={FileUp}
          title={t('restore.chooseFile')}
          description={t('restore.chooseFileHint')}
          onPress={() => void chooseFile().catch(showFailure)}
        />
      </Card>
    </Section>
  );
}

function LocalBackupSection({ onRestore }: SourceProps): ReactElement {
  const { t } = useTranslation();
  const { localBackups } = useBackupContext().backups;
  const lastBackup = useDeviceSetting(LAST_BACKUP);
  const query = useQuery({
    queryKey: ['localBackups', lastBackup],
    queryFn: () => localBackups.listBackups(),
  });
  return (
    <Section title={t('backup.onDevice')}>
      <BackupQueryList
        query={query}
        emptyMessage={t('restore.noLocalBackups')}
        onSelect={({ name }) => onRestore({ readBytes: () => localBackups.readBackup(name) })}
        renderMenu={(entry) => (
          <LocalBackupMenu entry={entry} onDeleted={() => void query.refetch()} />
        )}
      />
    </Section>
  );
}

function CloudBackupSection({
  cloud,
  onRestore,
}: SourceProps & { cloud: CloudServices }): ReactElement {
  const { t } = useTranslation();
  const keyStore = useKeyStore();
  const { pendingNames } = useDeviceSetting(UPLOAD_STATE);
  const query = useQuery({
    queryKey: ['cloudBackups', pendingNames],
    queryFn: async () => (await openCloudBackups(cloud, keyStore)).listBackups(),
  });
  const readBackup = async (entry: BackupEntry): Promise<Uint8Array> =>
    (await openCloudBackups(cloud, keyStore)).readBackup(entry);
  return (
    <Section title={t('backup.inCloud')}>
      <BackupQueryList
        query={query}
        emptyMessage={t('restore.noCloudBackups')}
        onSelect={(entry) => onRestore({ readBytes: () => readBackup(entry) })}
      />
    </Section>
  );
}
