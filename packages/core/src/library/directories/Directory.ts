import type { SourceLocation, SourceType } from '../../sources';
import type { TrackSummary } from '../tracks/Track';

/** The imported files are one flat directory: the path '' of the source `IMPORTED_SOURCE_ID`. */
export interface DirectoryLocation {
  sourceId: string;
  path: string;
}

/** A track, or a file that a scan has listed but not read. Each counts as one track. */
export interface DirectoryEntry extends SourceLocation {
  directoryPath: string;
  fileSize: number;
  /** Null until the file's tags have been read. */
  trackId: string | null;
}

export interface DirectorySummary extends DirectoryLocation {
  /** Includes the tracks of all descendants. */
  trackCount: number;
  /** How many of them are unread files. */
  unreadCount: number;
  artworkPath: string | null;
}

export interface DirectorySource {
  sourceType: SourceType;
  /** Empty for the imported files, and for a source whose name was not recorded. */
  sourceName: string;
}

/** A library root, or a whole source that has library files outside its roots. */
export interface TopDirectory extends DirectorySummary, DirectorySource {
  rootId: string | null;
}

export interface DirectoryDetail extends DirectorySummary, DirectorySource {
  subdirectoryCount: number;
  /** Both counts omit the subdirectories. */
  ownTrackCount: number;
  ownUnreadCount: number;
}

export type DirectoryChild =
  | { childType: 'directory'; directory: DirectorySummary }
  | { childType: 'track'; entry: DirectoryEntry; track: TrackSummary }
  | { childType: 'unreadFile'; entry: DirectoryEntry };
