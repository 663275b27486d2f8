import { LinnetError } from '../../../errors';
import type { MediaProxy, ProxyRequest, ProxyResponse, WebDavClient } from '../../../platform';
import { sendCancellableRequest } from '../requests/sendCancellableRequest';
import { isSameOrigin } from '../servers/serverAddress';
import { assertSuccessStatus, HTTP_PARTIAL_CONTENT, HTTP_UNAUTHORIZED } from './httpStatus';
import { parseMultistatus } from './parseMultistatus';

const MAX_LISTING_BYTES = 64_000_000;
const MAX_WHOLE_FILE_BYTES = 32_000_000;
/** A server that ignores Range sends the file from its start. No more than this is awaited. */
const MAX_UNRANGED_BYTES = 8_000_000;
/** sabre/dav 1.8 answers a request for only the first byte with the whole file. */
const MIN_PROBE_END = 2;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><D:propfind xmlns:D="DAV:"><D:prop>' +
  '<D:resourcetype/><D:getcontentlength/><D:getlastmodified/></D:prop></D:propfind>';

/** What a web server without WebDAV answers to PROPFIND. */
const UNSUPPORTED_METHOD_STATUSES = new Set([400, 405, 501]);

type WebDavRequest = Omit<ProxyRequest, 'serverId'>;
export type SendRequest = (request: WebDavRequest) => Promise<ProxyResponse>;

export function buildPropfindRequest(url: string, depth: 0 | 1): WebDavRequest {
  return {
    method: 'PROPFIND',
    url,
    // lighttpd answers 415 to a body without an XML content type.
    headers: { Depth: String(depth), 'Content-Type': 'application/xml; charset=utf-8' },
    body: PROPFIND_BODY,
    maxBodyBytes: MAX_LISTING_BYTES,
  };
}

function buildRangeRequest(url: string, start: number, end: number): WebDavRequest {
  const headers = { Range: `bytes=${start}-${end - 1}` };
  return { method: 'GET', url, headers, body: null, maxBodyBytes: end - start };
}

/** `sendRequest` reaches one server through the media proxy, which adds credentials and the pin. */
export function createWebDavClient(sendRequest: SendRequest): WebDavClient {
  async function sendAndCheckStatus(request: WebDavRequest): Promise<ProxyResponse> {
    const { method, url } = request;
    const response = await sendRequest(request);
    const { status, finalUrl } = response;
    // Another origin never received the password, so it has not rejected it.
    if (status === HTTP_UNAUTHORIZED && !isSameOrigin(finalUrl, url))
      throw new LinnetError('access_denied', `the redirect target of ${url} gave status ${status}`);
    if (method === 'PROPFIND' && UNSUPPORTED_METHOD_STATUSES.has(status))
      throw new LinnetError('listing_invalid', `PROPFIND ${url} gave status ${status}`);
    assertSuccessStatus(status, response.headers, `${method} ${url}`);
    return response;
  }

  return {
    async propfind(url, depth) {
      const response = await sendAndCheckStatus(buildPropfindRequest(url, depth));
      if (response.isTruncated)
        throw new LinnetError(
          'listing_too_large',
          `listing of ${url} exceeds ${MAX_LISTING_BYTES} bytes`,
        );
      return { url: response.finalUrl, resources: await parseMultistatus(response.body) };
    },

    async getRange(url, start, end) {
      const maxBodyBytes = end <= MAX_UNRANGED_BYTES ? end : end - start;
      const { status, headers, body } = await sendAndCheckStatus({
        ...buildRangeRequest(url, start, end),
        maxBodyBytes,
      });
      const isRangeIgnored = status !== HTTP_PARTIAL_CONTENT;
      if (isRangeIgnored && end > maxBodyBytes)
        throw new LinnetError(
          'tags_too_large',
          `${url} ignores Range, and end ${end} exceeds ${MAX_UNRANGED_BYTES}`,
        );

      const declaredStart = Number(/\d+/.exec(headers['content-range'] ?? '')?.[0] ?? start);
      const offset = isRangeIgnored ? start : start - declaredStart;
      if (offset < 0 || body.length - offset < end - start)
        throw new LinnetError('file_io_failed', `${url} did not return bytes ${start} to ${end}`);
      return body.subarray(offset, offset + end - start);
    },

    async probeFile(url, start = 0, end = 0) {
      const probeEnd = Math.max(end, MIN_PROBE_END);
      const { status, headers, body } = await sendAndCheckStatus(
        buildRangeRequest(url, start, probeEnd),
      );
      const supportsRange = status === HTTP_PARTIAL_CONTENT;
      const [size] =
        /\d+$/.exec(headers[supportsRange ? 'content-range' : 'content-length'] ?? '') ?? [];
      return {
        headers,
        size: size === undefined ? null : Number(size),
        rangeBytes: supportsRange ? body : null,
      };
    },

    async get(url) {
      const { body, isTruncated } = await sendAndCheckStatus({
        method: 'GET',
        url,
        headers: {},
        body: null,
        maxBodyBytes: MAX_WHOLE_FILE_BYTES,
      });
      if (isTruncated)
        throw new LinnetError('file_io_failed', `${url} exceeds ${MAX_WHOLE_FILE_BYTES} bytes`);
      return body;
    },
  };
}

/** Returns a client of the registered server `serverId`, whose requests end when `signal` aborts. */
export function createServerClient(
  mediaProxy: MediaProxy,
  serverId: string,
  signal: AbortSignal,
): WebDavClient {
  return createWebDavClient((request) =>
    sendCancellableRequest(mediaProxy, { ...request, serverId }, signal),
  );
}
