import type { SourceType, TrackSummary } from '../library';

/** Identifies a file or directory within a source. A `Track` is one. */
export interface SourceLocation {
  /** Decoded and relative to the source, without a leading or trailing slash. The root is ''. */
  path: string;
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
  sourceId: string | null;
  /** Rejects unless the listing is complete, because an omitted file counts as deleted. */
  listDirectory: (directory: SourceLocation) => Promise<SourceEntry[]>;
  /** `end` is exclusive and at most the file size. */
  readRange: (file: SourceLocation, start: number, end: number) => Promise<Uint8Array>;
  /** Resolves with a local URI, or with the file's URL on its server. */
  getPlaybackUri: (file: SourceLocation) => Promise<string>;
}

/** A source that the user manages, and that is therefore scanned for changes. */
export interface ScannableSource extends LibrarySource {
  sourceId: string;
}

export type GetTrackSource = (
  track: Pick<TrackSummary, 'sourceType' | 'sourceId'>,
) => LibrarySource;
