import type { ErrorCode } from '../errors';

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
}

/** A blank tag is null. */
export interface TagFields {
  title: string | null;
  artist: string | null;
  albumTitle: string | null;
  albumArtist: string | null;
  isCompilation: boolean;
  trackNo: number | null;
  discNo: number | null;
  year: number | null;
  genre: string | null;
  composer: string | null;
  trackGainDb: number | null;
  trackPeak: number | null;
  albumGainDb: number | null;
  albumPeak: number | null;
}

/** What a file says about itself, before fallbacks. */
export interface AudioTags extends TagFields, StreamInfo {
  lyricsText: string | null;
  cover: EmbeddedCover | null;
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
  genre: null,
  composer: null,
  trackGainDb: null,
  trackPeak: null,
  albumGainDb: null,
  albumPeak: null,
  lyricsText: null,
  cover: null,
  exceededLimits: [],
};
