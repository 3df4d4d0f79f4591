import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AUTOMATIC_BACKUPS, LAST_BACKUP } from '../../cloud/backup/backup-settings';
import { HOUSEHOLD_REVISION } from '../../db/household-revision';
import { isHouseholdEmpty } from '../../domain/backup/household-data';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/form/switch-field';
import { Headline } from '../../ui/headline';
import { ResponsiveGrid } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { Screen } from '../../ui/screen';
import { useDeviceSetting, useHousehold } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { useBackupContext } from './backup-context';
import { RestoreRow, SaveBackupFileRow } from './backup-rows';
import { CloudSection } from './cloud-section';
import { describeBackupFailure } from './describe-backup';
import { useBackupFailurePrompt } from './use-backup-failure-prompt';
import { useLastBackupText } from './use-last-backup-text';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const isAutomatic = useDeviceSetting(AUTOMATIC_BACKUPS);
  const write = useWrite();
  return (
    <Screen width="wide" title={t('backup.title')}>
      <ResponsiveGrid>
        <Section title={t('backup.onDevice')}>
          <BackupStateCard />
          <Card isList>
            <SwitchRow
              label={t('backup.automatic')}
              hint={t('backup.automaticHint')}
              value={isAutomatic}
              onChange={(value) =>
                void write((writer) => writer.setDeviceSetting(AUTOMATIC_BACKUPS, value))
              }
            />
          </Card>
          <Card isList>
            <SaveBackupFileRow />
            <RestoreRow />
          </Card>
        </Section>
        <CloudSection />
      </ResponsiveGrid>
    </Screen>
  );
}

function useBackupState(): 'empty' | 'none' | 'current' | 'changed' {
  const household = useHousehold();
  const lastBackup = useDeviceSetting(LAST_BACKUP);
  const revision = useDeviceSetting(HOUSEHOLD_REVISION);
  if (isHouseholdEmpty(household)) return 'empty';
  if (!lastBackup) return 'none';
  return lastBackup.revision === revision ? 'current' : 'changed';
}

function BackupStateCard(): ReactElement {
  const { t } = useTranslation();
  const { backups, automaticFailure } = useBackupContext();
  const state = useBackupState();
  const lastBackupText = useLastBackupText();
  const { runJob, dialog } = useJobDialog();
  const showSnackbar = useSnackbar();
  const showFailure = useBackupFailurePrompt(t('backup.failed'));

  const createBackup = async (): Promise<void> => {
    const entry = await runJob(t('backup.backingUp'), (control) =>
      backups.createManualBackup(control),
    );
    if (entry) showSnackbar(t('backup.created'));
  };
  return (
    <Card>
      <Headline
        title={t(`backup.state.${state}`)}
        tone={state === 'current' ? 'positive' : 'normal'}
        details={[state !== 'none' && (state === 'empty' ? t('backup.emptyHint') : lastBackupText)]}
      />
      {automaticFailure !== null && (
        <Notice
          severity="error"
          title={t('backup.automaticFailed')}
          message={describeBackupFailure(t, automaticFailure)}
        />
      )}
      {state !== 'empty' && (
        <Button
          label={t('backup.backUpNow')}
          onPress={() => void createBackup().catch(showFailure)}
        />
      )}
      {dialog}
    </Card>
  );
}
