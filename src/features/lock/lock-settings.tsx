import { router } from 'expo-router';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/form/switch-field';
import { ListRow } from '../../ui/list-row';
import { useDeviceSetting } from '../shell/store-context';
import { useWrite } from '../shell/use-write';
import { useHasPin, useLock } from './lock-context';
import { BIOMETRIC_UNLOCK_SETTING } from './pin-storage';
import { useBiometricPrompt } from './use-biometrics';

const openSetPin = (): void => router.navigate('/lock/pin');
const openRemovePin = (): void => router.navigate('/lock/remove');

export function LockSettings(): ReactElement {
  const { t } = useTranslation();
  const hasPin = useHasPin();
  const { lockApp } = useLock();
  return (
    <Section title={t('lock.title')}>
      <Card isList>
        {hasPin ? (
          <>
            <ListRow
              icon={LockKeyhole}
              title={t('lock.lockNow')}
              trailing={null}
              onPress={lockApp}
            />
            <BiometricUnlockRow />
            <ListRow icon={KeyRound} title={t('lock.changePin')} onPress={openSetPin} />
            <ListRow icon={LockKeyholeOpen} title={t('lock.removePin')} onPress={openRemovePin} />
          </>
        ) : (
          <ListRow
            icon={LockKeyhole}
            title={t('lock.setPin')}
            description={t('lock.setPinHint')}
            onPress={openSetPin}
          />
        )}
      </Card>
    </Section>
  );
}

function BiometricUnlockRow(): ReactElement | null {
  const { t } = useTranslation();
  const write = useWrite();
  const isEnabled = useDeviceSetting(BIOMETRIC_UNLOCK_SETTING);
  const { isAvailable, authenticateUser } = useBiometricPrompt();
  if (!isAvailable) return null;

  const setEnabled = async (shouldEnable: boolean): Promise<void> => {
    if (shouldEnable && !(await authenticateUser())) return;
    await write((writer) => writer.setDeviceSetting(BIOMETRIC_UNLOCK_SETTING, shouldEnable));
  };
  return (
    <SwitchRow
      icon={Fingerprint}
      label={t('lock.biometrics.label')}
      value={isEnabled}
      onChange={(value) => void setEnabled(value)}
    />
  );
}
