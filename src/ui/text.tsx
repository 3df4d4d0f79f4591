import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAppTheme, type AppTheme } from './theme';

const COLOR_BY_TONE = {
  normal: 'onSurface',
  muted: 'onSurfaceVariant',
  positive: 'positive',
  warning: 'warning',
  error: 'error',
  inverse: 'onPrimary',
} as const;

export type Tone = keyof typeof COLOR_BY_TONE;

export function getToneColor(theme: AppTheme, tone: Tone): string {
  return theme.colors[COLOR_BY_TONE[tone]];
}

interface TextProps extends NativeTextProps {
  variant?: Exclude<`${keyof AppTheme['fonts']}`, 'default'>;
  tone?: Tone;
}

export function Text({
  variant = 'bodyMedium',
  tone = 'normal',
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useAppTheme();
  const color = getToneColor(theme, tone);
  return <NativeText {...props} style={[styles.text, theme.fonts[variant], { color }, style]} />;
}

const styles = StyleSheet.create({
  // Without minWidth, a browser lets a long word overflow its row. A phone breaks the word.
  text: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
});
