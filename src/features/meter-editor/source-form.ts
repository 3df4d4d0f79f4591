import type { TFunction } from 'i18next';
import { array, object, string, type Schema } from 'yup';

import type { Meter } from '../../domain/meters/meter';
import type { VirtualPreset } from '../../domain/meters/virtual-presets';
import { createVirtualSource, type VirtualSource } from '../../domain/meters/virtual-source';
import type { Formatter } from '../../i18n/formatter';
import { createDateSchema } from '../../ui/form/date-schema';
import {
  createFactorsSchema,
  createPresetFactors,
  toFactor,
  toFactorValues,
  type FactorValues,
} from './factor-form';

export interface SourceValues extends Omit<VirtualSource, 'factors' | 'installedOn'> {
  factors: FactorValues[];
  installedOn: string;
}

export function toSourceValues(source: VirtualSource, formatter: Formatter): SourceValues {
  return {
    ...source,
    installedOn: source.installedOn ?? '',
    factors: source.factors.map((factor) => toFactorValues(factor, formatter)),
  };
}

export function toVirtualSource(values: SourceValues): VirtualSource {
  return {
    ...values,
    installedOn: values.installedOn || null,
    factors: values.factors.map(toFactor),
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
  return preset.sources.map((source, index) =>
    createVirtualSource(likelyMeters.at(index)?.id ?? '', {
      sign: source.sign,
      factors: createPresetFactors(t, source),
    }),
  );
}

/** `findCycleError` returns a message if taking the meter as a source would close a cycle. */
export function createSourcesSchema(
  t: TFunction,
  findCycleError: (meterId: string) => string | null,
): Schema {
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
      factors: createFactorsSchema(t),
    }),
  );
}
