export {
  buildPlayEventInsert,
  MAX_PLAY_EVENTS,
  selectPlayEvents,
} from './history/historyRepository';
export { JUMP_INTERVALS_MS } from './machine/recordings';
export { createPlaybackService, type PlaybackService } from './playbackService';
export {
  isPlayRequested,
  isQueueShuffled,
  type PlaybackProgress,
  type PlaybackState,
  type QueueEntry,
  type QueueState,
} from './PlaybackState';
export type { OfflineCoverage } from './queue/offlineCoverage';
export { getCurrentEntry, listUpcomingEntries } from './queue/queueNavigation';
export { shuffleEntries } from './queue/queueShuffle';
export { SkippedItemError } from './SkippedItemError';
export {
  areEqualizerGainsValid,
  getBandFrequencyHz,
  getEqualizerPreampDb,
  getResponseDb,
  MAX_BAND_GAIN_DB,
} from './sound/equalizerCurve';
export {
  BUILT_IN_PRESETS,
  findPresetByGains,
  findPresetByName,
  isPresetNameValid,
  MAX_PRESET_NAME_LENGTH,
  mergePresets,
} from './sound/equalizerPresets';
export { MAX_LEVELING_PREAMP_DB, type AppliedGain } from './sound/leveling';
export {
  createDirectoryPlayableList,
  playDirectory,
  playDirectoryFrom,
  type DirectoryList,
} from './unreadFiles/playDirectory';
export { playRemoteFiles } from './unreadFiles/playRemoteFiles';
