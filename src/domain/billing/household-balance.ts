import type { Household } from '../household';
import type { Meter } from '../meters/meter';
import type { LocalDate } from '../time/local-date';
import { findBillingPeriod } from './billing-periods';
import { findCurrentContract, isInForce } from './contract-queries';
import { selectCostMeters } from './cost-meters';
import { sumMoney, type Money } from './money';
import type { BillingSubject } from './projected-cost';
import { getStatement, type Statement } from './statement';

export interface CurrentBilling extends BillingSubject {
  statement: Statement;
}

export interface HouseholdBalance {
  /** The sum of the expected balances. Positive is owed to the household. */
  balance: Money;
  /** The contracts that `balance` includes. */
  contractCount: number;
  /** The contracts in force that it omits, because they have no forecast yet. */
  pendingCount: number;
}

/** Adds the statement of the period that contains `today`, or of the nearest one. */
export function getCurrentBilling(subject: BillingSubject, today: LocalDate): CurrentBilling {
  const period = findBillingPeriod(subject.contract, today, subject.household.settings.timeZone);
  return { ...subject, statement: getStatement(subject, period) };
}

/** Returns null for a meter without a contract. */
export function findCurrentBilling(
  household: Household,
  meter: Meter,
  today: LocalDate,
): CurrentBilling | null {
  const contract = findCurrentContract(household, meter.id, today);
  return contract ? getCurrentBilling({ household, meter, contract }, today) : null;
}

/** Sums the contracts in force on `today`. Null if none of them has a forecast. */
export function calculateHouseholdBalance(
  household: Household,
  today: LocalDate,
): HouseholdBalance | null {
  const billedMeters = household.meters.filter((meter) => {
    const contract = findCurrentContract(household, meter.id, today);
    return !meter.archived && contract !== undefined && isInForce(contract, today);
  });
  const meters = selectCostMeters(household, billedMeters);
  const balances = meters.flatMap(
    (meter) => findCurrentBilling(household, meter, today)?.statement.projection?.balance ?? [],
  );
  if (balances.length === 0) return null;
  return {
    balance: sumMoney(balances),
    contractCount: balances.length,
    pendingCount: meters.length - balances.length,
  };
}
