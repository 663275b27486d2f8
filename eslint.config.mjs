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
/** A directory of core imports only from the rows below its own, and only their entry points. */
const CORE_LAYERS = [
  ['backup', 'covers', 'home'],
  ['playback'],
  ['transfers'],
  ['scanner'],
  ['playlists'],
  ['items'],
  ['library', 'radio'],
  ['sources'],
  ['premium'],
  ['context'],
  ['tags', 'lyrics', 'listFiles', 'settings'],
  ['database'],
  ['platform', 'errors', 'text', 'scheduling'],
];
const CORE_ZONES = CORE_LAYERS.flatMap((layer, index) =>
  layer.map((name) => ({
    target: `${CORE}/${name}`,
    from: CORE,
    except: [
      `./${name}`,
      ...CORE_LAYERS.slice(index + 1)
        .flat()
        .map((lowerName) => `./${lowerName}/index.ts`),
    ],
  })),
);
const APP_ENTRY_POINTS = CORE_LAYERS.flat()
  .filter((name) => name !== 'database')
  .map((name) => `./${name}/index.ts`);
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
              from: `${APP}/platform`,
            },
            {
              target: ['./apps', './packages/media-proxy'],
              from: CORE,
              except: ['./createCore.ts', ...APP_ENTRY_POINTS],
            },
            { target: `${APP}/stores`, from: [`${APP}/screens`, `${APP}/components`] },
            { target: `${APP}/components`, from: `${APP}/screens` },
            ...CORE_ZONES,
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
