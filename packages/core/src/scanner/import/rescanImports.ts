import { v4 as createUuid } from 'uuid';
import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import {
  createImportedEntry,
  getStoragePath,
  IMPORTED_SOURCE_ID,
  NO_IMAGES,
  SOURCE_ROOT,
  type TrackFiles,
} from '../../sources';
import { isAudioFileName } from '../../text';
import {
  markFilesAbsent,
  markFilesPresent,
  selectFileVersions,
  type FileVersion,
} from '../jobs/fileRepository';
import { SAVE_BATCH_SIZE, type ScanJob } from '../jobs/ScanJob';
import type { FileIdentity } from '../matching/FileIdentity';
import { PARSER_VERSION } from '../reading/ScannedFile';
import { omitDeletedTracks } from './omitDeletedTracks';
import { describeStoredSheet, getStoredSheetPath } from './storedSheets';

export type ImportedLocation = Pick<
  FileIdentity,
  'directoryPath' | 'path' | 'documentId' | 'fileSize' | 'modifiedAt'
>;

/** Describes a stored import for reading it again. See `describeStoredSheet` for `sheetSize`. */
export function createImportedFiles(file: ImportedLocation, sheetSize: number | null): TrackFiles {
  const { directoryPath, path, fileSize, modifiedAt } = file;
  const audio = { ...createImportedEntry(path, getStoragePath(file), fileSize), modifiedAt };
  const cueSheets = describeStoredSheet(file, sheetSize);
  return { directoryPath, audio, lyrics: null, cueSheets, images: NO_IMAGES };
}

/**
 * Verifies that each imported file exists, and rereads the outdated ones. A file without a row, as
 * after a partial restore, is imported again.
 */
export async function rescanImports(job: ScanJob): Promise<void> {
  const { database } = job;
  const storedFiles = await selectFileVersions(database, IMPORTED_SOURCE_ID);
  const entries = await job.source.listDirectory(SOURCE_ROOT);
  const sizesByPath = new Map(entries.map((entry) => [getStoragePath(entry), entry.size]));
  const knownPaths = new Set(storedFiles.map(getStoragePath));
  const isListed = (file: FileVersion): boolean => sizesByPath.has(getStoragePath(file));

  await markFilesPresent(
    database,
    storedFiles.filter((file) => file.isAbsent && isListed(file)),
    true,
  );
  job.result.missingCount = await markFilesAbsent(
    database,
    storedFiles.filter((file) => !file.isAbsent && !isListed(file)),
  );

  const directoryPath = createUuid();
  const filesToRead = [
    ...entries
      .filter((entry) => isAudioFileName(entry.name) && !knownPaths.has(getStoragePath(entry)))
      .map((entry) => ({ ...entry, directoryPath, fileSize: entry.size })),
    ...storedFiles.filter((file) => file.parserVersion < PARSER_VERSION && isListed(file)),
  ].map((file) => createImportedFiles(file, sizesByPath.get(getStoredSheetPath(file)) ?? null));
  for (const batch of splitIntoChunks(filesToRead, SAVE_BATCH_SIZE)) {
    throwIfAborted(job.signal);
    await job.saveFiles(await omitDeletedTracks(database, await job.readFiles(batch)));
  }
}
