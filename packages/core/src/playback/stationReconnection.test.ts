import { describe, expect, it } from 'vitest';
import { advanceTime, createTestPlayback } from '../../../../test/harness/testPlayback';

const ALL_DELAYS_MS = 2000 + 4000 + 8000;

/** Plays a station whose connection then drops, and whose later loads fail. */
async function dropStation() {
  const app = await createTestPlayback();
  await app.playTitles(['Jazz', 'A']);
  app.player.state.loadOutcome = 'failed';
  await app.failItem();
  return { ...app, getAttemptCount: () => app.player.state.loadCount - 1 };
}

describe('reconnection', () => {
  it.each([
    [1999, 0],
    [2000, 1],
    [5999, 1],
    [6000, 2],
    [13_999, 2],
    [14_000, 3],
    [600_000, 3],
  ])('has after %i ms made %i attempts', async (elapsedMs, expectedCount) => {
    const app = await dropStation();

    await advanceTime(elapsedMs);

    expect(app.getAttemptCount()).toBe(expectedCount);
  });

  it('leaves the station current and failed after the last attempt', async () => {
    const app = await dropStation();

    await advanceTime(ALL_DELAYS_MS);

    expect(app.getCurrentTitle()).toBe('Jazz');
    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'station_unreachable' });
  });

  it('is retried by Play after it failed', async () => {
    const app = await dropStation();
    await advanceTime(ALL_DELAYS_MS);
    app.player.state.loadOutcome = 'ready';

    app.playback.play();
    await advanceTime();

    expect(app.getState()).toMatchObject({ status: 'playing', errorCode: null });
  });

  it.each([
    [9000, 1],
    [10_000, 2],
  ])(
    'after %i ms of playback and another drop, has made %i attempts 2 s later',
    async (listenedMs, expectedCount) => {
      const app = await dropStation();
      app.player.state.loadOutcome = 'ready';
      await advanceTime(2000);
      app.player.advancePosition(listenedMs);

      await app.failItem();
      await advanceTime(2000);

      expect(app.getAttemptCount()).toBe(expectedCount);
    },
  );

  it('starts after a stall', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.player.sendItemEvent('buffering');
    await advanceTime(12_000);

    expect(app.getState().status).toBe('reconnecting');
  });

  it('starts when the playlist of a station cannot be fetched', async () => {
    const app = await createTestPlayback();
    app.streamProbe.responses['http://radio.test/news.m3u8'] = { status: 503 };

    await app.playTitles(['News']);

    expect(app.getState().status).toBe('reconnecting');
  });

  it('is cancelled by a pause', async () => {
    const app = await dropStation();

    app.playback.pause();
    await advanceTime(ALL_DELAYS_MS);

    expect(app.getAttemptCount()).toBe(0);
  });

  it('is cancelled by a skip', async () => {
    const app = await dropStation();
    app.player.state.loadOutcome = 'ready';

    app.playback.skipToNext();
    await advanceTime(ALL_DELAYS_MS);

    expect(app.getAudibleTitle()).toBe('A');
    expect(app.player.state.loadCount).toBe(2);
  });

  it('is cancelled by the sleep timer', async () => {
    const app = await dropStation();
    app.fakes.networkMonitor.store.setState({ isConnected: false });
    app.playback.startSleepTimer(1);
    await advanceTime(60_000);

    app.fakes.networkMonitor.store.setState({ isConnected: true });
    await advanceTime(ALL_DELAYS_MS);

    expect(app.getAttemptCount()).toBe(0);
  });

  it('waits for a network before an attempt', async () => {
    const app = await dropStation();
    app.fakes.networkMonitor.store.setState({ isConnected: false });
    await advanceTime(2000 + 119_000);

    app.fakes.networkMonitor.store.setState({ isConnected: true });
    await advanceTime();

    expect(app.getAttemptCount()).toBe(1);
  });

  it('fails after two minutes without a network', async () => {
    const app = await dropStation();
    app.fakes.networkMonitor.store.setState({ isConnected: false });

    await advanceTime(2000 + 120_000);

    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'offline' });
  });

  it.each([
    [ALL_DELAYS_MS - 1, true],
    [ALL_DELAYS_MS, false],
  ])(
    'after %i ms, plays the silence that keeps the app running: %s',
    async (elapsedMs, isPlaying) => {
      const app = await dropStation();

      await advanceTime(elapsedMs);

      expect(app.player.state).toMatchObject({ silenceMetadata: { title: 'Jazz' }, isPlaying });
    },
  );

  it('is cancelled by a refund', async () => {
    const app = await dropStation();

    await app.core.settings.updateSettings({ premium: false });

    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'premium_required' });
  });
});
