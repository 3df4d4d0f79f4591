import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { useMeterColors } from './meter-colors';

/** A year of heating, as shares of the highest month. */
const BAR_SHARES = [1, 0.9, 0.74, 0.52, 0.34, 0.22, 0.18, 0.2, 0.32, 0.55, 0.78, 0.94];

/** A decorative bar chart in a meter's color. */
export function SampleBars({ color, height }: { color: string; height: number }): ReactElement {
  const backgroundColor = useMeterColors(color).mark;
  return (
    <Row aria-hidden gap="none" align="flex-end" justify="space-between">
      {BAR_SHARES.map((share, index) => (
        <View key={index} style={[styles.bar, { height: share * height, backgroundColor }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '6%', borderRadius: 2 },
});
