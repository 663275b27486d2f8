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

export interface DocumentPicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles: (options: { allowMultiple: boolean }) => Promise<PickedFile[]>;
  /** Resolves with null when the user cancels. */
  pickDirectory: () => Promise<PickedDirectory | null>;
}
