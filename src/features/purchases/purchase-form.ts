import type { TFunction } from 'i18next';
import { object, type AnyObjectSchema } from 'yup';

import { toDecimalString, toMicros } from '../../domain/numbers/micros';
import type { Purchase } from '../../domain/purchases/purchase';
import type { Instant } from '../../domain/time/time-range';
import type { Formatter } from '../../i18n/formatter';
import {
  createInstantInput,
  createPastInstantSchema,
  getRequiredInstant,
  type InstantInput,
} from '../../ui/form/instant-field';
import {
  createNumberInput,
  createNumberSchema,
  getRequiredNumber,
  type NumberInput,
} from '../../ui/form/number-input';

/** The fields that the delivery form and the fill-up form share. */
export interface PurchaseFormValues {
  amount: NumberInput;
  cost: NumberInput;
  time: InstantInput;
  note: string;
}

export function createPurchaseFormSchema(t: TFunction): AnyObjectSchema {
  return object({
    amount: createNumberSchema(t, { isRequired: true, sign: 'positive' }),
    cost: createNumberSchema(t),
    time: createPastInstantSchema(t),
  });
}

export function toPurchaseFormValues(
  stored: Purchase | undefined,
  defaultTime: Instant,
  formatter: Formatter,
): PurchaseFormValues {
  return {
    amount: createNumberInput(stored ? toDecimalString(stored.amountMicros) : null, formatter),
    cost: createNumberInput(stored?.cost ?? null, formatter),
    time: createInstantInput(stored?.purchasedAt ?? defaultTime, formatter.timeZone),
    note: stored?.note ?? '',
  };
}

export function toPurchase(values: PurchaseFormValues, id: string, meterId: string): Purchase {
  return {
    id,
    meterId,
    purchasedAt: getRequiredInstant(values.time),
    amountMicros: toMicros(getRequiredNumber(values.amount)),
    cost: values.cost.value,
    note: values.note.trim() || null,
  };
}
