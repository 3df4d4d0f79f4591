import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import {
  decimalSchema,
  idSchema,
  instantSchema,
  integerSchema,
  localDateSchema,
  MAX_UNIT_LENGTH,
  nameSchema,
} from '../field-schemas';
import { factorSchema, type Factor } from '../meters/virtual-source';
import type { DecimalString } from '../numbers/micros';
import { noticePeriodSchema, type NoticePeriod } from '../offers/notice-period';
import { createWallClock, type LocalDate } from '../time/local-date';

export const BASE_PRICE_UNITS = ['day', 'month', 'year'] as const;
export type BasePriceUnit = (typeof BASE_PRICE_UNITS)[number];

export const BILLING_MONTH_COUNTS = [12, 6, 3, 2, 1] as const;

export interface Tier {
  /** The quantity in one billing period above which `unitPrice` applies. */
  threshold: DecimalString;
  unitPrice: DecimalString;
}

/** A further price on every unit, such as sewage or a surcharge. */
export interface UnitCharge {
  name: string;
  unitPrice: DecimalString;
}

/** Unit prices are in the household's currency for each billed unit. */
export interface Prices {
  /** The price of the single or high tariff, up to the first of `tiers`. */
  unitPrice: DecimalString;
  /** Null charges the low tariff at `unitPrice`. */
  lowPrice: DecimalString | null;
  tiers: Tier[];
  charges: UnitCharge[];
  basePrice: DecimalString;
  basePriceUnit: BasePriceUnit;
}

export interface PriceChange {
  from: LocalDate;
  prices: Prices;
}

export interface AdvanceChange {
  from: LocalDate;
  amount: DecimalString;
}

/** Turns the meter's unit into the billed unit, such as m³ of gas into kWh. */
export interface Conversion {
  unit: string;
  factors: Factor[];
}

export interface Contract {
  id: string;
  meterId: string;
  /** May be empty. */
  name: string;
  startsOn: LocalDate;
  /** The last day, included. With null, billing periods repeat without end. */
  endsOn: LocalDate | null;
  /** The length of a billing period. */
  billingMonths: number;
  /** Apply until the first of `priceChanges`. */
  prices: Prices;
  priceChanges: PriceChange[];
  conversion: Conversion | null;
  /** Added on top of the prices. Null if they include tax. */
  taxPercent: DecimalString | null;
  /** Credited once, on the first bill, after tax. */
  bonus: DecimalString | null;
  /** Applies until the first of `advanceChanges`. */
  advance: DecimalString;
  advanceChanges: AdvanceChange[];
  /** With 11, the first month of each contract year has no advance. */
  advancesPerYear: number;
  /** The day of the month. A shorter month uses its last day. */
  dueDay: number;
  /** The household is paid for each unit, and receives the advances. */
  isFeedIn: boolean;
  /** Set if the user wants a reminder before the last day to give notice. */
  noticePeriod?: NoticePeriod | null;
}

// Bills cannot be calculated outside these limits, so a backup or a sync must not bring such values.
const termDateSchema = localDateSchema.test({
  name: 'supportedYear',
  skipAbsent: true,
  test: (date) => instantSchema.isValidSync(createWallClock(date)),
});
const nonZeroSchema = decimalSchema.test('nonZero', (value) => Number(value) !== 0);
const conversionFactorSchema = factorSchema.shape({
  value: nonZeroSchema,
  changes: array(object({ from: localDateSchema, value: nonZeroSchema })).defined(),
});

export const pricesSchema: ObjectSchema<Prices> = object({
  unitPrice: decimalSchema,
  lowPrice: decimalSchema.nullable(),
  tiers: array(object({ threshold: decimalSchema, unitPrice: decimalSchema })).defined(),
  charges: array(object({ name: nameSchema, unitPrice: decimalSchema })).defined(),
  basePrice: decimalSchema,
  basePriceUnit: string().defined().oneOf(BASE_PRICE_UNITS),
});

export const contractSchema: ObjectSchema<Contract> = object({
  id: idSchema,
  meterId: idSchema,
  name: nameSchema,
  startsOn: termDateSchema,
  endsOn: termDateSchema.nullable(),
  billingMonths: number().defined().oneOf<number>(BILLING_MONTH_COUNTS),
  prices: pricesSchema.defined(),
  priceChanges: array(object({ from: localDateSchema, prices: pricesSchema.defined() })).defined(),
  conversion: object({
    unit: string().defined().max(MAX_UNIT_LENGTH),
    factors: array(conversionFactorSchema).defined(),
  })
    .defined()
    .nullable(),
  taxPercent: decimalSchema.nullable(),
  bonus: decimalSchema.nullable(),
  advance: decimalSchema,
  advanceChanges: array(object({ from: localDateSchema, amount: decimalSchema })).defined(),
  advancesPerYear: integerSchema.min(11).max(12),
  dueDay: integerSchema.min(1).max(31),
  isFeedIn: boolean().defined(),
  noticePeriod: noticePeriodSchema.shape({ termEndsOn: termDateSchema }).nullable().optional(),
});

export function createPrices(unitPrice: DecimalString, fields: Partial<Prices> = {}): Prices {
  return {
    unitPrice,
    lowPrice: null,
    tiers: [],
    charges: [],
    basePrice: '0',
    basePriceUnit: 'month',
    ...fields,
  };
}

export type NewContract = Pick<Contract, 'id' | 'meterId' | 'startsOn' | 'prices'> &
  Partial<Contract>;

export function createContract(fields: NewContract): Contract {
  return {
    name: '',
    endsOn: null,
    billingMonths: 12,
    priceChanges: [],
    conversion: null,
    taxPercent: null,
    bonus: null,
    advance: '0',
    advanceChanges: [],
    advancesPerYear: 12,
    dueDay: 1,
    isFeedIn: false,
    ...fields,
  };
}
