import { rename } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { buildTaggedFiles, createTaggedLibrary } from '../../../../../test/harness/taggedLibrary';
import { findTrack, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { createRemoteLibrary } from '../../../../../test/harness/testServer';
import { resolveRemoteFile } from '../../../../../test/harness/remoteFiles';

const HARBOR = { artist: 'Ana', album: 'Harbor' };
const TIDE = { ...HARBOR, title: 'Tide' };
const WREN = { ...HARBOR, title: 'Wren' };

describe('a file that is retagged and renamed before one rescan', () => {
  it.each([{ ...TIDE, title: 'Tdie' }, {}])('keeps its id when its tags were %j', async (tags) => {
    const { core, directory, rescanFolder } = await createTaggedLibrary({ 'a.flac': tags });
    const [{ id }] = await listTracks(core);
    await directory.deletePath('a.flac');
    await directory.writeFile('Ana/Tide.flac', buildFlacFile(TIDE, { audio: 'a.flac' }));

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([{ id, title: 'Tide', missing: false }]);
  });

  it('keeps the track and album ids of a whole album', async () => {
    const { core, directory, rescanFolder } = await createTaggedLibrary({
      'rip/1.flac': { title: 'Track 1', artist: 'Anna', album: 'Harbour' },
      'rip/2.flac': { title: 'Track 2', artist: 'Anna', album: 'Harbour' },
    });
    const expectedIds = (await listTracks(core)).map(({ id, albumId }) => ({ id, albumId }));
    await directory.deletePath('rip');
    await directory.writeFile('Harbor/Tide.flac', buildFlacFile(TIDE, { audio: 'rip/1.flac' }));
    await directory.writeFile('Harbor/Wren.flac', buildFlacFile(WREN, { audio: 'rip/2.flac' }));

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject(expectedIds);
  });
});

describe('two files that swap names and track numbers', () => {
  async function swapFiles() {
    const library = await createRemoteLibrary(
      buildTaggedFiles({
        '01.flac': { ...HARBOR, tracknumber: 1 },
        '02.flac': { ...HARBOR, tracknumber: 2 },
      }),
    );
    const { core, server } = library;
    await linkTrack(library, (await findTrack(core, '01')).id);
    server.writeFile('01.flac', buildFlacFile({ ...HARBOR, tracknumber: 1 }, { audio: '02.flac' }));
    server.writeFile('02.flac', buildFlacFile({ ...HARBOR, tracknumber: 2 }, { audio: '01.flac' }));
    return library;
  }

  it('keep the links on the audio after a rescan', async () => {
    const { database, rescanRoot } = await swapFiles();

    await rescanRoot();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('02.flac'));
  });

  it.each(['01.flac', '02.flac'])(
    'keep the links on the audio when %s is streamed',
    async (path) => {
      const library = await swapFiles();

      await resolveRemoteFile(library, path);

      expect(await readLinks(library.database, 'path')).toEqual(buildExpectedLinks('02.flac'));
    },
  );
});

describe('a missing track', () => {
  it('stays missing when an unrelated file later gets its name', async () => {
    const { core, directory, rescanFolder } = await createTaggedLibrary({ 'a.flac': TIDE });
    await directory.deletePath('a.flac');
    await rescanFolder();
    await directory.writeFile('a.flac', buildFlacFile(WREN, { audio: 'other' }));

    await rescanFolder();

    expect(await listTracks(core)).toMatchObject([
      { title: 'Tide', missing: true },
      { title: 'Wren', missing: false },
    ]);
  });

  it('is not continued by other audio to which a ripper gave the same fallback tags', async () => {
    const tags = { title: 'Track 1', artist: 'Unknown artist', album: 'Unknown album' };
    const { core, directory, rescanFolder } = await createTaggedLibrary({ 'A/1.flac': tags });
    const [{ id }] = await listTracks(core);
    await directory.deletePath('A');
    await directory.writeFile('B/1.flac', buildFlacFile(tags, { audio: 'other' }));

    await rescanFolder();

    expect(await core.library.getTrack(id)).toMatchObject({ missing: true });
  });
});

describe('a favorite whose file is deleted while another encoding stays in the source', () => {
  async function deleteFavorite() {
    const library = await createTaggedLibrary({ 'lossless.flac': TIDE });
    await linkTrack(library, (await findTrack(library.core, 'Tide')).id);
    await library.directory.writeFile('lossy.flac', buildFlacFile(TIDE, { audio: 'lossy' }));
    await library.rescanFolder();
    await library.directory.deletePath('lossless.flac');
    await library.rescanFolder();
    return library;
  }

  it('is missing', async () => {
    const { database } = await deleteFavorite();

    expect(await readLinks(database, 'missing')).toEqual(buildExpectedLinks(1));
  });

  it('is the favorite again when its file returns', async () => {
    const { database, directory, rescanFolder } = await deleteFavorite();
    await directory.writeFile('back.flac', buildFlacFile(TIDE, { audio: 'lossless.flac' }));

    await rescanFolder();

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('back.flac'));
  });

  it('gives its links to the match that Cleanup offers', async () => {
    const { core, database } = await deleteFavorite();
    const [{ id, match }] = await core.cleanup.listMissingTracks({ offset: 0, limit: 1 });

    await core.cleanup.moveLinks(id, match.trackId);

    expect(await readLinks(database, 'path')).toEqual(buildExpectedLinks('lossy.flac'));
  });

  it('is offered no match when two files fit', async () => {
    const { core, directory, rescanFolder } = await deleteFavorite();
    await directory.writeFile('b.flac', buildFlacFile(TIDE, { audio: 'second' }));
    await directory.writeFile('c.flac', buildFlacFile(TIDE, { audio: 'third' }));
    await rescanFolder();

    expect(await core.cleanup.listMissingTracks({ offset: 0, limit: 1 })).toMatchObject([
      { match: null },
    ]);
  });
});

describe('a share that lists as empty and then returns', () => {
  async function remountShare() {
    const library = await createTaggedLibrary({ 'Share/a.flac': TIDE, 'Share/b.flac': WREN });
    const tracksBefore = await listTracks(library.core);
    const mountedPath = library.directory.resolvePath('Share');
    const unmountedPath = (await createTestDirectory()).resolvePath('Share');
    await rename(mountedPath, unmountedPath);
    await library.rescanFolder();
    await rename(unmountedPath, mountedPath);
    return { ...library, tracksBefore };
  }

  it('has the tracks that it had before', async () => {
    const { core, rescanFolder, tracksBefore } = await remountShare();

    await rescanFolder();

    expect(await listTracks(core)).toEqual(tracksBefore);
  });

  it('has no file read again', async () => {
    const { fakes, rescanFolder } = await remountShare();
    const readRange = vi.spyOn(fakes.directoryAccess, 'readRange');

    await rescanFolder();

    expect(readRange).not.toHaveBeenCalled();
  });
});

it.each([
  [{ 'A/a.flac': '', 'A/b.flac': '' }, true],
  [{ 'A/a.flac': '', 'C/c.flac': '' }, false],
])('hasFolderFiles for a directory with %j is %s', async (files, expected) => {
  const { core, folderId } = await createTaggedLibrary({
    'A/a.flac': {},
    'A/b.flac': {},
    'B/c.flac': {},
  });

  expect(await core.roots.hasFolderFiles(folderId, await createTestDirectory(files))).toBe(
    expected,
  );
});
