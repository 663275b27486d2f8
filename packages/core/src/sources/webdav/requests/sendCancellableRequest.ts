import { throwIfAborted, waitUnlessAborted } from '../../../errors';
import type { MediaProxy, ProxyRequest, ProxyResponse } from '../../../platform';

let requestCount = 0;

/** Rejects as soon as `signal` is aborted, and closes the request's connection. */
export async function sendCancellableRequest(
  mediaProxy: MediaProxy,
  request: ProxyRequest,
  signal: AbortSignal,
): Promise<ProxyResponse> {
  throwIfAborted(signal);
  const requestId = String(++requestCount);
  try {
    return await waitUnlessAborted(mediaProxy.sendRequest({ ...request, requestId }), signal);
  } finally {
    if (signal.aborted) await mediaProxy.cancelRequest(requestId);
  }
}
