import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { buildExpectedLinks, linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { createTestCore, findTrack, listTracks } from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';

/** Mounts the subdirectory "Music", and links its track "Tide". */
async function mountMusicDirectory() {
  const testCore = await createTestCore();
  const directory = await createTestDirectory({
    'Music/Ana/a.flac': buildFlacFile({ title: 'Tide' }),
    'Music/b.flac': buildFlacFile({ title: 'Wren' }),
  });
  const pickDirectory = (path: string) => ({ bookmark: directory.resolvePath(path) });
  await testCore.core.roots.addFolder(pickDirectory('Music'));
  await linkTrack(testCore, (await findTrack(testCore.core, 'Tide')).id);
  return {
    ...testCore,
    directory,
    pickDirectory,
    folderId: testCore.core.folders.store.getState().folders[0].id,
  };
}

describe('a folder that is unreadable at launch', () => {
  it('is disconnected', async () => {
    const { directory, relaunchCore } = await mountMusicDirectory();
    await directory.movePath('Music', 'Unmounted');

    const core = await relaunchCore();

    expect(core.folders.store.getState().folders).toMatchObject([{ isDisconnected: true }]);
  });

  it('leaves its tracks unchanged', async () => {
    const { core, directory, relaunchCore } = await mountMusicDirectory();
    const tracksBefore = await listTracks(core);
    await directory.movePath('Music', 'Unmounted');

    expect(await listTracks(await relaunchCore())).toEqual(tracksBefore);
  });

  it('is ready again once it is readable', async () => {
    const { directory, folderId, relaunchCore } = await mountMusicDirectory();
    await directory.movePath('Music', 'Unmounted');
    const core = await relaunchCore();
    await directory.movePath('Unmounted', 'Music');

    await core.roots.rescanRoot(folderId);

    expect(core.folders.store.getState().folders).toMatchObject([{ isDisconnected: false }]);
  });
});

describe('reconnectFolder', () => {
  it('keeps the folder id and its tracks', async () => {
    const { core, directory, folderId, pickDirectory } = await mountMusicDirectory();
    const tracksBefore = await listTracks(core);
    await directory.movePath('Music', 'Renamed');

    await core.roots.reconnectFolder(folderId, pickDirectory('Renamed'));

    expect(core.folders.store.getState().folders).toMatchObject([
      { id: folderId, displayName: 'Renamed' },
    ]);
    expect(await listTracks(core)).toEqual(tracksBefore);
  });

  it('rejects a directory that belongs to another folder', async () => {
    const { core, folderId } = await mountMusicDirectory();
    const otherDirectory = await createTestDirectory();
    await core.roots.addFolder(otherDirectory);

    await expect(core.roots.reconnectFolder(folderId, otherDirectory)).rejects.toMatchObject({
      code: 'folder_already_added',
    });
  });
});

describe('overlapping folders', () => {
  it.each([
    ['the same directory', 'Music'],
    ['a subdirectory', 'Music/Ana'],
    ['the parent', ''],
  ])('adds no track twice for %s', async (_, path) => {
    const { core, pickDirectory } = await mountMusicDirectory();

    await core.roots.addFolder(pickDirectory(path));

    expect(await listTracks(core)).toMatchObject([
      { title: 'Tide', isFavorite: true, missing: false },
      { title: 'Wren', missing: false },
    ]);
  });

  it('replaces a folder with its parent', async () => {
    const { core, directory } = await mountMusicDirectory();

    await core.roots.addFolder(directory);

    expect(core.folders.store.getState().folders).toMatchObject([{ bookmark: directory.rootPath }]);
  });
});

describe('removeFolder', () => {
  it('keeps only the linked tracks, as missing', async () => {
    const { core, folderId } = await mountMusicDirectory();

    await core.roots.removeRoot(folderId);

    expect(await listTracks(core)).toMatchObject([{ title: 'Tide', missing: true }]);
  });

  it('leaves the files in the directory', async () => {
    const { core, directory, folderId } = await mountMusicDirectory();

    await core.roots.removeRoot(folderId);

    expect(directory.listNames('Music')).toEqual(['Ana', 'b.flac']);
  });

  it('lets the kept tracks relink when the directory is added again', async () => {
    const { core, database, folderId, pickDirectory } = await mountMusicDirectory();
    await core.roots.removeRoot(folderId);

    await core.roots.addFolder(pickDirectory('Music'));

    expect(await readLinks(database, 'missing')).toEqual(buildExpectedLinks(0));
  });
});
