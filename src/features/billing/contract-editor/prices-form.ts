import type { BasePriceUnit, Prices } from '../../../domain/billing/contract';
import type { PriceUnit } from '../../../domain/billing/denomination';
import type { DecimalString } from '../../../domain/numbers/micros';
import type { Formatter } from '../../../i18n/formatter';
import {
  createNumberInput,
  getRequiredNumber,
  type NumberInput,
} from '../../../ui/form/number-input';
import {
  createPriceInput,
  getOptionalPrice,
  getRequiredPrice,
  type PriceInput,
} from '../../../ui/form/price-input';

export interface PricesValues {
  unitPrice: PriceInput;
  lowPrice: PriceInput;
  tiers: { threshold: NumberInput; unitPrice: PriceInput }[];
  charges: { name: string; unitPrice: PriceInput }[];
  basePrice: NumberInput;
  basePriceUnit: BasePriceUnit;
}

/** Shows zero as an empty field, and 7.8 as 7.80. */
export function createAmountInput(amount: DecimalString, formatter: Formatter): NumberInput {
  return createNumberInput(Number(amount) === 0 ? null : amount.replace(/\.\d$/, '$&0'), formatter);
}

export function toPricesValues(
  prices: Prices,
  priceUnit: PriceUnit,
  formatter: Formatter,
): PricesValues {
  const toInput = (price: DecimalString | null): PriceInput =>
    createPriceInput(price, priceUnit, formatter);
  return {
    unitPrice: toInput(prices.unitPrice),
    lowPrice: toInput(prices.lowPrice),
    tiers: prices.tiers.map(({ threshold, unitPrice }) => ({
      threshold: createNumberInput(threshold, formatter),
      unitPrice: toInput(unitPrice),
    })),
    charges: prices.charges.map(({ name, unitPrice }) => ({ name, unitPrice: toInput(unitPrice) })),
    basePrice: createAmountInput(prices.basePrice, formatter),
    basePriceUnit: prices.basePriceUnit,
  };
}

export function toPrices(values: PricesValues, priceUnit: PriceUnit): Prices {
  return {
    unitPrice: getRequiredPrice(values.unitPrice, priceUnit),
    lowPrice: getOptionalPrice(values.lowPrice, priceUnit),
    tiers: values.tiers.map(({ threshold, unitPrice }) => ({
      threshold: getRequiredNumber(threshold),
      unitPrice: getRequiredPrice(unitPrice, priceUnit),
    })),
    charges: values.charges.map(({ name, unitPrice }) => ({
      name: name.trim(),
      unitPrice: getRequiredPrice(unitPrice, priceUnit),
    })),
    basePrice: values.basePrice.value ?? '0',
    basePriceUnit: values.basePriceUnit,
  };
}
