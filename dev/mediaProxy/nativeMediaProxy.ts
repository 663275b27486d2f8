import { LinnetError } from '@linnet/core/errors';
import { createMediaProxyClient } from '@linnet/media-proxy/mediaProxyClient';
import type { ClosableMediaProxy } from './mediaProxy.fake';
import { startProxyProcess, type ProxyProcess, type ProxyProcessOptions } from './proxyProcess';

export interface NativeMediaProxy extends ClosableMediaProxy {
  proxyProcess: ProxyProcess;
}

/** Runs the phone's C++ and TypeScript client, with a child process in place of the TurboModule. */
export function createNativeMediaProxy(
  executablePath: string,
  options?: ProxyProcessOptions,
): NativeMediaProxy {
  const proxyProcess = startProxyProcess(executablePath, options);
  const client = createMediaProxyClient({
    runCommand: proxyProcess.runCommand,
    openFileDescriptor: (uri) =>
      Promise.reject(new LinnetError('file_not_found', `${uri} is not a file URI`)),
  });
  return { ...client, proxyProcess, close: proxyProcess.close };
}
