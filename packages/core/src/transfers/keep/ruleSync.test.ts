import { describe, expect, it, vi } from 'vitest';
import { buildAlbumFile, createKeepLibrary } from '../../../../../test/harness/keepLibrary';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';

const FAVORITES = { type: 'favorites' } as const;

describe('a song that joins a kept collection', () => {
  it('downloads when it becomes a favorite', async () => {
    const { core, itemA, keep, listDownloaded } = await createKeepLibrary();
    await keep(FAVORITES);

    await core.items.setFavorite([itemA], true);

    await expect.poll(listDownloaded).toEqual(['A']);
  });

  it('downloads when its album becomes a favorite', async () => {
    const { core, wren, keep, listDownloaded } = await createKeepLibrary();
    await keep(FAVORITES);

    await core.library.setAlbumFavorite(wren.id, true);

    await expect.poll(listDownloaded).toEqual(['C']);
  });

  it('downloads when it is added to a playlist', async () => {
    const { core, itemA, keep, listDownloaded } = await createKeepLibrary();
    const id = await core.playlists.createPlaylist('Run');
    await keep({ type: 'playlist', id });

    await core.playlists.addItems(id, [itemA]);

    await expect.poll(listDownloaded).toEqual(['A']);
  });

  it('downloads when a scan finds it', async () => {
    const { server, keep, rescanRoot, listDownloaded } = await createKeepLibrary();
    await keep({ type: 'artist', id: 'ana' });
    server.writeFile('Dune/D.flac', buildAlbumFile('D', { album: 'Dune' }));

    await rescanRoot();

    await expect.poll(listDownloaded).toEqual(['A', 'B', 'D']);
  });

  it('waits for Wi-Fi', async () => {
    const { core, fakes, itemA, keep } = await createKeepLibrary();
    await keep(FAVORITES);
    fakes.networkMonitor.store.setState({ isCellular: true });

    await core.items.setFavorite([itemA], true);

    await expect
      .poll(() => core.downloads.listDownloads('active', FIRST_PAGE))
      .toMatchObject([{ state: 'queued', isCellularAllowed: false }]);
  });
});

describe('a song that leaves a kept collection', () => {
  it('moves to the cache, so that it plays on', async () => {
    const { core, itemA, keep, listTitlesWith } = await createKeepLibrary();
    await core.items.setFavorite([itemA], true);
    await keep(FAVORITES);

    await core.items.setFavorite([itemA], false);

    await expect.poll(() => listTitlesWith('cachedCopyPath')).toEqual(['A']);
  });

  it('is released when its playlist is deleted', async () => {
    const { core, itemA, keep, listDownloaded } = await createKeepLibrary();
    const id = await core.playlists.createPlaylist('Run', [itemA]);
    await keep({ type: 'playlist', id });

    await core.playlists.deletePlaylist(id);

    await expect.poll(listDownloaded).toEqual([]);
    expect(await core.keepRules.listRules()).toEqual([]);
  });
});

describe('the downloads of a kept collection', () => {
  it('stay when its directory is renamed on the server', async () => {
    const { core, server, serverId, keep, rescanRoot } = await createKeepLibrary();
    await keep({ type: 'directory', sourceId: serverId, path: 'Tide' });
    server.movePath('Tide', 'Tide (1984)');

    await rescanRoot();

    await expect.poll(() => core.downloads.listTrackIds('single')).toHaveLength(2);
  });

  it('are not transferred again after the share listed as empty', async () => {
    const library = await createKeepLibrary();
    await library.keep({ type: 'directory', sourceId: library.serverId, path: 'Tide' });
    library.server.movePath('Tide', '#recycle');
    await library.rescanRoot();
    library.server.movePath('#recycle', 'Tide');

    await library.rescanRoot();

    expect(await library.listDownloaded()).toEqual(['A', 'B']);
    expect(library.listTransferredPaths()).toHaveLength(2);
  });

  it('stay when their server is removed', async () => {
    const { core, serverId, keep, relaunchCore } = await createKeepLibrary();
    await keep({ type: 'directory', sourceId: serverId, path: 'Tide' });

    await core.roots.removeServer(serverId);

    expect(await (await relaunchCore()).downloads.getTotals()).toMatchObject({ doneCount: 2 });
  });

  it('return after a phone was restored without them', async () => {
    const { storage, tide, keep, relaunchCore } = await createKeepLibrary();
    await keep(tide);
    await storage.deletePath('downloads');

    const core = await relaunchCore();

    await expect.poll(core.downloads.getTotals).toMatchObject({ doneCount: 2 });
  });

  it('cause no write at an unchanged launch', async () => {
    const { database, tide, keep, relaunchCore } = await createKeepLibrary();
    await keep(tide, FAVORITES);
    const executeBatch = vi.spyOn(database, 'executeBatch');

    await relaunchCore();

    expect(JSON.stringify(executeBatch.mock.calls)).not.toMatch(/localCopies|keptFiles|keepRules/);
  });
});
