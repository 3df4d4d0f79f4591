import type { AnyObjectSchema, InferType } from 'yup';

import { CloudError } from '../../src/cloud/cloud-error';
import { errorResponseSchema } from '../protocol/errors';
import { API_PATH, BINARY_CONTENT_TYPE } from '../protocol/http';
import { MAX_BACKUP_BYTES } from '../protocol/limits';
import { isSecureUrl } from '../protocol/secure-url';

const BASE_TIMEOUT_MS = 30_000;
/** 160 kbit/s. A timeout grows by the time that its body takes at this rate. */
const MIN_BYTES_PER_MS = 20;

export interface ApiRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  json?: object;
  bytes?: Uint8Array;
}

interface ApiResponse {
  status: number;
  /** Bytes for a binary response, and text otherwise. */
  body: Uint8Array | string;
}

function formatQuery(query: ApiRequest['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** On Android, Expo's fetch resolves with the bytes received so far when the connection is lost. */
async function readCompleteBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('Content-Length'));
  if (bytes.length < contentLength && !response.headers.has('Content-Encoding'))
    throw new Error(`The response ended after ${bytes.length} of ${contentLength} bytes`);
  return bytes;
}

async function fetchResponse(url: string, request: ApiRequest): Promise<ApiResponse> {
  const { method, token, json, bytes } = request;
  const headers = { ...request.headers };
  if (token !== undefined) headers.Authorization = `Bearer ${token}`;
  if (json) headers['Content-Type'] = 'application/json';
  if (bytes) headers['Content-Type'] = BINARY_CONTENT_TYPE;

  const controller = new AbortController();
  const startTimeout = (byteCount: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), BASE_TIMEOUT_MS + byteCount / MIN_BYTES_PER_MS);
  let timeout = startTimeout(bytes?.length ?? 0);
  try {
    const response = await fetch(url, {
      method,
      headers,
      body: json ? JSON.stringify(json) : (bytes as Uint8Array<ArrayBuffer> | undefined),
      credentials: 'omit',
      // A redirect could lead to plain HTTP.
      redirect: 'error',
      signal: controller.signal,
    });
    clearTimeout(timeout);
    timeout = startTimeout(Number(response.headers.get('Content-Length') ?? MAX_BACKUP_BYTES));
    const isBinary = response.headers.get('Content-Type') === BINARY_CONTENT_TYPE;
    const body = isBinary ? await readCompleteBytes(response) : await response.text();
    return { status: response.status, body };
  } catch (cause) {
    throw new CloudError('unreachable', `${method} ${request.path} got no response`, { cause });
  } finally {
    clearTimeout(timeout);
  }
}

function parseBody<Schema extends AnyObjectSchema>(
  schema: Schema,
  { body }: ApiResponse,
): InferType<Schema> | null {
  if (typeof body !== 'string') return null;
  try {
    return schema.validateSync(JSON.parse(body), { strict: true });
  } catch {
    return null;
  }
}

function toCloudError(response: ApiResponse): CloudError {
  const refusal = parseBody(errorResponseSchema, response);
  if (refusal) return new CloudError(refusal.code, refusal.message);

  // The response comes from a proxy, or from a host that is not the backend.
  const message = `Unexpected response with HTTP status ${response.status}`;
  if (response.status === 413) return new CloudError('tooLarge', message);
  return new CloudError(response.status === 429 ? 'rateLimited' : 'serverError', message);
}

/** Sends requests to the backend. Anything but the expected response becomes a `CloudError`. */
export class ApiClient {
  constructor(private readonly backendUrl: string) {}

  async sendCommand(request: ApiRequest): Promise<void> {
    const response = await this.sendRequest(request);
    if (response.status !== 204) throw toCloudError(response);
  }

  async fetchJson<Schema extends AnyObjectSchema>(
    schema: Schema,
    request: ApiRequest,
  ): Promise<InferType<Schema>> {
    const response = await this.sendRequest(request);
    const body = response.status === 200 ? parseBody(schema, response) : null;
    if (!body) throw toCloudError(response);
    return body;
  }

  async fetchBytes(request: ApiRequest): Promise<Uint8Array> {
    const response = await this.sendRequest(request);
    if (response.status !== 200 || typeof response.body === 'string') throw toCloudError(response);
    return response.body;
  }

  private async sendRequest(request: ApiRequest): Promise<ApiResponse> {
    if (!isSecureUrl(this.backendUrl))
      throw new CloudError('invalidRequest', `The backend URL ${this.backendUrl} must use HTTPS`);
    const apiUrl = this.backendUrl.trim().replace(/\/$/, '') + API_PATH;
    return fetchResponse(apiUrl + request.path + formatQuery(request.query), request);
  }
}
