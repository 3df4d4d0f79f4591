import type { TFunction } from 'i18next';
import type { AnyObjectSchema } from 'yup';

import { createPrices } from '../../domain/billing/contract';
import type { PriceUnit } from '../../domain/billing/denomination';
import type { BillingSubject } from '../../domain/billing/projected-cost';
import type { Offer, OfferTerms } from '../../domain/offers/offer';
import { findChangeInForce } from '../../domain/time/dated-changes';
import type { LocalDate } from '../../domain/time/local-date';
import type { Formatter } from '../../i18n/formatter';
import { EMPTY_PRICE_INPUT } from '../../ui/form/price-input';
import {
  toContractFormValues,
  type ContractFormValues,
} from '../billing/contract-editor/contract-form';
import { createContractFormSchema } from '../billing/contract-editor/contract-schema';
import { toPrices } from '../billing/contract-editor/prices-form';

// An offer is edited as a variant of its contract, so that it shares the contract editor's fields.

export function createOfferFormSchema(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
): AnyObjectSchema {
  return createContractFormSchema(t, formatter, subject).pick(['prices', 'taxPercent', 'bonus']);
}

export function toOfferFormValues(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
  { name, prices, taxPercent, bonus }: OfferTerms & Pick<Offer, 'name'>,
): ContractFormValues {
  const contract = { ...subject.contract, name, prices, taxPercent, bonus };
  return toContractFormValues(t, formatter, { ...subject, contract });
}

/** Keeps the contract's tax and further charges, which rarely depend on the supplier. */
export function toNewOfferFormValues(
  t: TFunction,
  formatter: Formatter,
  subject: BillingSubject,
  today: LocalDate,
): ContractFormValues {
  const { prices, priceChanges, taxPercent } = subject.contract;
  const { charges, basePriceUnit } = findChangeInForce(priceChanges, today)?.prices ?? prices;
  const values = toOfferFormValues(t, formatter, subject, {
    name: '',
    prices: createPrices('0', { charges, basePriceUnit }),
    taxPercent,
    bonus: null,
  });
  return { ...values, prices: { ...values.prices, unitPrice: EMPTY_PRICE_INPUT } };
}

export function toOfferTerms(
  values: Pick<ContractFormValues, keyof OfferTerms>,
  priceUnit: PriceUnit,
): OfferTerms {
  return {
    prices: toPrices(values.prices, priceUnit),
    taxPercent: values.taxPercent.value,
    bonus: values.bonus.value,
  };
}
