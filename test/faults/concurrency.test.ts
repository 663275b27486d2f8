import { createTrackReference } from '@linnet/core/context';
import { createPlayableList } from '@linnet/core/items';
import { listDirectoryContents, SOURCE_ROOT } from '@linnet/core/sources';
import { describe, expect, it, vi } from 'vitest';
import { createNodeDirectoryAccess } from '../../dev/node/nodeDirectoryAccess';
import { buildFlacFile } from '../builders/buildFlacFile';
import { createTestLibrary, findTrack, listTracks } from '../harness/testCore';
import { createTestDirectory, type FileTree } from '../harness/testDirectory';

type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;

const TIDE = buildFlacFile({ title: 'Tide', lyrics: 'La' });
const WREN = buildFlacFile({ title: 'Wren' });

/** Runs `action` to its end before the next read of a mounted file. */
function runDuringNextRead({ fakes }: TestLibrary, action: () => Promise<unknown>) {
  vi.spyOn(fakes.directoryAccess, 'readRange').mockImplementationOnce(async (...parameters) => {
    await action();
    return createNodeDirectoryAccess().readRange(...parameters);
  });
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

    const sourceTypes = (await listTracks(library.core)).map((track) => track.sourceType);
    expect(sourceTypes.sort()).toEqual(['folder', 'imported']);
  });

  it.each([
    ['unchanged', TIDE],
    ['retagged', buildFlacFile({ title: 'Tide', lyrics: 'La la' })],
  ])('adds the %s file when a cleanup deleted the track meanwhile', async (_, file) => {
    const library = await createLibraryWithMissingFiles({ 'a.flac': TIDE });
    const { core } = library;
    await library.directory.writeFile('a.flac', file);
    runDuringNextRead(library, () => core.cleanup.removeMissingTracks({ protectOnCleanup: true }));

    await library.rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ title: 'Tide', missing: false }]);
  });
});

describe('a merge', () => {
  /** Mounts a second folder with a copy of "Tide", and deletes the first folder's file. */
  async function createLibraryWithNewerCopy() {
    const library = await createTestLibrary({ 'a.flac': TIDE });
    const { id: olderId } = await findTrack(library.core, 'Tide');
    const copyDirectory = await createTestDirectory({ 'a.flac': TIDE });
    await library.core.folders.addFolder(copyDirectory);
    const [{ id: newerId }] = (await listTracks(library.core)).filter(({ id }) => id !== olderId);
    await library.directory.deletePath('a.flac');
    return { ...library, copyDirectory, olderId, newerId };
  }

  it('lets a running scan save the track under its new id', async () => {
    const library = await createLibraryWithNewerCopy();
    const { core, copyDirectory, olderId } = library;
    await copyDirectory.writeFile('a.flac', buildFlacFile({ title: 'Low Tide', lyrics: 'La' }));
    runDuringNextRead(library, library.rescanFolder);

    await core.folders.addFolder(copyDirectory);

    expect(await listTracks(core)).toMatchObject([{ id: olderId, title: 'Low Tide' }]);
  });

  it('lets the playing track continue under its new id', async () => {
    const { core, fakes, olderId, newerId, rescanFolder } = await createLibraryWithNewerCopy();
    core.playback.playListFrom(createPlayableList('Songs', [createTrackReference(newerId)]), 0);
    await expect.poll(() => fakes.audioPlayer.state.isPlaying).toBe(true);

    await rescanFolder();

    await expect.poll(() => core.playback.store.getState().currentItem?.itemId).toBe(olderId);
    expect(fakes.audioPlayer.state).toMatchObject({ isPlaying: true, loadCount: 1 });
  });

  it('protects its tracks from a cleanup that starts meanwhile', async () => {
    const files = { 'a.flac': TIDE, 'b.flac': WREN };
    const library = await createLibraryWithMissingFiles(files);
    const { core } = library;
    const cleanup = new Promise((resolve) => core.events.on('tracksMerged', resolve)).then(() =>
      core.cleanup.removeMissingTracks({ protectOnCleanup: true }),
    );

    await Promise.all([importFiles(library, files), cleanup]);

    expect(library.storage.listNames('imports')).toHaveLength(2);
  });

  it('of the favorites of a removed folder lists the stored artwork once', async () => {
    const files = { 'a.flac': TIDE, 'b.flac': WREN };
    const library = await createTestLibrary(files);
    const { core, fakes, folderId } = library;
    const references = (await listTracks(core)).map(({ id }) => createTrackReference(id));
    await core.items.setFavorite(references, true);
    await importFiles(library, files);
    const listFiles = vi.spyOn(fakes.fileStorage, 'listFiles');

    await core.folders.removeFolder(folderId);
    await core.scanner.rescanImports();

    expect(listFiles.mock.calls.filter(([path]) => path === 'artwork')).toHaveLength(1);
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
    const { core, rescanFolder } = await createTestLibrary({ 'a.flac': TIDE });
    const getStatus = () => core.folders.store.getState().folders[0].status;

    const statuses = await Promise.all([
      rescanFolder().then(getStatus),
      rescanFolder().then(getStatus),
    ]);

    expect(statuses.sort()).toEqual(['ready', 'scanning']);
  });

  it('leaves no track when it is removed during its scan', async () => {
    const { core, directory, folderId } = await createTestLibrary({});
    await directory.writeFile('a.flac', TIDE);
    await new Promise((onProgress) => void core.folders.rescanFolder(folderId, { onProgress }));

    await core.folders.removeFolder(folderId);

    expect(await listTracks(core)).toEqual([]);
  });
});

describe('the launch tasks', () => {
  it('keep the file of an import that has no row yet', async () => {
    const library = await createTestLibrary({});
    const { fileStorage } = library.fakes;
    const { readRange } = fileStorage;
    vi.spyOn(fileStorage, 'readRange').mockImplementationOnce(async (...parameters) => {
      await library.core.runLaunchTasks();
      return readRange(...parameters);
    });

    await importFiles(library, { 'a.flac': TIDE });

    expect(library.storage.listNames('imports')).toHaveLength(1);
  });
});
