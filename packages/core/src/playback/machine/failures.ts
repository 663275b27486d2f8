// Decides what follows when a source cannot be opened, fails or stalls.
import type { ErrorCode } from '../../errors';
import { isPlayRequested } from '../PlaybackState';
import { chooseLocation, isTransientFailure, type AudioLocation } from '../sources/audioLocations';
import { isEqualizerFailure, loadWithoutEqualizer } from './equalizer';
import type { LoadedSource, MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { addEffect, failEntry, loadEntry, unloadEntry } from './transitions';

function reconnectStation(state: MachineState): MachineState {
  const { attemptCount } = state.recovery;
  return {
    ...unloadEntry(state),
    status: 'reconnecting',
    isPlayerStarted: true,
    loadStep: { type: 'awaitStation', attemptCount },
    recovery: { ...state.recovery, attemptCount: attemptCount + 1 },
  };
}

/** The load that follows uses another location of the track, waits for this one, or skips. */
function rejectLocation(
  state: MachineState,
  { key, file, copyPath, isFormatUnknown }: AudioLocation,
  errorCode: ErrorCode,
): MachineState {
  const locationFailures = { ...state.recovery.locationFailures, [key]: errorCode };
  const nextState = loadEntry({ ...state, recovery: { ...state.recovery, locationFailures } });
  // Decoding is the last way to play a copy.
  const isCopyUnusable = isFormatUnknown && !isTransientFailure(errorCode);
  if (!isCopyUnusable || copyPath !== file.cachedCopyPath || !state.currentItem) return nextState;
  return addEffect(nextState, { type: 'discardCachedCopy', trackId: state.currentItem.itemId });
}

function recoverSource(state: MachineState, errorCode: ErrorCode | null): MachineState {
  if (!state.source) return state;
  const { location } = state.source;
  if (!location) return reconnectStation(state);
  const isLocalStall = errorCode === 'playback_stalled' && location.serverId === null;
  // Without a recorded cause, the player may have lost its connection to the proxy itself.
  if ((errorCode === null || isLocalStall) && !state.recovery.hasReloaded)
    return loadEntry({ ...state, recovery: { ...state.recovery, hasReloaded: true } });
  if (isEqualizerFailure(state.source, errorCode ?? 'playback_failed'))
    return loadWithoutEqualizer(state);
  if (isLocalStall) return failEntry(state, errorCode);
  return rejectLocation(state, location, errorCode ?? 'playback_failed');
}

/** The player reports no cause, so that of a proxied source is requested from the proxy. */
export function handlePlayerFailure(state: MachineState, source: LoadedSource): MachineState {
  if (!isPlayRequested(state)) return unloadEntry(state);
  if (!source.isProxied) return recoverSource(state, 'playback_failed');
  return {
    ...state,
    status: state.status === 'playing' ? 'buffering' : state.status,
    isBuffering: true,
    loadStep: { type: 'diagnoseFailure', source },
  };
}

/**
 * A stream that has run out of audio is left at once when the track has reached the phone, or when
 * its server is known to be unavailable. Any earlier, the change would interrupt the audio.
 */
export function leaveStarvedStream(state: MachineState): MachineState {
  const { source, currentItem, availability, recovery } = state;
  const isStarved = state.isBuffering && isPlayRequested(state);
  if (!isStarved || !source?.location?.serverId || currentItem?.itemType !== 'track') return state;
  const choice = chooseLocation(currentItem, availability, recovery.locationFailures);
  const isStillBest = choice.location.key === source.location.key && choice.errorCode === null;
  return isStillBest ? state : loadEntry(state);
}

export const FAILURE_HANDLERS = {
  sourceFailed: (state, { errorCode }) => recoverSource(state, errorCode),
  loadStepFailed(state, { errorCode }) {
    const { loadStep } = state;
    if (!loadStep) return state;
    if (!isPlayRequested(state)) return unloadEntry(state);
    if (loadStep.type === 'openSource' && isEqualizerFailure(loadStep.request, errorCode))
      return loadWithoutEqualizer(state);
    // An unforeseen error says nothing about the song, so it must not skip it.
    if (loadStep.type !== 'openSource' || errorCode === 'unexpected')
      return failEntry(state, errorCode);
    const { location } = loadStep.request;
    if (location) return rejectLocation(state, location, errorCode);
    return isTransientFailure(errorCode) ? reconnectStation(state) : failEntry(state, errorCode);
  },
  playerRejected: (state, { loadId, errorCode }) =>
    state.source?.loadId === loadId
      ? { ...failEntry(state, errorCode), isPlayerStarted: false }
      : state,
} satisfies Partial<EventHandlers>;
