import { describe, expect, it, vi } from 'vitest';
import { createSeededCore, FIRST_PAGE } from '../../../../test/harness/seededCore';
import { DEFAULT_LIST_QUERY } from './ListQuery';

const REMOTE = "sourceType = 'webdav'";
const DOWNLOADED = `${REMOTE}, localCopyPath = 'downloads/a.flac'`;
const ONLY_STREAMED = `${REMOTE}, isInLibrary = 0`;

const TIDE = { albumTitle: 'Tide', albumArtist: 'Ana', artist: 'Ana', year: 2011 };
const HARBOR = { albumTitle: 'The Harbor', albumArtist: 'Bo', artist: 'Bo', year: 1984 };

function buildQuery(overrides = {}) {
  return { ...DEFAULT_LIST_QUERY, ...overrides };
}

function createCoreWithTitles(titles) {
  return createSeededCore(titles.map((title) => ({ title })));
}

async function listSongTitles({ library }, overrides = {}, range = FIRST_PAGE) {
  return (await library.listTracks(buildQuery(overrides), range)).map((song) => song.title);
}

async function listAlbumTitles({ library }, overrides = {}) {
  return (await library.listAlbums(buildQuery(overrides), FIRST_PAGE)).map((album) => album.title);
}

async function listArtistNames({ library }, overrides = {}) {
  return (await library.listArtists(buildQuery(overrides), FIRST_PAGE)).map(({ name }) => name);
}

describe('song order', () => {
  it.each([
    ['numbers by value', ['Etude 10', 'Etude 2'], ['Etude 2', 'Etude 10']],
    ['"The Harbor" under H', ['Ivy', 'The Harbor', 'Gull'], ['Gull', 'The Harbor', 'Ivy']],
    ['"Élan" under E', ['Fern', 'Élan', 'Dune'], ['Dune', 'Élan', 'Fern']],
  ])('sorts %s', async (_name, titles, expectedTitles) => {
    const { core } = await createCoreWithTitles(titles);

    expect(await listSongTitles(core)).toEqual(expectedTitles);
  });

  it('keeps track order within an artist', async () => {
    const { core } = await createSeededCore([
      { ...HARBOR, title: 'A' },
      { ...TIDE, title: 'B', trackNo: 2 },
      { ...TIDE, title: 'C', trackNo: 1 },
    ]);

    expect(await listSongTitles(core, { sortOrder: 'artist' })).toEqual(['C', 'B', 'A']);
  });

  it('puts the newest year first and an unknown year last', async () => {
    const { core } = await createSeededCore([
      { title: 'A' },
      { title: 'B', year: 1984 },
      { title: 'C', year: 2011 },
    ]);

    expect(await listSongTitles(core, { sortOrder: 'year' })).toEqual(['C', 'B', 'A']);
  });

  it('puts the latest addition first', async () => {
    const { core, updateTrack } = await createCoreWithTitles(['A', 'B']);
    await updateTrack('A', "addedAt = '2020-01-01T00:00:00.000Z'");

    expect(await listSongTitles(core, { sortOrder: 'dateAdded' })).toEqual(['B', 'A']);
  });

  it('gives the queue the order of the list when titles are equal', async () => {
    const { core } = await createSeededCore([
      { ...HARBOR, title: 'Intro' },
      { ...TIDE, title: 'Intro' },
      { title: 'Intro' },
    ]);

    const songs = await core.library.listTracks(DEFAULT_LIST_QUERY, FIRST_PAGE);
    const references = await core.library.listTrackReferences(DEFAULT_LIST_QUERY, FIRST_PAGE);

    expect(references.map(({ itemId }) => itemId)).toEqual(songs.map(({ id }) => id));
  });

  it('reads one page', async () => {
    const { core } = await createCoreWithTitles(['B', 'C', 'D', 'E']);

    expect(await listSongTitles(core, {}, { offset: 1, limit: 2 })).toEqual(['C', 'D']);
  });
});

describe('album and artist order', () => {
  it.each([
    ['title', ['The Harbor', 'Tide']],
    ['artist', ['Tide', 'The Harbor']],
    ['year', ['Tide', 'The Harbor']],
  ])('sorts albums by %s', async (sortOrder, expectedTitles) => {
    const { core } = await createSeededCore([HARBOR, TIDE]);

    expect(await listAlbumTitles(core, { sortOrder })).toEqual(expectedTitles);
  });

  it.each([
    ['title', ['Ängla', 'The Birds', 'Cleo']],
    ['dateAdded', ['The Birds', 'Ängla', 'Cleo']],
  ])('sorts artists by %s', async (sortOrder, expectedNames) => {
    const { core } = await createSeededCore([
      { artist: 'Cleo' },
      { artist: 'Ängla' },
      { artist: 'The Birds' },
    ]);

    expect(await listArtistNames(core, { sortOrder })).toEqual(expectedNames);
  });
});

