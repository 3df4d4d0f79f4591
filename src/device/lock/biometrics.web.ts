import type { Biometrics } from './lock-types';

/** WebAuthn cannot exclude the device's password, so a browser unlocks by PIN only. */
export const biometrics: Biometrics | null = null;
