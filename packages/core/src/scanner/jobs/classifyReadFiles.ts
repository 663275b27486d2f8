import { groupByKey } from '../../scheduling';
import {
  canHaveSameAudio,
  getLocationKey,
  getPathSuffix,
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
  for (const file of files) {
    const matches = listMatchKeys(file)
      .flatMap((key) => candidatesByKey.get(key) ?? [])
      .map(({ stored }) => stored);
    const ownFile =
      matches.find((stored) => isSameContent(file, stored)) ??
      matches.find((stored) => isReaddedFile(file, stored));
    if (ownFile && isSaved(file, ownFile)) result.savedFiles.push(file);
    else if (matches.every(({ trackId }) => trackId === ownFile?.trackId))
      result.certainFiles.push(file);
    else result.uncertainFiles.push(file);
  }
  return result;
}
