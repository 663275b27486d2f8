import { forEachInChunks, groupByKey } from '../../scheduling';
import type { TrackFiles } from '../../sources';
import { PARSER_VERSION } from '../reading/ScannedFile';
import { hasSidecarSignature } from '../reading/sidecarSignature';
import type { FileVersion } from './fileRepository';

export interface ListingChanges {
  /** Listed files that must be read: new, changed and unread ones. */
  filesToRead: TrackFiles[];
  /** Those of `filesToRead` that have no present row. */
  newFiles: TrackFiles[];
  /** Stored files that the listing shows unchanged. They can have been absent. */
  unchangedFiles: FileVersion[];
  /** Present stored files that the listing does not contain. */
  omittedFiles: FileVersion[];
}

export interface ComparisonOptions {
  /** See `ScanOptions.verifiesContent`. */
  verifiesContent: boolean;
  /** False leaves a file that an older parser read as it is, which saves mobile data. */
  rereadsOutdatedFiles: boolean;
}

function isFileUnchanged(
  stored: FileVersion,
  files: TrackFiles,
  options: ComparisonOptions,
): boolean {
  const { size, modifiedAt, documentId, isPlaceholder } = files.audio;
  if (stored.isUnread) return false;
  if (isPlaceholder) return true;

  const hasSameVersion =
    stored.fileSize === size &&
    stored.modifiedAt === modifiedAt &&
    stored.documentId === documentId;
  if (options.verifiesContent || !hasSameVersion) return false;
  if (stored.parserVersion < PARSER_VERSION) return !options.rereadsOutdatedFiles;
  return hasSidecarSignature(files, stored.sidecarSignature);
}

/** Compares the listed `trackFiles` of one directory with its `storedFiles`. */
export async function compareListing(
  trackFiles: readonly TrackFiles[],
  storedFiles: readonly FileVersion[],
  options: ComparisonOptions,
): Promise<ListingChanges> {
  const unlistedFiles = groupByKey(storedFiles, ({ path }) => path);
  const filesToRead: TrackFiles[] = [];
  const newFiles: TrackFiles[] = [];
  const unchangedFiles: FileVersion[] = [];

  await forEachInChunks(trackFiles, (files) => {
    const filesAtPath = unlistedFiles.get(files.audio.path) ?? [];
    unlistedFiles.delete(files.audio.path);
    const presentFile = filesAtPath.find(({ isAbsent }) => !isAbsent);
    const unchangedFile = (presentFile ? [presentFile] : filesAtPath).find((stored) =>
      isFileUnchanged(stored, files, options),
    );
    if (unchangedFile) unchangedFiles.push(unchangedFile);
    else filesToRead.push(files);
    if (!unchangedFile && !presentFile) newFiles.push(files);
  });

  const omittedFiles = [...unlistedFiles.values()].flat().filter(({ isAbsent }) => !isAbsent);
  return { filesToRead, newFiles, unchangedFiles, omittedFiles };
}
