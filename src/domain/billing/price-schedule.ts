import { sort, sum } from 'd3-array';

import { getCurveRange, measureUse, type Curve } from '../curve/curve';
import { listWeightedRanges, type CurveTerm, type DatedWeight } from '../curve/curve-term';
import { getMeterCurve, getTariffCurve } from '../curve/meter-curve';
import { DependencyCache } from '../dependency-cache';
import type { Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { listPurchasePrices } from '../purchases/purchase-prices';
import type { Tariff } from '../readings/reading';
import { earnsIncome, getMeterFlow } from '../solar/meter-flow';
import { getStartOfDate, toLocalDate } from '../time/local-date';
import { intersectRanges, type Instant, type TimeRange } from '../time/time-range';
import { listBillingPeriods, type BillingPeriod } from './billing-periods';
import type { Contract } from './contract';
import { listContracts } from './contract-queries';
import { getPaymentSign, listPriceBands, listPriceSpans, type PriceSpan } from './price-spans';

export interface ContractSpan extends PriceSpan {
  contract: Contract;
  period: BillingPeriod;
}

/** The prices of a meter over the time that its readings cover. */
export interface PriceSchedule {
  spans: ContractSpan[];
  /** One for each tariff, weighted by the cost of one meter unit with charges and tax. */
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

export function getTaxFactor(contract: Contract): number {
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
  const chargePrice = sum(span.prices.charges, (charge) => Number(charge.unitPrice));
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
      return { from, weight: (Number(unitPrice) + chargePrice) * scale };
    });
  return sort(weights, (weight) => weight.from);
}

function listPriceWeights(
  meterPrice: number,
  spans: readonly ContractSpan[],
  curve: Curve,
  tariff: Tariff,
): DatedWeight[] {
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

/** Returns the cost of one unit outside contracts. NaN becomes a gap in the cost curve. */
function getMeterPrice(household: Household, meter: Meter): number {
  if (meter.pricePerUnit === null) return NaN;
  return Number(meter.pricePerUnit) * (earnsIncome(getMeterFlow(household, meter)) ? -1 : 1);
}

const scheduleCache = new DependencyCache<PriceSchedule>();

export function getPriceSchedule(household: Household, meter: Meter): PriceSchedule {
  const { timeZone } = household.settings;
  const meterCurve = getMeterCurve(household, meter);
  const contracts = listContracts(household, meter.id);
  const dependencies = [meterCurve, getMeterFlow(household, meter), ...contracts];
  return scheduleCache.getOrCompute(meter, timeZone, dependencies, () => {
    const range = getCurveRange(meterCurve);
    const spans = range ? listContractSpans(contracts, range, timeZone) : [];
    const terms = listTariffs(meter).map((tariff) => {
      const curve = getTariffCurve(household, meter, tariff);
      return {
        curve,
        weights:
          listPurchasePrices(household, meter) ??
          listPriceWeights(getMeterPrice(household, meter), spans, curve, tariff),
        zeroBefore: -Infinity,
      };
    });
    return { spans, terms };
  });
}

/**
 * Returns the mean cost of one meter unit in `range`, without base prices. Null if there is no
 * use, or if a part of `range` has no price.
 */
export function measureUnitPrice(
  household: Household,
  meter: Meter,
  range: TimeRange,
): number | null {
  let totalUse = 0;
  let totalCost = 0;
  for (const { curve, weights } of getPriceSchedule(household, meter).terms) {
    for (const part of listWeightedRanges(weights, range)) {
      const { amount } = measureUse(curve, part);
      totalUse += amount;
      totalCost += amount * part.weight;
    }
  }
  const unitPrice = totalCost / totalUse;
  return Number.isFinite(unitPrice) ? unitPrice : null;
}
