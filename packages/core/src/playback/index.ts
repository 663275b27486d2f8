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