describe('query plans', () => {
  async function explainLastQuery(runQuery) {
    const { core, database } = await createSeededCore([]);
    const querySpy = vi.spyOn(database, 'query');
    await runQuery(core.library);
    const [sql, parameters] = querySpy.mock.lastCall;
    return JSON.stringify(await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters));
  }

  describe.each(['title', 'artist', 'year', 'dateAdded'])('in %s order', (sortOrder) => {
    const query = { sortOrder, searchText: 'tide', isOnDeviceOnly: true };

    it.each(['listTracks', 'listAlbums'])('%s needs no sorting step', async (functionName) => {
      const plan = await explainLastQuery((library) => library[functionName](query, FIRST_PAGE));

      expect(plan).not.toContain('TEMP B-TREE');
    });

    it('countTracks reads only an index', async () => {
      const plan = await explainLastQuery((library) => library.countTracks(query));

      expect(plan).toContain('COVERING INDEX');
    });
  });
});

describe('search', () => {
  const TRACKS = [
    { title: 'Dvořák' },
    { title: 'Зима' },
    { title: '北方的春天' },
    { title: 'Tide', artist: 'Ana' },
    { title: 'High Tide', artist: 'Bo', albumTitle: 'Estuary' },
    { title: '100% Wool' },
    { title: '1000 Years' },
    { title: 'snake_case' },
    { title: 'Don’t' },
  ];

  it.each([
    ['dvorak', 'Dvořák'],
    ['зима', 'Зима'],
    ['春天', '北方的春天'],
    ['ana tide', 'Tide'],
    ['  ESTUARY ', 'High Tide'],
    ['100%', '100% Wool'],
    ['_', 'snake_case'],
    ["'", 'Don’t'],
  ])('for %j finds only %j', async (searchText, expectedTitle) => {
    const { core } = await createSeededCore(TRACKS);

    expect(await listSongTitles(core, { searchText })).toEqual([expectedTitle]);
  });

  it('counts the matches', async () => {
    const { core } = await createSeededCore(TRACKS);

    expect(await core.library.countTracks(buildQuery({ searchText: 'tide' }))).toBe(2);
  });

  it('finds an album by its artist and title', async () => {
    const { core } = await createSeededCore([TIDE, HARBOR]);

    expect(await listAlbumTitles(core, { searchText: 'ana tide' })).toEqual(['Tide']);
  });

  it('finds an artist without accents', async () => {
    const { core } = await createSeededCore([{ artist: 'Dvořák' }, TIDE]);

    expect(await listArtistNames(core, { searchText: 'dvorak' })).toEqual(['Dvořák']);
  });
});

describe('alphabet index', () => {
  it.each([
    ['', 0],
    ['e', 1],
    ['f', 2],
    ['h', 2],
    ['{', 3],
  ])('locates sort key %j at index %i', async (sortKey, expectedIndex) => {
    const { core } = await createCoreWithTitles(['99', 'Élan', 'The Harbor', 'Зима']);

    expect(await core.library.findSortKeyIndex('songs', DEFAULT_LIST_QUERY, sortKey)).toBe(
      expectedIndex,
    );
  });

  it('counts only the rows that match the search', async () => {
    const { core } = await createCoreWithTitles(['Blue Rain', 'Cedar', 'Soft Rain']);

    expect(
      await core.library.findSortKeyIndex('songs', buildQuery({ searchText: 'rain' }), 's'),
    ).toBe(1);
  });

  it.each(['songs', 'albums', 'artists'])('follows the artist order of %s', async (tab) => {
    const { core } = await createSeededCore([
      { ...TIDE, title: 'X' },
      { ...HARBOR, title: 'Y' },
    ]);

    expect(await core.library.findSortKeyIndex(tab, buildQuery({ sortOrder: 'artist' }), 'b')).toBe(
      1,
    );
  });
});

describe('remote tracks', () => {
  describe.each(['countTracks', 'countAlbums', 'countArtists'])('%s', (functionName) => {
    it.each([
      ['includes a remote track', REMOTE, false, 1],
      ['excludes a track that was only streamed', ONLY_STREAMED, false, 0],
      ['excludes a remote track when isOnDeviceOnly is true', REMOTE, true, 0],
      ['includes a downloaded track when isOnDeviceOnly is true', DOWNLOADED, true, 1],
    ])('%s', async (_name, assignments, isOnDeviceOnly, expectedCount) => {
      const { core, updateTrack } = await createSeededCore([{ ...TIDE, title: 'A' }]);
      await updateTrack('A', assignments);

      expect(await core.library[functionName](buildQuery({ isOnDeviceOnly }))).toBe(expectedCount);
    });
  });

  it.each([
    [true, REMOTE],
    [false, ONLY_STREAMED],
  ])('hasRemoteTracks is %s for %s', async (expectedResult, assignments) => {
    const { core, updateTrack } = await createCoreWithTitles(['A', 'B']);
    await updateTrack('A', assignments);

    expect(await core.library.hasRemoteTracks()).toBe(expectedResult);
  });
});
