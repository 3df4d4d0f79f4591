import { createHash } from 'node:crypto';

import { MIGRATIONS } from '../../backend/migrations/migrations';
import { startTestBackend } from '../../dev/node/test-backend';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../dev/node/throwaway-database';
import { createBytes, createToken, createUpload, expectCloudError } from '../support/cloud-values';
import { startDatabaseProxy } from './support/database-proxy';
import { startPartialUpload } from './support/raw-requests';
import { stopAfterTest } from './support/started-resources';

const token = createToken();
let database: ThrowawayDatabase;

beforeEach(async () => {
  database = await createThrowawayDatabase();
  await stopAfterTest({ stop: database.drop });
});

function startBackend(settings = {}) {
  return stopAfterTest(startTestBackend({ database, settings }));
}

async function startBackendBehindProxy() {
  const proxy = await stopAfterTest(startDatabaseProxy(database.url));
  return { proxy, ...(await startBackend({ DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 1 })) };
}

describe('several servers', () => {
  test('starting together, they apply each migration once', async () => {
    await Promise.all([startBackend(), startBackend(), startBackend()]);
    expect(await database.query('SELECT version FROM schema_migrations')).toHaveLength(
      MIGRATIONS.length,
    );
  });

  test('they accept only one push for a head', async () => {
    const backends = [await startBackend(), await startBackend()];
    const results = await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        backends[index % 2].cloud.syncLog.push(token, {
          head: null,
          batchId: `b${index}`,
          content: createBytes(),
        }),
      ),
    );
    expect(results.filter((result) => result === 'accepted')).toHaveLength(1);
  });

  test('they share a rate limit', async () => {
    const settings = { TOKEN_REQUESTS_PER_MINUTE: 1 };
    await (await startBackend(settings)).cloud.backups.listFiles(token);
    await expectCloudError(
      (await startBackend(settings)).cloud.backups.listFiles(token),
      'rateLimited',
    );
  });
});

describe('failures', () => {
  test('the health check follows the database', async () => {
    const { proxy, url } = await startBackendBehindProxy();
    proxy.beginOutage();
    expect((await fetch(`${url}/health`)).status).toBe(503);
    proxy.endOutage();
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test('the server outlives a database restart during an upload, with nothing half written', async () => {
    const { proxy, cloud } = await startBackendBehindProxy();
    await cloud.backups.writeFile(token, createUpload('before.json'));

    proxy.beginOutageAt('store_backup');
    await expectCloudError(
      cloud.backups.writeFile(token, createUpload('during.json')),
      'serverError',
    );
    proxy.endOutage();

    expect(await cloud.backups.listFiles(token)).toMatchObject([{ name: 'before.json' }]);
  });

  test.each(['BEGIN', 'INSERT INTO sync_batches', 'COMMIT'])(
    'a database restart at %s of a snapshot keeps the log',
    async (statement) => {
      const { proxy, cloud } = await startBackendBehindProxy();
      await cloud.syncLog.push(token, { head: null, batchId: 'first', content: createBytes() });
      const head = { sequence: 1, batchId: 'first' };

      proxy.beginOutageAt(statement);
      const part = { head, batchId: 'snapshot', content: createBytes(), index: 0, isLast: true };
      await expectCloudError(cloud.syncLog.pushSnapshotPart(token, part), 'serverError');
      proxy.endOutage();

      expect((await cloud.syncLog.pull(token, null)).batches).toMatchObject([head]);
    },
  );

  test('an upload whose connection drops leaves its name free', async () => {
    const { url, cloud } = await startBackend();
    const droppedUpload = await startPartialUpload(url, token, createBytes(100_000));
    droppedUpload.stop();
    await droppedUpload.outcome;

    await cloud.backups.writeFile(token, createUpload('partial.json', 100_000));
    expect(await cloud.backups.listFiles(token)).toMatchObject([{ byteCount: 100_000 }]);
  });

  test('a stopped server is unreachable, and has everything after its restart', async () => {
    const backend = await startBackend();
    await backend.cloud.backups.writeFile(token, createUpload());
    await backend.stopServer();
    await expectCloudError(backend.cloud.backups.listFiles(token), 'unreachable');
    await backend.restartServer();
    expect(await backend.cloud.backups.listFiles(token)).toHaveLength(1);
  });
});

describe('privacy', () => {
  test("the database holds a token's hash, and neither the token nor the address", async () => {
    await (await startBackend()).cloud.backups.writeFile(token, createUpload());
    const dump = await database.dumpRows();
    expect(dump).toContain(createHash('sha256').update(token).digest('hex'));
    expect(dump).not.toMatch(new RegExp(`${token}|127\\.0\\.0\\.1`));
  });

  test('erasing removes all ciphertext from the database', async () => {
    const { cloud } = await startBackend();
    const [oldToken, content] = [createToken(), createBytes()];
    await cloud.households.replaceToken(oldToken, token, content);
    await cloud.backups.writeFile(token, { name: 'a.json', summary: content, content });
    await cloud.syncLog.pushSnapshotPart(token, {
      head: null,
      batchId: 'a',
      content,
      index: 0,
      isLast: false,
    });
    await cloud.syncLog.push(token, { head: null, batchId: 'b', content });
    const hex = Buffer.from(content).toString('hex');
    expect(await database.dumpRows()).toContain(hex);

    await cloud.households.erase(token);
    expect(await database.dumpRows()).not.toContain(hex);
  });

  test('a request is logged by its route, without its token, name or address', async () => {
    const { cloud, logLines } = await startBackend();
    await cloud.backups.writeFile(token, createUpload('private.json'));
    const line = logLines.at(-1)!;
    expect(JSON.parse(line)).toMatchObject({
      method: 'PUT',
      route: '/api/v1/backups/:name',
      status: 204,
    });
    expect(line).not.toMatch(new RegExp(`${token}|private|127\\.0\\.0\\.1`));
  });

  test('a database error is logged without the connection settings', async () => {
    const { proxy, cloud, logLines } = await startBackendBehindProxy();
    proxy.beginOutage();
    await expectCloudError(cloud.backups.listFiles(token), 'serverError');
    expect(logLines.join()).toContain('Request failed');
    expect(logLines.join()).not.toContain(database.name);
  });
});
