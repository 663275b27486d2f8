import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createContext, runInContext } from 'node:vm';
import { runWithServices } from '../node/runWithServices';
import { openSqlJsDatabase } from '../node/sqlJsDatabase';
import * as nodeOperations from './coreOperations';
import { buildBundle, ROOT_DIRECTORY } from './mobileTools';

type CoreOperations = typeof nodeOperations;

/** V8 has these and Hermes does not. A new context already lacks `Buffer`, `URL` and the like. */
const ABSENT_BUILT_INS = [
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
  'WebAssembly',
];

/** "Зима в пустыне, и снег на песке" */
const WINDOWS_1251_HEX = 'c7e8ece020e220eff3f1f2fbede52c20e820f1ede5e320ede020efe5f1eae5';
const MULTISTATUS_XML = `<multistatus xmlns="DAV:"><response><href>/R&amp;B/Café.mp3</href></response></multistatus>`;

async function scanMusic(operations: CoreOperations, directory: string): Promise<object> {
  return runWithServices(await openSqlJsDatabase(), (services) =>
    operations.scanDirectory(services, join(ROOT_DIRECTORY, directory)),
  );
}

const SCENARIOS: Record<string, (operations: CoreOperations) => unknown> = {
  'scans the demo music': (operations) => scanMusic(operations, 'dev/demo/music'),
  'scans the audio fixtures': (operations) => scanMusic(operations, 'test/fixtures/audio'),
  'decodes Windows-1251': ({ decodeText }) =>
    decodeText(new Uint8Array(Buffer.from(WINDOWS_1251_HEX, 'hex'))),
  'resolves a URL': ({ parseHttpUrl }) =>
    parseHttpUrl('../春 天/', 'https://nas.example/a/b/')?.href,
  'parses XML': ({ parseMultistatus }) =>
    parseMultistatus(new TextEncoder().encode(MULTISTATUS_XML)),
};

/** Runs Metro's bundle of core in a context that has only the globals of React Native on Hermes. */
function loadBundledOperations(): CoreOperations {
  const { bundlePath } = buildBundle({
    name: 'core',
    platform: 'android',
    entryPath: 'dev/checkMobile/coreEntry.js',
    configPath: 'dev/checkMobile/metro.config.cjs',
  });
  const context = createContext({
    AbortController,
    atob,
    btoa,
    clearInterval,
    clearTimeout,
    console,
    queueMicrotask,
    setInterval,
    setTimeout,
    // Shared, so that bytes from the Node services pass `instanceof`.
    ArrayBuffer,
    Uint8Array,
    HermesInternal: {},
    nativeModuleProxy: {
      RNGetRandomValues: {
        getRandomBase64: (size: number) => randomBytes(size).toString('base64'),
      },
    },
  });
  for (const name of ABSENT_BUILT_INS) runInContext(`delete ${name}`, context);
  runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath });
  return context.coreOperations as CoreOperations;
}

export async function checkHermesGlobals(): Promise<void> {
  const bundledOperations = loadBundledOperations();
  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    await test(`with Hermes's globals, core ${name} as it does on Node`, async () => {
      // The clone gives the result this context's prototypes.
      const result = structuredClone(await runScenario(bundledOperations));
      assert.deepEqual(result, await runScenario(nodeOperations));
    });
  }
}
