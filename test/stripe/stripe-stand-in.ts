import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { html } from 'hono/html';
import { createHmac } from 'node:crypto';

import { API_PATH } from '../../backend/protocol/http';
import { startHttpServer } from '../../backend/server/http/http-server';
import {
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from '../../dev/node/test-backend';
import { DECLINE_MESSAGE, StripeAccount, type StripeEvent } from './stripe-account';
import { createStripeApi, STRIPE_SECRET_KEY } from './stripe-api';

const STRIPE_WEBHOOK_SECRET = 'whsec_standIn';

interface SignatureOptions {
  secret?: string;
  ageSeconds?: number;
}

export interface BackendWithStripe extends TestBackend {
  stripe: StripeAccount;
  /** Makes every later API call fail, as in an outage. */
  setStripeAvailable: (isAvailable: boolean) => void;
  /** Posts a webhook, and returns the HTTP status. */
  deliverEvent: (event: StripeEvent, options?: SignatureOptions) => Promise<number>;
}

/** Follows https://docs.stripe.com/webhooks#verify-manually. */
function signPayload(
  payload: string,
  { secret = STRIPE_WEBHOOK_SECRET, ageSeconds = 0 }: SignatureOptions = {},
): string {
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const signature = createHmac('sha256', secret).update(`${timestamp}.${payload}`).digest('hex');
  return `t=${timestamp},v1=${signature}`;
}

/** Checkout and the customer portal, reduced to their buttons. */
function createHostedPages(account: StripeAccount): Hono {
  return new Hono()
    .get('/checkout/:id', (context) =>
      context.html(
        '<form method="post"><button>Subscribe</button><button name="decline" value="true">Use an empty card</button></form>',
      ),
    )
    .post('/checkout/:id', async (context) => {
      const { session } = account.getCheckout(context.req.url);
      if ((await context.req.parseBody()).decline) {
        account.declineCheckout(context.req.url);
        return context.html(html`${DECLINE_MESSAGE} <a href="${session.cancel_url}">Back</a>`);
      }
      account.completeCheckout(context.req.url);
      return context.redirect(String(session.success_url), 303);
    })
    .get('/portal/:customerId', (context) =>
      context.html('<form method="post"><button>Cancel subscription</button></form>'),
    )
    .post('/portal/:customerId', (context) => {
      account.cancelAtPeriodEnd(
        account.listCurrentSubscriptions(context.req.param('customerId'))[0],
      );
      return context.redirect(String(context.req.query('returnUrl')), 303);
    });
}

/** Starts the real server, with the real Stripe library pointed at a stand-in on loopback. */
export async function startBackendWithStripe(
  options: TestBackendOptions = {},
): Promise<BackendWithStripe> {
  const stripe = new StripeAccount();
  let isStripeAvailable = true;
  const app = new Hono()
    .use(async (context, next) =>
      isStripeAvailable
        ? next()
        : context.json({ error: { type: 'api_error', message: 'Outage' } }, 500),
    )
    .route('/v1', createStripeApi(stripe))
    .route('/', createHostedPages(stripe));
  const standIn = await startHttpServer(getRequestListener(app.fetch), '127.0.0.1', 0);

  const { hostname: host, port } = new URL(standIn.url);
  const backend = await startTestBackend({
    ...options,
    stripeConfig: { protocol: 'http', host, port, maxNetworkRetries: 0 },
  });
  // PUBLIC_URL is known only once the server has a port.
  const stripeSettings = { STRIPE_SECRET_KEY, STRIPE_WEBHOOK_SECRET, PUBLIC_URL: backend.url };
  await backend.restartServer({ ...stripeSettings, ...options.settings });

  return {
    ...backend,
    stripe,
    setStripeAvailable: (isAvailable) => (isStripeAvailable = isAvailable),
    deliverEvent: async (event, signatureOptions) => {
      const body = JSON.stringify(event, null, 2);
      const headers = { 'Stripe-Signature': signPayload(body, signatureOptions) };
      const url = `${backend.url}${API_PATH}/store/stripe-webhook`;
      return (await fetch(url, { method: 'POST', headers, body })).status;
    },
    stop: async () => {
      await backend.stop();
      await standIn.close(0);
    },
  };
}
