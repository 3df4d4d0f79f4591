import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import getRawBody from 'raw-body';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { ApiError } from '../api-error';
import type { TokenHash } from '../storage/households';

export interface ApiEnvironment {
  Bindings: HttpBindings;
  Variables: { addressKey: string; tokenHash: TokenHash; body: Buffer };
}

export type ApiContext = Context<ApiEnvironment>;
export type ApiMiddleware = MiddlewareHandler<ApiEnvironment>;

/** Sets `body`. Reading Node's stream takes far less CPU than Hono's `bodyLimit` and web streams. */
export function readBody(maxByteCount: number): ApiMiddleware {
  return async (context, next) => {
    const options = { length: context.req.header('Content-Length'), limit: maxByteCount };
    const body = await getRawBody(context.env.incoming, options).catch(
      ({ type }: getRawBody.RawBodyError) => {
        throw type === 'entity.too.large'
          ? new ApiError('tooLarge', `The request body exceeds ${maxByteCount} bytes`)
          : new ApiError('invalidRequest', 'The request body is incomplete');
      },
    );
    if (body.length === 0) throw new ApiError('invalidRequest', 'The request body is empty');
    context.set('body', body);
    await next();
  };
}

export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: Record<string, unknown>,
): InferType<Schema> {
  // Every field is a scalar, so yup is never given nested input to traverse or print.
  const fields = Object.keys(schema.fields).map((name) => {
    if (typeof input[name] === 'object') throw new ApiError('invalidRequest', `${name} is invalid`);
    return [name, input[name]];
  });
  try {
    return schema.validateSync(Object.fromEntries(fields));
  } catch (error) {
    throw error instanceof ValidationError ? new ApiError('invalidRequest', error.message) : error;
  }
}

export function parseJsonBody<Schema extends AnyObjectSchema>(
  schema: Schema,
  context: ApiContext,
): InferType<Schema> {
  let fields: Record<string, unknown>;
  try {
    fields = { ...(JSON.parse(context.var.body.toString()) as object | null) };
  } catch {
    throw new ApiError('invalidRequest', 'The request body is not JSON');
  }
  return parseInput(schema, fields);
}

export function decodeBase64(name: string, text: string, maxByteCount: number): Buffer {
  const bytes = Buffer.from(text, 'base64');
  if (bytes.length > maxByteCount)
    throw new ApiError('tooLarge', `${name} exceeds ${maxByteCount} bytes`);
  return bytes;
}
