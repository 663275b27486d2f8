import { createCore, type Core } from '@linnet/core';
import { createStationReference, createTrackReference } from '@linnet/core/context';
import { getErrorCode } from '@linnet/core/errors';
import { createPlayableList } from '@linnet/core/items';
import type { MediaProxy, ProxySource } from '@linnet/core/platform';
import { onTestFinished, vi } from 'vitest';
import { generateTags } from '../../bench/largeLibrary/generateTags';
import { seedLibrary } from '../../bench/largeLibrary/seedLibrary';
import { createFakeAudioPlayer } from '../../dev/audioPlayer.fake';
import { createFakeStreamProbe } from '../streamProbe.fake';
import { getItemTitle, updateTracksByTitle } from './seededCore';
import { createTestCore, listTracks, type TestCoreOptions } from './testCore';

export const TRACK_DURATION_MS = 180_000;
export const TEN_TITLES = [...'ABCDEFGHIJ'];
/** Spans several pages, and is long enough that a shuffle never keeps its order. */
export const LONG_LIST = Array(250).fill(TEN_TITLES).flat();

const STATION_URLS = { Jazz: 'http://radio.test/jazz', News: 'http://radio.test/news.m3u8' };

type TestCore = Awaited<ReturnType<typeof createTestCore>>;

/** Advances the fake clock. Without `durationMs`, it only lets pending promises settle. */
export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Records the proxy's registered sources by URL, without opening its listener. */
function recordProxySources(mediaProxy: MediaProxy) {
  const sources = new Map<string, ProxySource>();
  let sourceCount = 0;
  vi.spyOn(mediaProxy, 'registerSource').mockImplementation(async (source) => {
    const url = `http://proxy.test/${++sourceCount}`;
    sources.set(url, source);
    return url;
  });
  vi.spyOn(mediaProxy, 'unregisterSource').mockImplementation(
    async (url) => void sources.delete(url),
  );
  return sources;
}

/** Returns helpers that name tracks and stations by title. */
async function createPlaybackDriver(core: Core) {
  const { playback } = core;
  const tracks = await listTracks(core);
  const stations = await core.radio.listStations('', { offset: 0, limit: 10 });
  const references = Object.fromEntries([
    ...tracks.map((track) => [track.title, createTrackReference(track.id)]),
    ...stations.map((station) => [station.name, createStationReference(station.id)]),
  ]);
  const titlesById = new Map(
    Object.keys(references).map((title) => [references[title].itemId, title]),
  );
  const reportedCodes: string[] = [];
  core.events.on('backgroundFailure', (error) => reportedCodes.push(getErrorCode(error)));

  const getItems = (titles: string[]) => titles.map((title) => references[title]);
  const getList = (titles: string[]) => createPlayableList('Songs', getItems(titles));
  const getQueueTitles = () =>
    playback.queueStore.getState().entries.map((entry) => titlesById.get(entry.itemId));

  return {
    playback,
    reportedCodes,
    getItems,
    getList,
    getQueueTitles,
    getItemId: (title: string) => references[title].itemId,
    getEntry: (index: number) => playback.queueStore.getState().entries[index],
    getEntryId: (index: number) => playback.queueStore.getState().entries[index].entryId,
    getState: () => playback.store.getState(),
    getPositionMs: () => playback.progressStore.getState().positionMs,
    getCurrentTitle: () => getItemTitle(playback.store.getState().currentItem),
    getHistoryTitles: async () =>
      (await playback.listRecentlyPlayed()).map(({ item }) => getItemTitle(item)),
    async playTitles(titles: string[], startIndex = 0) {
      playback.playListFrom(getList(titles), startIndex);
      await advanceTime();
    },
  };
}

/** Adds the imported tracks "A" to "J" to `testCore`, and replaces the clock with a fake one. */
export async function addTestPlayback<Base extends TestCore>(testCore: Base) {
  const { core, database, fakes } = testCore;
  const [tags] = generateTags(1);
  await seedLibrary(
    database,
    TEN_TITLES.map((title) => ({ ...tags, title, durationMs: TRACK_DURATION_MS })),
  );
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const driver = await createPlaybackDriver(core);
  const player = fakes.audioPlayer;

  return {
    ...testCore,
    ...driver,
    player,
    proxySources: recordProxySources(fakes.mediaProxy),
    /** Returns null while the player is silent. */
    getAudibleTitle: () =>
      player.state.isPlaying ? (player.state.currentItem?.metadata.title ?? null) : null,
    async finishItem() {
      player.finishItem();
      await advanceTime();
    },
    async failItem() {
      player.sendItemEvent('failed');
      await advanceTime();
    },
    /** `assignments` is the SET clause of an UPDATE statement. */
    async updateTracks(titles: string[], assignments: string) {
      await updateTracksByTitle(database, titles, assignments);
      core.events.emit('dataChanged', 'tracks');
      await advanceTime();
    },
    /** Lets the queue save, terminates the app, and launches it again after `downtimeMs`. */
    async relaunch(downtimeMs = 0) {
      await advanceTime(20);
      vi.clearAllTimers();
      await advanceTime(downtimeMs);
      const audioPlayer = createFakeAudioPlayer();
      const relaunchedCore = await createCore({ ...core.services, audioPlayer });
      const relaunchedDriver = await createPlaybackDriver(relaunchedCore);
      const restoration = relaunchedCore.playback.restoreQueue().then(() => advanceTime());
      return { ...relaunchedDriver, core: relaunchedCore, player: audioPlayer, restoration };
    },
  };
}

/** A premium core with the tracks "A" to "J", the HTTP station "Jazz" and the HLS station "News". */
export async function createTestPlayback(services: TestCoreOptions['services'] = {}) {
  const streamProbe = createFakeStreamProbe({
    [STATION_URLS.Jazz]: {},
    [STATION_URLS.News]: { body: '#EXTM3U\n#EXT-X-TARGETDURATION:6' },
  });
  const testCore = await createTestCore({
    isPremium: true,
    services: { streamProbe, ...services },
  });
  for (const [name, url] of Object.entries(STATION_URLS))
    await testCore.core.radio.addStation({ name, url });
  return addTestPlayback({ ...testCore, streamProbe });
}
