import type { TFunction } from 'i18next';

import type { Contract } from '../../domain/billing/contract';
import type { Money } from '../../domain/billing/money';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../../ui/text';
import { getDirection } from '../billing/bill-rows';

export interface Verdict {
  text: string;
  tone: Tone;
}

/** Rounds to whole currency units, because `advantage` rests on a forecast. */
export function describeAdvantage(
  t: TFunction,
  formatter: Formatter,
  contract: Contract,
  advantage: Money,
): Verdict {
  const amount = Math.round(Math.abs(advantage));
  if (amount === 0) return { text: t('offers.same'), tone: 'normal' };
  return {
    text: t(`offers.${getDirection(contract)}.${advantage > 0 ? 'better' : 'worse'}`, {
      amount: formatter.formatMoney(amount, 0),
    }),
    tone: advantage > 0 ? 'positive' : 'warning',
  };
}
