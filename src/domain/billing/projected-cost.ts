import Big from 'big.js';
import { greatest, sum } from 'd3-array';

import type { Curve } from '../curve/curve';
import { getTariffCurve } from '../curve/meter-curve';
import { forecastUse } from '../forecast/forecast-use';
import type { SeasonKind } from '../forecast/season-shapes';
import type { Household } from '../household';
import { listTariffs, type Meter } from '../meters/meter';
import { getMeterFlow } from '../solar/meter-flow';
import { addDays, addMonths, type LocalDate } from '../time/local-date';
import { DAY_MS, type Instant, type TimeRange } from '../time/time-range';
import { calculateBill, type Bill } from './bill';
import { listBillingPeriods, type BillingPeriod } from './billing-periods';
import type { Contract } from './contract';
import { sumMoney, type Money } from './money';
import { getPaymentSign } from './price-spans';

/** `contract` need not be saved in `household`. */
export interface BillingSubject {
  household: Household;
  meter: Meter;
  contract: Contract;
}

interface ProjectionOptions {
  /** Defaults to the period's end. */
  until?: Instant;
  /** The figure of the forecast that is priced. */
  estimate?: 'total' | 'low' | 'high';
}

export function getSeasonKind({ household, meter, contract }: BillingSubject): SeasonKind {
  const isGenerated = contract.isFeedIn || getMeterFlow(household, meter) !== 'consumption';
  return isGenerated && meter.kind === 'electricity' ? 'solar' : meter.kind;
}

/**
 * Lists the ranges whose use stands for the use in `range`. A first reading is rarely taken at
 * midnight, so the hours before it on that day count like the same number of hours after it.
 */
export function listEquivalentRanges(curve: Curve, range: TimeRange): TimeRange[] {
  const firstTime = curve.times.at(0) ?? range.start;
  const missingMs = firstTime - range.start;
  if (missingMs <= 0 || missingMs >= DAY_MS || firstTime >= range.end) return [range];
  return [
    { start: firstTime, end: firstTime + missingMs },
    { start: firstTime, end: range.end },
  ];
}

/** Prices the measured use of a period, and forecast use where there are no readings. */
export function projectBill(
  subject: BillingSubject,
  period: BillingPeriod,
  { until = period.end, estimate = 'total' }: ProjectionOptions = {},
): Bill {
  const { household, meter, contract } = subject;
  const { timeZone } = household.settings;
  const kind = getSeasonKind(subject);
  return calculateBill({
    contract,
    period,
    until,
    timeZone,
    tariffs: listTariffs(meter),
    getUse: (tariff, range) => {
      const curve = getTariffCurve(household, meter, tariff);
      return sum(
        listEquivalentRanges(curve, range),
        (part) => forecastUse(curve, kind, timeZone, part)[estimate],
      );
    },
  });
}

/** Projects the bills of the twelve months from `firstDay`, without the contract's bonus. */
export function projectTwelveMonths(subject: BillingSubject, firstDay: LocalDate): Bill[] {
  const lastDay = addDays(addMonths(firstDay, 12), -1);
  const contract = { ...subject.contract, startsOn: firstDay, endsOn: lastDay, bonus: null };
  const periods = listBillingPeriods(contract, lastDay, subject.household.settings.timeZone);
  return periods.map((period) => projectBill({ ...subject, contract }, period));
}

/** Projects the twelve months from `firstDay` at the contract's latest prices, without its bonus. */
export function projectAnnualCost(subject: BillingSubject, firstDay: LocalDate): Money {
  const { priceChanges, prices } = subject.contract;
  const contract: Contract = {
    ...subject.contract,
    prices: greatest(priceChanges, (change) => change.from)?.prices ?? prices,
    priceChanges: [],
  };
  const bills = projectTwelveMonths({ ...subject, contract }, firstDay);
  return sumMoney(bills.map((bill) => bill.total));
}

/** Divides `annualCost` among the year's advances, rounding up to a whole currency unit. */
export function suggestAdvance(contract: Contract, annualCost: Money): Money {
  const advance = new Big(annualCost).times(getPaymentSign(contract)).div(contract.advancesPerYear);
  return Math.max(0, advance.round(0, Big.roundUp).toNumber());
}
