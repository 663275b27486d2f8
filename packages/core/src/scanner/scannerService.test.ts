import { describe, expect, it, vi } from 'vitest';
import { buildImage } from '../../../../test/builders/buildImage';
import { buildTaggedFiles, importFileTree } from '../../../../test/harness/taggedLibrary';
import { createTestCore, createTestLibrary, listTracks } from '../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../test/harness/testDirectory';
import { createCore } from '../createCore';
import { ARTWORK_DIRECTORY } from '../platform';

const FILES = buildTaggedFiles({ 'Tide/a.flac': { album: 'Tide' } });

describe('the scans of an unchanged launch', () => {
  async function relaunchAndScan() {
    const { core, database, fakes } = await createTestLibrary({
      ...FILES,
      'Tide/cover.jpg': await buildImage('red'),
      'Tide/damaged.mp3': '',
    });
    await importFileTree(core, buildTaggedFiles({ 'b.flac': {} }));
    const executeBatch = vi.spyOn(database, 'executeBatch');
    const listFiles = vi.spyOn(fakes.fileStorage, 'listFiles');

    const { roots, scanner } = await createCore(core.services);
    await scanner.rescanImports();
    await roots.rescanFolders();
    return { executeBatch, listFiles };
  }

  it('write nothing', async () => {
    const { executeBatch } = await relaunchAndScan();

    expect(executeBatch.mock.calls).toEqual([]);
  });

  it('do not sweep the artwork directory', async () => {
    const { listFiles } = await relaunchAndScan();

    expect(listFiles).not.toHaveBeenCalledWith(ARTWORK_DIRECTORY);
  });
});

it('reports no total of a scan other than the true one', async () => {
  const { core } = await createTestCore();
  const paths = Array.from({ length: 20 }, (_, index) => `Artist ${index}/Album/a.flac`);
  const directory = await createTestDirectory(
    buildTaggedFiles(Object.fromEntries(paths.map((path) => [path, {}]))),
  );
  const totalCounts = new Set();

  await core.roots.addFolder(directory, {
    onProgress: ({ totalCount }) => totalCounts.add(totalCount),
  });

  expect([...totalCounts].filter((count) => count !== null)).toEqual([20]);
});

it('reports an imported file that an added folder has as already in the library', async () => {
  const { core } = await createTestLibrary(FILES);

  expect(await importFileTree(core, FILES)).toMatchObject({
    addedCount: 0,
    duplicatePaths: ['a.flac'],
  });
});

describe('recheckTrack', () => {
  async function createMissingTrack() {
    const library = await createTestLibrary(FILES);
    await library.directory.deletePath('Tide');
    await library.rescanFolder();
    const [{ id: trackId }] = await listTracks(library.core);
    return { ...library, trackId };
  }

  it('finds a file that is back', async () => {
    const { core, directory, trackId } = await createMissingTrack();
    await directory.writeFile('Tide/a.flac', FILES['Tide/a.flac']);

    expect(await core.scanner.recheckTrack(trackId)).toBe(true);
  });

  it('does not find a file whose directory is still gone', async () => {
    const { core, trackId } = await createMissingTrack();

    expect(await core.scanner.recheckTrack(trackId)).toBe(false);
  });
});
