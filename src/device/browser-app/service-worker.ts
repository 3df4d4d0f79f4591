import { cacheNames, clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

import type { CacheManifest } from './browser-app-types';

// Bundled by scripts/build-service-worker.ts, not by Metro. A request that matches no route, such
// as any call to the API, goes to the network untouched.

declare const CACHE_MANIFEST: CacheManifest;

/** TypeScript's WebWorker library conflicts with the DOM library that the rest of the app uses. */
interface WorkerEvent {
  data?: { type?: string };
  /** The Static Routing API, which only some browsers implement. */
  addRoutes?: (rules: { condition: { urlPattern: string }; source: 'network' }[]) => Promise<void>;
  waitUntil: (promise: Promise<unknown>) => void;
}
declare const self: {
  addEventListener: (type: string, listener: (event: WorkerEvent) => void) => void;
  skipWaiting: () => Promise<void>;
};

const ON_DEMAND_CACHE = 'on-demand';
const PREVIOUS_VERSION_CACHE = 'previous-version';
const BUILD_FILE_PATTERN = /^\/(_expo|assets)\//;

const { precacheEntries, onDemandPaths, serverPaths } = CACHE_MANIFEST;
const precache = new PrecacheController();
precache.addToCacheList(precacheEntries);

/** Keeps the previous version's files until the next update, for tabs that still run it. */
async function moveOutdatedFiles(): Promise<void> {
  const currentPaths = new Set([...precacheEntries.map(({ url }) => url), ...onDemandPaths]);
  await caches.delete(PREVIOUS_VERSION_CACHE);
  const previousVersionCache = await caches.open(PREVIOUS_VERSION_CACHE);
  for (const cacheName of [cacheNames.precache, ON_DEMAND_CACHE]) {
    const cache = await caches.open(cacheName);
    for (const request of await cache.keys()) {
      if (currentPaths.has(new URL(request.url).pathname)) continue;
      const response = await cache.match(request);
      if (response) await previousVersionCache.put(request, response);
      await cache.delete(request);
    }
  }
}

self.addEventListener('install', (event) => {
  // Otherwise each sync request wakes this worker, which delays the activation of an update.
  void event.addRoutes?.(
    serverPaths.map((path) => ({ condition: { urlPattern: `${path}/*` }, source: 'network' })),
  );
  void precache.install(event);
});
self.addEventListener('activate', (event) => {
  event.waitUntil(moveOutdatedFiles().then(() => precache.activate(event)));
});
// A new version waits until the user accepts it or closes every tab.
self.addEventListener('message', (event) => {
  if (event.data?.type === 'SKIP_WAITING') void self.skipWaiting();
});
clientsClaim();

registerRoute(new PrecacheRoute(precache));
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL('/index.html'), {
    denylist: serverPaths.map((path) => new RegExp(`^${path}\\b`)),
  }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && onDemandPaths.includes(url.pathname),
  new CacheFirst({ cacheName: ON_DEMAND_CACHE }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && BUILD_FILE_PATTERN.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
