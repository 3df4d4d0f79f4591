import type { TFunction } from 'i18next';
import { array, object, string, type Schema } from 'yup';

import type { Meter } from '../../domain/meters/meter';
import type { VirtualPreset } from '../../domain/meters/virtual-presets';
import {
  createFactor,
  createVirtualSource,
  type Factor,
  type VirtualSource,
} from '../../domain/meters/virtual-source';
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

export interface SourceValues extends Omit<VirtualSource, 'factors' | 'installedOn'> {
  factors: FactorValues[];
  installedOn: string;
}

export function toSourceValues(source: VirtualSource, formatter: Formatter): SourceValues {
  return {
    ...source,
    installedOn: source.installedOn ?? '',
    factors: source.factors.map((factor) => ({
      ...factor,
      value: createNumberInput(factor.value, formatter),
      changes: factor.changes.map(({ from, value }) => ({
        from,
        value: createNumberInput(value, formatter),
      })),
    })),
  };
}

export function toVirtualSource(values: SourceValues): VirtualSource {
  return {
    ...values,
    installedOn: values.installedOn || null,
    factors: values.factors.map((factor) => ({
      ...factor,
      name: factor.name.trim(),
      value: getRequiredNumber(factor.value),
      changes: factor.changes.map(({ from, value }) => ({ from, value: getRequiredNumber(value) })),
    })),
  };
}

/** A source for which `meters` holds no likely meter is left for the user to choose. */
export function createPresetSources(
  t: TFunction,
  preset: VirtualPreset,
  meters: readonly Meter[],
): VirtualSource[] {
  const likelyMeters = meters.filter(
    (meter) => meter.mode !== 'virtual' && preset.isLikelySource(meter),
  );
  return preset.sources.map(({ sign, factors }, index) =>
    createVirtualSource(likelyMeters.at(index)?.id ?? '', {
      sign,
      factors: factors.map(({ name, value, isDivisor = false }) => ({
        ...createFactor(t(`virtualMeters.factorNames.${name}`), value),
        isDivisor,
      })),
    }),
  );
}

/** `findCycleError` returns a message if taking the meter as a source would close a cycle. */
export function createSourcesSchema(
  t: TFunction,
  findCycleError: (meterId: string) => string | null,
): Schema {
  const factorValue = createNumberSchema(t, { isRequired: true, sign: 'positive' });
  const change = object({ from: createDateSchema(t, { isRequired: true }), value: factorValue });
  const meterId = string()
    .required(t('virtualMeters.meterRequired'))
    .test('acyclic', (id, context) => {
      const message = findCycleError(id);
      // A function, because yup would expand `${…}` in a meter's name.
      return message === null || context.createError({ message: () => message });
    });
  return array(
    object({
      meterId,
      installedOn: createDateSchema(t),
      factors: array(object({ value: factorValue, changes: array(change) })),
    }),
  );
}
