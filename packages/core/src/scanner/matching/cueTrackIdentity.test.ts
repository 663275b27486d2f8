import { describe, expect, it } from 'vitest';
import { buildCueSheet } from '../../../../../test/builders/buildCueSheet';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { findInconsistencies } from '../../../../../test/faults/findInconsistencies';
import {
  CUE_ALBUM,
  CUE_IMAGE,
  CUE_SHEET,
  CUE_TITLES,
  listPresentTrackIds,
  listPresentTracks,
} from '../../../../../test/harness/cueAlbum';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { FIRST_PAGE } from '../../../../../test/harness/seededCore';
import { createTestLibrary, listTitles, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory, type FileTree } from '../../../../../test/harness/testDirectory';
import { readPlaylists } from '../../../../../test/harness/testPlaylists';
import { createTrackReference } from '../../context';

async function createCueLibrary(files: FileTree = CUE_ALBUM) {
  const library = await createTestLibrary(files);
  const { core, directory } = library;
  return {
    ...library,
    trackIds: await listPresentTrackIds(core),
    async saveSheet(text: string) {
      await directory.writeFile('a.cue', text);
      await core.roots.rescanFolders();
    },
  };
}

describe('CUE tracks', () => {
  it('keep their ids when the image is renamed', async () => {
    const { core, directory, trackIds } = await createCueLibrary();

    await directory.movePath('a.flac', 'Harbor.flac');
    await core.roots.rescanFolders();

    expect(await listTracks(core)).toMatchObject(trackIds.map((id) => ({ id, missing: false })));
  });

  it.each([
    ['a title', CUE_SHEET.replace('Noon', 'Night')],
    ['an index', CUE_SHEET.replace('01:00:00', '01:10:00')],
    ['a title and its index', CUE_SHEET.replace('Noon', 'Night').replace('01:00:00', '01:10:00')],
    ['the artist and album', CUE_SHEET.replace('Ana', 'Bo').replace('Harbor', 'Pier')],
  ])('keep their ids after an edit of %s', async (_name, sheet) => {
    const { core, saveSheet, trackIds } = await createCueLibrary();

    await saveSheet(sheet);

    expect(await listTracks(core)).toMatchObject(trackIds.map((id) => ({ id, missing: false })));
  });

  it('follow their audio when an inserted track renumbers them', async () => {
    const { core, saveSheet, trackIds } = await createCueLibrary();

    await saveSheet(
      buildCueSheet('a.flac', {
        Dawn: '00:00:00',
        Wren: '00:20:00',
        Noon: '01:00:00',
        Tide: '02:30:00',
      }),
    );

    expect(await listPresentTrackIds(core)).toEqual([...trackIds, expect.any(String)]);
  });

  it('are missing when the sheet no longer lists them', async () => {
    const { core, saveSheet } = await createCueLibrary();

    await saveSheet(buildCueSheet('a.flac', { Dawn: '00:00:00', Tide: '02:30:00' }));

    expect(await core.cleanup.listMissingTracks(FIRST_PAGE)).toMatchObject([{ title: 'Noon' }]);
  });

  it('regain their own links when a damaged sheet is repaired', async () => {
    const library = await createCueLibrary();
    await linkTrack(library, library.trackIds[1]);

    await library.saveSheet('damaged');
    await library.saveSheet(CUE_SHEET);

    expect(await listPresentTrackIds(library.core)).toEqual(library.trackIds);
    expect(await readLinks(library.database, 'title')).toEqual(buildExpectedLinks('Noon'));
  });

  it('leave consistent rows after a sheet was edited, damaged and repaired', async () => {
    const { database, storage, saveSheet } = await createCueLibrary();

    await saveSheet(buildCueSheet('a.flac', { Dawn: '00:00:00', Tide: '02:30:00' }));
    await saveSheet('damaged');
    await saveSheet(CUE_SHEET);

    expect(await findInconsistencies(database, storage)).toEqual([]);
    expect(await database.query('SELECT isAbsent FROM files')).toEqual([{ isAbsent: 0 }]);
  });

  it('continue as the songs that were cut out of the image', async () => {
    const { core, directory, trackIds } = await createCueLibrary();
    const tags = { artist: 'Ana', album: 'Harbor' };
    await directory.deletePath('a.flac');
    await directory.writeFile(
      '1.flac',
      buildFlacFile({ ...tags, title: 'Dawn' }, { durationMs: 60_000 }),
    );
    await directory.writeFile(
      '2.flac',
      buildFlacFile({ ...tags, title: 'Noon' }, { durationMs: 90_000 }),
    );

    await core.roots.rescanFolders();

    expect(await Promise.all(trackIds.map(core.library.getTrack))).toMatchObject([
      { path: '1.flac', startSample: null },
      { path: '2.flac', startSample: null },
      { missing: true },
    ]);
  });

  it('all return when a folder with one favorite is removed and added again', async () => {
    const library = await createCueLibrary();
    const { core, directory, trackIds } = library;
    await linkTrack(library, trackIds[1]);

    await core.roots.removeRoot(core.folders.store.getState().folders[0].id);
    await core.roots.addFolder(directory);

    expect(await listPresentTracks(core)).toMatchObject([{}, { id: trackIds[1] }, {}]);
  });

  it('are listed once when two sources hold the image', async () => {
    const { core, trackIds } = await createCueLibrary();

    await core.roots.addFolder(await createTestDirectory(CUE_ALBUM));

    expect(await listPresentTrackIds(core)).toEqual(trackIds);
  });
});

describe('an image that a sheet first splits', () => {
  async function splitLinkedImage() {
    const library = await createCueLibrary({ 'a.flac': CUE_IMAGE, 'z.flac': buildFlacFile() });
    const [image, song] = library.trackIds.map(createTrackReference);
    await library.core.items.setFavorite([image], true);
    await library.core.playlists.createPlaylist('Mix', [song, image, song, image]);
    await library.saveSheet(CUE_SHEET);
    return library;
  }

  it('passes its favorite to all tracks, and is no song itself', async () => {
    const { core } = await splitLinkedImage();

    expect(await listTracks(core)).toMatchObject([
      ...CUE_TITLES.map((title) => ({ title, isFavorite: true })),
      { title: 'z', isFavorite: false },
    ]);
  });

  it('passes each playlist entry to all tracks, in its position', async () => {
    const { core } = await splitLinkedImage();

    expect(await readPlaylists(core)).toEqual({ Mix: ['z', ...CUE_TITLES, 'z', ...CUE_TITLES] });
  });

  it('passes its entries once when two sources hold it', async () => {
    const library = await createCueLibrary({ 'a.flac': CUE_IMAGE });
    const otherDirectory = await createTestDirectory({ 'a.flac': CUE_IMAGE });
    await library.core.roots.addFolder(otherDirectory);
    await linkTrack(library, library.trackIds[0]);

    await otherDirectory.writeFile('a.cue', CUE_SHEET);
    await library.saveSheet(CUE_SHEET);

    expect(await readPlaylists(library.core)).toEqual({ Mix: CUE_TITLES });
    expect(await listTitles(library.core)).toEqual(CUE_TITLES);
  });
});
