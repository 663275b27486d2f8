import type { ListEntry } from '../../listFiles';
import type { SqlDatabase } from '../../platform';
import { selectFileCandidates } from './candidateRepository';
import { listEntryPaths, splitPathKeys } from './entryPaths';
import { createDescriptionIndex, matchByDescription } from './matchByDescription';

export type EntryFilter = (entry: ListEntry) => boolean;

/**
 * Accepts the entries whose resolution the files `fileIds` can change: those that share a file name
 * or a description with one of them. Unlike a resolver, it reads no other track.
 */
export async function createEntryFilter(
  database: SqlDatabase,
  fileIds: readonly number[],
): Promise<EntryFilter> {
  const candidates = await selectFileCandidates(database, fileIds);
  const fileNameKeys = new Set(candidates.map(({ path }) => splitPathKeys(path)[0]));
  const descriptionIndex = await createDescriptionIndex(candidates);
  return (entry) =>
    listEntryPaths(entry.location).some((path) => fileNameKeys.has(splitPathKeys(path)[0])) ||
    matchByDescription(descriptionIndex, entry).length > 0;
}
