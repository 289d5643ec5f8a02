const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const PRODUCTION_FILES = ['index.ts', '{app,components,hooks,lib}/**/*.{ts,tsx}'];

const devImports = { group: ['@/dev/*'], message: 'Only tests and dev/ may import from dev/.' };
const serverImports = { group: ['@/server/*'], message: 'The app imports nothing from server/.' };
const wholePackageImports = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by path: Metro bundles the whole package otherwise.',
};
const screenImports = {
  group: ['@/app/*', '@/components/*', '@/hooks/*'],
  message: 'lib/ imports nothing from app/, components/ or hooks/.',
};
const platformImports = {
  regex: '^(react|expo|@expo|drizzle-orm|@/lib/(db|sync|services)/)',
  message: 'lib/domain holds pure rules: no React, Expo or database code.',
};
const sqlImports = { regex: '^drizzle-orm', message: 'Only lib/db holds SQL.' };

function restrictImports(files, patterns) {
  const allPatterns = [devImports, serverImports, wholePackageImports, ...patterns];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] },
  };
}

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DurationFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const syntaxMissingInHermes = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no "v" flag.' },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      '[object.callee.object.name!="Object"]' +
      '[property.name=/^(map|filter|reduce|flatMap|find|some|every|forEach|toArray|take|drop)$/]',
    message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
  },
];

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'lib/api/generated', 'drizzle', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    // TypeScript checks these, and the import plugin parses every dependency to repeat the check.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has no crypto.' }],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...syntaxMissingInHermes],
    },
  },
  restrictImports(PRODUCTION_FILES, [sqlImports]),
  restrictImports(['lib/**/*.{ts,tsx}'], [screenImports, sqlImports]),
  restrictImports(['lib/db/**/*.ts'], [screenImports]),
  restrictImports(['lib/domain/**/*.ts'], [screenImports, platformImports]),
]);
