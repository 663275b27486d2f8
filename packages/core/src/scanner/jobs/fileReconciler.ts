import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import { forEachInChunks, groupByKey } from '../../scheduling';
import {
  addDiscCover,
  groupByParent,
  listDeletedDirectoriesAsEmpty,
  listDirectoryContents,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { refreshDerivedRowsDuringScan } from '../grouping/refreshDerivedRows';
import { selectMatchCandidates, type MatchCandidate } from '../matching/matchRepository';
import type { ScannedFile } from '../reading/ScannedFile';
import { classifyReadFiles } from './classifyReadFiles';
import { compareListing, type ListingChanges } from './compareListing';
import {
  markFilesAbsent,
  markFilesPresent,
  selectFileVersions,
  type FileVersion,
} from './fileRepository';
import { planSaveBatches } from './planSaveBatches';
import { SAVE_BATCH_SIZE, type ScanJob } from './ScanJob';
import { recordEntryFailure } from './ScanResult';

/** Bounds the files that are read only to learn where a replaced file went. */
const MAX_NEIGHBOR_COUNT = 100;

/** Turns a job's listings into saved files. Trees, selections and rechecks all use it. */
export interface FileReconciler {
  /**
   * Compares files of one directory with their rows, restores the unchanged ones, and resolves with
   * what differs. Only `isComplete` listings show that other files are gone.
   */
  addListing: (
    directoryPath: string,
    trackFiles: readonly TrackFiles[],
    options: { isComplete: boolean; isInLibrary: boolean },
  ) => Promise<Pick<ListingChanges, 'filesToRead' | 'newFiles'>>;
  /** Records a complete listing that is known to equal the directory's rows. */
  addUnchangedListing: (directoryPath: string, trackFiles: readonly TrackFiles[]) => void;
  /** Reads the files. It saves each one at once, unless its match depends on other files. */
  readFiles: (trackFiles: readonly TrackFiles[], isInLibrary: boolean) => Promise<void>;
  /** Saves the remaining files, then marks the omitted ones as absent. */
  finishSaving: () => Promise<void>;
}

export function createFileReconciler(job: ScanJob): FileReconciler {
  const { database, source, result } = job;
  const { sourceId } = source;
  const listedDirectories = new Set<string>();
  /** Paths that are known to hold their stored file. */
  const confirmedPaths = new Set<string>();
  /** Unread files that a scan has listed. They are in the library, whichever job reads them. */
  const unreadLibraryPaths = new Set<string>();
  const omittedFiles: FileVersion[] = [];
  const deferredFilesByPath = new Map<string, ScannedFile[]>();
  const listDeferredFiles = (): ScannedFile[] => [...deferredFilesByPath.values()].flat();

  const addListing: FileReconciler['addListing'] = async (
    directoryPath,
    trackFiles,
    { isComplete, isInLibrary },
  ) => {
    const storedFiles = await selectFileVersions(database, sourceId, directoryPath);
    for (const stored of storedFiles)
      if (stored.isUnread && stored.isInLibrary) unreadLibraryPaths.add(stored.path);
    const changes = await compareListing(trackFiles, storedFiles, job);
    const isAdded = (stored: FileVersion): boolean => isInLibrary && !stored.isInLibrary;
    const restoredFiles = changes.unchangedFiles.filter(
      (stored) => stored.isAbsent || isAdded(stored),
    );
    if (restoredFiles.length > 0) await markFilesPresent(database, restoredFiles, isInLibrary);
    result.addedCount += restoredFiles.filter(isAdded).length;

    for (const { path } of changes.unchangedFiles) confirmedPaths.add(path);
    if (isComplete) {
      listedDirectories.add(directoryPath);
      for (const file of changes.omittedFiles) omittedFiles.push(file);
    }
    return changes;
  };

  function addUnchangedListing(directoryPath: string, trackFiles: readonly TrackFiles[]): void {
    listedDirectories.add(directoryPath);
    for (const { audio } of trackFiles) confirmedPaths.add(audio.path);
  }

  async function saveOrDefer(files: readonly ScannedFile[]): Promise<void> {
    const candidates = (await selectMatchCandidates(database, files)).filter(
      (stored) =>
        stored.sourceId !== sourceId || stored.isAbsent || !confirmedPaths.has(stored.path),
    );
    const { savedFiles, certainFiles, uncertainFiles } = classifyReadFiles(files, candidates);
    for (const { path } of savedFiles) confirmedPaths.add(path);
    for (const [path, tracks] of groupByKey(uncertainFiles, (file) => file.path))
      deferredFilesByPath.set(path, tracks);
    await job.saveFiles(certainFiles);
    for (const { path } of certainFiles) confirmedPaths.add(path);
  }

  async function readFiles(trackFiles: readonly TrackFiles[], isInLibrary: boolean): Promise<void> {
    for (const batch of splitIntoChunks(trackFiles, SAVE_BATCH_SIZE)) {
      throwIfAborted(job.signal);
      const tracks = (await job.readFiles(batch)).map((file) => ({
        ...file,
        isInLibrary: isInLibrary || unreadLibraryPaths.has(file.path),
      }));
      // Images give more tracks than one save should hold.
      const groups = tracks.length > SAVE_BATCH_SIZE ? await planSaveBatches(tracks, []) : [tracks];
      for (const group of groups) await saveOrDefer(group);
      await refreshDerivedRowsDuringScan(database);
    }
  }

  /** Learns whether `candidates`, of one directory outside the job's scope, are still there. */
  async function inspectDirectory(
    directory: SourceLocation,
    candidates: readonly MatchCandidate[],
  ): Promise<void> {
    listedDirectories.add(directory.path);
    const contents = await listDirectoryContents(listDeletedDirectoriesAsEmpty(source), directory);
    const { filesToRead } = await addListing(directory.path, contents.trackFiles, {
      isComplete: true,
      isInLibrary: false,
    });

    const candidatesByPath = new Map(candidates.map((stored) => [stored.path, stored]));
    const mayHaveOtherAudio = ({ audio }: TrackFiles): boolean => {
      const stored = candidatesByPath.get(audio.path);
      if (!stored) return false;
      const hasChanged = stored.fileSize !== audio.size || stored.modifiedAt !== audio.modifiedAt;
      return hasChanged && deferredFilesByPath.get(audio.path)?.[0]?.audioKey !== stored.audioKey;
    };
    const replacedFiles = filesToRead.filter(mayHaveOtherAudio);
    if (replacedFiles.length === 0) return;

    const unreadFiles = [
      ...new Set([...replacedFiles, ...filesToRead.slice(0, MAX_NEIGHBOR_COUNT)]),
    ].filter(({ audio }) => !deferredFilesByPath.has(audio.path));
    await readFiles(await addDiscCover(source, unreadFiles), false);
  }

  /** An inspection can defer more files, whose candidates are then inspected too. */
  async function inspectCandidates(): Promise<MatchCandidate[]> {
    const deferredCount = deferredFilesByPath.size;
    const candidates = await selectMatchCandidates(database, listDeferredFiles());
    const unlistedFiles = candidates.filter(
      (stored) =>
        stored.sourceId === sourceId &&
        !stored.isAbsent &&
        !listedDirectories.has(stored.directoryPath),
    );
    for (const { directory, files } of groupByParent(source, unlistedFiles)) {
      await inspectDirectory(directory, files).catch((error: unknown) =>
        recordEntryFailure(result, directory.path, error),
      );
    }
    return deferredFilesByPath.size > deferredCount ? inspectCandidates() : candidates;
  }

  async function finishSaving(): Promise<void> {
    throwIfAborted(job.signal);
    const candidates = await inspectCandidates();
    throwIfAborted(job.signal);

    const omittedPaths = new Set<string>();
    await forEachInChunks(omittedFiles, ({ path }) => omittedPaths.add(path));
    for (const batch of await planSaveBatches(listDeferredFiles(), candidates))
      await job.saveFiles(batch, omittedPaths);
    result.missingCount = await markFilesAbsent(database, omittedFiles);
  }

  return { addListing, addUnchangedListing, readFiles, finishSaving };
}
