import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import {
  buildTaggedFiles,
  createTaggedLibrary,
  importFileTree,
  listLibraryAlbums,
  type TagsByPath,
} from '../../../../../test/harness/taggedLibrary';
import {
  createTestCore,
  createTestLibrary,
  listTracks,
} from '../../../../../test/harness/testCore';
import type { SqlDatabase } from '../../platform';

const TIDE = { album: 'Tide', artist: 'Ana' };
const TIDE_BY_ANA = { ...TIDE, albumartist: 'Ana' };

/** Returns "title / album artist / track count" for each album. */
async function describeAlbums(database: SqlDatabase) {
  const rows = await database.query<{ description: string }>(
    `SELECT title || ' / ' || albumArtist || ' / ' || (SELECT COUNT(*) FROM tracks WHERE albumId = albums.id)
       AS description
     FROM albums ORDER BY description`,
  );
  return rows.map((row) => row.description);
}

describe('albums of a folder', () => {
  it.each<[string, TagsByPath, string[]]>([
    [
      'different artists in one directory',
      { 'a.flac': { album: 'Harbor', artist: 'Ana' }, 'b.flac': { album: 'Harbor', artist: 'Bo' } },
      ['Harbor / Various Artists / 2'],
    ],
    [
      'one title in two directories without an album artist',
      { 'A/a.flac': { album: 'Hits', artist: 'Ana' }, 'B/a.flac': { album: 'Hits', artist: 'Bo' } },
      ['Hits / Ana / 1', 'Hits / Bo / 1'],
    ],
    [
      'a guest on an album with an album artist',
      { 'a.flac': TIDE_BY_ANA, 'b.flac': { ...TIDE_BY_ANA, artist: 'Bo' } },
      ['Tide / Ana / 2'],
    ],
    [
      'titles that differ in case and spacing',
      { 'a.flac': TIDE_BY_ANA, 'b.flac': { ...TIDE_BY_ANA, album: ' tide ' } },
      ['Tide / Ana / 2'],
    ],
    [
      'one album spread over two directories',
      {
        'A/a.flac': { ...TIDE_BY_ANA, tracknumber: 1 },
        'B/b.flac': { ...TIDE_BY_ANA, tracknumber: 2 },
      },
      ['Tide / Ana / 2'],
    ],
    [
      'two editions with colliding track numbers',
      {
        'Tide (1984)/01.flac': { ...TIDE_BY_ANA, tracknumber: 1 },
        'Tide (2011)/01.flac': { ...TIDE_BY_ANA, tracknumber: 1 },
      },
      ['Tide / Ana / 1', 'Tide / Ana / 1'],
    ],
    [
      'two editions whose file names collide',
      { 'Tide (1984)/01.flac': TIDE_BY_ANA, 'Tide (2011)/01.flac': TIDE_BY_ANA },
      ['Tide / Ana / 1', 'Tide / Ana / 1'],
    ],
    [
      'disc directories',
      {
        'Tide/CD1/01.flac': { ...TIDE, tracknumber: 1 },
        'Tide/Disc 2/01.flac': { ...TIDE, tracknumber: 1 },
      },
      ['Tide / Ana / 2'],
    ],
    [
      'sibling directories that end in a disc label',
      {
        'Live Set CD1/01.flac': { ...TIDE, tracknumber: 1 },
        'Live Set CD2/01.flac': { ...TIDE, artist: 'Bo', tracknumber: 1 },
      },
      ['Tide / Various Artists / 2'],
    ],
    [
      'album titles that end in a disc label',
      {
        'a.flac': { ...TIDE, album: 'Tide (Disc 1)', tracknumber: 1 },
        'b.flac': { ...TIDE, album: 'Tide (Disc 2)', tracknumber: 1 },
      },
      ['Tide / Ana / 2'],
    ],
    [
      'a track that lacks the album artist',
      { 'a.flac': { ...TIDE, artist: 'Bo' }, 'b.flac': TIDE_BY_ANA },
      ['Tide / Ana / 2'],
    ],
    [
      'a track with a featured artist',
      { 'a.flac': { ...TIDE, artist: 'Ana feat. Bo' }, 'b.flac': TIDE },
      ['Tide / Ana / 2'],
    ],
    [
      'a track that was moved to another directory',
      { 'Tide/a.flac': { ...TIDE, tracknumber: 1 }, 'Best/b.flac': { ...TIDE, tracknumber: 2 } },
      ['Tide / Ana / 2'],
    ],
    [
      'a flagged compilation that is filed by artist',
      {
        'Ana/Tide/a.flac': { ...TIDE, compilation: 1, tracknumber: 1 },
        'Bo/Tide/b.flac': { ...TIDE, artist: 'Bo', compilation: 1, tracknumber: 2 },
      },
      ['Tide / Various Artists / 2'],
    ],
    [
      'two artists in one directory who are each numbered from 1',
      {
        'a1.flac': { ...TIDE, tracknumber: 1 },
        'a2.flac': { ...TIDE, tracknumber: 2 },
        'b1.flac': { ...TIDE, artist: 'Bo', tracknumber: 1 },
      },
      ['Tide / Ana / 2', 'Tide / Bo / 1'],
    ],
    [
      'two such artists whose tracks have their own years',
      {
        '1a.flac': { ...TIDE, tracknumber: 2, date: 1990 },
        '2b.flac': { ...TIDE, artist: 'Bo', tracknumber: 1, date: 1991 },
        '3a.flac': { ...TIDE, tracknumber: 1, date: 1992 },
        '4b.flac': { ...TIDE, artist: 'Bo', tracknumber: 2, date: 1993 },
      },
      ['Tide / Ana / 2', 'Tide / Bo / 2'],
    ],
    [
      'two years in one directory that are each numbered from 1',
      {
        'a.flac': { ...TIDE, tracknumber: 1, date: 1984 },
        'b.flac': { ...TIDE, tracknumber: 1, date: 2011 },
      },
      ['Tide / Ana / 1', 'Tide / Ana / 1'],
    ],
    [
      'tracks of different years',
      {
        'a.flac': { ...TIDE, tracknumber: 1, date: 1984 },
        'b.flac': { ...TIDE, tracknumber: 2, date: 2011 },
      },
      ['Tide / Ana / 2'],
    ],
    [
      'a blank album artist',
      { 'a.flac': { ...TIDE, albumartist: ' ' }, 'b.flac': TIDE_BY_ANA },
      ['Tide / Ana / 2'],
    ],
    [
      'no album title',
      {
        'A/a.flac': { artist: 'Ana' },
        'B/a.flac': { artist: 'Ana', album: ' ' },
        'B/b.flac': { artist: 'Bo', albumartist: 'Ana' },
      },
      ['Unknown Album / Ana / 2', 'Unknown Album / Bo / 1'],
    ],
  ])('groups %s', async (_, tagsByPath, expected) => {
    const { database } = await createTestLibrary(buildTaggedFiles(tagsByPath));

    expect(await describeAlbums(database)).toEqual(expected);
  });

  it.each([
    ['Suites/CD1', 'Suites/CD2'],
    ['Live Set CD1', 'Live Set CD2'],
    ['Tide', 'Tide (Disc 2)'],
  ])('takes two discs from the directories %s and %s', async (firstPath, secondPath) => {
    const { core } = await createTaggedLibrary({
      [`${firstPath}/a.flac`]: TIDE,
      [`${secondPath}/a.flac`]: TIDE,
    });
    const [{ id }] = await listLibraryAlbums(core);

    expect((await core.library.getAlbum(id)).discs).toMatchObject([{ discNo: 1 }, { discNo: 2 }]);
  });

  it.each(['CD 80s Hits', 'ABCD 1', 'Disco 2'])(
    'takes no disc from the directory %s',
    async (path) => {
      const { core } = await createTaggedLibrary({ [`${path}/a.flac`]: TIDE });

      expect(await listTracks(core)).toMatchObject([{ discNo: null }]);
    },
  );

  it('keeps the album id when another edition arrives', async () => {
    const tags = { ...TIDE, tracknumber: 1 };
    const { core, directory, rescanFolder } = await createTaggedLibrary({ 'Tide/a.flac': tags });
    const [{ id, albumId }] = await listTracks(core);
    await directory.writeFile('Deluxe/a.flac', buildFlacFile(tags, { audio: 'remaster' }));
    await directory.writeFile('Deluxe/b.flac', buildFlacFile({ ...TIDE, tracknumber: 2 }));

    await rescanFolder();

    expect(await core.library.getTrack(id)).toMatchObject({ albumId });
  });

  it('restores the artist, year and cover when a stray track is retagged out', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary({
      'b.flac': buildFlacFile({ ...TIDE, date: 1984 }, { cover: await buildImage('red') }),
    });
    const [album] = await listLibraryAlbums(core);
    const stray = { audio: 'stray', cover: await buildImage('blue') };
    await directory.writeFile(
      'a.flac',
      buildFlacFile({ ...TIDE, artist: 'Bo', date: 2011 }, stray),
    );
    await rescanFolder();
    await directory.writeFile('a.flac', buildFlacFile({ album: 'Wren', artist: 'Bo' }, stray));

    await rescanFolder();

    expect(await listLibraryAlbums(core)).toContainEqual(album);
  });

  it('deletes an album whose last track was retagged', async () => {
    const { database, directory, rescanFolder } = await createTestLibrary(
      buildTaggedFiles({ 'a.flac': TIDE }),
    );
    await directory.writeFile('a.flac', buildFlacFile({ ...TIDE, album: 'Harbor' }));

    await rescanFolder();

    expect(await describeAlbums(database)).toEqual(['Harbor / Ana / 1']);
  });

  it('keeps the album id when its directory is renamed', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary(
      buildTaggedFiles({ 'Old/a.flac': TIDE_BY_ANA }),
    );
    const [{ albumId }] = await listTracks(core);
    await directory.movePath('Old', 'New');

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ albumId }]);
  });
});

