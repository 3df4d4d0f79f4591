import type { Household } from '../household';
import { countDaysBetween, type LocalDate } from '../time/local-date';
import { listBillingPeriods, type BillingPeriod } from './billing-periods';
import type { Contract } from './contract';
import { listContracts } from './contract-queries';
import { selectCostMeters } from './cost-meters';
import { sumMoney, type Money } from './money';
import type { BillingSubject } from './projected-cost';
import { getStatement } from './statement';

/** Suppliers usually send the bill within six weeks of a period's last day. */
const BILL_DELAY_DAYS = 42;

function findAwaitedPeriod(
  contract: Contract,
  today: LocalDate,
  timeZone: string,
): BillingPeriod | undefined {
  return listBillingPeriods(contract, today, timeZone).findLast(
    ({ lastDay }) => lastDay < today && countDaysBetween(lastDay, today) <= BILL_DELAY_DAYS,
  );
}

/** Null for a period that ended before the first reading, or that has no advances to settle. */
function findAwaitedBalance(subject: BillingSubject, today: LocalDate): Money | null {
  const period = findAwaitedPeriod(subject.contract, today, subject.household.settings.timeZone);
  if (!period) return null;
  const { projection, missingStart } = getStatement(subject, period);
  if (!projection || projection.advances.length === 0) return null;
  return missingStart?.end === period.end ? null : projection.balance;
}

/**
 * Sums the balances of the periods that have just ended. Null if there are none. Archived meters
 * count, because the final bill arrives after a move.
 */
export function calculateAwaitedBalance(household: Household, today: LocalDate): Money | null {
  const awaitedBills = household.meters.flatMap((meter) =>
    listContracts(household, meter.id).flatMap((contract) => {
      const balance = findAwaitedBalance({ household, meter, contract }, today);
      return balance === null ? [] : { meter, balance };
    }),
  );
  if (awaitedBills.length === 0) return null;
  const meters = selectCostMeters(
    household,
    awaitedBills.map(({ meter }) => meter),
  );
  return sumMoney(
    awaitedBills.filter(({ meter }) => meters.includes(meter)).map(({ balance }) => balance),
  );
}
