import { describe, expect, it } from 'vitest';
import { advanceTime } from '../../../../test/harness/testPlayback';
import { createTestRecordings, MINUTE_MS } from '../../../../test/harness/testRecordings';

async function playBookFrom(positionMs: number) {
  const app = await createTestRecordings();
  await app.playFrom(['A', 'C'], positionMs);
  return app;
}

describe('in a track with chapters', () => {
  it.each([
    ['skipToNext', 10 * MINUTE_MS, 30 * MINUTE_MS],
    ['skipToPrevious', 12 * MINUTE_MS, 10 * MINUTE_MS],
    ['skipToPrevious', 30 * MINUTE_MS + 2000, 10 * MINUTE_MS],
  ])('%s moves from %i ms to %i ms', async (command, positionMs, expected) => {
    const app = await playBookFrom(positionMs);

    app.playback[command]();

    expect(app.player.state.positionMs).toBe(expected);
  });

  it('Next leaves the last chapter for the next track', async () => {
    const app = await playBookFrom(40 * MINUTE_MS);

    app.playback.skipToNext();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('C');
  });
});

describe('a jump', () => {
  it.each([
    ['backward', 60_000, 45_000],
    ['forward', 60_000, 90_000],
    ['backward', 9000, 0],
  ])('%s moves from %i ms to %i ms', async (direction, positionMs, expected) => {
    const app = await playBookFrom(positionMs);

    app.playback.seekByInterval(direction);

    expect(app.player.state.positionMs).toBe(expected);
  });
});

describe('End of chapter', () => {
  async function startTimerAt(positionMs: number) {
    const app = await playBookFrom(positionMs);
    app.playback.sleepAtEndOfChapter();
    return app;
  }

  it.each([1, 3])('pauses at the start of the next chapter at speed %i', async (audiobookSpeed) => {
    const app = await startTimerAt(10 * MINUTE_MS - 4300);
    await app.core.settings.updateSettings({ audiobookSpeed });

    app.player.advancePosition(MINUTE_MS);

    expect(app.player.state).toMatchObject({ isPlaying: false, positionMs: 10 * MINUTE_MS });
  });

  it('fires only once', async () => {
    const app = await startTimerAt(10 * MINUTE_MS - 1000);
    app.player.advancePosition(2000);

    app.playback.play();
    await app.finishItem();

    expect(app.getAudibleTitle()).toBe('C');
  });

  it('follows a seek into another chapter', async () => {
    const app = await startTimerAt(MINUTE_MS);

    app.playback.seekTo(29 * MINUTE_MS);
    app.player.advancePosition(2 * MINUTE_MS);

    expect(app.player.state).toMatchObject({ isPlaying: false, positionMs: 30 * MINUTE_MS });
  });

  it('pauses at the end of the track in the last chapter', async () => {
    const app = await startTimerAt(59 * MINUTE_MS);

    await app.finishItem();

    expect([app.getCurrentTitle(), app.getState().status]).toEqual(['C', 'paused']);
  });

  it.each(['cancelSleepTimer', 'sleepAtEndOfTrack', 'startSleepTimer'])(
    'ends with %s',
    async (command) => {
      const app = await startTimerAt(9 * MINUTE_MS);

      app.playback[command](30);
      app.player.advancePosition(2 * MINUTE_MS);

      expect(app.getAudibleTitle()).toBe('A');
    },
  );
});
