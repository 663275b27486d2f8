import { LinnetError } from '@linnet/core/errors';
import type { MediaProxy } from '@linnet/core/platform';
import { loadNativeMediaProxy, type Spec } from '@linnet/media-proxy/NativeMediaProxy';
import { createMediaProxyClient, type CommandReply } from '@linnet/media-proxy/mediaProxyClient';
import NativeDirectoryAccess from '@linnet/platform-modules/NativeDirectoryAccess';
import { throwAccessError } from '../files/directoryAccessAdapter';

function getNativeModule(): Spec {
  const nativeModule = loadNativeMediaProxy();
  if (!nativeModule) throw new LinnetError('proxy_unavailable', 'MediaProxy is not linked');
  return nativeModule;
}

/** Loads the module on first use, so radio and ordinary local files never depend on it. */
export function createMediaProxyAdapter(): MediaProxy {
  return createMediaProxyClient({
    runCommand: async (name, argumentsJson) =>
      (await getNativeModule().runCommand(name, argumentsJson)) as CommandReply,
    async openFileDescriptor(uri) {
      // Without the module, nothing would close the descriptor.
      getNativeModule();
      return NativeDirectoryAccess.openFileDescriptor(uri).catch(throwAccessError);
    },
  });
}
