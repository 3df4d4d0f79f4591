import { combineCurves } from '../curve/combine-curves';
import { EMPTY_CURVE, getCurveRange, type Curve } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
import { createConstantTerm, measureTerm, type CurveTerm } from '../curve/curve-term';
import { getMeterCurve } from '../curve/meter-curve';
import { DependencyCache } from '../dependency-cache';
import { splitByMonth } from '../forecast/monthly-values';
import { listPurchases, type Household } from '../household';
import type { Meter } from '../meters/meter';
import { MICROS_PER_UNIT } from '../numbers/micros';
import type { TimeRange } from '../time/time-range';
import { listContracts } from './contract-queries';
import { getPriceSchedule, getTaxFactor, type ContractSpan } from './price-schedule';
import { countBaseUnits } from './price-spans';

/** Covers all of `range`, with zero outside contracts. A bonus is spread over its billing period. */
function buildFixedCostCurve(
  spans: readonly ContractSpan[],
  range: TimeRange,
  timeZone: string,
): Curve {
  const builder = new CurveBuilder();
  let coveredUntil = range.start;
  for (const span of spans) {
    const { contract, period, prices } = span;
    const bonus = period.index === 0 ? Number(contract.bonus ?? 0) : 0;
    if (coveredUntil < span.start) builder.addSegment(coveredUntil, span.start, 0);
    for (const slice of splitByMonth(span, timeZone)) {
      const unitCount = countBaseUnits(prices.basePriceUnit, slice, period, timeZone);
      const baseCost = unitCount * Number(prices.basePrice) * getTaxFactor(contract);
      const credit = (bonus * (slice.end - slice.start)) / (period.end - period.start);
      builder.addSegment(slice.start, slice.end, (baseCost - credit) * MICROS_PER_UNIT);
    }
    coveredUntil = span.end;
  }
  if (coveredUntil < range.end) builder.addSegment(coveredUntil, range.end, 0);
  return builder.toCurve();
}

export function hasPrice(household: Household, meter: Meter): boolean {
  return (
    meter.pricePerUnit !== null ||
    listContracts(household, meter.id).length > 0 ||
    listPurchases(household, meter).some(({ cost }) => cost !== null)
  );
}

const termCache = new DependencyCache<CurveTerm[]>();
const totalCache = new DependencyCache<Curve>();
const componentCache = new DependencyCache<Curve[]>();

/** Lists the summands of the meter's cost: one for each tariff, then the base prices and bonuses. */
function listCostTerms(household: Household, meter: Meter): CurveTerm[] {
  const range = getCurveRange(getMeterCurve(household, meter));
  if (!range || !hasPrice(household, meter)) return [];

  const schedule = getPriceSchedule(household, meter);
  return termCache.getOrCompute(schedule, 'terms', [], () => {
    const fixed = buildFixedCostCurve(schedule.spans, range, household.settings.timeZone);
    return [...schedule.terms, createConstantTerm(fixed, 1)];
  });
}

/** Returns unrounded money without building the cost curve. NaN unless all of `range` has a cost. */
export function measureCompleteCost(household: Household, meter: Meter, range: TimeRange): number {
  const costs = listCostTerms(household, meter).map((term) => measureTerm(term, range));
  return costs.length > 0 ? costs.reduce((total, cost) => total + cost) : NaN;
}

/**
 * Returns the meter's cached cumulative cost, on which `measureUse` gives unrounded money.
 * Time without a price is a gap, like time without readings. Feed-in is negative.
 */
export function getCostCurve(household: Household, meter: Meter): Curve {
  const terms = listCostTerms(household, meter);
  if (terms.length === 0) return EMPTY_CURVE;
  return totalCache.getOrCompute(terms, 'total', [], () => combineCurves(terms));
}

/** Splits a meter's cost curve into one curve for each tariff, followed by the fixed costs. */
export function listCostComponents(household: Household, meter: Meter): Curve[] {
  const total = getCostCurve(household, meter);
  // A term of weight 0 gives each component the gaps of the total.
  const coverageTerm = createConstantTerm(total, 0);
  return componentCache.getOrCompute(total, 'components', [], () =>
    listCostTerms(household, meter).map((term) => combineCurves([term, coverageTerm])),
  );
}
