import { describe, expect, it } from 'vitest';
import {
  findTrackReference,
  readUserData,
  transferBackup,
} from '../../../../../test/harness/testBackup';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { listPlaylists, TWO_ALBUMS } from '../../../../../test/harness/testPlaylists';
import { buildInsert } from '../../database';

async function createMix(phone) {
  return phone.core.playlists.createPlaylist('Mix', [await findTrackReference(phone, 'Flow')]);
}

async function createPhones(listedPath = 'Ana/Tide/02.flac') {
  const oldPhone = await createTestLibrary(TWO_ALBUMS);
  const newPhone = await createTestLibrary({ ...TWO_ALBUMS, 'Mix.m3u8': listedPath });
  return { oldPhone, newPhone, playlistId: await createMix(oldPhone) };
}

describe('a restored playlist whose export the new phone has scanned', () => {
  it('appears once', async () => {
    const { oldPhone, newPhone } = await createPhones();

    await transferBackup(oldPhone, newPhone);
    await newPhone.rescanFolder();

    expect((await readUserData(newPhone)).entries).toEqual(['Mix | Flow']);
  });

  it('takes over the download rule of the export', async () => {
    const { oldPhone, newPhone, playlistId } = await createPhones();
    const [{ id }] = await listPlaylists(newPhone.core);
    await newPhone.database.executeBatch([
      buildInsert('keepRules', { type: 'playlist', collectionId: id, path: '' }),
    ]);

    await transferBackup(oldPhone, newPhone);

    expect(await newPhone.database.query('SELECT collectionId FROM keepRules')).toEqual([
      { collectionId: playlistId },
    ]);
  });

  it('leaves an export that has other songs', async () => {
    const { oldPhone, newPhone } = await createPhones('Ana/Tide/01.flac');

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).entries.sort()).toEqual(['Mix | Ebb', 'Mix | Flow']);
  });

  it('leaves an equal playlist of the same backup', async () => {
    const { oldPhone, newPhone } = await createPhones();
    await createMix(oldPhone);

    await transferBackup(oldPhone, newPhone);

    expect((await readUserData(newPhone)).playlists).toEqual(['Mix', 'Mix']);
  });
});
