import { LinnetError } from '@linnet/core/errors';
import type { StreamProbe } from '@linnet/core/platform';

export interface FakeStreamResponse {
  status?: number;
  contentType?: string | null;
  finalUrl?: string;
  body?: string;
}

/** Answers from `responses`, whose keys are URLs. Any other URL is unreachable. */
export function createFakeStreamProbe(responses: Record<string, FakeStreamResponse> = {}) {
  const requests: { url: string; maxBodyBytes: number }[] = [];
  const streamProbe: StreamProbe = {
    async requestStream(url, { maxBodyBytes }) {
      requests.push({ url, maxBodyBytes });
      if (!(url in responses))
        throw new LinnetError('station_unreachable', `${url} has no response`);
      const {
        status = 200,
        contentType = 'audio/mpeg',
        finalUrl = url,
        body = '',
      } = responses[url];
      const bytes = new TextEncoder().encode(body).subarray(0, maxBodyBytes);
      return { status, contentType, finalUrl, body: bytes };
    },
  };
  return { ...streamProbe, requests, responses };
}
