import { object, type ObjectSchema } from 'yup';

import { pricesSchema, type Contract } from '../billing/contract';
import { decimalSchema, idSchema, nameSchema } from '../field-schemas';

/** What an offer replaces in a contract. The billed unit and the billing period stay. */
export type OfferTerms = Pick<Contract, 'prices' | 'taxPercent' | 'bonus'>;

export interface Offer extends OfferTerms {
  id: string;
  meterId: string;
  /** The contract that the offer is compared with. */
  contractId: string;
  /** May be empty. */
  name: string;
}

export const offerSchema: ObjectSchema<Offer> = object({
  id: idSchema,
  meterId: idSchema,
  contractId: idSchema,
  name: nameSchema,
  prices: pricesSchema.defined(),
  taxPercent: decimalSchema.nullable(),
  bonus: decimalSchema.nullable(),
});
