import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../context';
import type { ErrorCode } from '../errors';
import type { TrackSummary } from '../library';
import type { ReadonlyStore } from '../platform';
import type { FolderService } from '../scanner';
import { SERVER_STATUS_ERRORS, type ServerService, type ServerStatus } from '../sources';
import type { LibraryItem } from './LibraryItem';

/** Everything besides the item itself that decides whether it can play now. */
export interface Availability {
  isPremium: boolean;
  isConnected: boolean;
  serverStatuses: ReadonlyMap<string | null, ServerStatus>;
  disconnectedFolderIds: ReadonlySet<string | null>;
}

export type TrackLocation = Pick<
  TrackSummary,
  'sourceType' | 'sourceId' | 'localCopyPath' | 'missing'
>;

export function getStreamingError({ isPremium, isConnected }: Availability): ErrorCode | null {
  if (!isPremium) return 'premium_required';
  return isConnected ? null : 'offline';
}

/** Returns why `track` cannot play now, or null when it can. */
export function getTrackUnavailability(
  track: TrackLocation,
  availability: Availability,
): ErrorCode | null {
  if (track.localCopyPath !== null) return null;
  if (track.missing) return 'file_not_found';
  if (track.sourceType !== 'webdav') {
    return availability.disconnectedFolderIds.has(track.sourceId) ? 'folder_access_revoked' : null;
  }
  const serverStatus = availability.serverStatuses.get(track.sourceId);
  if (!serverStatus) return 'file_not_found';
  return getStreamingError(availability) ?? SERVER_STATUS_ERRORS[serverStatus];
}

/** Returns why `item` cannot play now, or null when it can. */
export function getUnavailability(item: LibraryItem, availability: Availability): ErrorCode | null {
  return item.itemType === 'track'
    ? getTrackUnavailability(item.track, availability)
    : getStreamingError(availability);
}

export function createAvailabilityStore(
  { settings, network }: CoreContext,
  folders: FolderService,
  servers: ServerService,
): ReadonlyStore<Availability> {
  function computeAvailability(): Availability {
    const disconnectedFolders = folders.store
      .getState()
      .folders.filter((folder) => folder.status === 'disconnected');
    return {
      isPremium: settings.store.getState().premium,
      isConnected: network.getState().isConnected,
      serverStatuses: new Map(
        servers.store.getState().servers.map((server) => [server.id, server.status]),
      ),
      disconnectedFolderIds: new Set(disconnectedFolders.map((folder) => folder.id)),
    };
  }

  const store = createStore(computeAvailability);
  for (const input of [settings.store, network, folders.store, servers.store]) {
    input.subscribe(() => store.setState(computeAvailability()));
  }
  return store;
}
