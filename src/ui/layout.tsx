import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './theme';
import { useIsWide } from './use-is-wide';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'lg', align, fill, style, ...props }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle = [styles.row, { justifyContent: justify }, wrap && styles.wrap, style];
  return <Column {...props} gap={gap} align={align} style={rowStyle} />;
}

/** Lays its children out in two columns in a wide window, and in one otherwise. */
export function ResponsiveGrid({ children }: { children: ReactNode }): ReactElement {
  const cellStyle = [styles.cell, useIsWide() && styles.halfCell];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '100%', padding: spacing.md / 2 },
  halfCell: { width: '50%' },
});
