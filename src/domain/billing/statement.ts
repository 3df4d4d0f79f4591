import { getCurveRange, measureUse } from '../curve/curve';
import { getMeterCurve } from '../curve/meter-curve';
import { DependencyCache } from '../dependency-cache';
import { getSeasonModel } from '../forecast/season-model';
import { getStartOfDate } from '../time/local-date';
import type { Instant, TimeRange } from '../time/time-range';
import { listAdvances, type Advance } from './advances';
import type { Bill } from './bill';
import type { BillingPeriod } from './billing-periods';
import { findMissingStart, hasUncoveredDays } from './estimates';
import { sumMoney, type Money } from './money';
import { getPaymentSign } from './price-spans';
import {
  getSeasonKind,
  listEquivalentRanges,
  projectAnnualCost,
  projectBill,
  suggestAdvance,
  type BillingSubject,
} from './projected-cost';

/** A bill set against the advances due before `until`. */
export interface Settlement {
  until: Instant;
  bill: Bill;
  advances: Advance[];
  /** Negative for feed-in, where the household receives the advances. */
  paid: Money;
  /** `paid` − cost. Positive is owed to the household. */
  balance: Money;
}

export interface Projection extends Settlement {
  /** True if readings cover the whole period, so that nothing is forecast. */
  isFinal: boolean;
  /** The 80% range of `balance`. */
  lowBalance: Money;
  highBalance: Money;
}

export interface Statement {
  period: BillingPeriod;
  /** Up to the last reading. Null without one in the period, or if it would rest on a guess. */
  toDate: Settlement | null;
  /** For the whole period. Null while it is too early for a forecast. */
  projection: Projection | null;
  /** The part of the period before the first reading, whose use is estimated. */
  missingStart: TimeRange | null;
  /** Null while it is too early for a forecast. */
  suggestion: { annualCost: Money; advance: Money } | null;
}

function calculateSettlement(
  subject: BillingSubject,
  period: BillingPeriod,
  until: Instant,
): Settlement {
  const { household, contract } = subject;
  const bill = projectBill(subject, period, { until });
  const advances = listAdvances(contract, period).filter(
    ({ dueOn }) =>
      until === period.end || getStartOfDate(dueOn, household.settings.timeZone) < until,
  );
  const paid = sumMoney(advances.map(({ amount }) => getPaymentSign(contract) * amount));
  return { until, bill, advances, paid, balance: sumMoney([paid, -bill.total]) };
}

function calculateProjection(
  subject: BillingSubject,
  period: BillingPeriod,
  isFinal: boolean,
): Projection {
  const settlement = calculateSettlement(subject, period, period.end);
  const balances = (['low', 'high'] as const).map((estimate) =>
    sumMoney([settlement.paid, -projectBill(subject, period, { estimate }).total]),
  );
  return {
    ...settlement,
    isFinal,
    lowBalance: Math.min(...balances),
    highBalance: Math.max(...balances),
  };
}

function calculateSuggestion(
  subject: BillingSubject,
  period: BillingPeriod,
): Statement['suggestion'] {
  const annualCost = projectAnnualCost(subject, period.firstDay);
  return { annualCost, advance: suggestAdvance(subject.contract, annualCost) };
}

function calculateStatement(subject: BillingSubject, period: BillingPeriod): Statement {
  const { household, meter } = subject;
  const curve = getMeterCurve(household, meter);
  const { isTooEarly } = getSeasonModel(curve, getSeasonKind(subject), household.settings.timeZone);
  const { start } = period;
  const until = Math.min(getCurveRange(curve)?.end ?? start, period.end);
  const canSettleToDate =
    until > start && !(isTooEarly && hasUncoveredDays(household, meter, { start, end: until }));
  const isFinal = listEquivalentRanges(curve, period).every(
    (range) => measureUse(curve, range).coverage === 'complete',
  );
  return {
    period,
    toDate: canSettleToDate ? calculateSettlement(subject, period, until) : null,
    projection: isFinal || !isTooEarly ? calculateProjection(subject, period, isFinal) : null,
    missingStart: findMissingStart(household, meter, period),
    suggestion: isTooEarly ? null : calculateSuggestion(subject, period),
  };
}

const statementCache = new DependencyCache<Statement>();

/** Returns the cached figures of one billing period of `subject.contract`. */
export function getStatement(subject: BillingSubject, period: BillingPeriod): Statement {
  const { household, meter, contract } = subject;
  const dependencies = [meter, getMeterCurve(household, meter), household.settings.timeZone];
  return statementCache.getOrCompute(contract, period.firstDay, dependencies, () =>
    calculateStatement(subject, period),
  );
}
