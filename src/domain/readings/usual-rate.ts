import { getCurveRange, measureUse, type Curve } from '../curve/curve';
import { DAY_MS, type Instant } from '../time/time-range';

const WINDOW_MS = 30 * DAY_MS;
const WINDOW_COUNT = 13;

/** Four times the peak monthly rate tolerates a first cold month and still catches typos. */
const IMPLAUSIBLE_RATE_FACTOR = 4;

/** Returns the highest use per millisecond of any month in the year of data before `instant`. */
function getPeakRate(curve: Curve, instant: Instant): number {
  const historyEnd = Math.min(instant, getCurveRange(curve)?.end ?? instant);
  let peakRate = 0;
  for (let index = 0; index < WINDOW_COUNT; index++) {
    const end = historyEnd - index * WINDOW_MS;
    const use = measureUse(curve, { start: end - WINDOW_MS, end });
    if (use.coverage !== 'none')
      peakRate = Math.max(peakRate, Math.abs(use.amount) / use.coveredMs);
  }
  return peakRate;
}

/**
 * Returns the largest use that needs no confirmation in the `elapsedMs` after `start`, or null if
 * the curve has no use before `start`. Use within a day is bursty, so less counts as one day.
 */
export function getPlausibleUseLimit(
  curve: Curve,
  start: Instant,
  elapsedMs: number,
): number | null {
  const peakRate = getPeakRate(curve, start);
  return peakRate > 0 ? IMPLAUSIBLE_RATE_FACTOR * peakRate * Math.max(elapsedMs, DAY_MS) : null;
}
