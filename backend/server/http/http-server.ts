import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Long enough for the largest backup on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
const HEADERS_TIMEOUT_MS = 20_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** Longer than the usual 60 s of a proxy, which must be the one to close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  url: string;
  /** Refuses new connections, and gives the requests in progress `timeoutMs` to finish. */
  close: (timeoutMs: number) => Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      headersTimeout: HEADERS_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    listener,
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  const boundPort = (server.address() as AddressInfo).port;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    close: async (timeoutMs) => {
      // `close` ends only the connections that are idle when it is called.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(timeout);
    },
  };
}
