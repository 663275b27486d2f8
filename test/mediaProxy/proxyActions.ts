import { pathToFileURL } from 'node:url';
import type { MediaProxy, ProxyRequest, ProxyServer, ProxySource } from '@linnet/core/platform';
import { getExtension } from '@linnet/core/text';
import type { RequestHandler } from 'express';
import type { MediaProxyOptions } from '../../dev/mediaProxy/mediaProxy.fake';
import type { OriginServer } from './originServer';

export const SERVER_ID = 'server-1';

export type StartProxy = (options?: MediaProxyOptions) => MediaProxy;

export const sendText: RequestHandler = (_request, response) => response.end('0123456789');

/** Sends the first half of the body, and keeps the connection open. */
export const sendHalfBody: RequestHandler = (_request, response) =>
  response.writeHead(200, { 'Content-Length': 10 }).write('01234');

/** Registers `origin` with credentials, and returns the calls that a test makes on it. */
export async function connectOrigin(
  proxy: MediaProxy,
  origin: Pick<OriginServer, 'url'>,
  server: Partial<ProxyServer> = {},
) {
  await proxy.registerServer({
    serverId: SERVER_ID,
    baseUrl: origin.url,
    credentials: { username: 'ana', password: 'secret', scheme: 'basic' },
    pinnedFingerprint: null,
    ...server,
  });
  return {
    proxy,
    sendRequest: (request: Partial<ProxyRequest> = {}) =>
      proxy.sendRequest({
        serverId: SERVER_ID,
        method: 'GET',
        url: origin.url,
        headers: {},
        body: null,
        maxBodyBytes: Infinity,
        ...request,
      }),
    registerSource: (fileName = 'song.mp3', decoding: ProxySource['decoding'] = null) =>
      proxy.registerSource({
        uri: origin.url + fileName,
        serverId: SERVER_ID,
        extension: getExtension(fileName),
        decoding,
      }),
  };
}

export function registerFile(
  proxy: MediaProxy,
  path: string,
  decoding: ProxySource['decoding'] = null,
) {
  return proxy.registerSource({
    uri: pathToFileURL(path).href,
    serverId: null,
    extension: getExtension(path),
    decoding,
  });
}

export async function fetchBytes(url: string, headers: Record<string, string> = {}) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`the proxy answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
