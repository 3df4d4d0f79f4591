import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../layout';
import { spacing } from '../theme';

interface FieldsWithActionProps {
  /** A control that stands beside the first field's input. */
  action: ReactNode;
  children: ReactNode;
}

export function FieldsWithAction({ action, children }: FieldsWithActionProps): ReactElement {
  return (
    <Row align="flex-start">
      <Column gap="sm" fill>
        {children}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the control with the input below the field's label.
  action: { marginTop: spacing.xl },
});
