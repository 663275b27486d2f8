import { readFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { findTrack } from '../../../../../test/harness/testCore';
import {
  buildDownloadFile,
  createDownloadLibrary,
  createLibraryWithDownload,
  PARTIAL_BYTES,
} from '../../../../../test/harness/testDownloads';
import { replyWithStatus } from '../../../../../test/webdav.fake';
import { createTrackReference } from '../../context';
import { getTrackUnavailability } from '../../items';

const FILE_BYTES = buildDownloadFile('A').length;

async function createCacheLibrary() {
  const library = await createDownloadLibrary(['A', 'B', 'C']);
  const { core, trackIds } = library;
  const listCached = () => library.listTitlesWith('cachedCopyPath');
  /** `titles` has one letter per track. */
  const prefetchTitles = (titles: string) =>
    core.cache.prefetchTracks([...titles].map((title) => trackIds['ABC'.indexOf(title)]));
  async function cacheTitles(titles: string) {
    prefetchTitles(titles);
    await library.waitUntilIdle();
  }
  return { ...library, listCached, prefetchTitles, cacheTitles };
}

/** Song A was skipped after `PARTIAL_BYTES` of its prefetch. */
async function createLibraryWithPartialFile() {
  const library = await createCacheLibrary();
  const resumeReplies = library.server.stallReplies({ method: 'GET' }, PARTIAL_BYTES);
  library.prefetchTitles('A');
  await library.waitForPartialFile();
  await library.cacheTitles('');
  resumeReplies();
  return library;
}

describe('prefetch', () => {
  it('fetches the upcoming songs once each, in playing order', async () => {
    const { cacheTitles, listTransferredPaths } = await createCacheLibrary();

    await cacheTitles('CAB');

    expect(listTransferredPaths()).toEqual(['C.flac', 'A.flac', 'B.flac']);
  });

  it('stores the whole file', async () => {
    const { core, storage, cacheTitles } = await createCacheLibrary();

    await cacheTitles('A');

    const { cachedCopyPath } = await findTrack(core, 'A');
    const bytes = await readFile(storage.resolvePath(cachedCopyPath));
    expect(bytes.equals(buildDownloadFile('A'))).toBe(true);
  });

  it('sends no request for a replay', async () => {
    const { server, cacheTitles } = await createCacheLibrary();
    await cacheTitles('AB');
    server.requests.length = 0;

    await cacheTitles('BA');

    expect(server.requests).toEqual([]);
  });

  it('continues a song that was skipped from its partial file', async () => {
    const library = await createLibraryWithPartialFile();

    await library.cacheTitles('A');

    expect(library.server.requests.at(-1)?.headers.range).toBe(`bytes=${PARTIAL_BYTES}-`);
  });

  it('continues after a song that the server refuses', async () => {
    const { server, cacheTitles, listCached } = await createCacheLibrary();
    server.addFault({ path: 'B.flac' }, replyWithStatus(403));

    await cacheTitles('ABC');

    expect(await listCached()).toEqual(['A', 'C']);
  });

  it('continues when the network returns', async () => {
    const { fakes, cacheTitles, listCached } = await createCacheLibrary();
    fakes.networkMonitor.store.setState({ isConnected: false });
    await cacheTitles('AB');

    fakes.networkMonitor.store.setState({ isConnected: true });

    await expect.poll(listCached).toEqual(['A', 'B']);
  });

  it('continues after the background time of iOS has run out', async () => {
    const library = await createCacheLibrary();
    const resumeReplies = library.server.stallReplies({ method: 'GET' }, PARTIAL_BYTES);
    library.prefetchTitles('AB');
    await library.waitForPartialFile();

    library.fakes.backgroundTasks.expireTasks();
    resumeReplies();

    await expect.poll(library.listCached).toEqual(['A', 'B']);
  });

  it.each([
    [true, ['A', 'B']],
    [false, []],
  ])('on mobile data with prefetchOnCellular %s caches %j', async (prefetchOnCellular, titles) => {
    const { core, database, fakes, cacheTitles, listCached } = await createCacheLibrary();
    await database.executeBatch([{ sql: 'UPDATE trackFiles SET durationMs = 15 * 60000' }]);
    await core.settings.updateSettings({ prefetchOnCellular });
    fakes.networkMonitor.store.setState({ isCellular: true });

    await cacheTitles('ABC');

    expect(await listCached()).toEqual(titles);
  });

  it('completes the paused download of an upcoming song', async () => {
    const { core, startDownloads, cacheTitles, listTitlesWith } = await createCacheLibrary();
    await core.settings.updateSettings({ areDownloadsPaused: true });
    await startDownloads();

    await cacheTitles('B');

    expect(await listTitlesWith('localCopyPath')).toEqual(['B']);
  });

  it('leaves 100 MB free', async () => {
    const { fakes, cacheTitles, listCached } = await createCacheLibrary();
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(100e6 + FILE_BYTES - 1);

    await cacheTitles('A');

    expect(await listCached()).toEqual([]);
  });
});

describe('a song that the server always refuses with 503', () => {
  /** Prefetches the songs A and B on a fake clock until B is cached. A has a partial file. */
  async function prefetchPastRefusedSong() {
    const library = await createLibraryWithPartialFile();
    const removeFault = library.server.addFault({ path: 'A.flac' }, replyWithStatus(503));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] });
    onTestFinished(() => void vi.useRealTimers());

    const advanceUntilCached = (title: string) =>
      expect
        .poll(() => vi.advanceTimersByTimeAsync(1000).then(library.listCached), { interval: 2 })
        .toContain(title);
    library.prefetchTitles('AB');
    await advanceUntilCached('B');
    return { ...library, removeFault, advanceUntilCached };
  }

  it('does not block the prefetch of later songs', async () => {
    const { listCached } = await prefetchPastRefusedSong();

    expect(await listCached()).toEqual(['B']);
  });

  it('continues from its partial file after the next track change', async () => {
    const library = await prefetchPastRefusedSong();
    library.removeFault();

    library.prefetchTitles('BA');
    await library.advanceUntilCached('A');

    expect(library.server.requests.at(-1)?.headers.range).toBe(`bytes=${PARTIAL_BYTES}-`);
  });
});

