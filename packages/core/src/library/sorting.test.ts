import { describe, expect, it } from 'vitest';
import { createSeededCore, FIRST_PAGE } from '../../../../test/harness/seededCore';
import { createVersion1Device } from '../../../../test/harness/version1Data';
import { createCore } from '../createCore';
import { DEFAULT_LIST_QUERY, type ListQuery } from './ListQuery';
import { prepareTrackList } from './tracks/trackListRepository';

const TIDE = { albumTitle: 'Tide', albumArtist: 'Ana', artist: 'Ana', year: 2011 };
const WHARF = { albumTitle: 'Wharf', albumArtist: 'Bo', artist: 'Bo', year: 1984 };
const TRACKS = [
  { ...TIDE, title: 'Breeze', trackNo: 1 },
  { ...TIDE, title: 'Anchor', trackNo: 2 },
  { ...WHARF, title: 'Current', trackNo: 1 },
  { ...WHARF, title: 'Dock', trackNo: 2 },
];
const MOST_PLAYED = { sortOrder: 'playCount' } as const;

async function createLibrary(tags = TRACKS) {
  const seeded = await createSeededCore(tags);
  const { library } = seeded.core;
  const listNames = (listRows) => async (query: Partial<ListQuery>) =>
    (await listRows({ ...DEFAULT_LIST_QUERY, ...query }, FIRST_PAGE)).map(
      (row) => row.title ?? row.name,
    );
  const sql = `INSERT INTO trackStats (trackId, playCount) SELECT id, 1 FROM tracks WHERE title = ?
    ON CONFLICT (trackId) DO UPDATE SET playCount = playCount + 1`;
  return {
    ...seeded,
    listTracks: listNames(library.listTracks),
    listAlbums: listNames(library.listAlbums),
    listArtists: listNames(library.listArtists),
    recordPlays: (...titles: string[]) =>
      seeded.database.executeBatch(titles.map((title) => ({ sql, parameters: [title] }))),
  };
}

describe('Most played', () => {
  it('orders tracks by plays, and unplayed ones by title', async () => {
    const { listTracks, recordPlays } = await createLibrary();

    await recordPlays('Breeze', 'Dock', 'Dock');

    expect(await listTracks(MOST_PLAYED)).toEqual(['Dock', 'Breeze', 'Anchor', 'Current']);
  });

  it('orders albums by the sum of their tracks’ plays', async () => {
    const { listAlbums, recordPlays } = await createLibrary();

    await recordPlays('Anchor', 'Current', 'Dock');

    expect(await listAlbums(MOST_PLAYED)).toEqual(['Wharf', 'Tide']);
  });

  it('orders artists by the sum of their tracks’ plays', async () => {
    const { listArtists, recordPlays } = await createLibrary();

    await recordPlays('Anchor', 'Current', 'Dock');

    expect(await listArtists(MOST_PLAYED)).toEqual(['Bo', 'Ana']);
  });

  it('moves plays to the new album of a track', async () => {
    const { listAlbums, recordPlays, updateTrack } = await createLibrary();
    await recordPlays('Anchor');

    await updateTrack('Anchor', "albumId = (SELECT id FROM albums WHERE title = 'Wharf')");

    expect(await listAlbums(MOST_PLAYED)).toEqual(['Wharf', 'Tide']);
  });

  it('does not count the plays of a deleted track', async () => {
    const { database, listAlbums, recordPlays } = await createLibrary();
    await recordPlays('Dock');

    await database.executeBatch([{ sql: "DELETE FROM tracks WHERE title = 'Dock'" }]);

    expect(await listAlbums(MOST_PLAYED)).toEqual(['Tide', 'Wharf']);
  });

  it('counts the plays of version 1', async () => {
    const { services } = await createVersion1Device();
    await createCore(services);
    const database = await services.openDatabase();

    const [{ expected, ...totals }] = await database.query(`SELECT
      (SELECT SUM(playCount) FROM trackStats) AS expected,
      (SELECT SUM(playSortKey) FROM tracks) AS tracks,
      (SELECT SUM(playCount) FROM albums) AS albums,
      (SELECT SUM(playCount) FROM artists) AS artists`);

    expect(totals).toEqual({ tracks: expected, albums: expected, artists: expected });
  });

  it('lists an artist’s played tracks, guest appearances included', async () => {
    const { core, recordPlays } = await createLibrary([
      ...TRACKS,
      { ...WHARF, title: 'Duet', artist: 'Bo; Ana', trackNo: 3 },
    ]);
    await recordPlays('Anchor', 'Duet', 'Duet', 'Dock');

    const { mostPlayedTracks } = await core.library.getArtist('ana');

    expect(mostPlayedTracks.map(({ title }) => title)).toEqual(['Duet', 'Anchor']);
  });
});

describe('a reversed order', () => {
  it('lists titles from Z to A', async () => {
    const { listTracks } = await createLibrary();

    expect(await listTracks({ isReversed: true })).toEqual(['Dock', 'Current', 'Breeze', 'Anchor']);
  });

  it.each(['year', 'artist'])('by %s keeps each album in track order', async (sortOrder) => {
    const { listTracks } = await createLibrary();

    const titles = await listTracks({ sortOrder, isReversed: true });

    expect(titles).toEqual(['Current', 'Dock', 'Breeze', 'Anchor']);
  });

  it.each(['title', 'artist', 'year', 'dateAdded', 'playCount'])(
    'by %s reads an index without sorting',
    async (sortOrder) => {
      const { database } = await createLibrary();
      const query = { ...DEFAULT_LIST_QUERY, sortOrder, isReversed: true };
      const { from, condition, orderTerms } = await prepareTrackList(database, query);

      const plan = await database.query(
        `EXPLAIN QUERY PLAN SELECT 1 FROM ${from} WHERE ${condition.sql} ORDER BY ${orderTerms.join()}`,
      );

      expect(plan).toMatchObject([{ detail: expect.stringContaining('COVERING INDEX') }]);
    },
  );

  it('lists the oldest album first', async () => {
    const { listAlbums } = await createLibrary();

    expect(await listAlbums({ sortOrder: 'year', isReversed: true })).toEqual(['Wharf', 'Tide']);
  });

  it('lists artists from Z to A', async () => {
    const { listArtists } = await createLibrary();

    expect(await listArtists({ isReversed: true })).toEqual(['Bo', 'Ana']);
  });
});

it('omits an artist without an album when isAlbumArtistOnly is true', async () => {
  const { listArtists } = await createLibrary([
    ...TRACKS,
    { ...WHARF, title: 'Visit', artist: 'Cy', trackNo: 3 },
  ]);

  expect(await listArtists({ isAlbumArtistOnly: true })).toEqual(['Ana', 'Bo']);
});
