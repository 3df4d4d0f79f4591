import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CloudCommands } from '../../cloud/backup/cloud-commands';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { SyncService } from '../../cloud/sync/sync-service';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Headline } from '../../ui/headline';
import { ListRow } from '../../ui/list-row';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { useConfirmation } from '../../ui/overlay/use-confirmation';
import { useJobDialog } from '../../ui/overlay/use-job-dialog';
import { Screen } from '../../ui/screen';
import { TwoColumns } from '../../ui/two-columns';
import { useBackupContext } from '../backup/backup-context';
import { CloudNotSetUp } from '../backup/cloud-not-set-up';
import { useCloudCommand } from '../backup/use-cloud-command';
import { useDeviceSetting } from '../shell/store-context';
import { useTransferPrompt } from '../supporter/use-transfer-prompt';
import { openJoinScreen } from './join-button';
import { useSyncServices } from './sync-context';
import { ReviewNotice, SyncFailureNotice } from './sync-notices';
import { AddDeviceRow } from './sync-settings';
import { useSyncFailure, useSyncStatus } from './use-sync-status';

interface SyncCardProps {
  syncService: SyncService;
  commands: CloudCommands;
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const syncService = useSyncServices()?.syncService;
  const commands = useBackupContext().cloudCommands;
  return (
    <Screen width="wide" title={t('sync.title')}>
      {syncService && commands ? (
        <TwoColumns
          first={
            <>
              <StatusCard syncService={syncService} commands={commands} />
              <ReviewNotice />
            </>
          }
          second={<DeviceCards syncService={syncService} commands={commands} />}
        />
      ) : (
        <CloudNotSetUp />
      )}
    </Screen>
  );
}

function StatusCard({ syncService, commands }: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  const { state, title, description, tone } = useSyncStatus(syncService);
  const failure = useSyncFailure(syncService);
  const { runCommand, isRunning } = useCloudCommand();
  const isOff = state === 'off';
  return (
    <Card>
      <Headline isStatus title={title} tone={tone} details={[description]} />
      {failure && <SyncFailureNotice failure={failure} />}
      <Button
        variant={isOff ? 'primary' : 'secondary'}
        label={t(isOff ? 'sync.turnOn' : 'sync.syncNow')}
        isBusy={isRunning}
        onPress={() => runCommand(() => (isOff ? commands.turnCloudOn() : syncService.runSync()))}
      />
    </Card>
  );
}

function DeviceCards({ syncService, commands }: SyncCardProps): ReactElement {
  const { t } = useTranslation();
  const isCloudOn = useDeviceSetting(CLOUD_MODE) === 'on';
  const { runCommand, isRunning } = useCloudCommand();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const { runJob, dialog } = useJobDialog();
  const confirmTransfer = useTransferPrompt(runJob);

  const confirmAndLeave = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('sync.leave.confirmTitle'),
      message: t('sync.leave.message'),
      confirmLabel: t('sync.leave.confirm'),
    });
    if (!isConfirmed || !(await confirmTransfer())) return;
    await syncService.runSync();
    await commands.startNewHousehold();
    showSnackbar(t('sync.leave.done'));
  };
  return (
    <>
      <Card isList>
        <AddDeviceRow />
        <ListRow
          icon={ScanQrCode}
          title={t('sync.join.action')}
          description={t('sync.join.hint')}
          onPress={openJoinScreen}
        />
      </Card>
      <Card isList>
        <ListRow
          icon={RotateCcwKey}
          title={t('sync.lostDevice')}
          description={t('sync.lostDeviceHint')}
          onPress={() => router.navigate('/backup/recovery-code')}
        />
        {isCloudOn && (
          <ListRow
            icon={LogOut}
            title={t('sync.leave.action')}
            description={t('sync.leave.hint')}
            trailing={null}
            disabled={isRunning}
            onPress={() => runCommand(confirmAndLeave)}
          />
        )}
      </Card>
      {dialog}
    </>
  );
}
