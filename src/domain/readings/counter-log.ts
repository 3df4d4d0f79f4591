import { bisectLeft } from 'd3-array';

import { MICROS_PER_UNIT, type Micros } from '../numbers/micros';
import type { Exchange, ExchangedCounter } from './exchange';
import type { Tariff } from './reading';
import { buildSeries, concatSeries, createSeries, type ReadingSeries } from './reading-series';

/** One counter's readings, with each exchange inserted as two points: old final and new start. */
export interface CounterLog {
  readonly points: ReadingSeries;
  /** The indexes of new start values. The old final value is at the index before each. */
  readonly newStartIndexes: ReadonlySet<number>;
}

/**
 * A reading in the minute of an exchange belongs to the counter whose value is nearer, unless the
 * old counter had already passed it at `previousMicros`.
 */
export function isOldCounterValue(
  valueMicros: Micros,
  previousMicros: Micros | undefined,
  { oldFinalMicros, newStartMicros }: ExchangedCounter,
): boolean {
  if (previousMicros !== undefined && valueMicros < Math.min(previousMicros, oldFinalMicros))
    return false;
  return Math.abs(valueMicros - oldFinalMicros) <= Math.abs(valueMicros - newStartMicros);
}

/** `exchanges` must be in time order. */
export function buildCounterLog(
  series: ReadingSeries,
  exchanges: readonly Exchange[],
  tariff: Tariff,
): CounterLog {
  const newStartIndexes = new Set<number>();
  if (exchanges.length === 0) return { points: series, newStartIndexes };

  const parts: ReadingSeries[] = [];
  let copiedCount = 0;
  const copyReadingsUntil = (endIndex: number): void => {
    parts.push(buildSeries((column) => series[column].subarray(copiedCount, endIndex)));
    copiedCount = endIndex;
  };

  for (const { exchangedAt, counters } of exchanges) {
    const counter = counters.find((candidate) => candidate.tariff === tariff);
    if (!counter) continue;
    const index = bisectLeft(series.takenAt, exchangedAt, copiedCount);
    const previousMicros =
      index > copiedCount ? series.valueMicros[index - 1] : parts.at(-1)?.valueMicros.at(-1);
    const followsReading =
      series.takenAt[index] === exchangedAt &&
      isOldCounterValue(series.valueMicros[index], previousMicros, counter);
    copyReadingsUntil(followsReading ? index + 1 : index);

    const point = { takenAt: exchangedAt, endsAt: null, rolloverDigits: null, temperature: null };
    parts.push(createSeries([{ ...point, valueMicros: counter.oldFinalMicros }]));
    parts.push(createSeries([{ ...point, valueMicros: counter.newStartMicros }]));
    newStartIndexes.add(copiedCount + 2 * newStartIndexes.size + 1);
  }
  copyReadingsUntil(series.takenAt.length);
  return { points: concatSeries(parts), newStartIndexes };
}

export function isExchangePoint({ newStartIndexes }: CounterLog, index: number): boolean {
  return newStartIndexes.has(index) || newStartIndexes.has(index + 1);
}

/**
 * Subtracts two values of one counter. A rollover applies only to a negative difference, so a
 * reading that is later inserted before the marked one cannot make it count twice.
 */
export function subtractCounterValues(
  valueMicros: Micros,
  previousMicros: Micros,
  rolloverDigits: number,
): Micros {
  const differenceMicros = valueMicros - previousMicros;
  return differenceMicros < 0 && rolloverDigits > 0
    ? differenceMicros + 10 ** rolloverDigits * MICROS_PER_UNIT
    : differenceMicros;
}

/** Returns the use between the points at `index - 1` and `index`. */
export function getStepMicros({ points, newStartIndexes }: CounterLog, index: number): Micros {
  if (newStartIndexes.has(index)) return 0;
  const { valueMicros, rolloverDigits } = points;
  return subtractCounterValues(valueMicros[index], valueMicros[index - 1], rolloverDigits[index]);
}

/** Returns -1 if no reading was taken at `takenAt`. */
export function findReadingIndex(log: CounterLog, takenAt: number): number {
  const times = log.points.takenAt;
  for (let index = bisectLeft(times, takenAt); times[index] === takenAt; index++) {
    if (!isExchangePoint(log, index)) return index;
  }
  return -1;
}

/** Tells whether the reading at `takenAt` comes before an exchange in the same minute. */
export function precedesExchange(log: CounterLog, takenAt: number): boolean {
  const index = findReadingIndex(log, takenAt);
  return index >= 0 && log.points.takenAt[index + 1] === takenAt;
}

export interface ReadingDelta {
  useMicros: Micros;
  elapsedMs: number;
}

/** Returns the use since the previous reading, across any exchanges. Null for the first point. */
export function getReadingDelta(log: CounterLog, takenAt: number): ReadingDelta | null {
  let index = findReadingIndex(log, takenAt);
  if (index <= 0) return null;
  let useMicros = 0;
  do {
    useMicros += getStepMicros(log, index);
    index--;
  } while (index > 0 && isExchangePoint(log, index));
  return { useMicros, elapsedMs: takenAt - log.points.takenAt[index] };
}
