import { LinnetError } from '../../errors';
import type { DirectoryAccess } from '../../platform';
import { mapInChunks } from '../../scheduling';
import { getFileName, getParentPath, joinPath } from '../../text';
import type { LibrarySource, SourceLocation } from '../LibrarySource';
import type { Folder } from './folderRepository';

function getParentLocation({ path }: SourceLocation): SourceLocation {
  return { path: getParentPath(path), documentId: null };
}

export function createFolderSource(
  directoryAccess: DirectoryAccess,
  { id, bookmark }: Folder,
): LibrarySource {
  /** A location that no listing returned has only a path, which is followed from the root. */
  async function getDocumentId(location: SourceLocation): Promise<string> {
    if (location.documentId !== null) return location.documentId;
    if (location.path === '') return (await directoryAccess.openDirectory(bookmark)).rootDocumentId;

    const parentId = await getDocumentId(getParentLocation(location));
    const siblings = await directoryAccess.listDirectory(bookmark, parentId);
    const entry = siblings.find(({ name }) => name === getFileName(location.path));
    if (!entry) throw new LinnetError('file_not_found', `path "${location.path}" does not exist`);
    return entry.documentId;
  }

  return {
    sourceType: 'folder',
    sourceId: id,
    getParentLocation,
    async listDirectory(directory) {
      const entries = await directoryAccess.listDirectory(bookmark, await getDocumentId(directory));
      return mapInChunks(entries, (entry) => ({
        name: entry.name,
        path: joinPath(directory.path, entry.name),
        documentId: entry.documentId,
        isDirectory: entry.isDirectory,
        isPlaceholder: entry.isPlaceholder,
        size: entry.size,
        modifiedAt: new Date(entry.modifiedAtMs).toISOString(),
      }));
    },
    readRange: async (file, start, end) =>
      directoryAccess.readRange(bookmark, await getDocumentId(file), start, end),
    getPlaybackUri: async (file) =>
      directoryAccess.getPlaybackUri(bookmark, await getDocumentId(file)),
  };
}
