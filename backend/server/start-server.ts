import { getRequestListener } from '@hono/node-server';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import type Stripe from 'stripe';

import { STORAGE_LIMITS, type StorageLimits } from '../protocol/limits';
import { createApp } from './app';
import { applyMigrations } from './database/migrate';
import { createPool } from './database/pool';
import { createGuards } from './http/guards';
import { startHttpServer } from './http/http-server';
import type { Settings } from './settings';
import { StripeGateway } from './supporters/stripe-gateway';

const BILLING_POOL_SIZE = 4;

export interface ServerOptions {
  settings: Settings;
  logger: Logger;
  storageLimits?: StorageLimits;
  stripeConfig?: Stripe.StripeConfig;
}

export interface RunningServer {
  url: string;
  /** Lets the requests in progress finish. Safe to call more than once. */
  stop: () => Promise<void>;
}

function createGateway({ settings, stripeConfig }: ServerOptions): StripeGateway | null {
  const {
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
    PUBLIC_URL: publicUrl,
  } = settings;
  if (!secretKey || !webhookSecret || !publicUrl) return null;
  return new StripeGateway({ secretKey, webhookSecret, publicUrl }, stripeConfig);
}

function findWebDirectory({ WEB_DIRECTORY: directory }: Settings): string | null {
  return directory && existsSync(join(directory, 'index.html')) ? directory : null;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, storageLimits = STORAGE_LIMITS } = options;
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const billing = {
    pool: createPool(settings.DATABASE_URL, BILLING_POOL_SIZE, logger),
    gateway: createGateway(options),
  };
  const closePools = async (): Promise<void> => {
    await Promise.all([pool.end(), billing.pool.end()]);
  };

  try {
    await applyMigrations(pool);
    const webDirectory = findWebDirectory(settings);
    const guards = createGuards(pool, settings);
    const app = createApp({ pool, billing, guards, storageLimits, logger }, webDirectory);
    const listener = getRequestListener(app.fetch);
    const { url, close } = await startHttpServer(
      (request, response) => void listener(request, response),
      settings.HOST,
      settings.PORT,
    );
    logger.info({ url, webDirectory, hasPayments: billing.gateway !== null }, 'Server started');

    let stopping: Promise<void> | undefined;
    return {
      url,
      stop: () => (stopping ??= close(settings.SHUTDOWN_TIMEOUT_SECONDS * 1000).then(closePools)),
    };
  } catch (error) {
    await closePools();
    throw error;
  }
}
