import {
  ARTWORK_DIRECTORY,
  DOWNLOADS_DIRECTORY,
  IMPORTS_DIRECTORY,
  type FileStorage,
} from '../platform';

interface StorageUsage {
  importedBytes: number;
  downloadedBytes: number;
  artworkBytes: number;
  freeBytes: number;
}

export async function measureStorageUsage(fileStorage: FileStorage): Promise<StorageUsage> {
  async function measureDirectory(directoryPath: string): Promise<number> {
    return (await fileStorage.listFiles(directoryPath)).reduce((sum, file) => sum + file.size, 0);
  }
  const [importedBytes, downloadedBytes, artworkBytes, freeBytes] = await Promise.all([
    measureDirectory(IMPORTS_DIRECTORY),
    measureDirectory(DOWNLOADS_DIRECTORY),
    measureDirectory(ARTWORK_DIRECTORY),
    fileStorage.getFreeBytes(),
  ]);
  return { importedBytes, downloadedBytes, artworkBytes, freeBytes };
}
