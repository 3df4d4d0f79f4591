import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../layout';
import { Text } from '../text';
import { radius, spacing, useAppTheme } from '../theme';
import type { ChartGeometry } from './chart-geometry';
import { describeCell, type ValueRow } from './describe-chart';

const RULE_WIDTH = 1.5;

interface ChartTooltipProps {
  row: ValueRow;
  x: number;
  geometry: ChartGeometry;
}

/** A rule at `x`, and the values on the side that has more room. */
export function ChartTooltip({ row, x, geometry }: ChartTooltipProps): ReactElement {
  const backgroundColor = useAppTheme().colors.primary;
  const { width, plotArea } = geometry;
  const cells = row.cells.filter((cell) => cell.text !== null);
  const rule = { left: x - RULE_WIDTH / 2, height: plotArea.y + plotArea.height, backgroundColor };
  return (
    <View aria-hidden style={styles.overlay}>
      <View style={[styles.rule, rule]} />
      <Row gap="none" style={x > width / 2 && styles.reversed}>
        <View style={[styles.spacer, { width: Math.min(x, width - x) + spacing.sm }]} />
        <Column gap="none" style={[styles.box, { backgroundColor }]}>
          <Text variant="bodySmall" tone="inverse">
            {row.title}
          </Text>
          {cells.map((cell, index) => (
            <Row key={index} gap="md" justify="space-between">
              {row.cells.length > 1 && (
                <Text variant="bodySmall" tone="inverse" numberOfLines={1}>
                  {cell.label}
                </Text>
              )}
              <Text variant={row.cells.length > 1 ? 'titleSmall' : 'titleMedium'} tone="inverse">
                {describeCell(cell)}
              </Text>
            </Row>
          ))}
          {row.note && (
            <Text variant="bodySmall" tone="inverse">
              {row.note}
            </Text>
          )}
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  rule: { position: 'absolute', width: RULE_WIDTH },
  reversed: { flexDirection: 'row-reverse' },
  spacer: { flexShrink: 1 },
  box: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
