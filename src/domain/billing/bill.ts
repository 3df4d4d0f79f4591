import Big from 'big.js';
import { sort, sum } from 'd3-array';

import type { DecimalString } from '../numbers/micros';
import type { Tariff } from '../readings/reading';
import type { Instant, TimeRange } from '../time/time-range';
import type { BillingPeriod } from './billing-periods';
import type { BasePriceUnit, Contract } from './contract';
import { roundMoney, sumMoney, type Money } from './money';
import {
  countBaseUnits,
  getPaymentSign,
  listPriceBands,
  listPriceSpans,
  type PriceSpan,
} from './price-spans';

const ITEM_ORDER: BillItem['type'][] = ['use', 'charge', 'base'];

export type BillItem =
  /** `tierIndex` is null without tiers. */
  | { type: 'use'; tariff: Tariff; tierIndex: number | null }
  | { type: 'charge'; name: string }
  | { type: 'base'; unit: BasePriceUnit };

interface UnpricedLine extends TimeRange {
  item: BillItem;
  /** Unrounded: billed units, or the days, months or years of a base price. */
  quantity: number;
  unitPrice: DecimalString;
}

/** One item, for as long as its price holds. */
export interface BillLine extends UnpricedLine {
  amount: Money;
}

/** Amounts are costs to the household, so feed-in is negative. */
export interface Bill {
  lines: BillLine[];
  /** The use of all tariffs, in the billed unit. */
  quantity: number;
  /** The same use in the meter's own unit. */
  meterUse: number;
  /** The sum of `lines`. */
  subtotal: Money;
  tax: Money;
  bonus: Money;
  /** `subtotal` + `tax` − `bonus`. */
  total: Money;
}

export interface BillRequest {
  contract: Contract;
  period: BillingPeriod;
  /** The bill runs from the period's start to this instant. */
  until: Instant;
  timeZone: string;
  tariffs: readonly Tariff[];
  /** Returns the use in the meter's own unit. */
  getUse: (tariff: Tariff, range: TimeRange) => number;
}

/** `earlierQuantity` is the tariff's quantity in the period before `span`, which filled lower tiers. */
function listUseLines(
  { start, end, prices }: PriceSpan,
  tariff: Tariff,
  earlierQuantity: number,
  spanQuantity: number,
): UnpricedLine[] {
  const bands = listPriceBands(prices, tariff);
  return bands.flatMap(({ lowerBound, upperBound, unitPrice }, index) => {
    const clampToBand = (value: number): number =>
      Math.min(upperBound, Math.max(lowerBound, value));
    const quantity = clampToBand(earlierQuantity + spanQuantity) - clampToBand(earlierQuantity);
    const tierIndex = bands.length > 1 ? index : null;
    if (quantity === 0 && tierIndex !== null) return [];
    return { item: { type: 'use', tariff, tierIndex }, start, end, quantity, unitPrice };
  });
}

function listSpanLines(request: BillRequest): UnpricedLine[] {
  const { contract, period, until, timeZone, tariffs, getUse } = request;
  const quantityByTariff = { single: 0, high: 0, low: 0 };
  const lines: UnpricedLine[] = [];
  for (const span of listPriceSpans(contract, { start: period.start, end: until }, timeZone)) {
    const { start, end, prices } = span;
    let spanQuantity = 0;
    for (const tariff of tariffs) {
      const quantity = getUse(tariff, span) * span.conversionFactor;
      lines.push(...listUseLines(span, tariff, quantityByTariff[tariff], quantity));
      quantityByTariff[tariff] += quantity;
      spanQuantity += quantity;
    }
    for (const { name, unitPrice } of prices.charges) {
      lines.push({ item: { type: 'charge', name }, start, end, quantity: spanQuantity, unitPrice });
    }
    if (Number(prices.basePrice) !== 0) {
      const { basePriceUnit: unit, basePrice: unitPrice } = prices;
      const quantity = countBaseUnits(unit, span, period, timeZone);
      lines.push({ item: { type: 'base', unit }, start, end, quantity, unitPrice });
    }
  }
  return lines;
}

function isContinuation(earlier: UnpricedLine, later: UnpricedLine): boolean {
  return (
    earlier.end === later.start &&
    Number(earlier.unitPrice) === Number(later.unitPrice) &&
    JSON.stringify(earlier.item) === JSON.stringify(later.item)
  );
}

/** Joins an item's consecutive lines of equal price, so that they are rounded once. */
function mergeLines(lines: readonly UnpricedLine[]): UnpricedLine[] {
  const mergedLines: UnpricedLine[] = [];
  for (const line of lines) {
    const earlier = mergedLines.find((candidate) => isContinuation(candidate, line));
    if (earlier) {
      earlier.end = line.end;
      earlier.quantity += line.quantity;
    } else {
      mergedLines.push({ ...line });
    }
  }
  return sort(
    mergedLines,
    (line) => line.end,
    (line) => ITEM_ORDER.indexOf(line.item.type),
  );
}

export function calculateBill(request: BillRequest): Bill {
  const { contract, period, until, tariffs, getUse } = request;
  const lines = mergeLines(listSpanLines(request)).map((line) => {
    const sign = line.item.type === 'base' ? 1 : getPaymentSign(contract);
    return { ...line, amount: roundMoney(new Big(line.unitPrice).times(sign * line.quantity)) };
  });
  const subtotal = sumMoney(lines.map((line) => line.amount));
  const tax = roundMoney(new Big(subtotal).times(contract.taxPercent ?? 0).div(100));
  const bonus = period.index === 0 && until === period.end ? Number(contract.bonus ?? 0) : 0;
  return {
    lines,
    quantity: sum(lines, (line) => (line.item.type === 'use' ? line.quantity : 0)),
    meterUse: sum(tariffs, (tariff) => getUse(tariff, { start: period.start, end: until })),
    subtotal,
    tax,
    bonus,
    total: sumMoney([subtotal, tax, -bonus]),
  };
}
