import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { spacing, useAppTheme } from './theme';

/** A label with its formatted value, for a screen or a PDF table. */
export interface LabeledFigure {
  label: string;
  details?: string[];
  value: string;
  isTotal?: boolean;
}

/** A label with its figure, which a screen reader speaks as one. */
export function FigureRow({ label, details = [], value, isTotal }: LabeledFigure): ReactElement {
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
