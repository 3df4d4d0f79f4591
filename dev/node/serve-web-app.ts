import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { CONTENT_HASH_PATTERN } from '../../backend/protocol/http';
import { securityHeaders } from '../../backend/server/http/security-headers';

export interface WebAppServer {
  url: string;
  close: () => void;
}

/** Serves the production browser build on a free loopback port. */
export function serveWebApp(): Promise<WebAppServer> {
  const app = new Hono()
    // Every browser test thereby runs under the backend's content security policy.
    .use(securityHeaders)
    // As on the backend. The browser keeps compiled code only for scripts that it caches.
    .use((context, next) => {
      if (CONTENT_HASH_PATTERN.test(context.req.path))
        context.header('Cache-Control', 'max-age=3600, immutable');
      return next();
    })
    .use(serveStatic({ root: 'dist/web' }))
    .use(serveStatic({ path: 'dist/web/index.html' }));
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      resolve({ url: `http://127.0.0.1:${port}`, close: () => server.close() }),
    );
  });
}
