import { LinnetError } from '@linnet/core/errors';
import type { StreamProbe } from '@linnet/core/platform';

export interface FakeStreamResponse {
  status?: number;
  contentType?: string | null;
  finalUrl?: string;
  body?: string | Uint8Array;
  /** The "username:password" without which the response has status 401. */
  login?: string;
}

/** Answers from `responses`, whose keys are URLs. Any other URL is unreachable. */
export function createFakeStreamProbe(responses: Record<string, FakeStreamResponse> = {}) {
  const requests: { url: string; maxBodyBytes: number; headers?: Record<string, string> }[] = [];
  const streamProbe: StreamProbe = {
    async requestStream(url, { maxBodyBytes, headers }) {
      requests.push({ url, maxBodyBytes, headers });
      if (!(url in responses))
        throw new LinnetError('station_unreachable', `${url} has no response`);
      const {
        status = 200,
        contentType = 'audio/mpeg',
        finalUrl = url,
        body = '',
        login,
      } = responses[url];
      const bytes = Buffer.from(body).subarray(0, maxBodyBytes);
      const isAuthorized =
        !login || headers?.Authorization === `Basic ${Buffer.from(login).toString('base64')}`;
      return { status: isAuthorized ? status : 401, contentType, finalUrl, body: bytes };
    },
  };
  return { ...streamProbe, requests, responses };
}
