import { describe, expect, it } from 'vitest';
import { createSeededCore, FIRST_PAGE, getItemTitles } from '../../../../test/harness/seededCore';
import { DEFAULT_LIST_QUERY } from '../library';

const INVALID_NAMES = [
  ['an empty name', ''],
  ['a blank name', '   '],
  ['a name of 101 characters', 'a'.repeat(101)],
];

/** Creates the tracks A to E, and a playlist with the tracks that `titles` names. */
async function createTestPlaylist(titles = '') {
  const seededCore = await createSeededCore(
    [...'ABCDE'].map((title) => ({ title, durationMs: 1000 })),
  );
  const { core, itemsByTitle } = seededCore;
  const { playlists } = core;
  const playlistId = await playlists.createPlaylist(
    'Mix',
    [...titles].map((title) => itemsByTitle[title]),
  );
  return {
    ...seededCore,
    playlists,
    playlistId,
    entryIds: await playlists.listEntryIds(playlistId),
    listTitles: async () =>
      getItemTitles(core, await playlists.listReferences(playlistId, FIRST_PAGE)),
  };
}

describe('playlist names', () => {
  it.each([
    ['surrounding spaces removed', '  Road trip ', 'Road trip'],
    ['quotes and SQL syntax', `'); DROP TABLE "playlists"`, `'); DROP TABLE "playlists"`],
    ['100 characters of two code units each', '🎵'.repeat(100), '🎵'.repeat(100)],
  ])('saves a name with %s', async (_name, name, expectedName) => {
    const { playlists, playlistId } = await createTestPlaylist();

    await playlists.renamePlaylist(playlistId, name);

    expect((await playlists.getPlaylist(playlistId)).name).toBe(expectedName);
  });

  it.each(INVALID_NAMES)('createPlaylist rejects %s', async (_name, name) => {
    const { playlists } = await createTestPlaylist();

    await expect(playlists.createPlaylist(name)).rejects.toMatchObject({
      code: 'playlist_name_invalid',
    });
  });

  it.each(INVALID_NAMES)('renamePlaylist rejects %s', async (_name, name) => {
    const { playlists, playlistId } = await createTestPlaylist();

    await expect(playlists.renamePlaylist(playlistId, name)).rejects.toMatchObject({
      code: 'playlist_name_invalid',
    });
  });
});

describe('isNameInUse', () => {
  it.each([
    [' MIX ', true],
    ['The Mix', false],
  ])('for %j is %s', async (name, expectedResult) => {
    const { playlists } = await createTestPlaylist();

    expect(await playlists.isNameInUse(name, null)).toBe(expectedResult);
  });

  it('ignores the playlist that is being renamed', async () => {
    const { playlists, playlistId } = await createTestPlaylist();

    expect(await playlists.isNameInUse('Mix', playlistId)).toBe(false);
  });
});

