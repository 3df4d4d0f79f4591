import { CloudError } from '../../src/cloud/cloud-error';
import {
  SUPPORTER_TIERS,
  type Subscription,
  type SupporterStore,
} from '../../src/cloud/supporter-store';
import { findOrAddHousehold, type LocalHousehold, type LocalState } from './local-state';

const PERIOD_MS = 30 * 24 * 60 * 60_000;
const EUROS_BY_TIER = { XXS: 0.99, XS: 1.99, S: 2.99, M: 4.99, L: 7.99, XL: 11.99, XXL: 19.99 };

function findPaidSubscription({ paidSubscription }: LocalHousehold): Subscription | null {
  const hasEnded =
    paidSubscription?.state === 'ending' && paidSubscription.periodEndsAt <= Date.now();
  return hasEnded ? null : paidSubscription;
}

function findFreeOffer({ freeOfferEndsAt }: LocalHousehold): Subscription | null {
  if (freeOfferEndsAt === null || freeOfferEndsAt <= Date.now()) return null;
  return { tier: 'XXS', state: 'freeOffer', periodEndsAt: freeOfferEndsAt };
}

function assertNotSubscribed(household: LocalHousehold): void {
  if (findPaidSubscription(household))
    throw new CloudError('alreadySubscribed', 'The household has a paid subscription');
}

/** Grants a tier without payment. Managing a subscription cancels it, or resumes a cancelled one. */
export function createLocalSupporterStore(localState: LocalState): SupporterStore {
  return {
    listPrices: () =>
      Promise.resolve(
        SUPPORTER_TIERS.map((tier) => ({
          tier,
          amount: EUROS_BY_TIER[tier],
          currency: 'EUR',
        })),
      ),

    getStatus: (token) =>
      localState.readHousehold(token, (household) => ({
        subscription: findPaidSubscription(household) ?? findFreeOffer(household),
        isFreeOfferAvailable:
          household.freeOfferEndsAt === null && !findPaidSubscription(household),
        paymentFailureMessage: null,
      })),

    claimFreeOffer: (token) =>
      localState.updateHousehold(token, (household) => {
        assertNotSubscribed(household);
        if (household.freeOfferEndsAt !== null)
          throw new CloudError('freeOfferUsed', 'The household has had the free offer');
        household.freeOfferEndsAt = Date.now() + PERIOD_MS;
      }),

    startPurchase: (token, tier) =>
      localState.updateHousehold(token, (household) => {
        assertNotSubscribed(household);
        household.paidSubscription = {
          tier,
          state: 'renewing',
          periodEndsAt: Date.now() + PERIOD_MS,
        };
        return null;
      }),

    startManagement: (token) =>
      localState.updateHousehold(token, (household) => {
        const subscription = findPaidSubscription(household);
        if (!subscription)
          throw new CloudError('notFound', 'The household has no paid subscription');
        subscription.state = subscription.state === 'ending' ? 'renewing' : 'ending';
        return null;
      }),

    async transferSubscription(token, targetToken) {
      const isUnknown = await localState.readHousehold(token, ({ state }) => state === 'unknown');
      if (isUnknown || token === targetToken) return;
      await localState.updateHousehold(token, (source, households) => {
        const target = findOrAddHousehold(households, targetToken);
        const candidates = [target, source].flatMap(
          (household) => findPaidSubscription(household) ?? [],
        );
        target.paidSubscription =
          candidates.find(({ state }) => state !== 'ending') ?? candidates.at(0) ?? null;
        target.freeOfferEndsAt ??= source.freeOfferEndsAt;
        source.paidSubscription = null;
      });
    },
  };
}
