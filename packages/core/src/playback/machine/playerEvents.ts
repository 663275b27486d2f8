import type { PlayerItemEvent } from '../../platform';
import { isPlayRequested, type PlaybackProgress } from '../PlaybackState';
import { getCurrentEntry, getFollowingIndex } from '../queue/queueNavigation';
import { handlePlayerFailure } from './failures';
import type { LoadedSource, MachineState } from './MachineState';
import { PREFETCH_DELAY_MS } from './prefetch';
import { getPlayerSpeed } from './recordings';
import { clearResumePosition } from './resumePositions';
import { addEffect, selectEntry, unloadEntry } from './transitions';
import { advanceQueue } from './transport';
import { endWait } from './waiting';

/** A step between two progress events that takes longer to listen to is a seek. */
const MAX_PROGRESS_STEP_MS = 2000;
/** A play enters the history after this much listening, or at the end of its track. */
const MIN_RECORDED_PLAY_MS = 30_000;
/** This much playback resets the attempt count. */
const STABLE_PLAYBACK_MS = 10_000;

function setBuffering(state: MachineState, isBuffering: boolean): MachineState {
  if (!isPlayRequested(state)) return { ...state, isBuffering };
  if (!isBuffering) return { ...endWait(state), isBuffering, status: 'playing' };
  return { ...state, isBuffering, status: state.status === 'playing' ? 'buffering' : state.status };
}

function recordPlayOnce(state: MachineState): MachineState {
  const item = getCurrentEntry(state.queue);
  const isRecorded = state.listenedMs >= MIN_RECORDED_PLAY_MS;
  return item && !isRecorded ? addEffect(state, { type: 'recordPlay', item }) : state;
}

function addListenedTime(state: MachineState, stepMs: number): MachineState {
  const listenedMs = state.listenedMs + stepMs;
  const listenedSinceLoadMs = state.listenedSinceLoadMs + stepMs;
  const isStable = listenedSinceLoadMs >= STABLE_PLAYBACK_MS;
  return {
    ...(listenedMs >= MIN_RECORDED_PLAY_MS ? recordPlayOnce(state) : state),
    listenedMs,
    listenedSinceLoadMs,
    isPrefetching: state.isPrefetching || listenedMs >= PREFETCH_DELAY_MS,
    recovery: {
      ...state.recovery,
      ...(isStable && { attemptCount: 0, hasReloaded: false }),
      direction: 'forward',
    },
  };
}

function updateProgress(
  state: MachineState,
  source: LoadedSource,
  { positionMs, bufferedMs, durationMs }: PlaybackProgress,
): MachineState {
  const hasDuration = source.item.itemType === 'track' && durationMs > 0;
  const progress = {
    positionMs,
    bufferedMs,
    durationMs: hasDuration ? durationMs : state.progress.durationMs,
  };
  const stepMs = (positionMs - state.progress.positionMs) / getPlayerSpeed(state);
  if (stepMs <= 0 || stepMs > MAX_PROGRESS_STEP_MS) return { ...state, progress };
  return addListenedTime(setBuffering({ ...state, progress }, false), stepMs);
}

/** `activeLoadId` is the item that the player continued with, if it did. */
function finishTrack(state: MachineState, activeLoadId: number | null): MachineState {
  const { nextSource, queue, settings } = state;
  const recordedState = clearResumePosition(recordPlayOnce(state));
  const index = getFollowingIndex(queue, settings.repeat);
  // Another id means that the player reached a preloaded item just before it was replaced.
  if (index === null || !nextSource?.location || nextSource.loadId !== activeLoadId)
    return advanceQueue(unloadEntry(recordedState));
  return {
    ...selectEntry(recordedState, index, 0),
    source: nextSource,
    nextSource: null,
    loadStep: null,
    currentItem: nextSource.item,
    progress: { positionMs: 0, bufferedMs: 0, durationMs: nextSource.item.track.durationMs },
  };
}

/** Discards the late events of an item that was replaced. */
export function handlePlayerItemEvent(state: MachineState, event: PlayerItemEvent): MachineState {
  const { source } = state;
  if (!source) return state;
  if (event.type === 'activated')
    return event.loadId > source.loadId ? finishTrack(state, event.loadId) : state;
  if (event.loadId !== source.loadId) return state;
  switch (event.type) {
    case 'buffering':
    case 'ready':
      return setBuffering(state, event.type === 'buffering');
    case 'progress':
      return updateProgress({ ...state, progressTimeMs: state.timeMs }, source, event);
    case 'failed':
      return handlePlayerFailure(state, source);
    case 'ended':
      // The end of a station's stream is a lost connection.
      return source.location ? finishTrack(state, null) : handlePlayerFailure(state, source);
  }
}
