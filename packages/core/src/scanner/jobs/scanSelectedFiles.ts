import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import {
  addFallbackCover,
  getDirectoryDiscNumber,
  listDirectoryContents,
  type ScannableSource,
  type SourceEntry,
  type TrackFiles,
} from '../../sources';
import { getParentPath } from '../../text';
import type { TrackIdentity } from '../reading/ScannedTrack';
import { selectDirectoryTracks } from '../saving/scanRepository';
import { SAVE_BATCH_SIZE } from '../saving/trackWriter';
import { countWrites, groupByPath, isFileUnchanged } from './scanDirectoryFiles';
import { readTracks, type ScanJob } from './ScanJob';
import { recordEntryFailure } from './ScanResult';

export interface FileSelection {
  directoryPath: string;
  /** Files of that directory. */
  trackFiles: readonly TrackFiles<SourceEntry>[];
  /** False creates tracks that can be played but are not listed. It never unlists a track. */
  isInLibrary: boolean;
}

/** Resolves with the cover above a disc directory that has none of its own. */
async function findParentCover(
  job: ScanJob,
  { directoryPath, trackFiles }: FileSelection,
): Promise<SourceEntry | null> {
  if (getDirectoryDiscNumber(directoryPath) === null || trackFiles.every(({ cover }) => cover))
    return null;
  const path = getParentPath(directoryPath);
  try {
    return (await listDirectoryContents(job.source, { path, documentId: null })).cover;
  } catch (error) {
    recordEntryFailure(job.result, path, error);
    return null;
  }
}

/** Saves a track for each selected file, and concludes nothing about other files. */
export async function scanSelectedFiles(
  job: ScanJob<ScannableSource>,
  selection: FileSelection,
): Promise<void> {
  const { sourceId } = job.source;
  const { directoryPath, isInLibrary } = selection;
  const tracksByPath = groupByPath(
    await selectDirectoryTracks(job.database, sourceId, directoryPath),
  );
  const findTrack = (path: string): TrackIdentity | undefined =>
    tracksByPath.get(path)?.find((track) => !track.isAbsentFromSource);

  const trackFiles = addFallbackCover(selection.trackFiles, await findParentCover(job, selection));
  const changedFiles = trackFiles.filter((files) => {
    const known = findTrack(files.audio.path);
    return !known || !isFileUnchanged(known, files) || (isInLibrary && !known.isInLibrary);
  });
  job.progress.totalCount = changedFiles.length;

  for (const batch of splitIntoChunks(changedFiles, SAVE_BATCH_SIZE)) {
    throwIfAborted(job.signal);
    const writes = (await readTracks(job, batch)).map((track) => {
      const known =
        findTrack(track.path) ??
        tracksByPath
          .get(track.path)
          ?.find((absent) => !absent.isOnlyCopy || absent.contentHash === track.contentHash);
      return { trackId: known?.id ?? null, track: { ...track, isInLibrary } };
    });
    await job.trackWriter.saveTracksByPath(sourceId, writes);
    countWrites(job.result, writes);
  }
}
