import { createTrackReference } from '@linnet/core/context';
import { createWriteQueue } from '@linnet/core/database';
import { createPlayableList } from '@linnet/core/items';
import { deleteMissingTracks } from '@linnet/core/scanner';
import { listDirectoryContents, SOURCE_ROOT } from '@linnet/core/sources';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createNodeDirectoryAccess } from '../../dev/node/nodeDirectoryAccess';
import { buildFlacFile } from '../builders/buildFlacFile';
import { createTestLibrary, findTrack, listTracks } from '../harness/testCore';
import { createTestDirectory, type FileTree } from '../harness/testDirectory';

type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

const TIDE = buildFlacFile({ title: 'Tide', lyrics: 'La' });
const WREN = buildFlacFile({ title: 'Wren' });

/** Runs `action` to its end before the next read of a mounted file. The test fails without one. */
function runDuringNextRead({ fakes }: TestLibrary, action: () => Promise<unknown>) {
  const runAction = vi.fn(action);
  vi.spyOn(fakes.directoryAccess, 'readRange').mockImplementationOnce(async (...parameters) => {
    await runAction();
    return createNodeDirectoryAccess().readRange(...parameters);
  });
  onTestFinished(() => expect(runAction).toHaveResolved());
}

async function createLibraryWithMissingFiles(files: FileTree) {
  const library = await createTestLibrary(files);
  await Promise.all(Object.keys(files).map(library.directory.deletePath));
  await library.rescanFolder();
  return library;
}

async function importFiles({ core }: TestLibrary, files: FileTree) {
  const directory = await createTestDirectory(files);
  await core.scanner.importFiles(Object.keys(files).map(directory.pickFile));
}

describe('a scan that finds the file of a missing track', () => {
  it('does not overwrite an import that the track merged with meanwhile', async () => {
    const library = await createLibraryWithMissingFiles({ 'a.flac': TIDE });
    await library.directory.writeFile('a.flac', TIDE);
    runDuringNextRead(library, () => importFiles(library, { 'a.flac': TIDE }));

    await library.rescanFolder();

    const files = await library.core.library.listTrackFiles(
      (await findTrack(library.core, 'Tide')).id,
    );
    expect(files).toMatchObject([{ sourceType: 'imported' }, { sourceType: 'folder' }]);
  });

  it.each([
    ['unchanged', TIDE],
    ['retagged', buildFlacFile({ title: 'Tide', lyrics: 'La la' })],
  ])('adds the %s file when a cleanup deleted the track meanwhile', async (_, file) => {
    const library = await createLibraryWithMissingFiles({ 'a.flac': TIDE });
    const { core } = library;
    await library.directory.writeFile('a.flac', file);
    const { id } = await findTrack(core, 'Tide');
    const context = { ...core, database: createWriteQueue(library.database, vi.fn()) };
    runDuringNextRead(library, () => deleteMissingTracks(context, [id], true));

    await library.rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ title: 'Tide', missing: false }]);
  });
});

describe('a merge', () => {
  const TAGS = { title: 'Tide', artist: 'Ana', album: 'Harbor' };

  /** The file of a second folder gets the tags of the first one's, but is not rescanned yet. */
  async function createLibraryBeforeMerge() {
    const library = await createTestLibrary({ 'a.flac': buildFlacFile(TAGS) });
    const copyDirectory = await createTestDirectory({ 'a.flac': WREN });
    await library.core.roots.addFolder(copyDirectory);
    const [{ id: olderId }, { id: newerId }] = await listTracks(library.core);
    await copyDirectory.writeFile('a.flac', buildFlacFile(TAGS));
    return {
      ...library,
      olderId,
      newerId,
      mergeTracks: () => library.core.roots.addFolder(copyDirectory),
    };
  }

  it('lets a running scan save the merged track', async () => {
    const library = await createLibraryBeforeMerge();
    await library.directory.writeFile('a.flac', buildFlacFile({ ...TAGS, genre: 'Folk' }));
    runDuringNextRead(library, library.mergeTracks);

    await library.rescanFolder();

    expect(await listTracks(library.core)).toMatchObject([{ id: library.olderId, genre: 'Folk' }]);
  });

  it('lets the playing track continue under its new id', async () => {
    const { core, fakes, olderId, newerId, mergeTracks } = await createLibraryBeforeMerge();
    core.playback.playListFrom(createPlayableList('Songs', [createTrackReference(newerId)]), 0);
    await expect.poll(() => fakes.audioPlayer.state.isPlaying).toBe(true);

    await mergeTracks();

    await expect.poll(() => core.playback.store.getState().currentItem?.itemId).toBe(olderId);
    expect(fakes.audioPlayer.state).toMatchObject({ isPlaying: true, loadCount: 1 });
  });
});

describe('a file that is read for streaming', () => {
  async function createUnscannedFile() {
    const library = await createTestLibrary({});
    await library.directory.writeFile('a.flac', TIDE);
    const source = library.core.folders.getSource(library.folderId);
    const { trackFiles } = await listDirectoryContents(source, SOURCE_ROOT);
    const selection = { directoryPath: '', trackFiles, isInLibrary: false };
    return {
      ...library,
      readForStreaming: () => library.core.scanner.scanSelectedFiles(source, selection),
    };
  }

  it('becomes one listed track when it is scanned later', async () => {
    const { database, readForStreaming, rescanFolder } = await createUnscannedFile();
    await readForStreaming();

    await rescanFolder();

    expect(await database.query('SELECT isInLibrary FROM tracks')).toEqual([{ isInLibrary: 1 }]);
  });

  it('stays listed when a scan added it meanwhile', async () => {
    const library = await createUnscannedFile();
    runDuringNextRead(library, library.rescanFolder);

    await library.readForStreaming();

    expect(await listTracks(library.core)).toMatchObject([{ title: 'Tide' }]);
  });
});

describe('a folder', () => {
  it('is scanning until the second of two rescans ends', async () => {
    const { core, folderId, rescanFolder } = await createTestLibrary({ 'a.flac': TIDE });
    const getStatus = () => (core.roots.progressStore.getState()[folderId] ? 'scanning' : 'ready');

    const statuses = await Promise.all([
      rescanFolder().then(getStatus),
      rescanFolder().then(getStatus),
    ]);

    expect(statuses.sort()).toEqual(['ready', 'scanning']);
  });

  it('leaves no track when it is removed during its scan', async () => {
    const { core, directory, folderId } = await createTestLibrary({});
    await directory.writeFile('a.flac', TIDE);
    await new Promise((onProgress) => void core.roots.rescanRoot(folderId, { onProgress }));

    await core.roots.removeRoot(folderId);

    expect(await listTracks(core)).toEqual([]);
  });
});

describe('the launch tasks', () => {
  it('neither lose nor repeat a running import', async () => {
    const library = await createTestLibrary({});
    const { fileStorage } = library.fakes;
    const { readRange } = fileStorage;
    const runLaunchTasks = vi.fn(library.core.runLaunchTasks);
    vi.spyOn(fileStorage, 'readRange').mockImplementationOnce((...parameters) => {
      void runLaunchTasks();
      return readRange(...parameters);
    });

    await importFiles(library, { 'a.flac': TIDE });

    await runLaunchTasks.mock.results[0].value;
    expect(await listTracks(library.core)).toMatchObject([{ title: 'Tide', missing: false }]);
  });
});
