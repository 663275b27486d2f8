import { getErrorCode } from '../../errors';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';

/** A 404 alone proves nothing. The directory is deleted when an ancestor's listing omits it. */
async function listUnlessDeleted(
  source: LibrarySource,
  directory: SourceLocation,
): Promise<SourceEntry[]> {
  try {
    return await source.listDirectory(directory);
  } catch (error) {
    if (getErrorCode(error) !== 'file_not_found' || directory.path === '') throw error;
    const siblings = await listUnlessDeleted(source, source.getParentLocation(directory));
    if (siblings.some((sibling) => sibling.path === directory.path)) throw error;
    return [];
  }
}

/** Returns a source in which a deleted directory is empty, so that its files count as absent. */
export function listDeletedDirectoriesAsEmpty(source: LibrarySource): LibrarySource {
  return { ...source, listDirectory: (directory) => listUnlessDeleted(source, directory) };
}
