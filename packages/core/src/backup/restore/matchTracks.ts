import { queryByValues } from '../../database';
import { throwIfAborted } from '../../errors';
import type { SqlDatabase } from '../../platform';
import type { ImportOptions } from '../../radio';
import {
  createTagKey,
  matchFiles,
  planSaveBatches,
  selectMatchCandidates,
  type FileIdentity,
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

/**
 * Resolves with the id of the library's track for each of `files` that has one, and adds it to
 * `takenTrackIds`. Stored files count as absent, so the rules are those for a file that has moved.
 */
export async function matchBatch(
  database: SqlDatabase,
  files: readonly BackupFile[],
  takenTrackIds: Set<string>,
): Promise<Map<BackupFile, string>> {
  const candidates = (await selectMatchCandidates(database, files))
    .filter(({ trackId }) => !takenTrackIds.has(trackId))
    .map((stored) => ({ ...stored, ...SHARED_SOURCE, isAbsent: true }));
  const trackIdsByFile = new Map<BackupFile, string>();
  for (const { file, previousFile } of matchFiles(files, candidates)) {
    if (!previousFile) continue;
    trackIdsByFile.set(file, previousFile.trackId);
    takenTrackIds.add(previousFile.trackId);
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
    const trackIds = [...(await matchBatch(database, files, takenTrackIds)).values()];
    const rows = await queryByValues(
      database,
      trackIds,
      (ids) => `SELECT 1 FROM tracks WHERE id IN (${ids}) AND NOT missing`,
    );
    foundCount += rows.length;
    doneCount += files.length;
    onProgress?.({ doneCount, totalCount: tracks.length });
  }
  return foundCount;
}
