import { LinnetError } from '../errors';
import type { MediaProxy, ProxyResponse } from '../platform';
import {
  assertSuccessStatus,
  HTTP_OK,
  HTTP_PARTIAL_CONTENT,
  HTTP_RANGE_NOT_SATISFIABLE,
} from '../sources';

export interface RemoteFile {
  uri: string;
  serverId: string;
  extension: string;
}

export interface TransferPlan {
  /** 0 when the partial file cannot be continued. */
  startOffset: number;
  headers: Record<string, string>;
  expectedStatus: typeof HTTP_OK | typeof HTTP_PARTIAL_CONTENT;
  /** Null when the server does not state a length. */
  bytesTotal: number | null;
  validator: string | null;
}

/** If-Range does not accept a weak ETag. */
function getValidator({
  etag,
  'last-modified': lastModified,
}: ProxyResponse['headers']): string | null {
  return (etag?.startsWith('W/') ? undefined : etag) ?? lastModified ?? null;
}

function parseByteCount(text: string | undefined): number | null {
  return text !== undefined && /^\d+$/.test(text) ? Number(text) : null;
}

/**
 * Requests only the response headers, because the downloader reports none for an interrupted
 * transfer, and appends whatever body it receives.
 */
export async function planTransfer(
  mediaProxy: MediaProxy,
  file: RemoteFile,
  partial: { size: number; validator: string | null },
): Promise<TransferPlan> {
  const requestHeaders = (headers: Record<string, string>): Promise<ProxyResponse> =>
    mediaProxy.sendRequest({
      serverId: file.serverId,
      method: 'GET',
      url: file.uri,
      headers,
      body: null,
      maxBodyBytes: 0,
    });

  const headers: Record<string, string> =
    partial.size > 0 && partial.validator !== null
      ? { Range: `bytes=${partial.size}-`, 'If-Range': partial.validator }
      : {};
  let response = await requestHeaders(headers);
  // The validator is compared here too, because some servers ignore If-Range.
  if (
    response.status === HTTP_PARTIAL_CONTENT &&
    getValidator(response.headers) === partial.validator
  ) {
    const bytesTotal = parseByteCount(response.headers['content-range']?.split('/')[1]);
    return {
      startOffset: partial.size,
      headers,
      expectedStatus: HTTP_PARTIAL_CONTENT,
      bytesTotal,
      validator: partial.validator,
    };
  }
  if (response.status === HTTP_PARTIAL_CONTENT || response.status === HTTP_RANGE_NOT_SATISFIABLE)
    response = await requestHeaders({});

  assertSuccessStatus(response.status);
  // A sign-in portal or an error page can answer with status 200.
  if (response.headers['content-type']?.startsWith('text/html')) {
    throw new LinnetError('server_error', 'content-type is text/html, expected audio');
  }
  const bytesTotal = parseByteCount(response.headers['content-length']);
  return {
    startOffset: 0,
    headers: {},
    expectedStatus: HTTP_OK,
    bytesTotal,
    validator: getValidator(response.headers),
  };
}
