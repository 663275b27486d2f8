export type { Folder } from './folders/Folder';
export {
  countSourceTracks,
  deleteFolder,
  insertFolder,
  mergeNestedFolder,
  selectFolders,
  updateFolder,
} from './folders/folderRepository';
export { createFolderSource } from './folders/folderSource';
export {
  createImportedEntry,
  createImportedSource,
  getStoragePath,
} from './imported/importedSource';
export {
  SOURCE_ROOT,
  type GetTrackSource,
  type LibrarySource,
  type ScannableSource,
  type SourceEntry,
  type SourceLocation,
} from './LibrarySource';
export {
  addFallbackCover,
  getDirectoryDiscNumber,
  isSystemName,
  pairSidecars,
  type TrackFiles,
} from './listing/classifyEntries';
export { listDirectoryContents, type DirectoryContents } from './listing/listDirectoryContents';
export { decodePath } from './webdav/protocol/hrefs';
export {
  assertSuccessStatus,
  HTTP_OK,
  HTTP_PARTIAL_CONTENT,
  HTTP_RANGE_NOT_SATISFIABLE,
} from './webdav/protocol/httpStatus';
export { getParentLocation } from './webdav/protocol/remoteLocations';
export {
  CONNECTION_STEPS,
  getFailedStep,
  type CertificateQuestion,
  type ConnectionPrompts,
  type ConnectionStep,
} from './webdav/servers/connectionTest';
export { isCleartextUrl } from './webdav/servers/serverAddress';
export {
  extractUrlCredentials,
  MAX_SERVER_NAME_LENGTH,
  validateServerDraft,
  type ServerDraft,
  type ServerDraftErrors,
} from './webdav/servers/serverDraft';
export {
  deleteScanRoot,
  insertScanRoot,
  selectDirectoryArtwork,
  selectRemoteTrackTotals,
  selectScanRoots,
  selectTracksByPath,
  updateLastScanTime,
} from './webdav/servers/serverRepository';
export { createServerService, type ServerService } from './webdav/servers/serverService';
export {
  SERVER_STATUS_ERRORS,
  type ServerStatus,
  type WebDavServer,
} from './webdav/servers/WebDavServer';
