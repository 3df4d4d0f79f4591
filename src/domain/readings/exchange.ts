import { array, object, string, type ObjectSchema } from 'yup';

import { idSchema, instantSchema, microsSchema, nameSchema } from '../field-schemas';
import type { Micros } from '../numbers/micros';
import type { Instant } from '../time/time-range';
import { TARIFFS, type Tariff } from './reading';

export interface ExchangedCounter {
  tariff: Tariff;
  oldFinalMicros: Micros;
  newStartMicros: Micros;
}

export interface Exchange {
  id: string;
  meterId: string;
  /** A whole minute. */
  exchangedAt: Instant;
  /** One entry for each tariff of the meter. */
  counters: ExchangedCounter[];
  newSerial: string | null;
}

export const exchangeSchema: ObjectSchema<Exchange> = object({
  id: idSchema,
  meterId: idSchema,
  exchangedAt: instantSchema,
  counters: array(
    object({
      tariff: string().defined().oneOf(TARIFFS),
      oldFinalMicros: microsSchema,
      newStartMicros: microsSchema,
    }),
  ).defined(),
  newSerial: nameSchema.nullable(),
});

/** Derives the id, so that two devices that record the same exchange store it once. */
export function createExchange(fields: Omit<Exchange, 'id'>): Exchange {
  return { ...fields, id: `${fields.meterId}_${fields.exchangedAt}` };
}
