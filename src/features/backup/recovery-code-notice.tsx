import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SAVED_CODE_ID } from '../../cloud/backup/backup-settings';
import { CLOUD_MODE } from '../../cloud/cloud-mode';
import type { DeviceSetting } from '../../db/device-settings';
import { hasDataWorthKeeping } from '../../domain/backup/household-data';
import { DAY_MS, type Instant } from '../../domain/time/time-range';
import { DismissibleCard } from '../../ui/dismissible-card';
import { useServices } from '../shell/services';
import { useDeviceSetting, useHousehold } from '../shell/store-context';
import { useCurrentTime } from '../shell/use-current-time';
import { useWrite } from '../shell/use-write';
import { useHouseholdKeys } from './backup-context';

const HIDDEN_UNTIL: DeviceSetting<Instant> = {
  key: 'recoveryCodeNoticeHiddenUntil',
  defaultValue: 0,
};
const HIDDEN_DURATION_MS = 14 * DAY_MS;

/** Asks the user to save the recovery code, until they confirm that they have. */
export function RecoveryCodeNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { cloud } = useServices();
  const household = useHousehold();
  const keys = useHouseholdKeys();
  const cloudMode = useDeviceSetting(CLOUD_MODE);
  const savedCodeId = useDeviceSetting(SAVED_CODE_ID);
  const hiddenUntil = useDeviceSetting(HIDDEN_UNTIL);
  const now = useCurrentTime();
  const write = useWrite();

  const isCodeNeeded = cloud !== null && cloudMode === 'on' && hasDataWorthKeeping(household);
  const isCodeUnsaved = keys !== undefined && keys.id !== savedCodeId;
  if (!isCodeNeeded || !isCodeUnsaved || now < hiddenUntil) return null;
  return (
    <DismissibleCard
      icon={KeyRound}
      title={t('recoveryCode.promptTitle')}
      description={t('recoveryCode.promptMessage')}
      onPress={() => router.navigate('/backup/recovery-code')}
      dismissLabel={t('recoveryCode.later')}
      onDismiss={() =>
        void write((writer) => writer.setDeviceSetting(HIDDEN_UNTIL, now + HIDDEN_DURATION_MS))
      }
    />
  );
}
