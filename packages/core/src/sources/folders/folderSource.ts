import type { DirectoryAccess } from '../../platform';
import { mapInChunks } from '../../scheduling';
import { joinPath } from '../../text';
import type { ScannableSource, SourceLocation } from '../LibrarySource';
import type { Folder } from './Folder';

export function createFolderSource(
  directoryAccess: DirectoryAccess,
  { id, bookmark }: Folder,
): ScannableSource {
  async function getDocumentId(location: SourceLocation): Promise<string> {
    return location.documentId ?? (await directoryAccess.openDirectory(bookmark)).rootDocumentId;
  }

  return {
    sourceType: 'folder',
    sourceId: id,
    async listDirectory(directory) {
      const entries = await directoryAccess.listDirectory(bookmark, await getDocumentId(directory));
      return mapInChunks(entries, ({ modifiedAtMs, ...entry }) => ({
        ...entry,
        path: joinPath(directory.path, entry.name),
        modifiedAt: new Date(modifiedAtMs).toISOString(),
      }));
    },
    readRange: async (file, start, end) =>
      directoryAccess.readRange(bookmark, await getDocumentId(file), start, end),
    getPlaybackUri: async (file) =>
      directoryAccess.getPlaybackUri(bookmark, await getDocumentId(file)),
  };
}
