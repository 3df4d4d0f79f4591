import { Hono } from 'hono';

import { MAX_JSON_BYTES, MAX_KEY_RING_BYTES } from '../../protocol/limits';
import { replaceTokenRequestSchema, type HouseholdResponse } from '../../protocol/storage';
import { decodeBase64, parseJsonBody, type ApiEnvironment } from '../http/request';
import {
  eraseHousehold,
  findHousehold,
  findOrCreateHouseholdId,
  hashToken,
  reactivateHousehold,
  replaceToken,
  type Household,
} from '../storage/households';
import { runWithBillingLock } from '../supporters/billing-account';
import { closeBillingAccount } from '../supporters/commands';
import type { RouteServices } from './route-services';

function describeHousehold(household: Household | undefined): HouseholdResponse {
  if (!household) return { state: 'unknown', keyRing: null };
  return {
    state: household.isErased ? 'erased' : 'active',
    keyRing: household.keyRing?.toString('base64') ?? null,
  };
}

export function createHouseholdRoutes({
  pool,
  billing,
  guards,
}: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(guards.requireToken)
    .get('/', async (context) =>
      context.json(describeHousehold(await findHousehold(pool, context.var.tokenHash))),
    )
    .put('/token', guards.readUpload(MAX_JSON_BYTES), async (context) => {
      const request = parseJsonBody(replaceTokenRequestSchema, context);
      const keyRing = decodeBase64('keyRing', request.keyRing, MAX_KEY_RING_BYTES);
      await replaceToken(pool, context.var.tokenHash, hashToken(request.newToken), keyRing);
      return context.body(null, 204);
    })
    .delete('/', guards.limitPayments, async (context) => {
      const householdId = await findOrCreateHouseholdId(pool, context.var.tokenHash);
      // If Stripe fails, nothing is erased, so an erased household is never still billed.
      await runWithBillingLock(billing.pool, [householdId], async (transaction) => {
        await closeBillingAccount(transaction, billing.gateway, householdId);
        await eraseHousehold(transaction, householdId);
      });
      return context.body(null, 204);
    })
    .post('/reactivation', async (context) => {
      await reactivateHousehold(pool, context.var.tokenHash);
      return context.body(null, 204);
    });
}
