import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import {
  createTestCore,
  createTestLibrary,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import type { SqlDatabase } from '../../platform';

type TagsByPath = Record<string, Record<string, string | number>>;

const TIDE = { album: 'Tide', artist: 'Ana' };
const TIDE_BY_ANA = { ...TIDE, albumartist: 'Ana' };

function buildFiles(tagsByPath: TagsByPath) {
  return Object.fromEntries(
    Object.entries(tagsByPath).map(([path, tags]) => [path, buildFlacFile(tags, { audio: path })]),
  );
}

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
      'no album title',
      {
        'A/a.flac': { artist: 'Ana' },
        'B/a.flac': { artist: 'Ana', album: ' ' },
        'B/b.flac': { artist: 'Bo', albumartist: 'Ana' },
      },
      ['Unknown Album / Ana / 2', 'Unknown Album / Bo / 1'],
    ],
  ])('groups %s', async (_, tagsByPath, expected) => {
    const { database } = await createTestLibrary(buildFiles(tagsByPath));

    expect(await describeAlbums(database)).toEqual(expected);
  });

  it('takes the disc number from a disc directory', async () => {
    const { core } = await createTestLibrary(
      buildFiles({ 'Suites/CD1/a.flac': TIDE, 'Suites/CD2/b.flac': TIDE }),
    );

    expect(await listTracks(core)).toMatchObject([{ discNo: 1 }, { discNo: 2 }]);
  });

  it('deletes an album whose last track was retagged', async () => {
    const { database, directory, rescanFolder } = await createTestLibrary(
      buildFiles({ 'a.flac': TIDE }),
    );
    await directory.writeFile('a.flac', buildFlacFile({ ...TIDE, album: 'Harbor' }));

    await rescanFolder();

    expect(await describeAlbums(database)).toEqual(['Harbor / Ana / 1']);
  });

  it('keeps the album id when its directory is renamed', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary(
      buildFiles({ 'Old/a.flac': TIDE_BY_ANA }),
    );
    const [{ albumId }] = await listTracks(core);
    await directory.movePath('Old', 'New');

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ albumId }]);
  });
});

describe('a track that joins an existing Unknown Album', () => {
  async function addSecondTrack(file: Buffer) {
    const library = await createTestLibrary(buildFiles({ 'a.flac': { artist: 'Ana' } }));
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
      'a compilation',
      {
        'a.flac': { ...TIDE, compilation: 1 },
        'b.flac': { ...TIDE, artist: 'Bo', compilation: 1 },
      },
      ['Tide / Various Artists / 2'],
    ],
  ])('groups %s', async (_, tagsByPath, expected) => {
    const { core, database } = await createTestCore();
    const directory = await createTestDirectory(buildFiles(tagsByPath));

    await core.scanner.importFiles(Object.keys(tagsByPath).map(directory.pickFile));

    expect(await describeAlbums(database)).toEqual(expected);
  });
});
