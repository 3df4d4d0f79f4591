import Big from 'big.js';

import type { Factor, VirtualSource } from '../meters/virtual-source';
import { findChangeInForce } from '../time/dated-changes';
import { getStartOfDate, type LocalDate } from '../time/local-date';
import type { Curve } from './curve';
import type { CurveTerm } from './curve-term';

/**
 * Multiplies the values that `factors` have on `date`, or before any change if `date` is null.
 * Returns NaN for a division by zero, which a curve treats as unknown.
 */
export function multiplyFactors(factors: readonly Factor[], date: LocalDate | null): number {
  let product = new Big(1);
  for (const factor of factors) {
    const change = date === null ? undefined : findChangeInForce(factor.changes, date);
    const { value } = change ?? factor;
    if (factor.isDivisor && Number(value) === 0) return NaN;
    product = factor.isDivisor ? product.div(value) : product.times(value);
  }
  return product.toNumber();
}

export function createSourceTerm(source: VirtualSource, curve: Curve, timeZone: string): CurveTerm {
  const { factors, sign, installedOn } = source;
  const changeDates = factors.flatMap((factor) => factor.changes.map((change) => change.from));
  const weights = [null, ...changeDates.sort()].map((date) => ({
    from: date === null ? -Infinity : getStartOfDate(date, timeZone),
    weight: sign * multiplyFactors(factors, date),
  }));
  const zeroBefore = installedOn === null ? -Infinity : getStartOfDate(installedOn, timeZone);
  return { curve, weights, zeroBefore };
}
