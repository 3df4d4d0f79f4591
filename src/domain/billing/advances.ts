import { range as listIntegers } from 'd3-array';

import type { DecimalString } from '../numbers/micros';
import { findChangeInForce } from '../time/dated-changes';
import { addMonths, type LocalDate } from '../time/local-date';
import type { BillingPeriod } from './billing-periods';
import type { Contract } from './contract';
import { hasEnded } from './contract-queries';
import type { Money } from './money';

export interface Advance {
  dueOn: LocalDate;
  amount: Money;
}

/** `monthIndex` 0 is the first due day on or after the contract's start. */
function getDueDate({ startsOn, dueDay }: Contract, monthIndex: number): LocalDate {
  const [year, month] = startsOn.split('-');
  // January has every due day, and addMonths clamps it to shorter months.
  const januaryDueDate = `${year}-01-${String(dueDay).padStart(2, '0')}`;
  const startOffset = Number(month) - 1;
  const isBeforeStart = addMonths(januaryDueDate, startOffset) < startsOn;
  return addMonths(januaryDueDate, startOffset + (isBeforeStart ? 1 : 0) + monthIndex);
}

function hasAdvance(contract: Contract, monthIndex: number): boolean {
  return contract.advancesPerYear === 12 || monthIndex % 12 !== 0;
}

export function getAdvanceAmount(contract: Contract, date: LocalDate): Money {
  return Number(findChangeInForce(contract.advanceChanges, date)?.amount ?? contract.advance);
}

export function listAdvances(contract: Contract, period: BillingPeriod): Advance[] {
  const firstMonthIndex = period.index * contract.billingMonths;
  return listIntegers(firstMonthIndex, firstMonthIndex + contract.billingMonths)
    .filter((monthIndex) => hasAdvance(contract, monthIndex))
    .map((monthIndex) => getDueDate(contract, monthIndex))
    .map((dueOn) => ({ dueOn, amount: getAdvanceAmount(contract, dueOn) }))
    .filter(({ dueOn, amount }) => amount !== 0 && !hasEnded(contract, dueOn));
}

/** Returns the first due date after `today`, or null if the contract ends before it. */
export function findNextDueDate(contract: Contract, today: LocalDate): LocalDate | null {
  let monthIndex = 0;
  while (!hasAdvance(contract, monthIndex) || getDueDate(contract, monthIndex) <= today)
    monthIndex++;
  const dueOn = getDueDate(contract, monthIndex);
  return hasEnded(contract, dueOn) ? null : dueOn;
}

/** Sets the advance from the date `from` on. Earlier advances keep their amounts. */
export function changeAdvance(
  contract: Contract,
  from: LocalDate,
  amount: DecimalString,
): Contract {
  const earlierChanges = contract.advanceChanges.filter((change) => change.from < from);
  return { ...contract, advanceChanges: [...earlierChanges, { from, amount }] };
}
