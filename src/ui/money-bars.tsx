import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Money } from '../domain/billing/money';
import { useFormatter } from '../i18n/formatter-context';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, spacing } from './theme';

interface MoneyBar {
  label: string;
  /** Null while it is unknown. */
  amount: Money | null;
  backgroundColor: string;
}

/** Draws amounts to one scale, each with its label and its rounded value. */
export function MoneyBars({ bars }: { bars: readonly MoneyBar[] }): ReactElement {
  const { formatMoney } = useFormatter();
  const lengths = bars.map(({ amount }) => Math.max(0, amount ?? 0));
  const maxLength = Math.max(1, ...lengths);
  return (
    <Column gap="sm">
      {bars.map(({ label, amount, backgroundColor }, index) => (
        <Column key={label} gap="xs">
          <Row justify="space-between">
            <Text tone="muted">{label}</Text>
            <Text>{amount === null ? '–' : formatMoney(amount, 0)}</Text>
          </Row>
          <View
            style={[
              styles.bar,
              { backgroundColor, width: `${(100 * lengths[index]) / maxLength}%` },
            ]}
          />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.wheel },
});
