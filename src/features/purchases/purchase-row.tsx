import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import type { Purchase } from '../../domain/purchases/purchase';
import { formatPurchaseCost } from '../../i18n/format-fuel';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import { Icon, type IconSource } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PurchaseRowProps {
  meter: Meter;
  purchase: Purchase;
  icon?: IconSource;
  title: string;
  /** Stands opposite the title. */
  figure: ReactElement;
  /** Follows the date. */
  detail?: string;
  accessibilityHint: string;
  onPress: () => void;
}

export function PurchaseRow({
  meter,
  purchase,
  icon,
  title,
  figure,
  detail,
  ...touchable
}: PurchaseRowProps): ReactElement {
  const formatter = useFormatter();
  const cost = formatPurchaseCost(formatter, purchase, meter.unit);
  const details = [formatter.formatDate(purchase.purchasedAt), detail];
  return (
    <Touchable {...touchable} style={styles.row}>
      <Row justify="space-between" wrap style={styles.line}>
        <Row>
          {icon && <Icon source={icon} size={18} />}
          <Text variant="titleMedium">{title}</Text>
        </Row>
        {figure}
      </Row>
      <Row justify="space-between" wrap style={styles.line}>
        <Text tone="muted">{joinDetails(details)}</Text>
        {cost !== null && <Text tone="muted">{cost}</Text>}
      </Row>
      {purchase.note ? <Text numberOfLines={4}>{purchase.note}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  line: { rowGap: 0 },
});
