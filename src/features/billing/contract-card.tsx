import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getBillingPeriod } from '../../domain/billing/billing-periods';
import type { CurrentBilling } from '../../domain/billing/household-balance';
import { getStatement } from '../../domain/billing/statement';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Card } from '../../ui/card';
import { MeterHeading } from '../../ui/card-headings';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openBilling } from './billing-routes';
import { CostBars } from './cost-bars';
import { describeBalance, describeOutlook, describeTerm } from './describe-billing';

export function ContractCard({ billing }: { billing: CurrentBilling }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { meter, contract, statement } = billing;
  const outlook = describeOutlook(t, formatter, contract, statement);
  return (
    <Card isList style={styles.card}>
      <Touchable style={styles.content} onPress={() => openBilling(contract.id)}>
        <MeterHeading
          meter={meter}
          title={meter.name}
          subtitle={joinDetails([contract.name, describeTerm(t, formatter, contract)])}
          trailing={<Icon source={ChevronRight} size={18} tone="muted" />}
        />
        <Text variant="titleMedium" tone={outlook.tone}>
          {outlook.text}
        </Text>
        {statement.projection && <CostBars subject={billing} projection={statement.projection} />}
        {statement.period.index > 0 && <PreviousBalance billing={billing} />}
      </Touchable>
    </Card>
  );
}

/** The previous period's bill arrives weeks into the current one. */
function PreviousBalance({ billing }: { billing: CurrentBilling }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { contract, statement } = billing;
  const period = getBillingPeriod(contract, statement.period.index - 1, formatter.timeZone);
  const { projection, toDate } = getStatement(billing, period);
  if (!projection || !toDate) return null;
  const text = t('billing.previousBalance', {
    balance: describeBalance(t, formatter, contract, projection),
  });
  return <Text tone="muted">{projection.isFinal ? text : t('billing.estimated', { text })}</Text>;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
});
