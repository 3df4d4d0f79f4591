import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingPeriod } from '../../domain/billing/billing-periods';
import { getBilledUnit } from '../../domain/billing/contract-queries';
import { isUseEstimated } from '../../domain/billing/estimates';
import { getPaymentSign } from '../../domain/billing/price-spans';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Projection, Settlement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { FigureRow } from '../../ui/figure-row';
import { createPaidRow, createRunningBalanceRow, getDirection } from './bill-rows';
import { describeBalance, describeLikelyRange } from './describe-billing';

interface SettlementProps<Figures extends Settlement> {
  subject: BillingSubject;
  period: BillingPeriod;
  settlement: Figures;
}

export function ToDateCard(props: SettlementProps<Settlement>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDate(props.settlement.until);
  return (
    <SettlementCard {...props} title={t('billing.toDateTitle', { date })}>
      <FigureRow {...createRunningBalanceRow(t, formatter, props.settlement)} />
    </SettlementCard>
  );
}

export function ProjectionCard(props: SettlementProps<Projection>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { subject, settlement } = props;
  const range = describeLikelyRange(t, formatter, subject.contract, settlement);
  return (
    <SettlementCard
      {...props}
      title={
        settlement.isFinal
          ? t('billing.finalTitle')
          : t('billing.forecastTitle', { date: formatter.formatLocalDate(props.period.lastDay) })
      }
    >
      <FigureRow
        isTotal
        label={t('billing.balance')}
        value={describeBalance(t, formatter, subject.contract, settlement)}
        details={range ? [range] : []}
      />
    </SettlementCard>
  );
}

interface SettlementCardProps extends SettlementProps<Settlement> {
  title: string;
  /** The balance's row. */
  children: ReactNode;
}

function SettlementCard({
  title,
  subject,
  period,
  settlement,
  children,
}: SettlementCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatAmount, formatMoney } = formatter;
  const { household, meter, contract } = subject;
  const { bill, until } = settlement;
  const direction = getDirection(contract);
  const sign = getPaymentSign(contract);

  const useDetails = [
    ...(contract.conversion
      ? [t('billing.meterUse', { use: formatAmount(bill.meterUse, meter.unit) })]
      : []),
    ...(isUseEstimated(household, meter, { start: period.start, end: until })
      ? [t('billing.includesEstimate')]
      : []),
  ];
  return (
    <Section title={title}>
      <Card>
        <FigureRow
          label={t(`billing.${direction}.consumed`)}
          value={formatAmount(bill.quantity, getBilledUnit(contract, meter))}
          details={useDetails}
        />
        <FigureRow label={t(`billing.${direction}.cost`)} value={formatMoney(sign * bill.total)} />
        <FigureRow {...createPaidRow(t, formatter, contract, settlement)} />
        {children}
      </Card>
    </Section>
  );
}
