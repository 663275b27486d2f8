import type { PlayerEvent, PlayerSystemEvent } from '../../platform';
import { parseStreamTitle } from '../../radio';
import { isPlayRequested } from '../PlaybackState';
import type { MachineState } from './MachineState';
import type { PlaybackEvent } from './PlaybackEvent';
import { pausePlayback } from './transitions';
import { resumePlayback } from './transport';

/** iOS can report that the player paused just before it reports the interruption that caused it. */
const INTERRUPTION_REPORT_DELAY_MS = 1000;

/** A lock-screen or headset command becomes the same event as that of the app's own button. */
export function convertPlayerEvent(event: PlayerEvent): PlaybackEvent {
  if ('loadId' in event) return { type: 'playerItemEvent', event };
  switch (event.type) {
    case 'remotePlay':
      return { type: 'play' };
    case 'remotePause':
      return { type: 'pause' };
    case 'remoteNext':
      return { type: 'skip', direction: 'forward' };
    case 'remotePrevious':
      return { type: 'skip', direction: 'backward' };
    case 'remoteJumpBackward':
      return { type: 'jump', direction: 'backward' };
    case 'remoteJumpForward':
      return { type: 'jump', direction: 'forward' };
    case 'remoteSeek':
      return { type: 'seek', positionMs: event.positionMs };
    default:
      return { type: 'playerSystemEvent', event };
  }
}

function pauseForSystem(state: MachineState, isInterruption: boolean): MachineState {
  return { ...pausePlayback(state), systemPause: { timeMs: state.timeMs, isInterruption } };
}

export function handleSystemEvent(state: MachineState, event: PlayerSystemEvent): MachineState {
  const { systemPause, timeMs } = state;
  switch (event.type) {
    case 'pausedBySystem':
      return isPlayRequested(state) ? pauseForSystem(state, false) : state;
    case 'interruptionBegan': {
      const wasRecentlyPaused =
        systemPause !== null && timeMs - systemPause.timeMs < INTERRUPTION_REPORT_DELAY_MS;
      return isPlayRequested(state) || wasRecentlyPaused
        ? pauseForSystem(state, true)
        : { ...state, systemPause: null };
    }
    case 'interruptionEnded': {
      const shouldResume = event.canResume && systemPause?.isInterruption;
      return { ...(shouldResume ? resumePlayback(state) : state), systemPause: null };
    }
    case 'streamTitle':
      // iOS also reports the tags of a local file as a stream title.
      if (state.source?.item.itemType !== 'station') return state;
      return { ...state, streamTitle: parseStreamTitle(event.title) };
    default:
      return state;
  }
}

/** Playback that the user starts during an interruption is not resumed again at its end. */
export function clearSystemPause(state: MachineState): MachineState {
  return state.systemPause && isPlayRequested(state) ? { ...state, systemPause: null } : state;
}
