import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Meter } from '../../domain/meters/meter';
import { Row } from '../../ui/layout';
import { useAppTheme } from '../../ui/theme';

interface RoundProgressProps {
  meters: readonly Meter[];
  currentIndex: number;
}

/** Decorative: the screen's subtitle states the position. */
export function RoundProgress({ meters, currentIndex }: RoundProgressProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row aria-hidden gap="xs">
      {meters.map(({ id, color }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            { backgroundColor: index <= currentIndex ? color : colors.outlineVariant },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
