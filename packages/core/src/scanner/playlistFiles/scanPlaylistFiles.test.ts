import { describe, expect, it, vi } from 'vitest';
import { buildWebDavReply } from '../../../../../dev/webdav/webDavResponses';
import { createMemoryTree } from '../../../../../test/memoryTree.fake';
import { encodeText } from '../../../../../test/builders/encodeText';
import { createTestCore, createTestLibrary, findTrack } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  buildTrackFile,
  listPlaylists,
  pickAndImport,
  readPlaylists,
  TWO_ALBUMS,
} from '../../../../../test/harness/testPlaylists';
import { createRemoteLibrary } from '../../../../../test/harness/testServer';
import { replyWithStatus } from '../../../../../test/webdav.fake';
import { createTrackReference } from '../../context';

const MIX_PATH = 'Lists/Mix.m3u';
const MIX = '../Bo/Harbor/01.flac\n../Ana/Tide/02.flac\n';
const MIX_TITLES = ['Dock', 'Flow'];

async function createLibraryWithMix(text = MIX) {
  const library = await createTestLibrary({ ...TWO_ALBUMS, [MIX_PATH]: text });
  const [playlist] = await listPlaylists(library.core);
  const entryIds = await library.core.playlists.listEntryIds(playlist?.id ?? '');
  return { ...library, playlistId: playlist?.id, entryIds };
}

describe('a playlist file in a folder', () => {
  it.each([
    ['Mix.m3u8', MIX],
    ['Mix.PLS', '[playlist]\nFile1=Bo/Harbor/01.flac\nFile2=Ana/Tide/02.flac'],
    ['export-17.m3u', `#PLAYLIST:Mix\n${MIX}`],
  ])('named %s appears as a playlist', async (path, text) => {
    const { core } = await createTestLibrary({ ...TWO_ALBUMS, [path]: text });

    expect(await readPlaylists(core)).toEqual({ Mix: MIX_TITLES });
  });

  it('is reported with the number of songs found', async () => {
    const { scanResult } = await createLibraryWithMix(`${MIX}Gone.flac`);

    expect(scanResult.playlists).toMatchObject([{ name: 'Mix', entryCount: 3, foundCount: 2 }]);
  });

  it('keeps a song that it lists twice', async () => {
    const { core } = await createLibraryWithMix(MIX + MIX);

    expect(await readPlaylists(core)).toEqual({ Mix: [...MIX_TITLES, ...MIX_TITLES] });
  });

  it('can start with a heading', async () => {
    const { core } = await createLibraryWithMix(`Songs for the road\n\n${MIX}`);

    expect(await readPlaylists(core)).toEqual({ Mix: MIX_TITLES });
  });

  it('is neither read nor written by an unchanged rescan', async () => {
    const { fakes, database, rescanFolder } = await createLibraryWithMix(`${MIX}Gone.flac`);
    const readRange = vi.spyOn(fakes.directoryAccess, 'readRange');
    const executeBatch = vi.spyOn(database, 'executeBatch');

    await rescanFolder();

    expect([readRange.mock.calls, executeBatch.mock.calls]).toEqual([[], []]);
  });

  it('is read again in another language of older files', async () => {
    const { core, rescanFolder } = await createLibraryWithMix(
      encodeText(`#PLAYLIST:Я\n${MIX}`, 'windows-1251'),
    );
    await core.settings.updateSettings({ legacyTagEncoding: 'windows-1253' });

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ ί: MIX_TITLES });
  });
});

