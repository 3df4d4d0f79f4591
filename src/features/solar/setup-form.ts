import type { TFunction } from 'i18next';
import { mixed, object, type AnyObjectSchema } from 'yup';

import { hasPrice } from '../../domain/billing/cost-curve';
import type { PriceUnit } from '../../domain/billing/denomination';
import { findMeter, type Household } from '../../domain/household';
import { KIND_DEFAULTS } from '../../domain/meters/meter';
import { toMicros } from '../../domain/numbers/micros';
import { createReading, type Reading } from '../../domain/readings/reading';
import {
  SOURCE_ROLES,
  suggestSourceMeter,
  type SolarPresetRecords,
  type SourceChoice,
  type SourceRole,
} from '../../domain/solar/solar-preset';
import { truncateToMinute, type Instant } from '../../domain/time/time-range';
import {
  createNumberSchema,
  EMPTY_NUMBER_INPUT,
  type NumberInput,
} from '../../ui/form/number-input';
import { EMPTY_PRICE_INPUT, getOptionalPrice, type PriceInput } from '../../ui/form/price-input';

interface SourceValues {
  /** Null for a new meter. */
  meterId: string | null;
  startValue: NumberInput;
  price: PriceInput;
}

export type SetupValues = Record<SourceRole, SourceValues>;

function mapRoles<Value>(getValue: (role: SourceRole) => Value): Record<SourceRole, Value> {
  return {
    import: getValue('import'),
    export: getValue('export'),
    generation: getValue('generation'),
  };
}

export function getElectricityPriceUnit({ settings }: Household): PriceUnit {
  return { currency: settings.currency, unit: KIND_DEFAULTS.electricity.unit };
}

export function needsPrice(household: Household, meterId: string | null): boolean {
  const meter = meterId === null ? undefined : findMeter(household, meterId);
  return !meter || !hasPrice(household, meter);
}

export function createSetupValues(household: Household): SetupValues {
  return mapRoles((role) => ({
    meterId: suggestSourceMeter(household, role)?.id ?? null,
    startValue: EMPTY_NUMBER_INPUT,
    price: EMPTY_PRICE_INPUT,
  }));
}

/** A field that the chosen meter hides is not validated. */
export function createSetupSchema(t: TFunction, household: Household): AnyObjectSchema {
  const sourceSchema = object({
    meterId: mixed<string>()
      .nullable()
      .test('distinct', t('solar.setup.duplicateMeter'), (meterId, context) => {
        const values = context.from?.at(-1)?.value as SetupValues;
        const roles = SOURCE_ROLES.filter((role) => values[role].meterId === meterId);
        return meterId === null || roles.length === 1;
      }),
    startValue: mixed().when('meterId', { is: null, then: () => createNumberSchema(t) }),
    price: mixed().when('meterId', {
      is: (meterId: string | null) => needsPrice(household, meterId),
      then: () => createNumberSchema(t),
    }),
  });
  return object(mapRoles(() => sourceSchema));
}

export function toSourceChoices(
  household: Household,
  values: SetupValues,
): Record<SourceRole, SourceChoice> {
  return mapRoles((role) => {
    const { meterId, price } = values[role];
    const pricePerUnit = needsPrice(household, meterId)
      ? getOptionalPrice(price, getElectricityPriceUnit(household))
      : null;
    return { meterId, pricePerUnit };
  });
}

export function listStartReadings(
  values: SetupValues,
  meters: SolarPresetRecords['meters'],
  now: Instant,
): Reading[] {
  return SOURCE_ROLES.flatMap((role) => {
    const { meterId, startValue } = values[role];
    if (meterId !== null || startValue.value === null) return [];
    return createReading({
      meterId: meters[role].id,
      takenAt: truncateToMinute(now),
      valueMicros: toMicros(startValue.value),
    });
  });
}
