import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../../../../dev/node/loopbackServer';
import { createTestCore } from '../../../../test/harness/testCore';
import { createTestRadio } from '../../../../test/harness/testRadio';
import { getErrorCode } from '../errors';

const LIVE_URL = 'https://radio.test/live';
const HLS_BODY = '#EXT-X-TARGETDURATION:6';

describe('the probe', () => {
  it.each([
    ['https://radio.test/a.m3u8', 'text/plain', 'hls'],
    ['https://radio.test/A.M3U8?token=1', 'audio/mpegurl', 'hls'],
    [LIVE_URL, 'application/vnd.apple.mpegurl', 'hls'],
    [LIVE_URL, 'application/x-mpegURL; charset=utf-8', 'hls'],
    [LIVE_URL, 'audio/mpeg', 'http'],
    [LIVE_URL, 'audio/aacp', 'http'],
    [LIVE_URL, 'application/ogg', 'http'],
    [LIVE_URL, 'audio/x-scpls', 'http'],
    ['https://radio.test/live?next=a.m3u8', 'audio/mpeg', 'http'],
    [LIVE_URL, 'application/octet-stream', 'unknown'],
    [LIVE_URL, null, 'unknown'],
  ])('gives %s with type %s the kind %s', async (url, contentType, kind) => {
    const { radio } = await createTestRadio({ [url]: { contentType, body: HLS_BODY } });

    expect(await radio.addStation({ name: 'Jazz', url })).toMatchObject({ kind });
  });

  it('detects HLS behind a redirect', async () => {
    const { radio } = await createTestRadio({
      [LIVE_URL]: {
        contentType: 'text/plain',
        finalUrl: 'https://cdn.test/a.m3u8',
        body: HLS_BODY,
      },
    });

    expect((await radio.addStation({ name: 'Jazz', url: LIVE_URL })).kind).toBe('hls');
  });

  it('keeps the entered URL after a redirect', async () => {
    const { radio } = await createTestRadio({ [LIVE_URL]: { finalUrl: 'https://cdn.test/live' } });

    expect((await radio.addStation({ name: 'Jazz', url: LIVE_URL })).url).toBe(LIVE_URL);
  });

  it('reads only the headers of an audio stream', async () => {
    const { radio, streamProbe } = await createTestRadio({ [LIVE_URL]: {} });

    await radio.addStation({ name: 'Jazz', url: LIVE_URL });

    expect(streamProbe.requests).toEqual([{ url: LIVE_URL, maxBodyBytes: 0 }]);
  });

  it('saves nothing when it fails', async () => {
    const { radio } = await createTestRadio();

    await radio.addStation({ name: 'Jazz', url: LIVE_URL }).catch(getErrorCode);

    expect(await radio.countStations('')).toBe(0);
  });

  it('rejects a station that does not answer', async () => {
    const { radio } = await createTestRadio();

    await expect(radio.addStation({ name: 'Jazz', url: LIVE_URL })).rejects.toMatchObject({
      code: 'station_unreachable',
    });
  });

  it.each([
    ['live', { status: 401 }, 'station_password_rejected'],
    ['live', { status: 404 }, 'station_address_not_found'],
    ['live', { status: 503 }, 'station_unreachable'],
    ['live', { contentType: 'text/html', body: 'Off the air' }, 'station_not_audio'],
    ['', { contentType: 'text/xml', body: '<?xml version="1.0"?>\n<html>' }, 'station_not_audio'],
    ['a.pls', { contentType: 'audio/x-scpls', body: '\uFEFF<!DOCTYPE html>' }, 'station_not_audio'],
    ['a.xspf', { contentType: 'application/xspf+xml', body: '<?xml ?>' }, 'station_is_xml'],
    ['a.asx', { contentType: 'video/x-ms-asf', body: '<ASX version="3.0">' }, 'station_is_xml'],
    ['status', { contentType: 'application/json', body: '[]' }, 'station_is_json'],
    ['a.m3u', { contentType: 'text/plain', body: '[{"name": "Jazz"}]' }, 'station_is_json'],
    ['logo', { contentType: 'image/webp', body: 'RIFF' }, 'station_is_image'],
    ['logo', { contentType: 'application/octet-stream', body: 'GIF89a' }, 'station_is_image'],
    ['a.m3u', { contentType: 'audio/x-mpegurl', body: '#EXTM3U\n' }, 'station_playlist_empty'],
    ['a.m3u8', { contentType: 'text/plain', body: '' }, 'station_playlist_empty'],
  ])('rejects /%s that answers %j with %s', async (path, response, code) => {
    const url = `https://radio.test/${path}`;
    const { radio } = await createTestRadio({ [url]: response });

    await expect(radio.addStation({ name: 'Jazz', url })).rejects.toMatchObject({ code });
  });

  it('rejects the playlist that Icecast generates for a mistyped name', async () => {
    const { radio } = await createTestRadio({
      [`${LIVE_URL}.m3u`]: { contentType: 'audio/x-mpegurl', body: LIVE_URL },
      [LIVE_URL]: { status: 404 },
    });

    await expect(radio.addStation({ name: 'Jazz', url: `${LIVE_URL}.m3u` })).rejects.toMatchObject({
      code: 'station_address_not_found',
    });
  });

  it('accepts untyped audio whose first byte is "<"', async () => {
    const { radio } = await createTestRadio({
      [LIVE_URL]: { contentType: null, body: new Uint8Array([0x3c, 0x61, 0xff, 0xfb]) },
    });

    expect(await radio.addStation({ name: 'Jazz', url: LIVE_URL })).toMatchObject({
      kind: 'unknown',
    });
  });

  it('accepts a SHOUTcast status line that arrives as the body', async () => {
    const { radio } = await createTestRadio({
      [LIVE_URL]: { contentType: null, body: 'ICY 200 OK\r\nicy-notice1:<BR>Winamp' },
    });

    expect(await radio.addStation({ name: 'Jazz', url: LIVE_URL })).toMatchObject({ kind: 'http' });
  });

  it('accepts a server that answers "ICY 200 OK"', async () => {
    const server = createServer(({ socket }) => socket.end('ICY 200 OK\r\nicy-br:128\r\n\r\n'));
    const url = `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, 0)}/`;
    onTestFinished(() => closeServer(server));
    const { radio } = (await createTestCore({ isPremium: true })).core;

    expect(await radio.addStation({ name: 'Jazz', url })).toMatchObject({ kind: 'http' });
  });

  it.each([
    [LIVE_URL, 'unknown'],
    ['https://radio.test/a.m3u8', 'hls'],
  ])('can be skipped, which saves the unreachable %s as %s', async (url, kind) => {
    const { radio } = await createTestRadio();

    expect(await radio.addStation({ name: 'Jazz', url }, { skipsProbe: true })).toMatchObject({
      kind,
    });
  });
});

describe('an aborted probe', () => {
  async function abortProbe() {
    const { radio } = await createTestRadio({ [LIVE_URL]: {} });
    const abortController = new AbortController();
    const save = radio.addStation(
      { name: 'Jazz', url: LIVE_URL },
      { signal: abortController.signal },
    );
    abortController.abort();
    return { radio, errorCode: await save.catch(getErrorCode) };
  }

  it('rejects as cancelled', async () => {
    expect((await abortProbe()).errorCode).toBe('cancelled');
  });

  it('saves nothing', async () => {
    const { radio } = await abortProbe();

    expect(await radio.countStations('')).toBe(0);
  });
});
