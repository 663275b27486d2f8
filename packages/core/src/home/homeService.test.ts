import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import {
  createSeededCore,
  getItemTitles,
  updateTracksByTitle,
} from '../../../../test/harness/seededCore';
import { createTestDirectory } from '../../../../test/harness/testDirectory';
import { createRemoteLibrary } from '../../../../test/harness/testServer';
import { createCore, type Core } from '../createCore';
import { loadAllItems } from '../items';
import type { RailName } from './albumRails';

const THIRTY_TITLES = Array.from({ length: 30 }, (_, index) => `Album ${index + 1}`);

/** Each title is an album of one track. */
async function createAlbums(titles: string[]) {
  const seededCore = await createSeededCore(titles.map((title) => ({ title, albumTitle: title })));
  return {
    ...seededCore,
    backdateAlbums: (condition = '1') =>
      seededCore.database.executeBatch([
        { sql: `UPDATE albums SET addedAt = '2001-01-01' WHERE ${condition}` },
      ]),
  };
}

async function listRailTitles(core: Core, rail: RailName) {
  return (await core.home.getContent()).rails[rail].map(({ title }) => title);
}

function setLocalTime(dateTime: string) {
  vi.setSystemTime(new Date(dateTime));
  onTestFinished(() => void vi.useRealTimers());
}

describe('the album rails', () => {
  it('lists the newest album first', async () => {
    const { core, backdateAlbums } = await createAlbums(['A', 'B']);
    await backdateAlbums("title = 'A'");

    expect(await listRailTitles(core, 'recentlyAdded')).toEqual(['B', 'A']);
  });

  it.each<[RailName, string[]]>([
    ['recentlyPlayed', ['C', 'A', 'B']],
    ['mostPlayed', ['B', 'A', 'C']],
  ])('lists each played album once in %s', async (rail, expectedTitles) => {
    const { core, recordPlay } = await createAlbums(['A', 'B', 'C', 'D']);
    await recordPlay('B');
    await recordPlay('B');
    await recordPlay('A');
    await recordPlay('C');

    expect(await listRailTitles(core, rail)).toEqual(expectedTitles);
  });

  it('starts the full list with the albums of the rail', async () => {
    const { core } = await createAlbums(THIRTY_TITLES);
    const { rails } = await core.home.getContent();

    const albums = await core.home.listRailAlbums('rediscover');

    expect(albums).toEqual([...rails.rediscover, ...Array(6).fill(expect.anything())]);
  });
});

describe('Rediscover', () => {
  it('holds the albums without a play in the last 60 days', async () => {
    const { core, backdateAlbums, recordPlay } = await createAlbums(['Never', 'Old', 'Recent']);
    await backdateAlbums();
    await recordPlay('Old', { daysAgo: 62 });
    await recordPlay('Recent', { daysAgo: 58 });

    expect((await listRailTitles(core, 'rediscover')).sort()).toEqual(['Never', 'Old']);
  });

  it('does not repeat the new albums of Recently added', async () => {
    const { core } = await createAlbums(THIRTY_TITLES.slice(0, 13));

    expect(await listRailTitles(core, 'rediscover')).toEqual(['Album 13']);
  });

  it('stays the same until midnight, after a play and a relaunch', async () => {
    setLocalTime('2026-03-01T00:01');
    const { core, recordPlay } = await createAlbums(THIRTY_TITLES);
    const morningTitles = await listRailTitles(core, 'rediscover');
    await recordPlay(morningTitles[0]);

    setLocalTime('2026-03-01T23:59');

    expect(await listRailTitles(await createCore(core.services), 'rediscover')).toEqual(
      morningTitles,
    );
  });

  it('changes at midnight', async () => {
    setLocalTime('2026-03-01T23:59');
    const { core } = await createAlbums(THIRTY_TITLES);
    const eveningTitles = await listRailTitles(core, 'rediscover');

    setLocalTime('2026-03-02T00:01');

    expect(await listRailTitles(core, 'rediscover')).not.toEqual(eveningTitles);
  });
});

describe('what can play', () => {
  async function createOfflineLibrary() {
    const library = await createRemoteLibrary({
      'a.flac': buildFlacFile({ title: 'A', album: 'A' }),
      'b.flac': buildFlacFile({ title: 'B', album: 'B' }),
    });
    library.fakes.networkMonitor.store.setState({ isConnected: false });
    return library;
  }

  it('includes the albums of a reachable server', async () => {
    const { core } = await createRemoteLibrary({ 'a.flac': buildFlacFile({ album: 'A' }) });

    expect(await listRailTitles(core, 'recentlyAdded')).toEqual(['A']);
  });

  it.each(['localCopyPath', 'cachedCopyPath'])(
    'lists only the albums with a %s while offline',
    async (column) => {
      const { core, database } = await createOfflineLibrary();
      await updateTracksByTitle(database, ['B'], `${column} = 'b.flac'`);

      expect(await listRailTitles(core, 'recentlyAdded')).toEqual(['B']);
    },
  );

  it('mixes only downloaded tracks while offline', async () => {
    const { core, database } = await createOfflineLibrary();
    await updateTracksByTitle(database, ['B'], "localCopyPath = 'b.flac'");

    const items = await loadAllItems(await core.home.drawMix({ mixType: 'allTracks' }, 'Mix'));

    expect(await getItemTitles(core, items)).toEqual(['B']);
  });

  it('leaves out an album whose files are missing', async () => {
    const { core, updateTrack } = await createAlbums(['A', 'B']);
    await updateTrack('A', 'missing = 1');

    expect(await listRailTitles(core, 'recentlyAdded')).toEqual(['B']);
  });

  it('keeps of a disconnected folder only the albums that a server also has', async () => {
    const sharedFile = buildFlacFile({ title: 'A', artist: 'Ana', album: 'A' });
    const { core } = await createRemoteLibrary({ 'a.flac': sharedFile });
    await core.roots.addFolder(
      await createTestDirectory({ 'a.flac': sharedFile, 'b.flac': buildFlacFile({ album: 'B' }) }),
    );

    core.folders.markDisconnected(core.folders.store.getState().folders[0].id);

    expect(await listRailTitles(core, 'recentlyAdded')).toEqual(['A']);
  });

  it.each([
    [true, [{ name: 'Jazz' }]],
    [false, []],
  ])('with premium %s, lists the favorite stations %j', async (premium, expectedStations) => {
    const { core, addStation } = await createAlbums([]);
    await addStation('News');
    await core.items.setFavorite([await addStation('Jazz')], true);
    await core.settings.updateSettings({ premium });

    expect((await core.home.getContent()).favoriteStations).toMatchObject(expectedStations);
  });
});
