import pLimit from 'p-limit';
import { LinnetError, throwIfAborted } from '../../errors';
import {
  inheritImages,
  listDeletedDirectoriesAsEmpty,
  listDirectoryContents,
  type DirectoryContents,
  type DirectoryImages,
  type SourceEntry,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { isPathWithin } from '../../text';
import { scanPlaylistFiles } from '../playlistFiles/scanPlaylistFiles';
import { createFileReconciler } from './fileReconciler';
import { insertUnreadFiles, selectDirectoryPaths } from './fileRepository';
import { SCAN_CONCURRENCY, type ScanJob } from './ScanJob';
import { recordEntryFailure } from './ScanResult';

const MAX_DIRECTORY_DEPTH = 64;

/**
 * Scans `root` and its descendants. Listing runs ahead of reading, so the total is known early. An
 * interrupted scan relinks nothing and marks nothing missing.
 */
export async function scanTree(job: ScanJob, root: SourceLocation): Promise<void> {
  const { database, source, result } = job;
  const reconciler = createFileReconciler(job);
  const limitListings = pLimit(SCAN_CONCURRENCY);
  const limitDirectoryReads = pLimit(SCAN_CONCURRENCY);
  const directoryReads: Promise<void>[] = [];
  const listedPaths = new Set<string>();
  const failedPaths: string[] = [];
  const playlistFiles: SourceEntry[] = [];
  let totalCount = 0;

  async function listContents(
    directory: SourceLocation,
    depth: number,
  ): Promise<DirectoryContents | null> {
    throwIfAborted(job.signal);
    if (directory === root)
      return listDirectoryContents(listDeletedDirectoriesAsEmpty(source), root);
    try {
      if (depth > MAX_DIRECTORY_DEPTH)
        throw new LinnetError(
          'directory_too_deep',
          `depth ${depth} exceeds ${MAX_DIRECTORY_DEPTH}`,
        );
      return await listDirectoryContents(source, directory);
    } catch (error) {
      recordEntryFailure(result, directory.path, error);
      failedPaths.push(directory.path);
      return null;
    }
  }

  async function startReading(directoryPath: string, trackFiles: TrackFiles[]): Promise<void> {
    listedPaths.add(directoryPath);
    const { filesToRead, newFiles } = await reconciler.addListing(directoryPath, trackFiles, {
      isComplete: true,
      isInLibrary: true,
    });
    await insertUnreadFiles(database, source.sourceId, newFiles);
    totalCount += filesToRead.length;
    directoryReads.push(
      limitDirectoryReads(reconciler.readFiles, filesToRead, true).catch(job.stopWithError),
    );
  }

  /** `ancestorImages` has one element per ancestor, starting with the parent. */
  async function listSubtree(
    directory: SourceLocation,
    ancestorImages: DirectoryImages[],
  ): Promise<void> {
    const contents = await limitListings(async () => {
      const listing = await job.limitRequests(listContents, directory, ancestorImages.length);
      if (listing)
        await startReading(directory.path, inheritImages(listing.trackFiles, ancestorImages));
      return listing;
    }).catch(job.stopWithError);
    if (!contents) return;

    for (const file of contents.unsupportedFiles) result.unsupportedPaths.push(file.path);
    for (const file of contents.playlistFiles) playlistFiles.push(file);
    const images = [contents.images, ...ancestorImages];
    await Promise.all(contents.directories.map((child) => listSubtree(child, images)));
  }

  function isCoveredByScan(path: string): boolean {
    return (
      isPathWithin(path, root.path) &&
      !failedPaths.some((failedPath) => isPathWithin(path, failedPath))
    );
  }

  await listSubtree(root, []);
  if (!job.signal.aborted) job.reportTotalCount(totalCount);
  await Promise.all(directoryReads);
  throwIfAborted(job.signal);

  const storedPaths = await selectDirectoryPaths(database, source.sourceId);
  for (const path of storedPaths.filter((path) => isCoveredByScan(path) && !listedPaths.has(path)))
    await reconciler.addListing(path, [], { isComplete: true, isInLibrary: true });
  await reconciler.finish();
  await scanPlaylistFiles(job, playlistFiles, isCoveredByScan);
}
