import { rollups } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillingPeriod } from '../../domain/billing/billing-periods';
import { getBilledUnit } from '../../domain/billing/contract-queries';
import { isUseEstimated } from '../../domain/billing/estimates';
import { classifyBalance } from '../../domain/billing/outcome';
import { getPaymentSign } from '../../domain/billing/price-spans';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Projection, Settlement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { Card, Section } from '../../ui/card';
import { getDirection } from './bill-rows';
import { describeBalance } from './describe-billing';
import { FigureRow } from './figure-row';

interface SettlementProps<Figures extends Settlement> {
  subject: BillingSubject;
  period: BillingPeriod;
  settlement: Figures;
}

export function ToDateCard(props: SettlementProps<Settlement>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const { until, balance } = props.settlement;
  const { type, amount } = classifyBalance(balance, true);
  return (
    <SettlementCard {...props} title={t('billing.toDateTitle', { date: formatDate(until) })}>
      <FigureRow
        isTotal
        label={t('billing.balance')}
        value={t(`billing.runningBalance.${type}`, { amount: formatMoney(amount) })}
      />
    </SettlementCard>
  );
}

export function ProjectionCard(props: SettlementProps<Projection>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { subject, settlement } = props;
  const [expected, low, high] = [
    settlement.balance,
    settlement.lowBalance,
    settlement.highBalance,
  ].map((balance) => describeBalance(t, formatter, subject.contract, { ...settlement, balance }));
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
        value={expected}
        details={low === high ? [] : [t('billing.range', { low, high })]}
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
  const { formatAmount, formatMoney } = useFormatter();
  const { household, meter, contract } = subject;
  const { bill, advances, paid, until } = settlement;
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
  const advanceTerms = rollups(
    advances,
    (group) => group.length,
    (advance) => advance.amount,
  ).map(([amount, count]) => `${count} × ${formatMoney(amount)}`);
  return (
    <Section title={title}>
      <Card>
        <FigureRow
          label={t(`billing.${direction}.consumed`)}
          value={formatAmount(bill.quantity, getBilledUnit(contract, meter))}
          details={useDetails}
        />
        <FigureRow label={t(`billing.${direction}.cost`)} value={formatMoney(sign * bill.total)} />
        <FigureRow
          label={t(`billing.${direction}.paid`)}
          value={formatMoney(sign * paid)}
          details={advances.length > 0 ? [advanceTerms.join(' + ')] : []}
        />
        {children}
      </Card>
    </Section>
  );
}
