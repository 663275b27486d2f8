import { throwIfAborted } from '../../errors';
import {
  addDiscCover,
  groupByParent,
  listDeletedDirectoriesAsEmpty,
  listDirectoryContents,
  type SourceLocation,
  type TrackFiles,
} from '../../sources';
import { createFileReconciler } from './fileReconciler';
import type { ScanJob } from './ScanJob';

export interface FileSelection {
  directoryPath: string;
  /** Files of that directory. */
  trackFiles: readonly TrackFiles[];
  /** False creates tracks that can be played but are not listed. It never unlists a track. */
  isInLibrary: boolean;
}

/** Saves a track for each selected file. */
export async function scanSelectedFiles(
  job: ScanJob,
  { directoryPath, trackFiles, isInLibrary }: FileSelection,
): Promise<void> {
  const reconciler = createFileReconciler(job);
  const { filesToRead } = await reconciler.addListing(
    directoryPath,
    await addDiscCover(job.source, trackFiles),
    { isComplete: false, isInLibrary },
  );
  job.reportTotalCount(filesToRead.length);
  await reconciler.readFiles(filesToRead, isInLibrary);
  await reconciler.finishSaving();
}

/** Looks for stored files at their paths again. It restores and rereads those that it finds. */
export async function recheckFiles(
  job: ScanJob,
  storedFiles: readonly SourceLocation[],
): Promise<void> {
  const source = listDeletedDirectoriesAsEmpty(job.source);
  for (const { directory, files } of groupByParent(source, storedFiles)) {
    throwIfAborted(job.signal);
    const paths = new Set(files.map(({ path }) => path));
    const { trackFiles } = await listDirectoryContents(source, directory);
    await scanSelectedFiles(job, {
      directoryPath: directory.path,
      trackFiles: trackFiles.filter(({ audio }) => paths.has(audio.path)),
      isInLibrary: false,
    });
  }
}
