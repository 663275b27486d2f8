import { queryByValues } from '../../database';
import { throwIfAborted } from '../../errors';
import type { SqlDatabase } from '../../platform';
import type { ImportOptions } from '../../radio';
import {
  createTagKey,
  findRedividedFiles,
  isCueTrack,
  matchFiles,
  planSaveBatches,
  selectMatchCandidates,
  type FileIdentity,
  type StoredFile,
} from '../../scanner';
import { mapInChunks } from '../../scheduling';
import { getParentPath } from '../../text';
import type { BackupTrack } from '../format/Backup';

/** Source ids differ between phones, so all files are compared as if one folder held them. */
const SHARED_SOURCE = { sourceId: 'backup', sourceType: 'folder' } as const;

export interface BackupFile extends FileIdentity {
  track: BackupTrack;
  /** In `Backup.tracks`. */
  trackIndex: number;
}

function createBackupFile(track: BackupTrack, trackIndex: number): BackupFile {
  const { file, tags, durationMs } = track;
  return {
    ...file,
    ...SHARED_SOURCE,
    directoryPath: getParentPath(file.path),
    documentId: null,
    isInLibrary: false,
    tagKey: createTagKey(tags),
    durationMs,
    startSample: file.startSample ?? null,
    endSample: null,
    albumTitleKey: null,
    discNo: tags.discNo,
    trackNo: tags.trackNo,
    track,
    trackIndex,
  };
}

/** Tracks that compete for a match, such as a song's FLAC and its MP3, share a batch. */
export async function planMatchBatches(tracks: readonly BackupTrack[]): Promise<BackupFile[][]> {
  const files = await mapInChunks(tracks.entries(), ([index, track]) =>
    createBackupFile(track, index),
  );
  return planSaveBatches(files, []);
}

/** Stored files count as absent, so the rules are those for a file that has moved. */
function describeAsMoved(stored: StoredFile): StoredFile {
  return { ...stored, ...SHARED_SOURCE, isAbsent: true };
}

function listImageTrackIds(image: StoredFile, candidates: readonly StoredFile[]): string[] {
  return candidates
    .filter(({ fileId }) => fileId === image.fileId)
    .sort((first, second) => (first.startSample ?? 0) - (second.startSample ?? 0))
    .map(({ trackId }) => trackId);
}

/**
 * Resolves with the library's tracks for each of `files` that has any, and adds them to
 * `takenTrackIds`. An image has several when it is one track in the backup and split in the library.
 */
export async function matchBatch(
  database: SqlDatabase,
  files: readonly BackupFile[],
  takenTrackIds: Set<string>,
): Promise<Map<BackupFile, string[]>> {
  const storedFiles = await selectMatchCandidates(database, files);
  const trackIdsByFile = new Map<BackupFile, string[]>();
  const listCandidates = (): StoredFile[] =>
    storedFiles.filter(({ trackId }) => !takenTrackIds.has(trackId));
  function addMatch(file: BackupFile, trackIds: string[]): void {
    trackIdsByFile.set(file, trackIds);
    for (const trackId of trackIds) takenTrackIds.add(trackId);
  }

  for (const { file, previousFile } of matchFiles(files, listCandidates().map(describeAsMoved))) {
    if (previousFile) addMatch(file, [previousFile.trackId]);
  }

  const wholeFiles = files.filter((file) => !trackIdsByFile.has(file) && !isCueTrack(file));
  // The tracks that a sheet no longer lists are in an absent row, which must not be preferred.
  const candidates = listCandidates()
    .sort((first, second) => Number(first.isAbsent) - Number(second.isAbsent))
    .map(describeAsMoved);
  const imagesByFile = findRedividedFiles(wholeFiles, candidates);
  for (const file of wholeFiles) {
    const image = imagesByFile.get(file);
    if (image) addMatch(file, listImageTrackIds(image, candidates));
  }
  return trackIdsByFile;
}

/** Counts those of `tracks` that the library has a file for. Writes nothing. */
export async function countFoundTracks(
  database: SqlDatabase,
  tracks: readonly BackupTrack[],
  { signal, onProgress }: ImportOptions,
): Promise<number> {
  const takenTrackIds = new Set<string>();
  let foundCount = 0;
  let doneCount = 0;
  for (const files of await planMatchBatches(tracks)) {
    throwIfAborted(signal);
    const matches = [...(await matchBatch(database, files, takenTrackIds)).values()];
    const rows = await queryByValues(
      database,
      matches.flatMap((trackIds) => trackIds.slice(0, 1)),
      (ids) => `SELECT 1 FROM tracks WHERE id IN (${ids}) AND NOT missing`,
    );
    foundCount += rows.length;
    doneCount += files.length;
    onProgress?.({ doneCount, totalCount: tracks.length });
  }
  return foundCount;
}
