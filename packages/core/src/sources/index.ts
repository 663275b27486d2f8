export { createAbortableSource } from './abortableSource';
export type { Folder } from './folders/folderRepository';
export {
  createFolderService,
  type FolderService,
  type OpenedFolder,
} from './folders/folderService';
export { createFolderSource } from './folders/folderSource';
export {
  createImportedEntry,
  createStorageName,
  getStoragePath,
  IMPORTED_SOURCE_ID,
} from './imported/importedSource';
export { readPickedFile } from './imported/readPickedFile';
export {
  groupByParent,
  SOURCE_ROOT,
  type GetSource,
  type LibrarySource,
  type SourceEntry,
  type SourceLocation,
  type SourceType,
} from './LibrarySource';
export { isSystemName } from './listing/classifyEntries';
export { createCueSheetLookup, type CueSheetFiles } from './listing/cueSheetFiles';
export { listDeletedDirectoriesAsEmpty } from './listing/deletedDirectories';
export { isDiscDirectory, parseDiscLabel } from './listing/discLabels';
export {
  addDiscCover,
  inheritImages,
  listDirectoryContents,
  NO_IMAGES,
  type DirectoryContents,
  type DirectoryImages,
  type TrackFiles,
} from './listing/listDirectoryContents';
export {
  createLyricsLookup,
  findCover,
  findCoverNamedAfter,
  isArtworkDirectoryName,
  isImageFileName,
  isLyricsFileName,
} from './listing/sidecars';
export { createSourceLookup } from './sourceLookup';
export { selectSampleFiles } from './sourceRepository';
export { decodePath } from './webdav/protocol/hrefs';
export { createProxyError, HTTP_OK, HTTP_PARTIAL_CONTENT } from './webdav/protocol/httpStatus';
export { getParentLocation } from './webdav/protocol/remoteLocations';
export { createServerClient } from './webdav/protocol/webDavClient';
export type { RequestOptions, RequestPriority } from './webdav/requests/RequestOptions';
export { isCleartextUrl, isSameOrigin, parseServerAddress } from './webdav/servers/serverAddress';
export {
  SERVER_STATUS_ERRORS,
  type ServerEndpoint,
  type ServerStatus,
  type WebDavServer,
} from './webdav/servers/WebDavServer';
export { createServerService, type ServerService } from './webdav/serverService';
export type { SetupOptions } from './webdav/setup/addressVerifier';
export {
  CONNECTION_STEPS,
  getFailedStep,
  type ConnectionStep,
} from './webdav/setup/connectionSteps';
export type { CertificatePrompt, ConnectionPrompts } from './webdav/setup/connectionTest';
export {
  extractUrlCredentials,
  findDraftError,
  listDraftUrls,
  MAX_SERVER_ADDRESSES,
  MAX_SERVER_NAME_LENGTH,
  validateServerDraft,
  type ServerDraft,
  type ServerDraftErrors,
} from './webdav/setup/serverDraft';
export { createServerDraft } from './webdav/setup/serverSetup';
