import { existsSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { getExecutablePath } from '../../dev/mediaProxy/buildNativeProxy';
import { createNativeMediaProxy } from '../../dev/mediaProxy/nativeMediaProxy';
import type { ProxyProcessOptions } from '../../dev/mediaProxy/proxyProcess';

/** Starts the sanitized executable for one test. A sanitizer report or a leak fails that test. */
export function startNativeProxy(options?: ProxyProcessOptions) {
  const executablePath = getExecutablePath('sanitized');
  if (!existsSync(executablePath)) {
    throw new Error(`${executablePath} is not built. Run "npm run test:native -- FILTER".`);
  }
  const proxy = createNativeMediaProxy(executablePath, options);
  onTestFinished(proxy.close);
  return proxy;
}
