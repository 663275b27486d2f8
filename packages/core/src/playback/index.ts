export { createPlaybackService, type PlaybackService } from './playbackService';
export {
  isPlayRequested,
  type PlaybackProgress,
  type PlaybackState,
  type QueueEntry,
  type QueueState,
} from './PlaybackState';
export { playRemoteFiles } from './playRemoteFiles';
