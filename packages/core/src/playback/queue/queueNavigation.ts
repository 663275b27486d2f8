import type { RepeatMode } from '../../settings';
import type { QueueEntry, QueueState } from '../PlaybackState';

export type Direction = 'forward' | 'backward';

export const EMPTY_QUEUE: QueueState = {
  entries: [],
  originalEntries: null,
  currentIndex: 0,
  contextTitle: '',
  hasEnded: false,
};

/** Several hours of music, which is more than prefetch keeps. */
const LOOKAHEAD_ENTRY_COUNT = 100;

export function getCurrentEntry({ entries, currentIndex }: QueueState): QueueEntry | undefined {
  return entries[currentIndex];
}

export function isTrackCurrent(queue: QueueState): boolean {
  return getCurrentEntry(queue)?.itemType === 'track';
}

/** Returns the first entries after the current one. */
export function listUpcomingEntries({ entries, currentIndex }: QueueState): QueueEntry[] {
  return entries.slice(currentIndex + 1, currentIndex + 1 + LOOKAHEAD_ENTRY_COUNT);
}

/** Returns -1 when the entry is not in the queue. */
export function findEntryIndex({ entries }: QueueState, entryId: number): number {
  return entries.findIndex((entry) => entry.entryId === entryId);
}

/** Returns null at either end of the queue, unless `repeat` is 'all'. */
export function getAdjacentIndex(
  { entries, currentIndex }: QueueState,
  direction: Direction,
  repeat: RepeatMode,
): number | null {
  const index = currentIndex + (direction === 'forward' ? 1 : -1);
  if (index >= 0 && index < entries.length) return index;
  return repeat === 'all' && entries.length > 0 ? (index + entries.length) % entries.length : null;
}

/** Returns the index that plays when the current track ends, or null at the end of the queue. */
export function getFollowingIndex(queue: QueueState, repeat: RepeatMode): number | null {
  return repeat === 'one' ? queue.currentIndex : getAdjacentIndex(queue, 'forward', repeat);
}

/**
 * Returns the entries to try, in order, in place of the current one. A backward search that reaches
 * the start of the queue continues forward, and so returns to the entry that the user came from.
 */
export function listFallbackEntries(
  { entries, currentIndex }: QueueState,
  direction: Direction,
  repeat: RepeatMode,
): QueueEntry[] {
  const earlierEntries = entries.slice(0, currentIndex);
  const laterEntries = entries.slice(currentIndex + 1);
  if (direction === 'forward') {
    return repeat === 'all' ? laterEntries.concat(earlierEntries) : laterEntries;
  }
  return earlierEntries.reverse().concat(repeat === 'all' ? laterEntries.reverse() : laterEntries);
}
