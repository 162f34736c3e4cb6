import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** A directory imports only from its own layer and the layers after it. */
const LAYERS = [
  ['commands'],
  ['api'],
  ['answers', 'importer'],
  ['domain'],
  ['nlu', 'planner', 'routing', 'feeds'],
  ['db', 'schemas', 'lib'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
}));

const TEST_FILES = ['**/__tests__/**', 'test/**', '*.config.*'];

export default defineConfig(
  { ignores: ['**/dist'] },
  js.configs.recommended,
  tseslint.configs.strict,
  importPlugin.flatConfigs.typescript,
  {
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: './src', from: ['./dev', './test', './bench', './mapPage'] },
            { target: './mapPage', from: './src', except: ['./lib', './schemas'] },
          ],
        },
      ],
      'import/no-default-export': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Graph searches index typed arrays whose bounds hold by construction.
    files: ['src/planner/**', 'src/routing/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
);
