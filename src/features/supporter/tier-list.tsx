import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SUPPORTER_TIERS, type SupporterTier, type TierPrice } from '../../cloud/supporter-store';
import { useFormatter } from '../../i18n/formatter-context';
import { createNumberFormatter } from '../../i18n/number-formatter';
import { Card, Section } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import type { StoreActions } from './use-store-actions';

const BADGE_SIZE = 44;
const SMALLEST_HEART_SIZE = 12;
const HEART_SIZE_STEP = 3;

interface TierListProps {
  prices: TierPrice[];
  /** A subscriber changes tier at the store, so the rows then only inform. */
  paidTier: SupporterTier | null;
  actions: StoreActions;
}

export function TierList({ prices, ...rowProps }: TierListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('supporter.tiers')}>
      <Card isList>
        {prices.map((price) => (
          <TierRow key={price.tier} price={price} {...rowProps} />
        ))}
      </Card>
      <Text variant="bodySmall" tone="muted" style={styles.terms}>
        {t('supporter.terms')}
      </Text>
    </Section>
  );
}

function TierRow({
  price: { tier, amount, currency },
  paidTier,
  actions,
}: Omit<TierListProps, 'prices'> & { price: TierPrice }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const price = createNumberFormatter(useFormatter().locale, currency).formatMoney(amount);
  const isCurrent = tier === paidTier;
  const content = {
    leading: <TierBadge tier={tier} isCurrent={isCurrent} />,
    title: t('supporter.tierName', { tier }),
    description: t('supporter.monthlyPrice', { price }),
  };
  if (paidTier) {
    const label = <Text variant="labelLarge">{t('supporter.currentTier')}</Text>;
    return <ListRow {...content} trailing={isCurrent && label} />;
  }
  const spinner = <ActivityIndicator aria-hidden color={colors.onSurface} />;
  return (
    <ListRow
      {...content}
      trailing={actions.pendingAction === tier ? spinner : undefined}
      disabled={actions.pendingAction !== null}
      onPress={() => actions.runAction(tier)}
    />
  );
}

function TierBadge({ tier, isCurrent }: { tier: SupporterTier; isCurrent: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const size = SMALLEST_HEART_SIZE + HEART_SIZE_STEP * SUPPORTER_TIERS.indexOf(tier);
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isCurrent ? colors.primary : colors.surfaceVariant },
      ]}
    >
      <Icon source={Heart} size={size} tone={isCurrent ? 'inverse' : 'normal'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  terms: { paddingHorizontal: spacing.xs },
});
