const { availableParallelism } = require('node:os');

const ESM_PACKAGES = ['d3-', 'internmap', '@noble', '@scure', '@exodus', 'qr/'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'lucide-react-native',
  'standard-navigation',
];

const SOURCE_PATTERN = '\\.(m?js|tsx?)$';

function ignorePackagesExcept(packagePrefixes) {
  return [`/node_modules/(?!${packagePrefixes.join('|')})`];
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-phone.ts'],
    transform: {
      [SOURCE_PATTERN]: ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }],
    },
    transformIgnorePatterns: ignorePackagesExcept([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
  };
}

module.exports = {
  // Generous, because a screen test's first run also compiles the app.
  testTimeout: 180_000,
  // Jest's default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      // Looking up a global in Jest's sandbox is slow, and numeric loops do it for each value.
      sandboxInjectedGlobals: ['Math', 'Number'],
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
      transform: { [SOURCE_PATTERN]: ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: ignorePackagesExcept(ESM_PACKAGES),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
