export const MAX_LIST_BYTES = 20 * 1024 * 1024;
export const MAX_LIST_ENTRY_COUNT = 100_000;

export interface ListEntry {
  /** A path or a URL, as the file spells it. */
  location: string;
  /** A station's name, or usually "Artist - Title" for a song. Empty when the file has none. */
  title: string;
  /** Null for a stream, and when the file has none. */
  durationMs: number | null;
}

/** The content of an M3U, M3U8 or PLS file, which can list stations or songs. */
export interface ListFile {
  /** The name that the file gives itself. Empty when it has none. */
  name: string;
  entries: ListEntry[];
}

/** Receives each trimmed, non-blank line of one format. */
export interface LineParser {
  readLine: (line: string) => void;
  getEntryCount: () => number;
  getResult: () => ListFile;
}
