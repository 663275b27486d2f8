export interface EmbeddedCover {
  /** Equal for equal covers, and available without reading the whole cover. */
  fingerprint: string;
  readBytes: () => Promise<Uint8Array>;
}

/** What a file says about itself, before fallbacks. A blank tag is null. */
export interface AudioTags {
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
  lyricsText: string | null;
  cover: EmbeddedCover | null;
  durationMs: number;
  codec: string | null;
  sampleRate: number | null;
  bitDepth: number | null;
}

export interface AudioFile {
  name: string;
  size: number;
  /** The first 64 KiB, which the scanner has already read for the content hash. */
  head: Uint8Array;
  /** `end` is exclusive. */
  readRange: (start: number, end: number) => Promise<Uint8Array>;
}

export const EMPTY_TAGS: AudioTags = {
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
  durationMs: 0,
  codec: null,
  sampleRate: null,
  bitDepth: null,
};
