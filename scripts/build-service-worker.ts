import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_HASH_PATTERN, SERVER_PATHS } from '../backend/protocol/http';
import type { CacheManifest } from '../src/device/browser-app/browser-app-types';

// Adds service-worker.js, with the list of the build's files, to an exported browser build.

const OUTPUT_NAME = 'service-worker.js';
const UNUSED_FILE_PATTERN = /\.map$|^\/(metadata\.json|service-worker\.js)$/;

/** The digit recognizer's model and runtime are several times the size of the rest of the app. */
const ON_DEMAND_PATTERN = /^\/assets\/.*(\.onnx$|\/onnxruntime-web\/)/;

const { 'web-directory': webDirectory } = parseArgs({
  options: { 'web-directory': { type: 'string', default: 'dist/web' } },
}).values;

/** Null lets Workbox take a file from the HTTP cache instead of downloading it again. */
function getRevision(path: string): string | null {
  if (CONTENT_HASH_PATTERN.test(path)) return null;
  return createHash('sha256')
    .update(readFileSync(join(webDirectory, path)))
    .digest('hex');
}

const paths = readdirSync(webDirectory, { recursive: true, encoding: 'utf8' })
  .filter((name) => statSync(join(webDirectory, name)).isFile())
  .map((name) => `/${name.replaceAll(sep, '/')}`)
  .filter((path) => !UNUSED_FILE_PATTERN.test(path))
  .sort();

const manifest: CacheManifest = {
  precacheEntries: paths
    .filter((path) => !ON_DEMAND_PATTERN.test(path))
    .map((path) => ({ url: path, revision: getRevision(path) })),
  onDemandPaths: paths.filter((path) => ON_DEMAND_PATTERN.test(path)),
  serverPaths: SERVER_PATHS,
};

buildSync({
  entryPoints: ['src/device/browser-app/service-worker.ts'],
  outfile: join(webDirectory, OUTPUT_NAME),
  bundle: true,
  minify: true,
  target: 'es2020',
  define: { CACHE_MANIFEST: JSON.stringify(manifest), 'process.env.NODE_ENV': '"production"' },
});
