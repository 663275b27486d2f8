import { recoverWith } from '../../errors';
import type { FileStorage, SqlDatabase } from '../../platform';
import { getStoragePath, type GetSource } from '../../sources';
import { computeContentHash } from '../../tags';
import { haveSameAudio, type FileIdentity, type StoredFile } from '../matching/FileIdentity';
import { selectMatchCandidates } from '../matching/matchRepository';

const COMPARED_BLOCK_BYTES = 256 * 1024;

export interface ImportDependencies {
  fileStorage: FileStorage;
  getSource: GetSource;
}

async function haveEqualBytes(
  getSource: GetSource,
  first: FileIdentity,
  second: FileIdentity,
): Promise<boolean> {
  for (let start = 0; start < first.fileSize; start += COMPARED_BLOCK_BYTES) {
    const end = Math.min(start + COMPARED_BLOCK_BYTES, first.fileSize);
    const hashBlock = async (file: FileIdentity): Promise<string> =>
      computeContentHash(await getSource(file.sourceId).readRange(file, start, end), end);
    if ((await hashBlock(first)) !== (await hashBlock(second))) return false;
  }
  return true;
}

/** Two different files can share a `contentHash`, so only their whole content proves a duplicate. */
async function isDuplicate(
  { fileStorage, getSource }: ImportDependencies,
  file: FileIdentity,
  stored: FileIdentity,
): Promise<boolean> {
  if (stored.sourceType === 'folder') {
    // A folder has no native hash. With an equal `audioKey`, one block shows that the file is there.
    const fileSize = haveSameAudio(file, stored)
      ? Math.min(file.fileSize, COMPARED_BLOCK_BYTES)
      : file.fileSize;
    return haveEqualBytes(getSource, { ...file, fileSize }, stored);
  }
  return (
    (await fileStorage.hashFile(getStoragePath(stored))) ===
    (await fileStorage.hashFile(getStoragePath(file)))
  );
}

/** Finds the picked `file` among the files on the phone. One that cannot be read does not count. */
export async function findDuplicate(
  database: SqlDatabase,
  dependencies: ImportDependencies,
  file: FileIdentity,
): Promise<StoredFile | null> {
  for (const stored of await selectMatchCandidates(database, [file])) {
    if (
      stored.contentHash !== file.contentHash ||
      stored.sourceType === 'webdav' ||
      stored.isAbsent
    )
      continue;
    if (await isDuplicate(dependencies, file, stored).catch(recoverWith(false))) return stored;
  }
  return null;
}
