import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { LinnetError } from '@linnet/core/errors';
import type { ProxyRequest, ProxyResponse } from '@linnet/core/platform';
import { selectHeaders } from './selectHeaders';
import type { ServerClient } from './serverClient';

const FORWARDED_HEADERS = ['depth', 'content-type', 'range', 'if-range'];

async function* decompressBody(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const compressedBytes = await buffer(body);
  try {
    yield* createGunzip().end(compressedBytes) as AsyncIterable<Buffer>;
  } catch (cause) {
    throw new LinnetError('server_error', 'body is not valid gzip', { cause });
  }
}

export async function sendBufferedRequest(
  client: ServerClient,
  request: ProxyRequest,
  signal: AbortSignal,
): Promise<ProxyResponse> {
  const headers = selectHeaders(request.headers, FORWARDED_HEADERS);
  const response = await client.openResponse({ ...request, headers }, signal);
  const isCompressed =
    request.method === 'PROPFIND' && response.headers['content-encoding'] === 'gzip';
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of isCompressed ? decompressBody(response.body) : response.body) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > request.maxBodyBytes) break;
  }
  response.close();
  return {
    status: response.status,
    headers: response.headers,
    body: new Uint8Array(Buffer.concat(chunks).subarray(0, request.maxBodyBytes)),
    isTruncated: byteCount > request.maxBodyBytes,
    finalUrl: response.url,
  };
}
