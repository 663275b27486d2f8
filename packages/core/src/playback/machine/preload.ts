// Keeps the following track in the OS player, for gapless playback. A station or an unplayable
// track is not preloaded: the current track then ends, and the ordinary load handles it.
import { shallow } from 'zustand/vanilla/shallow';
import type { QueueEntry } from '../PlaybackState';
import { getFollowingIndex } from '../queue/queueNavigation';
import { chooseLocation } from '../sources/audioLocations';
import { reuseEqualItem } from '../sources/PlaybackItem';
import type { SourceRequest } from '../sources/playbackSource';
import { getEqualizerGains } from './equalizer';
import type { MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { getItemSpeed, getPlayerSpeed } from './recordings';
import { getResumePositionMs } from './resumePositions';
import { getStartPositionMs } from './transitions';

export function getEntryToPreload(state: MachineState): QueueEntry | null {
  const { source, queue, queueJob, settings } = state;
  if (source?.item.itemType !== 'track' || queueJob || settings.sleepEndOfTrack) return null;
  const entry = queue.entries[getFollowingIndex(queue, settings.repeat) ?? -1];
  // The player starts a preloaded item at its beginning.
  const canPreload = entry?.itemType === 'track' && getStartPositionMs(state, entry.entryId) === 0;
  return canPreload ? entry : null;
}

function buildPreloadRequest(state: MachineState): SourceRequest | null {
  const { followingItem: item, availability } = state;
  const entry = getEntryToPreload(state);
  if (!entry || item?.itemType !== 'track' || item.itemId !== entry.itemId) return null;
  // A gapless change can neither set another speed nor resume.
  const hasSameSpeed = getItemSpeed(state, item) === getPlayerSpeed(state);
  if (!hasSameSpeed || getResumePositionMs(item) > 0) return null;
  const { location, errorCode } = chooseLocation(item, availability);
  const equalizerGainsDb = getEqualizerGains(state, item);
  return errorCode === null ? { entryId: entry.entryId, item, location, equalizerGainsDb } : null;
}

/** Discards the preloaded source when another entry, or another location of it, should follow. */
export function updatePreload(state: MachineState): MachineState {
  const { preloadRequest } = state;
  const request = buildPreloadRequest(state);
  const isUnchanged =
    request?.entryId === preloadRequest?.entryId &&
    request?.item === preloadRequest?.item &&
    request?.location?.key === preloadRequest?.location?.key &&
    shallow(request?.equalizerGainsDb, preloadRequest?.equalizerGainsDb);
  return isUnchanged ? state : { ...state, preloadRequest: request, nextSource: null };
}

export const PRELOAD_HANDLERS = {
  followingItemRead: (state, { item }) => ({
    ...state,
    followingItem: item && reuseEqualItem(state.followingItem, item),
  }),
  nextSourceOpened(state, { source }) {
    const loadId = state.lastLoadId + 1;
    return { ...state, nextSource: { ...source, loadId }, lastLoadId: loadId };
  },
} satisfies Partial<EventHandlers>;
