import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAwaitedBalance } from '../../domain/billing/awaited-balance';
import {
  calculateHouseholdBalance,
  type HouseholdBalance,
} from '../../domain/billing/household-balance';
import type { Money } from '../../domain/billing/money';
import { classifyBalance } from '../../domain/billing/outcome';
import { useFormatter } from '../../i18n/formatter-context';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useHousehold } from '../shell/store-context';
import { useToday } from '../shell/use-today';
import { TONE_BY_OUTCOME } from './describe-billing';

interface PressProps {
  onPress?: () => void;
}

/** Shows what the bills of periods that have just ended, and of the running ones, will come to. */
export function HouseholdBalanceCard({ onPress }: PressProps): ReactElement | null {
  const household = useHousehold();
  const today = useToday();
  const awaitedBalance = calculateAwaitedBalance(household, today);
  const total = calculateHouseholdBalance(household, today);
  if (awaitedBalance === null && !total) return null;
  return (
    <Card isList>
      {awaitedBalance !== null && <AwaitedBalanceRow balance={awaitedBalance} onPress={onPress} />}
      {total && <ExpectedBalanceRow {...total} onPress={onPress} />}
    </Card>
  );
}

function AwaitedBalanceRow({ balance, onPress }: PressProps & { balance: Money }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { type, amount } = classifyBalance(balance, false);
  return (
    <ListRow
      icon={ReceiptText}
      tone={TONE_BY_OUTCOME[type]}
      title={t(`billing.awaited.${type}`, { amount: formatMoney(amount, 0) })}
      description={t('billing.awaited.description')}
      onPress={onPress}
    />
  );
}

function ExpectedBalanceRow({
  balance,
  contractCount,
  pendingCount,
  onPress,
}: PressProps & HouseholdBalance): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { type, amount } = classifyBalance(balance, false);
  const description =
    pendingCount > 0
      ? t('billing.household.partial', { contractCount, totalCount: contractCount + pendingCount })
      : t('billing.household.complete', { count: contractCount });
  return (
    <ListRow
      icon={Wallet}
      tone={TONE_BY_OUTCOME[type]}
      title={t(`billing.household.${type}`, { amount: formatMoney(amount, 0) })}
      description={description}
      onPress={onPress}
    />
  );
}
