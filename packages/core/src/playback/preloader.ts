import { shallow } from 'zustand/vanilla/shallow';
import { throwIfAborted } from '../errors';
import { getUnavailability } from '../items';
import { createLatestTaskRunner } from './latestTaskRunner';
import type { PlaybackContext } from './PlaybackContext';
import type { QueueEntry } from './PlaybackState';
import type { PlayerSession } from './playerSession';
import { getAdjacentIndex } from './queue/Queue';
import { readPlaybackItem } from './sources/PlaybackItem';
import { closeSource, openSource } from './sources/playbackSource';

/**
 * Keeps the following track in the OS player, for gapless playback. A station or an unplayable
 * track is not preloaded: the current track then ends, and the ordinary load handles it.
 *
 * Returns a function to call after each load.
 */
export function startPreloader(context: PlaybackContext, session: PlayerSession): () => void {
  const { database, events, settings, availability, queueStore, queueLock } = context;
  // A track that cannot be opened now is tried again, and reported, when it becomes current.
  const { runTask } = createLatestTaskRunner(() => session.setNextSource(null));

  function getFollowingEntry(): QueueEntry | undefined {
    const { repeat, sleepEndOfTrack } = settings.store.getState();
    const queue = queueStore.getState();
    const index =
      repeat === 'one' ? queue.currentIndex : getAdjacentIndex(queue, 'forward', repeat);
    return sleepEndOfTrack || index === null ? undefined : queue.entries[index];
  }

  async function preloadFollowingEntry(signal: AbortSignal): Promise<void> {
    const currentSource = session.getCurrentSource();
    if (currentSource?.item.itemType !== 'track') return;
    const entry = getFollowingEntry();
    if (session.getNextSource()?.entryId !== entry?.entryId) session.setNextSource(null);
    if (entry?.itemType !== 'track') return;

    const item = await readPlaybackItem(database, entry);
    throwIfAborted(signal);
    if (item?.itemType !== 'track' || getUnavailability(item, availability.getState())) {
      session.setNextSource(null);
      return;
    }
    const preloadedItem = session.getNextSource()?.item;
    if (preloadedItem?.itemType === 'track' && shallow(preloadedItem.track, item.track)) return;

    const source = await openSource(context, entry.entryId, item);
    if (signal.aborted || session.getCurrentSource() !== currentSource)
      closeSource(context, source);
    else session.setNextSource(source);
  }

  function updatePreload(): void {
    queueLock.runWhenUnlocked(() => runTask(preloadFollowingEntry));
  }

  queueStore.subscribe(updatePreload);
  settings.store.subscribe(updatePreload);
  availability.subscribe(updatePreload);
  events.on('dataChanged', (topic) => {
    if (topic === 'tracks') updatePreload();
  });
  return updatePreload;
}
