export type SourceType = 'imported' | 'folder' | 'webdav';

export const UNKNOWN_ARTIST = 'Unknown Artist';

/** The fields that a list row and its menu need. */
export interface TrackSummary {
  id: string;
  sourceType: SourceType;
  /** The folder or server id; null for an imported file. */
  sourceId: string | null;
  title: string;
  artist: string;
  /** The normalized artist name, which identifies an artist. */
  artistKey: string;
  albumId: string | null;
  albumTitle: string;
  trackNo: number | null;
  discNo: number | null;
  durationMs: number;
  /** A display name such as "FLAC" or "Ogg Vorbis". */
  format: string;
  fileSize: number;
  artworkPath: string | null;
  localCopyPath: string | null;
  missing: boolean;
  isFavorite: boolean;
  /** False for a remote file that was streamed but never added. */
  isInLibrary: boolean;
}

export interface Track extends TrackSummary {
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
  albumArtist: string | null;
  year: number | null;
  genre: string | null;
  composer: string | null;
  lyricsText: string | null;
  lyricsTimed: boolean;
  addedAt: string;
}

/** What the tracks of an album, artist or playlist add up to. */
export interface TrackTotals {
  trackCount: number;
  durationMs: number;
  /** The number of remote tracks that have no downloaded copy. */
  remoteCount: number;
}
