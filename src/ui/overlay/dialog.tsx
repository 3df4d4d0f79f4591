import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '../layout';
import { Text } from '../text';
import { spacing } from '../theme';
import { Panel } from './panel';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** Stacked from top to bottom, the main one first. */
  buttons: ReactNode;
  children?: ReactNode;
}

/** Visible while it is mounted. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactElement {
  return (
    <Panel label={title} position="center" onDismiss={onDismiss}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {title}
        </Text>
        {children}
        <Column gap="sm">{buttons}</Column>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.lg },
});
