import { selectTrackLocationGroups } from '../../database/trackLocationRepository';
import { throwIfAborted } from '../../errors/cancellation';
import { getStreamingError, getTrackUnavailability } from '../../library/availability';
import type { PlaybackDependencies } from '../PlaybackContext';
import type { QueueEntry } from '../PlaybackState';

/** The first candidate is usually playable, so the first query is small. */
const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 900;

async function findInPage(
  { database, availability }: PlaybackDependencies,
  page: QueueEntry[],
): Promise<QueueEntry | undefined> {
  const groups = await selectTrackLocationGroups(
    database,
    page.map((entry) => entry.itemId),
  );
  const playableTrackIds = new Set(
    groups
      .filter(({ location }) => getTrackUnavailability(location, availability.getState()) === null)
      .flatMap((group) => group.trackIds),
  );
  const canPlayStations = getStreamingError(availability.getState()) === null;
  return page.find((entry) =>
    entry.itemType === 'station' ? canPlayStations : playableTrackIds.has(entry.itemId),
  );
}

/** Resolves with the first of `candidates` that can play now. */
export async function findPlayableEntry(
  dependencies: PlaybackDependencies,
  candidates: readonly QueueEntry[],
  signal: AbortSignal,
): Promise<QueueEntry | null> {
  let offset = 0;
  while (offset < candidates.length) {
    const page = candidates.slice(offset, offset + (offset === 0 ? FIRST_PAGE_SIZE : PAGE_SIZE));
    const entry = await findInPage(dependencies, page);
    throwIfAborted(signal);
    if (entry) return entry;
    offset += page.length;
  }
  return null;
}
