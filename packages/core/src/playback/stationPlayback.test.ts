import { describe, expect, it, vi } from 'vitest';
import { advanceTime, createTestPlayback } from '../../../../test/harness/testPlayback';

describe('a station in the queue', () => {
  it.each([
    ['Jazz', false],
    ['News', true],
  ])('%s starts after a track as a live stream with isHls %s', async (title, isHls) => {
    const app = await createTestPlayback();
    await app.playTitles(['A', title]);

    await app.finishItem();

    expect(app.getAudibleTitle()).toBe(title);
    expect(app.player.state.currentItem).toMatchObject({ isHls, metadata: { durationMs: null } });
  });

  it.each(['off', 'all', 'one'] as const)(
    'reconnects at the end of its stream under repeat-%s, and never advances',
    async (mode) => {
      const app = await createTestPlayback();
      app.playback.setRepeat(mode);
      await app.playTitles(['Jazz', 'A']);

      await app.finishItem();

      expect(app.getCurrentTitle()).toBe('Jazz');
      expect(app.getState().status).toBe('reconnecting');
    },
  );

  it('returns to the live position after a pause', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);
    app.player.advancePosition(5000);
    app.playback.pause();

    app.playback.play();
    await advanceTime();

    expect(app.player.state).toMatchObject({ loadCount: 2, positionMs: 0, isPlaying: true });
  });

  it('is disconnected by a pause', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.playback.pause();

    expect(app.player.state).toMatchObject({ currentItem: null, isPlaying: false });
  });

  it('stays on the lock screen after a pause', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.playback.pause();

    expect(app.player.state.silenceMetadata).toMatchObject({ title: 'Jazz' });
  });

  it('stops playback when it is deleted', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz', 'News']);

    await app.core.radio.deleteStations([app.getItemId('Jazz')]);
    await advanceTime();

    expect([app.getState().status, app.getAudibleTitle()]).toEqual(['paused', null]);
  });

  it('moves to its new address when it is edited', async () => {
    const app = await createTestPlayback();
    const url = 'http://radio.test/jazz-hq';
    app.streamProbe.responses[url] = {};
    await app.playTitles(['Jazz']);

    await app.core.radio.editStation(app.getItemId('Jazz'), { name: 'Jazz', url });
    await advanceTime();

    expect(app.player.state).toMatchObject({ currentItem: { url }, isPlaying: true });
  });

  it('ignores a seek', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.playback.seekTo(5000);

    expect(app.player.state.positionMs).toBe(0);
  });

  it('is left by Previous however long it has played', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'Jazz'], 1);
    app.player.advancePosition(10_000);

    app.playback.skipToPrevious();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('is recorded in the history once, also across a reconnection', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);
    app.player.advancePosition(30_000);
    await app.finishItem();
    await advanceTime(2000);

    app.player.advancePosition(30_000);

    expect(await app.getHistoryTitles()).toEqual(['Jazz']);
  });

  it('fails at once when its address serves no audio', async () => {
    const app = await createTestPlayback();
    app.streamProbe.responses['http://radio.test/news.m3u8'] = {
      contentType: 'text/html',
      body: '<html></html>',
    };

    await app.playTitles(['News', 'A']);

    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'station_not_audio' });
  });
});

describe('the stream title', () => {
  it('appears decoded in the state and on the lock screen', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    app.player.sendEvent({ type: 'streamTitle', title: '&#38632; - Ana' });

    expect(app.getState().streamTitle).toBe('雨 - Ana');
    expect(app.player.state.currentItem?.metadata).toMatchObject({
      title: '雨 - Ana',
      artist: 'Jazz',
    });
  });

  it('is cleared by a skip', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz', 'News']);
    app.player.sendEvent({ type: 'streamTitle', title: 'Rain' });

    app.playback.skipToNext();

    expect(app.getState().streamTitle).toBeNull();
  });

  it('is ignored for a track', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A']);

    app.player.sendEvent({ type: 'streamTitle', title: 'Rain' });

    expect(app.getState().streamTitle).toBeNull();
  });
});

describe('without premium', () => {
  it('skips a queued station and reports why', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['A', 'Jazz', 'News', 'B']);
    await app.core.settings.updateSettings({ premium: false });

    await app.finishItem();

    expect(app.getAudibleTitle()).toBe('B');
    expect(app.reportedCodes).toEqual(['premium_required']);
  });

  it('refuses a tapped station', async () => {
    const app = await createTestPlayback();
    await app.core.settings.updateSettings({ premium: false });

    await app.playTitles(['Jazz', 'A']);

    expect(app.getState()).toMatchObject({ status: 'failed', errorCode: 'premium_required' });
  });

  it('stops a station that is still connecting', async () => {
    const app = await createTestPlayback();
    const stream = { url: 'http://radio.test/jazz', isHls: false };
    vi.spyOn(app.core.radio, 'resolveStream').mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 1000, stream)),
    );
    await app.playTitles(['Jazz']);

    await app.core.settings.updateSettings({ premium: false });
    await advanceTime(1000);

    expect([app.getState().errorCode, app.getAudibleTitle()]).toEqual(['premium_required', null]);
  });

  it('stops the station that is playing', async () => {
    const app = await createTestPlayback();
    await app.playTitles(['Jazz']);

    await app.core.settings.updateSettings({ premium: false });

    expect(app.player.state.currentItem).toBeNull();
    expect(app.getState().errorCode).toBe('premium_required');
  });
});
