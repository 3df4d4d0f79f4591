import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing, useAppTheme } from '../../ui/theme';

export function ProgressStep({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Column role="status" align="center" fill style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="bodyLarge" tone="muted" style={styles.progressMessage}>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', padding: spacing.xl },
  progressMessage: { textAlign: 'center' },
});
