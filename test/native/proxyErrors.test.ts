import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it, onTestFinished } from 'vitest';

import { startDemoWebDavServer } from '../../dev/demo/demoWebDavServer';
import { getExecutablePath } from '../../dev/mediaProxy/buildNativeProxy';

// Vitest loads every module once. tsx, which runs `npm run dev`, loads core again for a CommonJS package.
const SCRIPT = `
  import { getErrorCode } from '@linnet/core/errors';
  import { createNativeMediaProxy } from './dev/mediaProxy/nativeMediaProxy.ts';
  const [executablePath, url] = process.argv.slice(1);
  const proxy = createNativeMediaProxy(executablePath);
  await proxy.registerServer({ serverId: 'nas', baseUrl: url, credentials: null, pinnedFingerprint: null });
  const request = { serverId: 'nas', method: 'GET', url, headers: {}, body: null, maxBodyBytes: 0 };
  console.log(await proxy.sendRequest(request).catch(getErrorCode));
  await proxy.close();`;

it("keeps the code of the native proxy's errors under tsx", async () => {
  const server = await startDemoWebDavServer();
  onTestFinished(server.close);
  const options = ['--import', 'tsx', '--input-type', 'module', '--eval', SCRIPT];

  const { stdout } = await promisify(execFile)('node', [
    ...options,
    getExecutablePath('sanitized'),
    server.url,
  ]);

  expect(stdout.trim()).toBe('certificate_untrusted');
});
