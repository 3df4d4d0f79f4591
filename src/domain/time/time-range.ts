export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365 * DAY_MS;

/** The day on which the clocks go forward. */
export const SHORTEST_DAY_MS = 23 * HOUR_MS;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A half-open interval: `start` is included, `end` is not. */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

export function truncateToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange | null {
  const start = Math.max(first.start, second.start);
  const end = Math.min(first.end, second.end);
  return start < end ? { start, end } : null;
}

/** Returns the shortest range that contains all `ranges`, or null if there are none. */
export function getEnclosingRange(ranges: readonly TimeRange[]): TimeRange | null {
  if (ranges.length === 0) return null;
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}
