import { describe, expect, it, vi } from 'vitest';
import { Event } from '../libraryFakes/trackPlayer.fake';
import { advanceTime } from '../harness/testPlayback';
import { startPhonePlayback } from './startPhonePlayback';

vi.mock('react-native-track-player', () => import('../libraryFakes/trackPlayer.fake'));

describe.each(['android', 'ios'] as const)('on %s with no screen mounted', (operatingSystem) => {
  async function playOnPhone(titles: string[], startIndex = 0) {
    const app = await startPhonePlayback(operatingSystem);
    await app.playTitles(titles, startIndex);
    return app;
  }

  it('does not set up the native player before the first playback', async () => {
    const app = await startPhonePlayback(operatingSystem);

    app.playback.addToQueue(app.getItems(['A']));
    await advanceTime();

    expect(app.native.playerOptions).toBeNull();
  });

  it('plays when the native player survived a reload of JavaScript', async () => {
    const app = await startPhonePlayback(operatingSystem);
    app.native.playerOptions = {};

    await app.playTitles(['A']);

    expect(app.getAudibleTitle()).toBe('A');
  });

  it('advances when a track ends', async () => {
    const app = await playOnPhone(['A', 'B', 'C', 'D']);

    app.native.finishTrack();
    await advanceTime();

    expect(app.getCurrentTitle()).toBe('B');
  });

  it('keeps only the current and next track in the native queue', async () => {
    const app = await playOnPhone(['A', 'B', 'C', 'D']);

    app.native.finishTrack();
    await advanceTime();

    expect(app.native.queue.map((track) => track.title)).toEqual(['B', 'C']);
  });

  it('gives the lock screen the artwork and duration of a track', async () => {
    const app = await playOnPhone(['A']);

    expect(app.native.getAudibleTrack()).toMatchObject({
      artwork: expect.stringMatching(/^file:.*\.jpg$/),
      duration: 180,
    });
  });

  it('starts an HLS station after a track, as a live stream', async () => {
    const app = await playOnPhone(['A', 'News', 'B']);

    app.native.finishTrack();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('News');
    expect(app.listQueuedItems()).toMatchObject([{ type: 'hls', isLiveStream: true }]);
  });

  it('notices disconnected headphones while a station reconnects', async () => {
    const app = await playOnPhone(['Jazz']);
    app.native.failTrack();
    await advanceTime();

    app.native.setPlayWhenReady(false);
    await advanceTime(60_000);

    expect(app.getState().status).toBe('paused');
  });

  it('stops repeating once a track replaces the silence', async () => {
    const app = await playOnPhone(['Jazz', 'A', 'B']);
    app.playback.pause();
    app.playback.skipToNext();
    await advanceTime();

    app.native.finishTrack();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('B');
  });

  it('skips a track that fails', async () => {
    const app = await playOnPhone(['A', 'B', 'C']);

    app.native.failTrack();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('B');
  });

  it.each([
    [Event.RemoteNext, 'C'],
    [Event.RemotePrevious, 'A'],
    [Event.RemotePause, null],
    [Event.RemoteStop, null],
  ])('plays after %s: %s', async (event, expectedTitle) => {
    const app = await playOnPhone(['A', 'B', 'C'], 1);

    app.native.emit(event);
    await advanceTime();

    expect(app.getAudibleTitle()).toBe(expectedTitle);
  });

  it.each(['A', 'Jazz'])('resumes %s on a remote play right after a pause', async (title) => {
    const app = await playOnPhone([title]);

    app.native.emit(Event.RemotePause);
    app.native.emit(Event.RemotePlay);
    await advanceTime();

    expect(app.getAudibleTitle()).toBe(title);
    expect(app.getState().status).toBe('playing');
  });

  it('seeks on a remote seek', async () => {
    const app = await playOnPhone(['A']);

    app.native.emit(Event.RemoteSeek, { position: 61.5 });
    await advanceTime();

    expect(app.native.position).toBe(61.5);
  });

  it('ignores progress that was measured before a seek', async () => {
    const app = await playOnPhone(['A']);
    app.native.playSecond();

    app.playback.seekTo(90_000);
    await advanceTime();

    expect(app.getPositionMs()).toBe(90_000);
  });

  it('is silent during a call', async () => {
    const app = await playOnPhone(['A']);

    app.native.beginCall();
    await advanceTime(60_000);

    expect(app.getAudibleTitle()).toBeNull();
  });

  it.each([
    [true, 'A'],
    [false, null],
  ])(
    'after a call while playing, with canResume %s, plays %s',
    async (canResume, expectedTitle) => {
      const app = await playOnPhone(['A']);
      app.native.beginCall();
      await advanceTime(60_000);

      app.native.endCall({ canResume });
      await advanceTime();

      expect(app.getAudibleTitle()).toBe(expectedTitle);
    },
  );

  it('stays paused after a call while paused', async () => {
    const app = await playOnPhone(['A']);
    app.native.emit(Event.RemotePause);
    app.native.beginCall();
    await advanceTime(60_000);

    app.native.endCall({ canResume: true });
    await advanceTime();

    expect(app.getAudibleTitle()).toBeNull();
  });

  it('stays paused after a call during which the user paused', async () => {
    const app = await playOnPhone(['A']);
    app.native.beginCall();
    app.native.emit(Event.RemotePause);
    await advanceTime(60_000);

    app.native.endCall({ canResume: true });
    await advanceTime();

    expect(app.getAudibleTitle()).toBeNull();
  });

  it('pauses when headphones are disconnected', async () => {
    const app = await playOnPhone(['A']);

    app.native.setPlayWhenReady(false);
    await advanceTime();

    expect(app.getState().status).toBe('paused');
  });

  it('fades at the sleep deadline', async () => {
    const app = await playOnPhone(['A']);
    app.playback.startSleepTimer(1);

    await advanceTime(65_000);

    expect(app.native.volume).toBe(0.25);
  });

  it('pauses after the sleep deadline on a progress event alone', async () => {
    const app = await playOnPhone(['A']);
    app.playback.startSleepTimer(1);
    vi.setSystemTime(Date.now() + 70_000);

    app.native.playSecond();
    await advanceTime();

    expect(app.native).toMatchObject({ playWhenReady: false, volume: 1 });
  });

  it.each([
    [[{ title: 'Ana - Rain', raw: [] }], 'Ana - Rain'],
    [
      [
        { title: 'Rain', raw: [] },
        { artist: 'Ana', raw: [] },
      ],
      'Ana - Rain',
    ],
    [[{ title: '', raw: [] }], 'Jazz'],
    [[{ title: null, raw: [] }], 'Earlier title'],
    [[], 'Earlier title'],
  ])('shows the timed metadata %j on the lock screen as %s', async (metadata, expectedTitle) => {
    const app = await playOnPhone(['Jazz']);
    app.native.emit(Event.MetadataTimedReceived, { metadata: [{ title: 'Earlier title' }] });

    app.native.emit(Event.MetadataTimedReceived, { metadata });
    await advanceTime();

    expect(app.getAudibleTitle()).toBe(expectedTitle);
  });
});

describe('platform differences', () => {
  it.each([
    [100, 'A'],
    [60_000, null],
  ])(
    'on iOS, a call reported %i ms after the system paused is followed by %s',
    async (delayMs, expectedTitle) => {
      const app = await startPhonePlayback('ios');
      await app.playTitles(['A']);
      app.native.setPlayWhenReady(false);
      await advanceTime(delayMs);

      app.native.beginCall();
      app.native.endCall({ canResume: true });
      await advanceTime();

      expect(app.getAudibleTitle()).toBe(expectedTitle);
    },
  );

  it('on Android, Play during a call leaves the status paused', async () => {
    const app = await startPhonePlayback('android');
    await app.playTitles(['A']);
    app.playback.pause();
    app.native.beginCall();
    await advanceTime();

    app.playback.play();
    await advanceTime();

    expect(app.getState().status).toBe('paused');
  });

  it('on Android, Play repeats a setup that was refused in the background', async () => {
    const app = await startPhonePlayback('android');
    app.native.isInBackground = true;
    await app.playTitles(['A', 'B']);
    app.native.isInBackground = false;

    app.playback.play();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
  });
});
