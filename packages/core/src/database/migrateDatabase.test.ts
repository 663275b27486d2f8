import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { injectWriteFault, type WriteFault } from '../../../../test/faults/injectWriteFault';
import { FIRST_PAGE } from '../../../../test/harness/seededCore';
import { createTestCore, findTrack, listTracks } from '../../../../test/harness/testCore';
import {
  createConnectedVersion1Device,
  createVersion1Device,
  VERSION_1_DATA,
} from '../../../../test/harness/version1Data';
import { createCore, type Core } from '../createCore';
import { DEFAULT_LIST_QUERY } from '../library';
import { migrateDatabase } from './migrateDatabase';

const { tracks, playlist, queue } = VERSION_1_DATA;
const SCHEMA_QUERY = 'SELECT name, sql FROM sqlite_master ORDER BY name';

/** Reads each kind of stored data through the calls that the screens make. */
const READERS: Record<string, (core: Core) => unknown> = {
  tracks: ({ library }) => Promise.all(tracks.map(({ id }) => library.getTrack(id))),
  favorites: ({ items }) => items.listFavoriteReferences(FIRST_PAGE),
  playlist: ({ playlists }) => playlists.getPlaylist(playlist.id),
  playlistEntries: ({ playlists }) => playlists.listReferences(playlist.id, FIRST_PAGE),
  history: ({ playback }) => playback.listRecentlyPlayed(),
  albums: ({ library }) => Promise.all(VERSION_1_DATA.albums.map(({ id }) => library.getAlbum(id))),
  folders: ({ folders }) => folders.store.getState().folders,
  server: ({ servers }) => servers.store.getState().servers[0],
  roots: ({ roots }) => roots.store.getState().roots,
  stations: ({ radio }) => radio.listStations('', FIRST_PAGE),
  downloads: async ({ downloads }) => [
    ...(await downloads.listDownloads('active', FIRST_PAGE)),
    ...(await downloads.listDownloads('failed', FIRST_PAGE)),
    ...(await downloads.listDownloads('single', FIRST_PAGE)),
  ],
  settings: ({ settings }) => settings.store.getState(),
};

async function launchMigratedCore() {
  return createCore((await createVersion1Device()).services);
}

function readAllData(core: Core) {
  return Promise.all(Object.values(READERS).map((readData) => readData(core)));
}

