export {
  createRemoteBrowser,
  type RemoteBrowser,
  type RemoteListing,
} from './browser/remoteBrowser';
export { changeTagEncoding } from './changeTagEncoding';
export type { MissingTrack, MissingTrackCounts } from './cleanup/cleanupRepository';
export {
  createCleanupService,
  predictCleanup,
  type CleanupResult,
  type CleanupService,
  type CleanupWarnings,
} from './cleanup/cleanupService';
export { createNameColumns } from './grouping/nameUpdates';
export { reindexTracks, type ReindexProgress } from './grouping/reindexTracks';
export { classifyOpenedFiles } from './import/classifyOpenedFiles';
export { planSaveBatches } from './jobs/planSaveBatches';
export { SCAN_CONCURRENCY } from './jobs/ScanJob';
export {
  createInterruptedResult,
  INITIAL_SCAN_PROGRESS,
  mergeScanResults,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
  type ScanWaitReason,
} from './jobs/ScanResult';
export type { FileSelection } from './jobs/scanSelectedFiles';
export { isCueTrack, type FileIdentity, type StoredFile } from './matching/FileIdentity';
export { findRedividedFiles } from './matching/findRedividedFiles';
export { matchFiles } from './matching/matchFiles';
export { selectMatchCandidates } from './matching/matchRepository';
export {
  buildFollowingPlaylistDeletion,
  type StoredPlaylistFile,
} from './playlistFiles/playlistFileRepository';
export { refreshPlaylistEntries } from './playlistFiles/refreshPlaylistEntries';
export { getThumbnailPath } from './reading/artworkStorage';
export { createTagKey, describeFile } from './reading/interpretTags';
export type { ScannedFile } from './reading/ScannedFile';
export { startAutomaticScans } from './roots/automaticScans';
export { startOutdatedFileRereads } from './roots/outdatedRemoteFiles';
export type { LibraryRoot } from './roots/rootRepository';
export { findContainingRoot } from './roots/rootScans';
export { createRootService, type RootService } from './roots/rootService';
export { planFileWrites } from './saving/planFileWrites';
export { deleteMissingTracks } from './saving/removeFiles';
export { buildWriteStatements } from './saving/writeStatements';
export { createScannerService, type ScannerService } from './scannerService';
