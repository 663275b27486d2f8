import { fileURLToPath } from 'node:url';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from './viteConfig';

export const PREVIEW_BUILD_DIRECTORY = fileURLToPath(
  new URL('../../.cache/preview', import.meta.url),
);

/** Browser tests and screenshots load this bundle, which opens faster than Vite's dev server. */
export async function buildPreview(): Promise<void> {
  await build(
    mergeConfig(createViteConfig(), {
      // Vitest sets NODE_ENV to "test", which would select React's slower development build.
      define: { 'process.env.NODE_ENV': '"production"' },
      oxc: { jsx: { development: false } },
      build: { outDir: PREVIEW_BUILD_DIRECTORY },
    }),
  );
}
