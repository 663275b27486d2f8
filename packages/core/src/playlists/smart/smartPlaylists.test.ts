import { describe, expect, it } from 'vitest';
import {
  createSeededCore,
  FIRST_PAGE,
  getItemTitles,
} from '../../../../../test/harness/seededCore';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { buildTrackFile, TWO_ALBUMS } from '../../../../../test/harness/testPlaylists';
import { buildKeptTrackQuery } from '../playlistRepository';

const ALL_SONGS = { match: 'all', conditions: [], order: 'title', shuffleSeed: 1, limit: null };
const IS_JAZZ = { field: 'genre', operator: 'is', names: ['Jazz'] };
const IS_FAVORITE = { field: 'favorite', operator: 'is' };

function getTimeDaysAgo(dayCount) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

async function listMatchTitles(core, rules, range = FIRST_PAGE) {
  return getItemTitles(core, await core.playlists.listMatches({ ...ALL_SONGS, ...rules }, range));
}

/** D has no tags but its title, and was never played. */
async function createSmartLibrary() {
  const library = await createSeededCore([
    { title: 'A', artist: 'Ana', albumTitle: 'Z', genres: ['Jazz'], year: 1985, format: 'FLAC' },
    {
      title: 'B',
      artist: 'Bo feat. Ana',
      albumTitle: 'Y',
      genres: ['Acid Jazz', 'Soul'],
      year: 1999,
      format: 'MP3',
    },
    {
      title: 'C',
      artist: 'Cy',
      albumTitle: 'X',
      genres: ['Jazz'],
      composers: ['Dvořák'],
      year: 2010,
      format: 'MP3',
    },
    { title: 'D', format: 'Opus' },
  ]);
  const { database, itemsByTitle, updateTrack } = library;
  await updateTrack('A', `isFavorite = 1, addedAt = '${getTimeDaysAgo(400)}'`);
  await updateTrack(
    'B',
    `isFavorite = 1, addedAt = '${getTimeDaysAgo(20)}', sourceType = 'webdav'`,
  );
  await database.executeBatch([
    {
      sql: 'INSERT INTO trackStats (trackId, playCount, lastPlayedAt) VALUES (?, 12, ?), (?, 3, ?)',
      parameters: [
        itemsByTitle.C.itemId,
        getTimeDaysAgo(90),
        itemsByTitle.A.itemId,
        getTimeDaysAgo(2),
      ],
    },
  ]);
  return library;
}

describe('a condition', () => {
  it.each([
    ['artist', 'is', { names: ['ANA'] }, 'AB'],
    ['artist', 'isNot', { names: ['Ana', 'Cy'] }, 'D'],
    ['artist', 'is', { names: [`'); DROP TABLE tracks; --`] }, ''],
    ['genre', 'is', { names: ['Jazz'] }, 'AC'],
    ['genre', 'is', { names: ['Jazz', 'Soul'] }, 'ABC'],
    ['genre', 'contains', { text: 'jazz' }, 'ABC'],
    ['genre', 'contains', { text: '%' }, ''],
    ['genre', 'doesNotContain', { text: 'acid' }, 'ACD'],
    ['composer', 'contains', { text: 'dvorak' }, 'C'],
    ['composer', 'is', { names: ['Ana'] }, ''],
    ['year', 'is', { value: 1999 }, 'B'],
    ['year', 'isNot', { value: 1999 }, 'ACD'],
    ['year', 'isLessThan', { value: 1999 }, 'A'],
    ['year', 'isGreaterThan', { value: 1999 }, 'C'],
    ['year', 'isBetween', { value: 1999, secondValue: 1985 }, 'AB'],
    ['format', 'is', { names: ['FLAC', 'Opus'] }, 'AD'],
    ['dateAdded', 'isInLast', { value: 2, unit: 'week' }, 'CD'],
    ['dateAdded', 'isNotInLast', { value: 1, unit: 'year' }, 'A'],
    ['dateAdded', 'isInLast', { value: 99_999, unit: 'year' }, 'ABCD'],
    ['playCount', 'is', { value: 0 }, 'BD'],
    ['playCount', 'isGreaterThan', { value: 3 }, 'C'],
    ['lastPlayed', 'isInLast', { value: 3, unit: 'day' }, 'A'],
    ['lastPlayed', 'isNotInLast', { value: 1, unit: 'month' }, 'BCD'],
    ['favorite', 'is', {}, 'AB'],
    ['favorite', 'isNot', {}, 'CD'],
    ['onDevice', 'is', {}, 'ACD'],
    ['onDevice', 'isNot', {}, 'B'],
  ])('%s %s %j matches %j', async (field, operator, values, expectedTitles) => {
    const { core } = await createSmartLibrary();

    expect(await listMatchTitles(core, { conditions: [{ field, operator, ...values }] })).toEqual([
      ...expectedTitles,
    ]);
  });

  it.each([
    ['all', 'A'],
    ['any', 'ABC'],
  ])('combined by %s gives %s', async (match, expectedTitles) => {
    const { core } = await createSmartLibrary();

    expect(await listMatchTitles(core, { match, conditions: [IS_JAZZ, IS_FAVORITE] })).toEqual([
      ...expectedTitles,
    ]);
  });
});

