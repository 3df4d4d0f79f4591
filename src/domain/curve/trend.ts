import { HOUR_MS } from '../time/time-range';
import { getCurveRange, measureUse, type Curve } from './curve';

export const TREND_WINDOW_MS = 720 * HOUR_MS;
const LEVEL_THRESHOLD = 0.01;

export interface Trend {
  direction: 'up' | 'down' | 'level';
  /** Relative change, 0.185 for +18.5%. Null if `earlierAmount` is zero. */
  change: number | null;
  recentAmount: number;
  earlierAmount: number;
}

export function classifyChange(change: number): Trend['direction'] {
  if (Math.abs(change) < LEVEL_THRESHOLD) return 'level';
  return change > 0 ? 'up' : 'down';
}

/** Compares the 30 days up to the last reading with the 30 before. Null unless both are covered. */
export function calculateTrend(curve: Curve): Trend | null {
  const range = getCurveRange(curve);
  if (!range) return null;
  const boundary = range.end - TREND_WINDOW_MS;
  const recent = measureUse(curve, { start: boundary, end: range.end });
  const earlier = measureUse(curve, { start: boundary - TREND_WINDOW_MS, end: boundary });
  if (recent.coverage !== 'complete' || earlier.coverage !== 'complete') return null;

  const difference = recent.amount - earlier.amount;
  const change = earlier.amount === 0 ? null : difference / Math.abs(earlier.amount);
  const figures = { change, recentAmount: recent.amount, earlierAmount: earlier.amount };
  return { ...figures, direction: classifyChange(change ?? Math.sign(difference)) };
}
