import { LinnetError } from '@linnet/core/errors/LinnetError';
import type { MediaProxy } from '@linnet/core/platform/MediaProxy';

export interface ClosableMediaProxy extends MediaProxy {
  close: () => Promise<void>;
}

/** Starts listening on first use. */
export function createFakeMediaProxy(): ClosableMediaProxy {
  const rejectCall = (): Promise<never> =>
    Promise.reject(new LinnetError('proxy_unavailable', 'the media proxy is not linked'));
  return {
    registerServer: rejectCall,
    unregisterServer: rejectCall,
    sendRequest: rejectCall,
    registerSource: rejectCall,
    unregisterSource: rejectCall,
    getSourceFailure: rejectCall,
    ensureListening: rejectCall,
    close: () => Promise.resolve(),
  };
}
