export { createRemoteBrowser, type RemoteBrowser } from './browser/remoteBrowser';
export { changeTagEncoding } from './changeTagEncoding';
export type { MissingTrack } from './cleanup/cleanupRepository';
export {
  createCleanupService,
  predictCleanup,
  type CleanupResult,
  type CleanupService,
  type CleanupWarnings,
} from './cleanup/cleanupService';
export { SCAN_CONCURRENCY } from './jobs/ScanJob';
export {
  createInterruptedResult,
  INITIAL_SCAN_PROGRESS,
  type ScanOptions,
  type ScanProgress,
  type ScanResult,
} from './jobs/ScanResult';
export type { FileSelection } from './jobs/scanSelectedFiles';
export { getThumbnailPath } from './reading/artworkStorage';
export { createFolderService, type FolderService, type MountedFolder } from './roots/folderService';
export type { RemoteTrackTotals, ScanRoot } from './roots/ScanRoot';
export {
  createScanRootService,
  findContainingRoot,
  type ScanRootService,
  type ScanRootState,
} from './roots/scanRootService';
export { createScannerService, type ScannerService } from './scannerService';
