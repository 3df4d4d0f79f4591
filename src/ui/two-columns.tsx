import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { useIsWide } from './use-is-wide';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two stacks of independent height: side by side in a wide window, otherwise one below the other. */
export function TwoColumns({ first, second }: TwoColumnsProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Column style={isWide && styles.sideBySide}>
      <Column fill={isWide}>{first}</Column>
      <Column fill={isWide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
