import Stripe from 'stripe';

import { RETURN_PAGE_PATH } from '../../protocol/http';
import { TIERS, type PortalRequest, type Price, type Tier } from '../../protocol/supporters';
import { ApiError } from '../api-error';
import { getProductId, toOffer, type Offer } from './stripe-mapping';

const REQUEST_TIMEOUT_MS = 8000;
const OFFER_CACHE_TTL_MS = 5 * 60_000;
const LOCALE_BY_LANGUAGE = { de: 'de', en: 'en-GB' } as const;

export const RETURN_PATHS = { browserApp: '/supporter', phoneApp: RETURN_PAGE_PATH };

interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  publicUrl: string;
}

export interface PaymentFailure {
  message: string;
  createdAt: number;
}

/** Every call that the server makes to Stripe. */
export class StripeGateway {
  private readonly stripe: Stripe;
  private offerCache = { offers: [] as Offer[], expiresAt: 0 };

  constructor(
    private readonly settings: StripeSettings,
    config?: Stripe.StripeConfig,
  ) {
    this.stripe = new Stripe(settings.secretKey, {
      timeout: REQUEST_TIMEOUT_MS,
      maxNetworkRetries: 1,
      telemetry: false,
      ...config,
    });
  }

  async listPrices(): Promise<Price[]> {
    return (await this.listOffers()).map(({ price }) => price);
  }

  async getPriceId(tier: Tier): Promise<string> {
    const offer = (await this.listOffers()).find(({ price }) => price.tier === tier);
    if (!offer) throw new ApiError('paymentsUnavailable', `Tier ${tier} has no monthly price`);
    return offer.priceId;
  }

  async createCustomer(householdId: string): Promise<string> {
    return (await this.stripe.customers.create({ metadata: { householdId } })).id;
  }

  /** Stripe cancels a deleted customer's subscriptions at once. */
  async deleteCustomer(customerId: string): Promise<void> {
    if ((await this.stripe.customers.retrieve(customerId)).deleted) return;
    await this.expireCheckouts(customerId);
    await this.stripe.customers.del(customerId);
  }

  /** Returns the subscriptions that have not ended, oldest first, or null for a deleted customer. */
  async listSubscriptions(customerId: string): Promise<Stripe.Subscription[] | null> {
    const customer = await this.stripe.customers.retrieve(customerId, {
      expand: ['subscriptions'],
    });
    if (customer.deleted) return null;
    return (customer.subscriptions?.data ?? [])
      .filter(({ status }) => status !== 'canceled' && status !== 'incomplete_expired')
      .toSorted((first, second) => first.created - second.created);
  }

  async stopRenewal(subscriptionId: string): Promise<void> {
    await this.stripe.subscriptions.update(subscriptionId, { cancel_at_period_end: true });
  }

  async cancelSubscription(subscriptionId: string): Promise<void> {
    await this.stripe.subscriptions.cancel(subscriptionId);
  }

  /** Returns why the customer's latest payment failed, if it did. */
  async findPaymentFailure(customerId: string): Promise<PaymentFailure | null> {
    const { data } = await this.stripe.paymentIntents.list({ customer: customerId, limit: 1 });
    const message = data.at(0)?.last_payment_error?.message;
    return message ? { message, createdAt: data[0].created * 1000 } : null;
  }

  async expireCheckouts(customerId: string): Promise<void> {
    const { sessions } = this.stripe.checkout;
    for await (const { id } of sessions.list({ customer: customerId, status: 'open' }))
      await sessions.expire(id);
  }

  async createCheckoutUrl(
    customerId: string,
    priceId: string,
    request: PortalRequest,
  ): Promise<string> {
    const { id, url } = await this.stripe.checkout.sessions.create({
      mode: 'subscription',
      customer: customerId,
      line_items: [{ price: priceId, quantity: 1 }],
      locale: LOCALE_BY_LANGUAGE[request.language],
      success_url: this.getReturnUrl(request),
      cancel_url: this.getReturnUrl(request),
    });
    if (!url) throw new Error(`Checkout Session ${id} has no url`);
    return url;
  }

  async createPortalUrl(customerId: string, request: PortalRequest): Promise<string> {
    const { url } = await this.stripe.billingPortal.sessions.create({
      customer: customerId,
      locale: LOCALE_BY_LANGUAGE[request.language],
      return_url: this.getReturnUrl(request),
    });
    return url;
  }

  /** Verifies a webhook's signature, and returns the id of the customer that it concerns. */
  readEventCustomerId(payload: Buffer, signature: string): string | null {
    const { webhookSecret } = this.settings;
    const subject = this.stripe.webhooks.constructEvent(payload, signature, webhookSecret).data
      .object;
    if (subject.object === 'customer') return subject.id;
    return 'customer' in subject && typeof subject.customer === 'string' ? subject.customer : null;
  }

  private getReturnUrl({ returnTo }: PortalRequest): string {
    return new URL(RETURN_PATHS[returnTo], this.settings.publicUrl).href;
  }

  private async listOffers(): Promise<Offer[]> {
    if (Date.now() < this.offerCache.expiresAt) return this.offerCache.offers;
    const { data: products } = await this.stripe.products.list({
      ids: TIERS.map(getProductId),
      expand: ['data.default_price'],
    });
    const offers = TIERS.flatMap((tier) => toOffer(tier, products) ?? []);
    this.offerCache = { offers, expiresAt: Date.now() + OFFER_CACHE_TTL_MS };
    return offers;
  }
}

export function requireGateway(gateway: StripeGateway | null): StripeGateway {
  if (!gateway) throw new ApiError('paymentsUnavailable', 'The server has no Stripe keys');
  return gateway;
}
