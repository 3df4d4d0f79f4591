import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type Stripe from 'stripe';

import { createId, createList, type CheckoutSession, type StripeAccount } from './stripe-account';

export const STRIPE_SECRET_KEY = 'sk_test_standIn';

/** The body follows https://docs.stripe.com/api/errors. */
function refuseRequest(status: 400 | 401 | 404, message: string, code?: string): never {
  const error = { type: 'invalid_request_error', code, message };
  throw new HTTPException(status, { res: Response.json({ error }, { status }) });
}

function getResource<Resource extends { id: string }>(resources: Resource[], id: string): Resource {
  return (
    resources.find((resource) => resource.id === id) ??
    refuseRequest(404, `No such resource: '${id}'`, 'resource_missing')
  );
}

async function readParameter(context: Context, name: string): Promise<string> {
  const value = new URLSearchParams(await context.req.text()).get(name);
  return value ?? refuseRequest(400, `Missing required param: ${name}.`, 'parameter_missing');
}

function readListParameter(context: Context, name: string): string[] {
  return Object.entries(context.req.query()).flatMap(([key, value]) =>
    key.startsWith(`${name}[`) ? value : [],
  );
}

/** The part of https://docs.stripe.com/api that the server uses. */
export function createStripeApi(account: StripeAccount): Hono {
  const api = new Hono();
  const listSessions = () => account.checkouts.map(({ session }) => session);
  const requireCustomer = (id: string): string =>
    getResource(
      account.customers.filter(({ isDeleted }) => !isDeleted),
      id,
    ).id;

  api.use((context, next) => {
    const authorization = context.req.header('Authorization');
    if (authorization !== `Bearer ${STRIPE_SECRET_KEY}`)
      refuseRequest(401, `Invalid API Key provided: sk_test_****${authorization?.slice(-4)}`);
    return next();
  });

  api.get('/products', (context) => {
    const isExpanded = readListParameter(context, 'expand').includes('data.default_price');
    const products = account.products
      .filter(({ id }) => readListParameter(context, 'ids').includes(id))
      .map((product) =>
        isExpanded ? product : { ...product, default_price: product.default_price.id },
      );
    return context.json(createList(context.req.path, products));
  });

  api.post('/customers', (context) => {
    const id = createId('cus');
    account.customers.push({ id, isDeleted: false });
    return context.json({ id, object: 'customer' });
  });
  api.get('/customers/:id', (context) => {
    const { id, isDeleted } = getResource(account.customers, context.req.param('id'));
    if (isDeleted)
      return context.json({
        id,
        object: 'customer',
        deleted: true,
      } satisfies Stripe.DeletedCustomer);
    const subscriptions = readListParameter(context, 'expand').includes('subscriptions')
      ? createList(`${context.req.path}/subscriptions`, account.listCurrentSubscriptions(id))
      : undefined;
    return Response.json({ id, object: 'customer', subscriptions });
  });
  api.delete('/customers/:id', (context) => {
    const id = requireCustomer(context.req.param('id'));
    account.deleteCustomer(id);
    return context.json({ id, object: 'customer', deleted: true } satisfies Stripe.DeletedCustomer);
  });

  api.get('/payment_intents', (context) => {
    const matches = account.paymentIntents
      .filter(({ customer }) => customer === context.req.query('customer'))
      .slice(0, Number(context.req.query('limit') ?? 10));
    return Response.json(createList(context.req.path, matches));
  });

  api.post('/subscriptions/:id', async (context) => {
    const subscription = getResource(account.subscriptions, context.req.param('id'));
    if ((await readParameter(context, 'cancel_at_period_end')) === 'true')
      account.cancelAtPeriodEnd(subscription);
    return Response.json(subscription);
  });
  api.delete('/subscriptions/:id', (context) => {
    const subscription = getResource(account.subscriptions, context.req.param('id'));
    account.updateSubscription(subscription, { status: 'canceled' });
    return Response.json(subscription);
  });

  api.get('/checkout/sessions', (context) => {
    const { customer, status } = context.req.query();
    const matches = listSessions().filter(
      (session) => session.customer === customer && session.status === status,
    );
    return Response.json(createList(context.req.path, matches));
  });
  api.post('/checkout/sessions', async (context) => {
    const prices = account.products.map((product) => product.default_price);
    const price = getResource(prices, await readParameter(context, 'line_items[0][price]'));
    if (!getResource(account.products, price.product as string).active)
      refuseRequest(400, 'This price is not available because its product is not active.');
    const id = createId('cs_test');
    const session: CheckoutSession = {
      id,
      object: 'checkout.session',
      cancel_url: await readParameter(context, 'cancel_url'),
      customer: requireCustomer(await readParameter(context, 'customer')),
      locale: await readParameter(context, 'locale'),
      mode: await readParameter(context, 'mode'),
      status: 'open',
      success_url: await readParameter(context, 'success_url'),
      url: new URL(`/checkout/${id}`, context.req.url).href,
    };
    account.checkouts.unshift({ session, price });
    return Response.json(session);
  });
  api.post('/checkout/sessions/:id/expire', (context) => {
    const session = getResource(listSessions(), context.req.param('id'));
    if (session.status !== 'open')
      refuseRequest(400, 'Only open Checkout Sessions can be expired.');
    return Response.json(Object.assign(session, { status: 'expired', url: null }));
  });

  api.post('/billing_portal/sessions', async (context) => {
    const customer = requireCustomer(await readParameter(context, 'customer'));
    const returnUrl = await readParameter(context, 'return_url');
    return context.json({
      id: createId('bps'),
      object: 'billing_portal.session',
      customer,
      return_url: returnUrl,
      url: new URL(`/portal/${customer}?${new URLSearchParams({ returnUrl })}`, context.req.url)
        .href,
    } satisfies Partial<Stripe.BillingPortal.Session>);
  });

  return api;
}
