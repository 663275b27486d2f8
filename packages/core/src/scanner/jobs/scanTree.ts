import pLimit from 'p-limit';
import { LinnetError, throwIfAborted } from '../../errors';
import {
  inheritImages,
  listDeletedDirectoriesAsEmpty,
  listDirectoryContents,
  type DirectoryContents,
  type SourceEntry,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { getExtension, isPathWithin } from '../../text';
import { scanPlaylistFiles } from '../playlistFiles/scanPlaylistFiles';
import { createFileReconciler } from './fileReconciler';
import { insertUnreadFiles, selectDirectoryPaths, unlistUnreadFiles } from './fileRepository';
import { computeListingSignature, identifyBlockedFileTypes } from './listingChecks';
import { createReadQueue } from './readQueue';
import type { ScanJob } from './ScanJob';
import { recordEntryFailure } from './ScanResult';
import { isDirectoryUnchanged, selectVersionSnapshot } from './versionSnapshot';

const MAX_DIRECTORY_DEPTH = 64;
const LISTING_CONCURRENCY = 12;

interface Listing extends DirectoryContents {
  signature: string | null;
}
type Ancestor = Pick<Listing, 'images' | 'signature'>;

/**
 * Scans `root` and its descendants. Listing runs ahead of reading, so every directory can be browsed
 * early. An interrupted scan relinks nothing and marks nothing missing.
 */
export async function scanTree(job: ScanJob, root: SourceLocation): Promise<void> {
  const { database, source, result } = job;
  const reconciler = createFileReconciler(job);
  const snapshot = job.verifiesContent
    ? null
    : await selectVersionSnapshot(database, source.sourceId, root.path);
  const limitListings = pLimit(LISTING_CONCURRENCY);
  const readQueue = createReadQueue(job, (trackFiles) => reconciler.readFiles(trackFiles, true));
  const listedPaths = new Set<string>();
  const failedPaths: string[] = [];
  const playlistFiles: SourceEntry[] = [];
  const listedCountsByExtension = new Map<string, number>();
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
      recordEntryFailure(result, directory.path, error, { isDirectory: true });
      failedPaths.push(directory.path);
      return null;
    }
  }

  async function addListing(directoryPath: string, trackFiles: TrackFiles[]): Promise<void> {
    listedPaths.add(directoryPath);
    for (const extension of trackFiles.map(({ audio }) => getExtension(audio.name)))
      listedCountsByExtension.set(extension, (listedCountsByExtension.get(extension) ?? 0) + 1);
    if (snapshot && (await isDirectoryUnchanged(snapshot, directoryPath, trackFiles))) {
      reconciler.addUnchangedListing(directoryPath, trackFiles);
      return;
    }
    const { filesToRead, newFiles } = await reconciler.addListing(directoryPath, trackFiles, {
      isComplete: true,
      isInLibrary: true,
    });
    await insertUnreadFiles(database, source.sourceId, newFiles);
    totalCount += filesToRead.length;
    readQueue.addFiles(directoryPath, filesToRead);
  }

  /** Resolves with null for a directory that failed or is a link loop. */
  async function scanDirectory(
    directory: SourceLocation,
    ancestors: Ancestor[],
  ): Promise<Listing | null> {
    const contents = await listContents(directory, ancestors.length);
    if (!contents) return null;
    const signature = computeListingSignature(contents);
    if (signature !== null && ancestors.some((ancestor) => ancestor.signature === signature))
      return null;
    const ancestorImages = ancestors.map(({ images }) => images);
    await addListing(directory.path, inheritImages(contents.trackFiles, ancestorImages));
    return { ...contents, signature };
  }

  /** `ancestors` starts with the parent. */
  async function listSubtree(directory: SourceLocation, ancestors: Ancestor[]): Promise<void> {
    const listing = await limitListings(scanDirectory, directory, ancestors).catch(
      job.stopWithError,
    );
    if (!listing) return;
    const { directories, images, signature, unsupportedFiles } = listing;
    for (const file of unsupportedFiles) result.unsupportedPaths.push(file.path);
    for (const file of listing.playlistFiles) playlistFiles.push(file);
    await Promise.all(
      directories.map((child) => listSubtree(child, [{ images, signature }, ...ancestors])),
    );
  }

  function isCoveredByScan(path: string): boolean {
    return (
      isPathWithin(path, root.path) &&
      !failedPaths.some((failedPath) => isPathWithin(path, failedPath))
    );
  }

  await listSubtree(root, []);
  if (!job.signal.aborted) job.reportTotalCount(totalCount);
  await readQueue.drainQueue();
  if (source.sourceType === 'webdav')
    result.failures = identifyBlockedFileTypes(result.failures, listedCountsByExtension);
  throwIfAborted(job.signal);

  const storedPaths = await selectDirectoryPaths(database, source.sourceId);
  for (const path of storedPaths.filter((path) => isCoveredByScan(path) && !listedPaths.has(path)))
    await addListing(path, []);
  await reconciler.finishSaving();
  if (totalCount > 0) await unlistUnreadFiles(database, source.sourceId, root.path);
  await scanPlaylistFiles(job, playlistFiles, isCoveredByScan);
}
