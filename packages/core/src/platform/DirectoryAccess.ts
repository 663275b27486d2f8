interface OpenedDirectory {
  /** The bookmark to store. It differs from the input when the OS renewed a stale one. */
  bookmark: string;
  displayName: string;
  /** A slash-separated canonical location. A nested directory's location extends its parent's. */
  location: string;
  rootDocumentId: string;
}

export interface DirectoryEntry {
  name: string;
  /** Opaque, and stable across launches. */
  documentId: string;
  isDirectory: boolean;
  /** True for an iCloud file whose content is not on the device. */
  isPlaceholder: boolean;
  size: number;
  modifiedAtMs: number;
}

/**
 * Read-only access to a directory that the user picked.
 *
 * Functions reject with `folder_access_revoked`, `file_not_found` or `file_io_failed`.
 */
export interface DirectoryAccess {
  openDirectory: (bookmark: string) => Promise<OpenedDirectory>;
  listDirectory: (bookmark: string, documentId: string) => Promise<DirectoryEntry[]>;
  /** `end` is exclusive and may exceed the file size. */
  readRange: (
    bookmark: string,
    documentId: string,
    start: number,
    end: number,
  ) => Promise<Uint8Array>;
  /** Resolves with a `file://` or `content://` URI, after downloading an iCloud placeholder. */
  getPlaybackUri: (bookmark: string, documentId: string) => Promise<string>;
}
