import { describe, expect, it } from 'vitest';
import { linkTrack } from '../../../../test/harness/libraryLinks';
import { buildTaggedFiles, importFileTree } from '../../../../test/harness/taggedLibrary';
import {
  createBackupText,
  dumpDatabase,
  previewBackupText,
  readUserData,
  restoreBackupText,
  transferBackup,
} from '../../../../test/harness/testBackup';
import {
  createTestCore,
  createTestLibrary,
  findTrack,
  listTitles,
} from '../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../test/harness/testDirectory';

const FILES = buildTaggedFiles({ 'Tide/01.flac': { title: 'Ebb', artist: 'Ana', album: 'Tide' } });

/** A fresh install that has restored a favorite in a playlist, without its folder. */
async function createWaitingPhone() {
  const oldPhone = await createTestLibrary(FILES);
  await linkTrack(oldPhone, (await findTrack(oldPhone.core, 'Ebb')).id);
  const backupText = await createBackupText(oldPhone);
  const phone = await createTestCore();
  await restoreBackupText(phone, backupText);
  return { ...phone, oldPhone, backupText };
}

describe('a track that waits for its source', () => {
  it('is listed under the name of its folder', async () => {
    const { core, oldPhone } = await createWaitingPhone();
    const name = oldPhone.core.folders.store.getState().folders[0].displayName;

    expect(await core.backup.listAwaitedSources()).toMatchObject([
      { type: 'folder', name, waitingTrackCount: 1 },
    ]);
  });

  it('keeps its position in a playlist as a missing track', async () => {
    expect((await readUserData(await createWaitingPhone())).entries).toEqual(['Mix | missing Ebb']);
  });

  it('is not listed in Songs', async () => {
    expect(await listTitles((await createWaitingPhone()).core)).toEqual([]);
  });

  it('survives a cleanup without protection', async () => {
    const phone = await createWaitingPhone();

    await phone.core.cleanup.removeMissingTracks({ protectOnCleanup: false });

    expect((await readUserData(phone)).entries).toEqual(['Mix | missing Ebb']);
  });

  it('is not counted by Cleanup', async () => {
    const { core } = await createWaitingPhone();

    expect(await core.cleanup.countMissingTracks()).toMatchObject({ missingCount: 0 });
  });

  it('attaches to an imported file after a relaunch', async () => {
    const phone = await createWaitingPhone();

    await importFileTree(await phone.relaunchCore(), FILES);

    expect((await readUserData(phone)).entries).toEqual(['Mix | Ebb']);
  });

  it('counts as added by the scan that finds it', async () => {
    const { core } = await createWaitingPhone();

    expect(await core.roots.addFolder(await createTestDirectory(FILES))).toMatchObject({
      addedCount: 1,
    });
  });

  it('stops waiting once it is found', async () => {
    const { core } = await createWaitingPhone();

    await core.roots.addFolder(await createTestDirectory(FILES));

    expect(await core.backup.listAwaitedSources()).toEqual([]);
  });

  it('is not repeated by a second restore', async () => {
    const phone = await createWaitingPhone();
    const expectedRows = await dumpDatabase(phone);

    await restoreBackupText(phone, phone.backupText);

    expect(await dumpDatabase(phone)).toEqual(expectedRows);
  });

  it('passes through a second backup', async () => {
    const thirdPhone = await createTestLibrary(FILES);

    await transferBackup(await createWaitingPhone(), thirdPhone);

    expect((await readUserData(thirdPhone)).favorites).toEqual(['Ebb']);
  });

  it('is deleted on request', async () => {
    const phone = await createWaitingPhone();
    const [source] = await phone.core.backup.listAwaitedSources();

    await phone.core.backup.deleteWaitingTracks(source.id);

    expect((await readUserData(phone)).entries).toEqual([]);
  });
});

describe('the preview', () => {
  it('counts a track in the library as found', async () => {
    const { oldPhone, backupText } = await createWaitingPhone();

    expect(await previewBackupText(oldPhone, backupText)).toMatchObject({
      foundTrackCount: 1,
      waitingTrackCount: 0,
    });
  });

  it('does not count a track that already waits as found', async () => {
    const phone = await createWaitingPhone();

    expect(await previewBackupText(phone, phone.backupText)).toMatchObject({
      foundTrackCount: 0,
      waitingTrackCount: 1,
    });
  });
});

describe('the summary', () => {
  it('names a folder that has no favorite, playlist track or play', async () => {
    const newPhone = await createTestCore();

    const sources = await transferBackup(await createTestLibrary(FILES), newPhone);

    expect(await newPhone.core.backup.listAwaitedSources(sources)).toMatchObject([
      { type: 'folder', waitingTrackCount: 0 },
    ]);
  });
});
