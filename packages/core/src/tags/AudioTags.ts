import type { ErrorCode } from '../errors';
import type { EmbeddedSheets } from './cue/embeddedSheets';
import type { Chapter } from './chapters';

export interface EmbeddedCover {
  /** Equal for equal covers, and available without reading the whole cover. */
  fingerprint: string;
  readBytes: () => Promise<Uint8Array>;
}

export interface StreamInfo {
  /** The display name, such as `Ogg Vorbis`. It comes from the content, not the extension. */
  format: string | null;
  codec: string | null;
  /** 0 when unknown. */
  durationMs: number;
  sampleRate: number | null;
  /** Null for a lossy codec. */
  bitDepth: number | null;
  /** See `computeAudioKey`. */
  audioKey: string | null;
}

/** A blank tag is null. */
export interface TagFields {
  title: string | null;
  /** The tag's own wording, such as "Ana feat. Bo". */
  artist: string | null;
  /** Each list has the values of a repeated tag. One value can still hold several names. */
  artists: string[];
  albumArtists: string[];
  composers: string[];
  genres: string[];
  albumTitle: string | null;
  albumArtist: string | null;
  isCompilation: boolean;
  trackNo: number | null;
  /** The letter of a record side, as in the track number "B2". */
  trackSide: string | null;
  discNo: number | null;
  year: number | null;
  work: string | null;
  movement: string | null;
  titleSort: string | null;
  artistSort: string | null;
  albumSort: string | null;
  albumArtistSort: string | null;
  composerSort: string | null;
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
}

/** What a file says about itself, before fallbacks. */
export interface AudioTags extends TagFields, StreamInfo {
  lyricsText: string | null;
  chapters: Chapter[];
  cover: EmbeddedCover | null;
  embeddedSheets: EmbeddedSheets;
  /** One code for each size limit that left part of the tags unread. */
  exceededLimits: ErrorCode[];
}

export interface AudioFile {
  name: string;
  size: number;
  /** The first 64 KiB, which the scanner has already read for the content hash. */
  head: Uint8Array;
  /** `end` is exclusive. */
  readRange: (start: number, end: number) => Promise<Uint8Array>;
}

export const UNKNOWN_STREAM: StreamInfo = {
  format: null,
  codec: null,
  durationMs: 0,
  sampleRate: null,
  bitDepth: null,
  audioKey: null,
};

export const EMPTY_TAGS: AudioTags = {
  ...UNKNOWN_STREAM,
  title: null,
  artist: null,
  albumTitle: null,
  albumArtist: null,
  isCompilation: false,
  trackNo: null,
  discNo: null,
  year: null,
  artists: [],
  albumArtists: [],
  composers: [],
  genres: [],
  trackSide: null,
  work: null,
  movement: null,
  titleSort: null,
  artistSort: null,
  albumSort: null,
  albumArtistSort: null,
  composerSort: null,
  trackGainDb: null,
  trackPeak: null,
  albumGainDb: null,
  albumPeak: null,
  lyricsText: null,
  chapters: [],
  cover: null,
  embeddedSheets: { text: null, block: null },
  exceededLimits: [],
};
