import type { PageRange, SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import { IMPORTED_SOURCE_ID } from '../../sources';
import { getBaseName, normalizeText, padNumbers } from '../../text';
import type { DirectoryEntry, DirectoryLocation } from './Directory';
import {
  selectDirectoryCounts,
  selectDirectoryEntries,
  type DirectoryCount,
  type EntryCounts,
} from './subtreeRepository';

/** The entries of a directory and its descendants, in file order with the directory's own first. */
export interface Subtree extends EntryCounts {
  ownTrackCount: number;
  ownUnreadCount: number;
  /** The counts include each subdirectory's descendants. */
  subdirectories: DirectoryCount[];
  listEntries: (range: PageRange) => Promise<DirectoryEntry[]>;
}

/** Puts "2" before "10", ignores case and accents, and keeps "A/x" before "A B". */
function sortByPath<Entry>(entries: readonly Entry[], getPath: (entry: Entry) => string): Entry[] {
  return entries
    .map((entry) => ({ entry, key: createPathSortKey(getPath(entry)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);
}

function createPathSortKey(path: string): string {
  return padNumbers(normalizeText(path)).replaceAll('/', '\t');
}

export function sumCounts(directories: readonly EntryCounts[]): EntryCounts {
  return {
    trackCount: directories.reduce((sum, { trackCount }) => sum + trackCount, 0),
    unreadCount: directories.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  };
}

function listSubdirectories(parentPath: string, counts: DirectoryCount[]): DirectoryCount[] {
  const depth = parentPath === '' ? 1 : parentPath.split('/').length + 1;
  const descendants = counts.filter(({ path }) => path !== parentPath);
  const groups = groupByKey(descendants, ({ path }) => path.split('/', depth).join('/'));
  return [...groups].map(([path, group]) => ({ path, ...sumCounts(group) }));
}

/** Returns the directories that hold the tracks of `range`, and the index of their first track. */
function findDirectoriesInRange(
  counts: readonly DirectoryCount[],
  { offset, limit }: PageRange,
): { paths: string[]; startIndex: number } {
  const paths: string[] = [];
  let startIndex = 0;
  let endIndex = 0;
  for (const { path, trackCount } of counts) {
    if (endIndex >= offset + limit) break;
    endIndex += trackCount;
    if (endIndex <= offset) startIndex = endIndex;
    else paths.push(path);
  }
  return { paths, startIndex };
}

/** Reads one row per directory. A directory's files are read and sorted when a page needs them. */
export async function readSubtree(
  database: SqlDatabase,
  location: DirectoryLocation,
): Promise<Subtree> {
  // The directory path of an imported file is the id of its import, which users never see.
  const isImported = location.sourceId === IMPORTED_SOURCE_ID;
  const storedCounts = await selectDirectoryCounts(database, location);
  const counts = isImported ? storedCounts : sortByPath(storedCounts, ({ path }) => path);
  const subdirectories = isImported ? [] : listSubdirectories(location.path, counts);
  const totals = sumCounts(counts);
  const descendantTotals = sumCounts(subdirectories);
  const entriesByPath = new Map<string, DirectoryEntry[]>();

  async function readEntries(paths: readonly string[]): Promise<void> {
    const entries = await selectDirectoryEntries(database, location.sourceId, paths);
    for (const [path, group] of groupByKey(entries, ({ directoryPath }) => directoryPath))
      entriesByPath.set(
        path,
        sortByPath(group, (entry) => getBaseName(entry.path)),
      );
  }

  return {
    ...totals,
    ownTrackCount: totals.trackCount - descendantTotals.trackCount,
    ownUnreadCount: totals.unreadCount - descendantTotals.unreadCount,
    subdirectories,
    async listEntries(range) {
      const { paths, startIndex } = findDirectoriesInRange(counts, range);
      await readEntries(paths.filter((path) => !entriesByPath.has(path)));
      const start = range.offset - startIndex;
      return paths
        .flatMap((path) => entriesByPath.get(path) ?? [])
        .slice(start, start + range.limit);
    },
  };
}
