import { describe, expect, it } from 'vitest';
import { buildFlacFile } from '../../../../../test/builders/buildFlacFile';
import { CUE_SHEET, CUE_TITLES } from '../../../../../test/harness/cueAlbum';
import { createTestLibrary, findTrack } from '../../../../../test/harness/testCore';
import { selectAudiobookIds } from './audiobooks';
import { selectRecording } from './recordingRepository';

const CHAPTER_TAGS = {
  CHAPTER001: '00:00:00.000',
  CHAPTER001NAME: 'Ebb',
  CHAPTER002: '00:01:00.000',
};

async function scanRecording(name: string, tags: object, durationMs = 180_000) {
  const library = await createTestLibrary({
    [name]: buildFlacFile({ title: 'Tide', ...tags }, { durationMs }),
  });
  const readRecording = async () =>
    selectRecording(library.database, await findTrack(library.core, 'Tide'));
  return { ...library, readRecording };
}

describe('a scanned recording', () => {
  describe.each([
    ['a.M4B', 'Fiction', 60_000, true, true],
    ['a.flac', 'AUDIOBOOK', 60_000, true, true],
    ['a.flac', 'News; Podcasts', 60_000, true, true],
    ['a.flac', 'Jazz', 1_201_000, false, true],
    ['a.flac', 'Jazz', 1_200_000, false, false],
  ])('%s of the genre %s and %i ms', (name, genre, durationMs, isAudiobook, isLong) => {
    it(`has isAudiobook ${isAudiobook} and isLong ${isLong}`, async () => {
      const { readRecording } = await scanRecording(name, { genre }, durationMs);

      expect(await readRecording()).toMatchObject({ isAudiobook, isLong });
    });

    it(`gives selectAudiobookIds ${Number(isAudiobook)} ids`, async () => {
      const { database } = await scanRecording(name, { genre }, durationMs);

      expect((await selectAudiobookIds(database)).size).toBe(Number(isAudiobook));
    });
  });

  it('has the chapters of its file', async () => {
    const { readRecording } = await scanRecording('a.flac', CHAPTER_TAGS);

    expect((await readRecording()).chapters).toEqual([
      { title: 'Ebb', startMs: 0 },
      { title: '', startMs: 60_000 },
    ]);
  });

  it('has no chapters when it is a part of an image', async () => {
    const image = buildFlacFile({ ...CHAPTER_TAGS, cuesheet: CUE_SHEET });
    const { core, database } = await createTestLibrary({ 'a.flac': image });

    const recording = await selectRecording(database, await findTrack(core, CUE_TITLES[0]));

    expect(recording.chapters).toEqual([]);
  });

  it('loses the chapters that an edit removed', async () => {
    const { directory, rescanFolder, readRecording } = await scanRecording('a.flac', CHAPTER_TAGS);
    await directory.writeFile('a.flac', buildFlacFile({ title: 'Tide' }));

    await rescanFolder();

    expect((await readRecording()).chapters).toEqual([]);
  });
});
