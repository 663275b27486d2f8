import { access } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { LinnetError } from '@linnet/core/errors';
import type { ProxyFailure, ProxyFailureCode, ProxySource } from '@linnet/core/platform';
import type { Request, Response } from 'express';
import { selectHeaders } from './selectHeaders';
import type { ServerClient } from './serverClient';

const RELAYED_STATUSES = [200, 206, 416];
const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];
const REQUEST_HEADERS = ['range', 'if-range'];
const RESPONSE_HEADERS = ['accept-ranges', 'content-range', 'etag', 'last-modified'];

class StatusError extends LinnetError {
  readonly retryAfter: string | undefined;

  constructor(code: ProxyFailureCode, status: number, retryAfter: string | undefined) {
    super(code, `the server answered with status ${status}`);
    this.retryAfter = retryAfter;
  }
}

function getStatusFailureCode(status: number, isOwnOrigin: boolean): ProxyFailureCode {
  if (TRANSIENT_STATUSES.includes(status)) return 'server_busy';
  if (status === 401 && isOwnOrigin) return 'auth_failed';
  if (status === 401 || status === 403) return 'access_denied';
  return status === 404 || status === 410 ? 'file_not_found' : 'server_error';
}

/** Returns null for a failure of the proxy itself, which says nothing about the source. */
export function convertToProxyFailure(error: unknown): ProxyFailure | null {
  if (!(error instanceof LinnetError) || error.code === 'proxy_unavailable') return null;
  return {
    code: error.code as ProxyFailureCode,
    message: error.message,
    fingerprint: error.details.fingerprint ?? null,
    retryAfter: error instanceof StatusError ? error.retryAfter : undefined,
  };
}

export async function relayFileSource(source: ProxySource, response: Response): Promise<void> {
  const path = fileURLToPath(source.uri);
  await access(path).catch((cause: unknown) => {
    throw new LinnetError('file_not_found', `${path} cannot be opened`, { cause });
  });
  response.type(source.extension).sendFile(path, { dotfiles: 'allow' });
}

export async function relayRemoteSource(
  client: ServerClient,
  source: ProxySource,
  request: Request,
  response: Response,
): Promise<void> {
  const { url, status, headers, body, close } = await client.openResponse({
    method: 'GET',
    url: source.uri,
    headers: selectHeaders(request.headers, REQUEST_HEADERS),
    body: null,
  });
  response.once('close', close);
  try {
    if (!RELAYED_STATUSES.includes(status)) {
      const code = getStatusFailureCode(status, client.isOwnOrigin(url));
      throw new StatusError(code, status, headers['retry-after']);
    }
    response.status(status).type(source.extension).set(selectHeaders(headers, RESPONSE_HEADERS));
    if (status !== 416) {
      response.set(selectHeaders(headers, ['content-length'])).flushHeaders();
      await pipeline(body, response, { end: false });
    }
    response.end();
  } finally {
    close();
  }
}
