const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = ['app', 'features', 'services', 'repositories', 'shared'];
const PRODUCT_DIRECTORIES = [...LAYERS, 'platform'];
const PRODUCT_FILES = ['index.ts', `{${PRODUCT_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];
const IMPORTABLE_FEATURES = ['common', 'tasks', 'quick-add', 'workspaces'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, layerIndex) => ({
    target: layer,
    from: LAYERS.slice(0, layerIndex + 1),
    message: `Imports go one way: ${LAYERS.join(' -> ')}.`,
  })),
  ...readdirSync('features').map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [...new Set([feature, ...IMPORTABLE_FEATURES])],
    message: `A feature may import only ${IMPORTABLE_FEATURES.join(', ')}.`,
  })),
  { target: ['app', 'features'], from: 'repositories', message: 'Call a service.' },
  { target: LAYERS, from: 'platform', message: 'Only index.ts imports an adapter.' },
  { target: 'platform', from: LAYERS.slice(0, -1), message: 'An adapter may import only shared.' },
  {
    target: [...PRODUCT_DIRECTORIES, 'index.ts'],
    from: ['dev', 'test', 'e2e'],
    message: 'The product must not import development code.',
  },
];

const COLOR_LITERALS = [
  {
    selector: 'Literal[value=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(|^(white|black|transparent)$/i]',
    message: 'Use a colour from the theme.',
  },
  {
    selector: 'TemplateElement[value.raw=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]',
    message: 'Use a colour from the theme.',
  },
];

const CLOCK_READS = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.object.name=/^(Date|performance)$/][callee.property.name="now"]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
  'CallExpression[callee.object.name="dayjs"][callee.property.name="utc"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Read the time from dependencies.clock.' }));

const MISSING_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name=/^(crypto|Temporal)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes does not implement this feature.' }));

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
  'window',
  'global',
  'globalThis',
];
const NETWORK_MESSAGE = 'The app makes no network request.';

const RESTRICTED_IMPORTS = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  {
    name: 'react-native',
    importNames: ['Text', 'TextInput', 'Alert'],
    message: 'Use the themed component in shared/components.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'repositories/migrations/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': ['error', { ignoreVoid: false }],
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...['downloadFileAsync', 'createDownloadTask', 'upload', 'createUploadTask', 'openURL'].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
      'no-restricted-syntax': ['error', ...COLOR_LITERALS, ...CLOCK_READS, ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['{services,repositories}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)',
              message: 'Services and repositories use neither React nor Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['shared/theme/*.ts'],
    rules: { 'no-restricted-syntax': ['error', ...CLOCK_READS, ...MISSING_IN_HERMES] },
  },
  {
    files: ['platform/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...COLOR_LITERALS, ...MISSING_IN_HERMES] },
  },
  { files: ['shared/components/{Text,Input}.tsx'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
