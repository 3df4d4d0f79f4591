import { sort } from 'd3-array';

import { combineCurves, type CurveTerm, type DatedWeight } from '../curve/combine-curves';
import { EMPTY_CURVE, getCurveRange, measureUse, type Curve } from '../curve/curve';
import { CurveBuilder } from '../curve/curve-builder';
import { getMeterCurve, getTariffCurve } from '../curve/meter-curve';
import { DependencyCache } from '../dependency-cache';
import { splitByMonth } from '../forecast/monthly-values';
import type { Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { MICROS_PER_UNIT } from '../numbers/micros';
import type { Tariff } from '../readings/reading';
import { getStartOfDate, toLocalDate } from '../time/local-date';
import { intersectRanges, type Instant, type TimeRange } from '../time/time-range';
import { listBillingPeriods, type BillingPeriod } from './billing-periods';
import type { Contract } from './contract';
import { listContracts } from './contract-queries';
import {
  countBaseUnits,
  getPaymentSign,
  listPriceBands,
  listPriceSpans,
  type PriceSpan,
} from './price-spans';

interface ContractSpan extends PriceSpan {
  contract: Contract;
  period: BillingPeriod;
}

interface CostCurves {
  total: Curve;
  /** Base prices and bonuses, which do not depend on use. */
  fixed: Curve;
  /** The summands of `total`: one for each tariff, then `fixed`. */
  terms: CurveTerm[];
}

function listContractSpans(
  contracts: readonly Contract[],
  range: TimeRange,
  timeZone: string,
): ContractSpan[] {
  return contracts.flatMap((contract, index) => {
    // The editor refuses overlaps, but a sync can create one. The later contract then applies.
    const successor = contracts.at(index + 1);
    const end = Math.min(
      range.end,
      successor ? getStartOfDate(successor.startsOn, timeZone) : Infinity,
    );
    return listBillingPeriods(contract, toLocalDate(end, timeZone), timeZone).flatMap((period) => {
      const overlap = intersectRanges(period, { start: range.start, end });
      const spans = overlap ? listPriceSpans(contract, overlap, timeZone) : [];
      return spans.map((span) => ({ ...span, contract, period }));
    });
  });
}

function getTaxFactor(contract: Contract): number {
  return 1 + Number(contract.taxPercent ?? 0) / 100;
}

/** Finds by bisection when the use since `range.start` reaches `amount`. */
function findTimeOfUse(curve: Curve, range: TimeRange, amount: number): Instant {
  let { start: earliest, end: latest } = range;
  while (latest - earliest > 1) {
    const middle = Math.floor((earliest + latest) / 2);
    const progress = measureUse(curve, { start: range.start, end: middle }).amount / amount;
    if (progress < 1) earliest = middle;
    else latest = middle;
  }
  return latest;
}

/** Lists the cost of one meter unit within `span`, with a change at each tier that use crosses. */
function listSpanWeights(
  span: ContractSpan,
  curve: Curve,
  tariff: Tariff,
  startQuantity: number,
): DatedWeight[] {
  const { contract, conversionFactor } = span;
  const scale = conversionFactor * getTaxFactor(contract) * getPaymentSign(contract);
  const endQuantity = startQuantity + measureUse(curve, span).amount * conversionFactor;
  const weights = listPriceBands(span.prices, tariff)
    .filter(
      ({ lowerBound, upperBound }) =>
        lowerBound <= Math.max(startQuantity, endQuantity) &&
        upperBound > Math.min(startQuantity, endQuantity),
    )
    .map(({ lowerBound, upperBound, unitPrice }) => {
      const distance = Math.min(upperBound, Math.max(lowerBound, startQuantity)) - startQuantity;
      const from =
        distance === 0 ? span.start : findTimeOfUse(curve, span, distance / conversionFactor);
      return { from, weight: Number(unitPrice) * scale };
    });
  return sort(weights, (weight) => weight.from);
}

function listPriceWeights(
  meter: Meter,
  spans: readonly ContractSpan[],
  curve: Curve,
  tariff: Tariff,
): DatedWeight[] {
  // A weight of NaN becomes a gap in the curve.
  const meterPrice = meter.pricePerUnit === null ? NaN : Number(meter.pricePerUnit);
  const weights = [{ from: -Infinity, weight: meterPrice }];
  const quantityByPeriod = new Map<BillingPeriod, number>();
  for (const span of spans) {
    const quantity = quantityByPeriod.get(span.period) ?? 0;
    weights.push(...listSpanWeights(span, curve, tariff, quantity));
    weights.push({ from: span.end, weight: meterPrice });
    quantityByPeriod.set(
      span.period,
      quantity + measureUse(curve, span).amount * span.conversionFactor,
    );
  }
  return weights;
}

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

function buildCostCurves(household: Household, meter: Meter): CostCurves {
  const { timeZone } = household.settings;
  const range = getCurveRange(getMeterCurve(household, meter));
  if (!range || !hasPrice(household, meter))
    return { total: EMPTY_CURVE, fixed: EMPTY_CURVE, terms: [] };

  const spans = listContractSpans(listContracts(household, meter.id), range, timeZone);
  const fixed = buildFixedCostCurve(spans, range, timeZone);
  const tariffTerms = listTariffs(meter).map((tariff) => {
    const curve = getTariffCurve(household, meter, tariff);
    return { curve, weights: listPriceWeights(meter, spans, curve, tariff), zeroBefore: -Infinity };
  });
  const fixedTerm = {
    curve: fixed,
    weights: [{ from: -Infinity, weight: 1 }],
    zeroBefore: -Infinity,
  };
  const terms = [...tariffTerms, fixedTerm];
  return { total: combineCurves(terms), fixed, terms };
}

const costCache = new DependencyCache<CostCurves>();

function getCostCurves(household: Household, meter: Meter): CostCurves {
  const dependencies = [
    household.settings.timeZone,
    getMeterCurve(household, meter),
    ...listContracts(household, meter.id),
  ];
  return costCache.getOrCompute(meter, 'cost', dependencies, () =>
    buildCostCurves(household, meter),
  );
}

export function hasPrice(household: Household, meter: Meter): boolean {
  return meter.pricePerUnit !== null || listContracts(household, meter.id).length > 0;
}

/**
 * Returns the meter's cached cumulative cost, on which `measureUse` gives unrounded money.
 * Time without a price is a gap, like time without readings. Feed-in is negative.
 */
export function getCostCurve(household: Household, meter: Meter): Curve {
  return getCostCurves(household, meter).total;
}

const componentCache = new DependencyCache<Curve[]>();

/** Splits a meter's cost curve into one curve for each tariff, followed by the fixed costs. */
export function listCostComponents(household: Household, meter: Meter): Curve[] {
  const { total, terms } = getCostCurves(household, meter);
  // A term of weight 0 gives each component the gaps of the total.
  const coverageTerm = {
    curve: total,
    weights: [{ from: -Infinity, weight: 0 }],
    zeroBefore: -Infinity,
  };
  return componentCache.getOrCompute(total, 'components', [terms], () =>
    terms.map((term) => combineCurves([term, coverageTerm])),
  );
}

/** Returns the mean cost of one meter unit, without base prices. Null unless all of `range` has a price and use. */
export function measureUnitPrice(
  household: Household,
  meter: Meter,
  range: TimeRange,
): number | null {
  const { total, fixed } = getCostCurves(household, meter);
  const cost = measureUse(total, range);
  const use = measureUse(getMeterCurve(household, meter), range);
  if (cost.coverage !== 'complete' || use.amount === 0) return null;
  return (cost.amount - measureUse(fixed, range).amount) / use.amount;
}
