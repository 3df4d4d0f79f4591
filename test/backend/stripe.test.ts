import type { SupporterTier } from '../../src/cloud/supporter-store';
import { DECLINE_MESSAGE, PERIOD_SECONDS } from '../stripe/stripe-account';
import { startBackendWithStripe, type BackendWithStripe } from '../stripe/stripe-stand-in';
import { createToken, createUpload, expectCloudError } from '../support/cloud-values';

const PAGE_OPTIONS = { language: 'de', returnTo: 'phoneApp' } as const;

let backend: BackendWithStripe;
let token: string;
beforeAll(async () => {
  backend = await startBackendWithStripe();
});
afterAll(() => backend.stop());
beforeEach(() => {
  token = createToken();
  backend.setStripeAvailable(true);
  backend.stripe.subscriptions.length = 0;
  backend.stripe.events.length = 0;
});

const startCheckout = (tier: SupporterTier = 'M', buyerToken = token) =>
  backend.cloud.supporters.startPurchase(buyerToken, tier, PAGE_OPTIONS) as Promise<string>;
const buySubscription = async (buyerToken = token) =>
  backend.stripe.completeCheckout(await startCheckout('M', buyerToken));
const getStatus = () => backend.cloud.supporters.getStatus(token);

async function deliverEvents(events = backend.stripe.events.splice(0)) {
  for (const event of events) expect(await backend.deliverEvent(event)).toBe(204);
}

/** What webhooks alone have told the server. */
async function getRecordedSubscription() {
  backend.setStripeAvailable(false);
  const { subscription } = await getStatus();
  backend.setStripeAvailable(true);
  return subscription;
}

describe('Checkout', () => {
  test('an abandoned session grants nothing', async () => {
    await startCheckout();
    expect(await getStatus()).toEqual({
      subscription: null,
      isFreeOfferAvailable: true,
      paymentFailureMessage: null,
    });
  });

  test("a declined card grants nothing, and reports Stripe's message", async () => {
    backend.stripe.declineCheckout(await startCheckout());
    expect(await getStatus()).toMatchObject({
      subscription: null,
      paymentFailureMessage: DECLINE_MESSAGE,
    });
  });

  test('a phone is led back to the app', async () => {
    const { session } = backend.stripe.getCheckout(await startCheckout());
    expect(await (await fetch(session.success_url!)).text()).toContain(
      'url=meterreadingtracker://supporter',
    );
  });

  test('of concurrent sessions, only one can be paid', async () => {
    const urls = await Promise.all([startCheckout('S'), startCheckout('M'), startCheckout('L')]);
    const statuses = urls.map((url) => backend.stripe.getCheckout(url).session.status);
    expect(statuses.sort()).toEqual(['expired', 'expired', 'open']);
  });

  test('an unpaid subscription is cancelled before another is sold', async () => {
    backend.stripe.updateSubscription(await buySubscription(), { status: 'unpaid' });
    const second = await buySubscription();
    expect(backend.stripe.listRenewingSubscriptions()).toEqual([second]);
  });

  test('a household whose customer was deleted at Stripe can subscribe again', async () => {
    backend.stripe.deleteCustomer((await buySubscription()).customer as string);
    await buySubscription();
    expect((await getStatus()).subscription).toMatchObject({ tier: 'M' });
  });
});

