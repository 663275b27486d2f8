import { selectDirectoryTracks } from '../database/scanRepository';
import { splitIntoChunks } from '../database/sqlBuilders';
import { throwIfAborted } from '../errors/cancellation';
import type { TrackIdentity } from '../model/ScannedTrack';
import type { TrackFiles } from './classifyEntries';
import type { ScannableSource, SourceEntry } from './LibrarySource';
import { countWrites, groupByPath, isFileUnchanged } from './scanDirectoryFiles';
import { readTracks, type ScanJob } from './ScanJob';
import { SAVE_BATCH_SIZE } from './trackWriter';

export interface FileSelection {
  directoryPath: string;
  /** Files of that directory. */
  trackFiles: readonly TrackFiles<SourceEntry>[];
  /** False creates tracks that can be played but are not listed. It never unlists a track. */
  isInLibrary: boolean;
}

/** Saves a track for each selected file, and concludes nothing about other files. */
export async function scanSelectedFiles(
  job: ScanJob<ScannableSource>,
  selection: FileSelection,
): Promise<void> {
  const { sourceId } = job.source;
  const tracksByPath = groupByPath(
    await selectDirectoryTracks(job.database, sourceId, selection.directoryPath),
  );
  const findTrack = (path: string): TrackIdentity | undefined =>
    tracksByPath.get(path)?.find((track) => !track.isAbsentFromSource);

  const changedFiles = selection.trackFiles.filter((files) => {
    const known = findTrack(files.audio.path);
    return (
      !known || !isFileUnchanged(known, files) || (selection.isInLibrary && !known.isInLibrary)
    );
  });
  job.progress.totalCount = changedFiles.length;

  for (const batch of splitIntoChunks(changedFiles, SAVE_BATCH_SIZE)) {
    throwIfAborted(job.signal);
    const writes = (await readTracks(job, batch)).map((track) => {
      const known = findTrack(track.path) ?? tracksByPath.get(track.path)?.[0];
      const isInLibrary = selection.isInLibrary || (known?.isInLibrary ?? false);
      return { trackId: known?.id ?? null, track: { ...track, isInLibrary } };
    });
    await job.trackWriter.saveTracksByPath(sourceId, writes);
    countWrites(job.result, writes);
  }
}
