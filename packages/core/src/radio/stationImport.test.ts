import { describe, expect, it, vi } from 'vitest';
import { encodeText } from '../../../../test/builders/encodeText';
import { buildUrlList, CAFE, M3U, NIGHT, PLS } from '../../../../test/fixtures/stationLists';
import {
  createTestRadio,
  listStationNames,
  listStations,
  pickList,
} from '../../../../test/harness/testRadio';
import { getErrorCode } from '../errors';
import { TEMPORARY_DIRECTORY } from '../platform';
import { filterBySearchText } from '../text';

const GREEK_LIST = encodeText(`#EXTINF:-1,Ω FM\n${CAFE.url}`, 'windows-1253');

describe('the preview', () => {
  it('contacts no station', async () => {
    const { previewList, streamProbe } = await createTestRadio();

    await previewList(M3U);

    expect(streamProbe.requests).toEqual([]);
  });

  it('marks an entry that is already saved', async () => {
    const { previewList, saveStation } = await createTestRadio();
    await saveStation('Mine', 'HTTP://CAFE.test:80/live');

    const { entries } = await previewList(M3U);

    expect(entries.map((entry) => entry.isAlreadyAdded)).toEqual([true, false]);
  });

  it.each([
    ['another name', 'Café', 'Caf?'],
    ['the same name', 'Caf?', null],
    ['no name', '', null],
  ])('gives an entry with %s the right previous name', async (_, listedName, previousName) => {
    const { previewList, saveStation } = await createTestRadio();
    await saveStation('Caf?', CAFE.url);

    const { entries } = await previewList(`#EXTINF:-1,${listedName}\n${CAFE.url}`);

    expect(entries).toMatchObject([{ previousName }]);
  });

  it('reads a Windows-1251 name that follows thousands of ASCII entries', async () => {
    const { previewList } = await createTestRadio();
    const text = `${buildUrlList(3000)}\n#EXTINF:-1,Радио Зима\n${CAFE.url}`;

    const { entries } = await previewList(encodeText(text, 'windows-1251'));

    expect(entries.at(-1)?.name).toBe('Радио Зима');
  });

  it('reads the file in the language of older files', async () => {
    const { core, previewList } = await createTestRadio();
    await core.settings.updateSettings({ legacyTagEncoding: 'windows-1253' });

    expect((await previewList(GREEK_LIST)).entries).toMatchObject([{ name: 'Ω FM' }]);
  });

  it('can be repeated in another language', async () => {
    const { radio, previewList } = await createTestRadio();
    const { bytes } = await previewList(GREEK_LIST);

    const { entries } = await radio.previewEncodedList({ bytes, encoding: 'windows-1251' });

    expect(entries).toMatchObject([{ name: 'Щ FM' }]);
  });

  it('counts the entries that have no http URL', async () => {
    const { previewList } = await createTestRadio();

    const preview = await previewList(`My stations\n${M3U}rtsp://radio.test/a\n/music/a.mp3`);

    expect(preview.unsupportedCount).toBe(2);
  });

  it('is searchable by name and host', async () => {
    const { previewList } = await createTestRadio();
    const { entries } = await previewList(M3U);

    expect(filterBySearchText(entries, 'KOLN night')).toMatchObject([NIGHT]);
  });

  it.each([
    ['valid', M3U],
    ['rejected', '<html>'],
  ])('deletes its copy of a %s file', async (_, text) => {
    const { previewList, storage } = await createTestRadio();

    await previewList(text).catch(getErrorCode);

    expect(storage.listNames(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

describe('an aborted preview', () => {
  async function abortAfterFirstChunk() {
    const { radio } = await createTestRadio();
    const abortController = new AbortController();
    const onProgress = vi.fn(() => abortController.abort());
    const preview = radio.previewStationList(await pickList(buildUrlList(1000)), {
      signal: abortController.signal,
      onProgress,
    });
    return { onProgress, errorCode: await preview.catch(getErrorCode) };
  }

  it('rejects as cancelled', async () => {
    expect((await abortAfterFirstChunk()).errorCode).toBe('cancelled');
  });

  it('stops at the next chunk', async () => {
    expect((await abortAfterFirstChunk()).onProgress).toHaveBeenCalledOnce();
  });
});

describe('importStations', () => {
  it('takes the kind from the URL alone', async () => {
    const { core, radio, previewList } = await createTestRadio();

    await radio.importStations((await previewList(PLS)).entries);

    expect(await listStations(core)).toMatchObject([
      { ...CAFE, kind: 'unknown' },
      { ...NIGHT, kind: 'hls' },
    ]);
  });

  it('leaves a saved station unchanged', async () => {
    const { core, radio, previewList, saveStation } = await createTestRadio();
    const station = await saveStation('Mine', CAFE.url);

    await radio.importStations((await previewList(M3U)).entries);

    expect(await core.radio.getStation(station.id)).toEqual(station);
  });

  it('saves only the entries that are new', async () => {
    const { radio, previewList, saveStation } = await createTestRadio();
    await saveStation('Mine', CAFE.url);

    await radio.importStations((await previewList(M3U)).entries);

    expect(await listStationNames({ radio })).toEqual(['Mine', NIGHT.name]);
  });

  it('lets timers run before a long list is saved', async () => {
    const { radio, previewList } = await createTestRadio();
    const { entries } = await previewList(buildUrlList(1000));
    const onTimer = vi.fn();
    setTimeout(onTimer, 0);

    await radio.importStations(entries);

    expect(onTimer).toHaveBeenCalled();
  });

  it('saves 30,000 stations', async () => {
    const { radio, previewList } = await createTestRadio();

    await radio.importStations((await previewList(buildUrlList(30_000))).entries);

    expect(await radio.countStations('')).toBe(30_000);
  });
});

describe('renameStations', () => {
  it('makes the listed name searchable', async () => {
    const { core, radio, previewList, saveStation } = await createTestRadio();
    await saveStation('Mine', CAFE.url);

    await radio.renameStations((await previewList(M3U)).entries);

    expect(await listStationNames(core, CAFE.name)).toEqual([CAFE.name]);
  });

  it('keeps the id', async () => {
    const { core, radio, previewList, saveStation } = await createTestRadio();
    const { id } = await saveStation('Mine', CAFE.url);

    await radio.renameStations((await previewList(M3U)).entries);

    expect(await listStations(core)).toMatchObject([{ id }]);
  });
});
