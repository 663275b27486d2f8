import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/core,dev,bench,test}/**/*.test.ts'],
          exclude: ['test/{browser,native}/**', '**/node_modules/**'],
          // Files share a worker's modules, so SQLite and the tag parser are compiled once.
          isolate: false,
          testTimeout: 120_000,
          expect: { poll: { timeout: 20_000, interval: 20 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: 'test/browser/globalSetup.ts',
          setupFiles: 'test/browser/setUpSession.ts',
          isolate: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'native',
          include: ['test/native/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
