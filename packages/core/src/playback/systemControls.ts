import type { PlayerEvent } from '../platform';
import type { PlaybackContext } from './PlaybackContext';
import { isPlayRequested } from './PlaybackState';
import type { TransportCommands } from './transport';

/** iOS can report that the player paused just before it reports the interruption that caused it. */
const INTERRUPTION_REPORT_DELAY_MS = 1000;

/**
 * Handles lock-screen and headset commands and audio interruptions. Returns `transport` with a
 * `pause` that also cancels the resumption after an interruption.
 */
export function connectSystemControls(
  { services, store }: PlaybackContext,
  transport: TransportCommands,
): TransportCommands {
  let shouldResume = false;
  let systemPausedAtMs = -Infinity;

  function cancelResumption(): void {
    shouldResume = false;
    systemPausedAtMs = -Infinity;
  }

  function pause(): void {
    cancelResumption();
    transport.pause();
  }

  function handleEvent(event: PlayerEvent): void {
    const wasPlaying = isPlayRequested(store.getState());
    switch (event.type) {
      case 'remotePlay':
        transport.play();
        break;
      case 'remotePause':
        pause();
        break;
      case 'remoteNext':
        transport.skipToNext();
        break;
      case 'remotePrevious':
        transport.skipToPrevious();
        break;
      case 'remoteSeek':
        transport.seekTo(event.positionMs);
        break;
      case 'pausedBySystem':
        if (wasPlaying) systemPausedAtMs = Date.now();
        transport.pause();
        break;
      case 'interruptionBegan':
        shouldResume = wasPlaying || Date.now() - systemPausedAtMs < INTERRUPTION_REPORT_DELAY_MS;
        transport.pause();
        break;
      case 'interruptionEnded':
        if (shouldResume && event.canResume) transport.play();
        cancelResumption();
        break;
    }
  }

  services.audioPlayer.subscribe(handleEvent);
  store.subscribe((state) => {
    if (isPlayRequested(state)) cancelResumption();
  });
  return { ...transport, pause };
}
