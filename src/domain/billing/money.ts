import Big from 'big.js';

/** An amount in the household's currency, rounded to the cent. */
export type Money = number;

/** Interpolated quantities are doubles, whose error lies far beyond this many decimals. */
const SIGNIFICANT_DECIMALS = 8;

/** Rounds halves away from zero, also where a double holds 542.875 as 542.87499999999. */
export function roundMoney(amount: Big | number): Money {
  // Adding 0 turns -0 into 0.
  return new Big(amount).round(SIGNIFICANT_DECIMALS).round(2, Big.roundHalfUp).toNumber() + 0;
}

export function sumMoney(amounts: readonly Money[]): Money {
  return roundMoney(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));
}
