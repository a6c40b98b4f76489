import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

/** On the phone, imports point down this list and never up. */
const PHONE_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'lib',
  'services',
  'theme',
];

const IMPORT_ZONES = [
  ...PHONE_LAYERS.slice(1).map((layer, index) => ({
    target: `apps/mobile/${layer}`,
    from: PHONE_LAYERS.slice(0, index + 1).map((above) => `apps/mobile/${above}`),
  })),
  { target: 'apps/mobile/components/ui', from: 'apps/mobile/components', except: ['ui'] },
  { target: 'apps/mobile', from: 'apps/api' },
  { target: 'apps/api/src/platform', from: 'apps/api/src', except: ['platform'] },
  { target: 'apps/api/src', from: 'apps/api/src/testing' },
  { target: 'packages', from: 'apps' },
  { target: ['apps', 'packages'], from: ['dev', 'e2e', 'bench'] },
];

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { property: 'getOrInsert' },
  { property: 'toBase64' },
  { property: 'fromBase64' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Temporal' },
  { object: 'crypto' },
].map((entry) => ({ ...entry, message: 'Hermes, the phone’s engine, does not have this.' }));

const WHOLE_LIBRARY_IMPORT = {
  selector: 'ImportDeclaration[source.value=/^(date-fns|es-toolkit(.[a-z]+)?)$/]',
  message: 'Import each function by its own path, or the phone’s bundle carries them all.',
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'apps/mobile/{android,ios}', 'screenshots']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['apps/mobile/**', 'packages/contract/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
      'no-restricted-syntax': ['error', WHOLE_LIBRARY_IMPORT],
    },
  },
  {
    files: ['apps/mobile/**'],
    ignores: ['apps/mobile/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@gluestack-*'] }] },
  },
  {
    files: ['apps/mobile/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'detail', 'message', 'placeholder', 'aria-label'],
          },
        },
      ],
    },
  },
]);
