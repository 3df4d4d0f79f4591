import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '../../ui/empty-state';

/** Replaces a viewfinder, whose screen does not scroll by itself. */
export function StepMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
