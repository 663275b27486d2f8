import { groupByKey } from '../../scheduling';
import {
  canHaveSameAudio,
  getLocationKey,
  getPathSuffix,
  isCueTrack,
  listMatchKeys,
} from '../matching/FileIdentity';
import type { MatchCandidate } from '../matching/matchRepository';
import { PARSER_VERSION, type ScannedFile } from '../reading/ScannedFile';

interface ClassifiedFiles {
  /** Their rows are up to date. */
  savedFiles: ScannedFile[];
  /** The rest of the scan cannot change their track. */
  certainFiles: ScannedFile[];
  uncertainFiles: ScannedFile[];
}

function isSameContent(file: ScannedFile, stored: MatchCandidate): boolean {
  return (
    getLocationKey(file) === getLocationKey(stored) &&
    file.contentHash === stored.contentHash &&
    canHaveSameAudio(file, stored)
  );
}

function isSaved(file: ScannedFile, stored: MatchCandidate): boolean {
  return (
    stored.checksum === file.checksum &&
    stored.parserVersion === PARSER_VERSION &&
    stored.isInLibrary &&
    !stored.isAbsent
  );
}

/** As when a server is added again, or scanned for the first time after a restore. */
function isReaddedFile(file: ScannedFile, stored: MatchCandidate): boolean {
  return (
    stored.isSourceRemoved &&
    file.contentHash === stored.contentHash &&
    getPathSuffix(file) === getPathSuffix(stored)
  );
}

/** `tracks` are those of one file, which are saved together. */
function classifyFile(
  tracks: readonly ScannedFile[],
  matches: readonly MatchCandidate[],
): keyof ClassifiedFiles {
  const [file] = tracks;
  if (!file) return 'savedFiles';
  const ownFile =
    matches.find((stored) => !stored.isAbsent && isSameContent(file, stored)) ??
    matches.find((stored) => isSameContent(file, stored)) ??
    matches.find((stored) => isReaddedFile(file, stored));
  const ownTracks = matches.filter(({ fileId }) => fileId === ownFile?.fileId);
  // An image keeps its stored tracks while its sheet is out of reach.
  if (file.hasUnreadSheet && ownTracks.some((stored) => isCueTrack(stored) && !stored.isAbsent))
    return 'savedFiles';
  if (tracks.every((track) => ownTracks.some((stored) => isSaved(track, stored))))
    return 'savedFiles';
  const ownTrackIds = new Set(ownTracks.map(({ trackId }) => trackId));
  return matches.every(({ trackId }) => ownTrackIds.has(trackId))
    ? 'certainFiles'
    : 'uncertainFiles';
}

/** `candidates` omits the stored files that are known to be at their paths. */
export function classifyReadFiles(
  files: readonly ScannedFile[],
  candidates: readonly MatchCandidate[],
): ClassifiedFiles {
  const candidatesByKey = groupByKey(
    candidates.flatMap((stored) => listMatchKeys(stored).map((key) => ({ key, stored }))),
    ({ key }) => key,
  );
  const result: ClassifiedFiles = { savedFiles: [], certainFiles: [], uncertainFiles: [] };
  for (const tracks of groupByKey(files, getLocationKey).values()) {
    const matches = [...new Set(tracks.flatMap(listMatchKeys))]
      .flatMap((key) => candidatesByKey.get(key) ?? [])
      .map(({ stored }) => stored);
    result[classifyFile(tracks, matches)].push(...tracks);
  }
  return result;
}
