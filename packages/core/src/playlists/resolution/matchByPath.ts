import { UNKNOWN_ALBUM } from '../../library';
import type { ListEntry } from '../../listFiles';
import { getExtension, getFileName, joinPath, normalizeText } from '../../text';
import type { Candidate } from './candidateRepository';
import { isAbsolutePath, isNetworkUrl, listEntryPaths, splitPathKeys } from './entryPaths';
import { describesAnotherTrack, MAX_CANDIDATE_COUNT } from './matchByDescription';
import {
  findLongestSuffix,
  findWholePath,
  type IndexedCandidate,
  type SuffixNode,
} from './suffixTree';

/** Any album can have "01", "Track 01" or "CD1". */
const NUMBERED_NAME = /^(?:audio|track|cd|dis[ck]|[\d\s._-])+$/;

/** The directory of a playlist file. */
export interface ListDirectory {
  /** The id of its source, or of the import in which it was picked. */
  scopeId: string;
  path: string;
}

export interface PathIndex {
  tree: SuffixNode;
  rootPaths: string[];
}

/** Tells apart the files whose paths differ only in extension or case, by how `path` spells them. */
function filterBySpelling(files: IndexedCandidate[], path: string): Candidate[] {
  const candidates = files.map(({ candidate }) => candidate);
  if (files.length < 2 || new Set(files.map(({ segments }) => segments.join('/'))).size > 1)
    return candidates;
  const slashPath = path.replaceAll('\\', '/');
  const subsets = [
    candidates.filter((candidate) => slashPath.endsWith(candidate.path)),
    candidates.filter((candidate) => getFileName(slashPath) === getFileName(candidate.path)),
    candidates.filter((candidate) => getExtension(slashPath) === getExtension(candidate.path)),
  ];
  return subsets.find((subset) => subset.some(({ isAbsent }) => !isAbsent)) ?? candidates;
}

function matchRelativePath(
  { tree }: PathIndex,
  path: string,
  directory: ListDirectory,
): Candidate[] {
  const files = findWholePath(tree, splitPathKeys(joinPath(directory.path, path)));
  return filterBySpelling(
    files.filter(({ candidate }) => candidate.scopeId === directory.scopeId),
    path,
  );
}

/** True when only a number is shared, and the entry's other directories name another album. */
function isInAnotherAlbum(file: IndexedCandidate, segments: string[], depth: number): boolean {
  const directories = segments.slice(depth).filter((segment) => segment !== '..');
  const sharesOnlyNumbers = segments.slice(0, depth).every((name) => NUMBERED_NAME.test(name));
  if (directories.length === 0 || !sharesOnlyNumbers) return false;
  const { albumTitle } = file.candidate;
  if (albumTitle === UNKNOWN_ALBUM) return file.segments.length > depth;
  return !normalizeText(directories.join('/')).includes(normalizeText(albumTitle));
}

/** A file name alone is weak evidence: a stream's "live.mp3", or another artist's "Intro.mp3". */
function isNameCollision(entry: ListEntry, candidate: Candidate): boolean {
  const isStream = entry.durationMs === null && isNetworkUrl(entry.location);
  return isStream || describesAnotherTrack(entry, candidate);
}

function matchSuffix({ tree, rootPaths }: PathIndex, path: string, entry: ListEntry): Candidate[] {
  const segments = splitPathKeys(path);
  const { depth, files: suffixFiles } = findLongestSuffix(tree, segments);
  // An exported path starts at a library root, so "Tide/01.flac" is not "Backup/Tide/01.flac".
  const rootFiles =
    suffixFiles.length > 1 && depth === segments.length
      ? rootPaths.flatMap((root) => findWholePath(tree, splitPathKeys(joinPath(root, path))))
      : [];
  const files = rootFiles.length > 0 ? rootFiles : suffixFiles;
  if (files.length > MAX_CANDIDATE_COUNT) return [];
  const isFalseMatch = (file: IndexedCandidate): boolean =>
    isInAnotherAlbum(file, segments, depth) ||
    (depth === 1 && isNameCollision(entry, file.candidate));
  return files.every(isFalseMatch) ? [] : filterBySpelling(files, path);
}

/**
 * Returns the files at the entry's path relative to `directory`, or else those that share the
 * longest suffix with that path.
 */
export function matchByPath(
  index: PathIndex,
  entry: ListEntry,
  directory: ListDirectory | null,
): Candidate[] {
  const paths = listEntryPaths(entry.location);
  const relativeMatches = paths.map((path) =>
    directory && !isAbsolutePath(path) ? matchRelativePath(index, path, directory) : [],
  );
  const relativeMatch = relativeMatches.find((candidates) => candidates.length > 0);
  if (relativeMatch) return relativeMatch;
  const getDepth = (path: string): number =>
    findLongestSuffix(index.tree, splitPathKeys(path)).depth;
  const [bestPath = ''] = paths.sort((first, second) => getDepth(second) - getDepth(first));
  return matchSuffix(index, bestPath, entry);
}