describe('the list of playlists', () => {
  it.each([
    [{ sortOrder: 'title' }, ['Été', 'Mix', 'Winter']],
    [{ sortOrder: 'dateAdded' }, ['Winter', 'Été', 'Mix']],
    [{ isReversed: true }, ['Winter', 'Mix', 'Été']],
    [{ searchText: 'ete' }, ['Été']],
  ])('for %j is %j', async (overrides, expectedNames) => {
    const { playlists } = await createTestPlaylist();
    await playlists.createPlaylist('Été');
    await playlists.createPlaylist('Winter');

    const summaries = await playlists.listPlaylists(
      { ...DEFAULT_LIST_QUERY, ...overrides },
      FIRST_PAGE,
    );

    expect(summaries.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('on this phone omits a playlist whose songs are all on a server', async () => {
    const { playlists, itemsByTitle, updateTrack } = await createTestPlaylist('AB');
    await updateTrack('A', "sourceType = 'webdav', isFavorite = 1");
    await playlists.createPlaylist('Empty');
    await playlists.createPlaylist('Remote', [itemsByTitle.A]);
    await playlists.createSmartPlaylist('Remote favorites', {
      match: 'all',
      conditions: [{ field: 'favorite', operator: 'is' }],
      order: 'title',
      shuffleSeed: 1,
      limit: null,
    });

    const summaries = await playlists.listPlaylists(
      { ...DEFAULT_LIST_QUERY, isOnDeviceOnly: true },
      FIRST_PAGE,
    );

    expect(summaries.map(({ name }) => name)).toEqual(['Empty', 'Mix']);
  });

  it('omits a deleted playlist', async () => {
    const { playlists, playlistId } = await createTestPlaylist('AB');

    await playlists.deletePlaylist(playlistId);

    expect(await playlists.countPlaylists(DEFAULT_LIST_QUERY)).toBe(0);
  });

  it('gives the mosaic distinct covers in playlist order', async () => {
    const { playlists, playlistId, updateTrack } = await createTestPlaylist('DCBA');
    await updateTrack('A', "artworkPath = 'a.jpg'");
    await updateTrack('B', "artworkPath = 'z.jpg'");
    await updateTrack('C', "artworkPath = 'z.jpg'");

    expect((await playlists.getPlaylist(playlistId)).artworkPaths).toEqual(['z.jpg', 'a.jpg']);
  });
});

describe('playlist items', () => {
  it('can be stations', async () => {
    const { playlists, playlistId, addStation, listTitles } = await createTestPlaylist('B');

    await playlists.addItems(playlistId, [await addStation('Jazz')]);

    expect(await listTitles()).toEqual(['B', 'Jazz']);
  });

  it('can be tracks that were only streamed', async () => {
    const { playlists, playlistId, itemsByTitle, updateTrack, listTitles } =
      await createTestPlaylist();
    await updateTrack('A', "sourceType = 'webdav', isInLibrary = 0");

    await playlists.addItems(playlistId, [itemsByTitle.A]);

    expect(await listTitles()).toEqual(['A']);
  });

  it('keep the order of overlapping additions', async () => {
    const { playlists, playlistId, itemsByTitle, listTitles } = await createTestPlaylist();

    await Promise.all([
      playlists.addItems(playlistId, [itemsByTitle.C, itemsByTitle.A]),
      playlists.addItems(playlistId, [itemsByTitle.D, itemsByTitle.B]),
    ]);

    expect(await listTitles()).toEqual([...'CADB']);
  });

  it('can exceed the parameter limit of one statement', async () => {
    const { playlists, playlistId } = await createTestPlaylist('ABCDE'.repeat(300));

    expect(await playlists.getTotals(playlistId)).toMatchObject({
      trackCount: 1500,
      durationMs: 1_500_000,
    });
  });

  it('omit a track that was deleted before it was added', async () => {
    const { core, playlists, playlistId, itemsByTitle, listTitles } = await createTestPlaylist();
    await core.scanner.deleteTrackFiles([itemsByTitle.A.itemId], 'imported');

    await playlists.addItems(playlistId, [itemsByTitle.A, itemsByTitle.B]);

    expect(await listTitles()).toEqual(['B']);
  });

  it('are loaded by a range of entry ids', async () => {
    const { playlists, playlistId, entryIds } = await createTestPlaylist('ABCD');

    expect(await playlists.listEntries(playlistId, entryIds[1], entryIds[2])).toMatchObject([
      { entryId: entryIds[1], track: { title: 'B' } },
      { entryId: entryIds[2], track: { title: 'C' } },
    ]);
  });
});

describe('moveEntry', () => {
  it.each([
    [0, 2, 'BCAD'],
    [3, 0, 'DABC'],
    [1, 1, 'ABCD'],
  ])('from index %i to %i gives %s', async (fromIndex, toIndex, expectedTitles) => {
    const { playlists, entryIds, listTitles } = await createTestPlaylist('ABCD');

    await playlists.moveEntry(entryIds[fromIndex], entryIds[toIndex]);

    expect(await listTitles()).toEqual([...expectedTitles]);
  });

  it('moves across the gap that a removal left', async () => {
    const { playlists, playlistId, entryIds } = await createTestPlaylist('ABCD');
    await playlists.removeEntries(playlistId, [entryIds[1]]);

    await playlists.moveEntry(entryIds[0], entryIds[2]);

    expect(await playlists.listEntryIds(playlistId)).toEqual([
      entryIds[2],
      entryIds[0],
      entryIds[3],
    ]);
  });
});

describe('removal and Undo', () => {
  it('removes one occurrence of a repeated track', async () => {
    const { playlists, playlistId, entryIds, listTitles } = await createTestPlaylist('ABA');

    await playlists.removeEntries(playlistId, [entryIds[0]]);

    expect(await listTitles()).toEqual([...'BA']);
  });

  it('restores entries at their old indexes', async () => {
    const { playlists, playlistId, entryIds, listTitles } = await createTestPlaylist('ABCDE');
    const removal = await playlists.removeEntries(playlistId, [entryIds[3], entryIds[0]]);

    await playlists.restoreEntries(playlistId, removal);

    expect(await listTitles()).toEqual([...'ABCDE']);
  });

  it('restores entries ahead of those that have taken their positions', async () => {
    const { playlists, playlistId, entryIds, itemsByTitle, listTitles } =
      await createTestPlaylist('ABC');
    const removal = await playlists.removeEntries(playlistId, entryIds.slice(1));
    await playlists.addItems(playlistId, [itemsByTitle.D, itemsByTitle.E]);

    await playlists.restoreEntries(playlistId, removal);

    expect(await listTitles()).toEqual([...'ABCDE']);
  });

  it.each([
    ['B', 1, 'DABC'],
    ['A, which was first,', 0, 'DABC'],
  ])(
    'restores %s beside its old neighbor after a reorder',
    async (_, removedIndex, expectedTitles) => {
      const { playlists, playlistId, entryIds, listTitles } = await createTestPlaylist('ABCD');
      const removal = await playlists.removeEntries(playlistId, [entryIds[removedIndex]]);
      await playlists.moveEntry(entryIds[3], (await playlists.listEntryIds(playlistId))[0]);

      await playlists.restoreEntries(playlistId, removal);

      expect(await listTitles()).toEqual([...expectedTitles]);
    },
  );

  it('does not restore a track that was deleted meanwhile', async () => {
    const { core, playlists, playlistId, entryIds, itemsByTitle, listTitles } =
      await createTestPlaylist('AB');
    const removal = await playlists.removeEntries(playlistId, [entryIds[0]]);
    await core.scanner.deleteTrackFiles([itemsByTitle.A.itemId], 'imported');

    await playlists.restoreEntries(playlistId, removal);

    expect(await listTitles()).toEqual(['B']);
  });

  it('restores nothing into a playlist that was deleted meanwhile', async () => {
    const { playlists, playlistId, entryIds, listTitles } = await createTestPlaylist('AB');
    const removal = await playlists.removeEntries(playlistId, [entryIds[0]]);
    await playlists.deletePlaylist(playlistId);

    await playlists.restoreEntries(playlistId, removal);

    expect(await listTitles()).toEqual([]);
  });
});
