import { describe, expect, it, vi } from 'vitest';
import { createNodeDirectoryAccess } from '../../../../../dev/node/nodeDirectoryAccess';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import {
  createTestCore,
  createTestLibrary,
  findTrack,
  listTitles,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { LinnetError } from '../../errors';
import type { DirectoryAccess } from '../../platform';

const TIDE = buildFlacFile({ title: 'Tide' });
const WREN = buildFlacFile({ title: 'Wren' });
const { listDirectory } = createNodeDirectoryAccess();

function listFilesAsPlaceholders(directoryAccess: DirectoryAccess) {
  return vi
    .spyOn(directoryAccess, 'listDirectory')
    .mockImplementation(async (bookmark, documentId) =>
      (await listDirectory(bookmark, documentId)).map((entry) => ({
        ...entry,
        isPlaceholder: true,
        size: 0,
      })),
    );
}

describe('reported files', () => {
  it.each([
    '._a.flac',
    '.DS_Store',
    'Thumbs.db',
    '@eaDir/a.flac',
    '#recycle/a.flac',
    '$RECYCLE.BIN/a.flac',
    '.Trash-1000/a.flac',
    'cover.jpg',
    'b.lrc',
    'b.txt',
    'a.cue',
    'a.log',
  ])('neither adds nor reports %s', async (path) => {
    const { scanResult } = await createTestLibrary({ [path]: WREN });

    expect(scanResult).toMatchObject({ addedCount: 0, unsupportedPaths: [], failures: [] });
  });

  it.each(['...And Then/a.flac', '.38 Special/a.flac', '...Baby.flac'])(
    'adds %s, whose name starts with a dot',
    async (path) => {
      const { scanResult } = await createTestLibrary({ [path]: TIDE });

      expect(scanResult.addedCount).toBe(1);
    },
  );

  it('reports an unsupported file by its relative path', async () => {
    const { scanResult } = await createTestLibrary({ 'Album/Notes.docx': 'notes' });

    expect(scanResult.unsupportedPaths).toEqual(['Album/Notes.docx']);
  });

  it('reports a corrupt file and adds the others', async () => {
    const { scanResult } = await createTestLibrary({ 'a.mp3': 'corrupt', 'b.flac': TIDE });

    expect(scanResult).toMatchObject({
      addedCount: 1,
      failures: [{ path: 'a.mp3', code: 'audio_unreadable' }],
    });
  });

  it('reports a directory that is 65 levels deep and adds the others', async () => {
    const { scanResult } = await createTestLibrary({
      [`${'d/'.repeat(65)}a.flac`]: WREN,
      [`${'d/'.repeat(64)}b.flac`]: TIDE,
    });

    expect(scanResult).toMatchObject({ addedCount: 1, failures: [{ code: 'directory_too_deep' }] });
  });
});

describe('missing tracks', () => {
  it.each(['A/B/a.flac', 'A/B', 'A'])(
    'marks a track missing when %s is deleted',
    async (deletedPath) => {
      const { core, directory, rescanFolder } = await createTestLibrary({ 'A/B/a.flac': TIDE });
      await directory.deletePath(deletedPath);

      await rescanFolder();

      expect(await findTrack(core, 'Tide')).toMatchObject({ missing: true });
    },
  );

  it('keeps a track whose directory cannot be listed', async () => {
    const { core, fakes, rescanFolder } = await createTestLibrary({ 'A/B/a.flac': TIDE });
    vi.spyOn(fakes.directoryAccess, 'listDirectory')
      .mockImplementationOnce(listDirectory)
      .mockRejectedValue(new LinnetError('file_io_failed', 'the listing failed'));

    await rescanFolder();

    expect(await findTrack(core, 'Tide')).toMatchObject({ missing: false });
  });

  it('keeps a track whose file became unreadable', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary({ 'a.flac': TIDE });
    await directory.writeFile('a.flac', 'half written');

    await rescanFolder();

    expect(await findTrack(core, 'Tide')).toMatchObject({ missing: false });
  });

  it('marks nothing missing when the scan is cancelled', async () => {
    const { core, directory, folderId } = await createTestLibrary({ 'a.flac': TIDE });
    await directory.deletePath('a.flac');
    await directory.writeFile('b.flac', WREN);

    await core.roots.rescanRoot(folderId, {
      onProgress: () => core.roots.cancelScan(folderId),
    });

    expect(await findTrack(core, 'Tide')).toMatchObject({ missing: false });
  });
});

describe('a cancelled scan', () => {
  it('keeps the tracks that it has read', async () => {
    const { core } = await createTestCore();
    const directory = await createTestDirectory({ 'a.flac': TIDE, 'Later/b.flac': WREN });
    const abortController = new AbortController();

    await core.roots.addFolder(directory, {
      signal: abortController.signal,
      onProgress: ({ processedCount }) => processedCount > 0 && abortController.abort(),
    });

    expect(await listTitles(core)).toContain('Tide');
  });
});

describe('an iCloud placeholder', () => {
  it('keeps the track and its tags', async () => {
    const { core, fakes, rescanFolder } = await createTestLibrary({ 'a.flac': TIDE });
    listFilesAsPlaceholders(fakes.directoryAccess);

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ title: 'Tide', missing: false }]);
  });

  it('is added without being read', async () => {
    const { core, fakes } = await createTestCore();
    listFilesAsPlaceholders(fakes.directoryAccess);
    const readRange = vi.spyOn(fakes.directoryAccess, 'readRange');

    const result = await core.roots.addFolder(
      await createTestDirectory({ 'a.flac': TIDE, 'a.lrc': 'La' }),
    );

    expect(result.addedCount).toBe(1);
    expect(readRange).not.toHaveBeenCalled();
  });

  it('gets its tags once it is on the device', async () => {
    const { core, fakes } = await createTestCore();
    const placeholderListing = listFilesAsPlaceholders(fakes.directoryAccess);
    await core.roots.addFolder(await createTestDirectory({ 'a.flac': TIDE }));
    const { id } = await findTrack(core, 'a');
    placeholderListing.mockRestore();

    await core.roots.rescanFolders();

    expect(await listTracks(core)).toMatchObject([{ id, title: 'Tide' }]);
  });
});
