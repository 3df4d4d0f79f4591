import { object, string, type ObjectSchema } from 'yup';

import {
  decimalSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  microsSchema,
} from '../field-schemas';
import { toUnits, type DecimalString, type Micros } from '../numbers/micros';
import type { Instant } from '../time/time-range';

/** Fuel that was bought: a tank's delivery or a vehicle's fill-up. Several can share a minute. */
export interface Purchase {
  id: string;
  meterId: string;
  /** A whole minute. */
  purchasedAt: Instant;
  /** In the meter's unit, and positive. */
  amountMicros: Micros;
  /** The total paid, in the household's currency. */
  cost: DecimalString | null;
  note: string | null;
}

export const purchaseSchema: ObjectSchema<Purchase> = object({
  id: idSchema,
  meterId: idSchema,
  purchasedAt: instantSchema,
  amountMicros: microsSchema.min(1),
  cost: decimalSchema.nullable(),
  note: string().defined().max(MAX_NOTE_LENGTH).nullable(),
});

export function calculateUnitPrice({
  amountMicros,
  cost,
}: Pick<Purchase, 'amountMicros' | 'cost'>): number | null {
  return cost === null ? null : Number(cost) / toUnits(amountMicros);
}