describe('a playlist that follows its file', () => {
  it('changes with the file and keeps its id', async () => {
    const { core, directory, playlistId, rescanFolder } = await createLibraryWithMix();
    await directory.writeFile(MIX_PATH, `Café.flac\n${MIX}`);

    await rescanFolder();

    expect(await listPlaylists(core)).toMatchObject([{ id: playlistId, itemCount: 3 }]);
  });

  it('is renamed with the file and keeps its id', async () => {
    const { core, directory, playlistId, rescanFolder } = await createLibraryWithMix();
    await directory.movePath(MIX_PATH, 'Lists/Trip.m3u');

    await rescanFolder();

    expect(await listPlaylists(core)).toMatchObject([{ id: playlistId, name: 'Trip' }]);
  });

  it('disappears with the file', async () => {
    const { core, directory, rescanFolder } = await createLibraryWithMix();
    await directory.deletePath('Lists');

    await rescanFolder();

    expect(await listPlaylists(core)).toEqual([]);
  });

  it.each(['<html></html>', ''])('stays as it was when the file becomes %j', async (text) => {
    const { core, directory, rescanFolder } = await createLibraryWithMix();
    await directory.writeFile(MIX_PATH, text);

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ Mix: MIX_TITLES });
  });

  it('keeps a renamed song that the changed file lists by its old name', async () => {
    const { core, directory, rescanFolder } = await createLibraryWithMix();
    await directory.movePath('Ana/Tide/02.flac', 'Ana/Tide/Flow.flac');
    await directory.writeFile(MIX_PATH, `${MIX}Café.flac`);

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ Mix: [...MIX_TITLES, 'Café'] });
  });

  it('keeps the entry of a deleted track as unresolved', async () => {
    const { core } = await createLibraryWithMix(`Wren.flac\n${MIX}`);
    await pickAndImport(core, { 'Wren.flac': buildTrackFile('Wren') });

    await core.scanner.deleteTrackFiles([(await findTrack(core, 'Wren')).id], 'imported');

    expect(await readPlaylists(core)).toEqual({ Mix: [null, ...MIX_TITLES] });
  });

  it('is removed with its folder, and keeps none of its tracks', async () => {
    const { core, database, folderId } = await createLibraryWithMix();

    await core.roots.removeRoot(folderId);

    expect(await database.query('SELECT id FROM playlists UNION SELECT id FROM tracks')).toEqual(
      [],
    );
  });

  it('protects no missing track once its file is gone', async () => {
    const { core, directory, rescanFolder } = await createLibraryWithMix();
    await directory.deletePath('Lists');
    await directory.deletePath('Ana/Tide/02.flac');

    await rescanFolder();

    expect(await core.cleanup.listMissingTracks({ offset: 0, limit: 1 })).toMatchObject([
      { title: 'Flow', isInPlaylist: false },
    ]);
  });

  it('keeps its id when a folder that contains its folder is added', async () => {
    const directory = await createTestDirectory({
      'Music/a.flac': buildTrackFile('Ebb'),
      'Music/Mix.m3u': 'a.flac\na.flac',
    });
    const { core } = await createTestCore();
    await core.roots.addFolder({ bookmark: directory.resolvePath('Music') });
    const [{ id }] = await listPlaylists(core);

    await core.roots.addFolder(directory);

    expect(await listPlaylists(core)).toMatchObject([{ id, filePath: 'Music/Mix.m3u' }]);
  });
});

describe('an unresolved entry', () => {
  it('resolves when its song is scanned', async () => {
    const { core, directory, rescanFolder } = await createLibraryWithMix(`Cy/Wren.flac\n${MIX}`);
    await directory.writeFile('Cy/Wren.flac', buildTrackFile('Wren'));

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ Mix: ['Wren', ...MIX_TITLES] });
  });

  it('resolves when its song is imported, also after an edit', async () => {
    const { core, playlistId } = await createLibraryWithMix(`Cy/Wren.flac\n${MIX}`);
    await core.playlists.renamePlaylist(playlistId, 'Mine');

    await pickAndImport(core, { 'Wren.flac': buildTrackFile('Wren') });

    expect(await readPlaylists(core)).toEqual({ Mine: ['Wren', ...MIX_TITLES] });
  });

  it('resolves to the song that the user chooses', async () => {
    const { core, playlistId, entryIds } = await createLibraryWithMix(`Gone.flac\n${MIX}`);

    await core.playlists.resolveEntry(playlistId, entryIds[0], (await findTrack(core, 'Ebb')).id);

    expect(await readPlaylists(core)).toEqual({ Mix: ['Ebb', ...MIX_TITLES] });
  });

  it('is not among the items that play', async () => {
    const { core, playlistId, entryIds } = await createLibraryWithMix(`Gone.flac\n${MIX}`);

    expect(await core.playlists.listReferences(playlistId, { offset: 1, limit: 9 })).toMatchObject([
      { entryId: entryIds[2] },
    ]);
  });

  it('is stored without the password in a title that repeats its URL', async () => {
    const url = 'https://ana:secret@nas.test/Gone.flac';
    const { core, playlistId, entryIds } = await createLibraryWithMix(
      `#EXTINF:9,${url}\n${url}\n${MIX}`,
    );

    expect(await core.playlists.listEntries(playlistId, 0, entryIds[0])).toMatchObject([
      { title: 'https://nas.test/Gone.flac' },
    ]);
  });

  it('shows a damaged directive', async () => {
    const line = '> #EXTINF:9,Ana - Gone';
    const { core, playlistId, entryIds } = await createLibraryWithMix(`${line}\n${MIX}`);

    expect(await core.playlists.listEntries(playlistId, 0, entryIds[0])).toMatchObject([
      { location: line },
    ]);
  });

  it('is stored without the password in its URL', async () => {
    const { core, playlistId, entryIds } = await createLibraryWithMix(
      `https://ana:secret@nas.test/Gone.flac\n${MIX}`,
    );

    expect(await core.playlists.listEntries(playlistId, 0, entryIds[0])).toMatchObject([
      { location: 'https://nas.test/Gone.flac' },
    ]);
  });
});

