import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { createLocalCloud } from '../../../dev/cloud/local-cloud';
import { createMemoryFileStorage } from '../../../dev/node/memory-storage';
import { pressControl, renderApp } from '../../../test/support/render-app';
import { CloudError } from '../../cloud/cloud-error';
import type { SupporterStore } from '../../cloud/supporter-store';
import { platformStorePage } from '../../device/store-page/platform-store-page';
import { isSystemUiOpen } from '../../device/system-ui';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'https://store.example/checkout';

function renderStore(overrides: Partial<SupporterStore> = {}, url = '/supporter') {
  const cloud = createLocalCloud(createMemoryFileStorage());
  Object.assign(cloud.supporters, overrides);
  return renderApp({ url, services: { cloud }, device: { storePage: platformStorePage } });
}

test('the seven tiers are offered with their prices', async () => {
  await renderStore();
  expect(await screen.findAllByRole('button', { name: /a month/ })).toHaveLength(7);
  expect(screen.getByText('€19.99 a month')).toBeVisible();
});

test("a price is in the store's currency, not the household's", async () => {
  await renderStore({ listPrices: async () => [{ tier: 'S', amount: 2.5, currency: 'GBP' }] });
  expect(await screen.findByText('£2.50 a month')).toBeVisible();
});

test('a purchase shows its renewal date, and its tier in Settings', async () => {
  await renderStore({}, '/settings');
  await pressControl(/Support the app/);
  await pressControl(/Supporter M/);
  expect(await screen.findByText('Renews on 24 Aug 2025.')).toBeVisible();

  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /Supporter M/ })).toBeVisible();
});

test('a cancelled subscription shows its end date', async () => {
  await renderStore();
  await pressControl(/Supporter M/);
  await pressControl('Change or cancel');
  expect(await screen.findByText('Cancelled. Ends on 24 Aug 2025.')).toBeVisible();
});

test.each([
  ['Take it along', 1],
  ['Leave it there', 0],
])('on leaving the household, "%s" transfers %i subscriptions', async (choice, transferCount) => {
  const transferSubscription = jest.fn().mockResolvedValue(undefined);
  const getStatus: SupporterStore['getStatus'] = async () => ({
    subscription: { tier: 'M', state: 'renewing', periodEndsAt: 0 },
    isFreeOfferAvailable: false,
    paymentFailureMessage: null,
  });
  await renderStore({ getStatus, transferSubscription }, '/sync');
  await pressControl(/^Leave the household/);
  await pressControl('Leave');
  await pressControl(choice);
  await screen.findByText('This device has left the household');
  expect(transferSubscription).toHaveBeenCalledTimes(transferCount);
});

test('the free month is offered once', async () => {
  await renderStore();
  await pressControl('Start the free month');
  expect(await screen.findByText(/Your free month ends on 24 Aug 2025/)).toBeVisible();
  expect(screen.queryByText('Start the free month')).toBeNull();
});

test('a store page that the user closes changes nothing', async () => {
  await renderStore({ startPurchase: async () => CHECKOUT_URL });
  await pressControl(/Supporter M/);
  expect(await screen.findByRole('button', { name: /Supporter M/, disabled: false })).toBeVisible();
  expect(screen.queryByText('Thank you for your support')).toBeNull();
});

test('the store page opens as system UI, which does not lock the app', async () => {
  const openings: unknown[] = [];
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
    openings.push({ url, isSystemUi: isSystemUiOpen() });
    return { type: 'success', url };
  });
  await renderStore({ startPurchase: async () => CHECKOUT_URL });
  await pressControl(/Supporter M/);
  expect(openings).toEqual([{ url: CHECKOUT_URL, isSystemUi: true }]);
});

test("a failed purchase shows the store's message", async () => {
  await renderStore({
    startPurchase: () => Promise.reject(new CloudError('paymentFailed', 'Not sold here.')),
  });
  await pressControl(/Supporter M/);
  expect(await screen.findByText('Not sold here.')).toBeOnTheScreen();
});

test('an unreachable store says so, and can be tried again', async () => {
  const getStatus = jest
    .fn()
    .mockRejectedValueOnce(new CloudError('unreachable', 'No response'))
    .mockResolvedValue({
      subscription: null,
      isFreeOfferAvailable: true,
      paymentFailureMessage: null,
    });
  await renderStore({ getStatus });
  expect(await screen.findByText('Store unavailable')).toBeVisible();

  await pressControl('Try again');
  expect(await screen.findByText('Monthly tiers')).toBeVisible();
});

test('a store without paid tiers still has the free offer', async () => {
  await renderStore({ listPrices: async () => [] });
  expect(await screen.findByText('Paid tiers are not available at the moment.')).toBeVisible();
  expect(screen.getByText('Start the free month')).toBeVisible();
});
