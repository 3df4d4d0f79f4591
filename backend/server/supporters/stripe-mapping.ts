import Stripe from 'stripe';

import { TIERS, type Price, type Subscription, type Tier } from '../../protocol/supporters';
import { ApiError } from '../api-error';

const STATUSES_WITH_TIER: Stripe.Subscription.Status[] = ['active', 'trialing', 'past_due'];

/** From https://docs.stripe.com/currencies, which differs from ISO 4217. */
const ZERO_DECIMAL_CURRENCIES = 'bif clp djf gnf jpy kmf krw mga pyg rwf vnd vuv xaf xof xpf'.split(
  ' ',
);
const THREE_DECIMAL_CURRENCIES = ['bhd', 'jod', 'kwd', 'omr', 'tnd'];

export interface Offer {
  priceId: string;
  price: Price;
}

/** A tier is identified by its product, so that subscribers keep it when its price changes. */
export function getProductId(tier: Tier): string {
  return `supporter_${tier.toLowerCase()}`;
}

function getMinorUnitsPerUnit(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 1;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 1000 : 100;
}

/** Returns null unless the tier's product is on sale at a fixed monthly price. */
export function toOffer(tier: Tier, products: Stripe.Product[]): Offer | null {
  const price = products.find(
    ({ id, active }) => active && id === getProductId(tier),
  )?.default_price;
  if (!price || typeof price === 'string' || price.unit_amount === null) return null;
  if (price.recurring?.interval !== 'month' || price.recurring.interval_count !== 1) return null;
  return {
    priceId: price.id,
    price: {
      tier,
      amount: price.unit_amount / getMinorUnitsPerUnit(price.currency),
      currency: price.currency.toUpperCase(),
    },
  };
}

/** Returns null if the subscription grants no tier, as before its first payment. */
export function toSubscription(source: Stripe.Subscription): Subscription | null {
  const [item] = source.items.data;
  const tier = TIERS.find((candidate) => getProductId(candidate) === item.price.product);
  if (!tier || !STATUSES_WITH_TIER.includes(source.status)) return null;

  // The customer portal sets either field, depending on the subscription's billing mode.
  const endsAt = source.cancel_at_period_end ? item.current_period_end : source.cancel_at;
  if (endsAt !== null) return { tier, state: 'ending', periodEndsAt: endsAt * 1000 };
  const state = source.status === 'past_due' ? 'pastDue' : 'renewing';
  return { tier, state, periodEndsAt: item.current_period_end * 1000 };
}

/** Only a refusal's message is passed on. An authentication error quotes part of the secret key. */
export function toApiError(error: Stripe.errors.StripeError): ApiError {
  if (error instanceof Stripe.errors.StripeSignatureVerificationError)
    return new ApiError('invalidRequest', 'The Stripe-Signature header is invalid');
  const isRefusal =
    error instanceof Stripe.errors.StripeCardError ||
    error instanceof Stripe.errors.StripeInvalidRequestError;
  return isRefusal
    ? new ApiError('paymentFailed', error.message)
    : new ApiError('paymentsUnavailable', 'The request to Stripe failed');
}
