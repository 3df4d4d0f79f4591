import type { ReactElement } from 'react';

import { FONT_FAMILY, useAppTheme } from '../theme';
import type { DateTimeFieldProps } from './date-time-field';
import { FieldFrame, useInputBoxStyle } from './field-frame';

export function DateTimeField({
  mode,
  value,
  onChange,
  label,
  hint,
  error,
}: DateTimeFieldProps): ReactElement {
  const theme = useAppTheme();
  const boxStyle = useInputBoxStyle(error);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={error !== undefined}
        // Without a maximum, the year takes six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          ...boxStyle,
          width: '100%',
          boxSizing: 'border-box',
          borderStyle: 'solid',
          fontFamily: FONT_FAMILY,
          fontSize: 16,
          color: theme.colors.onSurface,
          colorScheme: theme.dark ? 'dark' : 'light',
        }}
      />
    </FieldFrame>
  );
}
