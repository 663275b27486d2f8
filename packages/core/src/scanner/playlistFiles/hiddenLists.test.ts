import { describe, expect, it } from 'vitest';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import {
  buildTrackFile,
  listPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';

const DISCS = {
  'Suites/CD1/01.flac': buildTrackFile('Prelude', { album: 'Suites' }),
  'Suites/CD2/01.flac': buildTrackFile('Gigue', { album: 'Suites' }),
};

describe('a list of exactly one album’s directory', () => {
  it.each([
    ['beside the songs', 'Ana/Tide/Tide.m3u', '01.wav\n02.wav'],
    ['in the artist’s directory', 'Ana/Tide.m3u', 'Tide/01.flac\nTide/02.flac'],
    ['over two discs', 'Suites/Suites.m3u', 'CD1/01.flac\nCD2/01.flac'],
  ])('is not shown %s', async (_, path, text) => {
    const { core } = await createTestLibrary({ ...TWO_ALBUMS, ...DISCS, [path]: text });

    expect(await listPlaylists(core)).toEqual([]);
  });

  it('disappears when the album’s last song has been copied', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary({
      ...TWO_ALBUMS,
      'Ana/Tide/Tide.m3u': '01.flac\n02.flac\n03.flac',
    });
    await directory.writeFile('Ana/Tide/03.flac', buildTrackFile('Swell'));

    await rescanFolder();

    expect(await listPlaylists(core)).toEqual([]);
  });
});

it.each([
  ['a part of an album', { 'Ana/Tide/Mix.m3u': '01.flac' }],
  ['an album in another order', { 'Ana/Tide/Mix.m3u': '02.flac\n01.flac' }],
  [
    'a directory of several albums',
    {
      'Mix/a.flac': buildTrackFile('A', { album: 'First' }),
      'Mix/b.flac': buildTrackFile('B', { album: 'Second' }),
      'Mix/Mix.m3u': 'a.flac\nb.flac',
    },
  ],
])('shows a list of %s', async (_, files) => {
  const { core } = await createTestLibrary({ ...TWO_ALBUMS, ...files });

  expect(await listPlaylists(core)).toMatchObject([{ name: 'Mix' }]);
});

it.each([
  ['stations', '#EXTINF:-1,Jazz\nhttp://radio.test/live'],
  ['HLS segments', '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n1.ts'],
])('neither shows nor reports a list of %s', async (_, text) => {
  const { scanResult } = await createTestLibrary({ 'a.m3u': text });

  expect(scanResult).toMatchObject({ playlists: [], failures: [], interruption: null });
});

it.each([
  ['playlist_file_empty', () => ''],
  ['playlist_file_unsupported', () => '<html></html>'],
  ['playlist_file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
])('reports %s and scans the rest', async (code, buildContent) => {
  const { scanResult } = await createTestLibrary({ ...TWO_ALBUMS, 'a.m3u': buildContent() });

  expect(scanResult).toMatchObject({
    addedCount: 4,
    failures: [{ path: 'a.m3u', code }],
    interruption: null,
  });
});
