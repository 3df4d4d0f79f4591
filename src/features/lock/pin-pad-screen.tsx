import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/screen';

export function PinPadScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen title={title}>
      <View style={styles.centered}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
