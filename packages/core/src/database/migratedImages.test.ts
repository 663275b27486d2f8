import { describe, expect, it } from 'vitest';
import { buildCueSheet } from '../../../../test/builders/buildCueSheet';
import { CUE_TIMES, CUE_TITLES } from '../../../../test/harness/cueAlbum';
import { readLinks } from '../../../../test/harness/libraryLinks';
import { listTracks } from '../../../../test/harness/testCore';
import {
  createConnectedVersion1Device,
  VERSION_1_DATA,
} from '../../../../test/harness/version1Data';
import { createCore } from '../createCore';
import { getFileName } from '../text';

/** Launches with a sheet beside the file of the version 1 track that has `title`. */
async function launchWithSheet(title: string) {
  const image = VERSION_1_DATA.tracks.find((track) => track.title === title);
  const addedFiles = { [`${image.path}.cue`]: buildCueSheet(getFileName(image.path), CUE_TIMES) };
  const { services, database } = await createConnectedVersion1Device({ addedFiles });
  const core = await createCore(services);
  await core.runLaunchTasks();
  return { core, database, image };
}

describe('an image of version 1 that the first launch splits', () => {
  it('passes its playlist entry to all of its tracks', async () => {
    const { database } = await launchWithSheet('Duet');

    const { playlistItems } = await readLinks(database, 'title');

    expect(playlistItems).toEqual(expect.arrayContaining(CUE_TITLES));
    expect(playlistItems).not.toContain('Duet');
  });

  it('passes its download to all of its tracks', async () => {
    const { core, image } = await launchWithSheet('Downloaded');

    const tracks = (await listTracks(core)).filter(
      ({ localCopyPath }) => localCopyPath === image.localCopyPath,
    );

    expect(tracks.map(({ title }) => title)).toEqual(CUE_TITLES);
  });
});
