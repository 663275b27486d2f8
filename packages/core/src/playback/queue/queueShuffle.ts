import type { QueueEntry, QueueState } from '../PlaybackState';
import { replaceOrders } from './queueEdits';

// The linear congruential generator of Numerical Recipes. A seed keeps `reducePlayback` pure.
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
const MODULUS = 2 ** 32;

/** The "inside-out" form of the Fisher-Yates shuffle. */
function shuffleEntries(entries: readonly QueueEntry[], seed: number): QueueEntry[] {
  const shuffledEntries: QueueEntry[] = [];
  let randomValue = Math.floor(seed * MODULUS);
  entries.forEach((entry, count) => {
    randomValue = (randomValue * MULTIPLIER + INCREMENT) >>> 0;
    const index = Math.floor((randomValue / MODULUS) * (count + 1));
    shuffledEntries.push(shuffledEntries[index] ?? entry);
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
