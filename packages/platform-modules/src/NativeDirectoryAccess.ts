import { TurboModuleRegistry, type TurboModule } from 'react-native';

type OpenedDirectory = {
  bookmark: string;
  displayName: string;
  location: string;
  rootDocumentId: string;
};

type DirectoryEntry = {
  name: string;
  documentId: string;
  isDirectory: boolean;
  isPlaceholder: boolean;
  size: number;
  modifiedAtMs: number;
};

/**
 * Every function rejects with the `code` `folder_access_revoked`, `file_not_found` or
 * `file_io_failed`. A read resolves with Base64, and is shorter than `length` only at the file's end.
 */
export interface Spec extends TurboModule {
  openDirectory(bookmark: string): Promise<OpenedDirectory>;
  listDirectory(bookmark: string, documentId: string): Promise<DirectoryEntry[]>;
  readDocumentRange(
    bookmark: string,
    documentId: string,
    start: number,
    length: number,
  ): Promise<string>;
  /** Resolves with a `file://` or `content://` URI, after downloading an iCloud placeholder. */
  getDocumentUri(bookmark: string, documentId: string): Promise<string>;
  /** `uri` is a percent-encoded `file://` URI in the app's own storage. */
  readFileRange(uri: string, start: number, length: number): Promise<string>;
  /** Opens a `file://` or `content://` URI read-only. The caller must close the descriptor. */
  openFileDescriptor(uri: string): Promise<number>;
  /** Replaces `targetPath` atomically. Both are absolute paths in the app's own storage. */
  renameFile(sourcePath: string, targetPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DirectoryAccess');
