import { describe, expect, it } from 'vitest';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';
import {
  buildTaggedFiles,
  createTaggedLibrary,
  importFileTree,
  listLibraryAlbums,
  listLibraryArtistNames,
  type TagsByPath,
} from '../../../../../test/harness/taggedLibrary';
import { createTestCore, listTitles } from '../../../../../test/harness/testCore';
import { DEFAULT_LIST_QUERY } from '../../library';

const TIDE = { album: 'Tide', artist: 'Ana' };

describe('the order of an album', () => {
  it.each<[string, TagsByPath, string[]]>([
    [
      'record sides',
      {
        'a.flac': { ...TIDE, tracknumber: 'B1' },
        'b.flac': { ...TIDE, tracknumber: 'A2' },
        'c.flac': { ...TIDE, tracknumber: 'A1' },
      },
      ['c.flac', 'b.flac', 'a.flac'],
    ],
    [
      'paths, not titles, without track numbers',
      { '01 Zebra.flac': { ...TIDE, title: 'Zebra' }, '02 Yak.flac': { ...TIDE, title: 'Yak' } },
      ['01 Zebra.flac', '02 Yak.flac'],
    ],
    ['the value of a number in a path', { '10.flac': TIDE, '9.flac': TIDE }, ['9.flac', '10.flac']],
    [
      'the directories of untagged files',
      { 'B/01.flac': {}, 'A/02.flac': {}, 'A/01.flac': {} },
      ['A/01.flac', 'A/02.flac', 'B/01.flac'],
    ],
  ])('follows %s', async (_, tagsByPath, expectedPaths) => {
    const { core } = await createTaggedLibrary(tagsByPath);
    const [album] = await listLibraryAlbums(core);

    const summaries = await core.library.listAlbumTracks(album.id, FIRST_PAGE);

    const tracks = await Promise.all(summaries.map(({ id }) => core.library.getTrack(id)));
    expect(tracks.map(({ path }) => path)).toEqual(expectedPaths);
  });

  it('holds when its import is sorted by date added', async () => {
    const { core } = await createTestCore();
    await importFileTree(
      core,
      buildTaggedFiles({
        'c.flac': { ...TIDE, tracknumber: 1 },
        'b.flac': { ...TIDE, tracknumber: 2 },
        'a.flac': { ...TIDE, tracknumber: 3 },
      }),
    );

    const tracks = await core.library.listTracks(
      { ...DEFAULT_LIST_QUERY, sortOrder: 'dateAdded' },
      FIRST_PAGE,
    );

    expect(tracks.map(({ trackNo }) => trackNo)).toEqual([1, 2, 3]);
  });
});

describe('a sort tag', () => {
  it('orders a title', async () => {
    const { core } = await createTaggedLibrary({
      'a.flac': { title: '7 Seas', titlesort: 'Seven Seas' },
      'b.flac': { title: 'Fern' },
    });

    expect(await listTitles(core)).toEqual(['Fern', '7 Seas']);
  });

  it('orders an album', async () => {
    const { core } = await createTaggedLibrary({
      'a.flac': { album: '7 Seas', albumsort: 'Seven Seas' },
      'b.flac': { album: 'Fern' },
    });

    expect(await listLibraryAlbums(core)).toMatchObject([{ title: 'Fern' }, { title: '7 Seas' }]);
  });

  it('on one track orders the artist', async () => {
    const { core } = await createTaggedLibrary({
      'a.flac': { artist: 'Ana Marlow' },
      'b.flac': { artist: 'Ana Marlow', artistsort: 'Marlow, Ana' },
      'c.flac': { artist: 'Bo' },
    });

    expect(await listLibraryArtistNames(core)).toEqual(['Bo', 'Ana Marlow']);
  });

  it('gives way to pinyin when it is absent', async () => {
    const { core } = await createTaggedLibrary({
      'a.flac': { artist: 'Dee' },
      'b.flac': { artist: '春天' },
      'c.flac': { artist: 'Bo' },
    });

    expect(await listLibraryArtistNames(core)).toEqual(['Bo', '春天', 'Dee']);
  });
});

describe('the search key', () => {
  const WREN = { title: 'Wren', artist: 'Cy', album: 'Canopy' };

  it.each([
    ['dont stop', { title: "Don't Stop" }],
    ['onoff', { ...WREN, artist: 'On/Off' }],
    ['tnt', { title: 'T.N.T.' }],
    ['t.n.t.', { title: 'TNT' }],
    ['ana and bo', { ...WREN, artist: 'Ana & Bo' }],
    ['ana & bo', { ...WREN, artist: 'Ana and Bo' }],
    ['Ana - Tide', { title: 'Tide', artist: 'Ana' }],
    ['ΟΔΥΣ', { title: 'Οδυσσέας' }],
    ['chuntian', { title: '北方的春天' }],
    ['marlow', { ...WREN, artists: ['Cy', 'Ana Marlow'] }],
    ['dvorak', { ...WREN, composer: 'Dvořák' }],
    ['jazz', { ...WREN, genre: 'Folk; Jazz' }],
    ['rehearsals', {}],
  ])('lets %j find the file with the tags %j', async (searchText, tags) => {
    const { core } = await createTaggedLibrary({
      'Rehearsals/a.flac': { ...tags, tracknumber: 1 },
      'Rehearsals/b.flac': WREN,
    });

    const tracks = await core.library.listTracks({ ...DEFAULT_LIST_QUERY, searchText }, FIRST_PAGE);

    expect(tracks).toMatchObject([{ trackNo: 1 }]);
  });
});
