import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createCloudClient } from '../../backend/client/cloud-client';
import { BACKEND_META_NAME } from '../../backend/protocol/http';
import {
  buildServerBundle,
  startServerProcess,
  type ServerBundle,
  type ServerProcess,
} from '../../dev/node/server-process';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/node/throwaway-database';
import { createBytes, createToken, createUpload } from '../support/cloud-values';
import { startPartialUpload } from './support/raw-requests';
import { stopAfterTest } from './support/started-resources';

const SCRIPT_PATH = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const SCRIPT = 'console.log("app");\n'.repeat(200);
const WEB_FILES = {
  '/index.html': '<html><head></head><body></body></html>',
  '/service-worker.js': SCRIPT,
  [SCRIPT_PATH]: SCRIPT,
  [`${SCRIPT_PATH}.map`]: '{}',
};

const webDirectory = mkdtempSync(join(tmpdir(), 'web-build-'));
let bundle: ServerBundle;
let database: ThrowawayDatabase;
let server: ServerProcess;

beforeAll(async () => {
  for (const [path, content] of Object.entries(WEB_FILES)) {
    mkdirSync(dirname(join(webDirectory, path)), { recursive: true });
    writeFileSync(join(webDirectory, path), content);
  }
  bundle = buildServerBundle(webDirectory);
  database = await createThrowawayDatabase();
  server = await startServerProcess(bundle, { DATABASE_URL: database.url });
});

afterAll(async () => {
  await server.stop();
  await database.drop();
  bundle.remove();
  rmSync(webDirectory, { recursive: true });
});

function startSecondServer(environment = {}) {
  return stopAfterTest(startServerProcess(bundle, { DATABASE_URL: database.url, ...environment }));
}

async function fetchPath(path: string, headers = {}, url = server.url) {
  const response = await fetch(url + path, { headers });
  return {
    status: response.status,
    text: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

describe('the browser app', () => {
  test.each(['/', '/index.html', '/meters/water'])(
    '%s is the marked, revalidated page',
    async (path) => {
      expect(await fetchPath(path)).toMatchObject({
        status: 200,
        text: expect.stringContaining(`<meta name="${BACKEND_META_NAME}"`),
        'cache-control': 'no-cache',
      });
    },
  );

  test.each(['/', SCRIPT_PATH])('%s allows only scripts from its own origin', async (path) => {
    expect(await fetchPath(path)).toMatchObject({
      'content-security-policy': expect.stringContaining(
        "default-src 'none'; script-src 'self' 'wasm-unsafe-eval';",
      ),
    });
  });

  test.each(['br', 'gzip'])(
    'a hashed script is immutable and compressed with %s',
    async (encoding) => {
      expect(await fetchPath(SCRIPT_PATH, { 'Accept-Encoding': encoding })).toMatchObject({
        text: SCRIPT,
        'content-encoding': encoding,
        'cache-control': expect.stringContaining('immutable'),
      });
    },
  );

  test('a file without a hash is revalidated', async () => {
    expect(await fetchPath('/service-worker.js')).toMatchObject({
      text: SCRIPT,
      'cache-control': 'no-cache',
    });
  });

  test.each([
    SCRIPT_PATH.replace('index', 'removed'),
    '/server.cjs',
    '/..%2Fserver.cjs',
    '/api/v1/unknown',
  ])('%s is not found, and not cached', async (path) => {
    expect(await fetchPath(path)).toMatchObject({ status: 404, 'cache-control': 'no-store' });
  });

  test('source maps are not served, even from a directory that has them', async () => {
    const { url } = await startSecondServer({ WEB_DIRECTORY: webDirectory });
    expect(await fetchPath(`${SCRIPT_PATH}.map`, {}, url)).toMatchObject({ status: 404 });
  });
});

describe('the process', () => {
  test('a missing setting is named', async () => {
    await expect(startServerProcess(bundle, {})).rejects.toThrow('DATABASE_URL is required');
  });

  test('SIGTERM lets an upload finish', async () => {
    const token = createToken();
    const content = createBytes(1000);
    const secondServer = await startSecondServer();
    const upload = await startPartialUpload(secondServer.url, token, content);

    const exitCode = secondServer.stop('SIGTERM');
    await secondServer.stopping;
    upload.sendRemainder();

    expect(await upload.outcome).toBe(204);
    expect(await exitCode).toBe(0);
    expect(await createCloudClient(server.url).backups.readFile(token, 'partial.json')).toEqual(
      content,
    );
  });

  test('SIGKILL in mid-upload stores nothing and loses nothing', async () => {
    const token = createToken();
    const secondServer = await startSecondServer();
    await createCloudClient(secondServer.url).backups.writeFile(
      token,
      createUpload('earlier.json'),
    );
    const upload = await startPartialUpload(secondServer.url, token, createBytes(100_000));

    await secondServer.stop('SIGKILL');

    expect(await upload.outcome).toBe('disconnected');
    expect(await createCloudClient(server.url).backups.listFiles(token)).toMatchObject([
      { name: 'earlier.json' },
    ]);
  });
});
