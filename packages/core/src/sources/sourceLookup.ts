import type { FileStorage } from '../platform';
import type { FolderService } from './folders/folderService';
import { createImportedSource, IMPORTED_SOURCE_ID } from './imported/importedSource';
import type { GetSource } from './LibrarySource';
import type { ServerService } from './webdav/serverService';

export function createSourceLookup(
  fileStorage: FileStorage,
  folders: FolderService,
  servers: ServerService,
): GetSource {
  const importedSource = createImportedSource(fileStorage);
  return (sourceId, options) => {
    if (sourceId === null || sourceId === IMPORTED_SOURCE_ID) return importedSource;
    const isFolder = folders.store.getState().folders.some(({ id }) => id === sourceId);
    return isFolder ? folders.getSource(sourceId) : servers.getSource(sourceId, options);
  };
}
