import { parseStreamTitle } from '@linnet/core/radio';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { watchStreamTitles } from '../../dev/preview/browserStreamTitles';
import { createTestCore } from '../harness/testCore';
import { startOrigin } from '../mediaProxy/originServer';
import { fetchBytes } from '../mediaProxy/proxyActions';
import { startHlsStream, startIcecast } from './radioServers';
import { startNativeProxy } from './startNativeProxy';

async function addAndResolve(url: string) {
  const { radio } = (await createTestCore({ isPremium: true })).core;
  const station = await radio.addStation({ name: 'Tone', url });
  return { kind: station.kind, ...(await radio.resolveStream(station)) };
}

describe('an Icecast mount', () => {
  it.each([
    { format: 'mp3', contentType: 'audio/mpeg' },
    { format: 'adts', contentType: 'audio/aac' },
    { format: 'ogg', contentType: 'application/ogg' },
  ])('of type $contentType is an HTTP stream', async (source) => {
    const { url } = await startIcecast(source);

    expect(await addAndResolve(url)).toEqual({ kind: 'http', url, isHls: false });
  });

  it('is found through the M3U file that Icecast generates', async () => {
    const { url } = await startIcecast();

    expect(await addAndResolve(`${url}.m3u`)).toEqual({ kind: 'http', url, isHls: false });
  });

  it.each([
    ['a mount without a source', (url) => `${url}-absent`, 'station_address_not_found'],
    ['a mistyped M3U link', (url) => `${url}-absent.m3u`, 'station_address_not_found'],
    ['its XSPF link', (url) => `${url}.xspf`, 'station_is_xml'],
    ['the front page', (url) => new URL('/status.xsl', url).href, 'station_not_audio'],
  ])('is not confused with %s', async (_, getEnteredUrl, code) => {
    const { url } = await startIcecast();

    await expect(addAndResolve(getEnteredUrl(url))).rejects.toMatchObject({ code });
  });

  it('delivers a title outside Latin-1', async () => {
    const { url, setStreamTitle } = await startIcecast();
    const titles: (string | null)[] = [];
    onTestFinished(watchStreamTitles(url, (title) => titles.push(parseStreamTitle(title))));

    await setStreamTitle('雨 - Ana');

    await expect.poll(() => titles, { timeout: 30_000 }).toContain('雨 - Ana');
  });
});

describe('a station behind the proxy', () => {
  function registerStation(url: string) {
    return startNativeProxy().registerStation({
      url,
      authorization: `Basic ${btoa('ana:s3cret')}`,
    });
  }

  /** Resolves with one second of the stream at `url`, as 8,000 samples of one byte. */
  async function decodeSecond(url: string) {
    const args = ['-nostdin', '-i', url, ...'-t 1 -ar 8000 -ac 1 -f u8 -'.split(' ')];
    return (await promisify(execFile)('ffmpeg', args, { encoding: 'buffer' })).stdout;
  }

  it.each([
    ['Icecast', async () => (await startIcecast()).url],
    ['HLS', () => startHlsStream('live.m3u8')],
  ])('plays in ffmpeg when it is %s', async (_, startStation) => {
    const url = await registerStation(await startStation());

    expect(await decodeSecond(url)).toHaveLength(8000);
  });

  it('delivers the titles of Icecast', async () => {
    const { url, setStreamTitle } = await startIcecast();
    const titles: string[] = [];
    onTestFinished(watchStreamTitles(await registerStation(url), (title) => titles.push(title)));

    await setStreamTitle('Ana - Tide');

    await expect.poll(() => titles, { timeout: 30_000 }).toContain('Ana - Tide');
  });

  it('can answer "ICY 200 OK"', async () => {
    const origin = await startOrigin(({ socket }) =>
      socket.end('ICY 200 OK\r\nicy-br:128\r\n\r\naudio'),
    );

    expect(String(await fetchBytes(await registerStation(origin.url)))).toBe('audio');
  });
});

describe('an HLS stream from ffmpeg', () => {
  it.each(['live.m3u8', 'listen'])('is detected at the path %s', async (playlistName) => {
    const url = await startHlsStream(playlistName);

    expect(await addAndResolve(url)).toEqual({ kind: 'hls', url, isHls: true });
  });
});
