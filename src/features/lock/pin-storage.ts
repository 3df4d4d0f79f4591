import type { DeviceSetting } from '../../db/device-settings';
import type { Store } from '../../db/store';
import type { Writer } from '../../db/writer';
import { verifyPin, type PinHash } from '../../domain/lock/pin';
import {
  countAttempt,
  getRemainingLockoutMs,
  LOCKOUT_MS,
  NO_ATTEMPTS,
  startLockout,
  type PinAttempts,
} from '../../domain/lock/pin-attempts';
import type { Instant } from '../../domain/time/time-range';

/** Stored in the database, because the iOS keychain would keep a forgotten PIN after a reinstall. */
export const PIN_HASH_SETTING: DeviceSetting<PinHash | null> = {
  key: 'pinHash',
  defaultValue: null,
};

export const PIN_ATTEMPTS_SETTING: DeviceSetting<PinAttempts> = {
  key: 'pinAttempts',
  defaultValue: NO_ATTEMPTS,
};

export const BIOMETRIC_UNLOCK_SETTING: DeviceSetting<boolean> = {
  key: 'biometricUnlock',
  defaultValue: false,
};

type PinAttemptResult = 'correct' | 'incorrect' | 'lockedOut';

export function resetAttempts(store: Store): Promise<void> {
  return store.write((writer) => writer.setDeviceSetting(PIN_ATTEMPTS_SETTING, NO_ATTEMPTS));
}

/** Commits the attempt before it verifies `pin`, so that killing the app cannot undo a failure. */
export async function attemptPin(
  store: Store,
  pin: string,
  now: Instant,
): Promise<PinAttemptResult> {
  const isCounted = await store.write(async (writer) => {
    const attempts = store.getDeviceSetting(PIN_ATTEMPTS_SETTING);
    if (getRemainingLockoutMs(attempts, now) > 0) return false;
    await writer.setDeviceSetting(PIN_ATTEMPTS_SETTING, countAttempt(attempts, now));
    return true;
  });
  if (!isCounted) return 'lockedOut';

  const pinHash = store.getDeviceSetting(PIN_HASH_SETTING);
  if (!pinHash || !verifyPin(pin, pinHash)) return 'incorrect';
  await resetAttempts(store);
  return 'correct';
}

/** Restarts a lockout that starts after `now`, so that a clock set back cannot prolong it. */
export async function clampLockout(store: Store, now: Instant): Promise<void> {
  if (getRemainingLockoutMs(store.getDeviceSetting(PIN_ATTEMPTS_SETTING), now) <= LOCKOUT_MS)
    return;
  await store.write((writer) => writer.setDeviceSetting(PIN_ATTEMPTS_SETTING, startLockout(now)));
}

export async function removePin(writer: Writer): Promise<void> {
  await writer.setDeviceSetting(PIN_HASH_SETTING, null);
  await writer.setDeviceSetting(BIOMETRIC_UNLOCK_SETTING, false);
}
