import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Fails if a production bundle under dist/ holds a module from dev/ or test/, or if a phone's
// bundle holds a package that only browsers need.

const FORBIDDEN_SOURCE_PATTERN = /^(\/|(\.\.\/)*)(dev|test)\//;
const BROWSER_PACKAGE_PATTERN =
  /node_modules\/(@gutenye|html2canvas|onnxruntime-\w+|react-dom|react-native-web|workbox-\w+)\//;
const REQUIRED_PLATFORMS = ['web', 'android', 'ios'];

const sourceMapPaths = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((path) =>
  path.endsWith('.map'),
);

const missingPlatforms = REQUIRED_PLATFORMS.filter(
  (platform) => !sourceMapPaths.some((path) => path.includes(join('js', platform))),
);
const problems = missingPlatforms.map((platform) => `dist/ has no source map for ${platform}`);
for (const path of sourceMapPaths) {
  const { sources } = JSON.parse(readFileSync(join('dist', path), 'utf8')) as { sources: string[] };
  const isPhoneBundle = path.startsWith('native');
  for (const source of sources) {
    const isForbidden =
      FORBIDDEN_SOURCE_PATTERN.test(source) ||
      (isPhoneBundle && BROWSER_PACKAGE_PATTERN.test(source));
    if (isForbidden) problems.push(`dist/${path} contains ${source}`);
  }
}

if (problems.length > 0) throw new Error(problems.join('\n'));
console.log(`${sourceMapPaths.length} bundles hold no forbidden module.`);
