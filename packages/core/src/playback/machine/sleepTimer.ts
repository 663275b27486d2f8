// The timer's state is `sleepEndsAt` and `sleepEndOfTrack` in the settings, and `sleepChapterEndMs`.
import type { Settings } from '../../settings';
import { isTrackCurrent } from '../queue/queueNavigation';
import type { MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { getCurrentChapters, setSleepChapter } from './recordings';
import { changeSettings, pausePlayback } from './transitions';
import { seekTo } from './transport';

const FADE_DURATION_MS = 10_000;
const FADE_STEP_MS = 200;

/** Negative before the deadline, and -Infinity without one. */
function getOverdueMs({ settings, timeMs }: MachineState): number {
  return settings.sleepEndsAt === null ? -Infinity : timeMs - Date.parse(settings.sleepEndsAt);
}

function setSleepTimer(
  state: MachineState,
  timer: Pick<Settings, 'sleepEndsAt' | 'sleepEndOfTrack'>,
): MachineState {
  return changeSettings({ ...state, sleepChapterEndMs: null }, timer);
}

function sleepAtEndOfTrack(state: MachineState): MachineState {
  if (!isTrackCurrent(state.queue)) return state;
  return setSleepTimer(state, { sleepEndsAt: null, sleepEndOfTrack: true });
}

export function cancelSleepTimer(state: MachineState): MachineState {
  const { sleepEndsAt, sleepEndOfTrack } = state.settings;
  if (sleepEndsAt === null && !sleepEndOfTrack) return state;
  return setSleepTimer(state, { sleepEndsAt: null, sleepEndOfTrack: false });
}

/** "End of current track" belongs to the track and the occasion that it was set for. */
export function cancelEndOfTrack(state: MachineState): MachineState {
  return state.settings.sleepEndOfTrack ? cancelSleepTimer(state) : state;
}

export function cancelEndOfTrackWithoutTrack(state: MachineState): MachineState {
  return isTrackCurrent(state.queue) ? state : cancelEndOfTrack(state);
}

/** Returns the fade's factor of the volume, from 0 to 1. */
export function getSleepFade(state: MachineState): number {
  const fadedMs = Math.min(Math.max(0, getOverdueMs(state)), FADE_DURATION_MS);
  // Loudness is logarithmic, so a linear fade would seem to end abruptly.
  return (1 - fadedMs / FADE_DURATION_MS) ** 2;
}

/** Returns the time of the deadline or of the fade's next step, and Infinity without a timer. */
export function getNextSleepStepMs(state: MachineState): number {
  const overdueMs = getOverdueMs(state);
  return state.timeMs + (overdueMs < 0 ? -overdueMs : FADE_STEP_MS - (overdueMs % FADE_STEP_MS));
}

/** Pauses after the fade, or at the deadline when there is no audio to fade. */
export function applySleepDeadline(state: MachineState): MachineState {
  const hasAudioToFade = state.status === 'playing' || state.status === 'buffering';
  const isDue = getOverdueMs(state) >= (hasAudioToFade ? FADE_DURATION_MS : 0);
  return isDue ? cancelSleepTimer(pausePlayback(state)) : state;
}

/** Progress reports the end late, so this returns to the first moment of the next chapter. */
export function applySleepChapterEnd(state: MachineState): MachineState {
  const { sleepChapterEndMs, progress } = state;
  if (sleepChapterEndMs === null || progress.positionMs < sleepChapterEndMs) return state;
  return seekTo(cancelSleepTimer(pausePlayback(state)), sleepChapterEndMs);
}

export const SLEEP_TIMER_HANDLERS = {
  cancelSleepTimer,
  launched: (state, { settings }) => applySleepDeadline(cancelEndOfTrack({ ...state, settings })),
  startSleepTimer(state, { durationMs }) {
    const sleepEndsAt = new Date(state.timeMs + durationMs).toISOString();
    return setSleepTimer(state, { sleepEndsAt, sleepEndOfTrack: false });
  },
  sleepAtEndOfTrack,

  sleepAtEndOfChapter: (state) =>
    getCurrentChapters(state).length > 0 ? setSleepChapter(sleepAtEndOfTrack(state)) : state,
} satisfies Partial<EventHandlers>;