describe('a cached song', () => {
  it.each([
    [true, null],
    [false, 'premium_required'],
  ])('offline with premium %s has the unavailability %s', async (premium, expected) => {
    const { core, fakes, cacheTitles } = await createCacheLibrary();
    await cacheTitles('A');

    fakes.networkMonitor.store.setState({ isConnected: false });
    await core.settings.updateSettings({ premium });

    const track = await findTrack(core, 'A');
    expect(getTrackUnavailability(track, core.availability.getState())).toBe(expected);
  });

  it('counts as cache, not as a download, in the storage usage', async () => {
    const { core, cacheTitles } = await createCacheLibrary();

    await cacheTitles('A');

    expect(await core.downloads.measureStorageUsage()).toMatchObject({
      cachedBytes: FILE_BYTES,
      downloadedBytes: 0,
    });
  });

  it('becomes a download without another transfer', async () => {
    const { fakes, cacheTitles, startDownloads, listTitlesWith } = await createCacheLibrary();
    await cacheTitles('A');
    fakes.networkMonitor.store.setState({ isConnected: false });

    await startDownloads();

    expect(await listTitlesWith('localCopyPath')).toEqual(['A']);
  });

  it('is deleted after a rescan finds its file changed', async () => {
    const { server, rescanRoot, cacheTitles, listCached } = await createCacheLibrary();
    await cacheTitles('AB');
    await cacheTitles('');
    server.writeFile('A.flac', buildDownloadFile('A', 'remaster'));

    await rescanRoot();

    await expect.poll(listCached).toEqual(['B']);
  });

  it('is deleted with its server, although it is a favorite', async () => {
    const { core, serverId, storage, trackIds, cacheTitles } = await createCacheLibrary();
    await core.items.setFavorite(trackIds.map(createTrackReference), true);
    await cacheTitles('A');

    await core.roots.removeServer(serverId);

    await expect.poll(() => storage.listNames('downloads')).toEqual([]);
  });
});

describe('eviction', () => {
  it('removes the least recently used song', async () => {
    const { core, cacheTitles, listCached } = await createCacheLibrary();
    await core.settings.updateSettings({ cacheSizeBytes: 2 * FILE_BYTES });
    await cacheTitles('AB');
    await cacheTitles('A');

    await cacheTitles('C');

    expect(await listCached()).toEqual(['A', 'C']);
  });

  it('keeps only the playing song when the cache is turned off', async () => {
    const { core, cacheTitles, listCached } = await createCacheLibrary();
    await cacheTitles('BAC');

    await core.settings.updateSettings({ cacheSizeBytes: 0 });

    await expect.poll(listCached).toEqual(['B']);
  });

  it('makes room for a download that would not fit', async () => {
    const { core, fakes, trackIds, cacheTitles, listTitlesWith } = await createCacheLibrary();
    await cacheTitles('B');
    await cacheTitles('');
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(100e6);

    await core.downloads.startDownloads(await core.downloads.planDownloads([trackIds[0]]));

    await expect.poll(() => listTitlesWith('localCopyPath')).toEqual(['A']);
  });

  it('removes nothing for a download that would not fit even with an empty cache', async () => {
    const { core, fakes, trackIds, cacheTitles, listCached, waitForStates } =
      await createCacheLibrary();
    await cacheTitles('B');
    await cacheTitles('');
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(100e6 - 1);

    await core.downloads.startDownloads(await core.downloads.planDownloads([trackIds[0]]));
    await waitForStates('failed');

    expect(await listCached()).toEqual(['B']);
  });

  it('clears everything but the playing song, and does not fetch it again', async () => {
    const { core, cacheTitles, listCached, waitUntilIdle } = await createCacheLibrary();
    await cacheTitles('ABC');

    await core.cache.clearCache();

    await waitUntilIdle();
    expect(await listCached()).toEqual(['A']);
  });

  it('clears no download', async () => {
    const { core, listTitlesWith } = await createLibraryWithDownload();

    await core.cache.clearCache();

    expect(await listTitlesWith('localCopyPath')).toEqual(['Tide']);
  });
});
