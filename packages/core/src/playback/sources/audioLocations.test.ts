import { describe, expect, it, vi } from 'vitest';
import { createRemotePlayback } from '../../../../../test/harness/remotePlayback';
import { advanceTime, TRACK_DURATION_MS } from '../../../../../test/harness/testPlayback';
import { chooseLocation } from './audioLocations';

const CACHED_URL = /^file:.*cache\/Tide\.flac$/;

describe('a cached song', () => {
  it('plays straight from its file', async () => {
    const app = await createRemotePlayback();
    await app.cacheTrack('Tide');

    await app.playTitles(['Tide']);

    expect(app.getPlayedUrl()).toMatch(CACHED_URL);
  });

  it('replaces its preloaded stream', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['A', 'Tide']);

    await app.cacheTrack('Tide');

    expect(app.player.state.nextItem.url).toMatch(CACHED_URL);
  });

  it('does not interrupt its stream while that has audio', async () => {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);

    await app.cacheTrack('Tide');

    expect(app.player.state.loadCount).toBe(1);
  });

  it.each(['buffering', 'failed'] as const)(
    'continues its stream at once after "%s"',
    async (type) => {
      const app = await createRemotePlayback();
      await app.playTitles(['Tide']);
      app.player.advancePosition(70_000);
      await app.cacheTrack('Tide');

      app.player.sendItemEvent(type);
      await advanceTime();

      expect(app.player.state).toMatchObject({
        currentItem: { url: expect.stringMatching(CACHED_URL) },
        positionMs: 70_000,
        isPlaying: true,
      });
    },
  );

  it('is streamed when neither the player nor the proxy can read the copy', async () => {
    const app = await createRemotePlayback();
    await app.cacheTrack('Tide');
    await app.playTitles(['Tide', 'A']);

    await app.failItem();
    await app.failStream('file_not_found');

    expect(app.proxySources.get(app.getPlayedUrl()).serverId).toBe(app.serverId);
  });

  it('loses a copy that cannot be read', async () => {
    const app = await createRemotePlayback();
    const discardCopy = vi.spyOn(app.core.cache, 'discardCopy');
    await app.cacheTrack('Tide');
    await app.playTitles(['Tide']);

    await app.failItem();
    await app.failStream('decode_failed');

    expect(discardCopy.mock.calls).toEqual([[app.getItemId('Tide')]]);
  });

  it('stops after a refund', async () => {
    const app = await createRemotePlayback();
    await app.cacheTrack('Tide');
    await app.playTitles(['Tide']);

    await app.core.settings.updateSettings({ premium: false });

    expect(app.getState().errorCode).toBe('premium_required');
  });
});

describe('a download whose file was converted on the server', () => {
  it('is decoded when its extension is another one', async () => {
    const app = await createRemotePlayback();
    await app.updateTracks(['Tide'], "localCopyPath = 'downloads/tide.ape'");

    await app.playTitles(['Tide']);

    expect(app.proxySources.get(app.getPlayedUrl())).toMatchObject({
      serverId: null,
      extension: 'ape',
      decoding: { durationMs: TRACK_DURATION_MS },
    });
  });

  it('is decoded after the player has failed on it', async () => {
    const app = await createRemotePlayback();
    await app.updateTracks(['Tide'], "localCopyPath = 'downloads/tide.flac'");
    await app.playTitles(['Tide']);

    await app.failItem();

    expect(app.proxySources.get(app.getPlayedUrl())).toMatchObject({
      serverId: null,
      decoding: { durationMs: TRACK_DURATION_MS },
    });
  });
});

describe('a track with a file in a folder and on two servers', () => {
  const buildFile = (sourceType, sourceId) => ({
    sourceType,
    sourceId,
    path: 'a.flac',
    localCopyPath: null,
    cachedCopyPath: null,
  });
  const files = [
    buildFile('webdav', 'nas'),
    buildFile('webdav', 'cloud'),
    buildFile('folder', 'music'),
  ];
  const availability = {
    isPremium: true,
    isConnected: true,
    serverStatuses: new Map(Object.entries({ nas: 'ok', cloud: 'ok' })),
    folderDisconnections: new Map([['music', false]]),
  };

  it.each([
    [{}, 'music', null],
    [{ 'music:a.flac': 'playback_failed' }, 'nas', null],
    [{ 'music:a.flac': 'playback_failed', 'nas:a.flac': 'server_busy' }, 'cloud', null],
    [
      {
        'music:a.flac': 'playback_failed',
        'nas:a.flac': 'file_not_found',
        'cloud:a.flac': 'server_busy',
      },
      'cloud',
      'server_busy',
    ],
  ])('after the failures %j uses %s, with the error %s', (failures, sourceId, errorCode) => {
    const choice = chooseLocation({ files }, availability, failures);

    expect(choice).toMatchObject({ location: { file: { sourceId } }, errorCode });
  });
});

describe('a download from the server of the playing stream', () => {
  async function startDownload(bufferAheadMs: number) {
    const app = await createRemotePlayback();
    await app.playTitles(['Tide']);
    app.player.state.bufferAheadMs = bufferAheadMs;
    app.player.advancePosition(1000);
    const attempt = vi.fn<(signal: AbortSignal) => Promise<void>>(
      () => new Promise(() => undefined),
    );
    void app.core.servers.runRequest(app.serverId, { priority: 'download' }, attempt);
    await advanceTime();
    return { ...app, isRunning: () => attempt.mock.lastCall?.[0].aborted === false };
  }

  it.each([
    [5000, false],
    [20_000, true],
  ])('with %i ms buffered, runs: %s', async (bufferAheadMs, isRunning) => {
    expect((await startDownload(bufferAheadMs)).isRunning()).toBe(isRunning);
  });

  it.each([
    [10_000, true],
    [120_000, false],
    [0, false],
  ])('after a seek to %i ms, runs: %s', async (positionMs, isRunning) => {
    const app = await startDownload(50_000);

    app.playback.seekTo(positionMs);

    expect(app.isRunning()).toBe(isRunning);
  });

  it('runs while playback is paused', async () => {
    const app = await startDownload(5000);

    app.playback.pause();
    await advanceTime();

    expect(app.isRunning()).toBe(true);
  });
});
