import { v7 as createUuid } from 'uuid';
import { groupByKey } from '../../scheduling';
import type { FileMatch } from '../matching/matchFiles';
import type { MatchCandidate } from '../matching/matchRepository';
import { PARSER_VERSION, type ScannedFile } from '../reading/ScannedFile';

export interface FileWrite {
  file: ScannedFile;
  fileId: number;
  trackId: string;
  /** Newer tracks that turned out to be `trackId`. */
  mergedTrackIds: string[];
  /** True when the track was not in the library before. */
  isAdded: boolean;
  /** False when the track keeps showing the tags of another of its files. */
  replacesTags: boolean;
  /** False when the track's stored lyrics, if it has any, stay. */
  replacesLyrics: boolean;
}

/** The file of another live source keeps its row, because it can return. So does another download. */
function canReuseRow(file: ScannedFile, previous: MatchCandidate): boolean {
  if (previous.sourceId === file.sourceId) return true;
  const canTakeOverCopy = file.sourceType === 'webdav' && file.contentHash === previous.contentHash;
  return previous.isSourceRemoved && (!previous.hasLocalCopy || canTakeOverCopy);
}

/** False for a file that was read again only because it moved or a sidecar changed. */
function canHaveNewTags(file: ScannedFile, previous: MatchCandidate): boolean {
  return (
    file.contentHash !== previous.contentHash ||
    file.modifiedAt !== previous.modifiedAt ||
    file.tagKey !== previous.tagKey ||
    previous.parserVersion < PARSER_VERSION ||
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

/** `candidates` has the oldest track first, and `lastFileId` is the highest id in use. */
export function planFileWrites(
  matches: readonly FileMatch<ScannedFile, MatchCandidate>[],
  candidates: readonly MatchCandidate[],
  lastFileId: number,
): FileWrite[] {
  const filesByTrackId = groupByKey(candidates, ({ trackId }) => trackId);
  const ranksById = new Map([...filesByTrackId.keys()].map((id, rank) => [id, rank]));
  return matches.map(({ file, previousFile, trackIds }, index) => {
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
      fileId:
        previousFile && canReuseRow(file, previousFile)
          ? previousFile.fileId
          : lastFileId + 1 + index,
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
