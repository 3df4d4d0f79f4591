import { pairs, sort, sum } from 'd3-array';

import { multiplyFactors } from '../curve/source-term';
import type { DecimalString } from '../numbers/micros';
import type { Tariff } from '../readings/reading';
import { findChangeInForce } from '../time/dated-changes';
import { addMonths, countDaysBetween, getStartOfDate, toLocalDate } from '../time/local-date';
import { listPeriods } from '../time/periods';
import { DAY_MS, intersectRanges, type TimeRange } from '../time/time-range';
import { toWallClock } from '../time/time-zone';
import type { BillingPeriod } from './billing-periods';
import type { BasePriceUnit, Contract, Prices } from './contract';

/** A time range in which neither the prices nor the conversion change. */
export interface PriceSpan extends TimeRange {
  prices: Prices;
  /** Billed units for each unit of the meter. */
  conversionFactor: number;
}

/** The price of the quantity between two cumulative bounds of a billing period. */
export interface PriceBand {
  lowerBound: number;
  upperBound: number;
  unitPrice: DecimalString;
}

export function listPriceSpans(
  contract: Contract,
  range: TimeRange,
  timeZone: string,
): PriceSpan[] {
  const factors = contract.conversion?.factors ?? [];
  const changeTimes = [...contract.priceChanges, ...factors.flatMap((factor) => factor.changes)]
    .map((change) => getStartOfDate(change.from, timeZone))
    .filter((time) => time > range.start && time < range.end);

  return pairs(sort(new Set([range.start, ...changeTimes, range.end]))).map(([start, end]) => {
    const date = toLocalDate(start, timeZone);
    const prices = findChangeInForce(contract.priceChanges, date)?.prices ?? contract.prices;
    return { start, end, prices, conversionFactor: multiplyFactors(factors, date) };
  });
}

/** Lists a tariff's bands in increasing order. Tiers do not apply to the low tariff. */
export function listPriceBands(prices: Prices, tariff: Tariff): PriceBand[] {
  const isLow = tariff === 'low';
  const tiers = isLow ? [] : sort(prices.tiers, (tier) => Number(tier.threshold));
  const bounds = [-Infinity, ...tiers.map((tier) => Number(tier.threshold)), Infinity];
  const firstPrice = isLow ? (prices.lowPrice ?? prices.unitPrice) : prices.unitPrice;
  return [firstPrice, ...tiers.map((tier) => tier.unitPrice)].map((unitPrice, index) => ({
    lowerBound: bounds[index],
    upperBound: bounds[index + 1],
    unitPrice,
  }));
}

/** Counts the days, months or years in `range` by calendar days, so a clock change has no effect. */
export function countBaseUnits(
  unit: BasePriceUnit,
  range: TimeRange,
  period: BillingPeriod,
  timeZone: string,
): number {
  const countDays = (days: TimeRange | null): number =>
    days ? (toWallClock(days.end, timeZone) - toWallClock(days.start, timeZone)) / DAY_MS : 0;
  switch (unit) {
    case 'day':
      return countDays(range);
    case 'month':
      return sum(
        listPeriods(range, 'month', timeZone),
        (month) => countDays(intersectRanges(month, range)) / countDays(month),
      );
    case 'year':
      return countDays(range) / countDaysBetween(period.firstDay, addMonths(period.firstDay, 12));
  }
}

/** Returns -1 where units and advances are paid to the household, and 1 otherwise. */
export function getPaymentSign(contract: Contract): 1 | -1 {
  return contract.isFeedIn ? -1 : 1;
}
