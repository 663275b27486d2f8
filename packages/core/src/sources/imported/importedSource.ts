import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { v4 as createUuid } from 'uuid';
import { IMPORTS_DIRECTORY, type FileStorage } from '../../platform';
import { mapInChunks } from '../../scheduling';
import { getBaseName, getExtension } from '../../text';
import {
  SOURCE_ROOT,
  type LibrarySource,
  type SourceEntry,
  type SourceLocation,
} from '../LibrarySource';

export const IMPORTED_SOURCE_ID = 'imported';

/** In hexadecimal, and with the id, this stays under the 255 bytes that a file name can have. */
const MAX_STORED_NAME_BYTES = 100;
const STORED_NAME = /_((?:[\da-f]{2})+)$/;

/**
 * Returns a unique ASCII name, so that two files named "01.flac" cannot collide. It contains the
 * picked name, which is the title of an untagged file that must be imported again.
 */
export function createStorageName(pickedName: string): string {
  const nameBytes = utf8fromStringLoose(getBaseName(pickedName)).subarray(0, MAX_STORED_NAME_BYTES);
  return `${createUuid()}_${toHex(nameBytes)}.${getExtension(pickedName)}`;
}

function getPickedName(storageName: string): string {
  const hexadecimalName = STORED_NAME.exec(getBaseName(storageName))?.[1];
  if (hexadecimalName === undefined) return storageName;
  return `${utf8toStringLoose(fromHex(hexadecimalName))}.${getExtension(storageName)}`;
}

/** Describes a file in app storage. `name` is the name that the user picked. */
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
    sourceId: IMPORTED_SOURCE_ID,
    async listDirectory() {
      const files = await fileStorage.listFiles(IMPORTS_DIRECTORY);
      return mapInChunks(files, ({ name, size }) =>
        createImportedEntry(getPickedName(name), `${IMPORTS_DIRECTORY}/${name}`, size),
      );
    },
    getParentLocation: () => SOURCE_ROOT,
    readRange: (file, start, end) => fileStorage.readRange(getStoragePath(file), start, end),
    getPlaybackUri: (file) => Promise.resolve(fileStorage.getUri(getStoragePath(file))),
  };
}
