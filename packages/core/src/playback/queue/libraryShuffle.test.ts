import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { advanceTime } from '../../../../../test/harness/testPlayback';
import { createTestRecordings } from '../../../../../test/harness/testRecordings';

/** Chance chooses the audiobook "A" as the first item. */
async function playList(isWholeLibrary: boolean, isShuffled: boolean) {
  const app = await createTestRecordings();
  const random = vi.spyOn(Math, 'random').mockReturnValue(0.1);
  onTestFinished(() => random.mockRestore());
  app.playback.playList({ ...app.getList(['A', 'B', 'C']), isWholeLibrary }, { isShuffled });
  await advanceTime(20);
  return app;
}

describe('an audiobook', () => {
  it.each([
    ['stays out of a shuffle of the library', true, true, ['B', 'C']],
    ['stays in the library when that plays in order', true, false, ['A', 'B', 'C']],
    ['stays in a shuffle of another list', false, true, ['A', 'B', 'C']],
  ])('%s', async (_, isWholeLibrary, isShuffled, expected) => {
    const app = await playList(isWholeLibrary, isShuffled);

    expect(app.getQueueTitles().sort()).toEqual(expected);
  });

  it.each([
    ['plays under shuffle when it is tapped', 0, ['A', 'B', 'C']],
    ['does not follow a song that is tapped under shuffle', 2, ['B', 'C']],
  ])('%s', async (_, startIndex, expected) => {
    const app = await createTestRecordings();
    app.playback.setShuffle(true);

    app.playback.playListFrom(
      { ...app.getList(['A', 'B', 'C']), isWholeLibrary: true },
      startIndex,
    );
    await advanceTime(20);

    expect(app.getQueueTitles().sort()).toEqual(expected);
  });
});
