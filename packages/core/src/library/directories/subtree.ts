import type { PageRange, SqlDatabase } from '../../platform';
import { groupByKey } from '../../scheduling';
import { IMPORTED_SOURCE_ID } from '../../sources';
import { getBaseName, normalizeText, padNumbers } from '../../text';
import type { DirectoryLocation } from './Directory';
import {
  selectDirectoryCounts,
  selectDirectoryTracks,
  type DirectoryCount,
} from './subtreeRepository';

/** The tracks of a directory and its descendants, in file order with the directory's own first. */
export interface Subtree {
  trackCount: number;
  ownTrackCount: number;
  /** Each `trackCount` includes the subdirectory's descendants. */
  subdirectories: DirectoryCount[];
  listTrackIds: (range: PageRange) => Promise<string[]>;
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

export function sumTrackCounts(directories: readonly { trackCount: number }[]): number {
  return directories.reduce((sum, { trackCount }) => sum + trackCount, 0);
}

function listSubdirectories(parentPath: string, counts: DirectoryCount[]): DirectoryCount[] {
  const depth = parentPath === '' ? 1 : parentPath.split('/').length + 1;
  const descendants = counts.filter(({ path }) => path !== parentPath);
  const groups = groupByKey(descendants, ({ path }) => path.split('/', depth).join('/'));
  return [...groups].map(([path, group]) => ({ path, trackCount: sumTrackCounts(group) }));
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
  const trackCount = sumTrackCounts(counts);
  const trackIdsByPath = new Map<string, string[]>();

  async function readTrackIds(paths: readonly string[]): Promise<void> {
    const tracks = await selectDirectoryTracks(database, location.sourceId, paths);
    for (const [path, group] of groupByKey(tracks, ({ directoryPath }) => directoryPath)) {
      const sortedTracks = sortByPath(group, (track) => getBaseName(track.path));
      trackIdsByPath.set(
        path,
        sortedTracks.map(({ trackId }) => trackId),
      );
    }
  }

  return {
    trackCount,
    ownTrackCount: trackCount - sumTrackCounts(subdirectories),
    subdirectories,
    async listTrackIds(range) {
      const { paths, startIndex } = findDirectoriesInRange(counts, range);
      await readTrackIds(paths.filter((path) => !trackIdsByPath.has(path)));
      const start = range.offset - startIndex;
      return paths
        .flatMap((path) => trackIdsByPath.get(path) ?? [])
        .slice(start, start + range.limit);
    },
  };
}
