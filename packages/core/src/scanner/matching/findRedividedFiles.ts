import { groupByKey } from '../../scheduling';
import { WHOLE_FILE } from '../../tags';
import {
  canHaveSameAudio,
  getLocationKey,
  isCueTrack,
  type FileIdentity,
  type StoredFile,
} from './FileIdentity';
import { findPreviousFiles } from './findPreviousFiles';

/** Maps one description per file, which ignores its tracks, to the first track of that file. */
function describeAsWholeFiles<File extends FileIdentity>(
  tracks: readonly File[],
  getFileKey: (track: File) => string,
): Map<File, File> {
  const firstTracks = [...groupByKey(tracks, getFileKey).values()].flatMap((group) =>
    group.slice(0, 1),
  );
  return new Map(firstTracks.map((track) => [{ ...track, ...WHOLE_FILE, tagKey: null }, track]));
}

function canPairByPath(file: FileIdentity, stored: StoredFile): boolean {
  return !stored.isAbsent && canHaveSameAudio(file, stored);
}

/**
 * Finds the files that have gained or lost their CUE sheet. Maps the first track of each among
 * `files` to a track that it was stored with. `candidates` are those that no track continues.
 */
export function findRedividedFiles<Stored extends StoredFile>(
  files: readonly FileIdentity[],
  candidates: readonly Stored[],
): Map<FileIdentity, Stored> {
  const redividedFiles = new Map<FileIdentity, Stored>();
  for (const isSplit of [true, false]) {
    const storedFiles = describeAsWholeFiles(
      candidates.filter((stored) => isCueTrack(stored) !== isSplit),
      ({ fileId }) => String(fileId),
    );
    if (storedFiles.size === 0) continue;
    const newFiles = describeAsWholeFiles(
      files.filter((file) => isCueTrack(file) === isSplit),
      getLocationKey,
    );
    const pairs = findPreviousFiles([...newFiles.keys()], [...storedFiles.keys()], canPairByPath);
    for (const [wholeFile, file] of newFiles) {
      const pairedFile = pairs.get(wholeFile);
      const stored = pairedFile && storedFiles.get(pairedFile);
      if (stored) redividedFiles.set(file, stored);
    }
  }
  return redividedFiles;
}
