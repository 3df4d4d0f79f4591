import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateHouseholdBalance } from '../../domain/billing/household-balance';
import { classifyBalance } from '../../domain/billing/outcome';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useHousehold } from '../shell/store-context';
import { TONE_BY_OUTCOME } from './describe-billing';
import { useToday } from './use-today';

/** Shows what all running contracts together are expected to refund or to ask for. */
export function HouseholdBalanceCard({ onPress }: { onPress?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const total = calculateHouseholdBalance(useHousehold(), useToday());
  if (!total) return null;

  const { balance, contractCount, pendingCount } = total;
  const { type, amount } = classifyBalance(balance, false);
  const description =
    pendingCount > 0
      ? t('billing.household.partial', { contractCount, totalCount: contractCount + pendingCount })
      : t('billing.household.complete', { count: contractCount });
  return (
    <Card isList>
      <ListRow
        icon={Wallet}
        tone={TONE_BY_OUTCOME[type]}
        title={t(`billing.household.${type}`, { amount: formatMoney(amount, 0) })}
        description={description}
        onPress={onPress}
      />
    </Card>
  );
}
