import type { CoreContext } from '../../context';
import {
  ARTWORK_DIRECTORY,
  DOWNLOADS_DIRECTORY,
  IMPORTS_DIRECTORY,
  type StoredFile,
} from '../../platform';
import { getCopyId } from './copyPaths';
import { selectCopies } from './copyRepository';

export interface StorageUsage {
  importedBytes: number;
  downloadedBytes: number;
  cachedBytes: number;
  artworkBytes: number;
  freeBytes: number;
}

function sumSizes(files: readonly StoredFile[]): number {
  return files.reduce((sum, { size }) => sum + size, 0);
}

/** Measures the files themselves, so partial files count too. */
export async function measureStorageUsage({
  database,
  services: { fileStorage },
}: CoreContext): Promise<StorageUsage> {
  const [importedFiles, copyFiles, artworkFiles, freeBytes, cachedCopies] = await Promise.all([
    fileStorage.listFiles(IMPORTS_DIRECTORY),
    fileStorage.listFiles(DOWNLOADS_DIRECTORY),
    fileStorage.listFiles(ARTWORK_DIRECTORY),
    fileStorage.getFreeBytes(),
    selectCopies(database, { sql: "kind = 'cache'" }),
  ]);
  const cachedIds = new Set(cachedCopies.map(({ id }) => id));
  const cachedBytes = sumSizes(copyFiles.filter(({ name }) => cachedIds.has(getCopyId(name))));
  return {
    importedBytes: sumSizes(importedFiles),
    downloadedBytes: sumSizes(copyFiles) - cachedBytes,
    cachedBytes,
    artworkBytes: sumSizes(artworkFiles),
    freeBytes,
  };
}
