import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A loopback proxy to PostgreSQL that can cut every connection, as a database restart does. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let outageTrigger: string | null = null;

  const beginOutage = () => {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  };
  const proxy = createServer((client) => {
    if (!isAvailable) return void client.destroy();
    const database = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    sockets.add(client).add(database);
    client.on('data', (chunk) => outageTrigger && chunk.includes(outageTrigger) && beginOutage());
    pipeline(client, database, client, () => undefined);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  url.search = '';
  return {
    url: url.href,
    beginOutage,
    /** Begins the outage just before `statement` reaches the database. */
    beginOutageAt: (statement: string) => (outageTrigger = statement),
    endOutage: () => {
      isAvailable = true;
      outageTrigger = null;
    },
    stop: () => {
      beginOutage();
      return once(proxy.close(), 'close');
    },
  };
}
