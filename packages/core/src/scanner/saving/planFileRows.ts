import { groupByKey } from '../../scheduling';
import { getLocationKey, isCueTrack } from '../matching/FileIdentity';
import type { FileMatch } from '../matching/matchFiles';
import type { MatchCandidate } from '../matching/matchRepository';
import type { ScannedFile } from '../reading/ScannedFile';

type Match = FileMatch<ScannedFile, MatchCandidate>;

/** The row of `files` that all tracks of one file share. */
export interface FileRow {
  fileId: number;
  /**
   * Set when the row held CUE tracks. Those that it no longer holds become missing, in an absent
   * copy of the row with this id, so that their links return when the sheet is repaired.
   */
  absentCopyId: number | null;
}

/** The file of another live source keeps its row, because it can return. So does another download. */
export function canReplaceFile(file: ScannedFile, previous: MatchCandidate): boolean {
  if (previous.sourceId === file.sourceId) return true;
  const canTakeOverCopy = file.sourceType === 'webdav' && file.contentHash === previous.contentHash;
  return previous.isSourceRemoved && (!previous.hasLocalCopy || canTakeOverCopy);
}

/** A song that was cut out of an image continues its track, but not its file or its download. */
function listReusableFiles({ file, previousFile, redividedFile }: Match): MatchCandidate[] {
  const isSameKind = previousFile && isCueTrack(previousFile) === isCueTrack(file);
  return [redividedFile ?? [], isSameKind ? previousFile : []]
    .flat()
    .filter((stored) => canReplaceFile(file, stored));
}

/** A backup can hold two files that had the same path at different times. */
function getFileKey({ file }: Match): string {
  return `${getLocationKey(file)}\n${file.contentHash}`;
}

/** Returns `matches` with their rows. `lastFileId` is the highest id in use. */
export function planFileRows(matches: readonly Match[], lastFileId: number): (Match & FileRow)[] {
  const matchesByFileKey = groupByKey(matches, getFileKey);
  const rowsByFileKey = new Map<string, FileRow>();
  const usedIds = new Set<number>();
  let nextId = lastFileId + 1;

  function planRow(fileKey: string): FileRow {
    const storedFiles = (matchesByFileKey.get(fileKey) ?? [])
      .flatMap(listReusableFiles)
      .filter(({ fileId }) => !usedIds.has(fileId));
    const stored = storedFiles.find(({ isAbsent }) => !isAbsent) ?? storedFiles[0];
    const row = {
      fileId: stored?.fileId ?? nextId++,
      absentCopyId: stored && isCueTrack(stored) ? nextId++ : null,
    };
    usedIds.add(row.fileId);
    rowsByFileKey.set(fileKey, row);
    return row;
  }

  return matches.map((match) => {
    const fileKey = getFileKey(match);
    return { ...match, ...(rowsByFileKey.get(fileKey) ?? planRow(fileKey)) };
  });
}
