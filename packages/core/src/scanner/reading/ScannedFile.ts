import type { ColumnValues } from '../../database';
import type { Track } from '../../library';
import type { SourceEntry } from '../../sources';
import type { AudioTags, Chapter } from '../../tags';
import type { FileIdentity } from '../matching/FileIdentity';

/** Raise it when a read gives new information, so that stored files are read again. */
export const PARSER_VERSION = 1;

export interface Credit {
  role: 'artist' | 'albumArtist' | 'composer';
  position: number;
  artistKey: string;
  name: string;
  sortName: string | null;
}

/** A track as its tags describe it, after fallbacks. */
export interface TrackDescription {
  /** Values of the `tracks` table. */
  columns: ColumnValues & { albumKey: string; albumTitle: string };
  credits: Credit[];
  genres: string[];
}

/**
 * Everything that a scan learns from one file, before the file is matched with a track. An image
 * gives one for each track of its CUE sheet.
 */
export interface ScannedFile extends FileIdentity {
  /** See `getSidecarSignature`. Null forces a reread. */
  sidecarSignature: string | null;
  /** Covers the other fields, so it shows whether a reread found any change. */
  checksum: number;
  stream: Pick<Track, 'format' | 'codec' | 'sampleRate' | 'bitDepth'>;
  loudness: Pick<AudioTags, 'trackGainDb' | 'trackPeak' | 'albumGainDb' | 'albumPeak'>;
  /** Equal for all discs of an album. Empty without an album tag. */
  albumDirectory: string;
  track: TrackDescription;
  chapters: Chapter[];
  artworkPath: string | null;
  artistImagePath: string | null;
  lyricsText: string | null;
  /** The lyrics, cover and sheet files that supplied a value. */
  usedSidecars: SourceEntry[];
  /** True when a sheet that could divide the file was out of reach. */
  hasUnreadSheet: boolean;
}
