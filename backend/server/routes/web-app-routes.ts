import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context } from 'hono';
import { compress } from 'hono/compress';
import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';

import { BACKEND_META_NAME, CONTENT_HASH_PATTERN } from '../../protocol/http';

const IMMUTABLE = 'public, max-age=31536000, immutable';

/** Serves the browser build in `directory`. */
export function createWebAppRoutes(directory: string): Hono {
  const serveIndexPage = async (context: Context): Promise<Response> => {
    const page = await readFile(join(directory, 'index.html'), 'utf8');
    const marker = `<meta name="${BACKEND_META_NAME}" content="true" />`;
    return context.html(page.replace('</head>', `${marker}</head>`), 200, {
      'Cache-Control': 'no-cache',
    });
  };

  return new Hono()
    .use(compress())
    .on('GET', ['/', '/index.html'], serveIndexPage)
    .get('*', async (context, next) => {
      const { path } = context.req;
      if (extname(path).toLowerCase() === '.map') return context.notFound();
      context.header('Cache-Control', CONTENT_HASH_PATTERN.test(path) ? IMMUTABLE : 'no-cache');
      return next();
    })
    .get('*', serveStatic({ root: directory, precompressed: true }))
    .get('*', (context) => {
      const isAppRoute =
        extname(context.req.path) === '' || context.req.header('Accept')?.includes('text/html');
      return isAppRoute ? serveIndexPage(context) : context.notFound();
    });
}
