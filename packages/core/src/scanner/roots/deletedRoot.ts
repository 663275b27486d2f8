import { getErrorCode } from '../../errors';
import {
  getParentLocation,
  type ScannableSource,
  type SourceEntry,
  type SourceLocation,
} from '../../sources';

/** A 404 alone proves nothing. The directory is deleted when an ancestor's listing omits it. */
async function listUnlessDeleted(
  source: ScannableSource,
  directory: SourceLocation,
): Promise<SourceEntry[]> {
  try {
    return await source.listDirectory(directory);
  } catch (error) {
    if (getErrorCode(error) !== 'file_not_found' || directory.path === '') throw error;
    const siblings = await listUnlessDeleted(source, getParentLocation(directory));
    if (siblings.some((sibling) => sibling.path === directory.path)) throw error;
    return [];
  }
}

/** Returns a source in which a deleted `root` is empty, so that a scan finds its tracks missing. */
export function listDeletedRootAsEmpty(
  source: ScannableSource,
  root: SourceLocation,
): ScannableSource {
  return {
    ...source,
    listDirectory: (directory) =>
      directory.path === root.path
        ? listUnlessDeleted(source, directory)
        : source.listDirectory(directory),
  };
}
