import { readFile, rename } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { createNodeFileStorage } from '../../../../dev/node/nodeFileStorage';
import { buildImage } from '../../../../test/builders/buildImage';
import { findTrack, listTracks } from '../../../../test/testCore';
import { createTestDirectory } from '../../../../test/testDirectory';
import { buildDownloadFile, createDownloadLibrary } from '../../../../test/testDownloads';
import { answerPrompts } from '../../../../test/testServer';
import { SOURCE_ROOT } from '../scanner/LibrarySource';

const TIDE = buildDownloadFile('Tide');
const FREE_SPACE_MARGIN_BYTES = 100_000_000;

async function createLibraryWithDownload() {
  const library = await createDownloadLibrary();
  await library.startDownloads();
  await library.waitForStates('done');
  return library;
}

describe('starting downloads', () => {
  it('stores the whole file as the local copy', async () => {
    const { readLocalCopy } = await createLibraryWithDownload();

    expect((await readLocalCopy()).equals(TIDE)).toBe(true);
  });

  it('runs at most 3 at once', async () => {
    const { startStalledDownloads, listDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
      'D',
    ]);

    await startStalledDownloads();

    expect((await listDownloads()).map(({ state }) => state)).toEqual([
      'queued',
      'running',
      'running',
      'running',
    ]);
  });

  it('works through a queue that is longer than 3', async () => {
    const { core, startDownloads } = await createDownloadLibrary(['A', 'B', 'C', 'D', 'E']);

    await startDownloads();

    await expect.poll(core.downloads.getTotals).toMatchObject({ doneCount: 5 });
  });

  it('plans nothing for a track that is already downloaded', async () => {
    const { core, trackIds } = await createLibraryWithDownload();

    expect(await core.downloads.planDownloads(trackIds)).toMatchObject({ tracks: [] });
  });

  it.each([
    [['A'], false],
    [['A', 'B'], true],
  ])(
    'on mobile data, the plan for %j has needsConfirmation %s',
    async (titles, needsConfirmation) => {
      const { core, fakes, trackIds } = await createDownloadLibrary(titles);
      fakes.networkMonitor.store.setState({ isCellular: true });

      expect(await core.downloads.planDownloads(trackIds)).toMatchObject({ needsConfirmation });
    },
  );

  it('requires premium', async () => {
    const { core, startDownloads } = await createDownloadLibrary();
    await core.settings.updateSettings({ premium: false });

    await expect(startDownloads()).rejects.toMatchObject({ code: 'premium_required' });
  });
});

describe('free space', () => {
  it('fails a download that would leave less than 100 MB', async () => {
    const { fakes, startDownloads, listDownloads } = await createDownloadLibrary();
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(
      FREE_SPACE_MARGIN_BYTES + TIDE.length - 1,
    );

    await startDownloads();

    await expect.poll(listDownloads).toEqual([{ state: 'failed', error: 'storage_full' }]);
  });

  it('counts the bytes that running downloads still need', async () => {
    const { fakes, startStalledDownloads, listDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
    ]);
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(
      FREE_SPACE_MARGIN_BYTES + 1.25 * TIDE.length,
    );

    await startStalledDownloads();

    await expect.poll(listDownloads).toEqual([
      { state: 'failed', error: 'storage_full' },
      { state: 'failed', error: 'storage_full' },
      { state: 'running', error: null },
    ]);
  });
});

