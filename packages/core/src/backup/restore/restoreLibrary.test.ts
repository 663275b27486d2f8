import { describe, expect, it } from 'vitest';
import { buildWavFile } from '../../../../../test/builders/buildAudioFiles';
import { buildId3Tag, buildTextFrame } from '../../../../../test/builders/buildId3Tag';
import { encodeText } from '../../../../../test/builders/encodeText';
import { findInconsistencies } from '../../../../../test/faults/findInconsistencies';
import { CUE_ALBUM } from '../../../../../test/harness/cueAlbum';
import { linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { buildTaggedFiles, importFileTree } from '../../../../../test/harness/taggedLibrary';
import {
  createBackupText,
  findTrackReference,
  readUserData,
  restoreBackupText,
  transferBackup,
} from '../../../../../test/harness/testBackup';
import {
  createTestCore,
  createTestLibrary,
  listTitles,
  listTracks,
} from '../../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../../test/harness/testDirectory';
import { createTestRadio, listStationNames } from '../../../../../test/harness/testRadio';
import { createTrackReference } from '../../context';
import { DEFAULT_LIST_QUERY } from '../../library';
import { insertPlayEvent } from '../../playback/history/historyRepository';

const TAGS_BY_PATH = {
  'Tide/01.flac': { title: 'Ebb', artist: 'Ana', album: 'Tide' },
  'Tide/02.flac': { title: 'Flow', artist: 'Ana', album: 'Tide' },
};
const FILES = buildTaggedFiles(TAGS_BY_PATH);
const FILES_WITH_LIST = { ...FILES, 'Mix.m3u': 'Tide/02.flac' };
const MONDAY = '2026-01-05T08:00:00.000Z';
const TUESDAY = '2026-01-06T08:00:00.000Z';
const WEDNESDAY = '2026-01-07T08:00:00.000Z';

async function createPhone(files = FILES) {
  const phone = await createTestLibrary(files, { isPremium: true });
  return {
    ...phone,
    ebb: await findTrackReference(phone, 'Ebb'),
    flow: await findTrackReference(phone, 'Flow'),
  };
}

async function restoreThenScan(oldPhone, files = FILES) {
  const newPhone = await createTestCore();
  await transferBackup(oldPhone, newPhone);
  await newPhone.core.roots.addFolder(await createTestDirectory(files));
  return newPhone;
}

async function scanThenRestore(oldPhone, files = FILES) {
  const newPhone = await createTestLibrary(files);
  await transferBackup(oldPhone, newPhone);
  return newPhone;
}

async function getOnlyPlaylist({ core }) {
  const [playlist] = await core.playlists.listPlaylists(DEFAULT_LIST_QUERY, {
    offset: 0,
    limit: 1,
  });
  return playlist;
}

async function saveResumePosition({ database, ebb }, playedAt, resumePositionMs) {
  await insertPlayEvent(database, ebb, playedAt);
  await database.executeBatch([
    { sql: 'UPDATE trackStats SET resumePositionMs = ?', parameters: [resumePositionMs] },
  ]);
}

describe.each([
  ['before', restoreThenScan],
  ['after', scanThenRestore],
])('a restore %s the scan', (_, createNewPhone) => {
  it('restores a favorite album', async () => {
    const oldPhone = await createPhone();
    await oldPhone.database.executeBatch([{ sql: 'UPDATE albums SET isFavorite = 1' }]);

    expect((await readUserData(await createNewPhone(oldPhone))).favoriteAlbums).toEqual(['Tide']);
  });

  it('restores a favorite artist', async () => {
    const oldPhone = await createPhone();
    await oldPhone.database.executeBatch([{ sql: 'UPDATE artists SET isFavorite = 1' }]);

    expect((await readUserData(await createNewPhone(oldPhone))).favoriteArtists).toEqual(['Ana']);
  });

  it('restores a resume position', async () => {
    const oldPhone = await createPhone();
    await saveResumePosition(oldPhone, MONDAY, 5000);

    expect((await readUserData(await createNewPhone(oldPhone))).stats).toEqual([
      `Ebb | 1 | ${MONDAY} | 5000`,
    ]);
  });

  it('restores a smart playlist', async () => {
    const oldPhone = await createPhone();
    const smartRules = { match: 'all', conditions: [], order: 'title', shuffleSeed: 7, limit: 1 };
    await oldPhone.core.playlists.createSmartPlaylist('First', smartRules);

    expect(await getOnlyPlaylist(await createNewPhone(oldPhone))).toMatchObject({
      smartRules,
      itemCount: 1,
    });
  });

  it('resolves an entry whose song only the new phone has', async () => {
    const oldPhone = await createTestCore();
    await importFileTree(oldPhone.core, { 'Mix.m3u': 'Tide/01.flac\nLost.mp3' });

    expect((await readUserData(await createNewPhone(oldPhone))).entries).toEqual([
      'Mix | Ebb',
      'Mix | Lost.mp3',
    ]);
  });

  it.each([
    ['followed', () => undefined, ['Mix']],
    ['renamed', (playlists, id) => playlists.renamePlaylist(id, 'Mine'), ['Mine']],
    ['deleted', (playlists, id) => playlists.deletePlaylist(id), []],
  ])(
    'does not repeat the playlist of a file that was %s',
    async (_, editPlaylist, expectedNames) => {
      const oldPhone = await createPhone(FILES_WITH_LIST);
      await editPlaylist(oldPhone.core.playlists, (await getOnlyPlaylist(oldPhone)).id);

      const newPhone = await createNewPhone(oldPhone, FILES_WITH_LIST);

      expect((await readUserData(newPhone)).playlists).toEqual(expectedNames);
    },
  );

  it('gives a favorite to its own encoding of a song', async () => {
    const tags = TAGS_BY_PATH['Tide/01.flac'];
    const files = buildTaggedFiles({ 'Lossy/01.flac': tags, 'Lossless/01.flac': tags });
    const oldPhone = await createTestLibrary(files);
    const favorite = (await listTracks(oldPhone.core)).find(({ path }) => path === 'Lossy/01.flac');
    await oldPhone.core.items.setFavorite([createTrackReference(favorite.id)], true);

    const newPhone = await createNewPhone(oldPhone, files);

    expect((await readLinks(newPhone.database, 'path')).favorites).toEqual(['Lossy/01.flac']);
  });

  it('leaves a consistent library', async () => {
    const oldPhone = await createPhone();
    await linkTrack(oldPhone, oldPhone.ebb.itemId);

    const { database, storage } = await createNewPhone(oldPhone);

    expect(await findInconsistencies(database, storage)).toEqual([]);
  });
});

describe('merging', () => {
  it('keeps the favorites of both phones', async () => {
    const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
    await oldPhone.core.items.setFavorite([oldPhone.ebb], true);
    await newPhone.core.items.setFavorite([newPhone.flow], true);

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).favorites).toEqual(['Ebb', 'Flow']);
  });

  it('orders the plays of both phones by time', async () => {
    const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
    await insertPlayEvent(oldPhone.database, oldPhone.ebb, MONDAY);
    await insertPlayEvent(newPhone.database, newPhone.flow, TUESDAY);

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).history).toEqual([
      `Ebb | ${MONDAY}`,
      `Flow | ${TUESDAY}`,
    ]);
  });

  it('takes the higher play count and the later play', async () => {
    const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
    await insertPlayEvent(oldPhone.database, oldPhone.ebb, MONDAY);
    await insertPlayEvent(oldPhone.database, oldPhone.ebb, TUESDAY);
    await insertPlayEvent(newPhone.database, newPhone.ebb, WEDNESDAY);

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).stats).toEqual([`Ebb | 2 | ${WEDNESDAY} | `]);
  });

  it.each([
    [MONDAY, `Ebb | 1 | ${TUESDAY} | 2000`],
    [WEDNESDAY, `Ebb | 1 | ${WEDNESDAY} | 9000`],
  ])(
    'takes the resume position of the later play, with a backup of %s',
    async (playedAt, expectedStats) => {
      const [oldPhone, newPhone] = [await createPhone(), await createPhone()];
      await saveResumePosition(oldPhone, playedAt, 9000);
      await saveResumePosition(newPhone, TUESDAY, 2000);

      await transferBackup(oldPhone, newPhone);

      expect((await readUserData(newPhone)).stats).toEqual([expectedStats]);
    },
  );

  it('appends the entries that a playlist has lost, and keeps its new ones', async () => {
    const phone = await createPhone();
    const { playlists } = phone.core;
    const playlistId = await playlists.createPlaylist('Mix', [phone.ebb, phone.ebb]);
    const backupText = await createBackupText(phone);
    await playlists.removeEntries(playlistId, (await playlists.listEntryIds(playlistId)).slice(1));
    await playlists.addItems(playlistId, [phone.flow]);

    await restoreBackupText(phone, backupText);

    expect((await readUserData(phone)).entries).toEqual(['Mix | Ebb', 'Mix | Flow', 'Mix | Ebb']);
  });

  it('does not repeat an unresolved entry that has been resolved since', async () => {
    const oldPhone = await createTestCore();
    await importFileTree(oldPhone.core, { 'Mix.m3u': 'Tide/01.flac' });
    const newPhone = await scanThenRestore(oldPhone);

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).entries).toEqual(['Mix | Ebb']);
  });

  it('keeps the name of a saved station', async () => {
    const [oldPhone, newPhone] = [await createTestRadio(), await createTestRadio()];
    await oldPhone.saveStation('Old', 'https://radio.test/live');
    await newPhone.saveStation('New', 'HTTPS://RADIO.TEST/live');

    await transferBackup(oldPhone, newPhone);

    expect(await listStationNames(newPhone.core)).toEqual(['New']);
  });
});

