import { rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { CUE_ALBUM, CUE_TITLES } from '../../../../../test/harness/cueAlbum';
import { importFileTree } from '../../../../../test/harness/taggedLibrary';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { readPlaylists } from '../../../../../test/harness/testPlaylists';

const SONG_AND_LIST = {
  'Other/z.flac': buildFlacFile(),
  'Lists/Mix.m3u': '../a.flac\n../Other/z.flac',
};

describe('a playlist entry with the path of an image', () => {
  it('stands for all of its tracks', async () => {
    const { core } = await createTestLibrary({ ...CUE_ALBUM, ...SONG_AND_LIST });

    expect(await readPlaylists(core)).toEqual({ Mix: [...CUE_TITLES, 'z'] });
  });

  it('stands for all of its tracks when the image arrives later', async () => {
    const { core } = await createTestLibrary(SONG_AND_LIST);

    await importFileTree(core, CUE_ALBUM);

    expect(await readPlaylists(core)).toEqual({ Mix: [...CUE_TITLES, 'z'] });
  });

  it('does not become one of its tracks after the image is renamed', async () => {
    const { 'a.flac': image, 'a.cue': sheet } = CUE_ALBUM;
    const { core, directory, rescanFolder } = await createTestLibrary({
      ...CUE_ALBUM,
      ...SONG_AND_LIST,
    });
    await rm(directory.resolvePath('a.flac'));
    await directory.writeFile('b.flac', image);
    await directory.writeFile('a.cue', sheet.replace(/FILE "a\./, 'FILE "b.'));
    await directory.writeFile('Lists/Mix.m3u', '../Other/z.flac\n../a.flac\n');

    await rescanFolder();

    expect(await readPlaylists(core)).toEqual({ Mix: ['z', null] });
  });

  it('stands for the one track that its title names, as an export writes it', async () => {
    const list = '#EXTM3U\n#EXTINF:90,Ana - Noon\n../a.flac\n../Other/z.flac';
    const { core } = await createTestLibrary({
      ...CUE_ALBUM,
      ...SONG_AND_LIST,
      'Lists/Mix.m3u': list,
    });

    expect(await readPlaylists(core)).toEqual({ Mix: ['Noon', 'z'] });
  });
});
