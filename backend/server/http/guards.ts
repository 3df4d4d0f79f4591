import { createHash } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { MAX_BACKUP_BYTES } from '../../protocol/limits';
import { TOKEN_PATTERN } from '../../protocol/storage';
import { ApiError } from '../api-error';
import type { Settings } from '../settings';
import { hashToken } from '../storage/households';
import { getClientNetwork } from './client-address';
import { readBody, type ApiContext, type ApiMiddleware } from './request';

const SECONDS_BY_WINDOW = { minute: 60, day: 24 * 60 * 60 };
/** Uploads are buffered, so this bounds the memory that one address can occupy in a process. */
const MAX_CONCURRENT_UPLOAD_BYTES = 4 * MAX_BACKUP_BYTES;

export interface Guards {
  /** Sets `addressKey`, so it comes first. */
  limitAddress: ApiMiddleware;
  /** Sets `tokenHash`. */
  requireToken: ApiMiddleware;
  /** For routes that call Stripe, whose own rate limit all households share. */
  limitPayments: ApiMiddleware;
  /** Sets `body`, and counts it against the address's upload limits. */
  readUpload: (maxByteCount: number) => ApiMiddleware;
}

type ConsumePoints = (key: string, points?: number) => Promise<void>;

/** The counters are in PostgreSQL, so that a limit holds across servers. */
function createRateLimit(
  pool: Pool,
  limit: number,
  subject: string,
  window: keyof typeof SECONDS_BY_WINDOW,
): ConsumePoints {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: subject,
    points: limit,
    duration: SECONDS_BY_WINDOW[window],
    inMemoryBlockOnConsumed: limit + 1,
  });
  return async (key, points = 1) => {
    try {
      await limiter.consume(key, points);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const message = `The limit is ${limit} ${subject} per ${window}`;
      throw new ApiError('rateLimited', message, Math.ceil(rejection.msBeforeNext / 1000));
    }
  };
}

function readToken(context: ApiContext): string {
  const token = /^Bearer (.*)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
  if (token && TOKEN_PATTERN.test(token)) return token;
  throw new ApiError(
    'invalidRequest',
    'Authorization must be "Bearer" and 64 lower-case hex digits',
  );
}

function createUploadGuard(consumeKilobytes: ConsumePoints): Guards['readUpload'] {
  const reservedBytesByAddress = new Map<string, number>();
  const reserveBytes = (addressKey: string, byteCount: number): number => {
    const total = (reservedBytesByAddress.get(addressKey) ?? 0) + byteCount;
    if (total === 0) reservedBytesByAddress.delete(addressKey);
    else reservedBytesByAddress.set(addressKey, total);
    return total;
  };

  return (maxByteCount) => async (context, next) => {
    const { addressKey } = context.var;
    // A chunked body counts as the largest possible one.
    const declaredByteCount = Number(context.req.header('Content-Length') ?? maxByteCount);
    const byteCount = Math.min(declaredByteCount, maxByteCount);
    try {
      if (reserveBytes(addressKey, byteCount) > MAX_CONCURRENT_UPLOAD_BYTES) {
        const message = `An address may upload ${MAX_CONCURRENT_UPLOAD_BYTES} bytes at a time`;
        throw new ApiError('rateLimited', message, SECONDS_BY_WINDOW.minute);
      }
      await readBody(maxByteCount)(context, async () => {
        await consumeKilobytes(addressKey, Math.ceil(context.var.body.length / 1024));
        await next();
      });
    } finally {
      reserveBytes(addressKey, -byteCount);
    }
  };
}

export function createGuards(pool: Pool, settings: Settings): Guards {
  const consumeAddressRequest = createRateLimit(
    pool,
    settings.ADDRESS_REQUESTS_PER_MINUTE,
    'requests per address',
    'minute',
  );
  const consumeTokenRequest = createRateLimit(
    pool,
    settings.TOKEN_REQUESTS_PER_MINUTE,
    'requests per token',
    'minute',
  );
  const consumePaymentRequest = createRateLimit(
    pool,
    settings.ADDRESS_PAYMENT_REQUESTS_PER_MINUTE,
    'payment requests per address',
    'minute',
  );
  const consumeKilobytes = createRateLimit(
    pool,
    settings.ADDRESS_UPLOAD_MEGABYTES_PER_DAY * 1024,
    'uploaded kilobytes per address',
    'day',
  );

  return {
    limitAddress: async (context, next) => {
      const network = getClientNetwork(
        context.env.incoming.socket.remoteAddress ?? '',
        context.req.header('X-Forwarded-For'),
        settings.TRUSTED_PROXY_COUNT,
      );
      context.set('addressKey', createHash('sha256').update(network).digest('base64url'));
      await consumeAddressRequest(context.var.addressKey);
      await next();
    },
    requireToken: async (context, next) => {
      context.set('tokenHash', hashToken(readToken(context)));
      await consumeTokenRequest(context.var.tokenHash.toString('base64url'));
      await next();
    },
    limitPayments: async (context, next) => {
      await consumePaymentRequest(context.var.addressKey);
      await next();
    },
    readUpload: createUploadGuard(consumeKilobytes),
  };
}
