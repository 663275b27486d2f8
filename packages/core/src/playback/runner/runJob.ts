import { getErrorCode, waitForDelay } from '../../errors';
import type { PlaybackEvent } from '../machine/PlaybackEvent';
import type { JobSlot, PlaybackJob } from '../machine/PlaybackJob';
import type { PlaybackDependencies } from '../PlaybackDependencies';
import { omitShuffledAudiobooks, readStartItem } from '../queue/libraryShuffle';
import { readListEntries } from '../queue/listEntries';
import { listFallbackEntries } from '../queue/queueNavigation';
import { selectQueueCursor } from '../queue/queueRepository';
import type { QueueStorage } from '../queue/queueStorage';
import { readAlbumOrder } from '../sound/albumOrder';
import { findPlayableEntry } from '../sources/findPlayableEntry';
import { readPlaybackItem } from '../sources/PlaybackItem';
import { openSource } from '../sources/playbackSource';
import { waitForReconnectAttempt } from './reconnectDelay';
import { detectStall, diagnoseFailure } from './sourceDiagnosis';

export interface RunnerContext extends PlaybackDependencies {
  queueStorage: QueueStorage;
}

/** Resolves with the event that reports the outcome of `job`, or with null when there is none. */
export async function runJob(
  context: RunnerContext,
  job: PlaybackJob,
  signal: AbortSignal,
): Promise<PlaybackEvent | null> {
  const { availability, database, queueStorage, servers, services } = context;
  switch (job.type) {
    case 'readStartItem':
      return { type: 'startItemRead', item: await readStartItem(database, job.request) };
    case 'readList': {
      const { list, startIndex } = job.request;
      // SQLite answers in order, so the list's long query must follow those of the first item.
      await readPlaybackItem(database, job.startEntry);
      const listEntries = await readListEntries(list, { ...job, startIndex }, signal);
      const entries = await omitShuffledAudiobooks(database, job, listEntries);
      const lastEntryId = job.startEntry.entryId + listEntries.length;
      return { type: 'queueRead', orders: { entries, originalEntries: null }, lastEntryId };
    }
    case 'readCursor':
      return { type: 'cursorRead', cursor: await selectQueueCursor(database) };
    case 'readSavedQueue':
      return { type: 'queueRead', ...(await queueStorage.readOrders(job.cursor, signal)) };
    case 'readCurrentItem':
      return { type: 'currentItemRead', item: await readPlaybackItem(database, job.entry) };
    case 'readFollowingItem':
      return { type: 'followingItemRead', item: await readPlaybackItem(database, job.entry) };
    case 'readAlbumOrder': {
      const { entries, currentIndex } = job.queue;
      const indexes = [currentIndex, job.followingIndex];
      const albumOrder = await readAlbumOrder(database, entries, indexes);
      return { type: 'albumOrderRead', albumOrder };
    }
    case 'openSource':
      return { type: 'sourceOpened', source: await openSource(context, job.request) };
    case 'openNextSource':
      return { type: 'nextSourceOpened', source: await openSource(context, job.request) };
    case 'diagnoseFailure':
      return {
        type: 'sourceFailed',
        errorCode: await diagnoseFailure(context, job.source, signal),
      };
    case 'detectStall':
      return { type: 'sourceFailed', errorCode: await detectStall(context, job.source, signal) };
    case 'findFallback': {
      const candidates = listFallbackEntries(job.queue, job.direction, job.repeat).filter(
        ({ itemId }) => !job.skippedItemIds.includes(itemId),
      );
      const entry = await findPlayableEntry(database, availability.getState(), candidates);
      return { type: 'fallbackFound', entryId: entry?.entryId ?? null };
    }
    case 'findLocalEntry': {
      const candidates = job.queue.entries.slice(job.queue.currentIndex + 1);
      const offlineAvailability = { ...availability.getState(), isConnected: false };
      const entry = await findPlayableEntry(database, offlineAvailability, candidates);
      return entry && { type: 'localEntryFound', entryId: entry.entryId };
    }
    case 'awaitServer':
      await waitForDelay(job.delayMs, signal);
      await servers.waitUntilReachable(job.serverId, signal);
      return { type: 'retryDue' };
    case 'awaitPostponedServer':
      await servers.waitUntilReachable(job.serverId, signal);
      return { type: 'postponedServerReturned' };
    case 'holdStream': {
      const lease = servers.openStream(job.serverId);
      lease.setStarved(job.isStarved);
      signal.addEventListener('abort', lease.close);
      return null;
    }
    case 'awaitStation':
      await waitForReconnectAttempt(context, job.attemptCount, signal);
      return { type: 'retryDue' };
    case 'awaitDeadline':
      // A timer can fire before the clock shows its time.
      while (Date.now() < job.timeMs) await waitForDelay(job.timeMs - Date.now(), signal);
      return { type: 'deadlineReached' };
    case 'deferSuspension':
      signal.addEventListener('abort', services.backgroundTasks.beginTask('playback'));
      return null;
  }
}

/** Returns null for work that is repeated, and then reported, when its entry becomes current. */
export function getJobFailureEvent(slot: JobSlot, error: unknown): PlaybackEvent | null {
  switch (slot) {
    case 'queue':
      return { type: 'queueReadFailed', error };
    case 'currentItem':
    case 'load':
      return { type: 'loadStepFailed', errorCode: getErrorCode(error) };
    case 'stall':
      return { type: 'sourceFailed', errorCode: null };
    default:
      return null;
  }
}
