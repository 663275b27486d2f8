import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { createTestCore, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory, type FileTree } from '../../../../../test/harness/testDirectory';
import { LinnetError } from '../../errors';

const TIDE = buildFlacFile({ title: 'Tide', artist: 'Ana', album: 'Harbor' });
const WREN = buildFlacFile({ title: 'Wren', artist: 'Bo', album: 'Canopy' });

async function pickFiles(files: FileTree) {
  const directory = await createTestDirectory(files);
  return Object.keys(files).map(directory.pickFile);
}

async function importIntoEmptyLibrary(files: FileTree) {
  const testCore = await createTestCore();
  const result = await testCore.core.scanner.importFiles(await pickFiles(files));
  return { ...testCore, result, tracks: await listTracks(testCore.core) };
}

describe('importFiles', () => {
  it('saves a track with the tags of the file', async () => {
    const { tracks } = await importIntoEmptyLibrary({ 'a.flac': TIDE });

    expect(tracks).toMatchObject([
      {
        sourceType: 'imported',
        title: 'Tide',
        artist: 'Ana',
        albumTitle: 'Harbor',
        durationMs: 180_000,
      },
    ]);
  });

  it('applies the fallbacks to a file without tags', async () => {
    const { tracks } = await importIntoEmptyLibrary({ 'Take 1.2.flac': buildFlacFile() });

    expect(tracks).toMatchObject([
      { title: 'Take 1.2', artist: 'Unknown Artist', albumTitle: 'Unknown Album' },
    ]);
  });

  it('imports a file with an uppercase extension', async () => {
    const { result } = await importIntoEmptyLibrary({ 'SONG.FLAC': TIDE });

    expect(result.addedCount).toBe(1);
  });

  it('keeps both of two files with the same name', async () => {
    const { tracks, storage } = await importIntoEmptyLibrary({
      'a/01.flac': TIDE,
      'b/01.flac': WREN,
    });

    expect(tracks.map((track) => track.title)).toEqual(['Tide', 'Wren']);
    expect(storage.listNames('imports')).toHaveLength(2);
  });

  it('reports a second import of the same file as a duplicate', async () => {
    const { core, storage } = await importIntoEmptyLibrary({ 'a.flac': TIDE });

    const result = await core.scanner.importFiles(await pickFiles({ 'copy.flac': TIDE }));

    expect(result).toMatchObject({ addedCount: 0, duplicatePaths: ['copy.flac'] });
    expect(storage.listNames('imports')).toHaveLength(1);
  });

  it.each(['other.lrc', 'back.jpg'])('reports the picked file %s as unused', async (name) => {
    const { result } = await importIntoEmptyLibrary({ 'a.flac': TIDE, [name]: 'content' });

    expect(result.unusedPaths).toEqual([name]);
  });

  it.each(['Notes.docx', '._a.flac'])('reports the picked file %s as unsupported', async (name) => {
    const { result } = await importIntoEmptyLibrary({ 'a.flac': TIDE, [name]: 'content' });

    expect(result.unsupportedPaths).toEqual([name]);
  });

  it('pairs a lyrics file that was picked with its track', async () => {
    const { tracks } = await importIntoEmptyLibrary({ 'a.flac': TIDE, 'A.LRC': '[00:01.00]La' });

    expect(tracks).toMatchObject([{ lyricsText: '[00:01.00]La', lyricsTimed: true }]);
  });

  it('adds picked lyrics to a track that was imported earlier', async () => {
    const { core } = await importIntoEmptyLibrary({ 'a.flac': TIDE });

    await core.scanner.importFiles(await pickFiles({ 'a.flac': TIDE, 'a.txt': 'La' }));

    expect(await listTracks(core)).toMatchObject([{ lyricsText: 'La' }]);
  });

  it('keeps no copy of a sidecar file', async () => {
    const { storage } = await importIntoEmptyLibrary({
      'a.flac': TIDE,
      'a.lrc': 'La',
      'cover.jpg': await buildImage('red'),
    });

    expect(storage.listNames('imports')).toEqual([expect.stringMatching(/\.flac$/)]);
  });
});

describe('importFiles failures', () => {
  it.each([
    ['empty', ''],
    ['corrupt', 'not audio '.repeat(1000)],
  ])('reports a file that is %s and imports the others', async (_, content) => {
    const { result } = await importIntoEmptyLibrary({ 'a.mp3': content, 'b.flac': TIDE });

    expect(result).toMatchObject({
      addedCount: 1,
      failures: [{ path: 'a.mp3', code: 'audio_unreadable' }],
    });
  });

  it('leaves no row or file for a corrupt file', async () => {
    const { tracks, storage } = await importIntoEmptyLibrary({ 'a.flac': 'not audio' });

    expect(tracks).toEqual([]);
    expect(storage.listNames('imports')).toEqual([]);
  });

  it('deletes the partial file of a failed copy', async () => {
    const { core, fakes, storage } = await createTestCore();
    vi.spyOn(fakes.fileStorage, 'importFile').mockImplementation(async (_, path) => {
      await storage.writeFile(path, 'partial');
      throw new LinnetError('file_io_failed', 'the provider closed the stream');
    });

    const result = await core.scanner.importFiles(await pickFiles({ 'a.flac': TIDE }));

    expect(result.failures).toEqual([{ path: 'a.flac', code: 'file_copy_failed' }]);
    expect(storage.listNames('imports')).toEqual([]);
  });

  it('stops when a file is larger than the free space', async () => {
    const { core, fakes } = await createTestCore();
    vi.spyOn(fakes.fileStorage, 'getFreeBytes').mockResolvedValue(10);

    const result = await core.scanner.importFiles(await pickFiles({ 'a.flac': TIDE }));

    expect(result).toMatchObject({ addedCount: 0, interruption: 'storage_full' });
  });

  it('deletes the copy when its row cannot be saved', async () => {
    const { core, database, storage } = await createTestCore();
    vi.spyOn(database, 'executeBatch').mockRejectedValueOnce(
      new LinnetError('database_failed', 'disk I/O error'),
    );

    await core.scanner.importFiles(await pickFiles({ 'a.flac': TIDE }));

    expect(storage.listNames('imports')).toEqual([]);
  });

  it('keeps only the finished files of a cancelled import', async () => {
    const { core, storage } = await createTestCore();
    const abortController = new AbortController();

    const result = await core.scanner.importFiles(
      await pickFiles({ 'a.flac': TIDE, 'b.flac': WREN }),
      {
        signal: abortController.signal,
        onProgress: ({ processedCount }) => processedCount > 0 && abortController.abort(),
      },
    );

    expect(result).toMatchObject({ addedCount: 1, interruption: 'cancelled' });
    expect(storage.listNames('imports')).toHaveLength(1);
  });
});
