import { readFile, rename } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { createNodeFileStorage } from '../../../../../dev/node/nodeFileStorage';
import { buildImage } from '../../../../../test/builders/buildImage';
import { findTrack, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  buildDownloadFile,
  createDownloadLibrary,
  createLibraryWithDownload,
} from '../../../../../test/harness/testDownloads';
import { createMockPrompts } from '../../../../../test/harness/testServer';
import { SOURCE_ROOT } from '../../sources';

const TIDE = buildDownloadFile('Tide');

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

    expect(await core.downloads.summarizeDownloads('all')).toMatchObject({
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
    const { trackFiles } = await core.remoteBrowser.listDirectory(serverId, SOURCE_ROOT);

    await core.remoteBrowser.resolveTrackIds(serverId, {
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

describe('matching', () => {
  it('keeps the queued download of a file that moved to another scan root', async () => {
    const library = await createDownloadLibrary([]);
    const { core, fakes, server, serverId, rootId } = library;
    const scanDirectory = (path: string) =>
      core.roots.addServerDirectory(serverId, { path, documentId: null });
    await core.roots.removeRoot(rootId);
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

  it('keeps both downloads when only one of two copies remains on a server that is added again', async () => {
    const { core, draft, server, serverId, rescanRoot, waitForStates } =
      await createDownloadLibrary();
    server.writeFile('Copy.flac', TIDE);
    await rescanRoot();
    const trackIds = (await listTracks(core)).map(({ id }) => id);
    await core.downloads.startDownloads(await core.downloads.planDownloads(trackIds));
    await waitForStates('done', 'done');
    await core.roots.removeServer(serverId);
    server.deletePath('Copy.flac');
    const addedServer = await core.servers.addServer(draft, createMockPrompts(true));

    await core.roots.addServerDirectory(addedServer.id, SOURCE_ROOT);

    expect(await listTracks(core)).toMatchObject([
      { sourceId: addedServer.id, localCopyPath: expect.any(String) },
      { sourceId: serverId, localCopyPath: expect.any(String) },
    ]);
  });
});

describe('a local copy', () => {
  it('keeps its artwork and lyrics after its server is removed', async () => {
    const { core, server, serverId, storage, rescanRoot } = await createLibraryWithDownload();
    const cover = await buildImage('red');
    server.writeFile('cover.jpg', cover);
    server.writeFile('Tide.lrc', 'La');
    await rescanRoot();

    await core.roots.removeServer(serverId);

    const { artworkPath, lyricsText } = await findTrack(core, 'Tide');
    expect(lyricsText).toBe('La');
    expect(await readFile(storage.resolvePath(artworkPath ?? ''))).toEqual(cover);
  });

  it('is kept when its scan root is removed', async () => {
    const { core, rootId, readLocalCopy } = await createLibraryWithDownload();

    await core.roots.removeRoot(rootId);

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

  it('is replaced at launch when the scan that found its file changed did not end', async () => {
    const { server, database, relaunchCore, readLocalCopy } = await createLibraryWithDownload();
    const remaster = buildDownloadFile('Tide', 'remaster');
    server.writeFile('Tide.flac', remaster);
    await database.executeBatch([{ sql: "UPDATE files SET contentHash = 'remaster'" }]);

    const core = await relaunchCore();

    await expect.poll(async () => (await readLocalCopy(core)).equals(remaster)).toBe(true);
  });

  it('is verified at launch without a write to its row', async () => {
    const { database, relaunchCore } = await createLibraryWithDownload();
    const executeBatch = vi.spyOn(database, 'executeBatch');

    await relaunchCore();

    expect(JSON.stringify(executeBatch.mock.calls)).not.toContain('localCopies');
  });

  it('becomes a failed download when it is gone at launch', async () => {
    const { storage, relaunchCore, listDownloads } = await createLibraryWithDownload();
    await storage.deletePath('downloads');

    const core = await relaunchCore();

    expect(await listDownloads()).toEqual([{ state: 'failed', error: 'local_copy_missing' }]);
    expect(await findTrack(core, 'Tide')).toMatchObject({ localCopyPath: null });
  });
});
