import { median } from 'd3-array';

import { takeSample } from '../cells/cell';
import type { DatePrecision } from '../cells/date-cell';
import { getDimension } from '../cells/units';
import { hasWord } from '../cells/vocabulary';
import type { ImportEntry, SeriesKind } from './import-series';

/** With fewer changes, use per period can rise or fall throughout by chance. */
const MIN_SIGNIFICANT_CHANGE_COUNT = 8;
const SAMPLE_SIZE = 200;

/** A counter changes by a small part of its value, even one that runs both ways. */
const MAX_COUNTER_STEP_RATIO = 0.01;

/** Use per period rarely keeps rising by less than this part of its value. */
const MAX_STEADY_RISE_RATIO = 0.1;

export interface StepStatistics {
  riseCount: number;
  fallCount: number;
  /** The median size of the changes. */
  usualStepMicros: number;
}

export function measureSteps(points: readonly { valueMicros: number }[]): StepStatistics {
  const stride = Math.ceil(points.length / SAMPLE_SIZE);
  const sampledSteps: number[] = [];
  let riseCount = 0;
  let fallCount = 0;
  for (let index = 1; index < points.length; index++) {
    const stepMicros = points[index].valueMicros - points[index - 1].valueMicros;
    if (stepMicros === 0) continue;
    if ((riseCount + fallCount) % stride === 0) sampledSteps.push(Math.abs(stepMicros));
    if (stepMicros > 0) riseCount++;
    else fallCount++;
  }
  return { riseCount, fallCount, usualStepMicros: median(sampledSteps) ?? 0 };
}

export interface KindEvidence {
  label: string;
  unit: string | null;
  precision: DatePrecision;
  hasEndColumn: boolean;
}

/** The values decide where there are enough of them, and the words otherwise. */
export function detectSeriesKind(
  entries: readonly ImportEntry[],
  { label, unit, precision, hasEndColumn }: KindEvidence,
): { kind: SeriesKind; isKindCertain: boolean } {
  const toDecision = (
    kind: SeriesKind,
    isKindCertain = true,
  ): ReturnType<typeof detectSeriesKind> => ({
    kind,
    isKindCertain,
  });
  const { riseCount, fallCount, usualStepMicros } = measureSteps(entries);
  const changeCount = riseCount + fallCount;
  const fallShare = fallCount / Math.max(1, changeCount);
  const usualValueMicros =
    median(takeSample(entries, SAMPLE_SIZE), (entry) => entry.valueMicros) ?? 0;
  const namesCounter = hasWord(label, 'counter');
  const namesUsage = hasWord(label, 'usage') && !namesCounter;
  const hasSmallSteps = usualStepMicros < MAX_COUNTER_STEP_RATIO * usualValueMicros;
  const isPower = getDimension(unit) === 'power';

  if (fallCount >= riseCount && (unit === '%' || hasWord(label, 'level')) && !namesUsage)
    return toDecision('level');
  if (namesUsage && hasEndColumn) return toDecision('interval');
  if (changeCount >= MIN_SIGNIFICANT_CHANGE_COUNT) {
    if (fallShare <= 0.15) return toDecision('cumulative', !namesUsage || fallShare <= 0.05);
    if (fallShare >= 0.8 && !namesUsage && !namesCounter) return toDecision('level', false);
    if (namesUsage || isPower) return toDecision('interval');
    if (hasSmallSteps || (namesCounter && fallShare <= 0.3)) return toDecision('cumulative');
    return toDecision(
      'interval',
      !namesCounter || hasEndColumn || usualStepMicros > 0.1 * usualValueMicros,
    );
  }
  if (namesCounter) return toDecision('cumulative');
  if (isPower || usualValueMicros === 0) return toDecision('interval');
  if (namesUsage) {
    // People also head a column of counter values with "consumption".
    const risesSteadily =
      riseCount > 2 * fallCount && usualStepMicros < MAX_STEADY_RISE_RATIO * usualValueMicros;
    return risesSteadily
      ? toDecision('cumulative', hasSmallSteps && riseCount > 2)
      : toDecision('interval');
  }
  if (hasEndColumn) return toDecision('interval', fallCount > 0);
  if (riseCount >= 3 * fallCount) return toDecision('cumulative');
  if (precision === 'month' || precision === 'year') return toDecision('interval');
  return toDecision(riseCount > fallCount ? 'cumulative' : 'interval', false);
}
