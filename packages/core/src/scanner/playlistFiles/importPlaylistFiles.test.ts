import { expect, it } from 'vitest';
import { encodeText } from '../../../../../test/builders/encodeText';
import { createTestCore, createTestLibrary } from '../../../../../test/harness/testCore';
import {
  buildTrackFile,
  pickAndImport,
  readPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';

const MIX = 'D:\\Music\\Ana\\Tide\\02.flac\nD:\\Music\\Gone.flac\nD:\\Music\\Bo\\Harbor\\01.flac';

it('saves a picked playlist without Premium', async () => {
  const { core } = await createTestLibrary(TWO_ALBUMS, { isPremium: false });

  await pickAndImport(core, { 'Mix.m3u': MIX });

  expect(await readPlaylists(core)).toEqual({ Mix: ['Flow', null, 'Dock'] });
});

it('reports how many of its songs were found', async () => {
  const { core } = await createTestLibrary(TWO_ALBUMS);

  expect(await pickAndImport(core, { 'Mix.m3u': MIX })).toMatchObject({
    playlists: [{ name: 'Mix', entryCount: 3, foundCount: 2 }],
    unsupportedPaths: [],
  });
});

it('prefers the songs that were picked with the playlist', async () => {
  const { core } = await createTestCore();
  await pickAndImport(core, { '01.flac': buildTrackFile('Earlier') });

  await pickAndImport(core, { 'Mix.m3u': '01.flac', '01.flac': buildTrackFile('Picked') });

  expect(await readPlaylists(core)).toEqual({ Mix: ['Picked'] });
});

it('reports a playlist that is imported twice as a duplicate', async () => {
  const { core } = await createTestLibrary(TWO_ALBUMS);
  await pickAndImport(core, { 'Mix.m3u': MIX });

  expect(await pickAndImport(core, { 'Mix.m3u': MIX })).toMatchObject({
    playlists: [],
    duplicatePaths: ['Mix.m3u'],
  });
});

it('numbers a playlist whose name is in use', async () => {
  const { core } = await createTestLibrary(TWO_ALBUMS);
  await core.playlists.createPlaylist('mix');

  await pickAndImport(core, { 'Mix.m3u': 'Café.flac' });

  expect(await readPlaylists(core)).toEqual({ mix: [], 'Mix 2': ['Café'] });
});

it('replaces the playlist when the user chooses another language', async () => {
  const { core } = await createTestLibrary({ 'Я.flac': buildTrackFile('Winter') });
  await core.settings.updateSettings({ legacyTagEncoding: 'latin1' });
  const result = await pickAndImport(core, { 'Mix.m3u': encodeText('Я.flac', 'windows-1251') });

  await core.playlists.reimportPlaylist(result.playlists[0], 'windows-1251');

  expect(await readPlaylists(core)).toEqual({ Mix: ['Winter'] });
});

it.each([
  ['playlist_file_empty', () => '#EXTM3U\n'],
  ['playlist_file_unsupported', () => '<?xml version="1.0"?><playlist/>'],
  ['playlist_file_is_streams', () => 'http://radio.test/live'],
  ['playlist_file_too_large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
  ['playlist_file_too_long', () => 'a.mp3\n'.repeat(100_001)],
])('reports %s and imports the other files', async (code, buildContent) => {
  const { core } = await createTestCore();

  const result = await pickAndImport(core, { 'Bad.m3u': buildContent(), 'Good.m3u': 'a.mp3' });

  expect(result).toMatchObject({
    failures: [{ path: 'Bad.m3u', code }],
    playlists: [{ name: 'Good' }],
  });
});