describe('webhooks', () => {
  test('a signed event records the purchase', async () => {
    await buySubscription();
    await deliverEvents();
    expect(await getRecordedSubscription()).toMatchObject({ tier: 'M', state: 'renewing' });
  });

  test.each([{ secret: 'whsec_other' }, { ageSeconds: 3600 }])(
    'a signature with %j is refused',
    async (options) => {
      await buySubscription();
      expect(await backend.deliverEvent(backend.stripe.events[0], options)).toBe(400);
      expect(await getRecordedSubscription()).toBeNull();
    },
  );

  test('late, repeated and reversed events do not revive a cancelled subscription', async () => {
    const subscription = await buySubscription();
    await getStatus();
    backend.stripe.updateSubscription(subscription, { status: 'canceled' });
    await deliverEvents([...backend.stripe.events, ...backend.stripe.events].reverse());
    expect(await getRecordedSubscription()).toBeNull();
  });

  test('an event that cannot be looked up fails, so that Stripe sends it again', async () => {
    await buySubscription();
    backend.setStripeAvailable(false);
    expect(await backend.deliverEvent(backend.stripe.events[0])).toBe(503);
  });

  test("an event about the account's other customers changes nothing", async () => {
    const subscription = backend.stripe.createSubscription(
      'cus_other',
      backend.stripe.products[0].default_price,
    );
    await deliverEvents();
    expect(backend.stripe.listRenewingSubscriptions()).toEqual([subscription]);
  });

  test('a renewal moves the date', async () => {
    const subscription = await buySubscription();
    const { periodEndsAt } = (await getStatus()).subscription!;
    backend.stripe.renewSubscription(subscription);
    await deliverEvents();
    expect(await getRecordedSubscription()).toMatchObject({
      periodEndsAt: periodEndsAt + PERIOD_SECONDS * 1000,
    });
  });

  test("a failed renewal keeps the tier, and reports Stripe's message", async () => {
    backend.stripe.renewSubscription(await buySubscription(), { isPaid: false });
    expect(await getStatus()).toMatchObject({
      subscription: { tier: 'M', state: 'pastDue' },
      paymentFailureMessage: DECLINE_MESSAGE,
    });
  });

  test.each(['incomplete', 'incomplete_expired', 'unpaid', 'paused'])(
    'the status %s grants no tier',
    async (status) => {
      backend.stripe.updateSubscription(await buySubscription(), { status });
      await deliverEvents();
      expect(await getRecordedSubscription()).toBeNull();
    },
  );

  test('a change of product changes the tier', async () => {
    backend.stripe.changeProduct(await buySubscription(), 'supporter_xxl');
    await deliverEvents();
    expect(await getRecordedSubscription()).toMatchObject({ tier: 'XXL' });
  });

  test('a cancellation by date gives the end date', async () => {
    const endsAt = Math.floor(Date.now() / 1000) + 3600;
    backend.stripe.updateSubscription(await buySubscription(), { cancel_at: endsAt });
    await deliverEvents();
    expect(await getRecordedSubscription()).toEqual({
      tier: 'M',
      state: 'ending',
      periodEndsAt: endsAt * 1000,
    });
  });

  test('a second subscription made at Stripe stops renewing', async () => {
    const first = await buySubscription();
    backend.stripe.createSubscription(first.customer as string, first.items.data[0].price);
    await deliverEvents();
    expect(backend.stripe.listRenewingSubscriptions()).toEqual([first]);
  });
});

describe('households', () => {
  test("when a subscriber joins another, only the other's subscription renews", async () => {
    const targetToken = createToken();
    await buySubscription();
    const targetSubscription = await buySubscription(targetToken);
    await backend.cloud.supporters.transferSubscription(token, targetToken);
    expect(backend.stripe.listRenewingSubscriptions()).toEqual([targetSubscription]);
  });

  test("a joining device's open session cannot bill the household a second time", async () => {
    const targetToken = createToken();
    const url = await startCheckout();
    await buySubscription(targetToken);
    await backend.cloud.supporters.transferSubscription(token, targetToken);
    expect(backend.stripe.getCheckout(url).session.status).toBe('expired');
  });

  test("a former subscriber's customer does not reach the household that a device joins", async () => {
    const targetToken = createToken();
    const formerSubscription = await buySubscription();
    backend.stripe.updateSubscription(formerSubscription, { status: 'canceled' });
    await backend.cloud.supporters.transferSubscription(token, targetToken);
    expect((await buySubscription(targetToken)).customer).not.toBe(formerSubscription.customer);
  });

  test('erasing cancels a subscription of which no webhook has arrived', async () => {
    const subscription = await buySubscription();
    await backend.cloud.households.erase(token);
    expect(subscription.status).toBe('canceled');
  });

  test('erasing expires an open session', async () => {
    const url = await startCheckout();
    await backend.cloud.households.erase(token);
    expect(backend.stripe.getCheckout(url).session.status).toBe('expired');
  });

  test('nothing is erased while the subscription cannot be ended', async () => {
    await buySubscription();
    await backend.cloud.backups.writeFile(token, createUpload());
    backend.setStripeAvailable(false);
    await expectCloudError(backend.cloud.households.erase(token), 'paymentsUnavailable');
    expect(await backend.cloud.backups.listFiles(token)).toHaveLength(1);
  });

  test('the free offer ends by itself', async () => {
    await backend.cloud.supporters.claimFreeOffer(token);
    await backend.database.query(
      `UPDATE households SET free_offer_ends_at = free_offer_ends_at - interval '32 days'`,
    );
    expect(await getStatus()).toMatchObject({ subscription: null, isFreeOfferAvailable: false });
  });
});
