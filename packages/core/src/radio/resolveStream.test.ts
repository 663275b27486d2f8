import { describe, expect, it } from 'vitest';
import { createTestRadio } from '../../../../test/harness/testRadio';
import type { FakeStreamResponse } from '../../../../test/streamProbe.fake';
import { getErrorCode } from '../errors';

const LIVE_URL = 'https://radio.test/live';
const LISTEN_URL = 'https://radio.test/listen';
const PLS_URL = 'https://radio.test/listen.pls';
const HLS_BODY = '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n1.ts';
const PLS_BODY = `[playlist]\nFile1=${LIVE_URL}`;

async function resolveUrl(url: string, responses: Record<string, FakeStreamResponse>) {
  const { radio, saveStation } = await createTestRadio(responses);
  return radio.resolveStream(await saveStation('Jazz', url));
}

describe('a direct stream', () => {
  it('needs no request once its kind is known', async () => {
    const { radio, streamProbe } = await createTestRadio({ [LIVE_URL]: {} });
    const station = await radio.addStation({ name: 'Jazz', url: LIVE_URL });
    streamProbe.responses[LIVE_URL] = { status: 503 };

    expect(await radio.resolveStream(station)).toEqual({ url: LIVE_URL, isHls: false });
  });

  it('is percent-encoded for the player', async () => {
    const encodedUrl = 'https://radio.test/Caf%C3%A9%20Noir';

    expect((await resolveUrl('https://radio.test/Café Noir', { [encodedUrl]: {} })).url).toBe(
      encodedUrl,
    );
  });
});

describe('a station of unknown kind', () => {
  it('gets its kind at playback', async () => {
    const { radio, saveStation } = await createTestRadio({ [LIVE_URL]: {} });
    const station = await saveStation('Jazz', LIVE_URL);

    await radio.resolveStream(station);

    expect((await radio.getStation(station.id)).kind).toBe('http');
  });

  it('rejects while it is unreachable', async () => {
    await expect(resolveUrl(LIVE_URL, {})).rejects.toMatchObject({ code: 'station_unreachable' });
  });

  it('goes to the player when its content type says nothing', async () => {
    const responses = { [LIVE_URL]: { contentType: 'application/octet-stream' } };

    expect(await resolveUrl(LIVE_URL, responses)).toEqual({ url: LIVE_URL, isHls: false });
  });
});

describe('a playlist', () => {
  it.each([
    ['https://radio.test/a.m3u8', 'application/vnd.apple.mpegurl'],
    ['https://radio.test/a.m3u', 'text/plain'],
    [LISTEN_URL, 'audio/x-mpegurl'],
    [LISTEN_URL, 'text/html'],
  ])('at %s with type %s is HLS when it has a segment tag', async (url, contentType) => {
    expect(await resolveUrl(url, { [url]: { contentType, body: HLS_BODY } })).toEqual({
      url,
      isHls: true,
    });
  });

  it.each([
    [PLS_URL, 'text/plain', PLS_BODY],
    [LISTEN_URL, 'audio/x-scpls', PLS_BODY],
    [LISTEN_URL, 'text/plain', LIVE_URL],
    ['https://radio.test/a.m3u', 'audio/x-mpegurl', LIVE_URL],
    ['https://radio.test/version.m3u', 'audio/x-mpegurl', `#EXTM3U\n#EXT-X-VERSION:3\n${LIVE_URL}`],
    ['https://radio.test/a.m3u8', 'application/x-mpegURL', `#EXTM3U\n#EXTINF:-1,Jazz\n${LIVE_URL}`],
  ])('at %s with type %s resolves to its entry', async (url, contentType, body) => {
    const { radio } = await createTestRadio({ [url]: { contentType, body }, [LIVE_URL]: {} });
    const station = await radio.addStation({ name: 'Jazz', url });

    expect(await radio.resolveStream(station)).toEqual({ url: LIVE_URL, isHls: false });
  });

  it('has its entries tried in order', async () => {
    const stream = await resolveUrl(PLS_URL, {
      [PLS_URL]: {
        body: 'File1=https://down.test/\nFile2=https://second.test/\nFile3=https://third.test/',
      },
      'https://second.test/': {},
      'https://third.test/': {},
    });

    expect(stream.url).toBe('https://second.test/');
  });

  it('has a relative entry resolved against the URL that answered', async () => {
    const stream = await resolveUrl(PLS_URL, {
      [PLS_URL]: { body: 'File1=high.mp3', finalUrl: 'https://cdn.test/jazz/listen.pls' },
      'https://cdn.test/jazz/high.mp3': {},
    });

    expect(stream.url).toBe('https://cdn.test/jazz/high.mp3');
  });

  it('is played directly when its body is audio', async () => {
    expect(await resolveUrl(PLS_URL, { [PLS_URL]: { body: 'ID3\u0004\0\0' } })).toEqual({
      url: PLS_URL,
      isHls: false,
    });
  });

  it.each([
    ['has no entry', { body: '[playlist]' }, 'station_playlist_empty'],
    ['has no reachable entry', { body: PLS_BODY }, 'station_unreachable'],
    ['names a local file', { body: 'File1=file:///music/a.mp3' }, 'station_playlist_empty'],
    ['is a web page', { contentType: 'text/html', body: '<html>' }, 'station_not_audio'],
    ['names itself', { body: `File1=${PLS_URL}` }, 'station_list_too_deep'],
  ])('rejects when it %s', async (_, response, code) => {
    await expect(resolveUrl(PLS_URL, { [PLS_URL]: response })).rejects.toMatchObject({ code });
  });

  it('is unreachable when its stream is down and its other entry is a web page', async () => {
    const resolution = resolveUrl(PLS_URL, {
      [PLS_URL]: { body: `File1=https://home.test/\nFile2=${LIVE_URL}` },
      'https://home.test/': { contentType: 'text/html' },
    });

    await expect(resolution).rejects.toMatchObject({ code: 'station_unreachable' });
  });

  it('has at most 20 entries tried', async () => {
    const body = Array.from({ length: 100 }, (_, index) => `https://down.test/${index}`).join('\n');
    const { radio, saveStation, streamProbe } = await createTestRadio({ [PLS_URL]: { body } });

    await radio.resolveStream(await saveStation('Jazz', PLS_URL)).catch(getErrorCode);

    expect(streamProbe.requests.at(-1)?.url).toBe('https://down.test/19');
  });
});

describe('nested playlists', () => {
  const responses = {
    'https://radio.test/4.m3u': { body: '3.m3u' },
    'https://radio.test/3.m3u': { body: '2.pls' },
    'https://radio.test/2.pls': { body: 'File1=1.m3u' },
    'https://radio.test/1.m3u': { body: 'live.m3u8' },
    'https://radio.test/live.m3u8': { body: HLS_BODY },
  };

  it('are followed through 3 levels', async () => {
    expect(await resolveUrl('https://radio.test/3.m3u', responses)).toEqual({
      url: 'https://radio.test/live.m3u8',
      isHls: true,
    });
  });

  it('are rejected at 4 levels', async () => {
    await expect(resolveUrl('https://radio.test/4.m3u', responses)).rejects.toMatchObject({
      code: 'station_list_too_deep',
    });
  });
});
