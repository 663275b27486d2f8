import { expect, it } from 'vitest';
import { createSeededCore } from '../../../../../test/harness/seededCore';
import { selectMusicSample } from './sampleRepository';

const ALL_TRACKS = {
  isPlayable: { sql: '1', parameters: [] },
  isCandidate: 'isInLibrary = 1',
  scanIndex: 'tracksByLocation',
  albumIndex: 'tracksOfAlbum',
};

it('samples every 64th rowid of 16,384 tracks, up to the last one', async () => {
  const { database } = await createSeededCore(
    Array.from({ length: 140 }, (_, index) => ({ title: `Song ${index}` })),
  );
  // Every second rowid, including the last, becomes a multiple of 64.
  await database.executeBatch([{ sql: 'UPDATE tracks SET rowid = (rowid + 100) * 32' }]);

  expect(await selectMusicSample(database, ALL_TRACKS, 16_384, 0)).toHaveLength(70);
});
