import Big from 'big.js';

import type { DecimalString } from '../numbers/micros';

/** A price is written in the currency itself (`major`) or in its hundredths (`minor`). */
export type Denomination = 'major' | 'minor';

/** What a price is quoted in and for. */
export interface PriceUnit {
  /** An ISO 4217 code. */
  currency: string;
  unit: string;
}

const MINOR_UNITS_PER_MAJOR = 100;

/** The currencies in which a kilowatt hour always costs less than 1. */
const CENT_SYMBOLS: Partial<Record<string, string>> = {
  AUD: 'c',
  CAD: '¢',
  CHF: 'Rp.',
  EUR: 'ct',
  GBP: 'p',
  NZD: 'c',
  SGD: '¢',
  USD: '¢',
};

const OTHER_MINOR_SYMBOLS: Partial<Record<string, string>> = {
  DKK: 'øre',
  NOK: 'øre',
  PLN: 'gr',
  SEK: 'öre',
  ZAR: 'c',
};

/** Returns null for a currency whose suppliers quote no prices in hundredths. */
export function getMinorSymbol(currency: string): string | null {
  return CENT_SYMBOLS[currency] ?? OTHER_MINOR_SYMBOLS[currency] ?? null;
}

export function getUsualDenomination({ currency, unit }: PriceUnit): Denomination {
  return currency in CENT_SYMBOLS && unit.trim().toLowerCase() === 'kwh' ? 'minor' : 'major';
}

/** For a kilowatt hour, 32 can only mean cents and 0.32 only euros. */
export function inferDenomination(
  typedValue: DecimalString | null,
  priceUnit: PriceUnit,
): Denomination {
  return typedValue !== null && Math.abs(Number(typedValue)) < 1
    ? 'major'
    : getUsualDenomination(priceUnit);
}

export function toDenomination(price: DecimalString, denomination: Denomination): DecimalString {
  return denomination === 'minor' ? new Big(price).times(MINOR_UNITS_PER_MAJOR).toFixed() : price;
}

export function fromDenomination(value: DecimalString, denomination: Denomination): DecimalString {
  return denomination === 'minor' ? new Big(value).div(MINOR_UNITS_PER_MAJOR).toFixed() : value;
}
