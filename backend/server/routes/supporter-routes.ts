import { Hono } from 'hono';

import { MAX_JSON_BYTES, MAX_WEBHOOK_BYTES } from '../../protocol/limits';
import {
  checkoutRequestSchema,
  portalRequestSchema,
  transferRequestSchema,
} from '../../protocol/supporters';
import { parseJsonBody, readBody, type ApiEnvironment } from '../http/request';
import { findHousehold, findOrCreateHouseholdId, hashToken } from '../storage/households';
import {
  claimFreeOffer,
  handleWebhook,
  startCheckout,
  startPortal,
  transferSubscription,
} from '../supporters/commands';
import { getSupporterStatus, NEW_HOUSEHOLD_STATUS } from '../supporters/status';
import type { RouteServices } from './route-services';

export function createSupporterRoutes({
  pool,
  billing,
  guards,
  logger,
}: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .use(guards.requireToken, guards.limitPayments)
    .get('/', async (context) => {
      const household = await findHousehold(pool, context.var.tokenHash);
      return context.json(
        household ? await getSupporterStatus(billing, household.id, logger) : NEW_HOUSEHOLD_STATUS,
      );
    })
    .post('/free-offer', async (context) => {
      await claimFreeOffer(billing, await findOrCreateHouseholdId(pool, context.var.tokenHash));
      return context.body(null, 204);
    })
    .post('/checkout', readBody(MAX_JSON_BYTES), async (context) => {
      const request = parseJsonBody(checkoutRequestSchema, context);
      const householdId = await findOrCreateHouseholdId(pool, context.var.tokenHash);
      return context.json({ url: await startCheckout(billing, householdId, request) });
    })
    .post('/portal', readBody(MAX_JSON_BYTES), async (context) => {
      const request = parseJsonBody(portalRequestSchema, context);
      const householdId = await findOrCreateHouseholdId(pool, context.var.tokenHash);
      return context.json({ url: await startPortal(billing, householdId, request) });
    })
    .post('/transfer', readBody(MAX_JSON_BYTES), async (context) => {
      const { targetToken } = parseJsonBody(transferRequestSchema, context);
      const source = await findHousehold(pool, context.var.tokenHash);
      if (source) {
        const targetId = await findOrCreateHouseholdId(pool, hashToken(targetToken));
        await transferSubscription(billing, source.id, targetId);
      }
      return context.body(null, 204);
    });
}

/** The routes that need no token. */
export function createStoreRoutes({ billing, guards }: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .get('/prices', guards.limitPayments, async (context) =>
      context.json({ prices: (await billing.gateway?.listPrices()) ?? [] }),
    )
    .post('/stripe-webhook', readBody(MAX_WEBHOOK_BYTES), async (context) => {
      const signature = context.req.header('Stripe-Signature') ?? '';
      await handleWebhook(billing, context.var.body, signature);
      return context.body(null, 204);
    });
}
