import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from '../icon';
import { Text } from '../text';
import { spacing } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './field-frame';

interface PickerButtonProps extends FieldProps {
  text: string;
  icon: IconSource;
  leading?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  text,
  icon,
  leading,
  disabled,
  onPress,
  ...field
}: PickerButtonProps): ReactElement {
  const boxStyle = useInputBoxStyle(field.error);
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        accessibilityHint={field.error ?? field.hint}
        disabled={disabled}
        onPress={onPress}
        style={[boxStyle, styles.button]}
      >
        {leading}
        <Text variant="bodyLarge" style={styles.text}>
          {text}
        </Text>
        <Icon source={icon} size={18} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
