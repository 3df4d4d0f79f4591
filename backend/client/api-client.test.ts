import { ApiClient } from './api-client';

afterEach(() => jest.restoreAllMocks());

test('a download that ends before its Content-Length counts as a lost connection', async () => {
  const headers = { 'Content-Type': 'application/octet-stream', 'Content-Length': '10' };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(new Uint8Array(4), { headers }));
  const client = new ApiClient('http://localhost');
  await expect(client.fetchBytes({ method: 'GET', path: '/backups/a.json' })).rejects.toMatchObject(
    {
      code: 'unreachable',
    },
  );
});
