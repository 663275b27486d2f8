import { groupByKey } from '../scheduling';
import { getParentPath } from '../text';
import type { RequestOptions } from './webdav/requests/RequestOptions';

export type SourceType = 'imported' | 'folder' | 'webdav';

/** Identifies a file or directory within a source. A `Track` is one. */
export interface SourceLocation {
  /** Decoded and relative to the source, without a leading or trailing slash. The root is ''. */
  path: string;
  /** The source's own identifier, where `path` is not enough to open it directly. */
  documentId: string | null;
}

export interface SourceEntry extends SourceLocation {
  name: string;
  isDirectory: boolean;
  /** True for an iCloud file whose content is not on the device. */
  isPlaceholder: boolean;
  size: number;
  modifiedAt: string;
}

export const SOURCE_ROOT: SourceLocation = { path: '', documentId: null };

/** Imported files, a mounted directory or a WebDAV server. */
export interface LibrarySource {
  sourceType: SourceType;
  sourceId: string;
  /** Rejects unless the listing is complete, because an omitted file counts as deleted. */
  listDirectory: (directory: SourceLocation) => Promise<SourceEntry[]>;
  getParentLocation: (location: SourceLocation) => SourceLocation;
  /** `end` is exclusive and at most the file size. */
  readRange: (file: SourceLocation, start: number, end: number) => Promise<Uint8Array>;
  /** Resolves with a local URI, or with the file's URL on its server. */
  getPlaybackUri: (file: SourceLocation) => Promise<string>;
}

/**
 * Null stands for the imported files. Throws `source_removed` for an unknown `sourceId`. `options`
 * apply to the requests to a server.
 */
export type GetSource = (sourceId: string | null, options?: RequestOptions) => LibrarySource;

export function groupByParent<File extends SourceLocation>(
  source: LibrarySource,
  allFiles: readonly File[],
): { directory: SourceLocation; files: File[] }[] {
  const groups = groupByKey(allFiles, ({ path }) => getParentPath(path)).values();
  return [...groups].map((files) => ({
    directory: source.getParentLocation(files[0] ?? SOURCE_ROOT),
    files,
  }));
}
