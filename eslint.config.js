const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import from its own row and from the rows below it.
const LAYERS = [
  ['dev'],
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'services', 'lib', 'config'],
  ['utils'],
  ['types', 'constants', 'locales'],
];
const SOURCE_FILES = LAYERS.flat().map((layer) => `${layer}/**/*.{ts,tsx}`);

const toPaths = (layers) => layers.map((layer) => `./${layer}`);
const layerZones = LAYERS.map((layers, index) => ({
  target: toPaths(layers),
  from: toPaths([...LAYERS.slice(0, index).flat(), '__tests__', 'e2e', 'benchmarks']),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'server', 'ios', 'android', '**/*.generated.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './index.ts', from: './dev' },
            { target: './components', from: './lib', message: 'Read and write through a hook.' },
          ],
        },
      ],
    },
  },
  {
    files: ['index.ts', ...SOURCE_FILES],
    rules: {
      'no-console': 'error',
      'import/no-default-export': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['utils/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
