import { v7 as createUuid } from 'uuid';
import { groupByKey } from '../../scheduling';
import { isCueTrack } from '../matching/FileIdentity';
import type { FileMatch } from '../matching/matchFiles';
import type { MatchCandidate } from '../matching/matchRepository';
import { PARSER_VERSION, type ScannedFile } from '../reading/ScannedFile';
import type { TrackLink } from './imageStatements';
import { canReplaceFile, planFileRows, type FileRow } from './planFileRows';

export interface FileWrite extends FileRow {
  file: ScannedFile;
  trackId: string;
  /** The stored file that held the track before `file`. Usually it is `fileId`. */
  replacedFileId: number | null;
  /** Set for the first track of an image that was stored as one track. */
  splitTrack: (TrackLink & { hasOtherFile: boolean }) | null;
  /** Newer tracks that turned out to be `trackId`. */
  mergedTrackIds: string[];
  /** True when the track was not in the library before. */
  isAdded: boolean;
  /** False when the track keeps showing the tags of another of its files. */
  replacesTags: boolean;
  /** False when the track's stored lyrics, if it has any, stay. */
  replacesLyrics: boolean;
}

/** False for a file that was read again only because it moved or a sidecar changed. */
function canHaveNewTags(file: ScannedFile, previous: MatchCandidate): boolean {
  return (
    file.contentHash !== previous.contentHash ||
    file.modifiedAt !== previous.modifiedAt ||
    file.tagKey !== previous.tagKey ||
    previous.parserVersion < PARSER_VERSION ||
    // A sidecar supplies the tags of a CUE track.
    isCueTrack(file) ||
    // The path supplies the fallback title.
    (file.tagKey === null && file.path !== previous.path)
  );
}

/** A track shows the tags that changed last, but complete tags never give way to incomplete ones. */
function shouldReplaceTags(
  file: ScannedFile,
  previousFile: MatchCandidate | undefined,
  otherFiles: readonly MatchCandidate[],
): boolean {
  if (otherFiles.length === 0) return true;
  const isComplete = file.tagKey !== null;
  const areOthersComplete = otherFiles.some(({ tagKey }) => tagKey !== null);
  if (isComplete !== areOthersComplete) return isComplete;
  return previousFile !== undefined && canHaveNewTags(file, previousFile);
}

function findSplitTrack(
  { file, redividedFile }: FileMatch<ScannedFile, MatchCandidate>,
  filesByTrackId: ReadonlyMap<string, readonly MatchCandidate[]>,
): FileWrite['splitTrack'] {
  if (!redividedFile || !isCueTrack(file) || !canReplaceFile(file, redividedFile)) return null;
  const { trackId, fileId } = redividedFile;
  return { trackId, fileId, hasOtherFile: (filesByTrackId.get(trackId)?.length ?? 0) > 1 };
}

/** `candidates` has the oldest track first, and `lastFileId` is the highest id in use. */
export function planFileWrites(
  matches: readonly FileMatch<ScannedFile, MatchCandidate>[],
  candidates: readonly MatchCandidate[],
  lastFileId: number,
): FileWrite[] {
  const filesByTrackId = groupByKey(candidates, ({ trackId }) => trackId);
  const ranksById = new Map([...filesByTrackId.keys()].map((id, rank) => [id, rank]));
  return planFileRows(matches, lastFileId).map((match) => {
    const { file, previousFile, trackIds, fileId, absentCopyId } = match;
    const storedFiles = [...trackIds]
      .sort((first, second) => (ranksById.get(first) ?? 0) - (ranksById.get(second) ?? 0))
      .flatMap((id) => filesByTrackId.get(id) ?? []);
    const [oldestFile] = storedFiles;
    // Time-ordered ids are appended to each index, whereas random ones would touch all its pages.
    const trackId = oldestFile?.trackId ?? createUuid();
    const otherFiles = storedFiles.filter((stored) => stored !== previousFile && !stored.isAbsent);
    const replacesTags = shouldReplaceTags(file, previousFile, otherFiles);
    // An import keeps no sidecar files, and another file can have supplied the cover or the lyrics.
    const keepsSidecars = file.sourceType === 'imported' || otherFiles.length > 0;
    const keptFiles = keepsSidecars ? storedFiles : [];
    const getImagePath = (field: 'artworkPath' | 'artistImagePath'): string | null =>
      [file, ...keptFiles].find((other) => other[field] !== null)?.[field] ?? null;

    return {
      file: {
        ...file,
        // Reading a file for streaming never unlists it.
        isInLibrary: file.isInLibrary || (previousFile?.isInLibrary ?? false),
        artworkPath: getImagePath('artworkPath'),
        artistImagePath: getImagePath('artistImagePath'),
      },
      fileId,
      absentCopyId,
      replacedFileId:
        previousFile && canReplaceFile(file, previousFile) ? previousFile.fileId : null,
      splitTrack: findSplitTrack(match, filesByTrackId),
      trackId,
      mergedTrackIds: trackIds.filter((id) => id !== trackId),
      isAdded:
        !oldestFile || (file.isInLibrary && !storedFiles.some((stored) => stored.isInLibrary)),
      replacesTags,
      replacesLyrics:
        file.lyricsText === null ? !keepsSidecars : replacesTags || previousFile !== undefined,
    };
  });
}
