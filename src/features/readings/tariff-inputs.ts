import type { TFunction } from 'i18next';
import { object, type Schema } from 'yup';

import type { Meter } from '../../domain/meters/meter';
import { toDecimalString, toMicros, type Micros } from '../../domain/numbers/micros';
import { TARIFFS, type Tariff } from '../../domain/readings/reading';
import type { Formatter } from '../../i18n/formatter';
import {
  createNumberInput,
  createNumberSchema,
  type NumberInput,
  type NumberRule,
} from '../../ui/form/number-input';

/** One number field for each tariff. A form shows those of `listTariffs(meter)`. */
export type TariffInputs = Record<Tariff, NumberInput>;

export interface TariffValue {
  tariff: Tariff;
  valueMicros: Micros;
}

export function createTariffInputs(
  values: readonly TariffValue[],
  formatter: Formatter,
): TariffInputs {
  const createInput = (tariff: Tariff): NumberInput => {
    const value = values.find((candidate) => candidate.tariff === tariff);
    return createNumberInput(value ? toDecimalString(value.valueMicros) : null, formatter);
  };
  return { single: createInput('single'), high: createInput('high'), low: createInput('low') };
}

export function createTariffInputsSchema(
  t: TFunction,
  requiredTariffs: readonly Tariff[],
  sign?: NumberRule['sign'],
): Schema {
  const fields = TARIFFS.map(
    (tariff) =>
      [
        tariff,
        createNumberSchema(t, { isRequired: requiredTariffs.includes(tariff), sign }),
      ] as const,
  );
  return object(Object.fromEntries(fields));
}

/** Skips empty fields, which never count as zero. */
export function listEnteredValues(inputs: TariffInputs, tariffs: readonly Tariff[]): TariffValue[] {
  return tariffs.flatMap((tariff) => {
    const { value } = inputs[tariff];
    return value === null ? [] : [{ tariff, valueMicros: toMicros(value) }];
  });
}

export function getAllowedSign(meter: Meter): NumberRule['sign'] {
  return meter.mayRunBackwards ? 'any' : 'nonNegative';
}
