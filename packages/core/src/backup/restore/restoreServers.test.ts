import { describe, expect, it, onTestFinished } from 'vitest';
import { linkTrack } from '../../../../../test/harness/libraryLinks';
import { buildTaggedFiles } from '../../../../../test/harness/taggedLibrary';
import {
  createBackupText,
  dumpDatabase,
  findTrackReference,
  readUserData,
  restoreBackupText,
  transferBackup,
} from '../../../../../test/harness/testBackup';
import { createTestCore, findTrack, listTracks } from '../../../../../test/harness/testCore';
import { createTestRadio } from '../../../../../test/harness/testRadio';
import { createMockPrompts, createRemoteLibrary } from '../../../../../test/harness/testServer';
import { DEFAULT_LIST_QUERY } from '../../library';

const FILES = {
  ...buildTaggedFiles({
    'Tide/01.flac': { title: 'Ebb', artist: 'Ana', album: 'Tide', genre: 'Folk' },
    'Tide/02.flac': { title: 'Flow', artist: 'Ana', album: 'Tide' },
    'Wren/01.flac': { title: 'Nest', artist: 'Bo', album: 'Wren' },
  }),
  'Road.m3u': 'Tide/02.flac',
};

async function restoreToNewPhone(oldPhone) {
  const newPhone = await createTestCore({ isPremium: true });
  onTestFinished(() => newPhone.fakes.appLifecycle.setForeground(false));
  await newPhone.core.runLaunchTasks();
  await transferBackup(oldPhone, newPhone);
  const getServer = () => newPhone.core.servers.store.getState().servers[0];

  async function signIn(options = createMockPrompts(true)) {
    await newPhone.core.servers.editServer(getServer().id, oldPhone.draft, options);
    await expect
      .poll(() => newPhone.core.roots.store.getState().roots[0].lastScanAt)
      .not.toBeNull();
  }
  return { ...newPhone, getServer, signIn };
}

async function listDownloadedTitles({ core }) {
  return (await listTracks(core)).filter((track) => track.localCopyPath).map(({ title }) => title);
}

describe('a backup', () => {
  it.each([
    ['password', ({ draft }) => draft.password],
    ['pin', ({ core }) => core.servers.store.getState().servers[0].pinnedFingerprint],
    ['purchase state', () => 'premium'],
  ])('has no %s', async (_, getSecret) => {
    const phone = await createRemoteLibrary(FILES);

    expect(await createBackupText(phone)).not.toContain(getSecret(phone));
  });

  it('has no station password', async () => {
    const phone = await createTestRadio();
    await phone.saveStation('Jazz', 'http://ana:s3cret@radio.test/live');

    expect(await createBackupText(phone)).not.toContain('s3cret');
  });
});

describe('a restored server', () => {
  it('keeps its addresses in order', async () => {
    const oldPhone = await createTestCore();
    const endpoints = [
      { baseUrl: 'http://nas.test/dav/', authScheme: 'digest' as const },
      { baseUrl: 'https://away.test/dav/', authScheme: 'basic' as const },
    ];
    await oldPhone.core.servers.restoreServer({ name: 'NAS', username: 'ana', endpoints });
    const newPhone = await createTestCore();

    await transferBackup(oldPhone, newPhone);

    expect(newPhone.core.servers.store.getState().servers).toMatchObject([
      { name: 'NAS', username: 'ana', endpoints },
    ]);
  });

  it('gets no request before the user signs in', async () => {
    const oldPhone = await createRemoteLibrary(FILES);

    await (await restoreToNewPhone(oldPhone)).relaunchCore();

    expect(oldPhone.server.requests).toEqual([]);
  });

  it('asks for trust again', async () => {
    const newPhone = await restoreToNewPhone(await createRemoteLibrary(FILES));
    const options = createMockPrompts(true);

    await newPhone.signIn(options);

    expect(options.prompts.confirmCertificate).toHaveBeenCalledOnce();
  });

  it('has its links attached by the scan that follows signing in', async () => {
    const oldPhone = await createRemoteLibrary(FILES);
    await linkTrack(oldPhone, (await findTrack(oldPhone.core, 'Ebb')).id);
    const newPhone = await restoreToNewPhone(oldPhone);

    await newPhone.signIn();

    expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
  });

  it('leaves a server that is already connected as it is', async () => {
    const phone = await createRemoteLibrary(FILES);
    const expectedRows = await dumpDatabase(phone);

    await transferBackup(phone, phone);

    expect(await dumpDatabase(phone)).toEqual(expectedRows);
  });
});

describe('a download rule', () => {
  async function getFilePlaylistId({ core }) {
    return (await core.playlists.listPlaylists(DEFAULT_LIST_QUERY, { offset: 0, limit: 1 }))[0].id;
  }

  async function createOwnPlaylist(phone) {
    return phone.core.playlists.createPlaylist('Own', [await findTrackReference(phone, 'Nest')]);
  }

  it.each([
    ['a genre', () => ({ type: 'genre', id: 'folk' }), ['Ebb']],
    [
      'an album',
      async ({ core }) => ({ type: 'album', id: (await findTrack(core, 'Ebb')).albumId }),
      ['Ebb', 'Flow'],
    ],
    [
      'a directory',
      ({ serverId }) => ({ type: 'directory', sourceId: serverId, path: 'Wren' }),
      ['Nest'],
    ],
    [
      'a playlist',
      async (phone) => ({ type: 'playlist', id: await createOwnPlaylist(phone) }),
      ['Nest'],
    ],
    [
      'a playlist file',
      async (phone) => ({ type: 'playlist', id: await getFilePlaylistId(phone) }),
      ['Flow'],
    ],
  ])('for %s downloads its songs on the new phone', async (_, getCollection, expectedTitles) => {
    const oldPhone = await createRemoteLibrary(FILES);
    await oldPhone.core.settings.updateSettings({ areDownloadsPaused: true });
    await oldPhone.core.keepRules.keepCollections([await getCollection(oldPhone)]);
    const newPhone = await restoreToNewPhone(oldPhone);

    await newPhone.signIn();

    await expect.poll(() => listDownloadedTitles(newPhone)).toEqual(expectedTitles);
  });

  it('takes effect at once when its server is connected', async () => {
    const phone = await createRemoteLibrary(FILES);
    const backup = JSON.parse(await createBackupText(phone));
    const downloadRules = [{ type: 'artist', name: 'Bo' }];

    await restoreBackupText(phone, JSON.stringify({ ...backup, downloadRules }));

    await expect.poll(() => listDownloadedTitles(phone)).toEqual(['Nest']);
  });
});
