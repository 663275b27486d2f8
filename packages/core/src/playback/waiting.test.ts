import { describe, expect, it } from 'vitest';
import { createRemotePlayback } from '../../../../test/harness/remotePlayback';
import { advanceTime } from '../../../../test/harness/testPlayback';

const MINUTE_MS = 60_000;

/** Plays 20 s of "Tide", then loses the network and runs out of buffered audio. */
async function waitForNetwork(laterTitles = ['Wren']) {
  const app = await createRemotePlayback();
  await app.playTitles(['Tide', ...laterTitles]);
  app.player.advancePosition(20_000);
  await app.setConnected(false);
  app.player.sendItemEvent('buffering');
  await advanceTime();
  return app;
}

/** Plays 20 s of "Tide" in the background, where its server fails without a network event. */
async function waitForServer() {
  const app = await createRemotePlayback();
  app.fakes.appLifecycle.setForeground(false);
  await app.playTitles(['Tide', 'Wren']);
  app.player.advancePosition(20_000);
  app.stopServer();
  await app.failStream('server_unreachable');
  return app;
}

describe('a song without a network', () => {
  it('waits for the network', async () => {
    const app = await waitForNetwork();

    expect(app.getState()).toMatchObject({ status: 'waiting', waitLabel: 'Waiting for network' });
  });

  it('says so on the lock screen, over silence that keeps the app running', async () => {
    const app = await waitForNetwork();

    expect(app.player.state).toMatchObject({
      isPlaying: true,
      silenceMetadata: { title: 'Tide', artist: 'Waiting for network' },
    });
  });

  it('resumes at its position as soon as the network returns', async () => {
    const app = await waitForNetwork();
    await advanceTime(10 * MINUTE_MS);

    await app.setConnected(true);

    expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['Tide', 20_000]);
  });

  it('shows its artist on the lock screen again after resuming', async () => {
    const app = await waitForNetwork();

    await app.setConnected(true);

    expect(app.player.state.currentItem.metadata.artist).toBe(
      app.getState().currentItem.track.artist,
    );
  });

  it('waits at a track change instead of being skipped', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['A', 'Tide', 'B']);
    await app.setConnected(false);
    await app.finishItem();
    await advanceTime(5000);

    await app.setConnected(true);

    expect([app.getAudibleTitle(), app.reportedCodes]).toEqual(['Tide', []]);
  });

  it('is skipped when its list was started offline', async () => {
    const app = await createRemotePlayback();
    await app.setConnected(false);
    await app.playTitles(['A', 'Tide', 'Wren', 'B']);

    await app.finishItem();

    expect([app.getAudibleTitle(), app.reportedCodes]).toEqual(['B', ['offline']]);
  });

  it('is not skipped when it has been playable since its list was started offline', async () => {
    const app = await createRemotePlayback();
    await app.setConnected(false);
    await app.playTitles(['A', 'Tide', 'B']);
    await app.setConnected(true);
    await app.setConnected(false);

    await app.finishItem();

    expect([app.getCurrentTitle(), app.getState().status]).toEqual(['Tide', 'waiting']);
  });
});

describe('a song whose server fails', () => {
  it('waits for the server by name', async () => {
    const app = await waitForServer();

    expect(app.getState().waitLabel).toBe('Waiting for Test NAS');
  });

  it.each([5000, 10 * MINUTE_MS])(
    'resumes at its position within 10 s of a silent return after %i ms',
    async (outageMs) => {
      const app = await waitForServer();
      await advanceTime(outageMs);

      app.startServer();
      await advanceTime(10_000);

      expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['Tide', 20_000]);
    },
  );

  it('can be left with Next on the lock screen', async () => {
    const app = await waitForServer();

    app.player.sendEvent({ type: 'remoteNext' });
    app.startServer();
    await advanceTime(10_000);

    expect(app.getAudibleTitle()).toBe('Wren');
  });

  it('waits when the player gives up before the proxy has recorded a cause', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide', 'A']);
    app.stopServer();

    await app.failItem();

    expect([app.getCurrentTitle(), app.getState().status]).toEqual(['Tide', 'waiting']);
  });

  it('plays after 10 s of 503 replies', async () => {
    const app = await createRemotePlayback();
    app.player.state.loadOutcome = 'failed';
    app.getSourceFailure.mockResolvedValue({ code: 'server_busy', fingerprint: null });
    await app.playTitles(['Tide', 'Wren']);
    await advanceTime(10_000);

    app.player.state.loadOutcome = 'ready';
    await advanceTime(10_000);

    expect([app.getAudibleTitle(), app.reportedCodes]).toEqual(['Tide', []]);
  });

  it('waits when the proxy times out although the player goes on buffering', async () => {
    const app = await createRemotePlayback();
    app.player.state.loadOutcome = 'buffering';
    await app.playTitles(['Tide']);
    app.stopServer();

    app.getSourceFailure.mockResolvedValue({ code: 'server_unreachable', fingerprint: null });
    await advanceTime(2000);

    expect(app.getState().status).toBe('waiting');
  });

  it('keeps buffering on a slow link for as long as the proxy receives bytes', async () => {
    const app = await createRemotePlayback();
    app.player.state.loadOutcome = 'buffering';
    await app.playTitles(['Tide']);

    await advanceTime(MINUTE_MS);

    expect([app.getState().status, app.player.state.loadCount]).toEqual(['buffering', 1]);
  });

  it('is skipped when the failure is permanent', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide', 'Wren']);

    await app.failStream('file_not_found');

    expect(app.getAudibleTitle()).toBe('Wren');
  });

  it('is waited for when a whole list is on a server that was asleep', async () => {
    const app = await createRemotePlayback();
    app.stopServer();
    await app.core.servers.checkStatus(app.serverId);
    app.playback.playList(app.getList(['Tide', 'Wren']), { isShuffled: false });
    await advanceTime(25_000);

    app.startServer();
    await advanceTime(10_000);

    expect(app.getAudibleTitle()).toBe('Tide');
  });
});

