import type { AudioPlayer, PlayerEvent } from '@linnet/core/platform/AudioPlayer';
import { createNanoEvents } from 'nanoevents';
import { getBrowserUrl } from './deviceClient';

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  const events = createNanoEvents<{ event: (event: PlayerEvent) => void }>();
  audio.addEventListener('timeupdate', () =>
    events.emit('event', {
      type: 'progress',
      positionMs: audio.currentTime * 1000,
      bufferedMs: audio.duration * 1000,
    }),
  );
  audio.addEventListener('ended', () => events.emit('event', { type: 'ended' }));
  audio.addEventListener('error', () => events.emit('event', { type: 'failed' }));

  return {
    load(item) {
      audio.src = getBrowserUrl(item.url);
      return Promise.resolve();
    },
    play: () => audio.play(),
    pause() {
      audio.pause();
      return Promise.resolve();
    },
    seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    subscribe: (listener) => events.on('event', listener),
  };
}
