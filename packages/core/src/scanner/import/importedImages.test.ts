import { describe, expect, it } from 'vitest';
import { buildCueSheet } from '../../../../../test/builders/buildCueSheet';
import { buildImage } from '../../../../../test/builders/buildImage';
import { encodeText } from '../../../../../test/builders/encodeText';
import {
  CUE_ALBUM,
  CUE_IMAGE,
  CUE_SHEET,
  CUE_TITLES,
  listPresentTitles,
  listPresentTrackIds,
} from '../../../../../test/harness/cueAlbum';
import { importFileTree } from '../../../../../test/harness/taggedLibrary';
import {
  createTestCore,
  findTrack,
  listTitles,
  listTracks,
} from '../../../../../test/harness/testCore';
import type { FileTree } from '../../../../../test/harness/testDirectory';
import { changeTagEncoding } from '../changeTagEncoding';

async function importAlbum(files: FileTree = CUE_ALBUM) {
  const testCore = await createTestCore();
  return { ...testCore, result: await importFileTree(testCore.core, files) };
}

describe('an imported image', () => {
  it('is divided by the sheet that was picked with it', async () => {
    const { result } = await importAlbum();

    expect(result).toMatchObject({ addedCount: 3, attachedPaths: ['a.cue'], unsupportedPaths: [] });
  });

  it.each([
    ['alone', { 'a.cue': CUE_SHEET }],
    ['with the image', CUE_ALBUM],
  ])('is divided by a sheet that is picked later, %s', async (_name, files) => {
    const { core } = await importAlbum({ 'a.flac': CUE_IMAGE });

    await importFileTree(core, files);

    expect(await listTitles(core)).toEqual(CUE_TITLES);
  });

  it('gives a picked cover to all of its tracks', async () => {
    const { core } = await importAlbum({ ...CUE_ALBUM, 'cover.jpg': await buildImage('red') });

    expect(await listTracks(core)).toMatchObject(
      CUE_TITLES.map((title) => ({ title, artworkPath: expect.any(String) })),
    );
  });

  it('has its sheet decoded again when the language changes', async () => {
    const sheet = encodeText(CUE_SHEET.replace('Tide', 'Ω'), 'windows-1253');
    const { core } = await importAlbum({ ...CUE_ALBUM, 'a.cue': sheet });

    await changeTagEncoding(core, 'windows-1253');

    expect(await listTitles(core)).toEqual(['Dawn', 'Noon', 'Ω']);
  });

  it('stays when one of its tracks is deleted', async () => {
    const { core, storage } = await importAlbum();

    await core.scanner.deleteTrackFiles([(await findTrack(core, 'Noon')).id], 'imported');
    await core.scanner.rescanImports();

    expect(await listPresentTitles(core)).toEqual(['Dawn', 'Tide']);
    expect(storage.listNames('imports')).toHaveLength(2);
  });

  it('stays when a track that a newer sheet omits is deleted', async () => {
    const { core, storage } = await importAlbum();
    const { id } = await findTrack(core, 'Noon');
    await importFileTree(core, {
      'a.cue': buildCueSheet('a.flac', { Dawn: '00:00:00', Tide: '02:30:00' }),
    });

    await core.scanner.deleteTrackFiles([id], 'imported');

    expect(storage.listNames('imports')).toHaveLength(2);
  });

  it('is deleted with its sheet when its last track is', async () => {
    const { core, storage } = await importAlbum();

    await core.scanner.deleteTrackFiles(await listPresentTrackIds(core), 'imported');

    expect(storage.listNames('imports')).toEqual([]);
  });
});

describe('a track that was deleted from an imported image', () => {
  async function deleteSecondTrack(files: FileTree = CUE_ALBUM) {
    const { core } = await importAlbum(files);
    await core.scanner.deleteTrackFiles([(await findTrack(core, 'Noon')).id], 'imported');
    return core;
  }

  it('stays deleted when the language changes', async () => {
    const sheet = encodeText(CUE_SHEET.replace('Tide', 'Ω'), 'windows-1253');
    const core = await deleteSecondTrack({ ...CUE_ALBUM, 'a.cue': sheet });

    await changeTagEncoding(core, 'windows-1253');

    expect(await listTitles(core)).toEqual(['Dawn', 'Ω']);
  });

  it('stays deleted when a cover is attached', async () => {
    const core = await deleteSecondTrack();

    await importFileTree(core, { 'a.flac': CUE_IMAGE, 'cover.jpg': await buildImage('red') });

    expect(await listTracks(core)).toMatchObject([
      { title: 'Dawn', artworkPath: expect.any(String) },
      { title: 'Tide', artworkPath: expect.any(String) },
    ]);
  });

  it('returns when the sheet is picked again', async () => {
    const core = await deleteSecondTrack();

    await importFileTree(core, { 'a.cue': CUE_SHEET });

    expect(await listTitles(core)).toEqual(CUE_TITLES);
  });
});

it('reports a picked sheet that fits no image', async () => {
  const { result } = await importAlbum({ 'a.cue': CUE_SHEET });

  expect(result.unusedPaths).toEqual(['a.cue']);
});
