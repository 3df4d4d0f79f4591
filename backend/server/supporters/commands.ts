import type { CheckoutRequest, PortalRequest } from '../../protocol/supporters';
import { ApiError } from '../api-error';
import { queryRows, type Queryable, type Transaction } from '../database/pool';
import {
  findPaidSubscription,
  listCustomerIds,
  reconcileSubscriptions,
  recordSubscription,
  refreshSubscription,
  runWithBillingLock,
  type Billing,
} from './billing-account';
import { requireGateway, type StripeGateway } from './stripe-gateway';

async function assertNotSubscribed(database: Queryable, householdId: string): Promise<void> {
  if (await findPaidSubscription(database, householdId))
    throw new ApiError('alreadySubscribed', 'The household has a paid subscription');
}

export async function claimFreeOffer({ pool }: Billing, householdId: string): Promise<void> {
  await assertNotSubscribed(pool, householdId);
  const { rowCount } = await pool.query(
    `UPDATE households SET free_offer_ends_at = now() + interval '1 month'
     WHERE id = $1 AND free_offer_ends_at IS NULL`,
    [householdId],
  );
  if (rowCount === 0) throw new ApiError('freeOfferUsed', 'The household has had the free offer');
}

async function findOrCreateCustomerId(
  transaction: Transaction,
  gateway: StripeGateway,
  householdId: string,
): Promise<string> {
  const existingId = (await listCustomerIds(transaction, householdId)).at(0);
  if (existingId) return existingId;
  const id = await gateway.createCustomer(householdId);
  await transaction.query('INSERT INTO stripe_customers (id, household_id) VALUES ($1, $2)', [
    id,
    householdId,
  ]);
  return id;
}

/** Expiring comes first, so that no earlier session can complete after the look-up. */
async function expireCheckoutsAndReconcile(
  transaction: Transaction,
  gateway: StripeGateway,
  householdId: string,
): Promise<{ unpaidIds: string[] }> {
  for (const customerId of await listCustomerIds(transaction, householdId))
    await gateway.expireCheckouts(customerId);
  return reconcileSubscriptions(transaction, gateway, householdId);
}

/** Returns the URL of a Checkout Session, which is then the household's only way to be billed. */
export async function startCheckout(
  billing: Billing,
  householdId: string,
  request: CheckoutRequest,
): Promise<string> {
  const gateway = requireGateway(billing.gateway);
  const priceId = await gateway.getPriceId(request.tier);
  // Drops the customers that were deleted at Stripe.
  await refreshSubscription(billing.pool, gateway, householdId);

  return runWithBillingLock(billing.pool, [householdId], async (transaction) => {
    const { unpaidIds } = await expireCheckoutsAndReconcile(transaction, gateway, householdId);
    await assertNotSubscribed(transaction, householdId);
    for (const subscriptionId of unpaidIds) await gateway.cancelSubscription(subscriptionId);

    const customerId = await findOrCreateCustomerId(transaction, gateway, householdId);
    return gateway.createCheckoutUrl(customerId, priceId, request);
  });
}

export async function startPortal(
  billing: Billing,
  householdId: string,
  request: PortalRequest,
): Promise<string> {
  const paid = await findPaidSubscription(billing.pool, householdId);
  if (!paid) throw new ApiError('notFound', 'The household has no paid subscription');
  return requireGateway(billing.gateway).createPortalUrl(paid.customerId, request);
}

export async function transferSubscription(
  { pool, gateway }: Billing,
  sourceId: string,
  targetId: string,
): Promise<void> {
  if (sourceId === targetId) return;
  await runWithBillingLock(pool, [sourceId, targetId], async (transaction) => {
    if (gateway) await expireCheckoutsAndReconcile(transaction, gateway, sourceId);
    const paid = await findPaidSubscription(transaction, sourceId);
    // Only a paying customer moves, because Stripe's pages show its mail address and invoices.
    if (paid) {
      await transaction.query(
        'UPDATE stripe_customers SET household_id = $2, linked_at = now() WHERE id = $1',
        [paid.customerId, targetId],
      );
      await recordSubscription(transaction, sourceId, null);
      await expireCheckoutsAndReconcile(transaction, requireGateway(gateway), targetId);
    }
    await transaction.query(
      `UPDATE households
       SET free_offer_ends_at = (SELECT free_offer_ends_at FROM households WHERE id = $1)
       WHERE id = $2 AND free_offer_ends_at IS NULL`,
      [sourceId, targetId],
    );
  });
}

/** Ends the subscription and the free offer, which stays used. Requires the billing lock. */
export async function closeBillingAccount(
  transaction: Transaction,
  gateway: StripeGateway | null,
  householdId: string,
): Promise<void> {
  // Without keys, the subscription would go on billing a household that can no longer cancel it.
  if (await findPaidSubscription(transaction, householdId)) requireGateway(gateway);
  for (const customerId of await listCustomerIds(transaction, householdId))
    await gateway?.deleteCustomer(customerId);
  await transaction.query('DELETE FROM stripe_customers WHERE household_id = $1', [householdId]);
  await transaction.query(
    `UPDATE households SET free_offer_ends_at = 'epoch'
     WHERE id = $1 AND free_offer_ends_at IS NOT NULL`,
    [householdId],
  );
}

export async function handleWebhook(
  billing: Billing,
  payload: Buffer,
  signature: string,
): Promise<void> {
  const gateway = requireGateway(billing.gateway);
  const owners = await queryRows<{ householdId: string }>(
    billing.pool,
    'SELECT household_id AS "householdId" FROM stripe_customers WHERE id = $1',
    [gateway.readEventCustomerId(payload, signature)],
  );
  if (owners.length > 0) await refreshSubscription(billing.pool, gateway, owners[0].householdId);
}
