import { getCurveRange } from '../curve/curve';
import { getMeterCurve, getTariffCurve } from '../curve/meter-curve';
import { getSeries, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { toUnits, type Micros } from '../numbers/micros';
import { getPeriod } from '../time/periods';
import type { Instant, TimeRange } from '../time/time-range';
import type { Tariff } from './reading';
import { getPlausibleUseLimit } from './usual-rate';

export interface UsageEntry {
  tariff: Tariff;
  period: TimeRange;
  useMicros: Micros;
}

export type UsageEntryProblem =
  | { type: 'overlap'; period: TimeRange }
  | { type: 'unusuallyHigh'; useMicros: Micros; elapsedMs: number };

/** `replacedTakenAt` is the stored start of the entry that is being edited. */
export function findUsageEntryProblem(
  household: Household,
  meter: Meter,
  { tariff, period, useMicros }: UsageEntry,
  replacedTakenAt: Instant | null = null,
): UsageEntryProblem | null {
  const { takenAt, endsAt } = getSeries(household, meter.id, tariff);
  const overlapIndex = takenAt.findIndex(
    (start, index) =>
      start !== replacedTakenAt && start < period.end && endsAt[index] > period.start,
  );
  if (overlapIndex >= 0) {
    return { type: 'overlap', period: { start: takenAt[overlapIndex], end: endsAt[overlapIndex] } };
  }

  const elapsedMs = period.end - period.start;
  const limit = getPlausibleUseLimit(
    getTariffCurve(household, meter, tariff),
    period.start,
    elapsedMs,
  );
  const isUnusual = limit !== null && Math.abs(toUnits(useMicros)) > limit;
  return isUnusual ? { type: 'unusuallyHigh', useMicros, elapsedMs } : null;
}

/** Proposes the time from the last entry to the end of today, or last month for a first entry. */
export function suggestUsagePeriod(household: Household, meter: Meter, now: Instant): TimeRange {
  const { timeZone } = household.settings;
  const range = getCurveRange(getMeterCurve(household, meter));
  if (!range) return getPeriod(now, 'month', timeZone, -1);
  const today = getPeriod(now, 'day', timeZone);
  return range.end < today.end ? { start: range.end, end: today.end } : today;
}
