import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../test/builders/buildFlacFile';
import {
  createBackupText,
  dumpDatabase,
  readUserData,
  restoreBackupText,
} from '../../../../test/harness/testBackup';
import { createTestCore, createTestLibrary, listTracks } from '../../../../test/harness/testCore';
import { createTestDirectory } from '../../../../test/harness/testDirectory';
import { createStationReference, createTrackReference } from '../context';
import { insertPlayEvent } from '../playback/history/historyRepository';

const NAME = fc.constantFrom('Mix', 'Зима', `Rock 'n' "Roll"`, 'A\\B', '#1 🎵');
/** Selects an item, modulo their number. */
const ITEM_INDEX = fc.nat(20);
const LIBRARY = fc.record({
  songs: fc.array(
    fc.record({
      albumNumber: fc.nat(2),
      isTagged: fc.boolean(),
      change: fc.constantFrom('none', 'retagged', 'reencoded'),
    }),
    { minLength: 1, maxLength: 8 },
  ),
  stationNames: fc.array(NAME, { maxLength: 3 }),
  playlists: fc.array(fc.record({ name: NAME, items: fc.array(ITEM_INDEX, { maxLength: 6 }) }), {
    maxLength: 3,
  }),
  favorites: fc.array(ITEM_INDEX, { maxLength: 4 }),
  plays: fc.array(ITEM_INDEX, { maxLength: 8 }),
});
const LIBRARIES = fc.sample(LIBRARY, { seed: 20_270_109, numRuns: 12 });

/** On the new phone a file can have another comment, and a tagged one can be another encoding. */
function buildFiles({ songs }, { isNewPhone }) {
  return Object.fromEntries(
    songs.map(({ albumNumber, isTagged, change }, index) => {
      const title = `Song ${index}`;
      const tags = isTagged ? { title, artist: 'Ana', album: `Album ${albumNumber}` } : {};
      const comment = isNewPhone && change === 'retagged' ? 'new' : 'old';
      const audio = isNewPhone && isTagged && change === 'reencoded' ? `${title} again` : title;
      const path = isNewPhone ? `Moved/${index % 2}/${title}.flac` : `${albumNumber}/${title}.flac`;
      return [path, buildFlacFile({ ...tags, comment }, { audio })];
    }),
  );
}

async function createOldPhone(library) {
  const phone = await createTestLibrary(buildFiles(library, { isNewPhone: false }), {
    isPremium: true,
  });
  const { core, database } = phone;
  const references = (await listTracks(core)).map(({ id }) => createTrackReference(id));
  for (const [index, name] of library.stationNames.entries()) {
    const station = await core.radio.addStation(
      { name, url: `https://radio.test/${index}.m3u8` },
      { skipsProbe: true },
    );
    references.push(createStationReference(station.id));
  }
  const getItem = (index) => references[index % references.length];
  for (const { name, items } of library.playlists)
    await core.playlists.createPlaylist(name, items.map(getItem));
  await core.items.setFavorite(library.favorites.map(getItem), true);
  for (const [day, index] of library.plays.entries())
    await insertPlayEvent(
      database,
      getItem(index),
      new Date(Date.UTC(2026, 0, day + 1)).toISOString(),
    );
  return phone;
}

async function restoreThenScan(library, backupText) {
  const phone = await createTestCore();
  await restoreBackupText(phone, backupText);
  await phone.core.roots.addFolder(
    await createTestDirectory(buildFiles(library, { isNewPhone: true })),
  );
  return phone;
}

async function scanThenRestore(library, backupText) {
  const phone = await createTestLibrary(buildFiles(library, { isNewPhone: true }));
  await restoreBackupText(phone, backupText);
  return phone;
}

describe.each([
  ['before', restoreThenScan],
  ['after', scanThenRestore],
])('a backup that is restored %s the music is found at other paths', (_, createNewPhone) => {
  async function restoreTwice(library) {
    const oldPhone = await createOldPhone(library);
    const backupText = await createBackupText(oldPhone);
    const newPhone = await createNewPhone(library, backupText);
    const oldUserData = await readUserData(oldPhone);
    const newUserData = await readUserData(newPhone);
    const firstRows = await dumpDatabase(newPhone);
    await restoreBackupText(newPhone, backupText);
    return { oldUserData, newUserData, firstRows, secondRows: await dumpDatabase(newPhone) };
  }

  describe.each(LIBRARIES)('for random library %#', (library) => {
    let pendingOutcome: ReturnType<typeof restoreTwice> | undefined;
    /** The two tests share one run. */
    const getOutcome = () => (pendingOutcome ??= restoreTwice(library));

    it('gives equal playlists, favorites, counts, history and stations', async () => {
      const { oldUserData, newUserData } = await getOutcome();

      expect(newUserData).toEqual(oldUserData);
    });

    it('changes nothing when it is restored again', async () => {
      const { firstRows, secondRows } = await getOutcome();

      expect(secondRows).toEqual(firstRows);
    });
  });
});
