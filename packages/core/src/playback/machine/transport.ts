import { findChapterIndex } from '../../library';
import { isPlayRequested } from '../PlaybackState';
import {
  findEntryIndex,
  getAdjacentIndex,
  getCurrentEntry,
  getFollowingIndex,
  isTrackCurrent,
  type Direction,
} from '../queue/queueNavigation';
import { INITIAL_RECOVERY, type MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { getCurrentChapters, JUMP_INTERVALS_MS, setSleepChapter } from './recordings';
import {
  addEffect,
  changeSettings,
  loadEntry,
  pausePlayback,
  replaceSource,
  startEntry,
} from './transitions';

/** Previous restarts a track that has played for longer than this. */
const RESTART_THRESHOLD_MS = 3000;

/** iOS closes the media proxy's listener during suspension, which breaks the loaded items. */
function checkProxy(state: MachineState): MachineState {
  const { source, nextSource } = state;
  if (!source || !(source.isProxied || nextSource?.isProxied)) return state;
  return addEffect(state, { type: 'checkProxy', loadId: source.loadId });
}

/** A null `index` is the end of the queue, which returns to the first entry and pauses. */
function changeTrack(
  state: MachineState,
  index: number | null,
  { direction, shouldPlay }: { direction: Direction; shouldPlay: boolean },
): MachineState {
  const { sleepEndOfTrack } = state.settings;
  const nextState = startEntry(
    sleepEndOfTrack ? changeSettings(state, { sleepEndOfTrack: false }) : state,
    index ?? 0,
    { trigger: 'advance', direction, shouldPlay: shouldPlay && index !== null && !sleepEndOfTrack },
  );
  return { ...nextState, queue: { ...nextState.queue, hasEnded: index === null } };
}

/** Continues after a track that played to its end. */
export function advanceQueue(state: MachineState): MachineState {
  if (state.queueJob) return { ...state, loadStep: { type: 'awaitQueue' } };
  const index = getFollowingIndex(state.queue, state.settings.repeat);
  return changeTrack(state, index, { direction: 'forward', shouldPlay: isPlayRequested(state) });
}

export function resumePlayback(state: MachineState): MachineState {
  const { source, status } = state;
  if (!getCurrentEntry(state.queue)) return state;
  if (isPlayRequested({ status })) {
    // Android suspends the player during an interruption without reporting a pause.
    const loadId = source?.loadId;
    if (loadId === undefined) return state;
    return addEffect(state, { type: 'commandPlayer', command: { type: 'play', loadId } });
  }
  const queue = state.queue.hasEnded ? { ...state.queue, hasEnded: false } : state.queue;
  const nextState = { ...state, queue, errorCode: null };
  return source
    ? checkProxy({ ...nextState, status: state.isBuffering ? 'buffering' : 'playing' })
    : loadEntry({ ...nextState, status: 'buffering', recovery: INITIAL_RECOVERY });
}

export function seekTo(state: MachineState, requestedPositionMs: number): MachineState {
  if (!isTrackCurrent(state.queue) || !Number.isFinite(requestedPositionMs)) return state;
  const maxPositionMs = state.progress.durationMs || Infinity;
  const positionMs = Math.min(Math.max(0, requestedPositionMs), maxPositionMs);
  // The player keeps no audio from before its position.
  const bufferedMs = positionMs < state.progress.positionMs ? 0 : state.progress.bufferedMs;
  const progress = { ...state.progress, positionMs, bufferedMs };
  const movedState = { ...state, progress, needsResumePosition: false };
  const nextState = state.sleepChapterEndMs === null ? movedState : setSleepChapter(movedState);
  if (!state.source) return nextState;
  return addEffect(nextState, { type: 'commandPlayer', command: { type: 'seek', positionMs } });
}

/** Returns the start of the chapter that a skip leads to, or undefined when it leaves the track. */
function findTargetChapterStart(state: MachineState, direction: Direction): number | undefined {
  if (state.status === 'failed' || state.status === 'waiting') return undefined;
  const chapters = getCurrentChapters(state);
  const { positionMs } = state.progress;
  const index =
    direction === 'forward'
      ? findChapterIndex(chapters, positionMs) + 1
      : findChapterIndex(chapters, positionMs - RESTART_THRESHOLD_MS);
  return chapters[index]?.startMs;
}

function skipEntry(state: MachineState, direction: Direction): MachineState {
  const index = getAdjacentIndex(state.queue, direction, state.settings.repeat);
  const isPastStart =
    isTrackCurrent(state.queue) && state.progress.positionMs > RESTART_THRESHOLD_MS;
  if (direction === 'backward' && (isPastStart || index === null)) return seekTo(state, 0);
  return changeTrack(state, index, { direction, shouldPlay: true });
}

export const TRANSPORT_HANDLERS = {
  play: resumePlayback,
  pause: pausePlayback,
  skip(state, { direction }) {
    const startMs = findTargetChapterStart(state, direction);
    return startMs === undefined ? skipEntry(state, direction) : seekTo(state, startMs);
  },
  seek: (state, { positionMs }) => seekTo(state, positionMs),
  jump(state, { direction }) {
    if (state.needsResumePosition) return state;
    const sign = direction === 'forward' ? 1 : -1;
    return seekTo(state, state.progress.positionMs + sign * JUMP_INTERVALS_MS[direction]);
  },
  setRepeat: (state, { repeat }) => changeSettings(state, { repeat }),
  playEntry(state, { entryId }) {
    const index = findEntryIndex(state.queue, entryId);
    return index === -1 ? state : startEntry(state, index, { shouldPlay: true });
  },
  enteredForeground: checkProxy,
  proxyRestarted: (state, { loadId }) =>
    state.source?.loadId === loadId ? replaceSource(state) : state,
} satisfies Partial<EventHandlers>;
