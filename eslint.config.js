const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const importSort = require('eslint-plugin-simple-import-sort');

/** Each layer of src/ and the layers that it may import. */
const LAYER_DEPENDENCIES = {
  data: [],
  lib: ['data'],
  i18n: ['lib'],
  theme: ['lib'],
  ui: ['theme', 'i18n', 'lib'],
  db: ['lib'],
  services: ['theme', 'i18n', 'lib'],
  commands: ['db', 'services', 'i18n', 'lib'],
  state: ['commands', 'db', 'services', 'ui', 'i18n', 'lib'],
  components: ['state', 'commands', 'services', 'ui', 'theme', 'i18n', 'lib'],
  features: ['components', 'state', 'commands', 'services', 'ui', 'theme', 'i18n', 'lib'],
};

const layerZones = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${dependencies.join(', ')}.`,
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Move code that two features share to src/components.',
}));

const productionZone = {
  target: ['./app', './src', './index.tsx'],
  from: ['./dev', './test', './e2e', './server', './artwork'],
};

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DurationFormat',
    'Segmenter',
    'DisplayNames',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
];

const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'output',
    'coverage',
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    'expo-env.d.ts',
    'src/db/migrations',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?\\w'], ['^@/', '^@test/'], ['^\\.']] },
      ],
      curly: ['error', 'multi-line'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['app/**', 'src/**', 'dev/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-globals': ['error', { name: 'Temporal', message: 'Hermes lacks it.' }],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: 'Hermes lacks it.' })),
      ],
    },
  },
]);
