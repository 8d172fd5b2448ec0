import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];

/** Each layer may import only those after it. */
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/store', 'src/services'],
  ['src/constants', 'src/utils'],
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.js', 'src', 'functions'], from: ['dev', 'test', 'scripts'] },
  { target: 'src', from: 'functions/src' },
  { target: 'functions', from: 'src' },
  { target: 'functions/domain', from: 'functions/src' },
  {
    target: LAYERS.slice(0, 3).flat(),
    from: 'src/services/device',
    message: 'Entry points pass device services in; read them with useServices().',
  },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const RESTRICTED_MODULES = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use requestConfirmation or showToast.',
  },
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns-tz', message: 'Import date-fns-tz/<function>, or use formatZonedTime.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colors are defined in src/constants/.',
};

export default defineConfig(
  globalIgnores(['build', '**/*.generated.js', '**/.expo', '**/android', '**/ios']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 250],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package; the tests and bundles already fail on a wrong name.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver ignores the `exports` field of packages, so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['*.js', '*.cjs', '{bench,dev,functions,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['index.js', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['index.js', 'src/**', 'functions/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: RESTRICTED_MODULES }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/constants/**', 'src/components/illustrations/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL] },
  },
  {
    files: [...TEST_FILES, 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: TEST_FILES,
    plugins: { jest: jestPlugin },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
  {
    // Playwright names a fixture's callback `use`, which is not React's hook.
    files: ['test/{e2e,screenshots,support/browser}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
