import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { radius, spacing, useAppTheme } from './theme';

interface CardProps extends ViewProps {
  /** Removes the padding, for rows that bring their own. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps): ReactElement {
  const backgroundColor = useAppTheme().colors.surface;
  return (
    <View {...props} style={[styles.card, !isList && styles.padded, { backgroundColor }, style]} />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" style={styles.sectionHeader}>
        <Text role="heading" aria-level={2} variant="titleSmall" tone="muted">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  sectionHeader: { paddingLeft: spacing.xs },
});
