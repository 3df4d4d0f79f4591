import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SAVED_CODE_ID } from '../../cloud/backup/backup-settings';
import type { CloudCommands } from '../../cloud/backup/cloud-commands';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Headline } from '../../ui/headline';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { Screen } from '../../ui/screen';
import { useDeviceSetting } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { useBackupContext, useHouseholdKeysQuery } from './backup-context';
import { CloudNotSetUp } from './cloud-not-set-up';
import { describeBackupFailure } from './describe-backup';
import { RecoveryCodeCard } from './recovery-code-card';
import { useCloudCommand } from './use-cloud-command';

export function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { cloudCommands } = useBackupContext();
  const { data: keys, error } = useHouseholdKeysQuery();
  const isCloudOn = useDeviceSetting(CLOUD_MODE) === 'on';
  const write = useWrite();
  if (!cloudCommands) {
    return (
      <Screen title={t('recoveryCode.title')}>
        <CloudNotSetUp />
      </Screen>
    );
  }

  const confirmSaved = async (codeId: string): Promise<void> => {
    if (await write((writer) => writer.setDeviceSetting(SAVED_CODE_ID, codeId))) navigateBack();
  };
  return (
    <Screen
      title={t('recoveryCode.title')}
      footer={
        keys && (
          <Button
            label={t('recoveryCode.confirmSaved')}
            onPress={() => void confirmSaved(keys.id)}
          />
        )
      }
    >
      <Headline title={t('recoveryCode.headline')} details={[t('recoveryCode.explanation')]} />
      {error && <Notice severity="error" message={describeBackupFailure(t, error)} />}
      {!isCloudOn && <Notice severity="warning" message={t('recoveryCode.cloudOff')} />}
      {keys && <RecoveryCodeCard code={keys.recoveryCode} />}
      <Notice message={t('recoveryCode.keepPrivate')} />
      <ChangeCodeCard commands={cloudCommands} />
    </Screen>
  );
}

function ChangeCodeCard({ commands }: { commands: CloudCommands }): ReactElement {
  const { t } = useTranslation();
  const { runCommand, isRunning } = useCloudCommand();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const confirmAndChange = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('recoveryCode.changeTitle'),
      message: t('recoveryCode.changeMessage'),
      confirmLabel: t('recoveryCode.changeConfirm'),
    });
    if (!isConfirmed) return;
    await commands.changeRecoveryCode();
    showSnackbar(t('recoveryCode.changed'));
  };
  return (
    <Card isList>
      <ListRow
        icon={RotateCcwKey}
        title={t('recoveryCode.change')}
        description={t('recoveryCode.changeHint')}
        disabled={isRunning}
        onPress={() => runCommand(confirmAndChange)}
      />
    </Card>
  );
}
