import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './icon';
import { getToneColor, Text, type Tone } from './text';
import { radius, spacing, TOUCH_TARGET, useAppTheme, type AppTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'floating';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconSource;
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

function getAppearance(
  { colors }: AppTheme,
  variant: ButtonVariant,
): { tone: Tone; style?: ViewStyle } {
  switch (variant) {
    case 'primary':
      return { tone: 'inverse', style: { backgroundColor: colors.primary } };
    case 'floating':
      return { tone: 'inverse', style: { ...styles.floating, backgroundColor: colors.primary } };
    case 'secondary':
      return { tone: 'normal', style: { backgroundColor: colors.surfaceVariant } };
    case 'destructive':
      return { tone: 'error', style: { backgroundColor: colors.errorContainer } };
    case 'text':
      return { tone: 'normal' };
  }
}

/** Paper's Button truncates its label to one line, which cuts off German and large text. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useAppTheme();
  const { tone, style: variantStyle } = getAppearance(theme, variant);
  return (
    <Touchable
      {...props}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getToneColor(theme, tone)} />}
      {icon && !isBusy && <Icon source={icon} size={20} tone={tone} />}
      <Text variant="labelLarge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Spoken by screen readers. */
  label: string;
  icon: IconSource;
  color?: string;
}

export function IconButton({ label, icon, color, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon source={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  floating: {
    minHeight: 56,
    borderRadius: radius.card,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
  },
  label: { fontSize: 15, textAlign: 'center' },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
});
