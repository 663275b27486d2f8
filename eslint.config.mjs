import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP = './apps/mobile/src';
const CORE = './packages/core/src';
const UI_DIRECTORIES = [
  'components',
  'hooks',
  'messages',
  'navigation',
  'screens',
  'stores',
  'theme',
].map((name) => `${APP}/${name}`);
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['**/build', '.cache', 'screenshots', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import-x/no-cycle': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
            { target: './packages', from: './apps' },
            {
              target: [...UI_DIRECTORIES, `${APP}/App.tsx`],
              from: [`${APP}/platform`, `${CORE}/database`],
            },
            { target: `${APP}/stores`, from: [`${APP}/screens`, `${APP}/components`] },
            { target: `${APP}/components`, from: `${APP}/screens` },
            {
              target: `${CORE}/database`,
              from: CORE,
              except: ['./database', './errors', './model', './platform', './text'],
            },
            { target: `${CORE}/platform`, from: CORE, except: ['./errors', './platform'] },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['zustand'], patterns: ['react*', '@react-native*', 'node:*'] },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs,mjs,mts}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
