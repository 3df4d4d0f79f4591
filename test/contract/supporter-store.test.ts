import { SUPPORTER_TIERS, type SupporterTier } from '../../src/cloud/supporter-store';
import { createToken, expectCloudError } from '../support/cloud-values';
import { describeImplementations } from './implementations';

const DAY_MS = 24 * 60 * 60_000;
const PAGE_OPTIONS = { language: 'en', returnTo: 'browserApp' } as const;

describeImplementations((cloud, completeStorePage) => {
  let token: string;
  let otherToken: string;
  beforeEach(() => {
    token = createToken();
    otherToken = createToken();
  });

  const buyTier = async (buyerToken: string, tier: SupporterTier) =>
    completeStorePage(await cloud.supporters.startPurchase(buyerToken, tier, PAGE_OPTIONS));
  const getSubscription = async (ownerToken: string) =>
    (await cloud.supporters.getStatus(ownerToken)).subscription;

  test('the seven tiers are listed in order, with prices', async () => {
    const prices = await cloud.supporters.listPrices();
    expect(prices.map(({ tier }) => tier)).toEqual(SUPPORTER_TIERS);
    expect(prices[0]).toEqual({ tier: 'XXS', amount: 0.99, currency: 'EUR' });
  });

  test('a new household has no tier and may take the free offer', async () => {
    expect(await cloud.supporters.getStatus(token)).toEqual({
      subscription: null,
      isFreeOfferAvailable: true,
      paymentFailureMessage: null,
    });
  });

  test('the free offer is one month of XXS', async () => {
    await cloud.supporters.claimFreeOffer(token);
    const subscription = await getSubscription(token);
    expect(subscription).toMatchObject({ tier: 'XXS', state: 'freeOffer' });
    expect([28, 29, 30, 31]).toContain(
      Math.round((subscription!.periodEndsAt - Date.now()) / DAY_MS),
    );
  });

  test('the free offer is granted once to concurrent requests', async () => {
    const outcomes = await Promise.all(
      Array.from({ length: 8 }, () =>
        cloud.supporters.claimFreeOffer(token).then(
          () => 'granted',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(7).fill('freeOfferUsed'), 'granted']);
  });

  test('a purchase sets the tier of that household only', async () => {
    await buyTier(token, 'M');
    expect(await getSubscription(token)).toMatchObject({ tier: 'M', state: 'renewing' });
    expect(await getSubscription(otherToken)).toBeNull();
  });

  test('a purchase takes precedence over the free offer', async () => {
    await cloud.supporters.claimFreeOffer(token);
    await buyTier(token, 'L');
    expect(await getSubscription(token)).toMatchObject({ tier: 'L' });
  });

  test('a subscriber cannot buy a second subscription', async () => {
    await buyTier(token, 'M');
    await expectCloudError(buyTier(token, 'L'), 'alreadySubscribed');
  });

  test('only a paid subscription can be managed', async () => {
    await cloud.supporters.claimFreeOffer(token);
    await expectCloudError(cloud.supporters.startManagement(token, PAGE_OPTIONS), 'notFound');
  });

  test('erasing ends the subscription', async () => {
    await buyTier(token, 'M');
    await cloud.households.erase(token);
    expect(await getSubscription(token)).toBeNull();
  });

  test('erasing ends the free offer, which stays used', async () => {
    await cloud.supporters.claimFreeOffer(token);
    await cloud.households.erase(token);
    expect(await cloud.supporters.getStatus(token)).toMatchObject({
      subscription: null,
      isFreeOfferAvailable: false,
    });
  });

  test('a purchase does not reactivate an erased household', async () => {
    await cloud.households.erase(token);
    await buyTier(token, 'S');
    expect(await getSubscription(token)).toMatchObject({ tier: 'S' });
    expect(await cloud.households.getHousehold(token)).toMatchObject({ state: 'erased' });
  });

  test('a joining device brings its subscription, however often it asks', async () => {
    await buyTier(token, 'M');
    await cloud.supporters.transferSubscription(token, otherToken);
    await cloud.supporters.transferSubscription(token, otherToken);
    expect(await getSubscription(otherToken)).toMatchObject({ tier: 'M', state: 'renewing' });
    expect(await getSubscription(token)).toBeNull();
  });

  test('a joining device brings its free offer', async () => {
    await cloud.supporters.claimFreeOffer(token);
    await cloud.supporters.transferSubscription(token, otherToken);
    expect(await getSubscription(otherToken)).toMatchObject({ state: 'freeOffer' });
  });

  test('a household keeps its own subscription when a subscriber joins', async () => {
    await buyTier(token, 'M');
    await buyTier(otherToken, 'XS');
    await cloud.supporters.transferSubscription(token, otherToken);
    expect(await getSubscription(otherToken)).toMatchObject({ tier: 'XS', state: 'renewing' });
  });
});
