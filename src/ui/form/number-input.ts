import type { TFunction } from 'i18next';
import { mixed, type MixedSchema } from 'yup';

import { MAX_WHOLE_DIGITS, type DecimalString } from '../../domain/numbers/micros';
import type { Formatter } from '../../i18n/formatter';

/** The state of a number field. `value` is null while `text` is empty or not a number. */
export interface NumberInput {
  text: string;
  value: DecimalString | null;
}

export const EMPTY_NUMBER_INPUT: NumberInput = { text: '', value: null };

export function createNumberInput(value: DecimalString | null, formatter: Formatter): NumberInput {
  return { text: value?.replace('.', formatter.decimalMark) ?? '', value };
}

/** For inputs that `createNumberSchema` has validated as required. */
export function getRequiredNumber(input: NumberInput): DecimalString {
  if (input.value === null) throw new Error(`Required number input "${input.text}" has no value`);
  return input.value;
}

export interface NumberRule {
  isRequired?: boolean;
  /** Defaults to `nonNegative`. */
  sign?: 'any' | 'nonNegative' | 'positive';
}

function findNumberError(
  t: TFunction,
  { text, value }: NumberInput,
  rule: NumberRule,
): string | null {
  if (text.trim() === '') return rule.isRequired ? t('form.numberRequired') : null;
  if (value === null) return t('form.numberInvalid');
  const number = Number(value);
  if (Math.abs(number) >= 10 ** MAX_WHOLE_DIGITS)
    return t('form.numberTooLarge', { digits: MAX_WHOLE_DIGITS });
  if (rule.sign === 'positive' && number <= 0) return t('form.numberNotPositive');
  if (rule.sign !== 'any' && number < 0) return t('form.numberNegative');
  return null;
}

export function createNumberSchema(t: TFunction, rule: NumberRule = {}): MixedSchema<NumberInput> {
  return mixed<NumberInput>()
    .defined()
    .test('number', (input, context) => {
      const message = findNumberError(t, input, rule);
      return message === null || context.createError({ message });
    });
}
