import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaymentSign } from '../../domain/billing/price-spans';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Projection } from '../../domain/billing/statement';
import { useMeterColors } from '../../ui/meter-colors';
import { MoneyBars } from '../../ui/money-bars';
import { useAppTheme } from '../../ui/theme';
import { getDirection } from './bill-rows';

interface CostBarsProps {
  subject: BillingSubject;
  projection: Projection;
}

/** Compares a period's cost with its advances. The difference in length is the balance. */
export function CostBars({
  subject: { meter, contract },
  projection,
}: CostBarsProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const meterColors = useMeterColors(meter.color);
  const direction = getDirection(contract);
  const cost = getPaymentSign(contract) * projection.bill.total;
  const paid = getPaymentSign(contract) * projection.paid;
  if (cost <= 0 || paid <= 0) return null;

  const bars = [
    {
      label: t(`billing.${direction}.${projection.isFinal ? 'cost' : 'expectedCost'}`),
      amount: cost,
      backgroundColor: meterColors.mark,
    },
    { label: t('billing.advances'), amount: paid, backgroundColor: colors.outline },
  ];
  return <MoneyBars bars={bars} />;
}
