import { buildSync } from 'esbuild';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// Builds a directory that runs anywhere with Node alone: the server's bundle and the browser app.

const COMPRESSIBLE_FILE_PATTERN = /\.(m?js|css|wasm|ttf)$/;
/** The maximum, 11, takes about 30 times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const { 'web-directory': webDirectory, 'output-directory': outputDirectory } = parseArgs({
  options: {
    'web-directory': { type: 'string', default: 'dist/web' },
    'output-directory': { type: 'string', default: 'dist/server' },
  },
}).values;

buildSync({
  entryPoints: ['backend/server/main.ts'],
  outfile: join(outputDirectory, 'server.cjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
});

const webOutputDirectory = join(outputDirectory, 'web');
rmSync(webOutputDirectory, { recursive: true, force: true });
cpSync(webDirectory, webOutputDirectory, {
  recursive: true,
  filter: (path) => !path.endsWith('.map'),
});
for (const name of readdirSync(webOutputDirectory, { recursive: true, encoding: 'utf8' })) {
  if (!COMPRESSIBLE_FILE_PATTERN.test(name)) continue;
  const path = join(webOutputDirectory, name);
  const content = readFileSync(path);
  writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI_OPTIONS));
  writeFileSync(`${path}.gz`, gzipSync(content));
}
