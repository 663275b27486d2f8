import { describe, expect, it } from 'vitest';
import { buildImage } from '../../../../../test/builders/buildImage';
import {
  buildTaggedFiles,
  importFileTree,
  listLibraryAlbums,
} from '../../../../../test/harness/taggedLibrary';
import {
  createTestCore,
  createTestLibrary,
  listTracks,
} from '../../../../../test/harness/testCore';

const TIDE = { artist: 'Ana', album: 'Tide', tracknumber: 1 };
const WREN = { artist: 'Bo', album: 'Wren', tracknumber: 1 };
const COVER = await buildImage('red');

describe('a picked cover.jpg', () => {
  it('is attached to the songs of one album, which count as added only', async () => {
    const { core } = await createTestCore();
    const files = buildTaggedFiles({ 'a.flac': TIDE, 'b.flac': { ...TIDE, tracknumber: 2 } });

    const result = await importFileTree(core, { ...files, 'cover.jpg': COVER });

    expect(result).toMatchObject({ addedCount: 2, updatedCount: 0, attachedPaths: ['cover.jpg'] });
  });

  it.each([
    ['different titles', WREN],
    ['one title', { ...TIDE, artist: 'Bo' }],
  ])('is reported as unused beside two albums with %s', async (_, otherTags) => {
    const { core } = await createTestCore();
    const files = buildTaggedFiles({ 'a.flac': TIDE, 'b.flac': otherTags });

    const result = await importFileTree(core, { ...files, 'cover.jpg': COVER });

    expect(result).toMatchObject({ unusedPaths: ['cover.jpg'], attachedPaths: [] });
  });

  it('is reported as unused when the second album is already in a folder', async () => {
    const { core } = await createTestLibrary(buildTaggedFiles({ 'b.flac': WREN }));
    const files = buildTaggedFiles({ 'a.flac': TIDE, 'b.flac': WREN });

    const result = await importFileTree(core, { ...files, 'cover.jpg': COVER });

    expect(result.unusedPaths).toEqual(['cover.jpg']);
  });
});

it('gives an image that is named after one of two albums to that album', async () => {
  const { core } = await createTestCore();

  await importFileTree(core, {
    ...buildTaggedFiles({ 'a.flac': TIDE, 'b.flac': WREN }),
    'Wren.jpg': COVER,
  });

  expect(await listLibraryAlbums(core)).toMatchObject([
    { artworkPath: null },
    { artworkPath: expect.any(String) },
  ]);
});

describe('a lyrics file that is picked after its song', () => {
  it('becomes its lyrics', async () => {
    const { core } = await createTestCore();
    await importFileTree(core, buildTaggedFiles({ 'one.flac': TIDE }));

    await importFileTree(core, { 'one.lrc': 'La' });

    expect(await listTracks(core)).toMatchObject([{ lyricsText: 'La' }]);
  });

  it.each([
    [{ 'A/one.flac': TIDE }, { attachedPaths: ['one.lrc'], unusedPaths: [] }],
    [
      { 'A/one.flac': TIDE, 'B/one.flac': WREN },
      { attachedPaths: [], unusedPaths: ['one.lrc'] },
    ],
  ])('after the import of %j gives %j', async (tagsByPath, expectedResult) => {
    const { core } = await createTestCore();
    await importFileTree(core, buildTaggedFiles(tagsByPath));

    expect(await importFileTree(core, { 'one.lrc': 'La' })).toMatchObject(expectedResult);
  });
});
