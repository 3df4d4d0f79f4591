import {
  fromDenomination,
  getUsualDenomination,
  inferDenomination,
  toDenomination,
  type Denomination,
  type PriceUnit,
} from '../../domain/billing/denomination';
import type { DecimalString } from '../../domain/numbers/micros';
import type { Formatter } from '../../i18n/formatter';
import {
  createNumberInput,
  EMPTY_NUMBER_INPUT,
  getRequiredNumber,
  type NumberInput,
} from './number-input';

/** The state of a price field. `value` is the number as typed, which may be in cents. */
export interface PriceInput extends NumberInput {
  /** Null while the denomination follows from the typed number. */
  chosenDenomination: Denomination | null;
}

export const EMPTY_PRICE_INPUT: PriceInput = { ...EMPTY_NUMBER_INPUT, chosenDenomination: null };

export function getDenomination(input: PriceInput, priceUnit: PriceUnit): Denomination {
  return input.chosenDenomination ?? inferDenomination(input.value, priceUnit);
}

export function createPriceInput(
  price: DecimalString | null,
  priceUnit: PriceUnit,
  formatter: Formatter,
): PriceInput {
  if (price === null) return EMPTY_PRICE_INPUT;
  const denomination = getUsualDenomination(priceUnit);
  const value = toDenomination(price, denomination);
  const isInferable = inferDenomination(value, priceUnit) === denomination;
  return {
    ...createNumberInput(value, formatter),
    chosenDenomination: isInferable ? null : denomination,
  };
}

/** For inputs that `createNumberSchema` has validated as required. */
export function getRequiredPrice(input: PriceInput, priceUnit: PriceUnit): DecimalString {
  return fromDenomination(getRequiredNumber(input), getDenomination(input, priceUnit));
}

export function getOptionalPrice(input: PriceInput, priceUnit: PriceUnit): DecimalString | null {
  return input.value === null ? null : getRequiredPrice(input, priceUnit);
}
