import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { findInconsistencies } from '../../../../../test/faults/findInconsistencies';
import { linkTrack } from '../../../../../test/harness/libraryLinks';
import { downloadRemoteFile, resolveRemoteFile } from '../../../../../test/harness/remoteFiles';
import {
  buildTaggedFiles,
  createTaggedLibrary,
  importFileTree,
  listLibraryAlbums,
} from '../../../../../test/harness/taggedLibrary';
import { findTrack, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import {
  createMockPrompts,
  createConnectedServer,
  createRemoteLibrary,
} from '../../../../../test/harness/testServer';
import { getTrackUnavailability } from '../../items';
import { SOURCE_ROOT } from '../../sources';

const TIDE = { title: 'Tide', artist: 'Ana', album: 'Harbor', tracknumber: 1 };
const WREN = { ...TIDE, title: 'Wren', tracknumber: 2 };
const SERVER_FILES = buildTaggedFiles({ 'Harbor/1.flac': TIDE, 'Harbor/2.flac': WREN });

describe('an album with other encodings on the phone and on a server', () => {
  async function addBothSources() {
    const library = await createRemoteLibrary(SERVER_FILES);
    const directory = await createTestDirectory(
      buildTaggedFiles({ 'a.flac': TIDE, 'b.flac': WREN }),
    );
    await library.core.roots.addFolder(directory);
    return { ...library, directory, folderId: library.core.folders.store.getState().folders[0].id };
  }

  it('is one album with each track once', async () => {
    const { core } = await addBothSources();

    const albums = await Promise.all(
      (await listLibraryAlbums(core)).map(({ id }) => core.library.getAlbum(id)),
    );

    expect(albums).toMatchObject([{ trackCount: 2 }]);
  });

  it('plays the file on the phone while offline', async () => {
    const { core, fakes } = await addBothSources();
    fakes.networkMonitor.store.setState({ isConnected: false });

    expect(
      getTrackUnavailability(await findTrack(core, 'Tide'), core.availability.getState()),
    ).toBeNull();
  });

  it('lists both files of a track, the one on the phone first', async () => {
    const { core } = await addBothSources();

    const files = await core.library.listTrackFiles((await findTrack(core, 'Tide')).id);

    expect(files.map(({ path }) => path)).toEqual(['a.flac', 'Harbor/1.flac']);
  });

  it('keeps its tracks when the folder is removed', async () => {
    const { core, folderId } = await addBothSources();
    const { id } = await findTrack(core, 'Tide');

    await core.roots.removeRoot(folderId);

    expect(await findTrack(core, 'Tide')).toMatchObject({
      id,
      sourceType: 'webdav',
      missing: false,
    });
  });

  it('shows a title that was corrected in one source', async () => {
    const { core, rescanRoot, server } = await addBothSources();
    server.writeFile(
      'Harbor/1.flac',
      buildFlacFile({ ...TIDE, title: 'Low Tide' }, { audio: 'Harbor/1.flac' }),
    );

    await rescanRoot();

    expect(await listTracks(core)).toMatchObject([{ title: 'Low Tide' }, { title: 'Wren' }]);
  });

  it('keeps that title when the other file is reread for a new sidecar', async () => {
    const { core, directory, folderId, rescanRoot, server } = await addBothSources();
    server.writeFile(
      'Harbor/1.flac',
      buildFlacFile({ ...TIDE, title: 'Low Tide' }, { audio: 'Harbor/1.flac' }),
    );
    await rescanRoot();
    await directory.writeFile('a.lrc', 'La');

    await core.roots.rescanRoot(folderId);

    expect(await listTracks(core)).toMatchObject([
      { title: 'Low Tide', lyricsText: 'La' },
      { title: 'Wren' },
    ]);
  });
});

describe('a downloaded favorite of a server that was removed and added again', () => {
  it.each([
    ['streamed', (library) => resolveRemoteFile(library, 'Harbor/1.flac')],
    ['downloaded', (library) => downloadRemoteFile(library, 'Harbor/1.flac')],
    ['scanned', ({ core, serverId }) => core.roots.addServerDirectory(serverId, SOURCE_ROOT)],
  ])('keeps its track and download when it is %s', async (_, addFile) => {
    const library = await createRemoteLibrary(SERVER_FILES);
    const { core, draft } = library;
    await linkTrack(library, await downloadRemoteFile(library, 'Harbor/1.flac'));
    const { id, localCopyPath } = await findTrack(core, 'Tide');
    await core.roots.removeServer(library.serverId);
    const { id: serverId } = await core.servers.addServer(draft, createMockPrompts(true));

    await addFile({ core, serverId });

    expect(await core.library.listTrackFiles(id)).toMatchObject([
      { sourceId: serverId, localCopyPath },
    ]);
  });
});

it('recognizes a download in a directory that was renamed since the last scan', async () => {
  const library = await createRemoteLibrary(SERVER_FILES);
  const trackId = await downloadRemoteFile(library, 'Harbor/1.flac');
  const { localCopyPath } = await findTrack(library.core, 'Tide');
  library.server.movePath('Harbor', 'Harbor (1984)');

  await downloadRemoteFile(library, 'Harbor (1984)/1.flac');

  expect(await listTracks(library.core)).toMatchObject([
    { id: trackId, path: 'Harbor (1984)/1.flac', localCopyPath },
    { title: 'Wren' },
  ]);
});

it('keeps a download that completes after its track was merged into an older one', async () => {
  const library = await createConnectedServer(SERVER_FILES);
  const { core, database, relaunchCore, server, storage } = library;
  const directory = await createTestDirectory(buildTaggedFiles({ 'a.flac': {} }));
  await core.roots.addFolder(directory);
  const [{ id: keptId }] = await listTracks(core);
  const droppedId = await resolveRemoteFile(library, 'Harbor/1.flac');
  server.requests.length = 0;
  const resumeReplies = server.stallReplies({ method: 'GET' });
  await core.downloads.startDownloads(await core.downloads.planDownloads([droppedId]));
  await server.waitForRequest({ method: 'GET' });
  await directory.writeFile('a.flac', buildFlacFile(TIDE, { audio: 'a.flac' }));
  await core.roots.addFolder(directory);

  resumeReplies();
  await expect
    .poll(() => core.library.getTrack(keptId))
    .toMatchObject({ localCopyPath: expect.any(String) });
  await relaunchCore();

  expect(storage.listNames('downloads')).toHaveLength(1);
  expect(await findInconsistencies(database, storage)).toEqual([]);
});

it('gives an imported copy of a server file to the same track', async () => {
  const { core } = await createRemoteLibrary(SERVER_FILES);
  const { id } = await findTrack(core, 'Tide');

  await importFileTree(core, { 'copy.flac': SERVER_FILES['Harbor/1.flac'] });

  expect(await listTracks(core)).toMatchObject([{ id, sourceType: 'imported' }, { title: 'Wren' }]);
});

it.each([
  [[180_900], 1],
  [[180_900, 179_100], 3],
])(
  'for equal tags and the durations %j in a second source lists %i tracks',
  async (durationsMs, trackCount) => {
    const { core } = await createTaggedLibrary({ 'a.flac': TIDE });
    const files = durationsMs.map((durationMs) => [
      `${durationMs}/a.flac`,
      buildFlacFile(TIDE, { durationMs }),
    ]);

    await core.roots.addFolder(await createTestDirectory(Object.fromEntries(files)));

    expect(await listTracks(core)).toHaveLength(trackCount);
  },
);

it('relinks a favorite of a server that was added again before its scan ends', async () => {
  const library = await createRemoteLibrary(
    buildTaggedFiles({ 'A/1.flac': TIDE, 'B/2.flac': WREN }),
  );
  const { core, draft, server } = library;
  const { id } = await findTrack(core, 'Tide');
  await linkTrack(library, id);
  await core.roots.removeServer(library.serverId);
  const { id: serverId } = await core.servers.addServer(draft, createMockPrompts(true));
  const resumeReplies = server.stallReplies({ path: 'B/2.flac' });

  const scan = core.roots.addServerDirectory(serverId, SOURCE_ROOT);

  await expect.poll(() => core.library.getTrack(id)).toMatchObject({ missing: false });
  resumeReplies();
  await scan;
});
