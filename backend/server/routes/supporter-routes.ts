import { Hono } from 'hono';

import { MAX_JSON_BYTES, MAX_WEBHOOK_BYTES } from '../../protocol/limits';
import {
  checkoutRequestSchema,
  portalRequestSchema,
  transferRequestSchema,
} from '../../protocol/supporters';
import { limitBody, readBytes, readJson, type ApiEnvironment } from '../http/request';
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
    .use(guards.requireToken, guards.limitPayments, limitBody(MAX_JSON_BYTES))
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
    .post('/checkout', async (context) => {
      const request = await readJson(context, checkoutRequestSchema);
      const householdId = await findOrCreateHouseholdId(pool, context.var.tokenHash);
      return context.json({ url: await startCheckout(billing, householdId, request) });
    })
    .post('/portal', async (context) => {
      const request = await readJson(context, portalRequestSchema);
      const householdId = await findOrCreateHouseholdId(pool, context.var.tokenHash);
      return context.json({ url: await startPortal(billing, householdId, request) });
    })
    .post('/transfer', async (context) => {
      const { targetToken } = await readJson(context, transferRequestSchema);
      const source = await findHousehold(pool, context.var.tokenHash);
      if (source) {
        const targetId = await findOrCreateHouseholdId(pool, hashToken(targetToken));
        await transferSubscription(billing, source.id, targetId);
      }
      return context.body(null, 204);
    });
}

/** The routes that need no token. */
export function createStoreRoutes({ billing }: RouteServices): Hono<ApiEnvironment> {
  return new Hono<ApiEnvironment>()
    .get('/prices', async (context) =>
      context.json({ prices: (await billing.gateway?.listPrices()) ?? [] }),
    )
    .post('/stripe-webhook', limitBody(MAX_WEBHOOK_BYTES), async (context) => {
      const signature = context.req.header('Stripe-Signature') ?? '';
      await handleWebhook(billing, await readBytes(context), signature);
      return context.body(null, 204);
    });
}
