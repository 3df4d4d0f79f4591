import { startTestBackend } from '../../dev/node/test-backend';
import { startBackendWithStripe } from '../stripe/stripe-stand-in';
import { createToken, expectCloudError } from '../support/cloud-values';
import { stopAfterTest } from './support/started-resources';

const PAGE_OPTIONS = { language: 'en', returnTo: 'browserApp' } as const;
const token = createToken();

test('without Stripe keys, paid tiers are unavailable', async () => {
  const { cloud } = await stopAfterTest(startTestBackend());
  expect(await cloud.supporters.listPrices()).toEqual([]);
  await expectCloudError(
    cloud.supporters.startPurchase(token, 'S', PAGE_OPTIONS),
    'paymentsUnavailable',
  );
});

test('without Stripe keys, the free offer works', async () => {
  const { cloud } = await stopAfterTest(startTestBackend());
  await cloud.supporters.claimFreeOffer(token);
  expect((await cloud.supporters.getStatus(token)).subscription).toMatchObject({ tier: 'XXS' });
});

test('no part of a wrong secret key reaches the client', async () => {
  const { cloud } = await stopAfterTest(
    startBackendWithStripe({ settings: { STRIPE_SECRET_KEY: 'sk_test_wrong' } }),
  );
  await expect(cloud.supporters.listPrices()).rejects.toThrow(/^The request to Stripe failed$/);
});

test("a session that Stripe refuses fails with Stripe's message", async () => {
  const { cloud, stripe } = await stopAfterTest(startBackendWithStripe());
  await cloud.supporters.listPrices();
  for (const product of stripe.products) product.active = false;
  await expect(cloud.supporters.startPurchase(token, 'S', PAGE_OPTIONS)).rejects.toMatchObject({
    code: 'paymentFailed',
    message: expect.stringContaining('its product is not active'),
  });
});

test('a tier without a monthly price is not offered', async () => {
  const { cloud, stripe } = await stopAfterTest(startBackendWithStripe());
  stripe.products[0].default_price.recurring = { interval: 'year', interval_count: 1 };
  stripe.products[1].default_price.recurring = null;
  stripe.products[2].active = false;
  expect((await cloud.supporters.listPrices()).map(({ tier }) => tier)).toEqual([
    'XXS',
    'XS',
    'S',
    'M',
  ]);
});

test('a price in a currency without a minor unit is not divided', async () => {
  const { cloud, stripe } = await stopAfterTest(startBackendWithStripe());
  Object.assign(stripe.products[0].default_price, { currency: 'jpy', unit_amount: 3000 });
  expect((await cloud.supporters.listPrices()).at(-1)).toEqual({
    tier: 'XXL',
    amount: 3000,
    currency: 'JPY',
  });
});
