import type { TFunction } from 'i18next';
import { object, type AnyObjectSchema } from 'yup';

import { toDecimalString, toMicros } from '../../domain/numbers/micros';
import type { TankSettings } from '../../domain/tanks/tank-settings';
import type { Formatter } from '../../i18n/formatter';
import {
  createNumberInput,
  createNumberSchema,
  type NumberInput,
} from '../../ui/form/number-input';

export interface TankFormValues extends Omit<TankSettings, 'capacityMicros'> {
  capacity: NumberInput;
}

export function toTankFormValues(
  { capacityMicros, ...settings }: TankSettings,
  formatter: Formatter,
): TankFormValues {
  const capacity = capacityMicros === null ? null : toDecimalString(capacityMicros);
  return { ...settings, capacity: createNumberInput(capacity, formatter) };
}

export function toTankSettings({ capacity, ...settings }: TankFormValues): TankSettings {
  return { ...settings, capacityMicros: capacity.value === null ? null : toMicros(capacity.value) };
}

/** `hasAmounts` tells that a price or a delivery refers to the unit, which per cent must convert to. */
export function createTankFormSchema(t: TFunction, hasAmounts: boolean): AnyObjectSchema {
  return object({
    capacity: createNumberSchema(t, { sign: 'positive' }).test(
      'convertible',
      t('tanks.editor.capacityRequired'),
      ({ text }, { parent }) =>
        text.trim() !== '' || !hasAmounts || !(parent as TankFormValues).isGaugeInPercent,
    ),
  });
}
