import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';

import { useDevice } from '../shell/services';
import { useDeviceSetting, useStore } from '../shell/store-context';
import { BIOMETRIC_UNLOCK_SETTING, resetAttempts } from './pin-storage';

interface BiometricPrompt {
  isAvailable: boolean;
  authenticateUser: () => Promise<boolean>;
}

export function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  const { biometrics } = useDevice();
  const { data: isAvailable = false } = useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => biometrics?.isAvailable() ?? false,
  });
  const texts = { promptMessage: t('lock.biometrics.prompt'), cancelLabel: t('common.cancel') };
  return {
    isAvailable,
    authenticateUser: async () => (await biometrics?.authenticateUser(texts)) ?? false,
  };
}

interface BiometricUnlock {
  isEnabled: boolean;
  startUnlock: () => void;
}

/** Also shows the prompt by itself, once each time that the app comes to the foreground. */
export function useBiometricUnlock(onUnlock: () => void): BiometricUnlock {
  const device = useDevice();
  const store = useStore();
  const { isAvailable, authenticateUser } = useBiometricPrompt();
  const isEnabled = useDeviceSetting(BIOMETRIC_UNLOCK_SETTING) && isAvailable;
  const { mutate: startUnlock } = useMutation({
    mutationFn: async () => {
      if (!(await authenticateUser())) return;
      onUnlock();
      await resetAttempts(store);
    },
  });

  useEffect(() => {
    if (!isEnabled) return;
    // Closing the prompt also makes the app `active`, which must not open it again.
    let isPromptPending = true;
    const handleAppState = (state: AppStateStatus): void => {
      if (state === 'background' && !device.isSystemUiOpen()) isPromptPending = true;
      if (state === 'active' && isPromptPending) {
        isPromptPending = false;
        startUnlock();
      }
    };
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => subscription.remove();
  }, [device, isEnabled, startUnlock]);

  return { isEnabled, startUnlock: () => startUnlock() };
}
