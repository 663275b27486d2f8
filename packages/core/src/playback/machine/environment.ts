// Reactions to the network, the servers and the purchase.
import type { ErrorCode } from '../../errors';
import { getFileUnavailability, getStreamingError, getUnavailability } from '../../items';
import { isPlayRequested } from '../PlaybackState';
import { isTransientFailure } from '../sources/audioLocations';
import { getStreamingServerId, type PlaybackSource } from '../sources/playbackSource';
import type { Environment, MachineState } from './MachineState';
import type { EventHandlers } from './PlaybackEvent';
import { failEntry, getCurrentEntryItem, replaceSource, unloadEntry } from './transitions';
import { retryEntry } from './waiting';

export function listUnavailableServerIds({ servers, availability }: Environment): string[] {
  const { isConnected, serverStatuses } = availability;
  return servers
    .map(({ id }) => id)
    .filter((id) => !isConnected || serverStatuses.get(id) !== 'ok');
}

/** Returns why the stream that plays, connects or is waited for is unavailable now. */
function getStreamUnavailability(state: MachineState): ErrorCode | null {
  const { source, loadStep, status, currentItem, availability } = state;
  if (status === 'waiting' || status === 'reconnecting')
    return currentItem && getUnavailability(currentItem, availability);
  const request = loadStep?.type === 'openSource' ? loadStep.request : source;
  if (!request) return null;
  if (!request.location) return getStreamingError(availability);
  const { file } = request.location;
  return file.sourceType === 'webdav' ? getFileUnavailability(file, availability) : null;
}

/**
 * Stops a stream, with its buffered audio, after a refund or a certificate change. The buffered
 * audio may outlast a transient failure, so that stops nothing.
 */
function stopUnauthorizedStream(state: MachineState): MachineState {
  const { availability } = state;
  const errorCode = getStreamUnavailability(state);
  if (errorCode === null || isTransientFailure(errorCode)) return state;
  const hasOtherLocation = state.currentItem && !getUnavailability(state.currentItem, availability);
  if (hasOtherLocation) return replaceSource(state);
  return isPlayRequested(state) ? failEntry(state, errorCode) : unloadEntry(state);
}

/** Ends an error or a wait whose cause has been resolved. */
function recoverAvailableItem(state: MachineState): MachineState {
  if (state.status === 'failed') return { ...state, status: 'paused', errorCode: null };
  return state.loadStep?.type === 'awaitServer' ? retryEntry(state) : state;
}

export const ENVIRONMENT_HANDLERS = {
  settingsChanged: (state, { settings }) => ({ ...state, settings }),
  availabilityChanged(state, { availability }) {
    const unavailableIds = listUnavailableServerIds({ ...state, availability });
    const skippedServerIds = state.skippedServerIds.filter((id) => unavailableIds.includes(id));
    const nextState = { ...state, availability, skippedServerIds };
    const item = getCurrentEntryItem(state);
    const hasBecomeAvailable =
      item && getUnavailability(item, state.availability) && !getUnavailability(item, availability);
    return hasBecomeAvailable ? recoverAvailableItem(nextState) : stopUnauthorizedStream(nextState);
  },
  serversChanged(state, { servers }) {
    function hasOldAddress(source: PlaybackSource | null): boolean {
      const isOwnServer = ({ id }: { id: string }): boolean => id === getStreamingServerId(source);
      return servers.find(isOwnServer)?.baseUrl !== state.servers.find(isOwnServer)?.baseUrl;
    }
    if (hasOldAddress(state.source)) return replaceSource({ ...state, servers });
    if (hasOldAddress(state.nextSource)) return { ...state, servers, nextSource: null };
    return { ...state, servers };
  },
} satisfies Partial<EventHandlers>;
