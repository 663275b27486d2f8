import type { ErrorCode } from '../errors/errorCodes';
import { LinnetError } from '../errors/LinnetError';
import type { ProxyRequest, ProxyResponse } from '../platform/MediaProxy';
import type { WebDavClient } from '../platform/WebDavClient';
import { parseMultistatus } from './parseMultistatus';
import { isSameOrigin } from './serverAddress';

export const HTTP_UNAUTHORIZED = 401;
const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;
const HTTP_MULTI_STATUS = 207;

const MAX_LISTING_BYTES = 64_000_000;
const MAX_WHOLE_FILE_BYTES = 32_000_000;
/** A server that ignores Range sends the file from its start. No more than this is awaited. */
const MAX_UNRANGED_BYTES = 8_000_000;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?><D:propfind xmlns:D="DAV:"><D:prop>' +
  '<D:resourcetype/><D:getcontentlength/><D:getlastmodified/></D:prop></D:propfind>';

/** Any other status is a `server_error`. */
type StatusErrors = Partial<Record<number, ErrorCode>>;
const COMMON_STATUS_ERRORS: StatusErrors = {
  401: 'auth_failed',
  403: 'access_denied',
  404: 'file_not_found',
  410: 'file_not_found',
};
const GET_STATUS_ERRORS: StatusErrors = { ...COMMON_STATUS_ERRORS, 416: 'file_io_failed' };
const PROPFIND_STATUS_ERRORS: StatusErrors = {
  ...COMMON_STATUS_ERRORS,
  400: 'listing_invalid',
  405: 'listing_invalid',
  501: 'listing_invalid',
};

export type WebDavRequest = Omit<ProxyRequest, 'serverId'>;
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

/** `sendRequest` reaches one server through the media proxy, which adds credentials and the pin. */
export function createWebDavClient(sendRequest: SendRequest): WebDavClient {
  async function sendChecked(
    request: WebDavRequest,
    expectedStatus: number,
  ): Promise<ProxyResponse> {
    const response = await sendRequest(request);
    const { status, finalUrl } = response;
    if (status === expectedStatus || status === HTTP_OK) return response;

    const message = `${request.method} ${request.url} gave status ${status}`;
    // Another origin never received the password, so it has not rejected it.
    if (status === HTTP_UNAUTHORIZED && !isSameOrigin(finalUrl, request.url))
      throw new LinnetError('access_denied', message);
    const errors = request.method === 'GET' ? GET_STATUS_ERRORS : PROPFIND_STATUS_ERRORS;
    throw new LinnetError(errors[status] ?? 'server_error', message);
  }

  return {
    async propfind(url, depth) {
      const response = await sendChecked(buildPropfindRequest(url, depth), HTTP_MULTI_STATUS);
      if (response.isTruncated)
        throw new LinnetError(
          'listing_too_large',
          `listing of ${url} exceeds ${MAX_LISTING_BYTES} bytes`,
        );
      return { url: response.finalUrl, resources: await parseMultistatus(response.body) };
    },

    async getRange(url, start, end) {
      const maxBodyBytes = end <= MAX_UNRANGED_BYTES ? end : end - start;
      const { status, headers, body } = await sendChecked(
        {
          method: 'GET',
          url,
          headers: { Range: `bytes=${start}-${end - 1}` },
          body: null,
          maxBodyBytes,
        },
        HTTP_PARTIAL_CONTENT,
      );
      if (status === HTTP_OK && end > maxBodyBytes)
        throw new LinnetError(
          'tags_too_large',
          `${url} ignores Range, and end ${end} exceeds ${MAX_UNRANGED_BYTES}`,
        );

      const declaredStart = Number(/\d+/.exec(headers['content-range'] ?? '')?.[0] ?? start);
      const offset = status === HTTP_OK ? start : start - declaredStart;
      if (offset < 0 || body.length - offset < end - start)
        throw new LinnetError('file_io_failed', `${url} did not return bytes ${start} to ${end}`);
      return body.subarray(offset, offset + end - start);
    },

    async get(url) {
      const { body, isTruncated } = await sendChecked(
        { method: 'GET', url, headers: {}, body: null, maxBodyBytes: MAX_WHOLE_FILE_BYTES },
        HTTP_OK,
      );
      if (isTruncated)
        throw new LinnetError('file_io_failed', `${url} exceeds ${MAX_WHOLE_FILE_BYTES} bytes`);
      return body;
    },
  };
}
