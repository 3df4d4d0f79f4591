import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout';
import { Text } from '../text';
import { radius, spacing, TOUCH_TARGET, useAppTheme } from '../theme';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  /** Shown below the field unless there is an error. */
  hint?: string;
  error?: string;
}

export interface ValueFieldProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="assertive" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text tone="muted">{hint}</Text> : null}
    </Column>
  );
}

interface InputBoxStyle {
  minHeight: number;
  paddingLeft: number;
  paddingRight: number;
  borderWidth: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
}

/** Uses only properties that are valid both in React Native and in CSS. */
export function useInputBoxStyle(error: string | undefined): InputBoxStyle {
  const { colors } = useAppTheme();
  return {
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.error : colors.outline,
    backgroundColor: colors.surface,
  };
}
