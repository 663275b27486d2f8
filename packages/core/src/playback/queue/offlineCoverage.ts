import { getUnavailability, selectItems } from '../../items';
import type { PlaybackDependencies } from '../PlaybackDependencies';
import type { QueueState } from '../PlaybackState';
import { listUpcomingEntries } from './queueNavigation';

/** How much of what follows the current entry plays without a network and without a gap. */
export interface OfflineCoverage {
  durationMs: number;
  reachesQueueEnd: boolean;
}

/** Resolves with null when no upcoming track is from a server, so that there is nothing to say. */
export async function readOfflineCoverage(
  { availability, database }: PlaybackDependencies,
  queue: QueueState,
): Promise<OfflineCoverage | null> {
  const items = await selectItems(database, listUpcomingEntries(queue));
  const tracks = items.map((item) => (item?.itemType === 'track' ? item.track : null));
  if (!tracks.some((track) => track?.sourceType === 'webdav')) return null;

  const offlineAvailability = { ...availability.getState(), isConnected: false };
  const gapIndex = items.findIndex((item) => item && getUnavailability(item, offlineAvailability));
  const coveredTracks = gapIndex === -1 ? tracks : tracks.slice(0, gapIndex);
  return {
    durationMs: coveredTracks.reduce((sum, track) => sum + (track?.durationMs ?? 0), 0),
    reachesQueueEnd: queue.currentIndex + coveredTracks.length === queue.entries.length - 1,
  };
}
