import { groupByKey } from '../../scheduling';
import {
  areCompatible,
  canHaveSameAudio,
  getLocationKey,
  haveSameAudio,
  haveSameTags,
  type FileIdentity,
  type StoredFile,
} from './FileIdentity';
import { findPreviousFiles } from './findPreviousFiles';
import { findRedividedFiles } from './findRedividedFiles';

export interface FileMatch<File, Stored> {
  file: File;
  /** The stored file that `file` continues, after a move, a rename or a change. */
  previousFile: Stored | undefined;
  /** See `findRedividedFiles`. */
  redividedFile?: Stored;
  /** The stored tracks that `file` holds. With none it is a new track; several are one track. */
  trackIds: string[];
}

function haveSamePosition(first: FileIdentity, second: FileIdentity): boolean {
  return (
    areCompatible(first.albumTitleKey, second.albumTitleKey) &&
    areCompatible(first.discNo, second.discNo) &&
    areCompatible(first.trackNo, second.trackNo)
  );
}

/** The returned function finds a file's one-to-one matches in other sources among `allFiles`. */
function createCounterpartLookup(
  allFiles: readonly FileIdentity[],
): (file: FileIdentity) => FileIdentity[] {
  const filesByAudioKey = groupByKey(allFiles, ({ audioKey }) => audioKey);
  const filesByTagKey = groupByKey(allFiles, ({ tagKey }) => tagKey);

  /** Tags decide only when no file of that source has the same audio. */
  function findOnlyMatch(file: FileIdentity, sourceId: string): FileIdentity | undefined {
    const isEligible = (other: FileIdentity): boolean =>
      other.sourceId === sourceId && haveSamePosition(file, other);
    const audioMatches = filesByAudioKey
      .get(file.audioKey)
      ?.filter((other) => isEligible(other) && haveSameAudio(file, other));
    const matches = audioMatches?.length
      ? audioMatches
      : filesByTagKey
          .get(file.tagKey)
          ?.filter((other) => haveSameTags(file, other) && isEligible(other));
    return matches?.length === 1 ? matches[0] : undefined;
  }

  const sourceIds = [...new Set(allFiles.map(({ sourceId }) => sourceId))];
  return (file) =>
    sourceIds
      .filter((sourceId) => sourceId !== file.sourceId)
      .flatMap((sourceId) => findOnlyMatch(file, sourceId) ?? [])
      .filter((counterpart) => findOnlyMatch(counterpart, file.sourceId) === file);
}

/**
 * Decides which track each of `files`, the new or changed files of one source, belongs to.
 *
 * `storedFiles` holds every file of each track that shares a match key with one of `files`.
 * `omittedPaths` are the source's paths that a listing has just shown to be empty.
 */
export function matchFiles<File extends FileIdentity, Stored extends StoredFile>(
  files: readonly File[],
  storedFiles: readonly Stored[],
  omittedPaths: ReadonlySet<string> = new Set(),
): FileMatch<File, Stored>[] {
  const sourceId = files[0]?.sourceId;
  const locationKeys = new Set(files.map(getLocationKey));
  const filesByTrackId = groupByKey(storedFiles, ({ trackId }) => trackId);
  const getSourceIds = (trackId: string): (string | undefined)[] =>
    filesByTrackId.get(trackId)?.map((stored) => stored.sourceId) ?? [];
  const isOmitted = (stored: Stored): boolean =>
    stored.sourceId === sourceId && omittedPaths.has(stored.path);

  // Of two identical files, the one whose path is still occupied was retagged, and the other moved.
  const displacedFiles = new Set([
    ...storedFiles.filter((stored) => !stored.isAbsent && isOmitted(stored)),
    ...storedFiles.filter((stored) => !stored.isAbsent && locationKeys.has(getLocationKey(stored))),
    ...storedFiles.filter((stored) => stored.isAbsent),
  ]);
  // A track never has two files in one source.
  const candidates = [...displacedFiles].filter(
    (stored) => stored.sourceId === sourceId || !getSourceIds(stored.trackId).includes(sourceId),
  );

  const presentFiles = storedFiles.filter((stored) => !displacedFiles.has(stored));
  const trackIdsByFile = new Map<FileIdentity, string>(
    presentFiles.map((stored) => [stored, stored.trackId]),
  );
  const findCounterparts = createCounterpartLookup([...files, ...presentFiles]);

  // Other audio at a path is a different song when another source holds the old or the new one.
  function canPairByPath(file: FileIdentity, stored: StoredFile): boolean {
    if (stored.isAbsent) return false;
    const trackFiles = filesByTrackId.get(stored.trackId) ?? [];
    const isOnlyFile = trackFiles.every((other) => other === stored || other.isAbsent);
    return canHaveSameAudio(file, stored) || (isOnlyFile && findCounterparts(file).length === 0);
  }

  const previousFiles = findPreviousFiles(files, candidates, canPairByPath);
  const matchedTrackIds = new Set([...previousFiles.values()].map(({ trackId }) => trackId));
  const redividedFiles = findRedividedFiles(
    files,
    candidates.filter(({ trackId }) => !matchedTrackIds.has(trackId)),
  );

  return files.map((file) => {
    const previousFile = previousFiles.get(file);
    const trackIds = previousFile ? [previousFile.trackId] : [];
    for (const trackId of findCounterparts(file).flatMap(
      (other) => trackIdsByFile.get(other) ?? [],
    )) {
      const usedSourceIds = [sourceId, ...trackIds.flatMap(getSourceIds)];
      const sharesSource = getSourceIds(trackId).some((id) => usedSourceIds.includes(id));
      if (sharesSource || matchedTrackIds.has(trackId)) continue;
      matchedTrackIds.add(trackId);
      trackIds.push(trackId);
    }
    return { file, previousFile, redividedFile: redividedFiles.get(file), trackIds };
  });
}
