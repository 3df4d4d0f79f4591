import { MAX_BACKUP_BYTES, MAX_BATCH_BYTES, MAX_JSON_BYTES } from '../../backend/protocol/limits';
import type { Settings } from '../../backend/server/settings';
import { startTestBackend } from '../../dev/node/test-backend';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/node/throwaway-database';
import {
  createBytes,
  createToken,
  createUpload,
  expectCloudError,
  MEGABYTE,
} from '../support/cloud-values';
import { sendApiRequest, startPartialUpload } from './support/raw-requests';
import { stopAfterTest } from './support/started-resources';

let database: ThrowawayDatabase;
beforeAll(async () => {
  database = await createThrowawayDatabase();
});
afterAll(() => database.drop());

async function startBackend(settings: Partial<Settings> = {}) {
  const backend = await stopAfterTest(startTestBackend({ database, settings }));
  await database.query('DELETE FROM rate_limits');
  return backend;
}

async function listStatuses(url: string, forwardedForValues: string[]) {
  const statuses = [];
  for (const value of forwardedForValues)
    statuses.push(
      (await sendApiRequest(url, '/backups', { headers: { 'X-Forwarded-For': value } })).status,
    );
  return statuses;
}

describe('rates', () => {
  test('a token over its rate is told the limit and when to retry', async () => {
    const { url } = await startBackend({ TOKEN_REQUESTS_PER_MINUTE: 1 });
    const token = createToken();
    await sendApiRequest(url, '/backups', { token });
    const { status, headers, body } = await sendApiRequest(url, '/backups', { token });
    expect([status, body.message]).toEqual([429, 'The limit is 1 requests per token per minute']);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('each token has its own rate', async () => {
    const { cloud } = await startBackend({ TOKEN_REQUESTS_PER_MINUTE: 1 });
    await cloud.backups.listFiles(createToken());
    expect(await cloud.backups.listFiles(createToken())).toEqual([]);
  });

  test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
    const { url } = await startBackend({ ADDRESS_REQUESTS_PER_MINUTE: 1 });
    expect(await listStatuses(url, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('behind a proxy, each client has its own rate', async () => {
    const { url } = await startBackend({ ADDRESS_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: 1 });
    expect(await listStatuses(url, ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  test('requests that may call Stripe have a rate of their own', async () => {
    const { cloud } = await startBackend({ ADDRESS_PAYMENT_REQUESTS_PER_MINUTE: 1 });
    await cloud.supporters.getStatus(createToken());
    await expectCloudError(cloud.supporters.getStatus(createToken()), 'rateLimited');
  });

  test('the price list counts towards the rate of requests that may call Stripe', async () => {
    const { cloud } = await startBackend({ ADDRESS_PAYMENT_REQUESTS_PER_MINUTE: 1 });
    await cloud.supporters.listPrices();
    await expectCloudError(cloud.supporters.listPrices(), 'rateLimited');
  });

  test("new tokens do not raise an address's daily upload volume", async () => {
    const { cloud } = await startBackend({ ADDRESS_UPLOAD_MEGABYTES_PER_DAY: 1 });
    await cloud.backups.writeFile(createToken(), createUpload('a.json', MEGABYTE));
    await expectCloudError(cloud.backups.writeFile(createToken(), createUpload()), 'rateLimited');
  });

  test('an address cannot have five of the largest uploads in progress', async () => {
    const { url } = await startBackend();
    const uploads = await Promise.all(
      Array.from({ length: 5 }, () =>
        stopAfterTest(startPartialUpload(url, createToken(), createBytes(), MAX_BACKUP_BYTES)),
      ),
    );
    expect(await Promise.race(uploads.map(({ outcome }) => outcome))).toBe(429);
  });
});

describe('sizes', () => {
  test('an oversized backup is refused before its body arrives', async () => {
    const { url } = await startBackend();
    const upload = await stopAfterTest(
      startPartialUpload(url, createToken(), createBytes(), MAX_BACKUP_BYTES + 1),
    );
    expect(await upload.outcome).toBe(413);
  });

  test.each([
    [MAX_BATCH_BYTES, 200],
    [MAX_BATCH_BYTES + 1, 413],
  ])('a chunked batch of %i bytes gets status %i', async (byteCount, status) => {
    const { url } = await startBackend();
    const body = new Blob([new Uint8Array(byteCount)]).stream();
    expect(
      await sendApiRequest(url, '/sync/batches?batchId=a', {
        method: 'POST',
        body,
        duplex: 'half',
      }),
    ).toMatchObject({ status });
  });

  test('an oversized JSON body is refused', async () => {
    const { url } = await startBackend();
    const body = ' '.repeat(MAX_JSON_BYTES + 1);
    expect(
      await sendApiRequest(url, '/supporter/checkout', { method: 'POST', body }),
    ).toMatchObject({ status: 413 });
  });
});

test.each([
  ['Authorization', 'GET /backups', { token: 'short' }],
  ['name', 'GET /backups/a%00b', {}],
  ['summary', 'PUT /backups/a.json', { body: 'x', headers: { 'Backup-Summary': '%%' } }],
  ['empty', 'PUT /backups/a.json', {}],
  ['sequence', 'GET /sync/batches?sequence=99999999999', {}],
  ['headSequence', 'POST /sync/batches?batchId=a&headSequence=1.5', { body: 'x' }],
  ['batchId', "POST /sync/batches?batchId=a'b", { body: 'x' }],
  ['index', 'POST /sync/snapshot-parts?batchId=a&isLast=true&index=-1', { body: 'x' }],
  ['JSON', 'PUT /household/token', { body: '{"newToken":' }],
  [
    'tier',
    'POST /supporter/checkout',
    { body: '{"tier":"XXXL","language":"en","returnTo":"phoneApp"}' },
  ],
  ['returnTo', 'POST /supporter/portal', { body: '{"language":"en","returnTo":"elsewhere"}' }],
  [
    'targetToken',
    'POST /supporter/transfer',
    { body: `{"targetToken":${'['.repeat(9000)}${']'.repeat(9000)}}` },
  ],
])('an invalid request is refused with its cause: %s', async (cause, route, options) => {
  const { url } = await startBackend();
  const [method, path] = route.split(' ');
  expect(await sendApiRequest(url, path, { method, ...options })).toMatchObject({
    status: 400,
    body: { code: 'invalidRequest', message: expect.stringContaining(cause) },
  });
});
