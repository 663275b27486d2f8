import { validate, version } from 'uuid';
import { describe, expect, it, vi } from 'vitest';
import { createTestRadio, listStationNames } from '../../../../test/harness/testRadio';
import { createStationReference } from '../context';

const LIVE_URL = 'https://radio.test/live';
const OTHER_URL = 'https://other.test/live';
const HLS_BODY = '#EXT-X-TARGETDURATION:6';

describe('addStation', () => {
  it('stores the URL as entered', async () => {
    const { saveStation } = await createTestRadio();
    const url = 'HTTP://Radio.test:80/Café Noir?x=1';

    expect((await saveStation('Jazz', url)).url).toBe(url);
  });

  it('removes surrounding spaces', async () => {
    const { saveStation } = await createTestRadio();

    expect(await saveStation(' Jazz ', ` ${LIVE_URL} `)).toMatchObject({
      name: 'Jazz',
      url: LIVE_URL,
    });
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
  it('renames an unreachable station', async () => {
    const { radio, saveStation } = await createTestRadio();
    const { id } = await saveStation('Jazz', LIVE_URL);

    expect((await radio.editStation(id, { name: 'Soul', url: LIVE_URL })).name).toBe('Soul');
  });

  it('keeps the kind while the URL is unchanged', async () => {
    const { radio } = await createTestRadio({ [LIVE_URL]: {} });
    const { id } = await radio.addStation({ name: 'Jazz', url: LIVE_URL });

    expect((await radio.editStation(id, { name: 'Soul', url: LIVE_URL })).kind).toBe('http');
  });

  it('saves a changed URL under the same id', async () => {
    const { radio, saveStation } = await createTestRadio({ [OTHER_URL]: {} });
    const { id } = await saveStation('Jazz', LIVE_URL);

    await radio.editStation(id, { name: 'Jazz', url: OTHER_URL });

    expect((await radio.getStation(id)).url).toBe(OTHER_URL);
  });

  it('probes a changed URL', async () => {
    const { radio, saveStation } = await createTestRadio({
      [OTHER_URL]: { contentType: 'application/x-mpegURL', body: HLS_BODY },
    });
    const { id } = await saveStation('Jazz', LIVE_URL);

    expect((await radio.editStation(id, { name: 'Jazz', url: OTHER_URL })).kind).toBe('hls');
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

    expect(onItemsDeleted).toHaveBeenCalledExactlyOnceWith('station', new Set([id]));
  });
});
