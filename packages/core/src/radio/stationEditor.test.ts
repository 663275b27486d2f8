import { createServer } from 'node:http';
import { validate, version } from 'uuid';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { closeServer, listenOnLoopback, LOOPBACK_HOST } from '../../../../dev/node/loopbackServer';
import { createTestCore } from '../../../../test/harness/testCore';
import { createTestRadio, listStationNames } from '../../../../test/harness/testRadio';
import { createStationReference } from '../context';

const LIVE_URL = 'https://radio.test/live';
const OTHER_URL = 'https://other.test/live';
const HLS_BODY = '#EXT-X-TARGETDURATION:6';

describe('addStation', () => {
  it('stores the URL as entered, without surrounding spaces', async () => {
    const { saveStation } = await createTestRadio();

    const station = await saveStation(' Jazz ', ' HTTP://Radio.test:80/Café Noir?x=1 ');

    expect(station).toMatchObject({ name: 'Jazz', url: 'HTTP://Radio.test:80/Café Noir?x=1' });
  });

  it('gives the station a version 4 UUID', async () => {
    const { saveStation } = await createTestRadio();

    const { id } = await saveStation('Jazz', LIVE_URL);

    expect(validate(id) && version(id)).toBe(4);
  });

  it('uses the host, without credentials or port, for a blank name', async () => {
    const { saveStation } = await createTestRadio();

    expect((await saveStation(' ', 'http://ana:secret@radio.test:8000/live')).name).toBe(
      'radio.test',
    );
  });

  it('stores SQL syntax in a name as text', async () => {
    const { saveStation } = await createTestRadio();

    expect((await saveStation(`Rock 'n' "Roll"?); --`, LIVE_URL)).name).toBe(
      `Rock 'n' "Roll"?); --`,
    );
  });

  it.each([
    '',
    'radio.test/live',
    'ftp://radio.test/live',
    'rtsp://radio.test/live',
    'file:///music/a.mp3',
    'http://',
    'http:radio.test',
    'http://radio test/live',
    'http://radio.test:99999/live',
  ])('rejects the URL "%s"', async (url) => {
    const { radio } = await createTestRadio();

    await expect(radio.addStation({ name: 'Jazz', url })).rejects.toMatchObject({
      code: 'station_url_invalid',
    });
  });
});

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

    expect(await radio.addStation({ name: 'Jazz', url: LIVE_URL })).toMatchObject({
      url: LIVE_URL,
      kind: 'hls',
    });
  });

  it('reads only the headers of an audio stream', async () => {
    const { radio, streamProbe } = await createTestRadio({ [LIVE_URL]: {} });

    await radio.addStation({ name: 'Jazz', url: LIVE_URL });

    expect(streamProbe.requests).toEqual([{ url: LIVE_URL, maxBodyBytes: 0 }]);
  });

  it.each([
    ['no response', {}, 'station_unreachable'],
    ['status 404', { [LIVE_URL]: { status: 404 } }, 'station_address_not_found'],
  ])('saves nothing after %s', async (_, responses, code) => {
    const { radio } = await createTestRadio(responses);

    await expect(radio.addStation({ name: 'Jazz', url: LIVE_URL })).rejects.toMatchObject({ code });

    expect(await radio.countStations('')).toBe(0);
  });

  it.each([
    ['live', { status: 401 }, 'station_password_rejected'],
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

  it('saves nothing when it is aborted', async () => {
    const { radio } = await createTestRadio({ [LIVE_URL]: {} });
    const abortController = new AbortController();

    const save = radio.addStation(
      { name: 'Jazz', url: LIVE_URL },
      { signal: abortController.signal },
    );
    abortController.abort();

    await expect(save).rejects.toMatchObject({ code: 'cancelled' });
    expect(await radio.countStations('')).toBe(0);
  });
});

