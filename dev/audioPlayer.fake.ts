import type { AudioPlayer } from '@linnet/core/platform/AudioPlayer';

export function createFakeAudioPlayer(): AudioPlayer {
  return {
    load: () => Promise.resolve(),
    play: () => Promise.resolve(),
    pause: () => Promise.resolve(),
    seekTo: () => Promise.resolve(),
    subscribe: () => () => undefined,
  };
}
