import type { SourceType } from '../../sources';
import type { TrackSummary } from '../tracks/Track';

/** The imported files are one flat directory: the path '' of the source `IMPORTED_SOURCE_ID`. */
export interface DirectoryLocation {
  sourceId: string;
  path: string;
}

export interface DirectorySummary extends DirectoryLocation {
  /** Includes the tracks of all descendants. */
  trackCount: number;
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
  /** The number of tracks outside the subdirectories. */
  ownTrackCount: number;
}

export type DirectoryChild =
  | { childType: 'directory'; directory: DirectorySummary }
  | { childType: 'track'; track: TrackSummary };
