import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../../test/builders/buildImage';
import { createTestLibrary, listTracks } from '../../../../../test/harness/testCore';
import { findCover } from './sidecars';

const TIDE = buildFlacFile({ artist: 'Ana', album: 'Tide' });
const RED = await buildImage('red');
const BLUE = await buildImage('blue');

describe('findCover', () => {
  it.each([
    [{ 'Tide.jpg': 9, 'folder.jpg': 9, 'Cover.PNG': 9 }, 'Cover.PNG'],
    [{ 'Tide.jpg': 9, 'front.webp': 9 }, 'front.webp'],
    [{ 'Tide.jpg': 9, 'album.jpg': 9 }, 'album.jpg'],
    [{ 'AlbumArtSmall.jpg': 2, 'AlbumArt_{1F}_Large.jpg': 9 }, 'AlbumArt_{1F}_Large.jpg'],
    [{ 'Folder.jpg': 2, 'front.jpg': 90 }, 'front.jpg'],
    [{ 'band.jpg': 9, 'Ana - Tide.jpg': 9 }, 'Ana - Tide.jpg'],
    [{ 'img001.jpg': 9 }, 'img001.jpg'],
    [{ 'img001.jpg': 9, 'img002.jpg': 9 }, undefined],
    [{ 'artist.jpg': 9 }, undefined],
  ])('among the sizes %j chooses %s', (sizesByName, expectedName) => {
    const images = Object.entries(sizesByName).map(([name, size]) => ({ name, size }));

    expect(findCover(images, 'Tide')?.name).toBe(expectedName);
  });
});

it.each(['Artwork', 'Covers', 'scans'])(
  'uses the front cover in the subdirectory %s',
  async (name) => {
    const { core, storage } = await createTestLibrary({
      'Tide/a.flac': TIDE,
      [`Tide/${name}/00 Back.jpg`]: BLUE,
      [`Tide/${name}/01 Front.jpg`]: RED,
    });
    const [{ artworkPath }] = await listTracks(core);

    expect(await readFile(storage.resolvePath(artworkPath))).toEqual(RED);
  },
);

describe('an artist image', () => {
  it.each(['Ana/Tide/artist.jpg', 'Ana/Artist.jpg'])('is read from %s', async (path) => {
    const { core, storage } = await createTestLibrary({
      'Ana/Tide/a.flac': TIDE,
      'Ana/Tide/cover.jpg': BLUE,
      [path]: RED,
    });
    const { artworkPath } = await core.library.getArtist('ana');

    expect(await readFile(storage.resolvePath(artworkPath))).toEqual(RED);
  });

  it('is dropped after its file was deleted', async () => {
    const { core, directory, rescanFolder } = await createTestLibrary({
      'Ana/Tide/a.flac': TIDE,
      'Ana/artist.jpg': RED,
    });
    await directory.deletePath('Ana/artist.jpg');

    await rescanFolder();

    expect(await core.library.getArtist('ana')).toMatchObject({ artworkPath: null });
  });
});
