const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers after it.
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context', 'stores'],
  ['lib'],
  ['constants'],
  ['domain'],
];
// A feature of the server may import only the features after it.
const SERVER_LAYERS = [
  ['migrations'],
  ['sign-in'],
  ['privacy'],
  ['digests'],
  ['analytics'],
  ['goals', 'surveys', 'roster', 'profile', 'releases'],
  ['results'],
  ['reviews', 'nominations'],
  ['cycles'],
  ['one-on-ones', 'feedback-requests', 'recognition'],
  ['feedback'],
  ['members'],
  ['notifications'],
  ['directory', 'organisations'],
  ['audit', 'mail'],
  ['jobs'],
  ['platform'],
];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'benchmarks/**'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const importZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths([...APP_LAYERS.slice(0, index).flat(), 'functions']),
    message: 'Imports run one way: app → components → hooks → context, stores → lib → domain.',
  })),
  ...SERVER_LAYERS.flatMap((layer, index) =>
    layer.map((feature) => ({
      target: `./functions/src/${feature}`,
      from: './functions/src',
      except: toPaths([feature, ...SERVER_LAYERS.slice(index + 1).flat()]),
      message: 'A feature imports only the features after it in SERVER_LAYERS (eslint.config.js).',
    })),
  ),
  {
    target: './functions',
    from: toPaths(APP_LAYERS.flat().filter((directory) => directory !== 'domain')),
    message: 'Cloud Functions share only domain/ with the app.',
  },
  {
    target: toPaths([...APP_LAYERS.flat(), 'functions', 'index.ts', 'app-root.tsx']),
    from: toPaths(TOOLING_DIRECTORIES),
    message: 'Production code must work with dev/, tests/ and benchmarks/ deleted.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'functions/build/',
    'screenshots/',
    'ios/',
    'android/',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      // tsc checks these, and ESLint would parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-properties': [
        'error',
        { object: 'router', property: 'push', message: 'Use router.navigate: a double tap pushes twice.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**', 'lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase(/|$)', message: 'Only lib/ imports the Firebase client SDK.' }] },
      ],
    },
  },
]);
