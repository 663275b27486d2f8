import { describe, expect, it } from 'vitest';
import {
  CUE_ALBUM,
  CUE_IMAGE,
  CUE_TITLES,
  listPresentTrackIds,
} from '../../../../../test/harness/cueAlbum';
import { linkTrack, readLinks } from '../../../../../test/harness/libraryLinks';
import { transferBackup } from '../../../../../test/harness/testBackup';
import { createTestLibrary } from '../../../../../test/harness/testCore';
import { updateResumePosition } from '../../library';
import { selectResumePositions } from '../../library/recordings/recordingRepository';

const EXPECTED_LINKS = { favorites: CUE_TITLES, playlistItems: CUE_TITLES, playEvents: ['Dawn'] };

async function createPhones() {
  const oldPhone = await createTestLibrary({ 'a.flac': CUE_IMAGE });
  const [imageId] = await listPresentTrackIds(oldPhone.core);
  await linkTrack(oldPhone, imageId);
  return { oldPhone, imageId, newPhone: await createTestLibrary(CUE_ALBUM) };
}

describe('an image that is one track in the backup and split on the phone', () => {
  it('passes its links to its tracks', async () => {
    const { oldPhone, newPhone } = await createPhones();

    await transferBackup(oldPhone, newPhone);

    expect(await readLinks(newPhone.database, 'title')).toEqual(EXPECTED_LINKS);
  });

  it('adds no link in a second restore', async () => {
    const { oldPhone, newPhone } = await createPhones();
    await transferBackup(oldPhone, newPhone);

    await transferBackup(oldPhone, newPhone);

    expect(await readLinks(newPhone.database, 'title')).toEqual(EXPECTED_LINKS);
  });

  it('passes its resume position to no track', async () => {
    const { oldPhone, newPhone, imageId } = await createPhones();
    await updateResumePosition(oldPhone.database, imageId, 30_000);

    await transferBackup(oldPhone, newPhone);

    expect(await selectResumePositions(newPhone.database)).toEqual({});
  });
});
