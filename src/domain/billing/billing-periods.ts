import { range as listIntegers } from 'd3-array';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayRange,
  type LocalDate,
} from '../time/local-date';
import type { TimeRange } from '../time/time-range';
import type { Contract } from './contract';

/** A contract from 1 January to 1 January has one bill, not a second one for its last day. */
const MAX_MERGED_DAYS = 7;

export interface BillingPeriod extends TimeRange {
  /** 0 for the contract's first period. */
  index: number;
  firstDay: LocalDate;
  lastDay: LocalDate;
}

function getLastDay({ startsOn, endsOn, billingMonths }: Contract, index: number): LocalDate {
  const lastDay = addDays(addMonths(startsOn, (index + 1) * billingMonths), -1);
  return endsOn !== null && countDaysBetween(lastDay, endsOn) <= MAX_MERGED_DAYS ? endsOn : lastDay;
}

export function getBillingPeriod(
  contract: Contract,
  index: number,
  timeZone: string,
): BillingPeriod {
  const firstDay = addMonths(contract.startsOn, index * contract.billingMonths);
  const lastDay = getLastDay(contract, index);
  return { index, firstDay, lastDay, ...getDayRange(firstDay, lastDay, timeZone) };
}

/** Returns the period that contains `date`, or the nearest one if the contract does not. */
export function findBillingPeriod(
  contract: Contract,
  date: LocalDate,
  timeZone: string,
): BillingPeriod {
  const targetDate = contract.endsOn !== null && contract.endsOn < date ? contract.endsOn : date;
  let index = 0;
  while (getLastDay(contract, index) < targetDate) index++;
  return getBillingPeriod(contract, index, timeZone);
}

/** Lists the periods from the first to the one that `findBillingPeriod` returns for `date`. */
export function listBillingPeriods(
  contract: Contract,
  date: LocalDate,
  timeZone: string,
): BillingPeriod[] {
  const periodCount = findBillingPeriod(contract, date, timeZone).index + 1;
  return listIntegers(periodCount).map((index) => getBillingPeriod(contract, index, timeZone));
}
