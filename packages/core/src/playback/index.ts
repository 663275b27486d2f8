export {
  buildPlayEventInsert,
  MAX_PLAY_EVENTS,
  selectPlayEvents,
} from './history/historyRepository';
export { createPlaybackService, type PlaybackService } from './playbackService';
export {
  isPlayRequested,
  isQueueShuffled,
  type PlaybackProgress,
  type PlaybackState,
  type QueueEntry,
  type QueueState,
} from './PlaybackState';
export { playRemoteFiles } from './playRemoteFiles';
export type { OfflineCoverage } from './queue/offlineCoverage';
export { getCurrentEntry, listUpcomingEntries } from './queue/queueNavigation';
export { SkippedItemError } from './SkippedItemError';
