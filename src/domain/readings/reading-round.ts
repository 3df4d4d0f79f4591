import { getStoredDelta } from '../curve/meter-curve';
import { getCounterKey, getSeries, type Household } from '../household';
import { listActiveMeters, listMeterSections } from '../meters/arrangement';
import { isReadable, listTariffs, type Meter } from '../meters/meter';
import { isMeterDue } from '../reminders/due-meters';
import { truncateToMinute, type Instant } from '../time/time-range';
import type { CounterPoint } from './check-reading';
import type { ReadingDelta } from './counter-log';
import type { Tariff } from './reading';

/** A `groupId` of null selects the meters without a group. */
export type RoundScope = { type: 'due' } | { type: 'group'; groupId: string | null };

/** One value to enter. A meter with two tariffs has two steps. */
export interface RoundStep {
  meter: Meter;
  tariff: Tariff;
}

export interface RoundReading extends CounterPoint {
  delta: ReadingDelta | null;
}

/** Lists only meters with a counter or a gauge to read, in display order. */
export function listRoundMeters(household: Household, scope: RoundScope, now: Instant): Meter[] {
  const meters =
    scope.type === 'due'
      ? listActiveMeters(household).filter((meter) => isMeterDue(household, meter, now))
      : listMeterSections(household)
          .filter(({ group }) => (group?.id ?? null) === scope.groupId)
          .flatMap((section) => section.meters);
  return meters.filter(isReadable);
}

export function listRoundSteps(meters: readonly Meter[]): RoundStep[] {
  return meters.flatMap((meter) => listTariffs(meter).map((tariff) => ({ meter, tariff })));
}

export function getStepKey({ meter, tariff }: RoundStep): string {
  return getCounterKey(meter.id, tariff);
}

/** Returns the step's latest reading, unless it was taken before `startedAt`. */
export function findRoundReading(
  household: Household,
  { meter, tariff }: RoundStep,
  startedAt: Instant,
): RoundReading | null {
  const series = getSeries(household, meter.id, tariff);
  const lastIndex = series.takenAt.length - 1;
  if (lastIndex < 0 || series.takenAt[lastIndex] < startedAt) return null;
  const takenAt = series.takenAt[lastIndex];
  return {
    takenAt,
    valueMicros: series.valueMicros[lastIndex],
    delta: getStoredDelta(household, meter, { tariff, takenAt }),
  };
}

/** A low-tariff value takes the time of the round's high-tariff value, so that they form a pair. */
export function getStepTime(
  household: Household,
  { meter, tariff }: RoundStep,
  startedAt: Instant,
  now: Instant,
): Instant {
  const highReading =
    tariff === 'low' ? findRoundReading(household, { meter, tariff: 'high' }, startedAt) : null;
  return highReading?.takenAt ?? truncateToMinute(now);
}
