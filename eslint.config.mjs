import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const OUTSIDE_SRC = ['backend', 'dev', 'scripts', 'test'];
const NODE_MODULES = { regex: '^node:', message: 'Node modules do not exist on a phone.' };
const UI_PACKAGES = {
  regex: '^(react|expo|@expo|@react-native)',
  message: 'This layer also runs in Node, without React or Expo.',
};
const DATABASE_PACKAGES = { regex: '^drizzle-orm', message: 'The domain has no database access.' };

/** Forbids `files` to import from the named top-level directories and from `packages`. */
function restrictImports(files, directories, packages = []) {
  const directoryPattern = {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports run one way: app → features → cloud → db → domain.',
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [directoryPattern, ...packages] }] },
  };
}

function restrictLayer(layer, higherLayers, packages = []) {
  return restrictImports(
    `src/${layer}/**`,
    [...OUTSIDE_SRC, ...higherLayers],
    [NODE_MODULES, ...packages],
  );
}

const MISSING_IN_HERMES = 'Hermes does not implement this.';
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { project: 'tsconfig.json' } },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'backend/client/**', 'backend/protocol/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'Iterator', 'Temporal'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  // Playwright requires a destructured first parameter, even for a fixture that uses no other.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports('src/**', OUTSIDE_SRC, [NODE_MODULES]),
  restrictLayer('features', ['app']),
  restrictLayer('ui', ['app', 'features', 'cloud', 'db']),
  restrictLayer('i18n', ['app', 'features', 'cloud', 'db', 'ui']),
  restrictLayer('device', ['app', 'features', 'cloud', 'db']),
  restrictLayer('cloud', ['app', 'features', 'ui', 'i18n'], [UI_PACKAGES]),
  restrictLayer('db', ['app', 'features', 'ui', 'i18n', 'cloud'], [UI_PACKAGES]),
  restrictLayer(
    'domain',
    ['app', 'features', 'ui', 'i18n', 'cloud', 'db', 'device'],
    [UI_PACKAGES, DATABASE_PACKAGES],
  ),
  restrictImports('backend/client/**', ['server', 'dev', 'test'], [NODE_MODULES]),
  restrictImports('backend/{server,protocol}/**', ['src', 'client', 'dev', 'test']),
);
