import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { isWithinGracePeriod } from '../../domain/lock/grace-period';
import type { Instant } from '../../domain/time/time-range';
import { useDevice } from '../shell/services';

/** Calls `lockApp` when the user leaves the app. iOS's `inactive`, as during Face ID, is ignored. */
export function useAutoLock(isEnabled: boolean, lockApp: () => void): void {
  const device = useDevice();
  useEffect(() => {
    if (!isEnabled) return;
    let graceStartedAt: Instant | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        // iOS shows pickers inside the app, so there `background` always means that the user left.
        const isBehindSystemUi = Platform.OS !== 'ios' && device.isSystemUiOpen();
        if (isBehindSystemUi) graceStartedAt = Date.now();
        else lockApp();
      } else if (state === 'active' && graceStartedAt !== null) {
        if (!isWithinGracePeriod(graceStartedAt, Date.now())) lockApp();
        graceStartedAt = null;
      }
    });
    return () => subscription.remove();
  }, [device, isEnabled, lockApp]);
}
