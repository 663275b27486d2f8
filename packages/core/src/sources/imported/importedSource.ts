import { IMPORTS_DIRECTORY, type FileStorage } from '../../platform';
import type { LibrarySource, SourceEntry, SourceLocation } from '../LibrarySource';

/**
 * Describes a file in app storage. `name` is the name that the user picked, and `storagePath` is
 * generated, so that two files named "01.flac" cannot collide.
 */
export function createImportedEntry(name: string, storagePath: string, size: number): SourceEntry {
  return {
    name,
    path: name,
    documentId: storagePath,
    size,
    isDirectory: false,
    isPlaceholder: false,
    modifiedAt: new Date().toISOString(),
  };
}

export function getStoragePath(file: SourceLocation): string {
  return file.documentId ?? `${IMPORTS_DIRECTORY}/${file.path}`;
}

export function createImportedSource(fileStorage: FileStorage): LibrarySource {
  return {
    sourceType: 'imported',
    sourceId: null,
    async listDirectory() {
      const files = await fileStorage.listFiles(IMPORTS_DIRECTORY);
      return files.map(({ name, size }) =>
        createImportedEntry(name, `${IMPORTS_DIRECTORY}/${name}`, size),
      );
    },
    readRange: (file, start, end) => fileStorage.readRange(getStoragePath(file), start, end),
    getPlaybackUri: (file) => Promise.resolve(fileStorage.getUri(getStoragePath(file))),
  };
}
