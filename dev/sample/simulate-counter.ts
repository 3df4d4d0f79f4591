import { range as listIntegers } from 'd3-array';

import { toMicros } from '../../src/domain/numbers/micros';
import { createReading, type Reading, type Tariff } from '../../src/domain/readings/reading';
import { getPeriodStart } from '../../src/domain/time/periods';
import { DAY_MS, HOUR_MS, truncateToMinute, type Instant } from '../../src/domain/time/time-range';

const MONTH_COUNT = 48;
const YEAR_MS = 365.25 * DAY_MS;
const MID_WINTER: Instant = Date.UTC(2020, 0, 18);

export interface SimulatedCounter {
  meterId: string;
  tariff?: Tariff;
  decimals: number;
  startValue: number;
  yearlyUse: number;
  /** From 1 (no use in summer) through 0 (even) to -1 (no use in winter). */
  winterBias: number;
}

/** A deterministic value in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Lists an evening near the start of each of the last 48 months. */
export function listReadingTimes(now: Instant, timeZone: string): Instant[] {
  return listIntegers(-MONTH_COUNT, 1)
    .map((offset) => {
      const delayMs =
        Math.floor(getNoise(offset) * 3) * DAY_MS + (17 + getNoise(offset + 0.5) * 4) * HOUR_MS;
      return truncateToMinute(getPeriodStart(now, 'month', timeZone, offset) + delayMs);
    })
    .filter((instant) => instant <= now);
}

export function simulateCounter(counter: SimulatedCounter, times: readonly Instant[]): Reading[] {
  const { meterId, tariff = 'single', decimals, startValue, yearlyUse, winterBias } = counter;
  let value = startValue;
  return times.map((takenAt, index) => {
    const elapsedMs = index === 0 ? 0 : takenAt - times[index - 1];
    const coldness = Math.cos((2 * Math.PI * (takenAt - elapsedMs / 2 - MID_WINTER)) / YEAR_MS);
    const variation = 0.88 + 0.24 * getNoise(startValue + index);
    value += yearlyUse * (elapsedMs / YEAR_MS) * (1 + winterBias * coldness) * variation;
    const temperature =
      winterBias > 0.5 ? Math.round(10 * (10 - 9 * coldness * variation)) / 10 : null;
    return createReading({
      meterId,
      tariff,
      takenAt,
      valueMicros: toMicros(value.toFixed(decimals)),
      temperature,
    });
  });
}
