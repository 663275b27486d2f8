import { toBase64 } from '@exodus/bytes/base64.js';
import { isomorphicEncode } from '@exodus/bytes/encoding.js';
import { LinnetError, type ErrorCode } from '../errors';
import type { StreamProbe, StreamResponse } from '../platform';
import { isSameOrigin } from '../sources';
import { parseHttpUrl } from '../text';

const REQUEST_TIMEOUT_MS = 10_000;
const PERCENT_ESCAPE = /%([\da-f]{2})/gi;
const STATUS_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  401: 'station_password_rejected',
  404: 'station_address_not_found',
  410: 'station_address_not_found',
};

export interface StreamRequest {
  /** Percent-encoded and without credentials, as the OS requires. */
  url: string;
  /** The value of the Authorization header. It must reach only the origin of `url`. */
  authorization?: string;
}

/** `userInfo` is "username:password", percent-encoded. */
function createBasicAuthorization(userInfo: string): string {
  const byteString = userInfo.replace(PERCENT_ESCAPE, (_escape, hexDigits: string) =>
    String.fromCharCode(Number.parseInt(hexDigits, 16)),
  );
  return `Basic ${toBase64(isomorphicEncode(byteString))}`;
}

/** Moves the credentials of `url` to a header. `savedPassword` is used when `url` has none. */
export function createStreamRequest(url: string, savedPassword: string | null): StreamRequest {
  const parsedUrl = parseHttpUrl(url);
  if (!parsedUrl) throw new LinnetError('station_url_invalid', 'url must be an http or https URL');
  parsedUrl.password ||= savedPassword ?? '';
  const { username, password } = parsedUrl;
  if (username === '' && password === '') return { url: parsedUrl.href };

  parsedUrl.username = '';
  parsedUrl.password = '';
  return {
    url: parsedUrl.href,
    authorization: createBasicAuthorization(`${username}:${password}`),
  };
}

/** The request for a playlist entry or a redirect. Credentials never pass to another origin. */
export function createFollowingRequest(previous: StreamRequest, url: string): StreamRequest {
  const request = createStreamRequest(url, null);
  return isSameOrigin(previous.url, url) ? { ...previous, ...request } : request;
}

/** Rejects unless the response has a 2xx status. */
export async function sendStreamRequest(
  streamProbe: StreamProbe,
  { url, authorization }: StreamRequest,
  maxBodyBytes: number,
): Promise<StreamResponse> {
  const response = await streamProbe.requestStream(url, {
    headers: authorization === undefined ? undefined : { Authorization: authorization },
    maxBodyBytes,
    timeoutMs: REQUEST_TIMEOUT_MS,
  });
  if (response.status === 401 && authorization && !isSameOrigin(url, response.finalUrl))
    throw new LinnetError('station_password_cross_origin', 'a redirect to another origin gave 401');
  if (response.status < 200 || response.status > 299) {
    const code = STATUS_ERROR_CODES[response.status] ?? 'station_unreachable';
    throw new LinnetError(code, `the response status is ${response.status}`);
  }
  return response;
}
