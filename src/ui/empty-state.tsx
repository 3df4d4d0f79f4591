import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, spacing, useAppTheme } from './theme';

interface EmptyStateProps {
  icon?: IconSource;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <Column gap="xl" style={styles.container}>
      <Column gap="md" align="center">
        {illustration}
        {icon && (
          <View style={[styles.badge, { backgroundColor }]}>
            <Icon source={icon} size={32} />
          </View>
        )}
        <Text role="heading" aria-level={2} variant="titleLarge" style={styles.centered}>
          {title}
        </Text>
        <Text variant="bodyLarge" tone="muted" style={styles.centered}>
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  badge: { padding: spacing.lg, borderRadius: radius.sheet },
  centered: { textAlign: 'center' },
});
