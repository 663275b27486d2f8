import { describe, expect, it } from 'vitest';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';
import {
  createTestCore,
  createTestLibrary,
  findTrack,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  buildTrackFile,
  listPlaylists,
  pickAndImport,
  readPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';
import {
  createConnectedServer,
  createLocation,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { createStationReference, createTrackReference } from '../../context';

function findReferences(core, titles) {
  return Promise.all(
    titles.map(async (title) => createTrackReference((await findTrack(core, title)).id)),
  );
}

async function exportTitles(core, titles, name = 'Mix') {
  const playlistId = await core.playlists.createPlaylist(name, await findReferences(core, titles));
  return core.playlists.exportPlaylist(playlistId, name);
}

/** Exports and deletes the only playlist, then imports the file. */
async function exportAndImport(core) {
  const [{ id, name }] = await listPlaylists(core);
  const text = await core.playlists.exportPlaylist(id, name);
  await core.playlists.deletePlaylist(id);
  await pickAndImport(core, { 'export.m3u8': text });
}

describe('an exported playlist', () => {
  it('is extended M3U with paths from the library root', async () => {
    const { core } = await createTestLibrary(TWO_ALBUMS);

    expect(await exportTitles(core, ['Café', 'Ebb'])).toBe(
      '#EXTM3U\n#PLAYLIST:Mix\n' +
        '#EXTINF:180,Bo - Café\nBo/Harbor/Café.flac\n' +
        '#EXTINF:180,Ana - Ebb\nAna/Tide/01.flac\n',
    );
  });

  it('has paths from the server directory that was added', async () => {
    const { core, serverId } = await createConnectedServer(TWO_ALBUMS);
    await core.roots.addServerDirectory(serverId, createLocation('Ana'));

    expect(await exportTitles(core, ['Ebb'])).toContain('\nTide/01.flac\n');
  });

  it('names a song by its file in the root that has the most of the playlist', async () => {
    const { core } = await createRemoteLibrary(TWO_ALBUMS);
    await core.roots.addFolder(await createTestDirectory({ 'Ebb.flac': buildTrackFile('Ebb') }));

    expect(await exportTitles(core, ['Ebb', 'Dock'])).toContain('\nAna/Tide/01.flac\n');
  });

  it('keeps a name and a title with a line break on one line each', async () => {
    const { core } = await createTestLibrary({
      'a.flac': buildTrackFile('Ebb', { artist: 'Ana\nb.flac' }),
    });

    expect(await exportTitles(core, ['Ebb'], '#1\r\nc.flac')).toBe(
      '#EXTM3U\n#PLAYLIST:#1 c.flac\n#EXTINF:180,Ana b.flac - Ebb\na.flac\n',
    );
  });

  it('is not shown again when it is saved into the library', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary(TWO_ALBUMS);
    await directory.writeFile('Mix.m3u8', await exportTitles(core, ['Dock', 'Ebb']));

    await rescanFolder();

    expect(await listPlaylists(core)).toHaveLength(1);
  });
});

describe('an export imports back unchanged', () => {
  it.each([
    '#1 Hits/a.flac',
    ' a.flac',
    'a\nb 100%.flac',
    'a%20b.flac',
    'AC\\DC.flac',
    'File1=a.flac',
    'C:/a.flac',
  ])('with the path %j', async (path) => {
    const { core } = await createTestLibrary({
      [path]: buildTrackFile('Ebb'),
      'a.flac': buildTrackFile('Ebb', { album: 'Other' }),
    });
    const track = (await listTracks(core)).find((candidate) => candidate.path === path);
    await core.playlists.createPlaylist('Mix', [createTrackReference(track.id)]);

    await exportAndImport(core);

    const [{ id }] = await listPlaylists(core);
    expect(await core.playlists.listReferences(id, FIRST_PAGE)).toMatchObject([
      { itemId: track.id },
    ]);
  });

  it('with its name, a repeated song, an imported song, an unresolved entry and a station', async () => {
    const { core } = await createTestLibrary(TWO_ALBUMS, { isPremium: true });
    const { playlists } = await pickAndImport(core, {
      '01.flac': buildTrackFile('Wren'),
      '#1 Mix.m3u': 'Tide/01.flac\nGone.flac\n01.flac\nTide/01.flac',
    });
    const station = await core.radio.addStation(
      { name: 'Jazz', url: 'http://radio.invalid/live' },
      { skipsProbe: true },
    );
    await core.playlists.addItems(playlists[0].playlistId, [createStationReference(station.id)]);

    await exportAndImport(core);

    expect(await readPlaylists(core)).toEqual({ '#1 Mix': ['Ebb', null, 'Wren', 'Ebb', 'Jazz'] });
  });
});

describe('an exported station with a password', () => {
  const STATION_URL = 'http://ana:s3cret@radio.invalid/live';

  async function createStationPlaylist() {
    const { core, database } = await createTestCore({ isPremium: true });
    const station = await core.radio.addStation(
      { name: 'Jazz', url: STATION_URL },
      { skipsProbe: true },
    );
    const playlistId = await core.playlists.createPlaylist('Mix', [
      createStationReference(station.id),
    ]);
    return { core, database, playlistId };
  }

  it('imports back as the same station', async () => {
    const { core } = await createStationPlaylist();

    await exportAndImport(core);

    expect(await readPlaylists(core)).toEqual({ Mix: ['Jazz'] });
  });

  it('omits a password that version 1 stored in its URL', async () => {
    const { core, database, playlistId } = await createStationPlaylist();
    await database.executeBatch([
      { sql: 'UPDATE stations SET url = ?', parameters: [STATION_URL] },
    ]);

    expect(await core.playlists.exportPlaylist(playlistId, 'Mix')).toContain(
      '\nhttp://ana@radio.invalid/live\n',
    );
  });
});

it('exports Favorites', async () => {
  const { core } = await createTestLibrary(TWO_ALBUMS);
  await core.items.setFavorite(await findReferences(core, ['Flow']), true);

  expect(await core.playlists.exportFavorites('Favorites')).toBe(
    '#EXTM3U\n#PLAYLIST:Favorites\n#EXTINF:180,Ana - Flow\nAna/Tide/02.flac\n',
  );
});
