import { pairs, sort } from 'd3-array';

import { getSeries } from '../../household';
import { DAY_MS, MINUTE_MS } from '../../time/time-range';
import type { ImportEntry } from '../series/import-series';
import type { Finding } from './finding';
import type { CounterInput, CounterOutcome } from './plan-counter';

const MIN_COMPARED_STEP_COUNT = 8;
const WINTER_QUANTILE = 0.9;
const IMPLAUSIBLE_RATE_FACTOR = 4;

function getFallRate(earlier: ImportEntry, later: ImportEntry): number {
  return (
    (earlier.valueMicros - later.valueMicros) / Math.max(later.takenAt - earlier.takenAt, DAY_MS)
  );
}

/** Separates the levels before and after a delivery, which a file without times gives one date. */
function separateRefills(entries: readonly ImportEntry[]): ImportEntry[] {
  return entries.map((entry, index) => {
    const previous = entries[Math.max(0, index - 1)];
    const isRefill =
      !entry.hasTime &&
      entry.takenAt === previous.takenAt &&
      entry.valueMicros > previous.valueMicros;
    return isRefill ? { ...entry, takenAt: entry.takenAt + MINUTE_MS } : entry;
  });
}

/** A level is an outlier if it needs both a refill and implausible use, and its neighbors need neither. */
function findLevelOutliers(
  entries: readonly ImportEntry[],
  { seriesId, choices }: CounterInput,
): Finding[] {
  const rates = pairs(entries, getFallRate);
  const fallRates = sort(rates.filter((rate) => rate > 0));
  if (fallRates.length < MIN_COMPARED_STEP_COUNT) return [];
  // An interpolated quantile would include a part of the outlier's own rate.
  const winterRate = fallRates[Math.floor(WINTER_QUANTILE * (fallRates.length - 1))];
  const maxRate = IMPLAUSIBLE_RATE_FACTOR * winterRate;

  return pairs(rates).flatMap((adjacentRates, index): Finding[] => {
    const [previous, level, next] = entries.slice(index, index + 3);
    const bridgingRate = getFallRate(previous, next);
    const isOutlier =
      Math.min(...adjacentRates) < 0 &&
      Math.max(...adjacentRates) > maxRate &&
      bridgingRate >= 0 &&
      bridgingRate <= maxRate;
    if (!isOutlier) return [];
    const key = `${seriesId}/${level.rowNumber}`;
    const resolution = choices.resolutions[key] ?? 'skip';
    return [
      { key, type: 'levelOutlier', previous, next: level, choices: ['skip', 'keep'], resolution },
    ];
  });
}

/** Checks a tank's levels. A rise is accepted, because few files list the deliveries. */
export function planLevels(input: CounterInput): Pick<CounterOutcome, 'entries' | 'findings'> {
  const { household, meter, statesEvents, skipEntry } = input;
  const stored = getSeries(household, meter.id, 'single');
  const levelByTime = new Map(
    [...stored.takenAt].map((time, index) => [time, stored.valueMicros[index]]),
  );
  const levels = separateRefills(input.entries);
  const findings = (statesEvents ? [] : findLevelOutliers(levels, input)).filter(
    ({ next }) => !levelByTime.has(next.takenAt),
  );
  const doubtfulLevels = new Set(
    findings.filter(({ resolution }) => resolution === 'skip').map(({ next }) => next),
  );

  const entries: ImportEntry[] = [];
  for (const level of levels) {
    const knownMicros = levelByTime.get(level.takenAt);
    if (knownMicros !== undefined) {
      skipEntry(level, knownMicros === level.valueMicros ? 'duplicate' : 'conflict');
    } else if (level.valueMicros < 0 || doubtfulLevels.has(level)) {
      skipEntry(level, 'doubtful');
    } else {
      levelByTime.set(level.takenAt, level.valueMicros);
      entries.push(level);
    }
  }
  return { entries, findings };
}
