import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useAppTheme } from '../../ui/theme';
import type { BillRow } from './bill-rows';

/** A label with its figure, which a screen reader speaks as one. */
export function FigureRow({ label, details = [], value, isTotal }: BillRow): ReactElement {
  const borderTopColor = useAppTheme().colors.outlineVariant;
  const variant = isTotal ? 'titleMedium' : 'bodyLarge';
  return (
    <Column
      accessible
      role="group"
      aria-label={[label, value, ...details].join(', ')}
      gap="none"
      style={isTotal && [styles.total, { borderTopColor }]}
    >
      <Row wrap align="baseline" style={styles.figures}>
        <Text variant={variant}>{label}</Text>
        <Text variant={variant} style={styles.value}>
          {value}
        </Text>
      </Row>
      {details.map((detail) => (
        <Text key={detail} tone="muted">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, paddingTop: spacing.md },
  figures: { rowGap: 0 },
  value: { flexGrow: 1, textAlign: 'right' },
});
