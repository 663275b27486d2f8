import { PREFETCH_TRACK_LIMIT } from '../../transfers';
import type { QueueEntry } from '../PlaybackState';
import { getCurrentEntry, listUpcomingEntries } from '../queue/queueNavigation';
import type { MachineState } from './MachineState';
import type { PlaybackEffect } from './PlaybackEffect';

/** Prefetch starts after this much listening, so that skipping costs nothing. */
export const PREFETCH_DELAY_MS = 3000;

function listFollowingEntries({ queue, settings }: MachineState): QueueEntry[] {
  const upcomingEntries = listUpcomingEntries(queue);
  if (settings.repeat !== 'all') return upcomingEntries;
  const repeatedCount = Math.min(queue.currentIndex, PREFETCH_TRACK_LIMIT);
  return upcomingEntries.concat(queue.entries.slice(0, repeatedCount));
}

/** Returns the current track and those that will follow it. Nothing follows a station by itself. */
function listTrackIdsToPrefetch(state: MachineState): string[] {
  const currentEntry = getCurrentEntry(state.queue);
  if (!state.isPrefetching || !currentEntry) return [];
  const entries = [currentEntry, ...listFollowingEntries(state)];
  const stationIndex = entries.findIndex(({ itemType }) => itemType === 'station');
  return entries
    .slice(0, stationIndex === -1 ? undefined : stationIndex)
    .map(({ itemId }) => itemId);
}

export function listPrefetchChanges(previous: MachineState, state: MachineState): PlaybackEffect[] {
  const hasNewOrder =
    state.queue !== previous.queue || state.settings.repeat !== previous.settings.repeat;
  const hasChanged =
    state.isPrefetching !== previous.isPrefetching || (state.isPrefetching && hasNewOrder);
  return hasChanged ? [{ type: 'prefetchTracks', trackIds: listTrackIdsToPrefetch(state) }] : [];
}
