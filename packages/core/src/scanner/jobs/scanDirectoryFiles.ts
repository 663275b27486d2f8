import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import { forEachInChunks } from '../../scheduling';
import type { ScannableSource, SourceEntry, TrackFiles } from '../../sources';
import type { ScannedTrack, TrackIdentity, TrackWrite } from '../reading/ScannedTrack';
import { getSidecarSignature } from '../reading/trackReader';
import { selectDirectoryTracks, selectKnownHashes } from '../saving/scanRepository';
import { SAVE_BATCH_SIZE } from '../saving/trackWriter';
import { readTracks, type ScanJob } from './ScanJob';
import type { ScanResult } from './ScanResult';

/** Files and tracks that cannot be matched before the whole source has been listed. */
export interface PendingMatches {
  files: ScannedTrack[];
  tracks: TrackIdentity[];
}

export function countWrites(result: ScanResult, writes: readonly TrackWrite[]): void {
  const addedCount = writes.filter((write) => write.trackId === null).length;
  result.addedCount += addedCount;
  result.updatedCount += writes.length - addedCount;
}

type FileVersion = Pick<
  ScannedTrack,
  'fileSize' | 'modifiedAt' | 'documentId' | 'sidecarSignature'
>;

function hasSameVersion(track: TrackIdentity, file: FileVersion): boolean {
  return (
    !track.isAbsentFromSource &&
    track.fileSize === file.fileSize &&
    track.modifiedAt === file.modifiedAt &&
    track.documentId === file.documentId &&
    track.sidecarSignature === file.sidecarSignature
  );
}

export function isFileUnchanged(track: TrackIdentity, files: TrackFiles<SourceEntry>): boolean {
  const { size: fileSize, modifiedAt, documentId } = files.audio;
  return hasSameVersion(track, {
    fileSize,
    modifiedAt,
    documentId,
    sidecarSignature: getSidecarSignature(files),
  });
}

function canSkipFile(job: ScanJob, track: TrackIdentity, files: TrackFiles<SourceEntry>): boolean {
  if (files.audio.isPlaceholder) return true;
  return !job.verifiesContent && track.isInLibrary && isFileUnchanged(track, files);
}

export function groupByPath(tracks: readonly TrackIdentity[]): Map<string, TrackIdentity[]> {
  const tracksByPath = new Map<string, TrackIdentity[]>();
  for (const track of tracks)
    tracksByPath.set(track.path, [...(tracksByPath.get(track.path) ?? []), track]);
  return tracksByPath;
}

/** Saves the new and changed files of one directory whose identity is certain. */
export async function scanDirectoryFiles(
  job: ScanJob<ScannableSource>,
  directoryPath: string,
  trackFiles: readonly TrackFiles<SourceEntry>[],
): Promise<PendingMatches> {
  const { database, source, trackWriter } = job;
  const knownTracks = await selectDirectoryTracks(database, source.sourceId, directoryPath);
  const tracksByPath = groupByPath(knownTracks);
  const pendingTracks = new Set(knownTracks);
  const pendingFiles: ScannedTrack[] = [];

  /** Finds a track at `path` that satisfies `isMatch`, and removes it from `pendingTracks`. */
  function matchTrack(
    path: string,
    isMatch: (track: TrackIdentity) => boolean,
  ): TrackIdentity | undefined {
    const track = tracksByPath.get(path)?.find(isMatch);
    if (track) pendingTracks.delete(track);
    return track;
  }

  async function selectChangedFiles(): Promise<TrackFiles<SourceEntry>[]> {
    const changedFiles: TrackFiles<SourceEntry>[] = [];
    const restoredTrackIds: string[] = [];
    await forEachInChunks(trackFiles, (files) => {
      const track = matchTrack(files.audio.path, (known) => canSkipFile(job, known, files));
      if (!track) changedFiles.push(files);
      else if (track.isAbsentFromSource) restoredTrackIds.push(track.id);
    });
    await trackWriter.setMissing(restoredTrackIds, false);
    return changedFiles;
  }

  async function scanBatch(batch: TrackFiles<SourceEntry>[]): Promise<void> {
    const tracks = await readTracks(job, batch);
    const knownHashes = await selectKnownHashes(
      database,
      source.sourceId,
      tracks.map((track) => track.contentHash),
    );
    const writes: TrackWrite[] = [];
    for (const track of tracks) {
      const sameTrack = matchTrack(track.path, (known) => known.contentHash === track.contentHash);
      if (sameTrack?.isInLibrary && hasSameVersion(sameTrack, track)) continue;
      if (sameTrack) writes.push({ trackId: sameTrack.id, track });
      else if (tracksByPath.has(track.path) || knownHashes.has(track.contentHash))
        pendingFiles.push(track);
      else writes.push({ trackId: null, track });
    }
    // A file that is listed but unreadable is not missing.
    for (const { audio } of batch) {
      if (!tracks.some((track) => track.path === audio.path))
        matchTrack(audio.path, (known) => !known.isAbsentFromSource);
    }
    await trackWriter.saveTracksByPath(source.sourceId, writes);
    countWrites(job.result, writes);
  }

  const changedFiles = await selectChangedFiles();
  job.progress.totalCount += changedFiles.length;
  for (const batch of splitIntoChunks(changedFiles, SAVE_BATCH_SIZE)) {
    throwIfAborted(job.signal);
    await scanBatch(batch);
  }
  return { files: pendingFiles, tracks: [...pendingTracks] };
}
