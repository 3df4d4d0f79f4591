import { array, boolean, number, object, string, type InferType } from 'yup';

import { tokenSchema } from './storage';

export const TIERS = ['XXS', 'XS', 'S', 'M', 'L', 'XL', 'XXL'] as const;
export type Tier = (typeof TIERS)[number];

const tierSchema = string().oneOf(TIERS).required();

const priceSchema = object({
  tier: tierSchema,
  amount: number().required(),
  currency: string().length(3).required(),
});
export type Price = InferType<typeof priceSchema>;

export const priceListResponseSchema = object({ prices: array(priceSchema).required() });

const subscriptionSchema = object({
  tier: tierSchema,
  state: string().oneOf(['freeOffer', 'renewing', 'ending', 'pastDue']).required(),
  periodEndsAt: number().required(),
});
export type Subscription = InferType<typeof subscriptionSchema>;

export const statusResponseSchema = object({
  subscription: subscriptionSchema.nullable().defined(),
  isFreeOfferAvailable: boolean().required(),
  paymentFailureMessage: string().nullable().defined(),
});
export type StatusResponse = InferType<typeof statusResponseSchema>;

export const portalRequestSchema = object({
  language: string().oneOf(['de', 'en']).required(),
  returnTo: string().oneOf(['phoneApp', 'browserApp']).required(),
});
export type PortalRequest = InferType<typeof portalRequestSchema>;

export const checkoutRequestSchema = portalRequestSchema.shape({ tier: tierSchema });
export type CheckoutRequest = InferType<typeof checkoutRequestSchema>;

export const storePageResponseSchema = object({ url: string().required() });

export const transferRequestSchema = object({ targetToken: tokenSchema });
