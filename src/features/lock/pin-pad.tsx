import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isValidPin, MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/lock/pin';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, spacing, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAnnouncement } from '../../ui/use-announcement';
import { useHardwareKeys } from './use-hardware-keys';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps {
  title: string;
  /** Replaces the dots while no digit is entered. */
  placeholder?: string;
  error?: string;
  submitLabel: string;
  disabled?: boolean;
  onSubmit: (pin: string) => void;
}

export function PinPad({
  title,
  placeholder,
  error,
  submitLabel,
  disabled,
  onSubmit,
}: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const padRef = useRef<View>(null);
  const [pin, setPin] = useState('');

  const appendDigit = (digit: string): void => {
    if (!disabled) setPin((digits) => (digits + digit).slice(0, MAX_PIN_LENGTH));
  };
  const deleteDigit = (): void => setPin((digits) => digits.slice(0, -1));
  const submitPin = (): void => {
    if (!isValidPin(pin)) return;
    setPin('');
    onSubmit(pin);
  };
  useHardwareKeys(padRef, { appendDigit, deleteDigit, submitPin });
  useAnnouncement(error);

  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => appendDigit(digit)}
      style={[styles.key, { backgroundColor: colors.surface }]}
    >
      <Text variant="headlineSmall" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <View ref={padRef} tabIndex={-1} style={styles.pad}>
      <Text role="heading" variant="titleLarge" style={styles.centered}>
        {title}
      </Text>
      <Column gap="sm" align="center" style={styles.status}>
        {placeholder && pin === '' ? (
          <Text variant="bodyLarge" tone="muted" style={styles.centered}>
            {placeholder}
          </Text>
        ) : (
          <PinDots digitCount={pin.length} />
        )}
        {error ? (
          <Text role="alert" tone="error" style={styles.centered}>
            {error}
          </Text>
        ) : null}
      </Column>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits}>{[...digits].map(renderDigitKey)}</Row>
      ))}
      <Row>
        <IconButton
          label={t('lock.deleteDigit')}
          icon={Delete}
          disabled={pin === ''}
          onPress={deleteDigit}
          style={styles.key}
        />
        {renderDigitKey('0')}
        <IconButton
          label={submitLabel}
          icon={ArrowRight}
          color={colors.onPrimary}
          disabled={!isValidPin(pin)}
          onPress={submitPin}
          style={[styles.key, { backgroundColor: colors.primary }]}
        />
      </Row>
    </View>
  );
}

/** Starts with the minimum number of dots, so that it does not reveal the PIN's length. */
function PinDots({ digitCount }: { digitCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const filled = { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('lock.digitsEntered', { count: digitCount })}
      gap="md"
      style={styles.dots}
    >
      {Array.from({ length: Math.max(digitCount, MIN_PIN_LENGTH) }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount ? filled : { borderColor: colors.outline }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: 300,
    alignSelf: 'center',
    gap: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  centered: { textAlign: 'center' },
  // Reserves a line for the error, so that the keys do not move.
  status: { minHeight: 68, paddingTop: spacing.sm },
  dots: { height: 24 },
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
  key: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
