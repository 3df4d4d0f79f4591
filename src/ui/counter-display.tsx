import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Meter } from '../domain/meters/meter';
import { toDecimalString, type Micros } from '../domain/numbers/micros';
import { useFormatter } from '../i18n/formatter-context';
import { Row } from './layout';
import { useMeterColors } from './meter-colors';
import { Text } from './text';
import { radius, spacing, useAppTheme } from './theme';

const FONT_SIZES = { medium: 20, large: 26 };

interface CounterDisplayProps {
  meter: Pick<Meter, 'color' | 'decimals' | 'wholeDigits' | 'unit'>;
  valueMicros: Micros;
  size?: keyof typeof FONT_SIZES;
}

/** Draws a reading as the wheels of a counter. */
export function CounterDisplay({
  meter,
  valueMicros,
  size = 'medium',
}: CounterDisplayProps): ReactElement {
  const { colors } = useAppTheme();
  const { container, onContainer } = useMeterColors(meter.color);
  const formatter = useFormatter();
  const [whole, fraction = ''] = toDecimalString(Math.abs(valueMicros)).split('.');
  const wholeDigits = (valueMicros < 0 ? '−' : '') + whole.padStart(meter.wholeDigits ?? 0, '0');
  const fractionDigits = fraction.padEnd(meter.decimals, '0');

  const fontSize = FONT_SIZES[size];
  const renderWheels = (digits: string, backgroundColor: string, color: string): ReactElement[] =>
    [...digits].map((digit, index) => (
      <View key={index} style={[styles.wheel, { backgroundColor }]}>
        <Text
          variant="titleLarge"
          maxFontSizeMultiplier={1.3}
          style={{ color, fontSize, lineHeight: fontSize * 1.6 }}
        >
          {digit}
        </Text>
      </View>
    ));

  return (
    <Row
      accessible
      role="img"
      aria-label={formatter.formatReading(valueMicros, meter)}
      wrap
      style={styles.counter}
    >
      {renderWheels(wholeDigits, colors.wheel, colors.onWheel)}
      {fractionDigits ? (
        <Text variant="titleLarge" style={styles.decimalMark}>
          {formatter.decimalMark}
        </Text>
      ) : null}
      {renderWheels(fractionDigits, container, onContainer)}
      <Text variant="titleSmall" tone="muted" style={styles.unit}>
        {meter.unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { gap: 2, flexShrink: 1 },
  wheel: { paddingHorizontal: spacing.xs, borderRadius: radius.wheel },
  decimalMark: { alignSelf: 'flex-end' },
  unit: { marginLeft: spacing.xs },
});