describe('settings', () => {
  it.each([
    [true, 'dark'],
    [false, 'system'],
  ])('with includesSettings %s give the theme %s', async (includesSettings, theme) => {
    const [oldPhone, newPhone] = [await createTestCore(), await createTestCore()];
    await oldPhone.core.settings.updateSettings({ theme: 'dark' });

    await restoreBackupText(newPhone, await createBackupText(oldPhone), { includesSettings });

    expect(newPhone.core.settings.store.getState()).toMatchObject({ theme });
  });

  it('include both speeds', async () => {
    const [oldPhone, newPhone] = [await createTestCore(), await createTestCore()];
    const speeds = { musicSpeed: 0.5, audiobookSpeed: 1.35 };
    await oldPhone.core.settings.updateSettings(speeds);

    await restoreBackupText(newPhone, await createBackupText(oldPhone), { includesSettings: true });

    expect(newPhone.core.settings.store.getState()).toMatchObject(speeds);
  });

  it('apply a restored language to the tags that were already read', async () => {
    const oldPhone = await createTestCore();
    await oldPhone.core.settings.updateSettings({ legacyTagEncoding: 'windows-1251' });
    const tag = buildId3Tag([buildTextFrame('TIT2', [...encodeText('Зима', 'windows-1251')])]);

    const newPhone = await scanThenRestore(oldPhone, { 'a.wav': buildWavFile({}, tag) });

    expect(await listTitles(newPhone.core)).toEqual(['Зима']);
  });
});

describe('a favorite CUE track', () => {
  async function createPhoneWithFavorites() {
    const phone = await createTestLibrary(CUE_ALBUM);
    const favorites = [
      await findTrackReference(phone, 'Noon'),
      await findTrackReference(phone, 'Tide'),
    ];
    await phone.core.items.setFavorite(favorites, true);
    return phone;
  }

  const EXPECTED_TRACKS = [false, true, true].map((isFavorite) => ({ isFavorite, missing: false }));

  it('is restored to its own part of a scanned image', async () => {
    const newPhone = await createTestLibrary(CUE_ALBUM);

    await transferBackup(await createPhoneWithFavorites(), newPhone);

    expect(await listTracks(newPhone.core)).toMatchObject(EXPECTED_TRACKS);
  });

  it('waits for an image that is scanned later', async () => {
    const newPhone = await restoreThenScan(await createPhoneWithFavorites(), CUE_ALBUM);

    expect(await listTracks(newPhone.core)).toMatchObject(EXPECTED_TRACKS);
  });
});
