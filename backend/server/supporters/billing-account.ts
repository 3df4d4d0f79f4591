import type { Pool } from 'pg';

import type { Subscription } from '../../protocol/supporters';
import { queryRows, runTransaction, type Queryable, type Transaction } from '../database/pool';
import type { StripeGateway } from './stripe-gateway';
import { toSubscription } from './stripe-mapping';

export interface Billing {
  /** A pool of its own, since its transactions wait for Stripe and must not delay uploads. */
  pool: Pool;
  /** Null without Stripe keys. */
  gateway: StripeGateway | null;
}

export interface PaidSubscription {
  customerId: string;
  subscription: Subscription;
}

/** Serializes the billing changes of each household on all servers. */
export function runWithBillingLock<Result>(
  pool: Pool,
  householdIds: string[],
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (transaction) => {
    // A fixed order prevents deadlock.
    for (const id of householdIds.toSorted())
      await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [id]);
    return operation(transaction);
  });
}

/** In the order in which they became the household's. */
export async function listCustomerIds(database: Queryable, householdId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM stripe_customers WHERE household_id = $1 ORDER BY linked_at, id',
    [householdId],
  );
  return rows.map(({ id }) => id);
}

export async function findPaidSubscription(
  database: Queryable,
  householdId: string,
): Promise<PaidSubscription | null> {
  const rows = await queryRows<
    Omit<Subscription, 'periodEndsAt'> & { customerId: string; endsAt: Date }
  >(
    database,
    `SELECT customer_id AS "customerId", tier, state, period_ends_at AS "endsAt"
     FROM subscriptions WHERE household_id = $1 AND (state <> 'ending' OR period_ends_at > now())`,
    [householdId],
  );
  if (rows.length === 0) return null;
  const [{ customerId, tier, state, endsAt }] = rows;
  return { customerId, subscription: { tier, state, periodEndsAt: endsAt.getTime() } };
}

export async function recordSubscription(
  transaction: Transaction,
  householdId: string,
  paid: PaidSubscription | null,
): Promise<void> {
  await transaction.query('DELETE FROM subscriptions WHERE household_id = $1', [householdId]);
  if (!paid) return;
  const { tier, state, periodEndsAt } = paid.subscription;
  await transaction.query(
    `INSERT INTO subscriptions (household_id, customer_id, tier, state, period_ends_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [householdId, paid.customerId, tier, state, new Date(periodEndsAt)],
  );
}

/**
 * Records what Stripe holds now, and lets only the first of the household's subscriptions renew.
 * No event's content is used, so events may be repeated, late or out of order. Returns the ids of
 * the subscriptions that grant no tier. Requires the billing lock.
 */
export async function reconcileSubscriptions(
  transaction: Transaction,
  gateway: StripeGateway,
  householdId: string,
): Promise<{ unpaidIds: string[] }> {
  const paid: (PaidSubscription & { id: string })[] = [];
  const unpaidIds: string[] = [];
  for (const customerId of await listCustomerIds(transaction, householdId)) {
    const sources = await gateway.listSubscriptions(customerId);
    if (!sources)
      await transaction.query('DELETE FROM stripe_customers WHERE id = $1', [customerId]);
    for (const source of sources ?? []) {
      const subscription = toSubscription(source);
      if (subscription) paid.push({ id: source.id, customerId, subscription });
      else unpaidIds.push(source.id);
    }
  }

  const renewing = paid.filter(({ subscription }) => subscription.state !== 'ending');
  for (const duplicate of renewing.slice(1)) await gateway.stopRenewal(duplicate.id);
  await recordSubscription(transaction, householdId, renewing.at(0) ?? paid.at(0) ?? null);
  return { unpaidIds };
}

export async function refreshSubscription(
  pool: Pool,
  gateway: StripeGateway,
  householdId: string,
): Promise<void> {
  await runWithBillingLock(pool, [householdId], (transaction) =>
    reconcileSubscriptions(transaction, gateway, householdId),
  );
}
