import { combineCurves, type CurveTerm } from '../curve/combine-curves';
import { EMPTY_CURVE, getCurveRange, type Curve } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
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

interface CostCurves {
  total: Curve;
  /** The summands of `total`: one for each tariff, then the base prices and bonuses. */
  terms: CurveTerm[];
}

const NO_COSTS: CostCurves = { total: EMPTY_CURVE, terms: [] };

const costCache = new DependencyCache<CostCurves>();
const componentCache = new DependencyCache<Curve[]>();

function createConstantTerm(curve: Curve, weight: number): CurveTerm {
  return { curve, weights: [{ from: -Infinity, weight }], zeroBefore: -Infinity };
}

function getCostCurves(household: Household, meter: Meter): CostCurves {
  const range = getCurveRange(getMeterCurve(household, meter));
  if (!range || !hasPrice(household, meter)) return NO_COSTS;

  const schedule = getPriceSchedule(household, meter);
  return costCache.getOrCompute(schedule, 'total', [], () => {
    const fixed = buildFixedCostCurve(schedule.spans, range, household.settings.timeZone);
    const terms = [...schedule.terms, createConstantTerm(fixed, 1)];
    return { total: combineCurves(terms), terms };
  });
}

/**
 * Returns the meter's cached cumulative cost, on which `measureUse` gives unrounded money.
 * Time without a price is a gap, like time without readings. Feed-in is negative.
 */
export function getCostCurve(household: Household, meter: Meter): Curve {
  return getCostCurves(household, meter).total;
}

/** Splits a meter's cost curve into one curve for each tariff, followed by the fixed costs. */
export function listCostComponents(household: Household, meter: Meter): Curve[] {
  const { total, terms } = getCostCurves(household, meter);
  // A term of weight 0 gives each component the gaps of the total.
  const coverageTerm = createConstantTerm(total, 0);
  return componentCache.getOrCompute(total, 'components', [terms], () =>
    terms.map((term) => combineCurves([term, coverageTerm])),
  );
}
