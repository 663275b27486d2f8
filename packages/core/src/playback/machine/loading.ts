// A load reads the current entry's item, chooses a location, and opens it as the player's source.
import { getStreamingError } from '../../items';
import { isPlayRequested, type QueueEntry } from '../PlaybackState';
import { getCurrentEntry } from '../queue/queueNavigation';
import { chooseLocation, getAwaitedServerId } from '../sources/audioLocations';
import { reuseEqualItem, type PlaybackItem, type PlaybackTrack } from '../sources/PlaybackItem';
import type { SourceRequest } from '../sources/playbackSource';
import { getCurrentEqualizerGains } from './equalizer';
import { INITIAL_RECOVERY, type MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { removeItems } from './queueEditing';
import { applyResumePosition } from './resumePositions';
import { skipUnplayableEntry } from './skipping';
import { addEffect, failEntry, replaceSource, unloadEntry } from './transitions';
import { waitForServer } from './waiting';

function openSource(state: MachineState, request: SourceRequest): MachineState {
  return { ...state, loadStep: { type: 'openSource', request } };
}

function openTrack(state: MachineState, entryId: number, item: PlaybackTrack): MachineState {
  const { availability, recovery, skippedServerIds, postponement } = state;
  const { location, errorCode } = chooseLocation(item, availability, recovery.locationFailures);
  const equalizerGainsDb = getCurrentEqualizerGains(state, item);
  const request = { entryId, item, location, equalizerGainsDb };
  if (!isPlayRequested(state)) {
    // A paused track is loaded only to replace the previous one on the lock screen.
    const shouldOpen = state.isPlayerStarted && errorCode === null;
    return shouldOpen ? openSource(state, request) : unloadEntry(state);
  }
  if (errorCode === null) return openSource(state, request);

  const serverId = getAwaitedServerId({ location, errorCode });
  const wasChosen = recovery.trigger === 'tap' || postponement?.entryId === entryId;
  const shouldWait = serverId !== null && (wasChosen || !skippedServerIds.includes(serverId));
  return shouldWait
    ? waitForServer(state, serverId)
    : skipUnplayableEntry(state, errorCode, serverId);
}

function openItem(state: MachineState, { entryId }: QueueEntry, item: PlaybackItem): MachineState {
  if (item.itemType === 'track') return openTrack(state, entryId, item);
  if (!isPlayRequested(state)) return unloadEntry(state);
  const errorCode = getStreamingError(state.availability);
  if (errorCode === null) return openSource(state, { entryId, item, location: null });
  const shouldStayCurrent = state.recovery.trigger === 'tap' || state.status === 'reconnecting';
  return shouldStayCurrent
    ? failEntry(state, errorCode)
    : skipUnplayableEntry(state, errorCode, null);
}

function setCurrentItem(state: MachineState, item: PlaybackItem): MachineState {
  if (item === state.currentItem) return state;
  // The player's duration is more exact than that of the tags.
  if (state.source) return { ...state, currentItem: item };
  const durationMs = item.itemType === 'track' ? item.track.durationMs : 0;
  return { ...state, currentItem: item, progress: { ...state.progress, durationMs } };
}

function getStationUrl(item: PlaybackItem | null): string | null {
  return item?.itemType === 'station' ? item.station.url : null;
}

export const LOADING_HANDLERS = {
  currentItemRead(state, event) {
    const entry = getCurrentEntry(state.queue);
    if (!entry) return state;
    // The saved queue can name an item that was deleted just before a termination.
    if (!event.item) return state.queueJob ? state : removeItems(state, new Set([entry.itemId]));
    const item = reuseEqualItem(state.currentItem, event.item);
    const nextState = applyResumePosition(setCurrentItem(state, item), item);
    if (state.loadStep?.type === 'readItem') return openItem(nextState, entry, item);
    const hasNewAddress = getStationUrl(item) !== getStationUrl(state.currentItem);
    return hasNewAddress ? replaceSource({ ...nextState, recovery: INITIAL_RECOVERY }) : nextState;
  },
  sourceOpened(state, { source }) {
    // A deadline that applied with this event can have ended the load.
    if (!state.loadStep) return addEffect(state, { type: 'closeSource', source });
    const loadId = state.lastLoadId + 1;
    const positionMs = source.item.itemType === 'track' ? state.progress.positionMs : 0;
    return {
      ...state,
      source: { ...source, loadId },
      lastLoadId: loadId,
      loadStep: null,
      isBuffering: true,
      listenedSinceLoadMs: 0,
      isPlayerStarted: true,
      progress: { ...state.progress, positionMs, bufferedMs: 0 },
    };
  },
  itemsChanged: (state) => ({ ...state, itemRevision: state.itemRevision + 1 }),
} satisfies Partial<EventHandlers>;
