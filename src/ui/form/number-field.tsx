import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { isPlainNotation, parseTypedNumber } from '../../domain/numbers/parse-typed-number';
import { useFormatter } from '../../i18n/formatter-context';
import { joinDetails } from '../../i18n/join-details';
import type { ValueFieldProps } from './field-frame';
import type { NumberInput } from './number-input';
import { TextField, type TextFieldProps } from './text-field';

const MAX_NUMBER_LENGTH = 24;

// The decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

export interface NumberFieldProps
  extends ValueFieldProps<NumberInput>, Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Together with `referenceValue`, decides how `1.234` is read. */
  expectedDecimals: number;
  referenceValue?: number;
  isSigned?: boolean;
}

/** Accepts German and English notation, and shows how it parsed text that is not plain. */
export function NumberField({
  value: input,
  onChange,
  expectedDecimals,
  referenceValue,
  isSigned,
  hint,
  ...props
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hints = { decimalMark: formatter.decimalMark, expectedDecimals, referenceValue };
  const interpretation =
    input.value !== null && !isPlainNotation(input.text, formatter.decimalMark)
      ? t('form.numberReadAs', { number: formatter.formatUnambiguousNumber(input.value) })
      : undefined;
  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoComplete="off"
      maxLength={MAX_NUMBER_LENGTH}
      {...props}
      hint={joinDetails([interpretation, hint])}
      value={input.text}
      onChange={(text) => onChange({ text, value: parseTypedNumber(text, hints) })}
    />
  );
}