describe('cancelDownloads', () => {
  it('sets the state to cancelled', async () => {
    const { core, trackIds, startStalledDownloads, listDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    await core.downloads.cancelDownloads(trackIds);

    expect(await listDownloads()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('does not wait for a server that sends no headers', async () => {
    const { core, fakes, trackIds, startDownloads, listDownloads } = await createDownloadLibrary();
    const sendRequest = vi
      .spyOn(fakes.mediaProxy, 'sendRequest')
      .mockReturnValue(new Promise(() => undefined));
    await startDownloads();
    await vi.waitUntil(() => sendRequest.mock.calls.length > 0);

    await core.downloads.cancelDownloads(trackIds);

    expect(await listDownloads()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('deletes the partial files', async () => {
    const { core, storage, trackIds, startStalledDownloads } = await createDownloadLibrary([
      'A',
      'B',
      'C',
      'D',
    ]);
    await startStalledDownloads();

    await core.downloads.cancelDownloads(trackIds);

    expect(storage.listNames('downloads')).toEqual([]);
  });
});

describe('deleting', () => {
  it('deletes a local copy after a refund', async () => {
    const { core, storage } = await createLibraryWithDownload();
    await core.settings.updateSettings({ premium: false });

    await core.downloads.deleteDownloads('all');

    expect(storage.listNames('downloads')).toEqual([]);
    expect(await findTrack(core, 'Tide')).toMatchObject({ localCopyPath: null, missing: false });
  });

  it('deletes the partial file when the server is removed', async () => {
    const { core, serverId, storage, startStalledDownloads } = await createDownloadLibrary();
    await startStalledDownloads();

    await core.servers.removeServer(serverId);

    await expect.poll(() => storage.listNames('downloads')).toEqual([]);
  });
});

describe('a downloaded file that left the server', () => {
  async function createLibraryWithOnlyCopy() {
    const library = await createLibraryWithDownload();
    library.server.deletePath('Tide.flac');
    await library.rescanRoot();
    return library;
  }

  it('is not missing', async () => {
    const { core } = await createLibraryWithOnlyCopy();

    expect(await findTrack(core, 'Tide')).toMatchObject({ missing: false });
  });

  it('counts as an only copy', async () => {
    const { core } = await createLibraryWithOnlyCopy();

    expect(await core.downloads.countLocalCopies('all')).toEqual({
      copyCount: 1,
      onlyCopyCount: 1,
    });
  });

  it('is kept when a rescan finds another recording at its path', async () => {
    const { core, server, rescanRoot } = await createLibraryWithOnlyCopy();
    server.writeFile('Tide.flac', buildDownloadFile('Wren'));

    await rescanRoot();

    expect(await listTracks(core)).toMatchObject([
      { title: 'Tide', localCopyPath: expect.any(String) },
      { title: 'Wren', localCopyPath: null },
    ]);
  });

  it('is kept when the remote browser plays another recording at its path', async () => {
    const { core, server, serverId } = await createLibraryWithOnlyCopy();
    server.writeFile('Tide.flac', buildDownloadFile('Wren'));
    const { trackFiles } = await core.servers.listDirectory(serverId, SOURCE_ROOT);

    await core.servers.resolveTrackIds(serverId, {
      directoryPath: '',
      trackFiles,
      isInLibrary: false,
    });

    expect(await listTracks(core)).toMatchObject([{ title: 'Tide' }]);
  });

  it('becomes missing when its copy is deleted', async () => {
    const { core } = await createLibraryWithOnlyCopy();

    await core.downloads.deleteDownloads('all');

    expect(await findTrack(core, 'Tide')).toMatchObject({ missing: true });
  });
});

describe('a merge', () => {
  it('keeps the queued download of a file that moved to another scan root', async () => {
    const library = await createDownloadLibrary([]);
    const { core, fakes, server, serverId, rootId } = library;
    const scanDirectory = (path: string) =>
      core.servers.scanRoots.addRoot(serverId, { path, documentId: null });
    await core.servers.scanRoots.removeRoot(rootId);
    server.writeFile('Inbox/Tide.flac', TIDE);
    await scanDirectory('Inbox');
    const { id } = await findTrack(core, 'Tide');
    server.stallReplies({ method: 'GET', path: 'Inbox/Tide.flac' });
    await core.downloads.startDownloads(await core.downloads.planDownloads([id]));
    fakes.backgroundTasks.expireTasks();
    await library.waitForStates('queued');
    server.movePath('Inbox', 'Music');

    await scanDirectory('Music');
    await scanDirectory('Inbox');
    fakes.appLifecycle.setForeground(true);

    await library.waitForStates('done');
    expect(await listTracks(core)).toMatchObject([{ id, path: 'Music/Tide.flac' }]);
  });

  it('joins two downloaded copies with the one file that remains', async () => {
    const { core, draft, server, serverId, rescanRoot, waitForStates } =
      await createDownloadLibrary();
    server.writeFile('Copy.flac', TIDE);
    await rescanRoot();
    const trackIds = (await listTracks(core)).map(({ id }) => id);
    await core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));
    await waitForStates('done', 'done');
    await core.servers.removeServer(serverId);
    server.deletePath('Copy.flac');
    const addedServer = await core.servers.addServer(draft, answerPrompts(true));

    const result = await core.servers.scanRoots.addRoot(addedServer.id, SOURCE_ROOT);

    expect(result.interruption).toBeNull();
    expect(await listTracks(core)).toMatchObject([{ localCopyPath: expect.any(String) }]);
  });
});

describe('a local copy', () => {
  it('keeps its artwork and lyrics after its server is removed', async () => {
    const { core, server, serverId, storage, rescanRoot } = await createLibraryWithDownload();
    const cover = await buildImage('red');
    server.writeFile('cover.jpg', cover);
    server.writeFile('Tide.lrc', 'La');
    await rescanRoot();

    await core.servers.removeServer(serverId);

    const { artworkPath, lyricsText } = await findTrack(core, 'Tide');
    expect(lyricsText).toBe('La');
    expect(await readFile(storage.resolvePath(artworkPath ?? ''))).toEqual(cover);
  });

  it('is kept when its scan root is removed', async () => {
    const { core, rootId, readLocalCopy } = await createLibraryWithDownload();

    await core.servers.scanRoots.removeRoot(rootId);

    expect((await readLocalCopy()).equals(TIDE)).toBe(true);
  });

  it('loads after the container path changed', async () => {
    const { storage, relaunchCore } = await createLibraryWithDownload();
    const containerPath = (await createTestDirectory()).resolvePath('container');
    await rename(storage.rootPath, containerPath);
    const fileStorage = createNodeFileStorage(containerPath);

    const core = await relaunchCore({ fileStorage });

    const uri = fileStorage.getUri((await findTrack(core, 'Tide')).localCopyPath ?? '');
    expect((await readFile(new URL(uri))).equals(TIDE)).toBe(true);
  });

  it('is replaced after a rescan finds its file changed', async () => {
    const { server, rescanRoot, readLocalCopy } = await createLibraryWithDownload();
    const remaster = buildDownloadFile('Tide', 'remaster');
    server.writeFile('Tide.flac', remaster);

    await rescanRoot();

    await expect.poll(async () => (await readLocalCopy()).equals(remaster)).toBe(true);
  });

  it('becomes a failed download when it is gone at launch', async () => {
    const { storage, relaunchCore, listDownloads } = await createLibraryWithDownload();
    await storage.deletePath('downloads');

    const core = await relaunchCore();

    expect(await listDownloads()).toEqual([{ state: 'failed', error: 'local_copy_missing' }]);
    expect(await findTrack(core, 'Tide')).toMatchObject({ localCopyPath: null });
  });
});
