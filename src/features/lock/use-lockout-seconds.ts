import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { getRemainingLockoutMs, LOCKOUT_MS } from '../../domain/lock/pin-attempts';
import { useDeviceSetting, useStore } from '../shell/store-context';
import { clampLockout, PIN_ATTEMPTS_SETTING } from './pin-storage';

const SECOND_MS = 1000;

/** Counts down the seconds until the next PIN attempt is allowed. Zero outside a lockout. */
export function useLockoutSeconds(): number {
  const store = useStore();
  const attempts = useDeviceSetting(PIN_ATTEMPTS_SETTING);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { mutate: clampStoredLockout } = useMutation({
    mutationFn: () => clampLockout(store, Date.now()),
  });
  const remainingMs = Math.min(getRemainingLockoutMs(attempts, Date.now()), LOCKOUT_MS);
  const isLockedOut = remainingMs > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    const timer = setInterval(() => {
      clampStoredLockout();
      forceRender();
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [isLockedOut, clampStoredLockout]);

  return Math.ceil(remainingMs / SECOND_MS);
}
