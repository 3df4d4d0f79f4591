import { sort } from 'd3-array';
import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';

import type { Contract } from '../../../domain/billing/contract';
import type { PriceUnit } from '../../../domain/billing/denomination';
import { ENERGY_UNIT, findGasPreset } from '../../../domain/billing/new-contract';
import type { BillingSubject } from '../../../domain/billing/projected-cost';
import type { Meter } from '../../../domain/meters/meter';
import type { Formatter } from '../../../i18n/formatter';
import {
  createNumberInput,
  EMPTY_NUMBER_INPUT,
  getRequiredNumber,
  type NumberInput,
} from '../../../ui/form/number-input';
import { EMPTY_PRICE_INPUT } from '../../../ui/form/price-input';
import {
  createPresetFactors,
  toFactor,
  toFactorValues,
  type FactorValues,
} from '../../meter-editor/factor-form';
import { createAmountInput, toPrices, toPricesValues, type PricesValues } from './prices-form';

interface EditedValues {
  endsOn: string;
  prices: PricesValues;
  priceChanges: { from: string; prices: PricesValues }[];
  taxPercent: NumberInput;
  bonus: NumberInput;
  advance: NumberInput;
  advanceChanges: { from: string; amount: NumberInput }[];
}

export interface ContractFormValues
  extends Omit<Contract, keyof EditedValues | 'conversion'>, EditedValues {
  isConverted: boolean;
  /** Kept while `isConverted` is off, so that switching loses no input. */
  factors: FactorValues[];
}

export type ContractForm = UseFormReturn<ContractFormValues>;

export interface ContractFieldsProps {
  form: ContractForm;
  meter: Meter;
  priceUnit: PriceUnit;
}

export function getPriceUnit(
  { household, meter }: BillingSubject,
  isConverted: boolean,
): PriceUnit {
  return { currency: household.settings.currency, unit: isConverted ? ENERGY_UNIT : meter.unit };
}

function listInitialFactors(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
): FactorValues[] {
  const { household, meter, contract } = subject;
  const preset = findGasPreset(meter, household.settings.currency);
  const factors =
    contract.conversion?.factors ?? (preset && createPresetFactors(t, preset.sources[0]));
  if (factors) return factors.map((factor) => toFactorValues(factor, formatter));
  return [
    {
      name: `${ENERGY_UNIT}/${meter.unit}`,
      value: EMPTY_NUMBER_INPUT,
      changes: [],
      isDivisor: false,
    },
  ];
}

export function toContractFormValues(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
): ContractFormValues {
  const { conversion, ...contract } = subject.contract;
  const priceUnit = getPriceUnit(subject, conversion !== null);
  return {
    ...contract,
    endsOn: contract.endsOn ?? '',
    prices: toPricesValues(contract.prices, priceUnit, formatter),
    priceChanges: contract.priceChanges.map(({ from, prices }) => ({
      from,
      prices: toPricesValues(prices, priceUnit, formatter),
    })),
    isConverted: conversion !== null,
    factors: listInitialFactors(t, formatter, subject),
    taxPercent: createNumberInput(contract.taxPercent, formatter),
    bonus: createNumberInput(contract.bonus, formatter),
    advance: createAmountInput(contract.advance, formatter),
    advanceChanges: contract.advanceChanges.map(({ from, amount }) => ({
      from,
      amount: createNumberInput(amount, formatter),
    })),
  };
}

/** Leaves the price empty, and proposes kilowatt hours where gas is usually billed in them. */
export function toNewContractFormValues(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
): ContractFormValues {
  const values = toContractFormValues(t, formatter, subject);
  return {
    ...values,
    prices: { ...values.prices, unitPrice: EMPTY_PRICE_INPUT },
    isConverted: findGasPreset(subject.meter, subject.household.settings.currency) !== null,
  };
}

export function toContract(formValues: ContractFormValues, priceUnit: PriceUnit): Contract {
  const { isConverted, factors, ...values } = formValues;
  return {
    ...values,
    name: values.name.trim(),
    endsOn: values.endsOn || null,
    prices: toPrices(values.prices, priceUnit),
    priceChanges: sort(values.priceChanges, ({ from }) => from).map(({ from, prices }) => ({
      from,
      prices: toPrices(prices, priceUnit),
    })),
    conversion: isConverted ? { unit: ENERGY_UNIT, factors: factors.map(toFactor) } : null,
    taxPercent: values.taxPercent.value,
    bonus: values.bonus.value,
    advance: values.advance.value ?? '0',
    advanceChanges: sort(values.advanceChanges, ({ from }) => from).map(({ from, amount }) => ({
      from,
      amount: getRequiredNumber(amount),
    })),
  };
}
