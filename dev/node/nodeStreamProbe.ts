import { LinnetError } from '@linnet/core/errors';
import type { StreamProbe } from '@linnet/core/platform';

async function readBody(response: Response, maxBodyBytes: number): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  let body = Buffer.alloc(0);
  while (reader && body.length < maxBodyBytes) {
    const { done, value } = await reader.read();
    if (done) break;
    body = Buffer.concat([body, value]);
  }
  await reader?.cancel();
  return new Uint8Array(body.subarray(0, maxBodyBytes));
}

export function createNodeStreamProbe(): StreamProbe {
  return {
    async requestStream(url, { maxBodyBytes, timeoutMs }) {
      try {
        const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
        const body = await readBody(response, maxBodyBytes);
        return {
          status: response.status,
          contentType: response.headers.get('content-type'),
          finalUrl: response.url,
          body,
        };
      } catch (cause) {
        throw new LinnetError('station_unreachable', 'the stream request failed', { cause });
      }
    },
  };
}