describe('duplicate detection', () => {
  it.each([LIVE_URL, 'HTTPS://RADIO.TEST/live', 'https://radio.test:443/live'])(
    'rejects %s',
    async (url) => {
      const { radio, saveStation } = await createTestRadio();
      await saveStation('Jazz', LIVE_URL);

      await expect(radio.addStation({ name: 'Copy', url })).rejects.toMatchObject({
        code: 'station_already_added',
      });
    },
  );

  it.each([
    'http://radio.test/live',
    'https://radio.test:8443/live',
    'https://radio.test/Live',
    'https://radio.test/live/',
    'https://radio.test/live?quality=high',
  ])('accepts %s as another station', async (url) => {
    const { radio, saveStation } = await createTestRadio();
    await saveStation('Jazz', LIVE_URL);

    await saveStation('Jazz', url);

    expect(await radio.countStations('')).toBe(2);
  });

  it('rejects the second of two simultaneous saves', async () => {
    const { radio } = await createTestRadio({ [LIVE_URL]: {} });
    const input = { name: 'Jazz', url: LIVE_URL };

    const results = await Promise.allSettled([radio.addStation(input), radio.addStation(input)]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'station_already_added' } },
    ]);
  });
});

describe('editStation', () => {
  it('renames an unreachable station and keeps its kind', async () => {
    const { radio, streamProbe } = await createTestRadio({ [LIVE_URL]: {} });
    const { id } = await radio.addStation({ name: 'Jazz', url: LIVE_URL });
    streamProbe.responses[LIVE_URL] = { status: 503 };

    expect(await radio.editStation(id, { name: 'Soul', url: LIVE_URL })).toMatchObject({
      id,
      name: 'Soul',
      kind: 'http',
    });
  });

  it('probes a changed URL', async () => {
    const { radio, saveStation } = await createTestRadio({
      [OTHER_URL]: { contentType: 'application/x-mpegURL', body: HLS_BODY },
    });
    const { id } = await saveStation('Jazz', LIVE_URL);

    expect(await radio.editStation(id, { name: 'Jazz', url: OTHER_URL })).toMatchObject({
      id,
      url: OTHER_URL,
      kind: 'hls',
    });
  });

  it('rejects the URL of another station', async () => {
    const { radio, saveStation } = await createTestRadio();
    await saveStation('Jazz', LIVE_URL);
    const { id } = await saveStation('Soul', OTHER_URL);

    await expect(radio.editStation(id, { name: 'Soul', url: LIVE_URL })).rejects.toMatchObject({
      code: 'station_already_added',
    });
  });

  it('makes the new name searchable', async () => {
    const { core, radio, saveStation } = await createTestRadio();
    const { id } = await saveStation('Jazz', LIVE_URL);

    await radio.editStation(id, { name: 'Soul', url: LIVE_URL });

    expect(await listStationNames(core, 'soul')).toEqual(['Soul']);
  });
});

describe('deleteStations', () => {
  it('deletes only the given stations', async () => {
    const { core, radio, saveStation } = await createTestRadio();
    const { id } = await saveStation('Jazz', LIVE_URL);
    await saveStation('Soul', OTHER_URL);

    await radio.deleteStations([id]);

    expect(await listStationNames(core)).toEqual(['Soul']);
  });

  it('removes the station from playlists', async () => {
    const { core, radio, saveStation } = await createTestRadio();
    const { id } = await saveStation('Jazz', LIVE_URL);
    const playlistId = await core.playlists.createPlaylist('Mix', [createStationReference(id)]);

    await radio.deleteStations([id]);

    expect(await core.playlists.listReferences(playlistId, { offset: 0, limit: 1 })).toEqual([]);
  });

  it('emits itemsDeleted', async () => {
    const { core, radio, saveStation } = await createTestRadio();
    const { id } = await saveStation('Jazz', LIVE_URL);
    const onItemsDeleted = vi.fn();
    core.events.on('itemsDeleted', onItemsDeleted);

    await radio.deleteStations([id]);

    expect(onItemsDeleted).toHaveBeenCalledExactlyOnceWith([createStationReference(id)]);
  });
});