describe('the first edit', () => {
  it.each([
    ['a rename', ({ core, playlistId }) => core.playlists.renamePlaylist(playlistId, 'Mine')],
    ['a move', ({ core, entryIds }) => core.playlists.moveEntry(entryIds[0], entryIds[1])],
    [
      'a removal',
      ({ core, playlistId, entryIds }) => core.playlists.removeEntries(playlistId, [entryIds[0]]),
    ],
    [
      'an addition',
      async ({ core, playlistId }) =>
        core.playlists.addItems(playlistId, [
          createTrackReference((await findTrack(core, 'Ebb')).id),
        ]),
    ],
  ])('stops the playlist from following its file: %s', async (_, editPlaylist) => {
    const library = await createLibraryWithMix();
    await editPlaylist(library);
    const editedPlaylists = await readPlaylists(library.core);
    await library.directory.writeFile(MIX_PATH, 'Café.flac');

    await library.rescanFolder();

    expect(await readPlaylists(library.core)).toEqual(editedPlaylists);
  });

  it('lets the playlist outlive its file', async () => {
    const { core, directory, playlistId, rescanFolder } = await createLibraryWithMix();
    await core.playlists.renamePlaylist(playlistId, 'Mine');
    await directory.deletePath(MIX_PATH);

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ Mine: MIX_TITLES });
  });
});

describe('a deleted playlist stays hidden', () => {
  it.each([
    ['when its file changes', ({ directory }) => directory.writeFile(MIX_PATH, 'Café.flac')],
    ['when its file moves', ({ directory }) => directory.movePath(MIX_PATH, 'Old/Mix.m3u')],
    [
      'when its folder is removed and added again',
      ({ core, folderId }) => core.roots.removeRoot(folderId),
    ],
  ])('%s', async (_, changeLibrary) => {
    const library = await createLibraryWithMix();
    await library.core.playlists.deletePlaylist(library.playlistId);
    await changeLibrary(library);

    await library.core.roots.addFolder(library.directory);

    expect(await listPlaylists(library.core)).toEqual([]);
  });
});

describe('a playlist file on a server', () => {
  const FILES = { ...TWO_ALBUMS, [MIX_PATH]: MIX };

  it('appears as a playlist', async () => {
    const { core } = await createRemoteLibrary(FILES);

    expect(await readPlaylists(core)).toEqual({ Mix: MIX_TITLES });
  });

  it('stays while its directory cannot be listed', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    server.addFault({ path: 'Lists' }, replyWithStatus(403));

    const { failures } = await rescanRoot();

    expect(failures).toMatchObject([{ path: 'Lists' }]);
    expect(await readPlaylists(core)).toEqual({ Mix: MIX_TITLES });
  });

  it('returns unchanged and unread after the share has listed as empty', async () => {
    const { core, server, rescanRoot } = await createRemoteLibrary(FILES);
    const playlists = await listPlaylists(core);
    const removeFault = server.addFault({}, (request) =>
      buildWebDavReply(createMemoryTree().tree, request),
    );
    await rescanRoot();
    removeFault();

    await rescanRoot();

    expect(await listPlaylists(core)).toEqual(playlists);
    expect(server.requests.filter(({ method }) => method === 'GET')).toEqual([]);
  });

  it('is shown once when a folder has a copy of it', async () => {
    const { core } = await createRemoteLibrary(FILES);

    await core.roots.addFolder(await createTestDirectory(FILES));

    expect(await listPlaylists(core)).toHaveLength(1);
  });
});
