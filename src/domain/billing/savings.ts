import { least, sort, sum } from 'd3-array';

import { measureUse } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import { toMicros, toUnits } from '../numbers/micros';
import { getMeterFlow } from '../solar/meter-flow';
import { toLocalDate } from '../time/local-date';
import { getPeriod, getPeriodStart, listPeriods } from '../time/periods';
import { DAY_MS, type Instant, type TimeRange } from '../time/time-range';
import { findBilledMeterOn } from './billed-cost';
import { selectCostMeters } from './cost-meters';
import { hasReadingsNearEdges } from './estimates';
import { roundMoney, sumMoney, type Money } from './money';
import { measureUnitPrice } from './price-schedule';

const COMPARED_YEAR_OFFSETS = [1, 2, 3];
/** With monthly readings, every month's edge has one this near. */
const MONTHLY_READING_TOLERANCE_MS = 20 * DAY_MS;

export interface MonthlySavings {
  month: TimeRange;
  amount: number;
  /** The lowest complete same month of the three years before. */
  bestMonth: TimeRange;
  bestAmount: number;
  /** `amount` − `bestAmount`, and never negative. */
  excessAmount: number;
  /** `excessAmount` at the month's unit price. Null if there is an excess but no price. */
  potential: Money | null;
  /** True if either month is interpolated between readings that lie far outside it. */
  isEstimated: boolean;
}

export interface MeterSavings {
  meter: Meter;
  /** The rated months, oldest first. */
  months: MonthlySavings[];
  excessAmount: number;
  potential: Money;
}

/** Rates the complete months that overlap `range` and have a complete earlier counterpart. */
export function listMonthlySavings(
  household: Household,
  meter: Meter,
  range: TimeRange,
): MonthlySavings[] {
  // Generating more than in an earlier year is no waste.
  if (getMeterFlow(household, meter) !== 'consumption') return [];
  const { timeZone } = household.settings;
  const curve = getMeterCurve(household, meter);

  return listPeriods(range, 'month', timeZone).flatMap((month) => {
    const { amount, coverage } = measureUse(curve, month);
    const earlierUses = COMPARED_YEAR_OFFSETS.map((yearOffset) => {
      const earlierMonth = getPeriod(month.start, 'month', timeZone, -12 * yearOffset);
      return { month: earlierMonth, ...measureUse(curve, earlierMonth) };
    }).filter((use) => use.coverage === 'complete');
    const best = least(earlierUses, (use) => use.amount);
    if (coverage !== 'complete' || !best) return [];

    const excessAmount = toUnits(toMicros(Math.max(0, amount - best.amount)));
    const unitPrice = excessAmount === 0 ? 0 : measureUnitPrice(household, meter, month);
    const potential = unitPrice === null ? null : roundMoney(excessAmount * unitPrice);
    const isEstimated = [month, best.month].some(
      (comparedMonth) =>
        !hasReadingsNearEdges(household, meter, comparedMonth, MONTHLY_READING_TOLERANCE_MS),
    );
    return {
      month,
      amount,
      bestMonth: best.month,
      bestAmount: best.amount,
      excessAmount,
      potential,
      isEstimated,
    };
  });
}

/** Rates the twelve months before the current one for each priced meter, largest potential first. */
export function listHouseholdSavings(household: Household, now: Instant): MeterSavings[] {
  const { timeZone } = household.settings;
  const range = {
    start: getPeriodStart(now, 'month', timeZone, -12),
    end: getPeriodStart(now, 'month', timeZone),
  };
  const activeMeters = household.meters.filter((meter) => !meter.archived);
  const today = toLocalDate(now, timeZone);
  const savings = selectCostMeters(household, activeMeters).map((costMeter) => {
    const billedMeter = findBilledMeterOn(household, costMeter, today);
    const meter = billedMeter.archived ? costMeter : billedMeter;
    const months = listMonthlySavings(household, meter, range);
    return {
      meter,
      months,
      excessAmount: sum(months, (month) => month.excessAmount),
      potential: sumMoney(months.map((month) => month.potential ?? 0)),
    };
  });
  return sort(
    savings.filter(({ months }) => months.length > 0),
    ({ potential }) => -potential,
  );
}
