import type { Instant } from '../time/time-range';

export const MAX_ATTEMPT_COUNT = 5;
export const LOCKOUT_MS = 30_000;

export interface PinAttempts {
  /** The attempts since the last success or lockout. */
  count: number;
  lockoutStartedAt: Instant | null;
}

export const NO_ATTEMPTS: PinAttempts = { count: 0, lockoutStartedAt: null };

export function startLockout(now: Instant): PinAttempts {
  return { count: 0, lockoutStartedAt: now };
}

export function countAttempt(attempts: PinAttempts, now: Instant): PinAttempts {
  const count = attempts.count + 1;
  return count < MAX_ATTEMPT_COUNT ? { count, lockoutStartedAt: null } : startLockout(now);
}

/** Exceeds `LOCKOUT_MS` if the clock was set back to before the lockout's start. */
export function getRemainingLockoutMs({ lockoutStartedAt }: PinAttempts, now: Instant): number {
  return lockoutStartedAt === null ? 0 : Math.max(0, lockoutStartedAt + LOCKOUT_MS - now);
}
