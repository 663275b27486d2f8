import type { PickedFile } from './DocumentPicker';

export interface StoredFile {
  name: string;
  size: number;
}

export const IMPORTS_DIRECTORY = 'imports';
export const ARTWORK_DIRECTORY = 'artwork';
/** Excluded from OS backups. */
export const DOWNLOADS_DIRECTORY = 'downloads';
/** Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private storage. Every path is relative to its root, because the absolute path changes
 * between launches on iOS. Writing creates missing parent directories.
 *
 * Functions reject with `file_not_found`, `storage_full` or `file_io_failed`.
 */
export interface FileStorage {
  /** Returns a percent-encoded `file://` URI. */
  getUri: (path: string) => string;
  /** Resolves with an empty array when the directory does not exist. */
  listFiles: (directoryPath: string) => Promise<StoredFile[]>;
  /** Resolves with null when the file does not exist. */
  getFileSize: (path: string) => Promise<number | null>;
  /** `end` is exclusive and may exceed the file size. */
  readRange: (path: string, start: number, end: number) => Promise<Uint8Array>;
  /** Resolves with the hexadecimal SHA-256 of the whole file. */
  hashFile: (path: string) => Promise<string>;
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Call at most once per `file`, because iOS moves its source. Can leave a partial file. */
  importFile: (file: PickedFile, path: string) => Promise<void>;
  /** Writes a JPEG that fits `sizePx` square. Rejects with `artwork_unreadable` for a non-image. */
  writeThumbnail: (imagePath: string, thumbnailPath: string, sizePx: number) => Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>;
  getFreeBytes: () => Promise<number>;
}
