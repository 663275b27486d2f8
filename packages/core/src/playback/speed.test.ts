import { describe, expect, it } from 'vitest';
import { advanceTime } from '../../../../test/harness/testPlayback';
import { createTestRecordings } from '../../../../test/harness/testRecordings';

async function playAtSpeeds(titles: string[], musicSpeed = 0.75) {
  const app = await createTestRecordings();
  await app.core.settings.updateSettings({ musicSpeed, audiobookSpeed: 2 });
  await app.playTitles(titles);
  return app;
}

describe('speed', () => {
  it.each([
    ['an audiobook', 'A', 2],
    ['a long mix', 'B', 0.75],
    ['a song', 'C', 0.75],
    ['a station', 'Jazz', 1],
  ])('of %s (%s) that follows a song is %d', async (_, title, speed) => {
    const app = await playAtSpeeds(['D', title]);

    await app.finishItem();

    expect([app.getAudibleTitle(), app.player.state.speed]).toEqual([title, speed]);
  });

  it('changes without a reload', async () => {
    const app = await playAtSpeeds(['A']);

    await app.core.settings.updateSettings({ audiobookSpeed: 3 });

    expect(app.player.state).toMatchObject({ speed: 3, loadCount: 1 });
  });

  it.each([
    ['C', true],
    ['A', false],
  ])('lets a song follow %s without a gap: %s', async (title, isPreloaded) => {
    const app = await playAtSpeeds([title, 'D']);

    expect(app.player.state.nextItem !== null).toBe(isPreloaded);
  });

  it.each([
    [3, 87_000, []],
    [3, 90_000, ['C']],
    [0.5, 14_000, []],
    [0.5, 15_000, ['C']],
  ])('%d gives %i ms of a song the history %j', async (speed, durationMs, expected) => {
    const app = await playAtSpeeds(['C'], speed);

    app.player.advancePosition(durationMs);
    await advanceTime();

    expect(await app.getHistoryTitles()).toEqual(expected);
  });

  it.each([0.5, 3])('%d is not taken for a stall', async (speed) => {
    const app = await playAtSpeeds(['C'], speed);
    app.player.sendItemEvent('buffering');

    app.player.advancePosition(3000);
    await advanceTime(20_000);

    expect([app.getState().status, app.player.state.loadCount]).toEqual(['playing', 1]);
  });
});
