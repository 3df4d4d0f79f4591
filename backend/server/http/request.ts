import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { ApiError } from '../api-error';
import type { TokenHash } from '../storage/households';

export interface ApiEnvironment {
  Bindings: HttpBindings;
  Variables: { addressKey: string; tokenHash: TokenHash };
}

export type ApiContext = Context<ApiEnvironment>;
export type ApiMiddleware = MiddlewareHandler<ApiEnvironment>;

export function limitBody(maxByteCount: number): ApiMiddleware {
  return bodyLimit({
    maxSize: maxByteCount,
    onError: () => {
      throw new ApiError('tooLarge', `The request body exceeds ${maxByteCount} bytes`);
    },
  });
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
    return schema.validateSync(Object.fromEntries(fields)) as unknown;
  } catch (error) {
    throw error instanceof ValidationError ? new ApiError('invalidRequest', error.message) : error;
  }
}

export async function readJson<Schema extends AnyObjectSchema>(
  context: Context,
  schema: Schema,
): Promise<InferType<Schema>> {
  const body = await context.req.json<unknown>().catch(() => null);
  if (typeof body !== 'object' || body === null)
    throw new ApiError('invalidRequest', 'The request body is not a JSON object');
  return parseInput(schema, { ...body });
}

export async function readBytes(context: Context): Promise<Buffer> {
  const body = await context.req.arrayBuffer().catch(() => null);
  if (!body?.byteLength)
    throw new ApiError('invalidRequest', 'The request body is empty or incomplete');
  return Buffer.from(body);
}

export function decodeBase64(name: string, text: string, maxByteCount: number): Buffer {
  const bytes = Buffer.from(text, 'base64');
  if (bytes.length > maxByteCount)
    throw new ApiError('tooLarge', `${name} exceeds ${maxByteCount} bytes`);
  return bytes;
}
