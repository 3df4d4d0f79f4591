import { getCostCurve } from '../billing/cost-curve';
import { roundMoney, type Money } from '../billing/money';
import { createChartContext, getPeriodAxis, type ChartContext } from '../charts/chart-context';
import { getAxisPeriod, QUALITY } from '../charts/chart-data';
import { createCustomInterval } from '../charts/chart-interval';
import { createMeterSubject } from '../charts/chart-subject';
import { createQualities } from '../charts/period-stack';
import { measureUse, type Use } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { toMicros, toUnits } from '../numbers/micros';
import type { TimeRange } from '../time/time-range';
import type { AnalysisUnit } from './export-options';
import { getUseRange, type ExportScope } from './export-scope';

/** What a reader needs to know about the figures of a period. */
export type Remark = 'noData' | 'partial' | 'estimated' | 'partialPrice';

export interface PeriodFigures {
  period: TimeRange;
  /** Null without data. */
  use: number | null;
  /** The part of `period` with known use. */
  coveredMs: number;
  /** Null without a price. Feed-in is negative. */
  cost: Money | null;
  remarks: Remark[];
}

/** Rounds to the precision of a reading, which removes the error of interpolation in doubles. */
export function roundUse({ amount, coverage }: Use): number | null {
  return coverage === 'none' ? null : toUnits(toMicros(amount));
}

export function measureFigures(
  household: Household,
  meter: Meter,
  period: TimeRange,
  quality: number = QUALITY.measured,
): PeriodFigures {
  const use = measureUse(getMeterCurve(household, meter), period);
  if (use.coverage === 'none')
    return { period, use: null, coveredMs: 0, cost: null, remarks: ['noData'] };

  const cost = measureUse(getCostCurve(household, meter), period);
  const hasCost = cost.coverage !== 'none';
  const remarks: Remark[] = [];
  if (use.coverage === 'partial' || quality === QUALITY.partial) remarks.push('partial');
  if (quality === QUALITY.estimated) remarks.push('estimated');
  if (hasCost && cost.coveredMs < use.coveredMs) remarks.push('partialPrice');
  return {
    period,
    use: roundUse(use),
    coveredMs: use.coveredMs,
    cost: hasCost ? roundMoney(cost.amount) : null,
    remarks,
  };
}

/** Covers the days of the scope on which the meter's use is known. Null if there are none. */
export function createExportChartContext(scope: ExportScope, meter: Meter): ChartContext | null {
  const { household } = scope;
  const useRange = getUseRange(scope, meter);
  if (!useRange) return null;
  return createChartContext(household, {
    subject: createMeterSubject(meter),
    interval: createCustomInterval(useRange, household.settings.timeZone),
    showsTemperature: false,
    now: useRange.end,
  });
}

/** Yields the same periods and qualities as the meter's charts, oldest first. */
export function* generatePeriodFigures(
  scope: ExportScope,
  meter: Meter,
  unit: AnalysisUnit,
): Generator<PeriodFigures> {
  const context = createExportChartContext(scope, meter);
  if (!context) return;
  const axis = getPeriodAxis(context, unit);
  const qualities = createQualities(context, axis, [meter]);
  for (let index = 0; index < qualities.length; index++)
    yield measureFigures(scope.household, meter, getAxisPeriod(axis, index), qualities[index]);
}
