import { MINUTE_MS, type Instant } from '../time/time-range';

/** How long the app stays unlocked behind its own picker, share sheet or permission prompt. */
export const GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** A clock that was set back ends the grace period, because the elapsed time is then unknown. */
export function isWithinGracePeriod(startedAt: Instant, now: Instant): boolean {
  return now >= startedAt && now - startedAt <= GRACE_PERIOD_MS;
}
