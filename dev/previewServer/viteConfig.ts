import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';

const FILES_WITH_WORKLETS = /(apps\/mobile\/src|react-native-reorderable-list)\/.*\.[jt]sx?$/;
const WORKLET_MARKERS = /react-native-(reanimated|gesture-handler|worklets)|'worklet'/;

/** Libraries ship their own `.web.js` files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = { __DEV__: 'false', global: 'globalThis' };

/** Reanimated derives the dependencies of an animated style from this Babel plugin's output. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: FILES_WITH_WORKLETS, code: WORKLET_MARKERS },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          presets: ['@babel/preset-typescript'],
          plugins: ['react-native-worklets/plugin'],
          parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
        });
        return result?.code;
      },
    },
  };
}

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    logLevel: 'warn',
    root: fileURLToPath(new URL('../preview', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../../.cache/vite', import.meta.url)),
    plugins: [createWorkletsPlugin()],
    define: GLOBALS,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
        transform: { define: GLOBALS },
      },
    },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        checks: { bundlerTimings: false, moduleLevelDirective: false },
      },
    },
  };
}
