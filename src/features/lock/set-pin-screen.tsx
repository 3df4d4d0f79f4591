import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hashPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lock/pin';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/navigate-back';
import { useSnackbar } from '../../ui/overlay/snackbar';
import { Screen } from '../../ui/screen';
import { useDevice } from '../shell/services';
import { useWrite } from '../shell/use-write';
import { ForgottenPinWarning } from './forgotten-pin-warning';
import { useHasPin } from './lock-context';
import { PinChallenge } from './pin-challenge';
import { PinPad } from './pin-pad';
import { PinPadScreen } from './pin-pad-screen';
import { PIN_HASH_SETTING } from './pin-storage';

/** Sets the first PIN, or changes the current one. */
export function SetPinScreen(): ReactElement {
  const { t } = useTranslation();
  const [isChange] = useState(useHasPin());
  const [step, setStep] = useState<'challenge' | 'warning' | 'newPin'>(
    isChange ? 'challenge' : 'warning',
  );
  const title = isChange ? t('lock.changePin') : t('lock.setPin');

  switch (step) {
    case 'challenge':
      return (
        <PinPadScreen title={title}>
          <PinChallenge
            title={t('lock.enterCurrentPin')}
            submitLabel={t('lock.continue')}
            onSuccess={() => setStep('warning')}
          />
        </PinPadScreen>
      );
    case 'warning':
      return (
        <Screen
          title={title}
          footer={<Button label={t('lock.continue')} onPress={() => setStep('newPin')} />}
        >
          <ForgottenPinWarning />
        </Screen>
      );
    case 'newPin':
      return (
        <PinPadScreen title={title}>
          <NewPinPad />
        </PinPadScreen>
      );
  }
}

function NewPinPad(): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const write = useWrite();
  const showSnackbar = useSnackbar();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const confirmPin = async (pin: string): Promise<void> => {
    if (pin !== firstEntry) {
      setHasMismatch(true);
      setFirstEntry(null);
      return;
    }
    const pinHash = hashPin(pin, device.createId());
    if (await write((writer) => writer.setDeviceSetting(PIN_HASH_SETTING, pinHash))) {
      showSnackbar(t('lock.pinSaved'));
      navigateBack();
    }
  };

  return firstEntry === null ? (
    <PinPad
      title={t('lock.choosePin')}
      placeholder={t('lock.pinLength', { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
      error={hasMismatch ? t('lock.mismatch') : undefined}
      submitLabel={t('lock.continue')}
      onSubmit={setFirstEntry}
    />
  ) : (
    <PinPad
      title={t('lock.repeatPin')}
      submitLabel={t('common.save')}
      onSubmit={(pin) => void confirmPin(pin)}
    />
  );
}
