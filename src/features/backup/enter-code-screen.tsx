import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CloudBackups } from '../../cloud/backup/cloud-backups';
import type { CloudCommands } from '../../cloud/backup/cloud-commands';
import type { CloudServices } from '../../cloud/cloud-services';
import { Section } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useServices } from '../shell/services';
import { useBackupContext, useKeyStore } from './backup-context';
import { BackupList } from './backup-list';
import { CloudNotSetUp } from './cloud-not-set-up';
import { describeBackupFailure } from './describe-backup';
import { RecoveryCodeForm } from './recovery-code-form';
import { useRestore } from './use-restore';

export function EnterCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const { cloudCommands } = useBackupContext();
  return (
    <Screen title={t('restore.enterCode')}>
      {cloud && cloudCommands ? (
        <RestoreWithCode cloud={cloud} commands={cloudCommands} />
      ) : (
        <CloudNotSetUp />
      )}
    </Screen>
  );
}

interface RestoreWithCodeProps {
  cloud: CloudServices;
  commands: CloudCommands;
}

function RestoreWithCode({ cloud, commands }: RestoreWithCodeProps): ReactElement {
  const { t } = useTranslation();
  const keyStore = useKeyStore();
  const { startRestore, dialog } = useRestore();
  const lookup = useMutation({
    mutationFn: async (secret: Uint8Array) => {
      const { keys } = await keyStore.fetchHousehold(cloud.households, secret);
      const cloudBackups = new CloudBackups(cloud.backups, keys);
      return { keys, cloudBackups, entries: await cloudBackups.listBackups() };
    },
  });
  const household = lookup.data;
  return (
    <>
      <RecoveryCodeForm
        submitLabel={t('recoveryCode.find')}
        isBusy={lookup.isPending}
        onEdit={lookup.reset}
        onSubmit={lookup.mutate}
      />
      {lookup.isError && (
        <Notice severity="error" message={describeBackupFailure(t, lookup.error)} />
      )}
      {household?.entries.length === 0 && (
        <Notice severity="warning" message={t('recoveryCode.noBackups')} />
      )}
      {household && household.entries.length > 0 && (
        <Section title={t('recoveryCode.chooseBackup')}>
          <BackupList
            entries={household.entries}
            onSelect={(entry) =>
              startRestore({
                readBytes: () => household.cloudBackups.readBackup(entry),
                joinHousehold: (restoreData) =>
                  commands.joinHousehold(
                    household.keys,
                    household.entries[0].createdAt,
                    restoreData,
                  ),
              })
            }
          />
        </Section>
      )}
      {dialog}
    </>
  );
}
