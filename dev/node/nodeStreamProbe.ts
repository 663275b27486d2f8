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

/** A phone's HTTP client accepts SHOUTcast's status line "ICY 200 OK", but `fetch` does not. */
function isShoutcastResponse(error: unknown): boolean {
  const { cause } = error as { cause?: { data?: string } };
  return cause?.data?.startsWith('ICY 200') ?? false;
}

export function createNodeStreamProbe(): StreamProbe {
  return {
    async requestStream(url, { headers, maxBodyBytes, timeoutMs }) {
      try {
        const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
        const body = await readBody(response, maxBodyBytes);
        return {
          status: response.status,
          contentType: response.headers.get('content-type'),
          finalUrl: response.url,
          body,
        };
      } catch (cause) {
        if (isShoutcastResponse(cause))
          return { status: 200, contentType: 'audio/mpeg', finalUrl: url, body: new Uint8Array() };
        throw new LinnetError('station_unreachable', 'the stream request failed', { cause });
      }
    },
  };
}
