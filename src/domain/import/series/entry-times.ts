import { median, mode } from 'd3-array';

import { toLocalDate, toLocalTime } from '../../time/local-date';
import { getPeriod } from '../../time/periods';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SHORTEST_DAY_MS,
  type Instant,
  type TimeRange,
} from '../../time/time-range';
import { toInstant, toWallClock } from '../../time/time-zone';
import { getShare, takeSample } from '../cells/cell';
import type { DatePrecision } from '../cells/date-cell';
import type { ImportEntry } from './import-series';

export interface TimeContext {
  timeZone: string;
  precision: DatePrecision;
  /** A date without a time means the end of that day, month or year. */
  isEndOfDay: boolean;
  /** What the header of the only date column says about it. */
  statedEdge: 'start' | 'end' | null;
}

type PeriodGetter = (entry: ImportEntry) => TimeRange;

const SAMPLE_SIZE = 500;

/** An interval of this many usual periods means that a bill is missing. */
const GAP_FACTOR = 1.6;

/** This many equal steps in a row are a change of resolution, not a series of gaps. */
const RESOLUTION_RUN_LENGTH = 12;

/** Returns the end of the day, month or year that a date without a time names. */
function getEndOfDate(instant: Instant, { precision, timeZone }: TimeContext): Instant {
  return getPeriod(instant, precision === 'time' ? 'day' : precision, timeZone).end;
}

/** A counter value beside a period was read at the period's end. */
export function getReadingTime(
  { takenAt, endsAt, hasTime }: ImportEntry,
  context: TimeContext,
): Instant {
  const instant = endsAt ?? takenAt;
  return context.isEndOfDay && !hasTime ? getEndOfDate(instant, context) : instant;
}

interface TimeSpacing {
  /** Distinct and ascending. */
  times: Instant[];
  steps: number[];
  usualStepMs: number;
  isRegular: boolean;
}

function measureSpacing(entries: readonly ImportEntry[]): TimeSpacing {
  const times = entries
    .map(({ takenAt }) => takenAt)
    .filter((time, index, all) => time !== all[index + 1]);
  const steps = times.slice(1).map((time, index) => time - times[index]);
  const sample = steps.length > 0 ? takeSample(steps, SAMPLE_SIZE) : [DAY_MS];
  const medianStepMs = median(sample) ?? DAY_MS;
  if (medianStepMs < SHORTEST_DAY_MS) {
    const usualStepMs = mode(sample);
    return {
      times,
      steps,
      usualStepMs,
      isRegular: getShare(sample, (step) => step === usualStepMs) >= 0.5,
    };
  }
  const isUsual = (step: number): boolean => Math.abs(step / medianStepMs - 1) <= 0.25;
  return {
    times,
    steps,
    usualStepMs: Math.round(medianStepMs / DAY_MS) * DAY_MS,
    isRegular: getShare(sample, isUsual) >= 0.6,
  };
}

/** A last day is included, unless the next period starts on it. */
function createStatedPeriodGetter(
  entries: readonly ImportEntry[],
  spacing: TimeSpacing,
  context: TimeContext,
): PeriodGetter {
  const isEndShared = entries.some(
    (entry, index) =>
      entry.endsAt === entries.at(index + 1)?.takenAt && entry.endsAt !== entry.takenAt,
  );
  return ({ takenAt, endsAt, hasTime }) => {
    const usualEnd = takenAt + spacing.usualStepMs;
    if (endsAt === null) return { start: takenAt, end: usualEnd };
    const end = hasTime || isEndShared ? endsAt : getEndOfDate(endsAt, context);
    // An end such as 00:14 or 23:59 names the period's last minute.
    const isLastMinute = end + MINUTE_MS === usualEnd;
    // A local end time in the repeated hour of a clock change can precede its start.
    return { start: takenAt, end: isLastMinute || end <= takenAt ? usualEnd : end };
  };
}

function findCalendarUnit(
  { times, usualStepMs }: TimeSpacing,
  { precision, timeZone, statedEdge }: TimeContext,
): 'day' | 'month' | 'year' | null {
  if (precision === 'month' || precision === 'year') return precision;
  const usualDayCount = usualStepMs / DAY_MS;
  if (usualDayCount === 1 && precision === 'day') return 'day';
  if (usualDayCount < 28 || usualDayCount > 45) return null;
  const isFirstOfMonth = (time: Instant): boolean => toLocalDate(time, timeZone).endsWith('-01');
  const namesMonths =
    (statedEdge !== 'end' && times.every(isFirstOfMonth)) ||
    (precision === 'day' && times.every((time) => isFirstOfMonth(time + DAY_MS + HOUR_MS)));
  return namesMonths ? 'month' : null;
}

/** A bill's date ends its period. So does a logger's time, if the log starts one step after midnight. */
function findEdge(
  { times, usualStepMs }: TimeSpacing,
  { statedEdge, timeZone, precision }: TimeContext,
): 'start' | 'end' {
  if (statedEdge) return statedEdge;
  if (usualStepMs >= DAY_MS)
    return usualStepMs === DAY_MS && precision === 'time' ? 'start' : 'end';
  return toLocalTime(times[0] - usualStepMs, timeZone) === '00:00' ? 'end' : 'start';
}

/** Each period reaches to the neighboring time, unless the distance shows a gap. */
function createInferredPeriodGetter(spacing: TimeSpacing, context: TimeContext): PeriodGetter {
  const { times, steps, usualStepMs, isRegular } = spacing;
  const direction = findEdge(spacing, context) === 'start' ? 1 : -1;
  const isSubDaily = usualStepMs < DAY_MS;
  const maxStepMs = isSubDaily ? usualStepMs : GAP_FACTOR * usualStepMs;
  const isInEqualRun = (stepIndex: number): boolean =>
    [stepIndex, stepIndex + 1 - RESOLUTION_RUN_LENGTH, stepIndex - RESOLUTION_RUN_LENGTH / 2].some(
      (start) => {
        const run = steps.slice(Math.max(0, start), start + RESOLUTION_RUN_LENGTH);
        return (
          run.length === RESOLUTION_RUN_LENGTH && run.every((step) => step === steps[stepIndex])
        );
      },
    );

  let timeIndex = 0;
  return ({ takenAt }) => {
    while (times[timeIndex] < takenAt) timeIndex++;
    const stepIndex = direction === 1 ? timeIndex : timeIndex - 1;
    const hasNeighbor = stepIndex >= 0 && stepIndex < steps.length;
    let otherEdge = takenAt + direction * usualStepMs;
    if (hasNeighbor && (!isRegular || steps[stepIndex] <= maxStepMs || isInEqualRun(stepIndex))) {
      otherEdge = times[timeIndex + direction];
    } else if (!isSubDaily) {
      otherEdge = toInstant(
        toWallClock(takenAt, context.timeZone) + direction * usualStepMs,
        context.timeZone,
      );
    }
    return direction === 1
      ? { start: takenAt, end: otherEdge }
      : { start: otherEdge, end: takenAt };
  };
}

/** Returns a function that gives each entry's period of use. Call it for `entries` in their order. */
export function createPeriodGetter(
  entries: readonly ImportEntry[],
  context: TimeContext,
): PeriodGetter {
  const spacing = measureSpacing(entries);
  if (entries.some(({ endsAt }) => endsAt !== null))
    return createStatedPeriodGetter(entries, spacing, context);
  const unit = findCalendarUnit(spacing, context);
  return unit
    ? ({ takenAt }) => getPeriod(takenAt, unit, context.timeZone)
    : createInferredPeriodGetter(spacing, context);
}
