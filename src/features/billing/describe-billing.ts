import type { TFunction } from 'i18next';

import type { Contract } from '../../domain/billing/contract';
import { sumMoney } from '../../domain/billing/money';
import { classifyOutcome, type OutcomeType } from '../../domain/billing/outcome';
import type { MeterSavings } from '../../domain/billing/savings';
import type { Projection, Statement } from '../../domain/billing/statement';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../../ui/text';

export const TONE_BY_OUTCOME: Record<OutcomeType, Tone> = {
  refund: 'positive',
  payout: 'positive',
  extraPayment: 'warning',
  repayment: 'warning',
  settled: 'normal',
  bill: 'normal',
};

/** Returns the sentence that says what to expect from the bill, and when. */
export function describeOutlook(
  t: TFunction,
  formatter: Formatter,
  contract: Contract,
  { period, projection }: Statement,
): { text: string; tone: Tone } {
  if (!projection) return { text: t('billing.tooEarly'), tone: 'normal' };
  const { type, amount } = classifyOutcome(contract, projection);
  const text = t(`billing.${projection.isFinal ? 'finalOutlook' : 'expectedOutlook'}.${type}`, {
    amount: formatter.formatMoney(amount, projection.isFinal ? 2 : 0),
    month: formatter.formatDate(period.end, 'monthYear'),
  });
  return { text, tone: TONE_BY_OUTCOME[type] };
}

/** Returns a short phrase such as "€60.00 refund". */
export function describeBalance(
  t: TFunction,
  formatter: Formatter,
  contract: Contract,
  projection: Pick<Projection, 'balance' | 'isFinal' | 'advances'>,
): string {
  const { type, amount } = classifyOutcome(contract, projection);
  return t(`billing.outcome.${type}`, {
    amount: formatter.formatMoney(amount, projection.isFinal ? 2 : 0),
  });
}

/** Returns null if both ends round to the same. An outcome that they share is named once. */
export function describeLikelyRange(
  t: TFunction,
  formatter: Formatter,
  contract: Contract,
  projection: Pick<Projection, 'lowBalance' | 'highBalance' | 'isFinal' | 'advances'>,
): string | null {
  const [low, high] = [projection.lowBalance, projection.highBalance].map((balance) => ({
    ...classifyOutcome(contract, { ...projection, balance }),
    text: describeBalance(t, formatter, contract, { ...projection, balance }),
  }));
  if (low.text === high.text) return null;
  if (low.type !== high.type) return t('billing.range', { low: low.text, high: high.text });
  const [smaller, larger] = low.amount < high.amount ? [low, high] : [high, low];
  return t('billing.range', { low: formatter.formatMoney(smaller.amount, 0), high: larger.text });
}

export function describeTerm(
  t: TFunction,
  formatter: Formatter,
  { startsOn, endsOn }: Contract,
): string {
  const start = formatter.formatLocalDate(startsOn);
  return endsOn === null
    ? t('contracts.openTerm', { start })
    : t('contracts.term', { start, end: formatter.formatLocalDate(endsOn) });
}

export function describeSavings(
  t: TFunction,
  formatter: Formatter,
  savings: readonly MeterSavings[],
): string {
  const total = Math.round(sumMoney(savings.map(({ potential }) => potential)));
  return total > 0
    ? t('savings.total', { amount: formatter.formatMoney(total, 0) })
    : t('savings.none');
}
