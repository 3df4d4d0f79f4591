import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Fails if a production bundle under dist/ holds a module from dev/ or test/.

const FORBIDDEN_SOURCE_PATTERN = /^(\/|(\.\.\/)*)(dev|test)\//;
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
  for (const source of sources) {
    if (FORBIDDEN_SOURCE_PATTERN.test(source)) problems.push(`dist/${path} contains ${source}`);
  }
}

if (problems.length > 0) throw new Error(problems.join('\n'));
console.log(`${sourceMapPaths.length} bundles hold nothing from dev/ or test/.`);
