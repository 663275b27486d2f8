import { utimes } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { buildWavFile } from '../../../../../test/builders/buildAudioFiles';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { joinBytes } from '../../../../../test/builders/buildId3Tag';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import {
  createTestCore,
  createTestLibrary,
  findTrack,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory, type FileTree } from '../../../../../test/harness/testDirectory';
import { HEAD_BYTES } from '../../tags';

const TIDE_TAGS = { title: 'Tide', artist: 'Ana', album: 'Harbor' };
const TIDE = buildFlacFile(TIDE_TAGS);
const TIDE_WITH_GENRE = buildFlacFile({ ...TIDE_TAGS, genre: 'Folk' });
const WREN = buildFlacFile({ title: 'Wren', artist: 'Bo', album: 'Canopy' });

/** Scans `files`, and links the track titled "Tide". */
async function createLinkedLibrary(files: FileTree = { 'a.flac': TIDE }) {
  const library = await createTestLibrary(files);
  const { id: trackId } = await findTrack(library.core, 'Tide');
  await linkTrack(library, trackId);
  return { ...library, trackId };
}

describe('a renamed or moved file', () => {
  it.each(['b.flac', 'A.flac', 'Other/a.flac', 'Other/Nested/b.flac'])(
    'keeps its id at %s',
    async (path) => {
      const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
      await directory.movePath('a.flac', path);

      await rescanFolder();

      expect(await listTracks(core)).toMatchObject([{ id: trackId, path, missing: false }]);
    },
  );

  it('keeps its links when its directory is renamed', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary({ 'Old/a.flac': TIDE });
    await directory.movePath('Old', 'New');

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('New/a.flac'));
  });

  it('keeps its links when it swaps names with another file', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary({
      'a.flac': TIDE,
      'b.flac': WREN,
    });
    await directory.writeFile('a.flac', WREN);
    await directory.writeFile('b.flac', TIDE);

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('b.flac'));
  });

  it('keeps its links when a new file takes its old path', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary();
    await directory.movePath('a.flac', 'b.flac');
    await directory.writeFile('a.flac', WREN);

    await rescanFolder();

    expect(await readLinks(database, 'title')).toEqual(buildExpectedLinks('Tide'));
  });

  it('keeps its id when it returns under another name after it was missing', async () => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
    await directory.deletePath('a.flac');
    await rescanFolder();
    await directory.writeFile('b.flac', TIDE);

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ id: trackId, missing: false }]);
  });
});

describe('a retagged file', () => {
  it('keeps its id and gets the new tags', async () => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
    await directory.writeFile('a.flac', buildFlacFile({ title: 'Low Tide' }));

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ id: trackId, title: 'Low Tide' }]);
  });

  it('keeps its id when the tagger also renamed it', async () => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
    await directory.deletePath('a.flac');
    await directory.writeFile('Ana/01 Tide.flac', TIDE_WITH_GENRE);

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([
      { id: trackId, path: 'Ana/01 Tide.flac', isFavorite: true },
    ]);
  });

  it('is reread by a verifying scan when its size and time are unchanged', async () => {
    const { core, directory, folderId } = await createLinkedLibrary();
    const modifiedAt = new Date((await findTrack(core, 'Tide')).modifiedAt);
    await directory.writeFile('a.flac', buildFlacFile({ ...TIDE_TAGS, title: 'Time' }));
    await utimes(directory.resolvePath('a.flac'), modifiedAt, modifiedAt);

    await core.roots.rescanRoot(folderId, { verifiesContent: true });

    expect(await listTracks(core)).toMatchObject([{ title: 'Time' }]);
  });
});

describe('an unchanged file', () => {
  it('is not read by a rescan', async () => {
    const { fakes, rescanFolder } = await createLinkedLibrary();
    const readRange = vi.spyOn(fakes.directoryAccess, 'readRange');

    await rescanFolder();

    expect(readRange).not.toHaveBeenCalled();
  });

  it('is not counted as updated by a verifying scan', async () => {
    const { core, folderId } = await createLinkedLibrary();

    const result = await core.roots.rescanRoot(folderId, { verifiesContent: true });

    expect(result).toMatchObject({ addedCount: 0, updatedCount: 0, missingCount: 0 });
  });
});

describe('copies', () => {
  it('are two tracks with stable ids across rescans', async () => {
    const { core, rescanFolder } = await createTestLibrary({ 'A/a.flac': TIDE, 'B/a.flac': TIDE });
    const tracksBefore = await listTracks(core);

    await rescanFolder();

    expect(tracksBefore).toHaveLength(2);
    expect(await listTracks(core)).toEqual(tracksBefore);
  });

  it('leave the links on the original', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary();
    await directory.writeFile('Copy/a.flac', TIDE);

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('a.flac'));
  });

  it('are matched by file name when both move', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary({
      'a.flac': TIDE,
      'b.flac': TIDE,
    });
    await directory.movePath('a.flac', 'Z/a.flac');
    await directory.movePath('b.flac', 'Y/b.flac');

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('Z/a.flac'));
  });
});

describe('a deleted file', () => {
  it('leaves its track to a copy in another source', async () => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
    await core.roots.addFolder(await createTestDirectory({ 'b.flac': TIDE }));
    await directory.deletePath('a.flac');

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ id: trackId, path: 'b.flac', missing: false }]);
  });

  it.each([
    ['two tracks match', { 'b.flac': TIDE, 'c.flac': TIDE_WITH_GENRE }],
    [
      'the duration differs by more than 1 s',
      { 'b.flac': buildFlacFile(TIDE_TAGS, { durationMs: 181_500 }) },
    ],
  ])('is missing when, in another source, %s', async (_, otherFiles) => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary();
    await core.roots.addFolder(await createTestDirectory(otherFiles));
    await directory.deletePath('a.flac');

    await rescanFolder();

    expect(await core.library.getTrack(trackId)).toMatchObject({ missing: true });
  });

  it('is not continued by a file with the same fallback values', async () => {
    const { core, directory, rescanFolder, trackId } = await createLinkedLibrary({
      'A/Tide.flac': buildFlacFile(),
    });
    await directory.deletePath('A');
    await directory.writeFile('B/Tide.flac', buildFlacFile({}, { audio: 'another recording' }));

    await rescanFolder();

    expect(await core.library.getTrack(trackId)).toMatchObject({ missing: true });
  });
});

describe('two WAV files of equal size that start with silence', () => {
  const buildRecording = (sound: string) =>
    buildWavFile({}, undefined, joinBytes(Buffer.alloc(HEAD_BYTES), sound));
  const FILES = { 'Tide.wav': buildRecording('tide'), 'Wren.wav': buildRecording('wren') };

  it('are imported as two tracks', async () => {
    const { core } = await createTestCore();
    const directory = await createTestDirectory(FILES);

    const result = await core.scanner.importFiles(Object.keys(FILES).map(directory.pickFile));

    expect(result).toMatchObject({ addedCount: 2, duplicatePaths: [] });
  });

  it('are not merged when one is deleted', async () => {
    const { core, directory, rescanFolder } = await createLinkedLibrary(FILES);
    await directory.deletePath('Tide.wav');

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([
      { title: 'Tide', isFavorite: true, missing: true },
      { title: 'Wren', isFavorite: false, missing: false },
    ]);
  });

  it('keep their own links when both are renamed', async () => {
    const { database, directory, rescanFolder } = await createLinkedLibrary(FILES);
    await directory.movePath('Tide.wav', '2.wav');
    await directory.movePath('Wren.wav', '1.wav');

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('2.wav'));
  });
});
