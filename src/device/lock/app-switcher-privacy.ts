import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { SetAppSwitcherPrivacy } from './lock-types';

const MAX_BLUR_INTENSITY = 1;

// The system takes its snapshot before JavaScript can render, so both platforms need native code.
export const setAppSwitcherPrivacy: SetAppSwitcherPrivacy | null = (isEnabled) => {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // Sets FLAG_SECURE, which also blocks screenshots.
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
};
