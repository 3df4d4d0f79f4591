import Big from 'big.js';
import { greatest } from 'd3-array';

import type { Factor, VirtualSource } from '../meters/virtual-source';
import { getStartOfDate, type LocalDate } from '../time/local-date';
import type { CurveTerm } from './combine-curves';
import type { Curve } from './curve';

/**
 * Multiplies the values that `factors` have on `date`, or before any change if `date` is null.
 * Returns NaN for a division by zero, which a curve treats as unknown.
 */
export function multiplyFactors(factors: readonly Factor[], date: LocalDate | null): number {
  let product = new Big(1);
  for (const factor of factors) {
    const pastChanges = factor.changes.filter((change) => date !== null && change.from <= date);
    const { value } = greatest(pastChanges, (change) => change.from) ?? factor;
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
