const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'contexts', 'hooks'],
  ['services'],
  ['database'],
  ['domain'],
  ['utils', 'constants', 'styles'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePaths(layer),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: toSourcePaths(['screens', 'components']), from: './src/database' },
  { target: './src/screens', from: './src/services' },
  { target: './src/hooks', from: './src/components' },
  { target: ['./App.js', ...toSourcePaths(LAYERS.flat())], from: './src/adapters' },
  { target: ['./index.js', './App.js', './src'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      curly: ['error', 'multi-line'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/{domain,database,services,utils,constants}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['react', 'react-native'], patterns: ['expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/metro.config.js', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
