import { LinnetError } from '../../errors';
import type { MediaProxy, ProxyResponse } from '../../platform';
import { assertSuccessStatus, HTTP_PARTIAL_CONTENT } from '../../sources';

/** sabre/dav answers a request for only the first byte with the whole file. */
const PROBE_BYTES = 2;

export interface RemoteFile {
  uri: string;
  serverId: string;
  extension: string;
}

export interface TransferPlan {
  /** 0 when the partial file cannot be continued. */
  startOffset: number;
  /** Null when the server does not state a length. */
  bytesTotal: number | null;
  /** The ETag or Last-Modified value of the file's content, for If-Range. */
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
 * Reads the file's headers with a short ranged request, because the downloader reports none for an
 * interrupted transfer, and appends whatever body it receives.
 */
export async function planTransfer(
  mediaProxy: MediaProxy,
  file: RemoteFile,
  partial: { size: number; validator: string | null },
): Promise<TransferPlan> {
  const { status, headers } = await mediaProxy.sendRequest({
    serverId: file.serverId,
    method: 'GET',
    url: file.uri,
    headers: { Range: `bytes=0-${PROBE_BYTES - 1}` },
    body: null,
    maxBodyBytes: PROBE_BYTES,
  });
  assertSuccessStatus(status, headers);
  // A sign-in portal or an error page can answer with status 200.
  if (headers['content-type']?.startsWith('text/html'))
    throw new LinnetError('server_error', 'content-type is text/html, expected audio');

  const supportsRange = status === HTTP_PARTIAL_CONTENT;
  const validator = getValidator(headers);
  const bytesTotal = parseByteCount(
    supportsRange ? headers['content-range']?.split('/')[1] : headers['content-length'],
  );
  // The validator is compared here too, because some servers ignore If-Range.
  const canResume = supportsRange && validator !== null && validator === partial.validator;
  return { startOffset: canResume ? partial.size : 0, bytesTotal, validator };
}
