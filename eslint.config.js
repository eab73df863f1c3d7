const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Each layer may import only the layers after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/network'];
const SHARED_DIRECTORIES = ['src/domain', 'src/design', 'src/i18n', 'src/config', 'src/validation'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: 'Imports run routes → components → hooks → services → network.',
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'src/network/generated', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'max-lines': ['error', 400],
      // The type checker reports these, and ESLint would parse every dependency to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: [...SHARED_DIRECTORIES, 'src/device', 'src/query', 'src/stores'],
              from: ['app', 'src/components', 'src/hooks', 'src/services'],
              message: 'Shared modules must not import a feature layer.',
            },
            {
              target: ['index.ts', 'app', 'src'],
              from: ['dev', 'e2e', 'tests', 'src/testing'],
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
    },
  },
  // Jest's mock factories cannot use imports.
  {
    files: ['src/testing/**', '**/*.test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
