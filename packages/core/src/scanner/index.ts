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
export { reindexTracks, type ReindexProgress } from './grouping/reindexTracks';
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
export { getThumbnailPath } from './reading/artworkStorage';
export { startAutomaticScans } from './roots/automaticScans';
export { startOutdatedFileRereads } from './roots/outdatedRemoteFiles';
export type { LibraryRoot } from './roots/rootRepository';
export { findContainingRoot } from './roots/rootScans';
export { createRootService, type RootService } from './roots/rootService';
export { createScannerService, type ScannerService } from './scannerService';
