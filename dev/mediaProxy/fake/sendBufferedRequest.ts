import type { ProxyRequest, ProxyResponse } from '@linnet/core/platform';
import type { ServerClient } from './serverClient';

export async function sendBufferedRequest(
  client: ServerClient,
  request: ProxyRequest,
): Promise<ProxyResponse> {
  const response = await client.openResponse(request);
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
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
