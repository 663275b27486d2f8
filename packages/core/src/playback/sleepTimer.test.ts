import { describe, expect, it, vi } from 'vitest';
import { advanceTime, createTestPlayback } from '../../../../test/harness/testPlayback';

async function playWithOneMinuteTimer() {
  const app = await createTestPlayback();
  await app.playTitles(['A', 'B']);
  app.playback.startSleepTimer(1);
  return app;
}

describe('a sleep deadline', () => {
  it.each([1, 180])('is %i minutes ahead', async (durationMinutes) => {
    const app = await createTestPlayback();

    app.playback.startSleepTimer(durationMinutes);

    const { sleepEndsAt } = app.core.settings.store.getState();
    expect(Date.parse(sleepEndsAt) - Date.now()).toBe(durationMinutes * 60_000);
  });

  it.each([0, -1, 181, 1.5, NaN])('is refused for %d minutes', async (durationMinutes) => {
    const app = await createTestPlayback();

    expect(() => app.playback.startSleepTimer(durationMinutes)).toThrow(
      expect.objectContaining({ code: 'sleep_duration_invalid' }),
    );
  });

  it.each([
    [60_000, { isPlaying: true, volume: 1 }],
    [65_000, { isPlaying: true, volume: 0.25 }],
    [70_000, { isPlaying: false, volume: 1 }],
  ])('of one minute leaves the player after %i ms with %j', async (elapsedMs, expectedState) => {
    const app = await playWithOneMinuteTimer();

    await advanceTime(elapsedMs);

    expect(app.player.state).toMatchObject(expectedState);
  });

  it('is cleared after the fade', async () => {
    const app = await playWithOneMinuteTimer();

    await advanceTime(70_000);

    expect(app.core.settings.store.getState().sleepEndsAt).toBeNull();
  });

  it('restores the volume and keeps playing when cancelled during the fade', async () => {
    const app = await playWithOneMinuteTimer();
    await advanceTime(65_000);

    app.playback.cancelSleepTimer();
    await advanceTime(60_000);

    expect(app.player.state).toMatchObject({ isPlaying: true, volume: 1 });
  });

  it('pauses on a progress event when timers are suspended', async () => {
    const app = await playWithOneMinuteTimer();

    vi.setSystemTime(Date.now() + 70_000);
    app.player.advancePosition(1000);

    expect(app.getAudibleTitle()).toBeNull();
  });

  it('does not stop playback that starts after it passed during suspension', async () => {
    const app = await playWithOneMinuteTimer();
    app.playback.pause();
    vi.setSystemTime(Date.now() + 600_000);

    app.playback.play();
    app.player.advancePosition(1000);

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('prevents resuming after a call during which it passed', async () => {
    const app = await playWithOneMinuteTimer();
    app.player.sendEvent({ type: 'interruptionBegan' });
    await advanceTime(60_000);

    app.player.sendEvent({ type: 'interruptionEnded', canResume: true });

    expect(app.getAudibleTitle()).toBeNull();
  });

  it('is cancelled by clearing the queue', async () => {
    const app = await playWithOneMinuteTimer();

    app.playback.clearQueue();

    expect(app.core.settings.store.getState().sleepEndsAt).toBeNull();
  });

  it('is discarded at launch when it has expired', async () => {
    const app = await playWithOneMinuteTimer();

    const relaunched = await app.relaunch(61_000);

    expect(relaunched.core.settings.store.getState().sleepEndsAt).toBeNull();
  });

  it('still applies after a launch before it', async () => {
    const app = await playWithOneMinuteTimer();
    const relaunched = await app.relaunch();
    await relaunched.playTitles(['A']);

    await advanceTime(70_000);

    expect(relaunched.getState().status).toBe('paused');
  });
});

describe('End of current track', () => {
  it.each([
    ['off', 'B'],
    ['one', 'A'],
  ] as const)('under repeat-%s pauses at the start of %s', async (mode, expectedTitle) => {
    const app = await createTestPlayback();
    app.playback.setRepeat(mode);
    await app.playTitles(['A', 'B']);
    app.playback.sleepAtEndOfTrack();

    await app.finishItem();

    expect(app.getCurrentTitle()).toBe(expectedTitle);
    expect(app.player.state).toMatchObject({ isPlaying: false, positionMs: 0 });
  });

  it('pauses at a skip, which is also a track change', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);
    app.playback.sleepAtEndOfTrack();

    app.playback.skipToNext();
    await advanceTime();

    expect(app.getAudibleTitle()).toBeNull();
  });

  it('fires once', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'B']);
    app.playback.sleepAtEndOfTrack();

    await app.finishItem();

    expect(app.core.settings.store.getState().sleepEndOfTrack).toBe(false);
  });

  it('does not stop an album that is played after a relaunch', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    app.playback.sleepAtEndOfTrack();
    const relaunched = await app.relaunch();
    await relaunched.playTitles(['B', 'C']);

    relaunched.player.finishItem();
    await advanceTime();

    expect([relaunched.getCurrentTitle(), relaunched.getState().status]).toEqual(['C', 'playing']);
  });

  it('cannot be set for a station', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.playback.sleepAtEndOfTrack();

    expect(app.core.settings.store.getState().sleepEndOfTrack).toBe(false);
  });

  it('is cancelled when the user starts a station', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);
    app.playback.sleepAtEndOfTrack();

    await app.playTitles(['Jazz']);

    expect(app.core.settings.store.getState().sleepEndOfTrack).toBe(false);
  });
});
