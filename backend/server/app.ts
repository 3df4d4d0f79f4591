import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import Stripe from 'stripe';

import { STATUS_BY_ERROR_CODE } from '../protocol/errors';
import { API_PATH, HEALTH_PATH, SUMMARY_HEADER } from '../protocol/http';
import { ApiError } from './api-error';
import type { ApiEnvironment, ApiMiddleware } from './http/request';
import { securityHeaders } from './http/security-headers';
import { createBackupRoutes } from './routes/backup-routes';
import { createHouseholdRoutes } from './routes/household-routes';
import { RETURN_PAGE } from './routes/return-page';
import type { RouteServices } from './routes/route-services';
import { createStoreRoutes, createSupporterRoutes } from './routes/supporter-routes';
import { createSyncRoutes } from './routes/sync-routes';
import { createWebAppRoutes } from './routes/web-app-routes';
import { RETURN_PATHS } from './supporters/stripe-gateway';
import { toApiError } from './supporters/stripe-mapping';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function sendError(context: Context, { code, message, retryAfterSeconds }: ApiError): Response {
  context.header('Cache-Control', 'no-store');
  if (retryAfterSeconds !== undefined) context.header('Retry-After', String(retryAfterSeconds));
  return context.json({ code, message }, STATUS_BY_ERROR_CODE[code]);
}

function sendNotFound(context: Context): Response {
  return sendError(context, new ApiError('notFound', 'No route matches the method and path'));
}

/** Logs the route's pattern, and never a URL, header, body or address. */
function logRequests(logger: Logger): ApiMiddleware {
  return async (context, next) => {
    const startedAt = performance.now();
    await next();
    const entry = {
      method: context.req.method,
      route: routePath(context),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startedAt),
    };
    logger.info(entry, 'Request handled');
  };
}

function createApi(services: RouteServices): Hono<ApiEnvironment> {
  // Any origin may call: the API has no cookies, so a page can act only with a token that it knows.
  const allowAnyOrigin = cors({
    allowHeaders: ['Authorization', 'Content-Type', SUMMARY_HEADER],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  return new Hono<ApiEnvironment>()
    .use(allowAnyOrigin)
    .use(services.guards.limitAddress, (context, next) => {
      context.header('Cache-Control', 'no-store');
      return next();
    })
    .route('/household', createHouseholdRoutes(services))
    .route('/backups', createBackupRoutes(services))
    .route('/sync', createSyncRoutes(services))
    .route('/supporter', createSupporterRoutes(services))
    .route('/store', createStoreRoutes(services))
    .all('*', sendNotFound);
}

export function createApp(
  services: RouteServices,
  webDirectory: string | null,
): Hono<ApiEnvironment> {
  const { pool, logger } = services;
  const app = new Hono<ApiEnvironment>();
  app.use(logRequests(logger), securityHeaders);
  app.get(HEALTH_PATH, (context) =>
    pool.query('SELECT').then(
      () => context.json({ status: 'ok' }),
      () => context.json({ status: 'databaseUnreachable' }, 503),
    ),
  );
  app.route(API_PATH, createApi(services));
  app.get(RETURN_PATHS.phoneApp, (context) => context.html(RETURN_PAGE));
  if (webDirectory) app.route('/', createWebAppRoutes(webDirectory));

  app.notFound(sendNotFound);
  app.onError((error, context) => {
    if (error instanceof ApiError) return sendError(context, error);
    logger.error({ err: error }, 'Request failed');
    if (error instanceof Stripe.errors.StripeError) return sendError(context, toApiError(error));
    return sendError(
      context,
      new ApiError('serverError', 'The server failed to handle the request'),
    );
  });
  return app;
}
