import type { QueueState } from '../PlaybackState';
import { replaceOrders } from './queueEdits';

const MAX_RANDOM_STATE = 2 ** 31 - 1;

/** The "inside-out" form of the Fisher-Yates shuffle. A seed keeps `reducePlayback` pure. */
export function shuffleEntries<Entry>(entries: readonly Entry[], seed: number): Entry[] {
  const shuffledEntries = entries.slice();
  let randomState = Math.max(1, Math.floor(seed * MAX_RANDOM_STATE));
  entries.forEach((entry, count) => {
    // Marsaglia's xorshift32 generator.
    randomState ^= randomState << 13;
    randomState ^= randomState >>> 17;
    randomState ^= randomState << 5;
    const index = (randomState >>> 1) % (count + 1);
    shuffledEntries[count] = shuffledEntries[index] ?? entry;
    shuffledEntries[index] = entry;
  });
  return shuffledEntries;
}

/**
 * Puts the current entry and its Play next entries first, so that every other entry plays once
 * after them. `seed` is from 0 to 1.
 */
export function shuffleQueue(queue: QueueState, seed: number): QueueState {
  if (queue.originalEntries) return queue;
  const { entries, currentIndex } = queue;
  let leadingCount = 1;
  while (entries[currentIndex + leadingCount]?.isPlayNext) leadingCount++;
  const otherEntries = entries.slice();
  const leadingEntries = otherEntries.splice(currentIndex, leadingCount);
  return replaceOrders(queue, leadingEntries.concat(shuffleEntries(otherEntries, seed)), entries);
}

export function unshuffleQueue(queue: QueueState): QueueState {
  return queue.originalEntries ? replaceOrders(queue, queue.originalEntries, null) : queue;
}
