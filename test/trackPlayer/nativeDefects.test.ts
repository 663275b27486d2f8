import { describe, expect, it, vi } from 'vitest';
import { advanceTime } from '../harness/testPlayback';
import { SILENCE_URI, startPhonePlayback } from './startPhonePlayback';

vi.mock('react-native-track-player', () => import('../libraryFakes/trackPlayer.fake'));

async function playOnPhone(operatingSystem: 'android' | 'ios', titles: string[]) {
  const app = await startPhonePlayback(operatingSystem);
  await app.playTitles(titles);
  return app;
}

describe("Android's notification", () => {
  it.each([
    ['a station', ['Jazz', 'A']],
    ['the song before a station', ['A', 'Jazz']],
  ])('offers Next on %s', async (_item, titles) => {
    const app = await playOnPhone('android', titles);

    expect(app.native.isNextAvailable()).toBe(true);
  });

  it('offers Next on a paused station', async () => {
    const app = await playOnPhone('android', ['Jazz', 'News']);

    app.playback.pause();
    await advanceTime();

    expect(app.native.isNextAvailable()).toBe(true);
  });

  it('shows the thumbnail instead of the embedded cover of a preloaded song', async () => {
    const app = await playOnPhone('android', ['A', 'B']);

    app.native.finishTrack();
    await advanceTime();

    expect(app.native.notificationCover).toMatch(/-thumbnail\.jpg$/);
  });

  it('keeps its cover when the year of the song changes', async () => {
    const app = await playOnPhone('android', ['A']);

    await app.updateTracks(['A'], 'year = 1984');

    expect(app.native.notificationCover).toMatch(/-thumbnail\.jpg$/);
  });
});

it.each(['android', 'ios'] as const)(
  'loops the silent file on %s while a station reconnects',
  async (operatingSystem) => {
    const app = await playOnPhone(operatingSystem, ['Jazz']);
    app.native.failTrack();
    await advanceTime();

    app.native.finishTrack();
    await advanceTime(100);

    expect([app.getState().status, app.native.getAudibleTrack()?.url]).toEqual([
      'reconnecting',
      SILENCE_URI,
    ]);
  },
);

describe('on iOS', () => {
  it('starts the silent file at 0 after the load of a song failed at a later position', async () => {
    const app = await startPhonePlayback('ios');
    app.native.isLoading = true;
    await app.playTitles(['A']);
    app.playback.seekTo(90_000);
    app.playback.pause();
    await advanceTime();

    app.native.failTrack();
    await advanceTime();

    expect(app.native).toMatchObject({ queue: [{ url: SILENCE_URI }], position: 0 });
  });

  it('starts a song at 0 after the load of another failed at a later position', async () => {
    const app = await startPhonePlayback('ios');
    app.native.isLoading = true;
    await app.playTitles(['A', 'B']);
    app.playback.seekTo(90_000);
    await advanceTime();

    app.native.failTrack();
    await advanceTime();

    expect([app.getAudibleTitle(), app.native.position]).toEqual(['B', 0]);
  });

  it('does not give a station the seek of a song that was still loading', async () => {
    const app = await startPhonePlayback('ios');
    app.native.isLoading = true;
    await app.playTitles(['A']);
    app.playback.seekTo(90_000);
    await app.playTitles(['Jazz']);

    app.native.finishLoading();
    await advanceTime(100);

    expect([app.getAudibleTitle(), app.native.position]).toEqual(['Jazz', 0]);
  });

  it('starts a station although the silent file before it never loads', async () => {
    const app = await startPhonePlayback('ios');
    app.native.isLoading = true;
    await app.playTitles(['A']);
    await app.playTitles(['Jazz']);

    await advanceTime(1100);

    expect(app.getAudibleTitle()).toBe('Jazz');
  });

  it('does not start a station after a call, once headphones were disconnected', async () => {
    const app = await playOnPhone('ios', ['Jazz']);
    app.native.disconnectHeadphones();
    await advanceTime(60_000);

    app.native.beginCall();
    app.native.endCall({ canResume: true });
    await advanceTime();

    expect(app.getAudibleTitle()).toBeNull();
  });

  it("resumes on a headset's toggle after a failure", async () => {
    const app = await playOnPhone('ios', ['A']);
    app.native.failTrack();
    await advanceTime();

    app.native.pressHeadsetToggle();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('A');
  });

  it("resumes on a headset's toggle after End of current track", async () => {
    const app = await playOnPhone('ios', ['A', 'B']);
    app.playback.sleepAtEndOfTrack();
    await advanceTime();
    app.native.finishTrack();
    await advanceTime();

    app.native.pressHeadsetToggle();
    await advanceTime();

    expect(app.getAudibleTitle()).toBe('B');
  });
});
