import { describe, expect, it } from 'vitest';
import { buildAlbumFile, createKeepLibrary } from '../../../../../test/harness/keepLibrary';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { getCollectionKey } from './KeepRule';

const FAVORITES = { type: 'favorites' } as const;

describe('keepCollections', () => {
  it.each([
    ['an album', ({ tide }) => tide],
    ['an artist', () => ({ type: 'artist', id: 'ana' })],
    ['a composer', () => ({ type: 'composer', id: 'cy' })],
    ['a genre', () => ({ type: 'genre', id: 'folk' })],
    ['a directory', ({ serverId }) => ({ type: 'directory', sourceId: serverId, path: 'Tide' })],
  ])('downloads the songs of %s', async (_, getCollection) => {
    const library = await createKeepLibrary();

    await library.keep(getCollection(library));

    expect(await library.listDownloaded()).toEqual(['A', 'B']);
  });

  it('downloads the songs of a smart playlist, within its limit', async () => {
    const { core, keep, listDownloaded } = await createKeepLibrary();
    const rules = { match: 'all', conditions: [], order: 'title', shuffleSeed: 1, limit: 2 };

    await keep({ type: 'playlist', id: await core.playlists.createSmartPlaylist('Two', rules) });

    expect(await listDownloaded()).toEqual(['A', 'B']);
  });

  it('transfers a file that holds several tracks once', async () => {
    const { database, itemA, tide, keep, listTransferredPaths } = await createKeepLibrary();
    const sql = `UPDATE trackFiles SET (fileId, durationMs) =
      (SELECT fileId, durationMs FROM tracks WHERE id = ?)`;
    await database.executeBatch([{ sql, parameters: [itemA.itemId] }]);

    await keep(tide);

    expect(listTransferredPaths()).toEqual(['Tide/A.flac']);
  });

  it('downloads no song that has a file on the phone', async () => {
    const { core, tide, keep, listDownloaded } = await createKeepLibrary();
    await core.roots.addFolder(await createTestDirectory({ 'A.flac': buildAlbumFile('A') }));

    await keep(tide);

    expect(await listDownloaded()).toEqual(['B']);
  });

  it.each([
    [false, []],
    [true, ['A', 'B']],
  ])('on mobile data with isCellularAllowed %s downloads %j', async (isCellularAllowed, titles) => {
    const { core, fakes, tide, listDownloaded } = await createKeepLibrary();
    fakes.networkMonitor.store.setState({ isCellular: true });

    await core.keepRules.keepCollections([tide], { isCellularAllowed });

    expect(await listDownloaded()).toEqual(titles);
  });

  it('lets a single request pass the songs of a collection', async () => {
    const { core, tide, trackIds, keep } = await createKeepLibrary();
    await core.settings.updateSettings({ areDownloadsPaused: true });
    await keep(tide);

    await core.downloads.startDownloads(await core.downloads.planDownloads([trackIds[2]]));

    const queue = await core.downloads.listDownloads('active', FIRST_PAGE);
    expect(queue.map(({ title }) => title)).toEqual(['C', 'A', 'B']);
  });

  it('requires premium', async () => {
    const { core, tide, keep } = await createKeepLibrary();
    await core.settings.updateSettings({ premium: false });

    await expect(keep(tide)).rejects.toMatchObject({ code: 'premium_required' });
  });
});

describe('a partly downloaded album', () => {
  async function createPartialAlbum() {
    const library = await createKeepLibrary();
    await library.keep(library.tide);
    await library.core.downloads.deleteDownloads({ trackIds: [library.itemA.itemId] });
    return library;
  }

  it('is listed with its counts and size', async () => {
    const { core } = await createPartialAlbum();

    expect(await core.keepRules.listRules()).toMatchObject([
      {
        name: 'Tide',
        trackCount: 2,
        downloadedCount: 1,
        downloadedBytes: buildAlbumFile('B').length,
      },
    ]);
  });

  it('has its downloaded fraction', async () => {
    const { core, tide } = await createPartialAlbum();

    expect(await core.keepRules.getDownloadedFractions()).toEqual(
      new Map([[getCollectionKey(tide), 0.5]]),
    );
  });

  it('adds no single song', async () => {
    const { core } = await createPartialAlbum();

    expect(await core.downloads.listTrackIds('single')).toEqual([]);
  });

  it('does not get a deleted song back at the next launch', async () => {
    const { relaunchCore, listDownloaded } = await createPartialAlbum();

    await relaunchCore();

    expect(await listDownloaded()).toEqual(['B']);
  });

  it('is completed by keeping it again', async () => {
    const { tide, keep, listDownloaded } = await createPartialAlbum();

    await keep(tide);

    expect(await listDownloaded()).toEqual(['A', 'B']);
  });
});

describe('releaseCollection', () => {
  it('deletes the files', async () => {
    const { core, storage, tide, keep } = await createKeepLibrary();
    await keep(tide);

    await core.keepRules.releaseCollection(tide);

    expect(storage.listNames('downloads')).toEqual([]);
  });

  it('keeps a song that another rule wants', async () => {
    const { core, tide, itemA, keep, listDownloaded } = await createKeepLibrary();
    await core.items.setFavorite([itemA], true);
    await keep(tide, FAVORITES);

    await core.keepRules.releaseCollection(tide);

    expect(await listDownloaded()).toEqual(['A']);
  });

  it('keeps a song that was requested by itself', async () => {
    const { core, tide, itemA, keep, listDownloaded } = await createKeepLibrary();
    await core.downloads.startDownloads(await core.downloads.planDownloads([itemA.itemId]));
    await keep(tide);

    await core.keepRules.releaseCollection(tide);

    expect(await listDownloaded()).toEqual(['A']);
  });

  it('keeps a song whose file has left the server', async () => {
    const { core, server, tide, keep, rescanRoot, listDownloaded } = await createKeepLibrary();
    await keep(tide);
    server.deletePath('Tide/A.flac');
    await rescanRoot();

    await core.keepRules.releaseCollection(tide);

    expect(await listDownloaded()).toEqual(['A']);
  });
});

describe('removeDownloads', () => {
  it('also deletes the single downloads of the collection', async () => {
    const { core, tide, startDownloads, listDownloaded } = await createKeepLibrary();
    await startDownloads();

    await core.keepRules.removeDownloads([tide]);

    expect(await listDownloaded()).toEqual(['C']);
  });

  it('ends the rule', async () => {
    const { core, tide, keep } = await createKeepLibrary();
    await keep(tide);

    await core.keepRules.removeDownloads([tide]);

    expect(await core.keepRules.getStatus(tide)).toMatchObject({
      isKept: false,
      downloadedCount: 0,
    });
  });

  it('is summarized with the songs that another rule keeps', async () => {
    const { core, tide, itemA, keep } = await createKeepLibrary();
    await core.items.setFavorite([itemA], true);
    await keep(tide, FAVORITES);

    expect(await core.keepRules.summarizeRemoval([tide])).toMatchObject({
      copyCount: 1,
      sharedCount: 1,
    });
  });
});

it('deleting all downloads ends every rule', async () => {
  const { core, tide, keep } = await createKeepLibrary();
  await keep(tide, FAVORITES);

  await core.downloads.deleteDownloads('all');

  expect(await core.keepRules.listRules()).toEqual([]);
});
