import type { Contract } from './contract';
import type { Money } from './money';
import type { Projection } from './statement';

/** `bill` is for a contract without advances; `payout` and `repayment` are for feed-in. */
export type OutcomeType = 'refund' | 'extraPayment' | 'settled' | 'bill' | 'payout' | 'repayment';

/** A balance in the form that is shown: a direction in words, and an amount without a sign. */
export interface Outcome<Type extends OutcomeType = OutcomeType> {
  type: Type;
  amount: Money;
}

/** An inexact balance is rounded to whole currency units. */
export function classifyBalance(
  balance: Money,
  isExact: boolean,
): Outcome<'refund' | 'extraPayment' | 'settled'> {
  const amount = isExact ? Math.abs(balance) : Math.round(Math.abs(balance));
  if (amount === 0) return { type: 'settled', amount };
  return { type: balance > 0 ? 'refund' : 'extraPayment', amount };
}

export function classifyOutcome(
  contract: Contract,
  { balance, isFinal, advances }: Pick<Projection, 'balance' | 'isFinal' | 'advances'>,
): Outcome {
  const { type, amount } = classifyBalance(balance, isFinal);
  if (type === 'settled') return { type, amount };
  if (contract.isFeedIn) return { type: type === 'refund' ? 'payout' : 'repayment', amount };
  return { type: type === 'extraPayment' && advances.length === 0 ? 'bill' : type, amount };
}