describe('later entries that are on the phone', () => {
  it.each([
    [29_999, null],
    [30_000, 'A'],
  ])('after a wait of %i ms, leave %s audible', async (elapsedMs, expectedTitle) => {
    const app = await waitForNetwork(['Wren', 'A', 'B']);

    await advanceTime(elapsedMs);

    expect(app.getAudibleTitle()).toBe(expectedTitle);
  });

  it('are shown in the queue in the order that plays', async () => {
    const app = await waitForNetwork(['Wren', 'A', 'B']);

    await advanceTime(30_000);

    expect(app.getQueueTitles()).toEqual(['A', 'Tide', 'Wren', 'B']);
  });

  it('include cached songs', async () => {
    const app = await waitForNetwork(['Wren']);
    await app.cacheTrack('Wren');

    await advanceTime(30_000);

    expect(app.getAudibleTitle()).toBe('Wren');
  });

  it('include one that is added during the wait', async () => {
    const app = await waitForNetwork();
    await advanceTime(MINUTE_MS);

    app.playback.addToQueue(app.getItems(['A']));
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('follow each other without another wait', async () => {
    const app = await waitForNetwork(['A', 'B']);
    await advanceTime(30_000);

    await app.finishItem();

    expect(app.getAudibleTitle()).toBe('B');
  });

  it('do not replace a song that repeats', async () => {
    const app = await waitForNetwork(['A']);
    app.playback.setRepeat('one');
    await advanceTime(MINUTE_MS);

    await app.setConnected(true);

    expect(app.getAudibleTitle()).toBe('Tide');
  });

  it('are not interrupted when the server returns', async () => {
    const app = await waitForNetwork(['A', 'B']);
    await advanceTime(30_000);

    await app.setConnected(true);

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('are followed by the waiting song, at its position, once the server has returned', async () => {
    const app = await waitForNetwork(['A', 'B']);
    await advanceTime(30_000);
    await app.setConnected(true);

    await app.finishItem();

    expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['Tide', 20_000]);
  });
});

describe('the wait', () => {
  it.each([
    [15 * MINUTE_MS - 1, 'waiting'],
    [15 * MINUTE_MS, 'paused'],
  ])('has after %i ms the status %s', async (elapsedMs, expectedStatus) => {
    const app = await waitForNetwork();

    await advanceTime(elapsedMs);

    expect(app.getState().status).toBe(expectedStatus);
  });

  it.each(['remotePause', 'pausedBySystem'] as const)('is ended by %s', async (type) => {
    const app = await waitForNetwork();

    app.player.sendEvent({ type });
    await app.setConnected(true);

    expect(app.player.state.isPlaying).toBe(false);
  });

  it('is ended by the sleep timer', async () => {
    const app = await waitForNetwork();
    app.playback.startSleepTimer(1);

    await advanceTime(MINUTE_MS);
    await app.setConnected(true);

    expect(app.player.state.isPlaying).toBe(false);
  });

  it('is ended by a refund', async () => {
    const app = await waitForNetwork();

    await app.core.settings.updateSettings({ premium: false });

    expect(app.getState().errorCode).toBe('premium_required');
  });

  it('keeps the position for Play after it has ended', async () => {
    const app = await waitForNetwork();
    await advanceTime(15 * MINUTE_MS);
    await app.setConnected(true);

    app.playback.play();
    await advanceTime();

    expect([app.getAudibleTitle(), app.player.state.positionMs]).toEqual(['Tide', 20_000]);
  });
});