describe('a directory condition', () => {
  const FILES = {
    ...TWO_ALBUMS,
    'Anabel/a.flac': buildTrackFile('Sibling'),
    'Old/Ana/a.flac': buildTrackFile('Nested'),
  };

  function createRules(sourceId) {
    const directory = { sourceId, sourceName: 'Music', path: 'Ana' };
    return { conditions: [{ field: 'directory', operator: 'is', directory }] };
  }

  it('matches the directory and its descendants', async () => {
    const { core, folderId } = await createTestLibrary(FILES);

    expect(await listMatchTitles(core, createRules(folderId))).toEqual(['Ebb', 'Flow']);
  });

  it('matches its path at any depth when its source is gone', async () => {
    const { core } = await createTestLibrary(FILES);

    expect(await listMatchTitles(core, createRules('other-phone'))).toEqual([
      'Ebb',
      'Flow',
      'Nested',
    ]);
  });
});

describe('the order', () => {
  it.each([
    ['artist', 'ABCD'],
    ['album', 'DCBA'],
    ['newestYear', 'CBAD'],
    ['oldestYear', 'ABCD'],
    ['recentlyAdded', 'DCBA'],
    ['mostPlayed', 'CABD'],
    ['leastPlayed', 'BDAC'],
    ['recentlyPlayed', 'ACBD'],
    ['leastRecentlyPlayed', 'BDCA'],
  ])('%s gives %s', async (order, expectedTitles) => {
    const { core } = await createSmartLibrary();

    expect(await listMatchTitles(core, { order })).toEqual([...expectedTitles]);
  });

  it('random is the same for one seed', async () => {
    const { core } = await createSeededCore([...'ABCDEFGH'].map((title) => ({ title })));
    const shuffleTitles = (shuffleSeed) => listMatchTitles(core, { order: 'random', shuffleSeed });

    const titles = await shuffleTitles(123_456_789);

    expect(await shuffleTitles(123_456_789)).toEqual(titles);
  });

  it('random differs for another seed', async () => {
    const { core } = await createSeededCore([...'ABCDEFGH'].map((title) => ({ title })));
    const shuffleTitles = (shuffleSeed) => listMatchTitles(core, { order: 'random', shuffleSeed });

    const titles = await shuffleTitles(123_456_789);

    expect(await shuffleTitles(2_147_483_000)).not.toEqual(titles);
  });

  it('applies before the limit, which also ends a later page', async () => {
    const { core } = await createSmartLibrary();

    expect(
      await listMatchTitles(core, { order: 'mostPlayed', limit: 2 }, { offset: 1, limit: 60 }),
    ).toEqual(['A']);
  });
});

describe('a saved smart playlist', () => {
  it('follows the library', async () => {
    const { core, itemsByTitle } = await createSmartLibrary();
    const playlistId = await core.playlists.createSmartPlaylist('Loved', {
      ...ALL_SONGS,
      conditions: [IS_FAVORITE],
    });

    await core.items.setFavorite([itemsByTitle.D], true);

    expect(
      await getItemTitles(core, await core.playlists.listReferences(playlistId, FIRST_PAGE)),
    ).toEqual([...'ABD']);
  });

  it('counts no more songs than its limit', async () => {
    const { core } = await createSmartLibrary();
    const playlistId = await core.playlists.createSmartPlaylist('All', ALL_SONGS);

    await core.playlists.updateSmartPlaylist(playlistId, 'Three', { ...ALL_SONGS, limit: 3 });

    expect(await core.playlists.getPlaylist(playlistId)).toMatchObject({
      name: 'Three',
      itemCount: 3,
    });
  });

  it('omits a missing song', async () => {
    const { core, updateTrack } = await createSmartLibrary();
    const playlistId = await core.playlists.createSmartPlaylist('All', ALL_SONGS);

    await updateTrack('A', 'missing = 1');

    expect(await core.playlists.getTotals(playlistId)).toMatchObject({ trackCount: 3 });
  });

  it('exports its current songs', async () => {
    const { core } = await createTestLibrary(TWO_ALBUMS);
    const playlistId = await core.playlists.createSmartPlaylist('One', { ...ALL_SONGS, limit: 1 });

    expect(await core.playlists.exportPlaylist(playlistId, 'One')).toBe(
      '#EXTM3U\n#PLAYLIST:One\n#EXTINF:180,Bo - Café\nBo/Harbor/Café.flac\n',
    );
  });

  it('of songs that are not on the phone still keeps a song after its download', async () => {
    const { core, database, itemsByTitle, updateTrack } = await createSmartLibrary();
    const playlistId = await core.playlists.createSmartPlaylist('Remote', {
      ...ALL_SONGS,
      conditions: [{ field: 'onDevice', operator: 'isNot' }],
    });
    await updateTrack('B', "localCopyPath = 'downloads/b.mp3'");

    const { sql, parameters } = await buildKeptTrackQuery(database, playlistId);

    expect(await database.query(sql, parameters)).toEqual([{ trackId: itemsByTitle.B.itemId }]);
  });

  it.each([{ limit: 0 }, { order: 'title; --' }, { conditions: [{ ...IS_JAZZ, names: [] }] }])(
    'is rejected with %j',
    async (overrides) => {
      const { core } = await createSeededCore([]);

      await expect(
        core.playlists.createSmartPlaylist('Bad', { ...ALL_SONGS, ...overrides }),
      ).rejects.toMatchObject({ code: 'smart_rules_invalid' });
    },
  );
});

it.each([
  ['artist', ['Ana', 'Bo', 'Cy', 'Unknown Artist']],
  ['genre', ['Acid Jazz', 'Jazz', 'Soul']],
  ['composer', ['Dvořák']],
  ['format', ['FLAC', 'MP3', 'Opus']],
])('offers the library’s values of %s', async (field, expectedNames) => {
  const { core } = await createSmartLibrary();

  expect((await core.playlists.listNameChoices(field)).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
