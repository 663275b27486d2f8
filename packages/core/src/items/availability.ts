import { createStore } from 'zustand/vanilla';
import type { CoreContext } from '../context';
import type { ErrorCode } from '../errors';
import type { TrackFile, TrackLocation } from '../library';
import type { ReadonlyStore } from '../platform';
import {
  SERVER_STATUS_ERRORS,
  type FolderService,
  type ServerService,
  type ServerStatus,
} from '../sources';
import type { LibraryItem } from './LibraryItem';

/** Everything besides the item itself that decides whether it can play now. */
export interface Availability {
  isPremium: boolean;
  isConnected: boolean;
  serverStatuses: ReadonlyMap<string | null, ServerStatus>;
  /** Maps the id of each mounted folder to whether its access was revoked. */
  folderDisconnections: ReadonlyMap<string, boolean>;
}

export function getStreamingError({ isPremium, isConnected }: Availability): ErrorCode | null {
  if (!isPremium) return 'premium_required';
  return isConnected ? null : 'offline';
}

export function getSourceUnavailability(
  sourceId: string | null,
  availability: Availability,
): ErrorCode | null {
  if (sourceId === null) return null;
  const isDisconnected = availability.folderDisconnections.get(sourceId);
  if (isDisconnected !== undefined) return isDisconnected ? 'folder_access_revoked' : null;

  const serverStatus = availability.serverStatuses.get(sourceId);
  if (!serverStatus) return 'source_removed';
  return getStreamingError(availability) ?? SERVER_STATUS_ERRORS[serverStatus];
}

/** Returns the path of the download of `file`, or of its cached copy while Premium lasts. */
export function getPlayableCopyPath(
  file: Pick<TrackFile, 'localCopyPath' | 'cachedCopyPath'>,
  { isPremium }: Availability,
): string | null {
  return file.localCopyPath ?? (isPremium ? file.cachedCopyPath : null);
}

/** Returns why `file` cannot play now, or null when it can. */
export function getFileUnavailability(
  file: Pick<TrackFile, 'sourceId' | 'localCopyPath' | 'cachedCopyPath' | 'missing'>,
  availability: Availability,
): ErrorCode | null {
  if (getPlayableCopyPath(file, availability) !== null) return null;
  const sourceError = getSourceUnavailability(file.sourceId, availability);
  return file.missing && sourceError !== 'source_removed' ? 'file_not_found' : sourceError;
}

/** Returns why the preferred file of `track` cannot play now, or null when any of its files can. */
export function getTrackUnavailability(
  track: TrackLocation,
  availability: Availability,
): ErrorCode | null {
  const hasAlternative = track.alternateSourceIds.some(
    (sourceId) => getSourceUnavailability(sourceId, availability) === null,
  );
  return hasAlternative ? null : getFileUnavailability(track, availability);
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
    return {
      isPremium: settings.store.getState().premium,
      isConnected: network.getState().isConnected,
      serverStatuses: new Map(
        servers.store.getState().servers.map((server) => [server.id, server.status]),
      ),
      folderDisconnections: new Map(
        folders.store.getState().folders.map((folder) => [folder.id, folder.isDisconnected]),
      ),
    };
  }

  const store = createStore(computeAvailability);
  for (const input of [settings.store, network, folders.store, servers.store]) {
    input.subscribe(() => store.setState(computeAvailability()));
  }
  return store;
}
