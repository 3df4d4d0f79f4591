import type { Logger } from 'pino';

import type { StatusResponse, Subscription } from '../../protocol/supporters';
import { queryRows } from '../database/pool';
import {
  findPaidSubscription,
  listCustomerIds,
  refreshSubscription,
  type Billing,
} from './billing-account';

/** How long the message of a failed purchase is reported. */
const PURCHASE_FAILURE_TTL_MS = 60 * 60_000;

export const NEW_HOUSEHOLD_STATUS: StatusResponse = {
  subscription: null,
  isFreeOfferAvailable: true,
  paymentFailureMessage: null,
};

/** Updates the recorded subscription, and returns the message of a payment failure to report. */
async function lookUpAtStripe(
  { pool, gateway }: Billing,
  householdId: string,
): Promise<string | null> {
  if (!gateway) return null;
  await refreshSubscription(pool, gateway, householdId);

  const paid = await findPaidSubscription(pool, householdId);
  if (paid && paid.subscription.state !== 'pastDue') return null;
  const customerId = paid?.customerId ?? (await listCustomerIds(pool, householdId)).at(0);
  const failure = customerId ? await gateway.findPaymentFailure(customerId) : null;
  if (!failure) return null;
  return paid || Date.now() - failure.createdAt < PURCHASE_FAILURE_TTL_MS ? failure.message : null;
}

/** Does not wait for a webhook. While Stripe is unreachable, it reports the recorded subscription. */
export async function getSupporterStatus(
  billing: Billing,
  householdId: string,
  logger: Logger,
): Promise<StatusResponse> {
  const paymentFailureMessage = await lookUpAtStripe(billing, householdId).catch(
    (error: unknown) => {
      logger.warn({ err: error }, 'Subscription look-up failed');
      return null;
    },
  );
  const paid = await findPaidSubscription(billing.pool, householdId);
  const [{ endsAt }] = await queryRows<{ endsAt: Date | null }>(
    billing.pool,
    'SELECT free_offer_ends_at AS "endsAt" FROM households WHERE id = $1',
    [householdId],
  );
  const freeOffer: Subscription | null =
    endsAt && endsAt.getTime() > Date.now()
      ? { tier: 'XXS', state: 'freeOffer', periodEndsAt: endsAt.getTime() }
      : null;
  return {
    subscription: paid?.subscription ?? freeOffer,
    isFreeOfferAvailable: !endsAt && !paid,
    paymentFailureMessage,
  };
}
