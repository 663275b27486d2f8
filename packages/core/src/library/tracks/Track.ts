import type { SourceType } from '../../sources';
import type { TrackRange } from '../../tags';

export const UNKNOWN_ARTIST = 'Unknown Artist';

/** The fields that a list row and its menu need. The file fields are those of the preferred file. */
export interface TrackSummary {
  id: string;
  sourceType: SourceType;
  /** The folder or server id; null for an imported file. */
  sourceId: string | null;
  /** The sources of the track's other present files. */
  alternateSourceIds: readonly string[];
  title: string;
  artist: string;
  /** Identifies the first credited artist. */
  artistKey: string;
  albumId: string | null;
  albumTitle: string;
  trackNo: number | null;
  /** The letter of a record side, as in the track number "B2". */
  trackSide: string | null;
  discNo: number | null;
  durationMs: number;
  /** A display name such as "FLAC" or "Ogg Vorbis". */
  format: string;
  fileSize: number;
  artworkPath: string | null;
  localCopyPath: string | null;
  /** A prefetched copy. Unlike a download it can be evicted, and plays only with Premium. */
  cachedCopyPath: string | null;
  missing: boolean;
  isFavorite: boolean;
  /** False for a remote file that was streamed but never added. */
  isInLibrary: boolean;
}

interface FileDetails extends TrackRange {
  /** Decoded and relative to the source, without a leading slash. */
  path: string;
  /** The source's own identifier of the file, where `path` is not enough to open it. */
  documentId: string | null;
  modifiedAt: string;
  contentHash: string;
  /** The codec as the tag parser names it. Playback routing cannot rely on the extension. */
  codec: string | null;
  sampleRate: number | null;
  bitDepth: number | null;
}

type FileSummary = Pick<
  TrackSummary,
  | 'sourceType'
  | 'sourceId'
  | 'format'
  | 'fileSize'
  | 'durationMs'
  | 'localCopyPath'
  | 'cachedCopyPath'
  | 'missing'
>;

/** One of the files that hold a track. */
export interface TrackFile extends FileSummary, FileDetails {
  fileId: number;
  /** More than 1 for an image that a CUE sheet divides. */
  trackCount: number;
  /** Empty for an imported file, and for a source whose name was not recorded. */
  sourceName: string;
  isSourceRemoved: boolean;
  /** For a file that only a restored backup knows: the type of its source on the other phone. */
  awaitedType: SourceType | null;
}

export interface Track extends TrackSummary, FileDetails {
  albumArtist: string | null;
  year: number | null;
  genre: string | null;
  composer: string | null;
  lyricsText: string | null;
  lyricsTimed: boolean;
  addedAt: string;
  playCount: number;
  lastPlayedAt: string | null;
}

/** An artist, composer or genre, in its most common spelling. */
export interface CreditedName {
  key: string;
  name: string;
}

export type TrackCredits = Record<'artists' | 'composers' | 'genres', CreditedName[]>;

/** The fields that decide whether a track can play now. */
export type TrackLocation = Pick<
  TrackSummary,
  'sourceType' | 'sourceId' | 'alternateSourceIds' | 'localCopyPath' | 'cachedCopyPath' | 'missing'
>;

/** What the tracks of an album, artist or playlist add up to. */
export interface TrackTotals {
  trackCount: number;
  durationMs: number;
  /** The number of remote tracks that have no downloaded copy. */
  remoteCount: number;
}

export function countListedTracks(totals: TrackTotals, isOnDeviceOnly: boolean): number {
  return totals.trackCount - (isOnDeviceOnly ? totals.remoteCount : 0);
}

export function sumTrackTotals(parts: readonly TrackTotals[]): TrackTotals {
  const sumField = (field: keyof TrackTotals): number =>
    parts.reduce((sum, totals) => sum + totals[field], 0);
  return {
    trackCount: sumField('trackCount'),
    durationMs: sumField('durationMs'),
    remoteCount: sumField('remoteCount'),
  };
}
