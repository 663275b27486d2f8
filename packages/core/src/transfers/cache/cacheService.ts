import { shallow } from 'zustand/vanilla/shallow';
import { runInBackground, type CoreContext } from '../../context';
import { deleteCopies } from '../copies/removeCopies';
import type { TransferScheduler } from '../running/transferScheduler';
import type { Prefetcher } from './prefetcher';

/** This many tracks fill the prefetch window even when each lasts only 36 s. */
export const PREFETCH_TRACK_LIMIT = 100;

export interface CacheService {
  /**
   * Keeps the start of `trackIds` on the phone: the current track, then the upcoming ones in
   * playing order. An empty list stops the running prefetch and keeps its partial file.
   */
  prefetchTracks: (trackIds: readonly string[]) => void;
  /** Deletes the track's cached copy, as after it failed to play. A download is kept. */
  discardCopy: (trackId: string) => Promise<void>;
  /** Deletes every cached copy except that of the current track. */
  clearCache: () => Promise<void>;
}

const TRACK_FILE_IDS = '(SELECT fileId FROM trackFiles WHERE trackId = ?)';

export function createCacheService(
  context: CoreContext,
  scheduler: TransferScheduler,
  prefetcher: Prefetcher,
): CacheService {
  let upcomingTrackIds: readonly string[] = [];

  function prefetchTracks(trackIds: readonly string[]): void {
    const nextTrackIds = trackIds.slice(0, PREFETCH_TRACK_LIMIT);
    if (shallow(nextTrackIds, upcomingTrackIds)) return;
    upcomingTrackIds = nextTrackIds;
    runInBackground(
      context,
      scheduler.applyChange(() => prefetcher.setUpcomingTracks(nextTrackIds)),
    );
  }

  function deleteCachedCopies(condition: string, trackId: string): Promise<void> {
    const statement = { sql: `kind = 'cache' AND ${condition}`, parameters: [trackId] };
    return scheduler.applyChange(async () =>
      deleteCopies(context, await scheduler.stopCopies(statement)),
    );
  }

  context.settings.store.subscribe(({ cacheSizeBytes }, previous) => {
    if (cacheSizeBytes < previous.cacheSizeBytes)
      runInBackground(context, scheduler.applyChange(prefetcher.trimCache));
  });

  return {
    prefetchTracks,
    discardCopy: (trackId) => deleteCachedCopies(`fileId IN ${TRACK_FILE_IDS}`, trackId),
    clearCache() {
      // Otherwise the upcoming tracks would be fetched again at once.
      prefetchTracks(upcomingTrackIds.slice(0, 1));
      return deleteCachedCopies(`fileId NOT IN ${TRACK_FILE_IDS}`, upcomingTrackIds[0] ?? '');
    },
  };
}
