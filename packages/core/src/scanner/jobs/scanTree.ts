import pLimit from 'p-limit';
import { LinnetError, throwIfAborted } from '../../errors';
import {
  addFallbackCover,
  getDirectoryDiscNumber,
  listDirectoryContents,
  type DirectoryContents,
  type ScannableSource,
  type SourceEntry,
  type SourceLocation,
} from '../../sources';
import { getParentPath, isPathWithin } from '../../text';
import { relinkMovedTracks } from '../matching/relinkMovedTracks';
import type { TrackIdentity } from '../reading/ScannedTrack';
import { selectDirectoryPaths, selectDirectoryTracks } from '../saving/scanRepository';
import { countWrites, scanDirectoryFiles, type PendingMatches } from './scanDirectoryFiles';
import { SCAN_CONCURRENCY, type ScanJob } from './ScanJob';
import { recordEntryFailure } from './ScanResult';

const MAX_DIRECTORY_DEPTH = 64;

/** Scans `root` and its descendants. An interrupted scan relinks nothing and marks nothing missing. */
export async function scanTree(job: ScanJob<ScannableSource>, root: SourceLocation): Promise<void> {
  const { database, source, trackWriter, result } = job;
  const limitDirectories = pLimit(SCAN_CONCURRENCY);
  const pendingByDirectory = new Map<string, PendingMatches>();
  const coversByDirectory = new Map<string, SourceEntry | null>();
  const unlistedPaths: string[] = [];

  async function listFiles(
    directory: SourceLocation,
    depth: number,
  ): Promise<DirectoryContents | null> {
    throwIfAborted(job.signal);
    try {
      if (depth > MAX_DIRECTORY_DEPTH)
        throw new LinnetError(
          'directory_too_deep',
          `depth ${depth} exceeds ${MAX_DIRECTORY_DEPTH}`,
        );
      return await listDirectoryContents(source, directory);
    } catch (error) {
      if (directory === root) throw error;
      recordEntryFailure(result, directory.path, error);
      unlistedPaths.push(directory.path);
      return null;
    }
  }

  function getParentCover(directoryPath: string): SourceEntry | null {
    if (getDirectoryDiscNumber(directoryPath) === null) return null;
    return coversByDirectory.get(getParentPath(directoryPath)) ?? null;
  }

  /** Resolves with the subdirectories of `directory`. */
  async function scanDirectory(
    directory: SourceLocation,
    depth: number,
  ): Promise<SourceLocation[]> {
    const contents = await job.limitRequests(listFiles, directory, depth);
    if (!contents) return [];
    for (const file of contents.unsupportedFiles) result.unsupportedPaths.push(file.path);
    coversByDirectory.set(directory.path, contents.cover);
    const trackFiles = addFallbackCover(contents.trackFiles, getParentCover(directory.path));
    pendingByDirectory.set(
      directory.path,
      await scanDirectoryFiles(job, directory.path, trackFiles),
    );
    return contents.directories;
  }

  async function scanSubtree(directory: SourceLocation, depth: number): Promise<void> {
    try {
      const subdirectories = await limitDirectories(scanDirectory, directory, depth);
      await Promise.all(subdirectories.map((subdirectory) => scanSubtree(subdirectory, depth + 1)));
    } catch (error) {
      job.stopWithError(error);
    }
  }

  async function selectTracksOfDeletedDirectories(): Promise<TrackIdentity[]> {
    const deletedPaths = (await selectDirectoryPaths(database, source.sourceId)).filter(
      (path) =>
        isPathWithin(path, root.path) &&
        !pendingByDirectory.has(path) &&
        !unlistedPaths.some((unlistedPath) => isPathWithin(path, unlistedPath)),
    );
    const tracks: TrackIdentity[] = [];
    for (const path of deletedPaths) {
      for (const track of await selectDirectoryTracks(database, source.sourceId, path))
        tracks.push(track);
    }
    return tracks;
  }

  await scanSubtree(root, 0);
  throwIfAborted(job.signal);

  const pending = [...pendingByDirectory.values()];
  const { writes, unmatchedTracks } = await relinkMovedTracks(
    pending.flatMap(({ files }) => files),
    [...pending.flatMap(({ tracks }) => tracks), ...(await selectTracksOfDeletedDirectories())],
  );
  await trackWriter.saveTracks(writes);
  countWrites(result, writes);

  const missingIds = unmatchedTracks
    .filter((track) => !track.isAbsentFromSource)
    .map((track) => track.id);
  await trackWriter.setMissing(missingIds, true);
  const mergedIds = await trackWriter.mergeMissingTracks();
  result.missingCount = missingIds.filter((trackId) => !mergedIds.has(trackId)).length;
}
