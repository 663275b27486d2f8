import { describe, expect, it } from 'vitest';
import { createSeededCore, FIRST_PAGE } from '../../../../../test/harness/seededCore';
import { createTestCore } from '../../../../../test/harness/testCore';

describe('searchEverything', () => {
  it('finds a match of every kind', async () => {
    const { core, addStation } = await createSeededCore([
      {
        title: 'Blue Hour',
        artist: 'Blue',
        albumTitle: 'Blue Tide',
        genres: ['Blues'],
        composers: ['Bo Blue'],
      },
    ]);
    await core.playlists.createPlaylist('Blue Monday');
    await addStation('Blue FM');

    const { bestMatch, previews } = await core.search.searchEverything('blue');

    expect([bestMatch, ...previews.flatMap(({ results }) => results)]).toMatchObject([
      { section: 'artists', name: 'Blue' },
      { section: 'composers', name: 'Bo Blue' },
      { section: 'albums', name: 'Blue Tide' },
      { section: 'tracks', name: 'Blue Hour' },
      { section: 'playlists', name: 'Blue Monday' },
      { section: 'stations', name: 'Blue FM' },
      { section: 'genres', name: 'Blues' },
    ]);
  });

  it.each([
    ['jazz', 'genres', 'Jazz'],
    ['beethoven', 'composers', 'Ludwig van Beethoven'],
    ['dont stop', 'tracks', 'Don’t Stop'],
    ['jazzmen stop', 'tracks', 'Don’t Stop'],
    ['jazzm', 'artists', 'The Jazzmen'],
    ['chuntian', 'tracks', '春天'],
  ])('gives %s the best match in %s', async (searchText, section, name) => {
    const { core } = await createSeededCore([
      {
        title: 'Don’t Stop',
        artist: 'The Jazzmen',
        albumTitle: 'Dont Stopwatch',
        genres: ['Jazz'],
      },
      { title: '春天', albumTitle: 'Beethoven Sonatas', composers: ['Ludwig van Beethoven'] },
    ]);

    expect((await core.search.searchEverything(searchText)).bestMatch).toMatchObject({
      section,
      name,
    });
  });

  it.each([
    [5, false],
    [6, true],
  ])('with %i matching songs, sets hasMore to %s', async (trackCount, hasMore) => {
    const { core } = await createSeededCore(
      Array.from({ length: trackCount }, (_, index) => ({ title: `Tide ${index}` })),
    );

    expect((await core.search.searchEverything('tide')).previews).toMatchObject([
      { section: 'tracks', hasMore },
    ]);
  });

  it.each(['  ', '%', "' OR 1 --", 'xylophone'])('finds nothing for "%s"', async (searchText) => {
    const { core } = await createSeededCore([{ title: 'Tide', artist: 'Ana', albumTitle: 'Tide' }]);

    expect(await core.search.searchEverything(searchText)).toEqual({
      bestMatch: null,
      previews: [],
    });
  });
});

describe('listResults', () => {
  const TAGS = [
    { title: 'A Riptide', artist: 'Ana' },
    { title: 'Blue', artist: 'The Tidemen' },
    { title: 'Low Tide', artist: 'Ana' },
    { title: 'Tides', artist: 'Ana' },
    { title: 'Tide', artist: 'Ana' },
    { title: 'Wren', artist: 'Ana' },
  ].map((tags) => ({ ...tags, albumTitle: 'Harbor' }));

  it.each([
    [FIRST_PAGE, ['Tide', 'Tides', 'Low Tide', 'Blue', 'A Riptide']],
    [{ offset: 0, limit: 2 }, ['Tide', 'Tides']],
    [{ offset: 1, limit: 2 }, ['Tides', 'Low Tide']],
    [{ offset: 3, limit: 2 }, ['Blue', 'A Riptide']],
  ])('reads %o of the matches, best first', async (range, expectedNames) => {
    const { core } = await createSeededCore(TAGS);

    const results = await core.search.listResults('tracks', 'tide', range);

    expect(results.map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['Rock', ['Zero Rock', 'Song 1', 'Song 2']],
    ['Krautrock', ['Zero Rock', 'Wren', 'Song 1']],
  ])('finds better matches after 70 songs of the genre %s', async (genre, expectedNames) => {
    const { core } = await createSeededCore([
      ...Array.from({ length: 70 }, (_, index) => ({
        title: `Song ${index + 1}`,
        genres: [genre],
      })),
      { title: 'Wren', artist: 'Rockpile' },
      { title: 'Zero Rock' },
    ]);

    const results = await core.search.listResults('tracks', 'rock', { offset: 0, limit: 3 });

    expect(results.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('counts the matches', async () => {
    const { core } = await createSeededCore(TAGS);

    expect(await core.search.countResults('tracks', 'tide')).toBe(5);
  });
});

describe('recent searches', () => {
  async function saveSearches(searchTexts: string[]) {
    const { search } = (await createTestCore()).core;
    await Promise.all(searchTexts.map(search.saveRecentSearch));
    return search;
  }

  it('lists a repeated search once, first and in its latest spelling', async () => {
    const search = await saveSearches(['dvorak', 'ana', ' Dvořák ', ' ']);

    expect(await search.listRecentSearches()).toEqual(['Dvořák', 'ana']);
  });

  it('keeps the last ten', async () => {
    const search = await saveSearches([...'abcdefghijkl']);

    expect(await search.listRecentSearches()).toEqual([...'lkjihgfedc']);
  });

  it('deletes only the given searches', async () => {
    const search = await saveSearches(['ana', 'bo']);

    await search.deleteRecentSearches(['bo']);

    expect(await search.listRecentSearches()).toEqual(['ana']);
  });
});
