import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import { decimalSchema, idSchema, localDateSchema, nameSchema } from '../field-schemas';
import type { DecimalString } from '../numbers/micros';
import type { LocalDate } from '../time/local-date';

export interface FactorChange {
  from: LocalDate;
  value: DecimalString;
}

export interface Factor {
  name: string;
  /** Applies until the first of `changes`. */
  value: DecimalString;
  changes: FactorChange[];
  /** Divides instead of multiplying, which keeps 1 ÷ 3.6 (MJ to kWh) exact. */
  isDivisor: boolean;
}

export interface VirtualSource {
  meterId: string;
  /** Null takes all tariffs of the source meter. */
  tariff: 'high' | 'low' | null;
  sign: 1 | -1;
  factors: Factor[];
  /** Before this date the source counts as zero instead of unknown. */
  installedOn: LocalDate | null;
}

export const factorSchema: ObjectSchema<Factor> = object({
  name: nameSchema,
  value: decimalSchema,
  changes: array(object({ from: localDateSchema, value: decimalSchema })).defined(),
  isDivisor: boolean().defined(),
});

export const virtualSourceSchema: ObjectSchema<VirtualSource> = object({
  meterId: idSchema,
  tariff: string<'high' | 'low'>().defined().oneOf(['high', 'low']).nullable(),
  sign: number<1 | -1>().defined().oneOf([1, -1]),
  factors: array(factorSchema).defined(),
  installedOn: localDateSchema.nullable(),
});

export function createVirtualSource(
  meterId: string,
  overrides: Partial<VirtualSource> = {},
): VirtualSource {
  return { meterId, tariff: null, sign: 1, factors: [], installedOn: null, ...overrides };
}

export function createFactor(name: string, value: DecimalString): Factor {
  return { name, value, changes: [], isDivisor: false };
}
