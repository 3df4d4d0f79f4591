import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { runWithSystemUi } from '../system-ui';
import type { Biometrics } from './lock-types';

export const biometrics: Biometrics | null = {
  isAvailable: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
  authenticateUser: async (texts) => {
    const { success } = await runWithSystemUi(() =>
      authenticateAsync({
        ...texts,
        biometricsSecurityLevel: 'strong',
        // The phone's passcode must not replace the app's PIN. An empty label hides iOS's button.
        disableDeviceFallback: true,
        fallbackLabel: '',
      }),
    );
    return success;
  },
};
