import type { RequestHandler } from 'express';
import { describe, expect, it } from 'vitest';
import { startOrigin } from './originServer';
import { fetchBytes, sendText, type StartProxy } from './proxyActions';

const AUTHORIZATION = `Basic ${btoa('ana:s3cret')}`;

/** Sends 20 bytes, and keeps the connection open. */
const sendLiveStream: RequestHandler = (_request, response) =>
  response.writeHead(200, { 'Content-Type': 'audio/aac', 'icy-metaint': 16 }).write('a'.repeat(20));

function buildPlaylist(...lines: string[]) {
  return ['#EXTM3U', ...lines, ''].join('\n');
}

/** Resolves with the URL that a player would request for the playlist's last URI. */
async function fetchLastUrl(playlistUrl: string) {
  const lastLine =
    String(await fetchBytes(playlistUrl))
      .trim()
      .split('\n')
      .pop() ?? '';
  return new URL(/URI="(.*?)"/.exec(lastLine)?.[1] ?? lastLine, playlistUrl).href;
}

function listRequests(origin: Awaited<ReturnType<typeof startOrigin>>) {
  return origin.requests.map(({ url, headers }) => [url, headers.authorization]);
}

export function describeStationContract(startProxy: StartProxy) {
  /** `routes` maps a path to its body or handler, and a test can change it later. */
  async function startStation(path: string, routes: Record<string, string | RequestHandler> = {}) {
    const origin = await startOrigin((request, response, next) => {
      const route = routes[request.path] ?? sendText;
      if (typeof route === 'string') response.end(route);
      else route(request, response, next);
    });
    const proxy = startProxy();
    const url = await proxy.registerStation({
      url: new URL(path, origin.url).href,
      authorization: AUTHORIZATION,
    });
    return { origin, proxy, routes, url };
  }

  describe('a station', () => {
    it('gets its password at its own path and query', async () => {
      const { origin, url } = await startStation('/a%20b/live?id=1%2F2');

      await fetchBytes(url);

      expect(listRequests(origin)).toEqual([['/a%20b/live?id=1%2F2', AUTHORIZATION]]);
    });

    it('is relayed before its response ends', async () => {
      const { url } = await startStation('/live', { '/live': sendLiveStream });

      const chunk = await (await fetch(url)).body?.getReader().read();

      expect(String(Buffer.from(chunk?.value ?? []))).toMatch(/^a+$/);
    });

    it("gets the player's request for ICY metadata", async () => {
      const { origin, url } = await startStation('/live');

      await fetchBytes(url, { 'Icy-MetaData': '1' });

      expect(origin.requests[0].headers['icy-metadata']).toBe('1');
    });

    it.each([
      ['content-type', 'audio/aac'],
      ['icy-metaint', '16'],
      ['accept-ranges', null],
    ])('gives the player the header %s as %j', async (name, value) => {
      const { url } = await startStation('/live', { '/live': sendLiveStream });

      const { headers } = await fetch(url, { headers: { Range: 'bytes=0-1' } });

      expect(headers.get(name)).toBe(value);
    });

    it('answers a Range request itself', async () => {
      const { url } = await startStation('/audio.mp4', {
        '/audio.mp4': ({ headers }, response) =>
          response
            .status(206)
            .set('Content-Range', 'bytes 50-52/100')
            .end(headers.range?.slice(0, 3)),
      });

      const response = await fetch(url, { headers: { Range: 'bytes=50-52' } });

      expect([
        response.status,
        response.headers.get('content-range'),
        await response.text(),
      ]).toEqual([206, 'bytes 50-52/100', 'byt']);
    });

    it('does not send its password after a redirect to another origin that begins later', async () => {
      const otherOrigin = await startOrigin(sendText);
      const { routes, url } = await startStation('/live');
      await fetchBytes(url);
      routes['/live'] = (_request, response) => response.redirect(`${otherOrigin.url}moved`);

      await fetchBytes(url);

      expect(listRequests(otherOrigin)).toEqual([['/moved', undefined]]);
    });

    it('does not reach another origin through a path that looks like a host', async () => {
      const otherOrigin = await startOrigin(sendText);
      const { url } = await startStation('/');

      await fetchBytes(`${url}/${new URL(otherOrigin.url).host}/live`);

      expect(otherOrigin.requests).toEqual([]);
    });

    it('has its error status relayed', async () => {
      const { url } = await startStation('/live', {
        '/live': (_request, response) => response.sendStatus(404),
      });

      expect((await fetch(url)).status).toBe(404);
    });

    it('gives 502 when it is unreachable', async () => {
      const { origin, url } = await startStation('/live');
      await origin.close();

      expect((await fetch(url)).status).toBe(502);
    });

    it("drops the player's connection when its own is lost", async () => {
      const { origin, url } = await startStation('/live', { '/live': sendLiveStream });
      const response = await fetch(url);

      origin.closeConnections();

      await expect(response.text()).rejects.toThrow();
    });

    it('is disconnected when the player disconnects', async () => {
      const { origin, url } = await startStation('/live', { '/live': sendLiveStream });

      await (await fetch(url)).body?.cancel();

      await expect.poll(() => origin.requests[0].socket.destroyed).toBe(true);
    });

    it('is disconnected when it is unregistered', async () => {
      const { proxy, url } = await startStation('/live', { '/live': sendLiveStream });
      const response = await fetch(url);

      await proxy.unregisterSource(url);

      await expect(response.text()).rejects.toThrow();
    });

    it('gives 404 once it is unregistered', async () => {
      const { proxy, url } = await startStation('/hls/live.m3u8?id=1');

      await proxy.unregisterSource(url);

      expect((await fetch(url)).status).toBe(404);
    });
  });

  describe("a station's HLS playlist", () => {
    it.each([
      ['1.aac?t=a%2Fb', '/hls/1.aac?t=a%2Fb'],
      ['../1.aac\r', '/1.aac'],
      ['/audio/1.aac', '/audio/1.aac'],
      ['ORIGIN/audio/1.aac', '/audio/1.aac'],
      ['#EXT-X-KEY:METHOD=AES-128,URI="/key",IV=0x1', '/key'],
    ])('leads from %j to %s with the password', async (line, expectedTarget) => {
      const { origin, routes, url } = await startStation('/hls/live.m3u8');
      routes['/hls/live.m3u8'] = buildPlaylist(line.replace('ORIGIN/', origin.url));

      await fetchBytes(await fetchLastUrl(url));

      expect(listRequests(origin)[1]).toEqual([expectedTarget, AUTHORIZATION]);
    });

    it('leads through a variant to its segment', async () => {
      const { origin, url } = await startStation('/listen', {
        '/listen': buildPlaylist('#EXT-X-STREAM-INF:BANDWIDTH=1', 'high/index'),
        '/high/index': buildPlaylist('/1.aac'),
      });

      await fetchBytes(await fetchLastUrl(await fetchLastUrl(url)));

      expect(listRequests(origin)[2]).toEqual(['/1.aac', AUTHORIZATION]);
    });

    it('leads without the password to a segment on another origin that it lists later', async () => {
      const otherOrigin = await startOrigin(sendText);
      const { routes, url } = await startStation('/live', { '/live': buildPlaylist('1.aac') });
      await fetchBytes(await fetchLastUrl(url));
      routes['/live'] = buildPlaylist(`${otherOrigin.url}2.aac`);

      await fetchBytes(await fetchLastUrl(url));

      expect(listRequests(otherOrigin)).toEqual([['/2.aac', undefined]]);
    });

    it('has its relative URIs resolved against the target of a redirect', async () => {
      const otherOrigin = await startOrigin((_request, response) =>
        response.end(buildPlaylist('1.aac')),
      );
      const { url } = await startStation('/live', {
        '/live': (_request, response) => response.redirect(`${otherOrigin.url}hls/live`),
      });

      expect(await fetchLastUrl(url)).toBe(`${otherOrigin.url}hls/1.aac`);
    });

    it('keeps the tags that have no http URI', async () => {
      const playlist = buildPlaylist(
        '#EXTINF:6,Zoë',
        '#EXT-X-KEY:METHOD=AES-128,URI="data:text/plain;base64,AAAA"',
      );
      const { url } = await startStation('/live', { '/live': playlist });

      expect(String(await fetchBytes(url))).toBe(playlist);
    });

    it('is recognized after a byte order mark', async () => {
      const { origin, url } = await startStation('/live', {
        '/live': `\ufeff${buildPlaylist('/1.aac')}`,
      });

      await fetchBytes(await fetchLastUrl(url));

      expect(listRequests(origin)[1]).toEqual(['/1.aac', AUTHORIZATION]);
    });
  });
}
