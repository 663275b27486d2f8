import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import { buildImage } from '../../../../test/builders/buildImage';
import { createTestLibrary, listTracks } from '../../../../test/harness/testCore';

const RED = /^#[d-f].[0-2].[0-2].$/;

async function createLibraryWithCover(cover: Uint8Array) {
  const library = await createTestLibrary({ 'a.flac': buildFlacFile({}, { cover }) });
  const [{ artworkPath }] = await listTracks(library.core);
  return { ...library, getColor: () => library.core.covers.getColor(artworkPath) };
}

/** Builds a cover of 200 pixels with a red square in its center. */
async function buildRedSquare(background: string, squareSizePx: number) {
  return sharp(await buildImage(background, 200))
    .composite([{ input: await buildImage('red', squareSizePx) }])
    .toBuffer();
}

it.each(['white', 'black', 'gray', '#f4f0e8'])('finds no color in a %s cover', async (color) => {
  const { getColor } = await createLibraryWithCover(await buildImage(color));

  expect(await getColor()).toBeNull();
});

it.each(['white', 'black'])('finds the color of a shape on a %s cover', async (background) => {
  const { getColor } = await createLibraryWithCover(await buildRedSquare(background, 80));

  expect(await getColor()).toMatch(RED);
});

it('ignores a small logo on a grey cover', async () => {
  const { getColor } = await createLibraryWithCover(await buildRedSquare('gray', 12));

  expect(await getColor()).toBeNull();
});

it.each(['red', 'white'])('reads a %s cover only once', async (color) => {
  const { core, getColor } = await createLibraryWithCover(await buildImage(color));
  await getColor();
  const writeThumbnail = vi.spyOn(core.services.fileStorage, 'writeThumbnail');

  await getColor();

  expect(writeThumbnail).not.toHaveBeenCalled();
});

it('finds a color while another cover is still being read', async () => {
  const { core, getColor } = await createLibraryWithCover(await buildImage('red'));
  vi.spyOn(core.services.fileStorage, 'writeThumbnail').mockReturnValueOnce(new Promise(() => {}));
  void core.covers.getColor('artwork/other.jpg');

  expect(await getColor()).toMatch(RED);
});

it('deletes the stored color with its cover', async () => {
  const { core, database, directory, getColor, rescanFolder } = await createLibraryWithCover(
    await buildImage('red'),
  );
  await getColor();
  await directory.deletePath('a.flac');
  await rescanFolder();

  await core.cleanup.removeMissingTracks({ protectOnCleanup: true });

  expect(await database.query('SELECT * FROM coverColors')).toEqual([]);
});
