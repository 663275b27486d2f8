export interface PickedFile {
  name: string;
  /** Valid only as input to `FileStorage.importFile`. */
  uri: string;
  size: number | null;
}

export interface PickedDirectory {
  /** Persistent permission to read the directory; input to `DirectoryAccess`. */
  bookmark: string;
}

export interface TextFile {
  /** The suggested name, with its extension. Characters that a file system forbids are replaced. */
  name: string;
  text: string;
}

export interface DocumentPicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles: (options: { allowMultiple: boolean }) => Promise<PickedFile[]>;
  /** Resolves with null when the user cancels. */
  pickDirectory: () => Promise<PickedDirectory | null>;
  /**
   * Saves `file` as UTF-8 through the system's dialog. Resolves with false when the user cancels.
   * Rejects with `storage_full` or `file_io_failed`.
   */
  saveTextFile: (file: TextFile) => Promise<boolean>;
  /**
   * Passes on the files that other apps open in Linnet, including those that arrived while there was
   * no listener. It supports one listener at a time. Returns a function that unsubscribes.
   */
  subscribeToOpenedFiles: (listener: (files: PickedFile[]) => void) => () => void;
}