describe('the data of version 1', () => {
  it.each(Object.keys(READERS))('keeps its %s', async (name) => {
    expect(await READERS[name](await launchMigratedCore())).toMatchObject(VERSION_1_DATA[name]);
  });

  it('keeps its queue and position', async () => {
    const { playback } = await launchMigratedCore();

    await playback.restoreQueue();

    expect({
      ...playback.queueStore.getState(),
      ...playback.progressStore.getState(),
    }).toMatchObject({
      entries: queue.items,
      originalEntries: queue.unshuffledItems,
      currentIndex: queue.currentIndex,
      contextTitle: queue.contextTitle,
      positionMs: queue.positionMs,
    });
  });

  it('counts the plays in its history', async () => {
    expect(await findTrack(await launchMigratedCore(), '春天')).toMatchObject({ playCount: 1 });
  });

  it.each([
    ['dont stop', 2],
    ['chuntian', 1],
    ['jazz', 4],
  ])('is found by %j before any file is read again', async (searchText, expectedCount) => {
    const { library } = await launchMigratedCore();

    expect(await library.countTracks({ ...DEFAULT_LIST_QUERY, searchText })).toBe(expectedCount);
  });

  it('has stations that are found without punctuation', async () => {
    expect(await (await launchMigratedCore()).radio.countStations('roll fm')).toBe(1);
  });

  it('ends in the schema of a new installation', async () => {
    const { services, database } = await createVersion1Device();

    await createCore(services);

    expect(await database.query(SCHEMA_QUERY)).toEqual(
      await (await createTestCore()).database.query(SCHEMA_QUERY),
    );
  });

  it('reports the progress of its migration', async () => {
    const onProgress = vi.fn();

    await createCore((await createVersion1Device()).services, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([
      null,
      { doneCount: tracks.length, totalCount: tracks.length },
    ]);
  });
});

describe('the first launch after the migration', () => {
  async function launchConnected(options?: { isCellular: boolean }) {
    const device = await createConnectedVersion1Device(options);
    const core = await createCore(device.services);
    await core.runLaunchTasks();
    return { ...device, core };
  }

  it('rereads a local file for its new fields', async () => {
    const { core } = await launchConnected();

    const { artists } = await core.library.getTrackCredits((await findTrack(core, 'Duet')).id);

    expect(artists).toMatchObject([{ name: 'Ana' }, { name: 'Bo' }]);
  });

  it('joins a song that was listed twice, with the links of both', async () => {
    const { core } = await launchConnected();

    const joinedTracks = (await listTracks(core)).filter(({ title }) => title === 'Don’t Stop');

    const olderTrack = tracks.find(({ path }) => path === 'Ana/Tide/01.flac');
    expect(joinedTracks).toMatchObject([{ id: olderTrack.id, isFavorite: true }]);
  });

  it.each([
    ['Wi-Fi', false, 1],
    ['mobile data', true, 0],
  ])('on %s rereads the expected number of server files', async (_, isCellular, expectedCount) => {
    const { core } = await launchConnected({ isCellular });

    expect(await core.library.countTracks({ ...DEFAULT_LIST_QUERY, searchText: 'zed' })).toBe(
      expectedCount,
    );
  });

  it('leaves no file to reread at the next launch', async () => {
    const { services } = await launchConnected();
    const readRange = vi.spyOn(services.directoryAccess, 'readRange');

    await (await createCore(services)).roots.rescanFolders();

    expect(readRange).not.toHaveBeenCalled();
  });

  it('completes a partial download from where it stopped', async () => {
    const { core, server, serverFiles, storage } = await launchConnected();

    await expect.poll(core.downloads.getTotals).toMatchObject({ doneCount: 2 });

    const { localCopyPath } = await findTrack(core, 'Partial');
    expect(await readFile(storage.resolvePath(localCopyPath))).toEqual(
      serverFiles['Music/Canopy/02.flac'],
    );
    expect(server.requests.map(({ headers }) => headers.range)).toContain('bytes=300-');
  });
});

describe('an interrupted migration', () => {
  /** Resolves with whether the next launch finds all data, for a fault at each write in turn. */
  async function interruptAtEachWrite(fault: WriteFault) {
    const expectedData = await readAllData(await launchMigratedCore());
    const outcomes: boolean[] = [];
    for (;;) {
      const { services } = await createVersion1Device();
      const injection = await injectWriteFault(services, fault, outcomes.length);
      await Promise.race([
        Promise.allSettled([createCore(injection.services)]),
        injection.termination,
      ]);
      if (!injection.hasOccurred()) return outcomes;
      outcomes.push(isDeepStrictEqual(await readAllData(await createCore(services)), expectedData));
    }
  }

  it.each<WriteFault>(['termination', 'full disk'])(
    'is completed after a %s at any write',
    async (fault) => {
      const outcomes = await interruptAtEachWrite(fault);

      expect(outcomes.length).toBeGreaterThan(3);
      expect(outcomes).not.toContain(false);
    },
  );

  it('leaves version 1 intact when the disk fills within its transaction', async () => {
    const { services, database } = await createVersion1Device();
    const [{ page_count: pageCount }] = await database.query('PRAGMA page_count');
    await database.query(`PRAGMA max_page_count = ${pageCount + 2}`);
    await expect(createCore(services)).rejects.toMatchObject({ code: 'storage_full' });
    await database.query('PRAGMA max_page_count = 100000');

    const data = await readAllData(await createCore(services));

    expect(data).toEqual(await readAllData(await launchMigratedCore()));
  });
});

it('refuses a database from a newer version', async () => {
  const { database } = await createTestCore();
  await database.query('PRAGMA user_version = 3');

  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'database_too_new' });
});
