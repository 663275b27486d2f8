import { getStreamingError, getTrackUnavailability, type Availability } from '../../items';
import {
  filterTrackIdsByLocation,
  selectTrackIdsByLocation,
  type TrackLocation,
} from '../../library';
import type { SqlDatabase } from '../../platform';
import type { QueueEntry } from '../PlaybackState';

/** These are looked up by id. For the others, one pass over the library is faster. */
const NEAR_CANDIDATE_COUNT = 200;

/** Resolves with the first of `candidates` that can play under `availability`. */
export async function findPlayableEntry(
  database: SqlDatabase,
  availability: Availability,
  candidates: readonly QueueEntry[],
): Promise<QueueEntry | null> {
  const canPlayStations = getStreamingError(availability) === null;
  const isPlayable = (location: TrackLocation): boolean =>
    getTrackUnavailability(location, availability) === null;

  function findEntry(
    entries: readonly QueueEntry[],
    playableTrackIds: Set<string>,
  ): QueueEntry | null {
    return (
      entries.find(({ itemType, itemId }) =>
        itemType === 'station' ? canPlayStations : playableTrackIds.has(itemId),
      ) ?? null
    );
  }

  const nearCandidates = candidates.slice(0, NEAR_CANDIDATE_COUNT);
  const nearIds = nearCandidates.map((entry) => entry.itemId);
  const nearEntry = findEntry(
    nearCandidates,
    await filterTrackIdsByLocation(database, nearIds, isPlayable),
  );
  if (nearEntry || candidates.length <= NEAR_CANDIDATE_COUNT) return nearEntry;
  return findEntry(candidates, await selectTrackIdsByLocation(database, isPlayable));
}
