// The steps that the event handlers are composed of.
import type { ErrorCode } from '../../errors';
import { isPlayRequested } from '../PlaybackState';
import { getCurrentEntry } from '../queue/queueNavigation';
import type { PlaybackItem } from '../sources/PlaybackItem';
import {
  INITIAL_RECOVERY,
  type Environment,
  type MachineState,
  type Recovery,
} from './MachineState';
import type { PlaybackEffect } from './PlaybackEffect';

interface StartOptions extends Partial<Pick<Recovery, 'trigger' | 'direction' | 'skippedItemIds'>> {
  shouldPlay: boolean;
  positionMs?: number;
}

export function addEffect(state: MachineState, effect: PlaybackEffect): MachineState {
  return { ...state, effects: [...state.effects, effect] };
}

export function changeSettings(
  state: MachineState,
  changes: Partial<Environment['settings']>,
): MachineState {
  const settings = { ...state.settings, ...changes };
  return addEffect({ ...state, settings }, { type: 'saveSettings', changes });
}

/** Returns null until the item of the current entry has been read. */
export function getCurrentEntryItem({ queue, currentItem }: MachineState): PlaybackItem | null {
  return currentItem?.itemId === getCurrentEntry(queue)?.itemId ? currentItem : null;
}

/** Returns where a new play of the entry `entryId` starts. */
export function getStartPositionMs({ postponement }: MachineState, entryId?: number): number {
  return postponement && postponement.entryId === entryId ? postponement.positionMs : 0;
}

/** Releases both sources, and abandons a load. */
export function unloadEntry(state: MachineState): MachineState {
  return { ...state, source: null, nextSource: null, loadStep: null, streamTitle: null };
}

/** Loads the current entry: a track at its position, a station at the live position. */
export function loadEntry(state: MachineState): MachineState {
  return {
    ...unloadEntry(state),
    status: state.status === 'playing' ? 'buffering' : state.status,
    loadStep: { type: 'readItem' },
    itemRevision: state.itemRevision + 1,
  };
}

/** Replaces a source that is no longer valid. While paused, that is left to Play. */
export function replaceSource(state: MachineState): MachineState {
  return isPlayRequested(state) ? loadEntry(state) : unloadEntry(state);
}

export function failEntry(state: MachineState, errorCode: ErrorCode): MachineState {
  return { ...unloadEntry(state), status: 'failed', errorCode, wait: null };
}

/** Makes the entry at `index` current, as a new play, without loading it. */
export function selectEntry(state: MachineState, index: number, positionMs: number): MachineState {
  return {
    ...state,
    queue: { ...state.queue, currentIndex: index, hasEnded: false },
    progress: { ...state.progress, positionMs, bufferedMs: 0 },
    listenedMs: 0,
    sleepChapterEndMs: null,
    errorCode: null,
    recovery: INITIAL_RECOVERY,
    wait: null,
  };
}

/** Makes the entry at `index` current and loads it. Stops the player if there is none. */
export function startEntry(
  state: MachineState,
  index: number,
  { shouldPlay, positionMs, ...recovery }: StartOptions,
): MachineState {
  const entry = state.queue.entries[index];
  if (!entry) {
    return {
      ...unloadEntry(selectEntry(state, 0, 0)),
      status: 'paused',
      currentItem: null,
      isPlayerStarted: false,
      isPrefetching: false,
    };
  }
  const startPositionMs = positionMs ?? getStartPositionMs(state, entry.entryId);
  return loadEntry({
    ...selectEntry(state, index, startPositionMs),
    needsResumePosition: startPositionMs === 0,
    status: shouldPlay ? 'buffering' : 'paused',
    recovery: { ...INITIAL_RECOVERY, ...recovery },
    isPrefetching: false,
  });
}

/** Also ends a wait. A station is disconnected, because a paused stream would go on using data. */
export function pausePlayback(state: MachineState): MachineState {
  if (!isPlayRequested(state)) return { ...state, systemPause: null };
  const pausedState: MachineState = { ...state, status: 'paused', wait: null, systemPause: null };
  const shouldUnload =
    getCurrentEntry(state.queue)?.itemType === 'station' ||
    state.status === 'waiting' ||
    state.loadStep?.type === 'diagnoseFailure';
  return shouldUnload ? unloadEntry(pausedState) : pausedState;
}
