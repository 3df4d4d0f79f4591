import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const NEXT_VERSION_SELECTOR = 'html[data-next-version]';

const BUNDLE_HASH_PATTERN = /-[0-9a-f]{32}\.js/g;

function replaceBundleHashes(text: string) {
  return text.replace(BUNDLE_HASH_PATTERN, (suffix) => `-00000000${suffix.slice(9)}`);
}

/** Copies the browser build to `directory` as a release in which every bundle has a new name. */
export function buildNextVersion(directory: string) {
  cpSync('dist/web', directory, { recursive: true, filter: (path) => !path.endsWith('.map') });

  const bundleDirectory = join(directory, '_expo/static/js/web');
  for (const name of readdirSync(bundleDirectory)) {
    const source = readFileSync(join(bundleDirectory, name), 'utf8');
    rmSync(join(bundleDirectory, name));
    writeFileSync(join(bundleDirectory, replaceBundleHashes(name)), replaceBundleHashes(source));
  }

  const page = replaceBundleHashes(readFileSync(join(directory, 'index.html'), 'utf8'));
  writeFileSync(join(directory, 'index.html'), page.replace('<html', '<html data-next-version'));
  execFileSync(process.execPath, [
    '--import=tsx',
    'scripts/build-service-worker.ts',
    `--web-directory=${directory}`,
  ]);
}
