import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UPLOAD_STATE } from '../../cloud/backup/backup-settings';
import type { CloudCommands } from '../../cloud/backup/cloud-commands';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/form/switch-field';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { useDeviceSetting } from '../shell/store-context';
import { useBackupContext } from './backup-context';
import { RecoveryCodeRow } from './backup-rows';
import { CloudStatusRow } from './cloud-status-row';
import { describeCloudProblem } from './describe-backup';
import { useCloudCommand } from './use-cloud-command';

interface CommandsProps {
  commands: CloudCommands;
}

export function CloudSection(): ReactElement {
  const { t } = useTranslation();
  const { cloudCommands } = useBackupContext();
  return (
    <Section title={t('backup.inCloud')}>
      <Card isList>
        <CloudStatusRow />
        {cloudCommands && <RecoveryCodeRow />}
      </Card>
      {cloudCommands && <UploadFailureNotice commands={cloudCommands} />}
      {cloudCommands && <CloudControls commands={cloudCommands} />}
    </Section>
  );
}

function UploadFailureNotice({ commands }: CommandsProps): ReactElement | null {
  const { t } = useTranslation();
  const { backups } = useBackupContext();
  const { runCommand, isRunning } = useCloudCommand();
  const mode = useDeviceSetting(CLOUD_MODE);
  const { failure, pendingNames } = useDeviceSetting(UPLOAD_STATE);
  if (mode !== 'on' || failure === null || pendingNames.length === 0) return null;

  if (failure === 'tokenRevoked') {
    return (
      <Notice severity="warning" message={describeCloudProblem(t, failure)}>
        <Button
          variant="text"
          label={t('backup.cloud.startAfresh')}
          isBusy={isRunning}
          onPress={() => runCommand(() => commands.startNewHousehold())}
        />
        <Button
          label={t('restore.enterCode')}
          onPress={() => router.navigate('/backup/enter-code')}
        />
      </Notice>
    );
  }
  const cause =
    failure === 'deviceError' ? t('backup.problem.deviceError') : describeCloudProblem(t, failure);
  return (
    <Notice severity="warning" message={`${cause} ${t('backup.cloud.retryHint')}`}>
      <Button
        variant="text"
        label={t('common.tryAgain')}
        isBusy={isRunning}
        onPress={() => runCommand(() => backups.uploads.uploadPending())}
      />
    </Notice>
  );
}

function CloudControls({ commands }: CommandsProps): ReactElement {
  const { t } = useTranslation();
  const mode = useDeviceSetting(CLOUD_MODE);
  const { runCommand, isRunning } = useCloudCommand();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();

  const confirmAndErase = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('backup.cloud.eraseTitle'),
      message: t('backup.cloud.eraseMessage'),
      confirmLabel: t('backup.cloud.eraseConfirm'),
    });
    if (!isConfirmed) return;
    await commands.eraseCloudData();
    showSnackbar(t('backup.cloud.eraseDone'));
  };
  return (
    <>
      <Card isList>
        <SwitchRow
          label={t('backup.cloud.enable')}
          hint={t('backup.cloud.enableHint')}
          value={mode === 'on'}
          disabled={isRunning}
          onChange={(isOn) =>
            runCommand(() => (isOn ? commands.turnCloudOn() : commands.turnCloudOff()))
          }
        />
      </Card>
      {mode !== 'erased' && (
        <Card isList>
          <ListRow
            icon={Trash}
            tone="error"
            title={t('backup.cloud.erase')}
            trailing={null}
            disabled={isRunning}
            onPress={() => runCommand(confirmAndErase)}
          />
        </Card>
      )}
    </>
  );
}
