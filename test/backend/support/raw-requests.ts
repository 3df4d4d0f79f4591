import { once } from 'node:events';
import { request } from 'node:http';

import { API_PATH } from '../../../backend/protocol/http';
import { createToken } from '../../support/cloud-values';

type RequestOptions = RequestInit & { token?: string; duplex?: 'half' };

/** Bypasses the client and its own checks. */
export async function sendApiRequest(
  url: string,
  path: string,
  { token = createToken(), headers, ...options }: RequestOptions = {},
) {
  const response = await fetch(url + API_PATH + path, {
    ...options,
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

/** Sends half of a backup. Resolves once the server has begun to handle the request. */
export async function startPartialUpload(
  url: string,
  token: string,
  content: Uint8Array,
  declaredByteCount = content.length,
) {
  const upload = request(`${url}${API_PATH}/backups/partial.json`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Length': declaredByteCount,
      Expect: '100-continue',
    },
  });
  const outcome = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve('disconnected'));
  });
  await once(upload, 'continue');
  await new Promise((resolve) => upload.write(content.subarray(0, content.length / 2), resolve));
  return {
    /** The HTTP status, or `disconnected`. */
    outcome,
    sendRemainder: () => upload.end(content.subarray(content.length / 2)),
    stop: () => upload.destroy(),
  };
}
