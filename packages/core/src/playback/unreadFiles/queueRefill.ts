import { createTrackReference } from '../../context';
import { splitIntoChunks } from '../../database';
import { getErrorCode, getFailureKind } from '../../errors';
import type { RequestOptions } from '../../sources';
import type { PlaybackService } from '../playbackService';

/** A directory can hold thousands of files, so tags are read only this far ahead of playback. */
const MAX_UPCOMING_COUNT = 48;
const REFILL_BATCH_SIZE = 6;

interface Refill<File> {
  /** The tracks with which the caller has just started the queue. */
  startTrackIds: readonly string[];
  remainingFiles: readonly File[];
  /** Omits an unreadable file, and rejects when that leaves none. */
  readTrackIds: (files: File[], options: RequestOptions) => Promise<string[]>;
}

/** Appends the remaining files to the queue in batches, until the queue is replaced or cleared. */
export function startQueueRefill<File>(
  playback: PlaybackService,
  { startTrackIds, remainingFiles, readTrackIds }: Refill<File>,
): void {
  const { queueStore, store } = playback;
  const signal = playback.beginListRequest();
  const batches = splitIntoChunks(remainingFiles, REFILL_BATCH_SIZE);
  let latestTrackIds = new Set(startTrackIds);
  let isReading = false;

  function isOwnQueue(): boolean {
    const { entries } = queueStore.getState();
    return !signal.aborted && entries.some(({ itemId }) => latestTrackIds.has(itemId));
  }

  function appendBatch(trackIds: string[]): void {
    batches.shift();
    if (trackIds.length > 0 && isOwnQueue()) {
      playback.addToQueue(trackIds.map(createTrackReference));
      latestTrackIds = new Set(trackIds);
    }
    isReading = false;
    refillQueue();
  }

  /** Playback reports an unavailable server itself. The batch is then retried at the next track. */
  function handleFailure(error: unknown): void {
    if (getFailureKind(getErrorCode(error)) === 'permanent') appendBatch([]);
    else isReading = false;
  }

  function isCurrentEntryLoading(): boolean {
    const { entries, currentIndex } = queueStore.getState();
    const { currentItem, status } = store.getState();
    return currentItem?.itemId !== entries[currentIndex]?.itemId || status === 'buffering';
  }

  /** `prefetch` requests pause while the stream is starved, which on a slow link can last a song. */
  function readBatch(batch: File[], isUrgent: boolean): void {
    isReading = true;
    const priority = isUrgent ? 'browsing' : 'prefetch';
    readTrackIds(batch, { priority, signal }).then(appendBatch, handleFailure);
  }

  function refillQueue(): void {
    if (isReading) return;
    const [batch] = batches;
    const { entries, currentIndex } = queueStore.getState();
    const upcomingCount = entries.length - currentIndex - 1;
    if (!batch || !isOwnQueue()) {
      for (const unsubscribe of subscriptions) unsubscribe();
    } else if (upcomingCount < MAX_UPCOMING_COUNT && !isCurrentEntryLoading()) {
      readBatch(batch, upcomingCount === 0);
    }
  }

  const subscriptions = [queueStore.subscribe(refillQueue), store.subscribe(refillQueue)];
}
