import { bisectLeft, bisectRight } from 'd3-array';

import type { Curve } from '../curve/curve';
import { getCounterLog, getTariffCurve } from '../curve/meter-curve';
import { getSeries, listExchanges, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { countWholeDigits, toMicros, toUnits, type Micros } from '../numbers/micros';
import { checkLevel } from '../tanks/check-level';
import { HOUR_MS, type Instant } from '../time/time-range';
import {
  buildCounterLog,
  findReadingIndex,
  getReadingDelta,
  getStepMicros,
  isExchangePoint,
  type CounterLog,
  type ReadingDelta,
} from './counter-log';
import type { Reading, Tariff } from './reading';
import { buildSeries, removeReading, upsertReading, type ReadingSeries } from './reading-series';
import { getPlausibleUseLimit } from './usual-rate';

/** A counter is near its top in the last tenth of its range. */
const ROLLOVER_THRESHOLD = 0.9;

/** Without any history, only an extra digit on an established counter is detectable. */
const EXTRA_DIGIT_FACTOR = 9;
const ESTABLISHED_COUNTER_MICROS = toMicros(100);

export interface CounterPoint {
  takenAt: Instant;
  valueMicros: Micros;
}

export type ReadingProblem =
  | { type: 'duplicateMinute' }
  /** `rolloverDigits` is set if a rollover would explain the value. */
  | { type: 'lowerThanPrevious'; previous: CounterPoint; rolloverDigits: number | null }
  | { type: 'higherThanNext'; next: CounterPoint; rolloverDigits: number | null }
  /** A tank's level rises by more than its deliveries explain. */
  | { type: 'risingLevel'; earlier: CounterPoint; later: CounterPoint }
  | { type: 'aboveCapacity' }
  | { type: 'unusuallyHigh'; useMicros: Micros; elapsedMs: number };

export interface ReadingCheck {
  previous: CounterPoint | null;
  delta: ReadingDelta | null;
  problem: ReadingProblem | null;
}

export function getCounterPoint({ points }: CounterLog, index: number): CounterPoint | null {
  if (index < 0 || index >= points.takenAt.length) return null;
  return { takenAt: points.takenAt[index], valueMicros: points.valueMicros[index] };
}

/** Returns the counter's last known value before `instant`, from a reading or an exchange. */
export function findPointBefore(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  instant: Instant,
): CounterPoint | null {
  const log = getCounterLog(household, meter, tariff);
  return getCounterPoint(log, bisectLeft(log.points.takenAt, instant) - 1);
}

/** Returns the counter's first known value after `instant`, from a reading or an exchange. */
export function findPointAfter(
  household: Household,
  meter: Meter,
  tariff: Tariff,
  instant: Instant,
): CounterPoint | null {
  const log = getCounterLog(household, meter, tariff);
  return getCounterPoint(log, bisectRight(log.points.takenAt, instant));
}

/** Returns the counter's whole digits if passing its top would explain the lower value. */
export function inferRolloverDigits(
  wholeDigits: number | null,
  previousMicros: Micros,
  valueMicros: Micros,
): number | null {
  const digits = wholeDigits ?? countWholeDigits(previousMicros);
  const topMicros = toMicros(10 ** digits);
  const wasNearTop = previousMicros >= ROLLOVER_THRESHOLD * topMicros && previousMicros < topMicros;
  return wasNearTop && valueMicros < topMicros / 2 ? digits : null;
}

export function isExtraDigit(previousMicros: Micros, valueMicros: Micros): boolean {
  return (
    previousMicros >= ESTABLISHED_COUNTER_MICROS &&
    valueMicros >= EXTRA_DIGIT_FACTOR * previousMicros
  );
}

/** Keeps two readings on each side, so that one remains if the other is being replaced. */
function sliceNeighborhood(series: ReadingSeries, takenAt: Instant): ReadingSeries {
  const index = bisectLeft(series.takenAt, takenAt);
  return buildSeries((column) => series[column].subarray(Math.max(0, index - 2), index + 3));
}

export function findOrderProblem(
  log: CounterLog,
  index: number,
  meter: Meter,
): ReadingProblem | null {
  if (meter.mayRunBackwards) return null;
  const valueMicros = log.points.valueMicros[index];
  const previous = getCounterPoint(log, index - 1);
  if (previous && getStepMicros(log, index) < 0) {
    const rolloverDigits = inferRolloverDigits(
      meter.wholeDigits,
      previous.valueMicros,
      valueMicros,
    );
    return { type: 'lowerThanPrevious', previous, rolloverDigits };
  }
  const next = getCounterPoint(log, index + 1);
  if (!next || getStepMicros(log, index + 1) >= 0) return null;
  // A rollover is stored on the reading that follows it.
  const rolloverDigits = isExchangePoint(log, index + 1)
    ? null
    : inferRolloverDigits(meter.wholeDigits, valueMicros, next.valueMicros);
  return { type: 'higherThanNext', next, rolloverDigits };
}

/** Rates the use up to the point at `index` or, for the first point, the use after it. */
function findRateProblem(log: CounterLog, index: number, curve: Curve): ReadingProblem | null {
  const isFirstPoint = index === 0;
  const endIndex = isFirstPoint ? 1 : index;
  const start = getCounterPoint(log, endIndex - 1);
  const end = getCounterPoint(log, endIndex);
  // A reading in the minute of an exchange has no rate to compare.
  if (!start || !end || start.takenAt === end.takenAt) return null;

  const step = { useMicros: getStepMicros(log, endIndex), elapsedMs: end.takenAt - start.takenAt };
  // An exchange minutes earlier has the form's default time, so the Δ across it is rated instead.
  const followsExchange =
    !isFirstPoint && isExchangePoint(log, index - 1) && step.elapsedMs < HOUR_MS;
  const deltaAcrossExchange = followsExchange ? getReadingDelta(log, end.takenAt) : null;
  const { useMicros, elapsedMs } = deltaAcrossExchange ?? step;
  const limit = getPlausibleUseLimit(curve, isFirstPoint ? Infinity : start.takenAt, elapsedMs);
  const isUnusual =
    limit === null
      ? isExtraDigit(start.valueMicros, end.valueMicros)
      : Math.abs(toUnits(useMicros)) > limit;
  return isUnusual ? { type: 'unusuallyHigh', useMicros, elapsedMs } : null;
}

/**
 * Checks a counter value or tank level against its neighbors as if it were saved.
 * `replacedTakenAt` is the stored time of the reading that is being edited.
 */
export function checkReading(
  household: Household,
  meter: Meter,
  reading: Reading,
  replacedTakenAt: Instant | null = null,
): ReadingCheck {
  if (meter.mode === 'tank') return checkLevel(household, meter, reading, replacedTakenAt);

  const { tariff, takenAt } = reading;
  const neighborhood = sliceNeighborhood(getSeries(household, meter.id, tariff), takenAt);
  const neighbors = removeReading(neighborhood, replacedTakenAt);
  const exchanges = listExchanges(household, meter.id);
  const log = buildCounterLog(upsertReading(neighbors, reading), exchanges, tariff);
  const index = findReadingIndex(log, takenAt);
  const previous = getCounterPoint(log, index - 1);
  const figures = { previous, delta: getReadingDelta(log, takenAt) };

  if (neighbors.takenAt.includes(takenAt))
    return { ...figures, problem: { type: 'duplicateMinute' } };
  const problem =
    findOrderProblem(log, index, meter) ??
    findRateProblem(log, index, getTariffCurve(household, meter, tariff));
  return { ...figures, problem };
}
