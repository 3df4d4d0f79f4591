import type { RequestListener } from 'node:http';

import { createCloudClient } from '../../backend/client/cloud-client';
import { isSecureUrl } from '../../backend/protocol/secure-url';
import { startHttpServer } from '../../backend/server/http/http-server';
import { createToken, createUpload, expectCloudError } from '../support/cloud-values';
import { stopAfterTest } from './support/started-resources';

const token = createToken();

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function connectToHost(listener: RequestListener) {
  const server = await startHttpServer(listener, '127.0.0.1', 0);
  await stopAfterTest({ stop: () => server.close(0) });
  return createCloudClient(server.url);
}

test.each([
  ['https://backend.example', true],
  ['http://localhost:8080', true],
  ['http://127.0.0.1:8080', true],
  ['http://[::1]:8080', true],
  ['http://backend.example', false],
  ['http://192.0.2.1', false],
  ['http://localhost.example', false],
  ['http://127.0.0.1.example', false],
  ['http://localhost@backend.example', false],
  ['backend.example', false],
])('isSecureUrl(%s) is %s', (url, expected) => {
  expect(isSecureUrl(url)).toBe(expected);
});

test('nothing is sent over plain HTTP', async () => {
  const fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('Unexpected request'));
  await expect(
    createCloudClient('http://backend.example').backups.listFiles(token),
  ).rejects.toThrow('must use HTTPS');
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a request without a response times out', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, options) =>
        new Promise((_resolve, reject) => options!.signal!.addEventListener('abort', reject)),
    );
  const listing = createCloudClient('https://backend.example').backups.listFiles(token);
  jest.advanceTimersByTime(30_000);
  await expectCloudError(listing, 'unreachable');
});

test('a redirect is not followed', async () => {
  const paths: unknown[] = [];
  const cloud = await connectToHost((request, response) => {
    paths.push(request.url);
    response.writeHead(307, { Location: '/elsewhere' }).end();
  });
  await expectCloudError(cloud.backups.listFiles(token), 'unreachable');
  expect(paths).toEqual(['/api/v1/backups']);
});

test('a host that answers everything with a page is not taken for the backend', async () => {
  const cloud = await connectToHost((_request, response) => response.end('<html></html>'));
  await expectCloudError(cloud.backups.writeFile(token, createUpload()), 'serverError');
  await expectCloudError(cloud.backups.readFile(token, 'a.json'), 'serverError');
  await expectCloudError(cloud.syncLog.pull(token, null), 'serverError');
});

test.each([
  [404, 'serverError'],
  [410, 'serverError'],
  [413, 'tooLarge'],
  [429, 'rateLimited'],
  [502, 'serverError'],
])("a proxy's status %i becomes %s", async (status, code) => {
  const cloud = await connectToHost((_request, response) =>
    response.writeHead(status).end('Proxy error'),
  );
  await expectCloudError(cloud.backups.listFiles(token), code);
});

test('a download that is cut short is not returned', async () => {
  const cloud = await connectToHost((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/octet-stream', 'Content-Length': 100 });
    response.write('partial', () => response.destroy());
  });
  await expectCloudError(cloud.backups.readFile(token, 'a.json'), 'unreachable');
});
