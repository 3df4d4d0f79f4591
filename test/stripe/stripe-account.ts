import { randomBytes } from 'node:crypto';
import type Stripe from 'stripe';

// Each object is a subset of the official library's type, and `npm run typecheck` covers this file.

export type Price = Pick<Stripe.Price, 'id' | 'object' | 'currency' | 'product' | 'unit_amount'> & {
  recurring: Pick<Stripe.Price.Recurring, 'interval' | 'interval_count'> | null;
};
export type Product = Pick<Stripe.Product, 'id' | 'object' | 'active'> & { default_price: Price };
export type Subscription = Pick<
  Stripe.Subscription,
  'id' | 'object' | 'cancel_at' | 'cancel_at_period_end' | 'created' | 'customer' | 'status'
> & {
  items: Stripe.ApiList<
    Pick<Stripe.SubscriptionItem, 'id' | 'object' | 'current_period_end'> & { price: Price }
  >;
};
export type CheckoutSession = Pick<
  Stripe.Checkout.Session,
  'id' | 'object' | 'cancel_url' | 'customer' | 'locale' | 'mode' | 'status' | 'success_url' | 'url'
>;
export type PaymentIntent = Pick<
  Stripe.PaymentIntent,
  'id' | 'object' | 'created' | 'customer' | 'status'
> & {
  last_payment_error: Pick<
    Stripe.PaymentIntent.LastPaymentError,
    'type' | 'code' | 'message'
  > | null;
};
export type StripeEvent = Pick<Stripe.Event, 'id' | 'object' | 'created' | 'type'> & {
  data: { object: object };
};

export const PERIOD_SECONDS = 30 * 24 * 60 * 60;
export const DECLINE_MESSAGE = 'Your card has insufficient funds.';

const EURO_CENTS_BY_TIER = { xxs: 99, xs: 199, s: 299, m: 499, l: 799, xl: 1199, xxl: 1999 };

export function createId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

export function createList<Item>(url: string, data: Item[]): Stripe.ApiList<Item> {
  return { object: 'list', url, has_more: false, data };
}

function getUnixTime(): number {
  return Math.floor(Date.now() / 1000);
}

function createProduct(id: string, unitAmount: number): Product {
  return {
    id,
    object: 'product',
    active: true,
    default_price: {
      id: createId('price'),
      object: 'price',
      currency: 'eur',
      product: id,
      unit_amount: unitAmount,
      recurring: { interval: 'month', interval_count: 1 },
    },
  };
}

/** The state of a Stripe account, and what customers and the passing of time do to it. */
export class StripeAccount {
  /** Like all of Stripe's lists, newest first. */
  readonly products = Object.entries(EURO_CENTS_BY_TIER)
    .map(([tier, unitAmount]) => createProduct(`supporter_${tier}`, unitAmount))
    .reverse();
  readonly customers: { id: string; isDeleted: boolean }[] = [];
  readonly checkouts: { session: CheckoutSession; price: Price }[] = [];
  readonly subscriptions: Subscription[] = [];
  readonly paymentIntents: PaymentIntent[] = [];
  /** Oldest first. Tests decide whether and when they are delivered. */
  readonly events: StripeEvent[] = [];

  getCheckout(url: string): { session: CheckoutSession; price: Price } {
    const checkout = this.checkouts.find(({ session }) => url.endsWith(session.id));
    if (!checkout) throw new Error(`No Checkout Session has the URL ${url}`);
    return checkout;
  }

  listCurrentSubscriptions(customerId: unknown): Subscription[] {
    return this.subscriptions.filter(
      ({ customer, status }) => customer === customerId && status !== 'canceled',
    );
  }

  listRenewingSubscriptions(): Subscription[] {
    return this.subscriptions.filter(
      ({ status, cancel_at }) => status !== 'canceled' && cancel_at === null,
    );
  }

  completeCheckout(url: string): Subscription {
    const { session, price } = this.getCheckout(url);
    if (session.status !== 'open') throw new Error(`The Checkout Session is ${session.status}`);
    session.status = 'complete';
    this.recordPayment(session.customer, 'succeeded');
    const subscription = this.createSubscription(session.customer as string, price);
    this.recordEvent('checkout.session.completed', session);
    return subscription;
  }

  /** The session stays open, and no subscription is created. */
  declineCheckout(url: string): void {
    this.recordPayment(this.getCheckout(url).session.customer, 'requires_payment_method');
  }

  createSubscription(customer: string, price: Price): Subscription {
    const created = getUnixTime();
    const subscription: Subscription = {
      id: createId('sub'),
      object: 'subscription',
      cancel_at: null,
      cancel_at_period_end: false,
      // Stripe's resolution is a second, which a test takes less than.
      created: Math.max(created, (this.subscriptions.at(0)?.created ?? 0) + 1),
      customer,
      status: 'active',
      items: createList('/v1/subscription_items', [
        {
          id: createId('si'),
          object: 'subscription_item',
          current_period_end: created + PERIOD_SECONDS,
          price,
        },
      ]),
    };
    this.subscriptions.unshift(subscription);
    this.recordEvent('customer.subscription.created', subscription);
    return subscription;
  }

  updateSubscription(subscription: Subscription, changes: Partial<Subscription>): void {
    Object.assign(subscription, changes);
    const isCanceled = subscription.status === 'canceled';
    this.recordEvent(`customer.subscription.${isCanceled ? 'deleted' : 'updated'}`, subscription);
  }

  /** The period advances whether or not its payment succeeds. */
  renewSubscription(subscription: Subscription, { isPaid = true } = {}): void {
    subscription.items.data[0].current_period_end += PERIOD_SECONDS;
    this.recordPayment(subscription.customer, isPaid ? 'succeeded' : 'requires_payment_method');
    this.updateSubscription(subscription, { status: isPaid ? 'active' : 'past_due' });
  }

  cancelAtPeriodEnd(subscription: Subscription): void {
    const periodEnd = subscription.items.data[0].current_period_end;
    this.updateSubscription(subscription, { cancel_at_period_end: true, cancel_at: periodEnd });
  }

  changeProduct(subscription: Subscription, productId: string): void {
    const [product] = this.products.filter(({ id }) => id === productId);
    subscription.items.data[0].price = product.default_price;
    this.updateSubscription(subscription, {});
  }

  deleteCustomer(customerId: string): void {
    for (const subscription of this.listCurrentSubscriptions(customerId))
      this.updateSubscription(subscription, { status: 'canceled' });
    for (const customer of this.customers)
      if (customer.id === customerId) customer.isDeleted = true;
    this.recordEvent('customer.deleted', { id: customerId, object: 'customer' });
  }

  private recordPayment(
    customer: PaymentIntent['customer'],
    status: PaymentIntent['status'],
  ): void {
    this.paymentIntents.unshift({
      id: createId('pi'),
      object: 'payment_intent',
      created: getUnixTime(),
      customer,
      status,
      last_payment_error:
        status === 'succeeded'
          ? null
          : { type: 'card_error', code: 'card_declined', message: DECLINE_MESSAGE },
    });
  }

  private recordEvent(type: StripeEvent['type'], subject: object): void {
    const data = { object: structuredClone(subject) };
    this.events.push({ id: createId('evt'), object: 'event', created: getUnixTime(), type, data });
  }
}
