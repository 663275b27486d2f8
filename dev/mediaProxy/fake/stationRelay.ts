import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { ProxyStation } from '@linnet/core/platform';
import { parseHttpUrl } from '@linnet/core/text';
import type { Request, Response } from 'express';
import { selectHeaders } from './selectHeaders';
import { createServerClient } from './serverClient';
import type { TrustPolicy } from './verifyingAgent';

const RELAYED_STATUSES = [200, 206];
const REQUEST_HEADERS = ['range', 'icy-metadata'];
const RESPONSE_HEADERS = [
  'accept-ranges',
  'content-length',
  'content-range',
  'content-type',
  'icy-metaint',
];
/** The preview's player reads HLS and ICY titles with scripts. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Icy-MetaData',
  'Access-Control-Expose-Headers': 'Icy-MetaInt',
};
const PLAYLIST_SIGNATURE = '#EXTM3U';
const SIGNATURE_WINDOW_BYTES = 16;
/** Matches a URI line, or the value of a tag's URI attribute. */
const PLAYLIST_URI = /^[^#].*|(?<=URI=")[^"]*(?=")/;

export interface StationRelay {
  /** Returns the loopback path and query of `url`, which is on the station's origin. */
  getLoopbackTarget: (url: URL) => string;
  handleRequest: (request: Request, response: Response) => Promise<void>;
  close: () => void;
}

/** Resolves with whether `body` is an HLS playlist, and with all of its bytes. */
async function detectPlaylist(
  body: AsyncIterable<Buffer>,
): Promise<{ isPlaylist: boolean; chunks: AsyncIterable<Buffer> }> {
  const iterator = body[Symbol.asyncIterator]();
  let bodyStart = Buffer.alloc(0);
  while (bodyStart.length < SIGNATURE_WINDOW_BYTES) {
    const chunk = await iterator.next();
    if (chunk.done) break;
    bodyStart = Buffer.concat([bodyStart, chunk.value]);
  }

  async function* readChunks(): AsyncGenerator<Buffer> {
    yield bodyStart;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }

  const isPlaylist = bodyStart.subarray(0, SIGNATURE_WINDOW_BYTES).includes(PLAYLIST_SIGNATURE);
  return { isPlaylist, chunks: readChunks() };
}

/** Serves the origin of a station under `pathPrefix`, and adds its password to each request. */
export function createStationRelay(
  { url: baseUrl, authorization }: ProxyStation,
  pathPrefix: string,
  options: Omit<TrustPolicy, 'pinnedFingerprint'>,
): StationRelay {
  const { origin } = new URL(baseUrl);
  const client = createServerClient(
    { serverId: pathPrefix, baseUrl, authorization, credentials: null, pinnedFingerprint: null },
    options,
  );

  function getLoopbackTarget({ pathname, search }: Pick<URL, 'pathname' | 'search'>): string {
    return pathPrefix + pathname + search;
  }

  function rewritePlaylist(playlist: string, playlistUrl: string): string {
    function mapUri(uri: string): string {
      const url = parseHttpUrl(uri, playlistUrl);
      if (!url) return uri;
      return url.origin === origin ? getLoopbackTarget(url) : url.href;
    }

    return playlist
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => line !== '')
      .map((line) => `${line.replace(PLAYLIST_URI, mapUri)}\n`)
      .join('');
  }

  async function relayResponse(request: Request, response: Response): Promise<void> {
    const { url, status, headers, body, close } = await client.openResponse({
      method: 'GET',
      url: origin + request.url.slice(pathPrefix.length),
      headers: selectHeaders(request.headers, REQUEST_HEADERS),
      body: null,
    });
    response.once('close', close);
    if (!RELAYED_STATUSES.includes(status)) {
      response.status(status).end();
      return;
    }
    const { isPlaylist, chunks } = await detectPlaylist(body);
    if (isPlaylist) {
      const playlist = rewritePlaylist(await text(chunks), url);
      response.type('application/vnd.apple.mpegurl').end(playlist);
      return;
    }
    await pipeline(chunks, response.writeHead(status, selectHeaders(headers, RESPONSE_HEADERS)));
  }

  return {
    getLoopbackTarget,
    async handleRequest(request, response) {
      response.set(CORS_HEADERS);
      try {
        if (request.method === 'OPTIONS') response.end();
        else await relayResponse(request, response);
      } catch {
        if (response.headersSent) response.destroy();
        else response.status(502).end();
      }
    },
    close: client.close,
  };
}
