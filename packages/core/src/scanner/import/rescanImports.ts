import { v4 as createUuid } from 'uuid';
import { splitIntoChunks } from '../../database';
import { throwIfAborted } from '../../errors';
import { forEachInChunks, mapInChunks } from '../../scheduling';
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
  const sizesByPath = new Map<string, number>();
  await forEachInChunks(entries, (entry) => sizesByPath.set(getStoragePath(entry), entry.size));

  const knownPaths = new Set<string>();
  const returnedFiles: FileVersion[] = [];
  const deletedFiles: FileVersion[] = [];
  const outdatedFiles: FileVersion[] = [];
  await forEachInChunks(storedFiles, (file) => {
    const storagePath = getStoragePath(file);
    const isListed = sizesByPath.has(storagePath);
    knownPaths.add(storagePath);
    if (isListed && file.isAbsent) returnedFiles.push(file);
    if (!isListed && !file.isAbsent) deletedFiles.push(file);
    if (isListed && file.parserVersion < PARSER_VERSION) outdatedFiles.push(file);
  });
  await markFilesPresent(database, returnedFiles, true);
  job.result.missingCount = await markFilesAbsent(database, deletedFiles);

  const directoryPath = createUuid();
  const unknownFiles: ImportedLocation[] = [];
  await forEachInChunks(entries, (entry) => {
    if (!knownPaths.has(getStoragePath(entry)) && isAudioFileName(entry.name))
      unknownFiles.push({ ...entry, directoryPath, fileSize: entry.size });
  });
  const filesToRead = await mapInChunks([...unknownFiles, ...outdatedFiles], (file) =>
    createImportedFiles(file, sizesByPath.get(getStoredSheetPath(file)) ?? null),
  );
  for (const batch of splitIntoChunks(filesToRead, SAVE_BATCH_SIZE)) {
    throwIfAborted(job.signal);
    await job.saveFiles(await omitDeletedTracks(database, await job.readFiles(batch)));
  }
}