describe('a track that joins an existing Unknown Album', () => {
  async function addSecondTrack(file: Buffer) {
    const library = await createTestLibrary(buildTaggedFiles({ 'a.flac': { artist: 'Ana' } }));
    await library.directory.writeFile('b.flac', file);
    await library.rescanFolder();
    return library.database;
  }

  it('is counted in it', async () => {
    const database = await addSecondTrack(buildFlacFile({ artist: 'Ana' }));

    expect(await describeAlbums(database)).toEqual(['Unknown Album / Ana / 2']);
  });

  it('gives it its first year', async () => {
    const database = await addSecondTrack(buildFlacFile({ artist: 'Ana', date: 1999 }));

    expect(await database.query('SELECT year FROM albums')).toEqual([{ year: 1999 }]);
  });

  it('gives it its first cover', async () => {
    const cover = await buildImage('red');

    const database = await addSecondTrack(buildFlacFile({ artist: 'Ana' }, { cover }));

    expect(await database.query('SELECT artworkPath FROM albums')).toEqual([
      { artworkPath: expect.any(String) },
    ]);
  });
});

describe('albums of imported files', () => {
  it.each<[string, TagsByPath, string[]]>([
    [
      'one artist without an album artist',
      { 'a.flac': TIDE, 'b.flac': TIDE, 'c.flac': TIDE },
      ['Tide / Ana / 3'],
    ],
    [
      'one title by two artists',
      { 'a.flac': TIDE, 'b.flac': { ...TIDE, artist: 'Bo' } },
      ['Tide / Various Artists / 2'],
    ],
    [
      'one title of two years',
      {
        'a.flac': { ...TIDE, tracknumber: 1, date: 1994 },
        'b.flac': { ...TIDE, tracknumber: 1, date: 2001 },
      },
      ['Tide / Ana / 1', 'Tide / Ana / 1'],
    ],
    [
      'a compilation',
      {
        'a.flac': { ...TIDE, compilation: 1 },
        'b.flac': { ...TIDE, artist: 'Bo', compilation: 1 },
      },
      ['Tide / Various Artists / 2'],
    ],
  ])('groups %s', async (_, tagsByPath, expected) => {
    const { core, database } = await createTestCore();

    await importFileTree(core, buildTaggedFiles(tagsByPath));

    expect(await describeAlbums(database)).toEqual(expected);
  });
});
