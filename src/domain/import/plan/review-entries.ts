import { bisectLeft } from 'd3-array';

import type { CounterLog } from '../../readings/counter-log';
import { createSeries } from '../../readings/reading-series';
import type { ImportEntry } from '../series/import-series';
import { mergePoints, type SkipEntry } from './counter-points';
import { CounterReview, type ReviewSettings } from './counter-review';

const EMPTY_LOG: CounterLog = { points: createSeries([]), newStartIndexes: new Set() };

function isStored({ points }: CounterLog, { takenAt, valueMicros }: ImportEntry): boolean {
  let index = bisectLeft(points.takenAt, takenAt);
  while (points.takenAt[index] === takenAt && points.valueMicros[index] !== valueMicros) index++;
  return points.takenAt[index] === takenAt;
}

function runReview(
  log: CounterLog,
  entries: readonly ImportEntry[],
  settings: ReviewSettings,
): CounterReview {
  return new CounterReview(mergePoints(log, entries, settings.skipEntry), settings);
}

/** True if `log` holds every value that `entries` would give to an empty meter. */
function wasImported(
  log: CounterLog,
  entries: readonly ImportEntry[],
  settings: ReviewSettings,
): boolean {
  if (!entries.some((entry) => isStored(log, entry))) return false;
  const review = runReview(EMPTY_LOG, entries, { ...settings, skipEntry: () => undefined });
  const storedExchangeTimes = [...log.newStartIndexes].map((index) => log.points.takenAt[index]);
  return (
    review.entries.every((entry) => isStored(log, entry)) &&
    review.exchanges.every(({ exchangedAt }) => storedExchangeTimes.includes(exchangedAt))
  );
}

/**
 * Reviews `entries` against `log`. Beside the values that an earlier import stored, those that it
 * skipped can look like an exchange, so they stay skipped when the same file is imported again.
 */
export function reviewEntries(
  log: CounterLog,
  entries: readonly ImportEntry[],
  settings: ReviewSettings,
): CounterReview {
  const skips: Parameters<SkipEntry>[] = [];
  const review = runReview(log, entries, { ...settings, skipEntry: (...skip) => skips.push(skip) });
  const proposesValues =
    skips.length < entries.length &&
    review.findings.length > 0 &&
    review.findings.every(({ key }) => !settings.resolutions[key]);
  if (proposesValues && wasImported(log, entries, settings)) {
    for (const entry of entries)
      settings.skipEntry(entry, isStored(log, entry) ? 'duplicate' : 'doubtful');
    return runReview(EMPTY_LOG, [], settings);
  }
  for (const [entry, reason] of skips) settings.skipEntry(entry, reason);
  return review;
}
