import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBilledUnit } from '../../domain/billing/contract-queries';
import { getPaymentSign } from '../../domain/billing/price-spans';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import { compareOffer, projectPresentContract } from '../../domain/offers/compare-offer';
import type { OfferTerms } from '../../domain/offers/offer';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { useMeterColors } from '../../ui/meter-colors';
import { MoneyBars } from '../../ui/money-bars';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAppTheme } from '../../ui/theme';
import { useToday } from '../shell/use-today';
import { describeAdvantage, type Verdict } from './describe-advantage';

interface ComparisonCardProps {
  subject: BillingSubject;
  /** Null while the typed prices are incomplete or invalid. */
  terms: OfferTerms | null;
}

export function ComparisonCard({ subject, terms }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, fonts } = useAppTheme();
  const { meter, contract } = subject;
  const { mark } = useMeterColors(meter.color);
  const today = useToday();
  const present = projectPresentContract(subject, today);
  if (!present) return <Notice title={t('offers.tooEarly')} message={t('billing.tooEarlyHint')} />;

  const comparison = terms && compareOffer(subject, terms, today);
  const verdict: Verdict = comparison
    ? describeAdvantage(t, formatter, contract, comparison.advantage)
    : { text: t('offers.prompt'), tone: 'normal' };
  const advantageWithoutBonus = comparison?.advantageWithoutBonus ?? null;
  const sign = getPaymentSign(contract);
  const bars = [
    {
      label: t('offers.presentContract'),
      amount: sign * present.cost,
      backgroundColor: colors.outline,
    },
    {
      label: t('offers.offer'),
      amount: comparison && sign * comparison.offerCost,
      backgroundColor: mark,
    },
  ];
  const quantity = formatter.formatAmount(present.quantity, getBilledUnit(contract, meter));
  return (
    <Card>
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="titleLarge"
        tone={verdict.tone}
        // Two lines, so that the fields below do not move while a price is typed.
        style={{ minHeight: 2 * fonts.titleLarge.lineHeight }}
      >
        {verdict.text}
      </Text>
      <MoneyBars bars={bars} />
      {advantageWithoutBonus !== null && (
        <Text>
          {t('offers.withoutBonus', {
            verdict: describeAdvantage(t, formatter, contract, advantageWithoutBonus).text,
          })}
        </Text>
      )}
      <Text tone="muted">{t('offers.basis', { quantity })}</Text>
    </Card>
  );
}
