import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Row } from '../layout';
import { Text } from '../text';
import { FONT_FAMILY, spacing, useAppTheme } from '../theme';
import { FieldFrame, useInputBoxStyle, type ValueFieldProps } from './field-frame';

export interface TextFieldProps
  extends ValueFieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** A unit, shown after the text. */
  suffix?: string;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  onBlur,
  suffix,
  isLarge,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(error);
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = error ? colors.error : colors.primary;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row
        style={[
          boxStyle,
          isFocused && { borderColor: focusColor, boxShadow: `0 0 0 1px ${focusColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...inputProps}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isLarge && styles.largeInput, { color: colors.onSurface }]}
        />
        {suffix ? (
          <Text variant="bodyLarge" tone="muted">
            {suffix}
          </Text>
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  largeInput: { fontSize: 32, fontWeight: '600', fontVariant: ['tabular-nums'], letterSpacing: 1 },
});
