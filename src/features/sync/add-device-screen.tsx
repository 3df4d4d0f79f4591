import { router } from 'expo-router';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOUD_MODE } from '../../cloud/cloud-mode';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Headline } from '../../ui/headline';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useHouseholdKeysQuery } from '../backup/backup-context';
import { CloudNotSetUp } from '../backup/cloud-not-set-up';
import { describeBackupFailure } from '../backup/describe-backup';
import { RecoveryCodeCard } from '../backup/recovery-code-card';
import { useCloudCommand } from '../backup/use-cloud-command';
import { useDeviceSetting } from '../shell/store-context';
import { QrCode } from './qr-code';
import { useSyncServices, type SyncServices } from './sync-context';
import { SyncFailureNotice } from './sync-notices';
import { useSyncFailure } from './use-sync-status';

export function AddDeviceScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useSyncServices();
  const isCloudOn = useDeviceSetting(CLOUD_MODE) === 'on';
  return (
    <Screen title={t('sync.add.title')}>
      {!services && <CloudNotSetUp />}
      {services && isCloudOn && <PairingCode {...services} />}
      {services && !isCloudOn && (
        <EmptyState icon={RefreshCwOff} title={t('sync.state.off')} message={t('sync.offHint')}>
          <Button label={t('sync.openSettings')} onPress={() => router.dismissTo('/sync')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function PairingCode({ syncService }: SyncServices): ReactElement {
  const { t } = useTranslation();
  const { data: keys, error } = useHouseholdKeysQuery();
  const failure = useSyncFailure(syncService);
  const { runCommand } = useCloudCommand();
  useEffect(() => runCommand(() => syncService.prepareForPairing()), [runCommand, syncService]);

  if (failure === 'tokenRevoked') return <SyncFailureNotice failure={failure} />;
  return (
    <>
      <Headline title={t('sync.add.headline')} details={[t('sync.add.steps')]} />
      {error && <Notice severity="error" message={describeBackupFailure(t, error)} />}
      {failure && <SyncFailureNotice failure={failure} />}
      {keys && <QrCode text={keys.recoveryCode} label={t('sync.add.qrCode')} />}
      {keys && <RecoveryCodeCard code={keys.recoveryCode} />}
      <Notice message={t('sync.add.keepPrivate')} />
    </>
  );
}
