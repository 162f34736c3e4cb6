const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['hooks'],
  ['stores', 'context'],
  ['services'],
  ['components/transit'],
  ['components/ui'],
  ['i18n', 'theme'],
  ['lib'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers after it in eslint.config.js.',
}));

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '**/dist', '**/.expo', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      // TypeScript checks namespace members without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src/navigation', './src/screens', './src/features'],
              from: ['./src/stores', './src/context', './src/services'],
              message: 'The UI reaches stores, context and services through src/hooks.',
            },
            {
              target: ['./src/**/!(*.test).{ts,tsx}', './index.ts'],
              from: ['./dev', './test', './e2e', './server'],
              message: 'Production code imports no development, test or server code.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // These files run in Node and are never bundled.
    files: ['**/*.config.js', 'e2e/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Expo and Jest load the default export of these files.
    files: ['app.config.ts', 'plugins/*', 'e2e/harness/global*.ts'],
    rules: { 'import/no-default-export': 'off' },
  },
]);
