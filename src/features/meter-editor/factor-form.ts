import type { TFunction } from 'i18next';
import { array, object, type Schema } from 'yup';

import type { VirtualPreset } from '../../domain/meters/virtual-presets';
import { createFactor, type Factor } from '../../domain/meters/virtual-source';
import type { Formatter } from '../../i18n/formatter';
import { createDateSchema } from '../../ui/form/date-schema';
import {
  createNumberInput,
  createNumberSchema,
  getRequiredNumber,
  type NumberInput,
} from '../../ui/form/number-input';

export interface FactorValues extends Omit<Factor, 'value' | 'changes'> {
  value: NumberInput;
  changes: { from: string; value: NumberInput }[];
}

export function toFactorValues(factor: Factor, formatter: Formatter): FactorValues {
  return {
    ...factor,
    value: createNumberInput(factor.value, formatter),
    changes: factor.changes.map(({ from, value }) => ({
      from,
      value: createNumberInput(value, formatter),
    })),
  };
}

export function toFactor(values: FactorValues): Factor {
  return {
    ...values,
    name: values.name.trim(),
    value: getRequiredNumber(values.value),
    changes: values.changes.map(({ from, value }) => ({ from, value: getRequiredNumber(value) })),
  };
}

export function createPresetFactors(
  t: TFunction,
  source: VirtualPreset['sources'][number],
): Factor[] {
  return source.factors.map(({ name, value, isDivisor = false }) => ({
    ...createFactor(t(`virtualMeters.factorNames.${name}`), value),
    isDivisor,
  }));
}

export function createFactorsSchema(t: TFunction): Schema {
  const value = createNumberSchema(t, { isRequired: true, sign: 'positive' });
  const change = object({ from: createDateSchema(t, { isRequired: true }), value });
  return array(object({ value, changes: array(change) }));
}
