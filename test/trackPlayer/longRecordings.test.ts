import { describe, expect, it, vi } from 'vitest';
import { advanceTime } from '../harness/testPlayback';
import { addTestRecordings } from '../harness/testRecordings';
import { Event } from '../libraryFakes/trackPlayer.fake';
import { startPhonePlayback } from './startPhonePlayback';

vi.mock('react-native-track-player', () => import('../libraryFakes/trackPlayer.fake'));

describe.each(['android', 'ios'] as const)('an audiobook on %s', (operatingSystem) => {
  async function playBook() {
    const app = await addTestRecordings(await startPhonePlayback(operatingSystem));
    await app.core.settings.updateSettings({ audiobookSpeed: 1.5 });
    await app.playFrom(['A'], 60_000);
    return app;
  }

  it('has its speed in the first playback after a launch', async () => {
    const { native } = await playBook();

    expect(native.rate).toBe(1.5);
  });

  it('shows jump buttons on the lock screen', async () => {
    const { native } = await playBook();

    expect(native.options).toMatchObject({
      compactCapabilities: ['jumpBackward', 'play', 'pause', 'jumpForward'],
      backwardJumpInterval: 15,
      forwardJumpInterval: 30,
    });
  });

  it('keeps the progress events', async () => {
    const { native } = await playBook();

    expect(native.options).toMatchObject({ progressUpdateEventInterval: 0.25 });
  });

  it('leaves the next song its own buttons', async () => {
    const app = await playBook();

    await app.playTitles(['C']);

    expect(app.native.options.capabilities).toEqual(['previous', 'play', 'pause', 'next', 'seek']);
  });

  it.each([
    [Event.RemoteJumpBackward, 45],
    [Event.RemoteJumpForward, 90],
  ])('follows %s to %i s', async (event, position) => {
    const { native } = await playBook();

    native.emit(event);
    await advanceTime();

    expect(native.position).toBe(position);
  });
});
